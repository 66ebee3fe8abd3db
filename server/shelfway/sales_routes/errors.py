from shelfway.core.errors import DomainError


class NoWeekdaysError(DomainError):
    code = "no_weekdays"
    message = "Choose at least one day"
    field = "weekdays"

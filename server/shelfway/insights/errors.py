from shelfway.core.errors import DomainError


class NotEnoughDataError(DomainError):
    code = "not_enough_data"
    message = "Not enough data yet"

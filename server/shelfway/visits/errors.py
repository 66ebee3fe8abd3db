from shelfway.core.errors import DomainError


class NoOrderReasonRequiredError(DomainError):
    code = "no_order_reason_required"
    message = "Choose why there is no order"
    field = "reason"


class VisitCheckedOutError(DomainError):
    code = "visit_checked_out"
    message = "This visit was already checked out"


class WorkdayEndedError(DomainError):
    code = "workday_ended"
    message = "This day was already ended"


class InvalidPositionError(DomainError):
    code = "invalid_position"
    message = "Your location could not be read. Try again"
    field = "checkInLat"

from shelfway.core.errors import DomainError


class IncompleteDeliveryError(DomainError):
    code = "incomplete_delivery"
    message = "Enter one delivered quantity for each product of the order"
    field = "lines"


class OverDeliveryError(DomainError):
    code = "over_delivery"
    message = "You can deliver at most {max} of {name}"
    field = "lines"


class FreeUnitsExceededError(DomainError):
    code = "free_units_exceeded"
    message = "This quantity of {name} earns at most {max} free"
    field = "lines"


class ShortReasonRequiredError(DomainError):
    code = "short_reason_required"
    message = "Choose a reason to complete this delivery"
    field = "shortReason"

from shelfway.core.errors import DomainError


class EndBeforeStartError(DomainError):
    code = "end_before_start"
    message = "The end date must not be before the start date"
    field = "endDate"


class InvalidPercentError(DomainError):
    code = "invalid_percent"
    message = "Enter a percentage above 0 and up to 100"
    field = "value"


class InvalidFlatDiscountError(DomainError):
    code = "invalid_flat_discount"
    message = "Enter a discount greater than 0"
    field = "value"


class NoSchemeProductsError(DomainError):
    code = "no_scheme_products"
    message = "Choose at least one product"
    field = "productIds"

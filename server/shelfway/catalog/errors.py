from shelfway.core.errors import DomainError


class SkuExistsError(DomainError):
    code = "sku_exists"
    message = "SKU already exists"
    field = "sku"

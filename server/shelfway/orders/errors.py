from shelfway.core.errors import DomainError


class OrderStatusConflictError(DomainError):
    status_code = 409
    code = "order_status_changed"
    message = "Order status changed; refresh"


class EmptyOrderError(DomainError):
    code = "empty_order"
    message = "An order needs at least one line"
    field = "lines"


class ProductInactiveError(DomainError):
    code = "product_inactive"
    message = "{name} is no longer sold"
    field = "lines"


class OutOfStockError(DomainError):
    code = "out_of_stock"
    message = "{name} is out of stock"
    field = "lines"


class MixedCompaniesError(DomainError):
    code = "mixed_companies"
    message = "An order can hold the products of one company only"
    field = "lines"


class OrderTooLargeError(DomainError):
    code = "order_too_large"
    message = "The total is too large for one order"
    field = "lines"


class RetailerInactiveError(DomainError):
    code = "retailer_inactive"
    message = "This shop cannot place new orders"
    field = "retailerId"


class DistributorUnavailableError(DomainError):
    code = "distributor_unavailable"
    message = "This distributor does not supply this shop now"
    field = "distributorId"


class PriceChangedError(DomainError):
    code = "price_changed"
    message = "Prices or offers have changed. The order now comes to {net} with {freeQty} free"


class QuantityIncreaseError(DomainError):
    code = "quantity_increase"
    message = "Quantities can only be reduced"
    field = "lines"

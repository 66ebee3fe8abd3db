from shelfway.core.errors import DomainError


class IncompletePinError(DomainError):
    code = "incomplete_pin"
    message = "A pin needs both a latitude and a longitude"
    field = "lat"


class SharedRetailerError(DomainError):
    status_code = 403
    code = "shared_retailer"
    message = "Only the shop or its distributor can change its name, owner, phone or pin"


class SharedLinkError(DomainError):
    status_code = 403
    code = "shared_link"
    message = "This distributor supplies the shop for other companies too, so it stays linked"
    field = "distributorIds"

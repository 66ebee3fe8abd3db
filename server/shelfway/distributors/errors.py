from shelfway.core.errors import DomainError


class InvalidLinkCodeError(DomainError):
    code = "invalid_link_code"
    message = "That code is not right, has expired or has been used"
    field = "code"


class AlreadyLinkedError(DomainError):
    code = "already_linked"
    message = "This distributor is already in your network"
    field = "code"


class SharedDistributorError(DomainError):
    status_code = 403
    code = "shared_distributor"
    message = "This distributor serves other companies too, so only it can change these details"

from shelfway.core.errors import DomainError


class InactiveMembershipError(DomainError):
    status_code = 403
    code = "membership_inactive"
    message = "You no longer have access to this workspace"


class AlreadyMemberError(DomainError):
    code = "already_member"
    message = "This person is already invited or already has this role"
    field = "identifier"


class SharedDistributorInviteError(DomainError):
    status_code = 403
    code = "shared_distributor_invite"
    message = "This distributor serves other companies too, so it invites its own staff"


class RetailerInviteError(DomainError):
    status_code = 403
    code = "retailer_invite"
    message = "This shop invites its own users"

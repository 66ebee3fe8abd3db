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


class LastAdminError(DomainError):
    code = "last_admin"
    message = "Add another admin first. A workspace needs at least one"


class MemberStatusChangedError(DomainError):
    code = "member_status_changed"
    message = "This person's status has changed. Refresh the list"

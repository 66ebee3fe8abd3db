from uuid import UUID

from shelfway.auth.schemas import Identifier
from shelfway.core.schemas import ApiModel
from shelfway.memberships.models import MembershipStatus, OrgType, Role


class InviteCreate(ApiModel):
    identifier: Identifier
    role: Role
    org_id: UUID


class MembershipRead(ApiModel):
    id: UUID
    user_id: UUID | None
    org_id: UUID
    org_type: OrgType
    org_name: str
    role: Role
    status: MembershipStatus
    # Set for the roles of a company only.
    currency: str | None
    time_zone: str | None

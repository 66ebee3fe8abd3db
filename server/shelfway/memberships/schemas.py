from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from shelfway.auth.schemas import Identifier
from shelfway.core.pagination import Page, PageQuery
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


class MemberAction(StrEnum):
    RESEND = "resend"
    REVOKE = "revoke"
    DISABLE = "disable"
    ENABLE = "enable"


class MemberQuery(PageQuery):
    # The default is the caller's organization.
    org_id: UUID | None = None
    role: list[Role] = Field(default_factory=list, max_length=len(Role))
    status: list[MembershipStatus] = Field(default_factory=list, max_length=len(MembershipStatus))


class MemberRead(ApiModel):
    id: UUID
    user_id: UUID | None
    org_id: UUID
    role: Role
    status: MembershipStatus
    # Empty for an invite, and for a user who has not entered a name.
    name: str
    identifier: str | None
    created_at: datetime
    allowed_actions: list[MemberAction]


class MemberPage(Page[MemberRead]):
    can_invite: bool

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import Record, index_non_null_values


class OrgType(StrEnum):
    COMPANY = "company"
    DISTRIBUTOR = "distributor"
    RETAILER = "retailer"


class Role(StrEnum):
    ADMIN = "admin"
    SALES = "sales"
    SCOUT = "scout"
    DISTRIBUTOR = "distributor"
    DELIVERY = "delivery"
    RETAILER = "retailer"


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DISABLED = "disabled"


ORG_TYPE_BY_ROLE = {
    Role.ADMIN: OrgType.COMPANY,
    Role.SALES: OrgType.COMPANY,
    Role.SCOUT: OrgType.COMPANY,
    Role.DISTRIBUTOR: OrgType.DISTRIBUTOR,
    Role.DELIVERY: OrgType.DISTRIBUTOR,
    Role.RETAILER: OrgType.RETAILER,
}


class Membership(Record):
    """A user's role in an organization. An invite has an identifier and no user yet."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("org_id", "role", "user_id"),
        index_non_null_values("invited_identifier", name="ix_memberships_invites"),
        index_non_null_values("invited_by_org_id"),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    org_id: Mapped[UUID]
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    invited_identifier: Mapped[str | None]
    invited_by_org_id: Mapped[UUID | None]

    @property
    def org_type(self) -> OrgType:
        return ORG_TYPE_BY_ROLE[self.role]


@dataclass(frozen=True)
class ActiveMembership:
    """The verified membership of a request, which every query is scoped to."""

    id: UUID
    user_id: UUID
    org_id: UUID
    role: Role

    @property
    def org_type(self) -> OrgType:
        return ORG_TYPE_BY_ROLE[self.role]

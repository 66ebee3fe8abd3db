from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import Base, NamedRecord


class Retailer(NamedRecord):
    __tablename__ = "retailers"
    __table_args__ = (
        UniqueConstraint("membership_id", "client_id"),
        Index(None, "name_key", "id"),
        Index(None, "membership_id", "id"),
        # Lets a join sort and search a distributor's or an area's shops without reading the rows.
        Index(None, "id", "name_key", "owner_name", "phone"),
    )

    owner_name: Mapped[str]
    phone: Mapped[str] = mapped_column(index=True)
    # The category for the shop and its distributors; each company keeps its own on its link.
    category: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_by_org_id: Mapped[UUID]
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    client_id: Mapped[UUID | None]


class CompanyRetailer(Base):
    """A company's own view of a shop."""

    __tablename__ = "company_retailers"
    __table_args__ = (
        Index(None, "company_id", "active", "retailer_id", "area_id"),
        Index(None, "area_id", "retailer_id"),
    )

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    retailer_id: Mapped[UUID] = mapped_column(
        ForeignKey("retailers.id"), primary_key=True, index=True
    )
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    category: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)


class DistributorRetailer(Base):
    __tablename__ = "distributor_retailers"

    distributor_id: Mapped[UUID] = mapped_column(ForeignKey("distributors.id"), primary_key=True)
    retailer_id: Mapped[UUID] = mapped_column(
        ForeignKey("retailers.id"), primary_key=True, index=True
    )
    active: Mapped[bool] = mapped_column(default=True)

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import Base, NamedRecord


class Distributor(NamedRecord):
    __tablename__ = "distributors"

    phone: Mapped[str | None]


class CompanyDistributor(Base):
    """A company's own view of a distributor."""

    __tablename__ = "company_distributors"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    distributor_id: Mapped[UUID] = mapped_column(
        ForeignKey("distributors.id"), primary_key=True, index=True
    )
    active: Mapped[bool] = mapped_column(default=True)


class DistributorArea(Base):
    __tablename__ = "distributor_areas"

    distributor_id: Mapped[UUID] = mapped_column(ForeignKey("distributors.id"), primary_key=True)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"), primary_key=True)


class LinkCode(Base):
    __tablename__ = "link_codes"

    distributor_id: Mapped[UUID] = mapped_column(ForeignKey("distributors.id"), primary_key=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

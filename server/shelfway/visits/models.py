from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from shelfway.core.models import Base, Record
from shelfway.retailers.models import Retailer


class VisitOutcome(StrEnum):
    ORDERED = "ordered"
    NO_ORDER = "no_order"
    CLOSED = "closed"


class SalesRecord(Record):
    """A queued write of a sales executive."""

    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    sales_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    client_id: Mapped[UUID]
    # The date in the company's time zone.
    work_date: Mapped[date]


class StopRecord(SalesRecord):
    __abstract__ = True

    retailer_id: Mapped[UUID] = mapped_column(ForeignKey("retailers.id"))

    @declared_attr
    def retailer(cls) -> Mapped[Retailer]:  # noqa: N805
        return relationship(lazy="joined", innerjoin=True)

    @property
    def retailer_name(self) -> str:
        return self.retailer.name


class Visit(StopRecord):
    __tablename__ = "visits"
    __table_args__ = (
        UniqueConstraint("membership_id", "client_id"),
        UniqueConstraint("membership_id", "check_out_client_id"),
        # Lets the compliance report group the visits by stop without reading the rows.
        Index(
            "ix_visits_stops",
            "company_id",
            "work_date",
            "sales_user_id",
            "retailer_id",
            "compliant",
        ),
        Index(None, "membership_id", "work_date"),
        Index(None, "check_out_at", "membership_id"),
        Index(None, "company_id", "id"),
        Index(None, "membership_id", "id"),
        Index(None, "retailer_id", "id"),
        Index(None, "sales_user_id", "id"),
    )

    route_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales_routes.id"), index=True)
    check_in_at: Mapped[datetime]
    check_in_lat: Mapped[float]
    check_in_lng: Mapped[float]
    # Whole metres. Null when the shop had no pin, which makes the visit non-compliant.
    distance_m: Mapped[int | None]
    location_mocked: Mapped[bool]
    compliant: Mapped[bool]
    check_out_at: Mapped[datetime | None]
    check_out_client_id: Mapped[UUID | None]
    outcome: Mapped[VisitOutcome | None]
    reason: Mapped[str | None]
    photo_url: Mapped[str | None]

    @property
    def auto_closed(self) -> bool:
        return self.check_out_at is not None and self.check_out_client_id is None


class StopSkip(StopRecord):
    """The reason for not visiting a shop. A visit on the same date supersedes it."""

    __tablename__ = "stop_skips"
    __table_args__ = (
        UniqueConstraint("membership_id", "client_id"),
        Index(None, "membership_id", "work_date"),
    )

    skipped_at: Mapped[datetime]
    reason: Mapped[str]


class Workday(SalesRecord):
    """The interval from "Start day" to "End day". A date can have several."""

    __tablename__ = "workdays"
    __table_args__ = (
        UniqueConstraint("membership_id", "client_id"),
        UniqueConstraint("membership_id", "end_client_id"),
        Index(None, "membership_id", "work_date"),
        Index(None, "ended_at", "membership_id"),
    )

    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    end_client_id: Mapped[UUID | None]

    @property
    def auto_closed(self) -> bool:
        return self.ended_at is not None and self.end_client_id is None


class PlannedStop(Base):
    """A shop that was on a route on `work_date`. Editing the route leaves past dates unchanged."""

    __tablename__ = "planned_stops"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    work_date: Mapped[date] = mapped_column(primary_key=True)
    sales_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    retailer_id: Mapped[UUID] = mapped_column(ForeignKey("retailers.id"), primary_key=True)

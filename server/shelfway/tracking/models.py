from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import Base


class PingActivity(StrEnum):
    VISIT = "visit"
    DELIVERY = "delivery"
    TRAVEL = "travel"


class LocationPing(Base):
    """A position during work. The primary key makes a resent batch idempotent."""

    __tablename__ = "location_pings"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    activity: Mapped[PingActivity]

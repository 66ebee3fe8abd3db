from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import Record


class DeliveryStatus(StrEnum):
    ASSIGNED = "assigned"
    OUT = "out"
    DELIVERED = "delivered"
    FAILED = "failed"
    # Kept so that a late completion by the previous executive is a conflict and not a 404.
    REASSIGNED = "reassigned"


OPEN_STATUSES = (DeliveryStatus.ASSIGNED, DeliveryStatus.OUT)


class Delivery(Record):
    """One assignment of an order to a delivery executive. An order has at most one open."""

    __tablename__ = "deliveries"
    __table_args__ = (
        UniqueConstraint("membership_id", "client_id"),
        Index(None, "membership_id", "status"),
        Index(None, "membership_id", "status_changed_at", "id"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    delivery_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    status: Mapped[DeliveryStatus]
    status_changed_at: Mapped[datetime]
    # The index in the executive's run. Stops without one come last, oldest first.
    position: Mapped[int | None]

    # Set by the completion or the failed attempt.
    client_id: Mapped[UUID | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    photo_url: Mapped[str | None]
    received_by: Mapped[str | None]
    short_reason: Mapped[str | None]
    failure_reason: Mapped[str | None]

    def set_status(self, status: DeliveryStatus, at: datetime) -> None:
        self.status = status
        self.status_changed_at = at

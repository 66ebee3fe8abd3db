from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import Base
from shelfway.orders.states import OrderStatus


class NotificationType(StrEnum):
    ORDER_PLACED = "order_placed"
    ORDER_STATUS_CHANGED = "order_status_changed"
    ORDER_EDITED = "order_edited"
    DELIVERY_ASSIGNED = "delivery_assigned"
    DELIVERY_FAILED = "delivery_failed"
    INVITE_RECEIVED = "invite_received"


class Notification(Base):
    """One user's copy of a notification. The copies share an id, so one statement inserts all."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "read_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The workspace in which the recipient opens it; for an invite, the invite itself.
    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[NotificationType]
    # Without an explicit type, the column has none until the orders table is imported.
    order_id: Mapped[UUID | None] = mapped_column(Uuid, ForeignKey("orders.id"))
    # The status at the time of the notification.
    order_status: Mapped[OrderStatus | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]

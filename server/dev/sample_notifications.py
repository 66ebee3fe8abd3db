from uuid import UUID

from fastapi import APIRouter

from shelfway.core.clock import get_current_time
from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.models import generate_id
from shelfway.memberships.dependencies import AnyMembership
from shelfway.notifications.models import Notification, NotificationType
from shelfway.orders.models import Order
from shelfway.orders.scope import select_visible_orders

router = APIRouter(include_in_schema=False)


@router.post("/dev/notifications")
def create_sample_notification(membership: AnyMembership, database: DatabaseDependency) -> UUID:
    """Store a notification of the caller's newest order. The fake PushService announces it."""
    with database.begin_write() as session:
        order = session.scalar(select_visible_orders(membership).order_by(Order.id.desc()).limit(1))
        notification = Notification(
            user_id=membership.user_id,
            id=generate_id(),
            membership_id=membership.id,
            type=NotificationType.ORDER_PLACED if order else NotificationType.INVITE_RECEIVED,
            order_id=order and order.id,
            order_status=order and order.status,
            created_at=get_current_time(),
        )
        session.add(notification)
        return notification.id

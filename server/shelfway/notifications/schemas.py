from datetime import datetime
from uuid import UUID

from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import ApiModel
from shelfway.memberships.models import Role
from shelfway.notifications.models import NotificationType
from shelfway.orders.states import OrderStatus


class NotificationQuery(PageQuery):
    unread: bool = False


class NotificationRead(ApiModel):
    """The parameters from which the app composes the text in the user's language."""

    id: UUID
    type: NotificationType
    created_at: datetime
    read_at: datetime | None
    membership_id: UUID
    org_name: str
    role: Role
    # Null for an invite.
    order_id: UUID | None
    order_number: str | None
    order_status: OrderStatus | None
    order_delivered_qty: int | None
    retailer_name: str | None
    distributor_name: str | None


class UnreadCountRead(ApiModel):
    unread_count: int


class NotificationsReadUpdate(ApiModel):
    # The newest notification that the user has seen; any that arrived later stays unread.
    through_id: UUID

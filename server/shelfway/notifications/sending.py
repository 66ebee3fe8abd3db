from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, select
from sqlalchemy.orm import Session

from shelfway.auth.service import find_user
from shelfway.core.clock import get_current_time
from shelfway.core.models import generate_id
from shelfway.events.publishing import EventType, publish_event
from shelfway.events.topics import get_user_topic
from shelfway.memberships.models import Membership, MembershipStatus, Role
from shelfway.notifications.models import Notification, NotificationType
from shelfway.orders.states import OrderStatus

SHARED_COLUMNS = [
    Notification.id,
    Notification.type,
    Notification.order_id,
    Notification.order_status,
    Notification.created_at,
]
# Order placement runs this, so it is built once, and selects and inserts in one round trip.
INSERT_FOR_AUDIENCE = (
    insert(Notification)
    .from_select(
        [Notification.user_id, Notification.membership_id, *SHARED_COLUMNS],
        select(
            Membership.user_id,
            Membership.id,
            *(bindparam(column.key, type_=column.type) for column in SHARED_COLUMNS),
        ).where(
            Membership.org_id == bindparam("org_id"),
            Membership.role == bindparam("role"),
            Membership.status == MembershipStatus.ACTIVE,
            Membership.user_id != bindparam("actor_id"),
            Membership.user_id
            == func.coalesce(
                bindparam("recipient_id", type_=Membership.user_id.type), Membership.user_id
            ),
        ),
    )
    .returning(Notification.user_id)
)


@dataclass(frozen=True)
class Audience:
    """The active holders of `role` in an organization, or only `user_id` among them."""

    org_id: UUID
    role: Role
    user_id: UUID | None = None


def notify_of_order(
    session: Session,
    notification_type: NotificationType,
    audience: Audience,
    *,
    order_id: UUID,
    order_status: OrderStatus,
    actor_id: UUID,
) -> None:
    """Store a notification for each user in `audience` except `actor_id`, who caused it."""
    notification_id = generate_id()
    parameters = {
        "id": notification_id,
        "type": notification_type,
        "order_id": order_id,
        "order_status": order_status,
        "created_at": get_current_time(),
        "org_id": audience.org_id,
        "role": audience.role,
        "recipient_id": audience.user_id,
        "actor_id": actor_id,
    }
    user_ids = session.connection().scalars(INSERT_FOR_AUDIENCE, parameters)
    topics = list(map(get_user_topic, user_ids))
    publish_event(session, EventType.NOTIFICATION, notification_id, topics)


def notify_of_invite(session: Session, invite_id: UUID, identifier: str) -> None:
    """Notify the invited user. One who has no account yet finds the invite after signing up."""
    user = find_user(session, identifier)
    if user is None:
        return
    notification = Notification(
        user_id=user.id,
        id=generate_id(),
        membership_id=invite_id,
        type=NotificationType.INVITE_RECEIVED,
        created_at=get_current_time(),
    )
    session.add(notification)
    publish_event(session, EventType.NOTIFICATION, notification.id, [get_user_topic(user.id)])


def withdraw_invite_notification(session: Session, user_id: UUID, invite_id: UUID) -> None:
    """Delete the notification of an accepted invite. A deleted invite takes its own with it."""
    notification_id = session.scalar(
        delete(Notification)
        .filter_by(user_id=user_id, membership_id=invite_id, type=NotificationType.INVITE_RECEIVED)
        .returning(Notification.id)
    )
    if notification_id is not None:
        publish_event(session, EventType.NOTIFICATION, notification_id, [get_user_topic(user_id)])

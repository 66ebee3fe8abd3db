from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, insert, select
from sqlalchemy.orm import Session

from shelfway.auth.service import find_user
from shelfway.core.clock import get_current_time
from shelfway.core.models import generate_id
from shelfway.core.queries import execute_core
from shelfway.events.publishing import EventType, publish_event
from shelfway.events.topics import get_user_topic
from shelfway.memberships.models import Membership, MembershipStatus, Role
from shelfway.notifications.models import Notification, NotificationType
from shelfway.orders.models import Order

# Order placement runs these, so they are built once.
SELECT_MEMBERS = select(
    Membership.id, Membership.org_id, Membership.role, Membership.user_id
).where(
    (Membership.org_id.in_(bindparam("org_ids")) & Membership.role.in_(bindparam("roles")))
    | Membership.user_id.in_(bindparam("user_ids")),
    Membership.status == MembershipStatus.ACTIVE,
)
INSERT_NOTIFICATIONS = insert(Notification)

Member = Row[*tuple[Any, ...]]


class Audience(NamedTuple):
    """The active holders of `role` in an organization, or only `user_id` among them."""

    org_id: UUID
    role: Role
    user_id: UUID | None = None


@dataclass(frozen=True)
class OrderNotice:
    type: NotificationType
    order: Order
    audience: Audience
    # The user who caused it, and is not notified.
    actor_id: UUID


def notify_of_orders(session: Session, notices: Sequence[OrderNotice]) -> None:
    """Store a notification for each user in the audience of each of `notices`."""
    members = find_members(session, {notice.audience for notice in notices})
    created_at = get_current_time()
    rows = []
    for notice in notices:
        notification_id = generate_id()
        recipients = [row for row in members[notice.audience] if row.user_id != notice.actor_id]
        rows += [
            {
                "id": notification_id,
                "user_id": recipient.user_id,
                "membership_id": recipient.id,
                "type": notice.type,
                "order_id": notice.order.id,
                "order_status": notice.order.status,
                "created_at": created_at,
            }
            for recipient in recipients
        ]
        topics = [get_user_topic(recipient.user_id) for recipient in recipients]
        publish_event(session, EventType.NOTIFICATION, notification_id, topics)
    if rows:
        execute_core(session, INSERT_NOTIFICATIONS, rows)


def find_members(session: Session, audiences: set[Audience]) -> dict[Audience, list[Member]]:
    role_audiences = [audience for audience in audiences if audience.user_id is None]
    parameters = {
        "org_ids": [audience.org_id for audience in role_audiences],
        "roles": list({audience.role for audience in role_audiences}),
        "user_ids": [audience.user_id for audience in audiences if audience.user_id],
    }
    members = defaultdict(list)
    for member in execute_core(session, SELECT_MEMBERS, parameters):
        members[Audience(member.org_id, member.role)].append(member)
        members[Audience(member.org_id, member.role, member.user_id)].append(member)
    return members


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

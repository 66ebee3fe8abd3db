from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, or_, select, update
from sqlalchemy.orm import Session, aliased

from shelfway.auth.models import User
from shelfway.core.clock import get_current_time
from shelfway.core.errors import NotFoundError
from shelfway.core.pagination import Page, fetch_page
from shelfway.distributors.models import Distributor
from shelfway.events.publishing import EventType, publish_event
from shelfway.events.topics import get_user_topic
from shelfway.memberships.models import Membership
from shelfway.memberships.service import (
    ORG_NAME,
    build_ownership_filter,
    select_memberships_with_org,
)
from shelfway.notifications.models import Notification
from shelfway.notifications.schemas import NotificationQuery, NotificationRead
from shelfway.orders.models import Order
from shelfway.retailers.models import Retailer

RETENTION_PERIOD = timedelta(days=30)
# The app shows "99+" from here on.
MAX_UNREAD_COUNT = 100

OrderRetailer = aliased(Retailer)
OrderDistributor = aliased(Distributor)


def select_visible_notifications(session: Session, user_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the user's notifications in every workspace that the user can still open or join."""
    user = session.get_one(User, user_id)
    workspaces = (
        select_memberships_with_org()
        .with_only_columns(Membership.id, Membership.role, ORG_NAME.label("org_name"))
        .where(build_ownership_filter(user))
        .subquery()
    )
    return (
        select(*Notification.__table__.columns, workspaces.c.role, workspaces.c.org_name)
        .join(workspaces, workspaces.c.id == Notification.membership_id)
        .where(Notification.user_id == user_id)
    )


def list_notifications(
    session: Session, user_id: UUID, query: NotificationQuery
) -> Page[NotificationRead]:
    statement = (
        select_visible_notifications(session, user_id)
        .add_columns(
            Order.number.label("order_number"),
            Order.delivered_qty.label("order_delivered_qty"),
            OrderRetailer.name.label("retailer_name"),
            OrderDistributor.name.label("distributor_name"),
        )
        .outerjoin(Order, Order.id == Notification.order_id)
        .outerjoin(OrderRetailer, OrderRetailer.id == Order.retailer_id)
        .outerjoin(OrderDistributor, OrderDistributor.id == Order.distributor_id)
    )
    if query.unread:
        statement = statement.where(Notification.read_at.is_(None))
    if query.search:
        statement = statement.where(
            or_(
                Order.number.icontains(query.search, autoescape=True),
                OrderRetailer.name_key.contains(query.search.casefold(), autoescape=True),
            )
        )
    rows, next_cursor = fetch_page(session, statement, query, [Notification.id], descending=True)
    items = [NotificationRead.model_validate(row._asdict()) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def count_unread(session: Session, user_id: UUID) -> int:
    unread = (
        select_visible_notifications(session, user_id)
        .where(Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    return session.execute(select(func.count()).select_from(unread.subquery())).scalar_one()


def mark_read(
    session: Session, user_id: UUID, notification_id: UUID, *, include_older: bool = False
) -> None:
    statement = select_visible_notifications(session, user_id)
    if session.execute(statement.where(Notification.id == notification_id)).first() is None:
        raise NotFoundError()
    id_filter: ColumnElement[bool] = (
        Notification.id <= notification_id if include_older else Notification.id == notification_id
    )
    session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), id_filter)
        .values(read_at=get_current_time())
    )
    # Updates the bell on the user's other phones.
    publish_event(session, EventType.NOTIFICATION, notification_id, [get_user_topic(user_id)])


def delete_old_notifications(session: Session) -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    session.execute(delete(Notification).where(Notification.created_at < cutoff))

"""Tells the parties of an order that it changed."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from shelfway.events.publishing import EventType, publish_event
from shelfway.events.topics import get_membership_topic, get_role_topic
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.notifications.models import NotificationType
from shelfway.notifications.sending import Audience, OrderNotice, notify_of_orders
from shelfway.orders.models import Order, OrderChannel
from shelfway.orders.states import OrderAction, OrderStatus


def publish_order_event(
    session: Session, order: Order, previous_delivery_user_id: UUID | None = None
) -> None:
    """Publish to the memberships for which `select_visible_orders` selects the order."""
    topics = [
        get_role_topic(order.company_id, Role.ADMIN),
        get_role_topic(order.distributor_id, Role.DISTRIBUTOR),
        get_role_topic(order.retailer_id, Role.RETAILER),
        get_membership_topic(order.membership_id),
    ]
    for user_id in {order.delivery_user_id, previous_delivery_user_id} - {None}:
        topics.append(get_role_topic(order.distributor_id, Role.DELIVERY, user_id))
    publish_event(session, EventType.ORDER, order.id, topics)


def announce_new_orders(session: Session, orders: Sequence[Order]) -> None:
    notices = []
    for order in orders:
        publish_order_event(session, order)
        audience = Audience(order.distributor_id, Role.DISTRIBUTOR)
        notices.append(OrderNotice(NotificationType.ORDER_PLACED, order, audience, order.placed_by))
    notify_of_orders(session, notices)


def announce_order_action(
    session: Session,
    actor: ActiveMembership,
    order: Order,
    action: OrderAction,
    *,
    previous_status: OrderStatus,
    previous_delivery_user_id: UUID | None,
) -> None:
    publish_order_event(session, order, previous_delivery_user_id)
    if order.status is not previous_status:
        notification_type, audiences = NotificationType.ORDER_STATUS_CHANGED, list_parties(order)
    elif action is OrderAction.EDIT:
        notification_type, audiences = NotificationType.ORDER_EDITED, list_parties(order)
    elif action is OrderAction.ASSIGN and order.delivery_user_id != previous_delivery_user_id:
        notification_type = NotificationType.DELIVERY_ASSIGNED
        audiences = [party for party in list_parties(order) if party.role is Role.DELIVERY]
    elif action is OrderAction.DELIVER:
        notification_type, audiences = NotificationType.DELIVERY_FAILED, list_parties(order)
    else:
        return
    notices = [
        OrderNotice(notification_type, order, audience, actor.user_id)
        for audience in audiences
        if audience.role is not actor.role
    ]
    notify_of_orders(session, notices)


def list_parties(order: Order) -> list[Audience]:
    """List who works on the order. Admins see every order, so they are not notified."""
    parties = [
        Audience(order.distributor_id, Role.DISTRIBUTOR),
        Audience(order.retailer_id, Role.RETAILER),
    ]
    if order.channel is OrderChannel.SALES:
        parties.append(Audience(order.company_id, Role.SALES, order.placed_by))
    if order.delivery_user_id is not None:
        parties.append(Audience(order.distributor_id, Role.DELIVERY, order.delivery_user_id))
    return parties

from sqlalchemy import Select, select

from shelfway.deliveries.models import Delivery
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.orders.models import Order
from shelfway.orders.scope import select_visible_orders


def select_visible_deliveries(membership: ActiveMembership) -> Select[Delivery]:
    if membership.role is Role.DELIVERY:
        return select(Delivery).where(Delivery.membership_id == membership.id)
    is_order_visible = select_visible_orders(membership).where(Order.id == Delivery.order_id)
    return select(Delivery).where(is_order_visible.exists())

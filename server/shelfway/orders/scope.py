from uuid import UUID

from sqlalchemy import Select, false, select
from sqlalchemy.orm import Session

from shelfway.core.queries import get_one
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.orders.models import Order


def select_visible_orders(membership: ActiveMembership) -> Select[Order]:
    statement = select(Order)
    match membership.role:
        case Role.ADMIN:
            return statement.where(Order.company_id == membership.org_id)
        case Role.SALES:
            return statement.where(Order.membership_id == membership.id)
        case Role.DISTRIBUTOR:
            return statement.where(Order.distributor_id == membership.org_id)
        case Role.DELIVERY:
            return statement.where(
                Order.distributor_id == membership.org_id,
                Order.delivery_user_id == membership.user_id,
            )
        case Role.RETAILER:
            return statement.where(Order.retailer_id == membership.org_id)
        case Role.SCOUT:
            return statement.where(false())


def get_order(
    session: Session, membership: ActiveMembership, order_id: UUID, *, field: str | None = None
) -> Order:
    return get_one(session, select_visible_orders(membership).filter_by(id=order_id), field=field)

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelfway.memberships.models import ActiveMembership
from shelfway.orders.models import Order
from shelfway.orders.scope import select_visible_orders
from shelfway.visits.schemas import RecentOrder

RECENT_ORDER_COUNT = 3


def group_recent_orders(
    session: Session, membership: ActiveMembership, retailer_ids: Collection[UUID]
) -> dict[UUID, list[RecentOrder]]:
    """Return each shop's last orders, newest first. A missing key gives an empty list."""
    rank = func.row_number().over(partition_by=Order.retailer_id, order_by=Order.booked_at.desc())
    ranked_orders = (
        select_visible_orders(membership)
        .add_columns(rank.label("rank"))
        .where(Order.retailer_id.in_(retailer_ids))
        .subquery()
    )
    statement = select(ranked_orders).where(ranked_orders.c.rank <= RECENT_ORDER_COUNT)
    orders_by_retailer_id = defaultdict(list)
    for row in session.execute(statement.order_by(ranked_orders.c.rank)):
        orders_by_retailer_id[row.retailer_id].append(RecentOrder.model_validate(row._asdict()))
    return orders_by_retailer_id

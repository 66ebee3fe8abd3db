from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelfway.core.queries import execute_core, fetch_dicts, list_schema_columns, match_any_by_index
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
        .with_only_columns(
            *list_schema_columns(Order, RecentOrder), Order.retailer_id, rank.label("rank")
        )
        .where(match_any_by_index(Order, Order.retailer_id.in_(retailer_ids)))
        .subquery()
    )
    statement = select(ranked_orders).where(ranked_orders.c.rank <= RECENT_ORDER_COUNT)
    orders_by_retailer_id = defaultdict(list)
    for row in fetch_dicts(execute_core(session, statement.order_by(ranked_orders.c.rank))):
        orders_by_retailer_id[row["retailer_id"]].append(RecentOrder.model_validate(row))
    return orders_by_retailer_id

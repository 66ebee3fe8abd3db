from collections import Counter, defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.models import Order, OrderLine
from shelfway.orders.scope import select_visible_orders
from shelfway.orders.states import OrderStatus
from shelfway.suggestions.baskets import PastOrder, Popularity
from shelfway.suggestions.ranking import (
    HISTORY_ORDER_COUNT,
    POPULARITY_ORDER_COUNT,
    calculate_popularity_scores,
)

IS_STANDING_ORDER = Order.status.not_in([OrderStatus.REJECTED, OrderStatus.CANCELLED])


def load_histories(
    session: Session,
    membership: ActiveMembership,
    distributor_id: UUID,
    retailer_ids: Collection[UUID],
) -> dict[UUID, list[PastOrder]]:
    """Map each shop to its latest orders that `membership` may see, newest first."""
    recency = func.row_number().over(
        partition_by=Order.retailer_id, order_by=(Order.booked_at.desc(), Order.id.desc())
    )
    orders = (
        select_visible_orders(membership)
        .with_only_columns(
            Order.id,
            Order.retailer_id,
            Order.company_id,
            Order.order_date,
            Order.net,
            recency.label("recency"),
        )
        .where(
            Order.retailer_id.in_(retailer_ids),
            Order.distributor_id == distributor_id,
            IS_STANDING_ORDER,
        )
        .subquery()
    )
    rows = session.execute(
        select(orders, Company.currency, OrderLine.product_id, OrderLine.ordered_qty)
        .join(Company, Company.id == orders.c.company_id)
        .join(OrderLine, OrderLine.order_id == orders.c.id)
        .where(orders.c.recency <= HISTORY_ORDER_COUNT)
        .order_by(orders.c.recency, OrderLine.position)
    )
    histories: dict[UUID, list[PastOrder]] = defaultdict(list)
    for row in rows:
        history = histories[row.retailer_id]
        if len(history) < row.recency:
            history.append(PastOrder(row.company_id, row.order_date, row.net, row.currency, {}))
        history[-1].quantities[row.product_id] = row.ordered_qty
    return histories


def load_popularity(session: Session, distributor_id: UUID) -> Popularity:
    """Count the orders that hold each product, by area, in the distributor's latest orders."""
    orders = (
        select(Order.id, Order.area_id)
        .where(Order.distributor_id == distributor_id, IS_STANDING_ORDER)
        .order_by(Order.id.desc())
        .limit(POPULARITY_ORDER_COUNT)
        .subquery()
    )
    rows = session.execute(
        select(orders.c.area_id, OrderLine.product_id, func.count())
        .join(OrderLine, OrderLine.order_id == orders.c.id)
        .group_by(orders.c.area_id, OrderLine.product_id)
    )
    counts_by_area: dict[UUID, Counter[UUID]] = defaultdict(Counter)
    total_counts: Counter[UUID] = Counter()
    for area_id, product_id, order_count in rows:
        counts_by_area[area_id][product_id] = order_count
        total_counts[product_id] += order_count
    return Popularity(counts_by_area, calculate_popularity_scores(total_counts))

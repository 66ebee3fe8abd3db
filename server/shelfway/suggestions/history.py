from collections import Counter, defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Subquery, func, select
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.core.queries import match_any_by_index
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.models import Order, OrderLine
from shelfway.orders.scope import select_visible_orders
from shelfway.orders.states import OrderStatus
from shelfway.suggestions.baskets import PastOrder
from shelfway.suggestions.ranking import (
    HISTORY_ORDER_COUNT,
    POPULARITY_ORDER_COUNT,
    calculate_popularity_scores,
)

IS_NOT_REJECTED_OR_CANCELLED = Order.status.not_in([OrderStatus.REJECTED, OrderStatus.CANCELLED])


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
            match_any_by_index(Order, Order.retailer_id.in_(retailer_ids)),
            Order.distributor_id == distributor_id,
            IS_NOT_REJECTED_OR_CANCELLED,
        )
        .subquery()
    )
    rows = session.execute(
        select(
            orders, Company.currency, Company.time_zone, OrderLine.product_id, OrderLine.ordered_qty
        )
        .join(Company, Company.id == orders.c.company_id)
        .join(OrderLine, OrderLine.order_id == orders.c.id)
        .where(orders.c.recency <= HISTORY_ORDER_COUNT)
        .order_by(orders.c.recency, OrderLine.position)
    )
    histories: dict[UUID, list[PastOrder]] = defaultdict(list)
    for row in rows:
        history = histories[row.retailer_id]
        if len(history) < row.recency:
            history.append(
                PastOrder(row.company_id, row.order_date, row.time_zone, row.net, row.currency, {})
            )
        history[-1].quantities[row.product_id] = row.ordered_qty
    return histories


def load_popularity_scores(session: Session, distributor_id: UUID) -> dict[UUID, float]:
    lines = select_latest_lines(distributor_id)
    statement = select(lines.c.product_id, func.count()).group_by(lines.c.product_id)
    return calculate_popularity_scores(dict(session.execute(statement).all()))


def count_orders_by_area(
    session: Session, distributor_id: UUID, area_ids: Collection[UUID]
) -> dict[UUID, Counter[UUID]]:
    """Count the distributor's latest orders that hold each product, in each of `area_ids`."""
    lines = select_latest_lines(distributor_id)
    rows = session.execute(
        select(lines.c.area_id, lines.c.product_id, func.count())
        .where(lines.c.area_id.in_(area_ids))
        .group_by(lines.c.area_id, lines.c.product_id)
    )
    counts_by_area: dict[UUID, Counter[UUID]] = defaultdict(Counter)
    for area_id, product_id, order_count in rows:
        counts_by_area[area_id][product_id] = order_count
    return counts_by_area


def select_latest_lines(distributor_id: UUID) -> Subquery:
    orders = (
        select(Order.id, Order.area_id)
        .where(Order.distributor_id == distributor_id, IS_NOT_REJECTED_OR_CANCELLED)
        .order_by(Order.id.desc())
        .limit(POPULARITY_ORDER_COUNT)
        .subquery()
    )
    lines = select(orders.c.area_id, OrderLine.product_id)
    return lines.join(OrderLine, OrderLine.order_id == orders.c.id).subquery()

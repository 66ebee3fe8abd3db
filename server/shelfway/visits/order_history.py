"""A shop's last orders of the company's products, whoever placed them, as totals only."""

from collections import defaultdict
from collections.abc import Collection
from itertools import pairwise
from statistics import median_low
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelfway.orders.models import Order
from shelfway.orders.states import OrderStatus
from shelfway.visits.schemas import OrderHistory, RecentOrder

SAMPLE_ORDER_COUNT = 6
LISTED_ORDER_COUNT = 3


def read_order_histories(
    session: Session, company_id: UUID, retailer_ids: Collection[UUID]
) -> dict[UUID, OrderHistory]:
    rank = func.row_number().over(partition_by=Order.retailer_id, order_by=Order.booked_at.desc())
    ranked_orders = (
        select(
            Order.retailer_id,
            Order.number,
            Order.status,
            Order.order_date,
            Order.line_count,
            Order.net,
            rank.label("rank"),
        )
        .where(
            Order.company_id == company_id,
            Order.retailer_id.in_(retailer_ids),
            Order.status.not_in([OrderStatus.REJECTED, OrderStatus.CANCELLED]),
        )
        .subquery()
    )
    statement = select(ranked_orders).where(ranked_orders.c.rank <= SAMPLE_ORDER_COUNT)
    orders_by_retailer_id = defaultdict(list)
    for row in session.execute(statement.order_by(ranked_orders.c.rank)):
        orders_by_retailer_id[row.retailer_id].append(RecentOrder.model_validate(row._asdict()))
    return {
        retailer_id: summarize_orders(orders_by_retailer_id[retailer_id])
        for retailer_id in retailer_ids
    }


def summarize_orders(orders: list[RecentOrder]) -> OrderHistory:
    """Take medians, so that one unusual order or gap does not move the figures."""
    order_dates = sorted({order.order_date for order in orders})
    intervals = [(later - earlier).days for earlier, later in pairwise(order_dates)]
    return OrderHistory(
        recent_orders=orders[:LISTED_ORDER_COUNT],
        usual_order_value=median_low(order.net for order in orders) if orders else None,
        order_interval_days=median_low(intervals) if intervals else None,
    )

"""The definition of each figure as SQL over the orders. Summaries and reports both use these."""

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, and_, case, cast, func

from shelfway.orders.models import Order, OrderLine
from shelfway.orders.states import OrderStatus

# `delivered_qty` is null until the order is delivered or partially delivered.
IS_COMPLETED = Order.delivered_qty.is_not(None)
IS_SALE = and_(
    Order.status != OrderStatus.REJECTED,
    Order.status != OrderStatus.CANCELLED,
    Order.delivered_qty.is_distinct_from(0),
)
IS_COVERAGE = and_(IS_SALE, Order.status != OrderStatus.SUBMITTED)

ORDER_VALUE = func.coalesce(Order.delivered_net, Order.net)
LINE_VALUE = func.coalesce(OrderLine.delivered_net, OrderLine.net)
LINE_QTY = func.coalesce(OrderLine.delivered_qty, OrderLine.qty)
COMPLETED_ORDERED_QTY = case((IS_COMPLETED, Order.ordered_qty))


def sum_integers(
    value: SQLColumnExpression[int] | SQLColumnExpression[int | None],
) -> ColumnElement[int]:
    """Return a sum that is 0 for no rows, and an integer on PostgreSQL, where SUM is numeric."""
    return cast(func.coalesce(func.sum(value), 0), BigInteger)


def count_matches(condition: SQLColumnExpression[bool]) -> ColumnElement[int]:
    return func.count().filter(condition)


def calculate_percent(numerator: int, denominator: int) -> float | None:
    return round(100 * numerator / denominator, 2) if denominator else None

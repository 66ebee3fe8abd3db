"""Keeps the summary tables equal to the orders, inside the transaction that changes an order."""

from collections import Counter
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import date
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Connection,
    Insert,
    bindparam,
    case,
    delete,
    insert,
    select,
)
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import Session

from shelfway.core.models import Base
from shelfway.core.queries import AnySelect, exclude_from_index_choice
from shelfway.orders.models import Order, OrderLine
from shelfway.reports import figures
from shelfway.reports.figures import sum_integers
from shelfway.reports.models import (
    CLOSED_COUNT_COLUMNS,
    ClosedOrderCounts,
    CoverageInterval,
    DailyProductSales,
    DailySales,
    ReorderPattern,
)
from shelfway.reports.reorder_patterns import OrderHistory, count_intervals, estimate_reorder


class AdditiveUpsert:
    """Inserts rows into a summary table, or adds their values to the rows with the same key."""

    def __init__(self, model: type[Base], source: AnySelect | None = None) -> None:
        """`source` selects the table's columns in order. Without it, the parameters are rows."""
        table = Base.metadata.tables[model.__tablename__]
        value_columns = [column for column in table.columns if not column.primary_key]
        self._statements: dict[str, Insert] = {}
        for name, statement in (
            ("sqlite", sqlite.insert(table)),
            ("postgresql", postgresql.insert(table)),
        ):
            if source is not None:
                statement = statement.from_select(table.columns.keys(), source)
            self._statements[name] = statement.on_conflict_do_update(
                index_elements=table.primary_key.columns,
                set_={column: column + statement.excluded[column.name] for column in value_columns},
            )

    def execute(
        self, connection: Connection, parameters: dict[str, Any] | list[dict[str, Any]]
    ) -> None:
        connection.execute(self._statements[connection.dialect.name], parameters)


# 1 adds the selected orders to a summary and -1 removes them.
SIGN = bindparam("sign", type_=BigInteger)

DAILY_SALES_KEY = (Order.company_id, Order.order_date, Order.distributor_id)
DAILY_PRODUCT_SALES_KEY = (OrderLine.product_id, Order.order_date)
SALES_SOURCES: dict[type[Base], AnySelect] = {
    DailySales: select(
        *DAILY_SALES_KEY,
        SIGN * figures.count_matches(figures.IS_SALE),
        SIGN * sum_integers(case((figures.IS_SALE, figures.ORDER_VALUE))),
        SIGN * sum_integers(figures.COMPLETED_ORDERED_QTY),
        SIGN * sum_integers(Order.delivered_qty),
    ).group_by(*DAILY_SALES_KEY),
    DailyProductSales: select(
        *DAILY_PRODUCT_SALES_KEY,
        SIGN * sum_integers(figures.LINE_QTY),
        SIGN * sum_integers(figures.LINE_VALUE),
    )
    .join_from(Order, OrderLine)
    .where(figures.IS_SALE)
    .group_by(*DAILY_PRODUCT_SALES_KEY),
}
CLOSED_COUNTS_KEY = (Order.distributor_id, Order.retailer_id, Order.company_id)
ADDITIVE_SOURCES: dict[type[Base], AnySelect] = {
    **SALES_SOURCES,
    ClosedOrderCounts: select(
        *CLOSED_COUNTS_KEY,
        *(SIGN * figures.count_matches(Order.status == status) for status in CLOSED_COUNT_COLUMNS),
    )
    .where(Order.status.in_(CLOSED_COUNT_COLUMNS))
    .group_by(*CLOSED_COUNTS_KEY),
}
ORDER_UPSERTS = {
    model: AdditiveUpsert(model, source.where(Order.id.in_(bindparam("order_ids"))))
    for model, source in ADDITIVE_SOURCES.items()
}
COVERAGE_UPSERT = AdditiveUpsert(CoverageInterval)

HISTORY_KEY = (Order.company_id, Order.retailer_id, Order.order_date)
ALL_HISTORIES = (
    select(*HISTORY_KEY, sum_integers(figures.ORDER_VALUE).label("order_value"))
    .where(figures.IS_COVERAGE)
    .group_by(*HISTORY_KEY)
    .order_by(*HISTORY_KEY)
)
RETAILER_HISTORY = ALL_HISTORIES.where(
    Order.retailer_id == bindparam("retailer_id"),
    exclude_from_index_choice(Order.company_id == bindparam("company_id")),
)
DELETE_PATTERN = delete(ReorderPattern).filter_by(
    company_id=bindparam("company_id"), retailer_id=bindparam("retailer_id")
)
INSERT_PATTERN = insert(ReorderPattern)


def add_orders_to_summaries(connection: Connection, order_ids: list[UUID]) -> None:
    """Count newly stored orders. While submitted, they affect the sales summaries only."""
    add_orders(connection, SALES_SOURCES, order_ids, sign=1)


@contextmanager
def track_order_change(session: Session, order: Order) -> Iterator[None]:
    """Apply to the summaries whatever the block changes in `order`.

    The shop's history is read and then written, so the transaction must not run concurrently
    with another action on an order of the same shop.
    """
    connection = session.connection()
    retailer_key = {"company_id": order.company_id, "retailer_id": order.retailer_id}
    previous_history = load_history(connection, retailer_key)
    add_orders(connection, ADDITIVE_SOURCES, [order.id], sign=-1)
    yield
    session.flush()
    add_orders(connection, ADDITIVE_SOURCES, [order.id], sign=1)
    history = load_history(connection, retailer_key)
    if history == previous_history:
        return
    interval_counts = count_intervals(history)
    interval_counts.subtract(count_intervals(previous_history))
    update_coverage(connection, order.company_id, interval_counts)
    connection.execute(DELETE_PATTERN, retailer_key)
    if history:
        connection.execute(INSERT_PATTERN, retailer_key | vars(estimate_reorder(history)))


def add_orders(
    connection: Connection, models: Iterable[type[Base]], order_ids: list[UUID], *, sign: int
) -> None:
    for model in models:
        ORDER_UPSERTS[model].execute(connection, {"order_ids": order_ids, "sign": sign})


def load_history(connection: Connection, retailer_key: dict[str, UUID]) -> OrderHistory:
    rows = connection.execute(RETAILER_HISTORY, retailer_key)
    return {row.order_date: row.order_value for row in rows}


def update_coverage(
    connection: Connection, company_id: UUID, interval_counts: Counter[tuple[date, date]]
) -> None:
    rows = [
        {
            "company_id": company_id,
            "order_date": order_date,
            "previous_order_date": previous_order_date,
            "retailer_count": count,
        }
        for (previous_order_date, order_date), count in interval_counts.items()
        if count
    ]
    if rows:
        COVERAGE_UPSERT.execute(connection, rows)


def rebuild_summaries(session: Session) -> None:
    """Recompute every summary table from the orders."""
    connection = session.connection()
    for model, source in ADDITIVE_SOURCES.items():
        connection.execute(delete(model))
        AdditiveUpsert(model, source).execute(connection, {"sign": 1})

    connection.execute(delete(CoverageInterval))
    connection.execute(delete(ReorderPattern))
    history_rows = connection.execute(ALL_HISTORIES)
    for company_id, company_rows in groupby(history_rows, key=lambda row: row.company_id):
        interval_counts: Counter[tuple[date, date]] = Counter()
        patterns = []
        for retailer_id, rows in groupby(company_rows, key=lambda row: row.retailer_id):
            history = {row.order_date: row.order_value for row in rows}
            interval_counts.update(count_intervals(history))
            retailer_key = {"company_id": company_id, "retailer_id": retailer_id}
            patterns.append(retailer_key | vars(estimate_reorder(history)))
        update_coverage(connection, company_id, interval_counts)
        connection.execute(INSERT_PATTERN, patterns)

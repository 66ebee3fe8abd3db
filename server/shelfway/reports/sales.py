"""The sales reports. Each lists its rows with the largest value first."""

from typing import Any, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import Row, String, case, func, select, type_coerce
from sqlalchemy.orm import Session

from shelfway.auth.models import User
from shelfway.catalog.models import Product
from shelfway.core.queries import AnySelect, execute_core, fetch_dicts
from shelfway.distributors.models import Distributor
from shelfway.orders.models import Order, OrderChannel, OrderLine
from shelfway.orders.states import OrderStatus
from shelfway.reports import figures, schemas
from shelfway.reports.areas import group_by_subarea
from shelfway.reports.figures import calculate_percent, sum_integers
from shelfway.reports.models import DailyProductSales, DailySales
from shelfway.reports.scope import ReportScope

SalesRow = TypeVar(
    "SalesRow", schemas.AreaSalesRow, schemas.DistributorSalesRow, schemas.SalespersonSalesRow
)

PRODUCT_ROWS_ADAPTER = TypeAdapter(list[schemas.ProductSalesRow])
RETAILER_ORDERS_NAME = "Ordered by retailers"
NOTHING_DELIVERED = "nothing_delivered"
SALE_STATUSES = [
    OrderStatus.SUBMITTED,
    OrderStatus.ACCEPTED,
    OrderStatus.DISPATCHED,
    OrderStatus.DELIVERED,
    OrderStatus.PARTIALLY_DELIVERED,
]
STATUS_ORDER = [*SALE_STATUSES, NOTHING_DELIVERED, OrderStatus.REJECTED, OrderStatus.CANCELLED]
ORDER_FIGURES = (
    func.count().label("order_count"),
    sum_integers(figures.ORDER_VALUE).label("order_value"),
)
DAILY_FIGURES = [
    sum_integers(column).label(column.key)
    for column in (
        DailySales.order_count,
        DailySales.order_value,
        DailySales.ordered_qty,
        DailySales.delivered_qty,
    )
]


def select_daily_sales(scope: ReportScope) -> AnySelect:
    statement = select(*DAILY_FIGURES).where(
        DailySales.company_id.in_(scope.company_ids),
        scope.period.build_filter(DailySales.order_date),
    )
    if scope.is_distributor:
        return statement.where(DailySales.distributor_id == scope.membership.org_id)
    return statement


def add_fill_rate(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    return {**row._asdict(), "fill_rate": calculate_percent(row.delivered_qty, row.ordered_qty)}


def sort_by_value(rows: list[SalesRow]) -> list[SalesRow]:
    return sorted(rows, key=lambda row: (-row.order_value, row.name))


def calculate_totals(session: Session, scope: ReportScope) -> schemas.SalesTotals:
    """The one query behind the dashboard's tiles and the totals of the sales reports."""
    return schemas.SalesTotals(**add_fill_rate(session.execute(select_daily_sales(scope)).one()))


def list_daily_sales(session: Session, scope: ReportScope) -> list[schemas.DailySalesRead]:
    """Return one item for every date of the period."""
    statement = select_daily_sales(scope).add_columns(DailySales.order_date.label("date"))
    sales = {
        row.date: schemas.DailySalesRead.model_validate(row)
        for row in session.execute(statement.group_by(DailySales.order_date))
    }
    return [sales.get(day) or schemas.DailySalesRead(date=day) for day in scope.period.list_dates()]


def list_product_rows(session: Session, scope: ReportScope) -> list[schemas.ProductSalesRow]:
    if scope.is_distributor:
        # The summary has no distributor column, which would make it as large as the lines.
        qty, value = sum_integers(figures.LINE_QTY), sum_integers(figures.LINE_VALUE)
        statement = (
            scope.select_orders(OrderLine.product_id, qty.label("qty"), value.label("order_value"))
            .join(OrderLine)
            .where(figures.IS_SALE)
            .group_by(OrderLine.product_id)
        )
    else:
        qty, value = (
            sum_integers(DailyProductSales.qty),
            sum_integers(DailyProductSales.order_value),
        )
        product_ids = select(Product.id).where(Product.company_id == scope.membership.org_id)
        statement = (
            select(DailyProductSales.product_id, qty.label("qty"), value.label("order_value"))
            .where(
                DailyProductSales.product_id.in_(product_ids),
                scope.period.build_filter(DailyProductSales.order_date),
            )
            .group_by(DailyProductSales.product_id)
        )
    sales = statement.having(qty > 0).subquery()
    rows = execute_core(
        session,
        select(Product.id, Product.name, Product.sku, sales.c.qty, sales.c.order_value)
        .join_from(sales, Product, Product.id == sales.c.product_id)
        .order_by(sales.c.order_value.desc(), Product.name_key),
    )
    return PRODUCT_ROWS_ADAPTER.validate_python(fetch_dicts(rows))


def list_area_rows(session: Session, scope: ReportScope) -> list[schemas.AreaSalesRow]:
    statement = scope.select_orders(Order.area_id, *ORDER_FIGURES).where(figures.IS_SALE)
    groups = group_by_subarea(
        session, scope, session.execute(statement.group_by(Order.area_id)).all()
    )
    return sort_by_value(
        [
            schemas.AreaSalesRow(
                id=group.id, name=group.name, has_subareas=group.has_subareas, **group.counts
            )
            for group in groups
        ]
    )


def list_distributor_rows(
    session: Session, scope: ReportScope
) -> list[schemas.DistributorSalesRow]:
    rows = session.execute(
        select_daily_sales(scope)
        .add_columns(Distributor.id, Distributor.name)
        .join_from(DailySales, Distributor, Distributor.id == DailySales.distributor_id)
        .group_by(Distributor.id)
    )
    return sort_by_value(
        [
            schemas.DistributorSalesRow(**add_fill_rate(row))
            for row in rows
            if row.order_count or row.ordered_qty
        ]
    )


def list_salesperson_rows(
    session: Session, scope: ReportScope
) -> list[schemas.SalespersonSalesRow]:
    sales = (
        scope.select_orders(Order.placed_by, *ORDER_FIGURES)
        .where(Order.channel == OrderChannel.SALES, figures.IS_SALE)
        .group_by(Order.placed_by)
        .subquery()
    )
    statement = select(User.id, User.name, sales.c.order_count, sales.c.order_value).join_from(
        sales, User, User.id == sales.c.placed_by
    )
    rows = list(map(schemas.SalespersonSalesRow.model_validate, session.execute(statement)))
    # Retailers placed the rest, and a subtraction is faster than grouping their orders.
    totals = calculate_totals(session, scope)
    retailer_row = schemas.SalespersonSalesRow(
        id=None,
        name=RETAILER_ORDERS_NAME,
        order_count=totals.order_count - sum(row.order_count for row in rows),
        order_value=totals.order_value - sum(row.order_value for row in rows),
    )
    return sort_by_value([row for row in (*rows, retailer_row) if row.order_count])


def list_status_rows(session: Session, scope: ReportScope) -> list[schemas.OrderStatusRow]:
    status = case(
        (Order.delivered_qty == 0, NOTHING_DELIVERED), else_=type_coerce(Order.status, String)
    )
    rows = session.execute(
        scope.select_orders(
            status.label("report_status"),
            *ORDER_FIGURES,
            sum_integers(figures.COMPLETED_ORDERED_QTY).label("ordered_qty"),
            sum_integers(Order.delivered_qty).label("delivered_qty"),
        ).group_by("report_status")
    )
    status_rows = [
        schemas.OrderStatusRow(
            **add_fill_rate(row),
            status=row.report_status,
            is_in_totals=row.report_status in SALE_STATUSES,
        )
        for row in rows
    ]
    return sorted(status_rows, key=lambda row: STATUS_ORDER.index(row.status))

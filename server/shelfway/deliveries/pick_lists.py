"""Totals the units to take from the warehouse for a set of orders."""

from uuid import UUID

from fastapi import Response
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelfway.catalog.models import Product
from shelfway.companies.models import Company
from shelfway.core.csv_export import CsvCell, build_csv_response
from shelfway.core.csv_texts import Locale, translate_text
from shelfway.core.queries import check_ids_visible
from shelfway.deliveries.planning import select_open_orders
from shelfway.deliveries.schemas import PickList, PickListRow
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.errors import OrderStatusConflictError
from shelfway.orders.models import Order, OrderLine
from shelfway.orders.scope import select_visible_orders

CSV_COLUMNS = {
    "company_name": "Company",
    "sku": "SKU",
    "name": "Product",
    "unit": "Unit",
    "paid_qty": "Paid units",
    "free_qty": "Free units",
    "total_qty": "Total units",
    "case_count": "Full cases",
    "loose_qty": "Loose units",
}


def read_pick_list(
    session: Session, membership: ActiveMembership, order_ids: list[UUID]
) -> PickList:
    check_ids_visible(
        session, select_visible_orders(membership), Order, order_ids, field="orderIds"
    )
    open_orders = select_open_orders(membership).where(Order.id.in_(order_ids))
    if session.scalar(open_orders.with_only_columns(func.count(Order.id))) != len(order_ids):
        raise OrderStatusConflictError()
    rows = session.execute(
        select(Product, Company.name, func.sum(OrderLine.qty), func.sum(OrderLine.free_qty))
        .join(OrderLine, OrderLine.product_id == Product.id)
        .join(Company, Company.id == Product.company_id)
        .where(OrderLine.order_id.in_(order_ids), OrderLine.qty > 0)
        .group_by(Product.id, Company.id)
        .order_by(Company.name_key, Product.name_key, Product.id)
    )
    return PickList(order_count=len(order_ids), rows=[build_row(*row) for row in rows])


def build_row(product: Product, company_name: str, paid_qty: int, free_qty: int) -> PickListRow:
    case_count, loose_qty = divmod(paid_qty + free_qty, product.pack_size)
    return PickListRow(
        product_id=product.id,
        company_name=company_name,
        sku=product.sku,
        name=product.name,
        brand=product.brand,
        unit=product.unit,
        pack_size=product.pack_size,
        paid_qty=paid_qty,
        free_qty=free_qty,
        total_qty=paid_qty + free_qty,
        case_count=case_count,
        loose_qty=loose_qty,
    )


def list_csv_cells(row: PickListRow, locale: Locale) -> list[CsvCell]:
    values = {**dict(row), "unit": translate_text(row.unit, locale)}
    return [values[field] for field in CSV_COLUMNS]


def export_pick_list(pick_list: PickList, locale: Locale) -> Response:
    return build_csv_response(
        "pick-list.csv",
        [translate_text(header, locale) for header in CSV_COLUMNS.values()],
        (list_csv_cells(row, locale) for row in pick_list.rows),
    )

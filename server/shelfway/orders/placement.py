"""Validates, prices and stores a new order."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, cast
from uuid import UUID

from sqlalchemy import Row, bindparam, insert, select, update
from sqlalchemy.orm import Session

from shelfway.areas.tree import get_root_area_id
from shelfway.catalog.models import Product
from shelfway.catalog.price_lists import select_priced_products
from shelfway.companies.models import Company
from shelfway.core.clock import get_current_time, get_local_date
from shelfway.core.errors import InvalidQuantityError, NotFoundError
from shelfway.core.models import generate_id
from shelfway.core.money import MAX_ORDER_TOTAL, format_money
from shelfway.core.queries import AnySelect, execute_core, get_column_values
from shelfway.core.schemas import MAX_QTY
from shelfway.distributors.models import CompanyDistributor
from shelfway.distributors.service import check_distributor_visible
from shelfway.memberships.models import ActiveMembership
from shelfway.memberships.statements import ScopedStatement
from shelfway.orders import errors
from shelfway.orders.events import announce_new_order
from shelfway.orders.models import LineValues, Order, OrderChannel, OrderLine, OrderStatusChange
from shelfway.orders.numbers import format_order_number
from shelfway.orders.pricing import SchemeTerms, calculate_line_price
from shelfway.orders.schemas import OrderCreate, OrderLineCreate
from shelfway.orders.states import OrderStatus
from shelfway.reports.summaries import add_order_to_summaries
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.retailers.scope import select_visible_retailers
from shelfway.retailers.service import link_to_company
from shelfway.schemes.service import find_eligible_terms

MAX_BOOKING_AGE = timedelta(hours=72)

PricedProduct = Row[*tuple[Any, ...]]

# The statements below are built once, because placement is the server's hottest path.
SELECT_REPLAYED_ID = select(Order.id).filter_by(
    membership_id=bindparam("membership_id"), client_id=bindparam("client_id")
)
INCREMENT_ORDER_NUMBER = (
    update(Company)
    .where(Company.id == bindparam("company_id"))
    .values(last_order_number=Company.last_order_number + 1)
    .returning(Company.last_order_number, Company.time_zone)
)
INSERT_ORDER = insert(Order)
INSERT_LINES = insert(OrderLine)
INSERT_STATUS_CHANGE = insert(OrderStatusChange)


@dataclass(frozen=True)
class PlacedOrder:
    id: UUID
    # With the columns that `read_order` would select.
    lines: list[LineValues]


@ScopedStatement
def select_distributor_link(membership: ActiveMembership) -> AnySelect:
    """Select one row if the shop is visible. `active` is NULL if the distributor has no link."""
    return (
        select_visible_retailers(membership)
        .with_only_columns(Retailer.id, DistributorRetailer.active)
        .outerjoin(
            DistributorRetailer,
            (DistributorRetailer.retailer_id == Retailer.id)
            & (DistributorRetailer.distributor_id == bindparam("distributor_id")),
        )
        .where(Retailer.id == bindparam("retailer_id"))
    )


@ScopedStatement
def select_ordered_products(membership: ActiveMembership) -> AnySelect:
    """Select the products with the shop's link to their company, which is NULL at first."""
    statement = select_priced_products(membership, bindparam("distributor_id"))
    names = (
        "id",
        "company_id",
        "name",
        "sku",
        "brand",
        "unit",
        "photo_url",
        "active",
        "price",
        "in_stock",
    )
    return (
        statement.with_only_columns(
            *(statement.selected_columns[name] for name in names),
            CompanyDistributor.active.label("is_distributor_active"),
            CompanyRetailer.active.label("is_shop_active"),
            CompanyRetailer.area_id,
        )
        .outerjoin(
            CompanyRetailer,
            (CompanyRetailer.company_id == Product.company_id)
            & (CompanyRetailer.retailer_id == bindparam("retailer_id")),
        )
        .where(Product.id.in_(bindparam("product_ids")))
    )


def find_replayed_order_id(session: Session, membership_id: UUID, client_id: UUID) -> UUID | None:
    parameters = {"membership_id": membership_id, "client_id": client_id}
    return execute_core(session, SELECT_REPLAYED_ID, parameters).scalar()


def place_order(session: Session, membership: ActiveMembership, body: OrderCreate) -> PlacedOrder:
    quantities = merge_quantities(body.lines)
    check_distributor_supplies(session, membership, body.distributor_id, body.retailer_id)
    products = get_orderable_products(session, membership, body, quantities)
    company_id = get_single_company_id(products.values())
    number, time_zone = reserve_order_number(session, company_id)
    area_id = get_or_link_area_id(session, body.retailer_id, next(iter(products.values())))

    booked_at = resolve_booking_time(body.booked_at)
    order_date = get_local_date(booked_at, time_zone)
    schemes = find_eligible_terms(session, quantities, area_id=area_id, order_date=order_date)
    lines = [
        build_line(products[product_id], qty, schemes[product_id])
        for product_id, qty in quantities.items()
    ]
    order = Order(
        id=generate_id(),
        number=number,
        company_id=company_id,
        distributor_id=body.distributor_id,
        retailer_id=body.retailer_id,
        area_id=area_id,
        placed_by=membership.user_id,
        membership_id=membership.id,
        client_id=body.client_id,
        channel=OrderChannel(membership.role),
        status=OrderStatus.SUBMITTED,
        booked_at=booked_at,
        order_date=order_date,
        note=body.note or None,
        line_count=len(lines),
        gross=sum(line["net"] + line["discount"] for line in lines),
        discount=sum(line["discount"] for line in lines),
        net=sum(line["net"] for line in lines),
        free_qty=sum(line["free_qty"] for line in lines),
        ordered_qty=quantities.total(),
    )
    check_totals(order, body)
    insert_order(session, order, lines)
    add_order_to_summaries(session.connection(), order.id)
    announce_new_order(session, order)
    return PlacedOrder(
        order.id, [add_details(line, products[line["product_id"]]) for line in lines]
    )


def merge_quantities(lines: list[OrderLineCreate]) -> Counter[UUID]:
    if not lines:
        raise errors.EmptyOrderError()
    quantities: Counter[UUID] = Counter()
    for line in lines:
        quantities[line.product_id] += line.qty
    if max(quantities.values()) > MAX_QTY:
        raise InvalidQuantityError(field="lines")
    return quantities


def check_distributor_supplies(
    session: Session, membership: ActiveMembership, distributor_id: UUID, retailer_id: UUID
) -> None:
    link = select_distributor_link.execute(
        session, membership, distributor_id=distributor_id, retailer_id=retailer_id
    ).first()
    if link is None:
        raise NotFoundError(field="retailerId")
    if link.active is None:
        check_distributor_visible(session, membership, distributor_id)
    if not link.active:
        raise errors.DistributorUnavailableError()


def get_orderable_products(
    session: Session,
    membership: ActiveMembership,
    body: OrderCreate,
    product_ids: Collection[UUID],
) -> dict[UUID, PricedProduct]:
    products = select_ordered_products.execute(
        session,
        membership,
        distributor_id=body.distributor_id,
        retailer_id=body.retailer_id,
        product_ids=list(product_ids),
    ).all()
    if len(products) != len(product_ids):
        raise NotFoundError(field="lines")
    for product in products:
        if not product.is_distributor_active:
            raise errors.DistributorUnavailableError()
        if not product.active:
            raise errors.ProductInactiveError(name=product.name)
        if not product.in_stock:
            raise errors.OutOfStockError(name=product.name)
    return {product.id: product for product in products}


def get_single_company_id(products: Collection[PricedProduct]) -> UUID:
    company_ids: set[UUID] = {product.company_id for product in products}
    if len(company_ids) > 1:
        raise errors.MixedCompaniesError()
    return company_ids.pop()


def reserve_order_number(session: Session, company_id: UUID) -> tuple[str, str]:
    """Return the next number and the time zone. The row lock serializes a company's orders."""
    sequence_number, time_zone = execute_core(
        session, INCREMENT_ORDER_NUMBER, {"company_id": company_id}
    ).one()
    return format_order_number(sequence_number), time_zone


def get_or_link_area_id(session: Session, retailer_id: UUID, product: PricedProduct) -> UUID:
    """Return the shop's area; its first order links it to the company, in the root area."""
    if product.area_id is None:
        area_id = get_root_area_id(session, product.company_id)
        link_to_company(
            session, session.get_one(Retailer, retailer_id), product.company_id, area_id
        )
        return area_id
    if not product.is_shop_active:
        raise errors.RetailerInactiveError()
    return cast(UUID, product.area_id)


def resolve_booking_time(booked_at: datetime | None) -> datetime:
    now = get_current_time()
    return booked_at if booked_at and now - MAX_BOOKING_AGE <= booked_at <= now else now


def build_line(product: PricedProduct, qty: int, schemes: list[SchemeTerms]) -> LineValues:
    price = calculate_line_price(qty=qty, unit_price=product.price, schemes=schemes)
    return {
        "product_id": product.id,
        "name": product.name,
        "sku": product.sku,
        "unit_price": product.price,
        "eligible_schemes": schemes,
        "ordered_qty": qty,
        "qty": qty,
        "scheme_id": price.scheme_id,
        "discount": price.discount,
        "net": price.net,
        "free_qty": price.free_qty,
    }


def add_details(line: LineValues, product: PricedProduct) -> LineValues:
    undelivered = dict.fromkeys(["delivered_qty", "delivered_free_qty", "delivered_net"])
    return (
        line
        | undelivered
        | {"brand": product.brand, "unit": product.unit, "photo_url": product.photo_url}
    )


def check_totals(order: Order, body: OrderCreate) -> None:
    if order.gross > MAX_ORDER_TOTAL:
        raise errors.OrderTooLargeError()
    costs_more = body.expected_net is not None and order.net > body.expected_net
    if costs_more or order.free_qty < (body.expected_free_qty or 0):
        raise errors.PriceChangedError(net=format_money(order.net), freeQty=order.free_qty)


def insert_order(session: Session, order: Order, lines: list[LineValues]) -> None:
    execute_core(session, INSERT_ORDER, get_column_values(order))
    execute_core(
        session,
        INSERT_LINES,
        [line | {"order_id": order.id, "position": index} for index, line in enumerate(lines)],
    )
    execute_core(
        session,
        INSERT_STATUS_CHANGE,
        {
            "order_id": order.id,
            "status": order.status,
            "at": order.booked_at,
            "user_id": order.placed_by,
        },
    )

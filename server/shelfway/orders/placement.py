"""Validates, prices and stores a new order."""

from collections import Counter
from collections.abc import Collection
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, update
from sqlalchemy.orm import Session

from shelfway.areas.tree import get_root_area_id
from shelfway.catalog.models import Product
from shelfway.catalog.price_lists import select_priced_products
from shelfway.companies.models import Company
from shelfway.core.clock import get_current_time, get_local_date
from shelfway.core.errors import InvalidQuantityError, NotFoundError
from shelfway.core.money import MAX_ORDER_TOTAL, format_money
from shelfway.core.schemas import MAX_QTY
from shelfway.distributors.models import CompanyDistributor
from shelfway.distributors.service import get_distributor
from shelfway.memberships.models import ActiveMembership
from shelfway.orders import errors
from shelfway.orders.models import Order, OrderChannel, OrderLine, OrderStatusChange
from shelfway.orders.pricing import SchemeTerms, calculate_line_price
from shelfway.orders.schemas import OrderCreate, OrderLineCreate
from shelfway.orders.states import OrderStatus
from shelfway.reports.summaries import add_order_to_summaries
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.retailers.scope import get_retailer
from shelfway.retailers.service import link_to_company
from shelfway.schemes.service import find_eligible_terms

MAX_BOOKING_AGE = timedelta(hours=72)

PricedProduct = Row[*tuple[Any, ...]]


def place_order(session: Session, membership: ActiveMembership, body: OrderCreate) -> Order:
    quantities = merge_quantities(body.lines)
    retailer = get_retailer(session, membership, body.retailer_id, field="retailerId")
    check_distributor_supplies(session, membership, body.distributor_id, retailer.id)
    products = get_orderable_products(session, membership, body.distributor_id, quantities)
    company_id = get_single_company_id(products.values())
    number, time_zone = reserve_order_number(session, company_id)
    area_id = get_or_link_area_id(session, retailer, company_id)

    booked_at = resolve_booking_time(body.booked_at)
    order_date = get_local_date(booked_at, time_zone)
    schemes = find_eligible_terms(session, quantities, area_id=area_id, order_date=order_date)
    order = Order(
        number=number,
        company_id=company_id,
        distributor_id=body.distributor_id,
        retailer_id=retailer.id,
        area_id=area_id,
        placed_by=membership.user_id,
        membership_id=membership.id,
        client_id=body.client_id,
        channel=OrderChannel(membership.role),
        status=OrderStatus.SUBMITTED,
        booked_at=booked_at,
        order_date=order_date,
        note=body.note or None,
        lines=[
            build_line(position, products[product_id], qty, schemes[product_id])
            for position, (product_id, qty) in enumerate(quantities.items())
        ],
        history=[
            OrderStatusChange(
                status=OrderStatus.SUBMITTED, at=booked_at, user_id=membership.user_id
            )
        ],
    )
    order.update_totals()
    check_totals(order, body)
    session.add(order)
    session.flush()
    add_order_to_summaries(session.connection(), order.id)
    return order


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
    link = session.get(DistributorRetailer, (distributor_id, retailer_id))
    if link is None:
        get_distributor(session, membership, distributor_id, field="distributorId")
    if link is None or not link.active:
        raise errors.DistributorUnavailableError()


def get_orderable_products(
    session: Session,
    membership: ActiveMembership,
    distributor_id: UUID,
    product_ids: Collection[UUID],
) -> dict[UUID, PricedProduct]:
    products = session.execute(
        select_priced_products(membership, distributor_id)
        .add_columns(CompanyDistributor.active.label("is_distributor_active"))
        .where(Product.id.in_(product_ids))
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
    sequence_number, time_zone = session.execute(
        update(Company)
        .where(Company.id == company_id)
        .values(last_order_number=Company.last_order_number + 1)
        .returning(Company.last_order_number, Company.time_zone)
    ).one()
    return f"SF-{sequence_number:06d}", time_zone


def get_or_link_area_id(session: Session, retailer: Retailer, company_id: UUID) -> UUID:
    """Return the shop's area; its first order links it to the company, in the root area."""
    link = session.get(CompanyRetailer, (company_id, retailer.id))
    if link is None:
        area_id = get_root_area_id(session, company_id)
        link_to_company(session, retailer, company_id, area_id)
        return area_id
    if not link.active:
        raise errors.RetailerInactiveError()
    return link.area_id


def resolve_booking_time(booked_at: datetime | None) -> datetime:
    now = get_current_time()
    return booked_at if booked_at and now - MAX_BOOKING_AGE <= booked_at <= now else now


def build_line(
    position: int, product: PricedProduct, qty: int, schemes: list[SchemeTerms]
) -> OrderLine:
    line = OrderLine(
        position=position,
        product_id=product.id,
        name=product.name,
        sku=product.sku,
        unit_price=product.price,
        eligible_schemes=schemes,
        ordered_qty=qty,
        qty=qty,
    )
    line.set_price(calculate_line_price(qty=qty, unit_price=product.price, schemes=schemes))
    return line


def check_totals(order: Order, body: OrderCreate) -> None:
    if order.gross > MAX_ORDER_TOTAL:
        raise errors.OrderTooLargeError()
    costs_more = body.expected_net is not None and order.net > body.expected_net
    if costs_more or order.free_qty < (body.expected_free_qty or 0):
        raise errors.PriceChangedError(net=format_money(order.net), freeQty=order.free_qty)

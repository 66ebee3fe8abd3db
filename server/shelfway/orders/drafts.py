"""Validates and prices a new order, without writing anything."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam
from sqlalchemy.orm import Session, aliased

from shelfway.areas.tree import get_root_area_id
from shelfway.catalog.models import Product
from shelfway.catalog.price_lists import select_priced_products
from shelfway.companies.models import Company
from shelfway.core.clock import get_current_time, get_local_date
from shelfway.core.errors import InvalidQuantityError, NotFoundError
from shelfway.core.models import generate_id
from shelfway.core.money import MAX_ORDER_TOTAL, format_money
from shelfway.core.queries import AnySelect, fetch_dicts
from shelfway.core.schemas import MAX_QTY
from shelfway.distributors.models import CompanyDistributor
from shelfway.distributors.service import check_distributor_visible
from shelfway.memberships.models import ActiveMembership
from shelfway.memberships.statements import ScopedStatement
from shelfway.orders import errors
from shelfway.orders.models import LineValues, Order, OrderChannel
from shelfway.orders.pricing import SchemeTerms, calculate_line_price
from shelfway.orders.schemas import OrderCreate, OrderLineCreate
from shelfway.orders.states import OrderStatus
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.retailers.scope import select_visible_retailers
from shelfway.schemes.eligibility import join_eligible_schemes
from shelfway.schemes.models import Scheme

MAX_BOOKING_AGE = timedelta(hours=72)

# A row of `select_ordered_products`, with the terms of all its rows under "eligible_schemes".
PricedProduct = dict[str, Any]


@dataclass(frozen=True)
class OrderDraft:
    # It has no number yet, and belongs to no session.
    order: Order
    # The columns of OrderLine, and those of the product that the reply shows.
    lines: list[LineValues]
    is_retailer_linked_to_company: bool


@ScopedStatement
def select_parties(membership: ActiveMembership) -> AnySelect:
    """Select the visible shop's links to the distributor and to the company of one product.

    The columns of a missing link are NULL.
    """
    company_link = aliased(CompanyRetailer)
    return (
        select_visible_retailers(membership)
        .with_only_columns(
            DistributorRetailer.active.label("is_distributor_link_active"),
            company_link.active.label("is_company_link_active"),
            company_link.area_id,
            Product.company_id,
            Company.time_zone,
            maintain_column_froms=True,
        )
        .outerjoin(
            DistributorRetailer,
            (DistributorRetailer.retailer_id == Retailer.id)
            & (DistributorRetailer.distributor_id == bindparam("distributor_id")),
        )
        .outerjoin(Product, Product.id == bindparam("product_id"))
        .outerjoin(Company, Company.id == Product.company_id)
        .outerjoin(
            company_link,
            (company_link.company_id == Company.id) & (company_link.retailer_id == Retailer.id),
        )
        .where(Retailer.id == bindparam("retailer_id"))
    )


@ScopedStatement
def select_ordered_products(membership: ActiveMembership) -> AnySelect:
    """Select each product once per eligible scheme, or once with a NULL `scheme_id`."""
    products = select_priced_products(membership, bindparam("distributor_id"))
    products = products.with_only_columns(
        Product.id,
        Product.name,
        Product.sku,
        Product.brand,
        Product.unit,
        Product.photo_url,
        Product.active,
        products.selected_columns.price,
        products.selected_columns.in_stock,
        (Product.company_id == bindparam("company_id")).label("is_of_company"),
        CompanyDistributor.active.label("is_distributor_active"),
        Scheme.id.label("scheme_id"),
        Scheme.type,
        Scheme.min_qty,
        Scheme.value,
        Scheme.free_qty,
    ).where(Product.id.in_(bindparam("product_ids")))
    return join_eligible_schemes(products, bindparam("area_id"), bindparam("order_date"))


def draft_order(session: Session, membership: ActiveMembership, body: OrderCreate) -> OrderDraft:
    quantities = merge_quantities(body.lines)
    parties = get_parties(session, membership, body)
    area_id = parties.area_id or get_root_area_id(session, parties.company_id)
    booked_at = resolve_booking_time(body.booked_at)
    order_date = get_local_date(booked_at, parties.time_zone)
    product_rows = select_ordered_products.execute(
        session,
        membership,
        product_ids=list(quantities),
        company_id=parties.company_id,
        distributor_id=body.distributor_id,
        area_id=area_id,
        order_date=order_date,
    )
    products = group_by_product(fetch_dicts(product_rows))
    check_products(products.values(), expected_count=len(quantities))
    if parties.is_company_link_active is False:
        raise errors.RetailerInactiveError()

    order_id = generate_id()
    lines = [
        build_line(order_id, index, products[product_id], qty)
        for index, (product_id, qty) in enumerate(quantities.items())
    ]
    order = Order(
        id=order_id,
        company_id=parties.company_id,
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
    return OrderDraft(order, lines, is_retailer_linked_to_company=parties.area_id is not None)


def merge_quantities(lines: list[OrderLineCreate]) -> Counter[UUID]:
    if not lines:
        raise errors.EmptyOrderError()
    quantities: Counter[UUID] = Counter()
    for line in lines:
        quantities[line.product_id] += line.qty
    if max(quantities.values()) > MAX_QTY:
        raise InvalidQuantityError(field="lines")
    return quantities


def get_parties(
    session: Session, membership: ActiveMembership, body: OrderCreate
) -> Row[*tuple[Any, ...]]:
    parties = select_parties.execute(
        session,
        membership,
        distributor_id=body.distributor_id,
        retailer_id=body.retailer_id,
        product_id=body.lines[0].product_id,
    ).first()
    if parties is None:
        raise NotFoundError(field="retailerId")
    if parties.is_distributor_link_active is None:
        check_distributor_visible(session, membership, body.distributor_id)
    if not parties.is_distributor_link_active:
        raise errors.DistributorUnavailableError()
    if parties.company_id is None:
        raise NotFoundError(field="lines")
    return parties


def group_by_product(rows: list[dict[str, Any]]) -> dict[UUID, PricedProduct]:
    products: dict[UUID, PricedProduct] = {}
    for row in rows:
        eligible_schemes = products.setdefault(row["id"], row).setdefault("eligible_schemes", [])
        if row["scheme_id"]:
            eligible_schemes.append(
                SchemeTerms(
                    row["scheme_id"], row["type"], row["min_qty"], row["value"], row["free_qty"]
                )
            )
    return products


def check_products(products: Collection[PricedProduct], *, expected_count: int) -> None:
    if len(products) != expected_count:
        raise NotFoundError(field="lines")
    for product in products:
        if not product["is_distributor_active"]:
            raise errors.DistributorUnavailableError()
        if not product["active"]:
            raise errors.ProductInactiveError(name=product["name"])
        if not product["in_stock"]:
            raise errors.OutOfStockError(name=product["name"])
    if not all(product["is_of_company"] for product in products):
        raise errors.MixedCompaniesError()


def resolve_booking_time(booked_at: datetime | None) -> datetime:
    now = get_current_time()
    return booked_at if booked_at and now - MAX_BOOKING_AGE <= booked_at <= now else now


def build_line(order_id: UUID, index: int, product: PricedProduct, qty: int) -> LineValues:
    schemes = product["eligible_schemes"]
    price = calculate_line_price(qty=qty, unit_price=product["price"], schemes=schemes)
    return {
        "order_id": order_id,
        "position": index,
        "product_id": product["id"],
        "name": product["name"],
        "sku": product["sku"],
        "unit_price": product["price"],
        "eligible_schemes": schemes,
        "ordered_qty": qty,
        "qty": qty,
        "scheme_id": price.scheme_id,
        "discount": price.discount,
        "net": price.net,
        "free_qty": price.free_qty,
        "delivered_qty": None,
        "delivered_free_qty": None,
        "delivered_net": None,
        "brand": product["brand"],
        "unit": product["unit"],
        "photo_url": product["photo_url"],
    }


def check_totals(order: Order, body: OrderCreate) -> None:
    if order.gross > MAX_ORDER_TOTAL:
        raise errors.OrderTooLargeError()
    costs_more = body.expected_net is not None and order.net > body.expected_net
    if costs_more or order.free_qty < (body.expected_free_qty or 0):
        raise errors.PriceChangedError(net=format_money(order.net), freeQty=order.free_qty)

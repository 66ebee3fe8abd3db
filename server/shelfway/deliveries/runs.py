"""A delivery executive's own stops and history."""

from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.auth.models import User
from shelfway.catalog.models import Product
from shelfway.companies.models import Company
from shelfway.core.clock import get_current_time
from shelfway.core.pagination import Page, PageQuery, fetch_page
from shelfway.core.queries import execute_core, fetch_dicts, list_schema_columns, match_any_by_index
from shelfway.deliveries.models import OPEN_STATUSES, Delivery, DeliveryStatus
from shelfway.deliveries.schemas import DeliveryLineRead, DeliveryQuery, DeliveryRead, DeliveryStop
from shelfway.deliveries.scope import select_visible_deliveries
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.filters import build_search_filter
from shelfway.orders.models import Order, OrderLine
from shelfway.orders.reading import describe_line
from shelfway.retailers.models import Retailer
from shelfway.retailers.search import RetailerNameSearch

# Covers the phone's current day in any time zone.
FINISHED_STOP_LIFETIME = timedelta(hours=24)


def select_delivery_rows(
    session: Session, membership: ActiveMembership, search: str = ""
) -> Select[*tuple[Any, ...]]:
    statement = (
        select_visible_deliveries(membership)
        .with_only_columns(
            *Delivery.__table__.columns,
            User.name.label("delivery_user_name"),
            Order.number.label("order_number"),
            Order.status.label("order_status"),
            Order.note.label("order_note"),
            Order.retailer_id,
            Order.line_count,
            Order.net,
            Order.delivered_qty,
            Order.delivered_net,
            Retailer.name.label("retailer_name"),
            Retailer.phone.label("retailer_phone"),
            Retailer.lat.label("retailer_lat"),
            Retailer.lng.label("retailer_lng"),
            Area.name.label("area_name"),
            Company.currency,
        )
        .select_from(Delivery)
        .join(User, User.id == Delivery.delivery_user_id)
        .join(Order, Order.id == Delivery.order_id)
        .join(Retailer, Retailer.id == Order.retailer_id)
        .join(Area, Area.id == Order.area_id)
        .join(Company, Company.id == Order.company_id)
        .where(Delivery.status != DeliveryStatus.REASSIGNED)
    )
    if not search:
        return statement
    return statement.where(build_search_filter(membership, RetailerNameSearch(session, search)))


def read_delivery(
    session: Session, membership: ActiveMembership, delivery_id: UUID
) -> DeliveryRead:
    statement = select_delivery_rows(session, membership).where(Delivery.id == delivery_id)
    return DeliveryRead.model_validate(session.execute(statement).one())


def list_deliveries(
    session: Session, membership: ActiveMembership, query: DeliveryQuery
) -> Page[DeliveryRead]:
    statement = select_delivery_rows(session, membership, query.search)
    if query.status:
        statement = statement.where(Delivery.status.in_(query.status))
    sort_columns = [Delivery.status_changed_at, Delivery.id]
    rows, next_cursor = fetch_page(session, statement, query, sort_columns, descending=True)
    return Page(items=[DeliveryRead.model_validate(row) for row in rows], next_cursor=next_cursor)


def list_stops(
    session: Session, membership: ActiveMembership, query: PageQuery
) -> Page[DeliveryStop]:
    """List the open and the recently finished stops, with what completing one offline needs."""
    is_recent = Delivery.status_changed_at >= get_current_time() - FINISHED_STOP_LIFETIME
    is_own = Delivery.membership_id == membership.id
    open_filters = [is_own & (Delivery.status == status) for status in OPEN_STATUSES]
    statement = select_delivery_rows(session, membership, query.search).where(
        match_any_by_index(Delivery, is_own & is_recent, *open_filters)
    )
    rows, next_cursor = fetch_page(session, statement, query, [Delivery.id])
    lines = read_stop_lines(session, [row.id for row in rows if row.status in OPEN_STATUSES])
    items = [DeliveryStop.model_validate({**row._asdict(), "lines": lines[row.id]}) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def read_stop_lines(
    session: Session, delivery_ids: Collection[UUID]
) -> dict[UUID, list[DeliveryLineRead]]:
    statement = (
        select(
            Delivery.id.label("delivery_id"),
            *list_schema_columns(OrderLine, DeliveryLineRead),
            OrderLine.discount,
            OrderLine.eligible_schemes,
            OrderLine.scheme_id,
            Product.brand,
            Product.unit,
        )
        .join(OrderLine, OrderLine.order_id == Delivery.order_id)
        .join(Product, Product.id == OrderLine.product_id)
        .where(Delivery.id.in_(delivery_ids), OrderLine.qty > 0)
        .order_by(OrderLine.position)
    )
    lines = defaultdict(list)
    for line in fetch_dicts(execute_core(session, statement)):
        lines[line["delivery_id"]].append(DeliveryLineRead.model_validate(describe_line(line)))
    return lines

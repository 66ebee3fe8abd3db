from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.core.clock import get_current_time, get_local_date
from shelfway.core.pagination import Page, PageQuery
from shelfway.core.queries import match_any_by_index
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.models import Order
from shelfway.orders.scope import select_visible_orders
from shelfway.retailers.models import Retailer
from shelfway.retailers.reading import filter_retailers, list_retailers, read_retailers
from shelfway.retailers.schemas import RetailerQuery, RetailerRead
from shelfway.sales_routes.models import SalesRoute
from shelfway.sales_routes.service import select_visible_routes
from shelfway.visits.order_history import group_recent_orders
from shelfway.visits.reading import read_day_records
from shelfway.visits.schemas import SalesDay, SalesDayOrder, SalesDayRoute, SalesRetailer

# Keeps the response, which the phone downloads and parses whole, below 2 MB.
MAX_RETAILER_COUNT = 1500


def read_sales_day(session: Session, membership: ActiveMembership) -> SalesDay:
    company = session.get_one(Company, membership.org_id)
    today = get_local_date(get_current_time(), company.time_zone)
    routes = session.scalars(
        select_visible_routes(membership).order_by(SalesRoute.name_key, SalesRoute.id)
    ).all()
    is_today = (Order.company_id == company.id) & (Order.order_date == today)
    orders = session.scalars(
        select_visible_orders(membership).where(match_any_by_index(Order, is_today))
    )
    day_records = read_day_records(session, membership, membership.id, today)
    stop_ids = {retailer_id for route in routes for retailer_id in route.retailer_ids}
    visited_ids = {visit.retailer_id for visit in day_records.visits}
    retailers = list_active_retailers(session, membership, stop_ids | visited_ids)
    cached_retailers = read_retailers(session, membership, retailers[:MAX_RETAILER_COUNT])
    return SalesDay(
        **dict(day_records),
        work_date=today,
        orders=list(map(SalesDayOrder.model_validate, orders)),
        routes=list(map(SalesDayRoute.model_validate, routes)),
        retailers=add_recent_orders(session, membership, cached_retailers),
        has_more_retailers=len(retailers) > MAX_RETAILER_COUNT,
    )


def list_active_retailers(
    session: Session, membership: ActiveMembership, priority_ids: set[UUID]
) -> Sequence[Retailer]:
    """List `priority_ids` first, and one shop past the limit if there is one."""
    return session.scalars(
        filter_retailers(session, membership, RetailerQuery(active=True))
        .order_by(Retailer.id.not_in(priority_ids), Retailer.name_key, Retailer.id)
        .limit(MAX_RETAILER_COUNT + 1)
    ).all()


def search_retailers(
    session: Session, membership: ActiveMembership, query: PageQuery
) -> Page[SalesRetailer]:
    """Reach the shops past MAX_RETAILER_COUNT."""
    page = list_retailers(session, membership, RetailerQuery(**dict(query), active=True))
    items = add_recent_orders(session, membership, page.items)
    return Page(items=items, next_cursor=page.next_cursor)


def add_recent_orders(
    session: Session, membership: ActiveMembership, retailers: list[RetailerRead]
) -> list[SalesRetailer]:
    orders = group_recent_orders(session, membership, [retailer.id for retailer in retailers])
    return [
        SalesRetailer(**dict(retailer), recent_orders=orders[retailer.id]) for retailer in retailers
    ]

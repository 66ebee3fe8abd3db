from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.areas.service import get_area
from shelfway.areas.tree import select_subtree_ids
from shelfway.auth.models import User
from shelfway.core.pagination import Page, fetch_named_page
from shelfway.memberships.models import ActiveMembership
from shelfway.retailers.models import CompanyRetailer, Retailer
from shelfway.retailers.scope import select_company_retailers
from shelfway.sales_routes.models import RouteStop, SalesRoute
from shelfway.sales_routes.schemas import RouteQuery, RouteRead, RouteStopRead
from shelfway.sales_routes.service import select_visible_routes


def list_routes(
    session: Session, membership: ActiveMembership, query: RouteQuery
) -> Page[RouteRead]:
    statement = select_visible_routes(membership)
    if query.area_id is not None:
        area = get_area(session, membership, query.area_id, field="areaId")
        statement = statement.where(SalesRoute.area_id.in_(select_subtree_ids([area.id])))
    if query.sales_user_id is not None:
        statement = statement.where(SalesRoute.sales_user_id == query.sales_user_id)
    routes, next_cursor = fetch_named_page(session, statement, SalesRoute, query)
    return Page(items=read_routes(session, membership, routes), next_cursor=next_cursor)


def read_route(session: Session, membership: ActiveMembership, route: SalesRoute) -> RouteRead:
    return read_routes(session, membership, [route])[0]


def read_routes(
    session: Session, membership: ActiveMembership, routes: Sequence[SalesRoute]
) -> list[RouteRead]:
    route_ids = [route.id for route in routes]
    name_rows = session.execute(
        select(SalesRoute.id, Area.name.label("area_name"), User.name.label("sales_user_name"))
        .join(Area, Area.id == SalesRoute.area_id)
        .join(User, User.id == SalesRoute.sales_user_id)
        .where(SalesRoute.id.in_(route_ids))
    )
    names_by_route = {row.id: row for row in name_rows}
    stop_ids = select(RouteStop.retailer_id).where(RouteStop.route_id.in_(route_ids))
    stop_rows = session.execute(
        select_company_retailers(membership.org_id)
        .with_only_columns(
            CompanyRetailer.retailer_id,
            Retailer.name,
            Retailer.lat,
            Retailer.lng,
            CompanyRetailer.active,
        )
        .where(Retailer.id.in_(stop_ids))
    )
    stops_by_retailer = {row.retailer_id: RouteStopRead.model_validate(row) for row in stop_rows}
    return [
        RouteRead(
            id=route.id,
            company_id=route.company_id,
            name=route.name,
            area_id=route.area_id,
            area_name=names_by_route[route.id].area_name,
            sales_user_id=route.sales_user_id,
            sales_user_name=names_by_route[route.id].sales_user_name,
            weekdays=route.weekdays,
            retailer_ids=route.retailer_ids,
            stops=[stops_by_retailer[retailer_id] for retailer_id in route.retailer_ids],
        )
        for route in routes
    ]

from uuid import UUID

from sqlalchemy import Select, false, select
from sqlalchemy.orm import Session

from shelfway.areas.service import resolve_area_id
from shelfway.core.queries import check_ids_visible, delete_unused_record, get_one
from shelfway.memberships.models import ActiveMembership, Membership, MembershipStatus, Role
from shelfway.retailers.models import Retailer
from shelfway.retailers.scope import select_visible_retailers
from shelfway.sales_routes.models import RouteStop, SalesRoute
from shelfway.sales_routes.schemas import RouteCreate, RouteUpdate


def select_visible_routes(membership: ActiveMembership) -> Select[SalesRoute]:
    statement = select(SalesRoute).where(SalesRoute.company_id == membership.org_id)
    match membership.role:
        case Role.ADMIN:
            return statement
        case Role.SALES:
            return statement.where(SalesRoute.sales_user_id == membership.user_id)
    return statement.where(false())


def get_route(
    session: Session, membership: ActiveMembership, route_id: UUID, *, field: str | None = None
) -> SalesRoute:
    return get_one(session, select_visible_routes(membership).filter_by(id=route_id), field=field)


def create_route(session: Session, membership: ActiveMembership, body: RouteCreate) -> SalesRoute:
    check_sales_user(session, membership, body.sales_user_id)
    route = SalesRoute(
        company_id=membership.org_id,
        name=body.name,
        area_id=resolve_area_id(session, membership, body.area_id, field="areaId"),
        sales_user_id=body.sales_user_id,
        weekdays=body.weekdays,
        stops=build_stops(session, membership, body.retailer_ids),
    )
    session.add(route)
    session.flush()
    return route


def update_route(
    session: Session, membership: ActiveMembership, route_id: UUID, body: RouteUpdate
) -> SalesRoute:
    route = get_route(session, membership, route_id)
    # The route of a disabled sales executive stays editable until it is reassigned.
    if body.sales_user_id is not None and body.sales_user_id != route.sales_user_id:
        check_sales_user(session, membership, body.sales_user_id)
        route.sales_user_id = body.sales_user_id
    if "area_id" in body.model_fields_set:
        route.area_id = resolve_area_id(session, membership, body.area_id, field="areaId")
    if body.retailer_ids is not None:
        route.stops = build_stops(session, membership, body.retailer_ids)
    if body.name is not None:
        route.name = body.name
    if body.weekdays is not None:
        route.weekdays = body.weekdays
    session.flush()
    return route


def delete_route(session: Session, membership: ActiveMembership, route_id: UUID) -> None:
    delete_unused_record(session, get_route(session, membership, route_id))


def check_sales_user(session: Session, membership: ActiveMembership, user_id: UUID) -> None:
    statement = select(Membership).filter_by(
        org_id=membership.org_id, role=Role.SALES, user_id=user_id, status=MembershipStatus.ACTIVE
    )
    get_one(session, statement, field="salesUserId")


def build_stops(
    session: Session, membership: ActiveMembership, retailer_ids: list[UUID]
) -> list[RouteStop]:
    retailers = select_visible_retailers(membership)
    check_ids_visible(session, retailers, Retailer, retailer_ids, field="retailerIds")
    return [
        RouteStop(retailer_id=retailer_id, position=position)
        for position, retailer_id in enumerate(retailer_ids)
    ]

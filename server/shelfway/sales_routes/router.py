from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.pagination import Page
from shelfway.memberships.dependencies import AdminMembership, require_roles
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.sales_routes import reading, service
from shelfway.sales_routes.schemas import RouteCreate, RouteQuery, RouteRead, RouteUpdate

router = APIRouter(prefix="/routes", tags=["routes"])

ReaderMembership = Annotated[ActiveMembership, Depends(require_roles(Role.ADMIN, Role.SALES))]


@router.get("")
def list_routes(
    query: Annotated[RouteQuery, Query()],
    membership: ReaderMembership,
    database: DatabaseDependency,
) -> Page[RouteRead]:
    with database.begin_read() as session:
        return reading.list_routes(session, membership, query)


@router.post("", status_code=201)
def create_route(
    body: RouteCreate, membership: AdminMembership, database: DatabaseDependency
) -> RouteRead:
    with database.begin_write() as session:
        route = service.create_route(session, membership, body)
        return reading.read_route(session, membership, route)


@router.get("/{route_id}")
def get_route(
    route_id: UUID, membership: ReaderMembership, database: DatabaseDependency
) -> RouteRead:
    with database.begin_read() as session:
        route = service.get_route(session, membership, route_id)
        return reading.read_route(session, membership, route)


@router.patch("/{route_id}")
def update_route(
    route_id: UUID, body: RouteUpdate, membership: AdminMembership, database: DatabaseDependency
) -> RouteRead:
    with database.begin_write() as session:
        route = service.update_route(session, membership, route_id, body)
        return reading.read_route(session, membership, route)


@router.delete("/{route_id}", status_code=204)
def delete_route(route_id: UUID, membership: AdminMembership, database: DatabaseDependency) -> None:
    with database.begin_write() as session:
        service.delete_route(session, membership, route_id)

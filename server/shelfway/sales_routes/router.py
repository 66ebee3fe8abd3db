from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.concurrency import run_in_threadpool

from shelfway.auth.request_limits import limit_requests
from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.pagination import Page
from shelfway.core.worker_processes import run_in_worker_process
from shelfway.memberships.dependencies import AdminMembership, require_roles
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.sales_routes import optimization, reading, service
from shelfway.sales_routes.schemas import (
    OptimizedRoute,
    RouteCreate,
    RouteOptimization,
    RouteQuery,
    RouteRead,
    RouteUpdate,
)

router = APIRouter(prefix="/routes", tags=["routes"])

ReaderMembership = Annotated[ActiveMembership, Depends(require_roles(Role.ADMIN, Role.SALES))]
PlannerMembership = Annotated[
    ActiveMembership,
    Depends(require_roles(Role.ADMIN, Role.SALES, Role.DISTRIBUTOR, Role.DELIVERY)),
]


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


@router.post("/optimize", dependencies=[limit_requests("optimize", 300)])
async def optimize_route(
    body: RouteOptimization, membership: PlannerMembership, database: DatabaseDependency
) -> OptimizedRoute:
    """Suggest a shorter closed tour from the first pinned shop. Shops without a pin go last."""

    def read_pins() -> optimization.StopPins:
        with database.begin_read() as session:
            return optimization.get_stop_pins(session, membership, body.retailer_ids)

    pins = await run_in_threadpool(read_pins)
    return await run_in_worker_process(optimization.optimize_stops, pins)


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

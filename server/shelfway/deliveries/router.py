from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from shelfway.core.csv_export import CSV_RESPONSES
from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.idempotency import REPLAY_STATUS_CODE, describe_replay, find_replayed_record
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.deliveries import pick_lists, planning, runs, service
from shelfway.deliveries.models import Delivery
from shelfway.deliveries.schemas import (
    DeliveryCreate,
    DeliveryOverview,
    DeliveryQuery,
    DeliveryRead,
    DeliverySelection,
    DeliveryStop,
    FailedAttemptCreate,
    OpenOrderQuery,
    OpenOrderRead,
    PickList,
    PickListRequest,
)
from shelfway.memberships.dependencies import DistributorMembership, require_roles
from shelfway.memberships.models import ActiveMembership, Role

router = APIRouter(prefix="/deliveries", tags=["deliveries"])

DeliveryMembership = Annotated[ActiveMembership, Depends(require_roles(Role.DELIVERY))]


@router.get("")
def list_deliveries(
    query: Annotated[DeliveryQuery, Query()],
    membership: DeliveryMembership,
    database: DatabaseDependency,
) -> Page[DeliveryRead]:
    with database.begin_read() as session:
        return runs.list_deliveries(session, membership, query)


@router.post("", status_code=201, responses=describe_replay(DeliveryRead))
def complete_delivery(
    body: DeliveryCreate,
    membership: DeliveryMembership,
    database: DatabaseDependency,
    response: Response,
) -> DeliveryRead:
    with database.begin_write() as session:
        delivery = find_replayed_record(session, Delivery, membership.id, body.client_id)
        if delivery is None:
            delivery = service.complete_delivery(session, membership, body)
        else:
            response.status_code = REPLAY_STATUS_CODE
        return runs.read_delivery(session, membership, delivery.id)


@router.post("/failed-attempts", status_code=201, responses=describe_replay(DeliveryRead))
def record_failed_attempt(
    body: FailedAttemptCreate,
    membership: DeliveryMembership,
    database: DatabaseDependency,
    response: Response,
) -> DeliveryRead:
    with database.begin_write() as session:
        delivery = find_replayed_record(session, Delivery, membership.id, body.client_id)
        if delivery is None:
            delivery = service.record_failed_attempt(session, membership, body)
        else:
            response.status_code = REPLAY_STATUS_CODE
        return runs.read_delivery(session, membership, delivery.id)


@router.get("/stops")
def list_delivery_stops(
    query: PageQueryDependency, membership: DeliveryMembership, database: DatabaseDependency
) -> Page[DeliveryStop]:
    with database.begin_read() as session:
        return runs.list_stops(session, membership, query)


@router.post("/start", status_code=204)
def start_delivery_run(
    body: DeliverySelection, membership: DeliveryMembership, database: DatabaseDependency
) -> None:
    with database.begin_write() as session:
        service.start_run(session, membership, body.delivery_ids)


@router.put("/sequence", status_code=204)
def set_delivery_sequence(
    body: DeliverySelection, membership: DeliveryMembership, database: DatabaseDependency
) -> None:
    with database.begin_write() as session:
        service.set_run_sequence(session, membership, body.delivery_ids)


@router.get("/overview")
def get_delivery_overview(
    membership: DistributorMembership, database: DatabaseDependency
) -> DeliveryOverview:
    with database.begin_read() as session:
        return planning.read_overview(session, membership)


@router.get("/open-orders")
def list_open_orders(
    query: Annotated[OpenOrderQuery, Query()],
    membership: DistributorMembership,
    database: DatabaseDependency,
) -> Page[OpenOrderRead]:
    with database.begin_read() as session:
        return planning.list_open_orders(session, membership, query)


@router.post("/pick-list", response_model=PickList, responses=CSV_RESPONSES)
def get_pick_list(
    body: PickListRequest, membership: DistributorMembership, database: DatabaseDependency
) -> PickList | Response:
    with database.begin_read() as session:
        pick_list = pick_lists.read_pick_list(session, membership, body.order_ids)
    if body.format == "json":
        return pick_list
    return pick_lists.export_pick_list(pick_list, body.locale)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.idempotency import REPLAY_STATUS_CODE, describe_replay, find_replayed_record
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.core.queries import get_one
from shelfway.memberships.dependencies import require_roles
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.visits import reading, sales_day, schemas, service
from shelfway.visits.models import StopSkip, Visit, Workday
from shelfway.visits.schemas import SkipRead, VisitRead, WorkdayRead
from shelfway.visits.scope import select_visible_visits

router = APIRouter(tags=["visits"])

SalesMembership = Annotated[ActiveMembership, Depends(require_roles(Role.SALES))]
ReaderMembership = Annotated[ActiveMembership, Depends(require_roles(Role.ADMIN, Role.SALES))]


@router.get("/sales-day")
def get_sales_day(membership: SalesMembership, database: DatabaseDependency) -> schemas.SalesDay:
    with database.begin_read() as session:
        return sales_day.read_sales_day(session, membership)


@router.get("/sales-day/retailers")
def list_sales_retailers(
    query: PageQueryDependency, membership: SalesMembership, database: DatabaseDependency
) -> Page[schemas.SalesRetailer]:
    with database.begin_read() as session:
        return sales_day.search_retailers(session, membership, query)


@router.get("/visits")
def list_visits(
    query: Annotated[schemas.VisitQuery, Query()],
    membership: ReaderMembership,
    database: DatabaseDependency,
) -> Page[VisitRead]:
    with database.begin_read() as session:
        return reading.list_visits(session, membership, query)


@router.post("/visits", status_code=201, responses=describe_replay(VisitRead))
def create_visit(
    body: schemas.VisitCreate,
    membership: SalesMembership,
    database: DatabaseDependency,
    response: Response,
) -> VisitRead:
    with database.begin_write(partition_id=membership.id) as session:
        visit = find_replayed_record(session, Visit, membership.id, body.client_id)
        if visit is None:
            visit = service.check_in(session, membership, body)
        else:
            response.status_code = REPLAY_STATUS_CODE
        return VisitRead.model_validate(visit)


@router.post("/visits/check-outs")
def check_out_visit(
    body: schemas.CheckOutCreate, membership: SalesMembership, database: DatabaseDependency
) -> VisitRead:
    with database.begin_write(partition_id=membership.id) as session:
        return VisitRead.model_validate(service.check_out(session, membership, body))


@router.post("/visits/skips", status_code=201, responses=describe_replay(SkipRead))
def create_skip(
    body: schemas.SkipCreate,
    membership: SalesMembership,
    database: DatabaseDependency,
    response: Response,
) -> SkipRead:
    with database.begin_write(partition_id=membership.id) as session:
        skip = find_replayed_record(session, StopSkip, membership.id, body.client_id)
        if skip is None:
            skip = service.skip_stop(session, membership, body)
        else:
            response.status_code = REPLAY_STATUS_CODE
        return SkipRead.model_validate(skip)


@router.get("/visits/{visit_id}")
def get_visit(
    visit_id: UUID, membership: ReaderMembership, database: DatabaseDependency
) -> VisitRead:
    with database.begin_read() as session:
        visit = get_one(session, select_visible_visits(membership).filter_by(id=visit_id))
        return VisitRead.model_validate(visit)


@router.post("/workdays", status_code=201, responses=describe_replay(WorkdayRead))
def start_workday(
    body: schemas.WorkdayCreate,
    membership: SalesMembership,
    database: DatabaseDependency,
    response: Response,
) -> WorkdayRead:
    with database.begin_write(partition_id=membership.id) as session:
        workday = find_replayed_record(session, Workday, membership.id, body.client_id)
        if workday is None:
            workday = service.start_workday(session, membership, body)
        else:
            response.status_code = REPLAY_STATUS_CODE
        return WorkdayRead.model_validate(workday)


@router.post("/workdays/ends")
def end_workday(
    body: schemas.WorkdayEndCreate, membership: SalesMembership, database: DatabaseDependency
) -> WorkdayRead:
    with database.begin_write(partition_id=membership.id) as session:
        return WorkdayRead.model_validate(service.end_workday(session, membership, body))

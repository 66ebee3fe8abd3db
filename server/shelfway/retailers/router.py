from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.idempotency import REPLAY_STATUS_CODE, describe_replay, find_replayed_record
from shelfway.core.pagination import Page
from shelfway.memberships.dependencies import AnyMembership, TradingMembership, require_roles
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.retailers import reading, scope, service
from shelfway.retailers.models import Retailer
from shelfway.retailers.schemas import RetailerCreate, RetailerQuery, RetailerRead, RetailerUpdate

router = APIRouter(prefix="/retailers", tags=["retailers"])

CreatorMembership = Annotated[
    ActiveMembership, Depends(require_roles(Role.ADMIN, Role.DISTRIBUTOR, Role.SCOUT))
]


@router.get("")
def list_retailers(
    query: Annotated[RetailerQuery, Query()],
    membership: AnyMembership,
    database: DatabaseDependency,
) -> Page[RetailerRead]:
    with database.begin_read() as session:
        return reading.list_retailers(session, membership, query)


@router.post("", status_code=201, responses=describe_replay(RetailerRead))
def create_retailer(
    body: RetailerCreate,
    membership: CreatorMembership,
    database: DatabaseDependency,
    response: Response,
) -> RetailerRead:
    with database.begin_write() as session:
        retailer = find_replayed_record(session, Retailer, membership.id, body.client_id)
        if retailer is None:
            retailer = service.create_retailer(session, membership, body)
        else:
            retailer = scope.get_retailer(session, membership, retailer.id)
            response.status_code = REPLAY_STATUS_CODE
        return reading.read_retailer(session, membership, retailer)


@router.get("/{retailer_id}")
def get_retailer(
    retailer_id: UUID, membership: AnyMembership, database: DatabaseDependency
) -> RetailerRead:
    with database.begin_read() as session:
        retailer = scope.get_retailer(session, membership, retailer_id)
        return reading.read_retailer(session, membership, retailer)


@router.patch("/{retailer_id}")
def update_retailer(
    retailer_id: UUID,
    body: RetailerUpdate,
    membership: TradingMembership,
    database: DatabaseDependency,
) -> RetailerRead:
    with database.begin_write() as session:
        retailer = service.update_retailer(session, membership, retailer_id, body)
        return reading.read_retailer(session, membership, retailer)

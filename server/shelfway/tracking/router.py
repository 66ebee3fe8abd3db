from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.idempotency import REPLAY_STATUS_CODE
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.memberships.dependencies import ManagerMembership, require_roles
from shelfway.memberships.models import ActiveMembership
from shelfway.tracking import pings, team
from shelfway.tracking.schemas import (
    PingBatchCreate,
    PingBatchRead,
    TeamDay,
    TeamDayQuery,
    TeamMemberRead,
)

router = APIRouter(tags=["tracking"])

TrackedMembership = Annotated[ActiveMembership, Depends(require_roles(*team.TRACKED_ROLES))]


@router.post(
    "/pings",
    status_code=201,
    responses={REPLAY_STATUS_CODE: {"model": PingBatchRead, "description": "No ping was new"}},
)
def create_pings(
    body: PingBatchCreate,
    membership: TrackedMembership,
    database: DatabaseDependency,
    response: Response,
) -> PingBatchRead:
    with database.begin_write(partition_id=membership.id) as session:
        stored_count = pings.store_pings(session, membership, body.pings)
    if stored_count == 0:
        response.status_code = REPLAY_STATUS_CODE
    return PingBatchRead(stored_count=stored_count)


@router.get("/team")
def list_team(
    query: PageQueryDependency, membership: ManagerMembership, database: DatabaseDependency
) -> Page[TeamMemberRead]:
    with database.begin_read() as session:
        return team.list_team(session, membership, query)


@router.get("/team/{membership_id}/day")
def get_team_day(
    membership_id: UUID,
    query: Annotated[TeamDayQuery, Query()],
    membership: ManagerMembership,
    database: DatabaseDependency,
) -> TeamDay:
    with database.begin_read() as session:
        return team.read_team_day(session, membership, membership_id, query.date)

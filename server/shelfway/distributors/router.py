from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.pagination import Page
from shelfway.distributors import link_codes, service
from shelfway.distributors.schemas import (
    DistributorCreate,
    DistributorQuery,
    DistributorRead,
    DistributorUpdate,
    LinkCodeRead,
    LinkCreate,
)
from shelfway.memberships.dependencies import (
    AdminMembership,
    AnyMembership,
    DistributorMembership,
    ManagerMembership,
)

router = APIRouter(prefix="/distributors", tags=["distributors"])


@router.get("")
def list_distributors(
    query: Annotated[DistributorQuery, Query()],
    membership: AnyMembership,
    database: DatabaseDependency,
) -> Page[DistributorRead]:
    with database.begin_read() as session:
        return service.list_distributors(session, membership, query)


@router.post("", status_code=201)
def create_distributor(
    body: DistributorCreate, membership: AdminMembership, database: DatabaseDependency
) -> DistributorRead:
    with database.begin_write() as session:
        distributor = service.create_distributor(session, membership, body)
        return service.read_distributor(session, membership, distributor)


@router.post("/link-codes", status_code=201)
def create_link_code(
    membership: DistributorMembership, database: DatabaseDependency
) -> LinkCodeRead:
    with database.begin_write() as session:
        return link_codes.issue_link_code(session, membership)


@router.post("/links", status_code=201)
def create_link(
    body: LinkCreate, membership: AdminMembership, database: DatabaseDependency
) -> DistributorRead:
    with database.begin_write() as session:
        distributor = link_codes.redeem_link_code(session, membership, body.code)
        return service.read_distributor(session, membership, distributor)


@router.get("/{distributor_id}")
def get_distributor(
    distributor_id: UUID, membership: AnyMembership, database: DatabaseDependency
) -> DistributorRead:
    with database.begin_read() as session:
        distributor = service.get_distributor(session, membership, distributor_id)
        return service.read_distributor(session, membership, distributor)


@router.patch("/{distributor_id}")
def update_distributor(
    distributor_id: UUID,
    body: DistributorUpdate,
    membership: ManagerMembership,
    database: DatabaseDependency,
) -> DistributorRead:
    with database.begin_write() as session:
        distributor = service.update_distributor(session, membership, distributor_id, body)
        return service.read_distributor(session, membership, distributor)

from uuid import UUID

from fastapi import APIRouter

from shelfway.areas import service
from shelfway.areas.schemas import AreaCreate, AreaRead, AreaUpdate
from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.memberships.dependencies import AdminMembership, CompanyMembership

router = APIRouter(prefix="/areas", tags=["areas"])


@router.get("")
def list_areas(
    query: PageQueryDependency, membership: CompanyMembership, database: DatabaseDependency
) -> Page[AreaRead]:
    with database.begin_read() as session:
        return service.list_areas(session, membership, query)


@router.post("", status_code=201)
def create_area(
    body: AreaCreate, membership: AdminMembership, database: DatabaseDependency
) -> AreaRead:
    with database.begin_write() as session:
        return AreaRead.model_validate(service.create_area(session, membership, body))


@router.get("/{area_id}")
def get_area(
    area_id: UUID, membership: CompanyMembership, database: DatabaseDependency
) -> AreaRead:
    with database.begin_read() as session:
        return AreaRead.model_validate(service.get_area(session, membership, area_id))


@router.patch("/{area_id}")
def update_area(
    area_id: UUID, body: AreaUpdate, membership: AdminMembership, database: DatabaseDependency
) -> AreaRead:
    with database.begin_write() as session:
        return AreaRead.model_validate(service.update_area(session, membership, area_id, body))


@router.delete("/{area_id}", status_code=204)
def delete_area(area_id: UUID, membership: AdminMembership, database: DatabaseDependency) -> None:
    with database.begin_read() as session:
        service.check_area_has_no_orders(session, membership, area_id)
    with database.begin_write() as session:
        service.delete_area(session, membership, area_id)

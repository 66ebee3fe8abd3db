from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.pagination import Page
from shelfway.memberships.dependencies import AdminMembership, require_roles
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.schemes import service
from shelfway.schemes.reading import read_scheme
from shelfway.schemes.schemas import SchemeCreate, SchemeQuery, SchemeRead, SchemeUpdate

router = APIRouter(prefix="/schemes", tags=["schemes"])

ReaderMembership = Annotated[ActiveMembership, Depends(require_roles(Role.ADMIN, Role.SALES))]


@router.get("")
def list_schemes(
    query: Annotated[SchemeQuery, Query()],
    membership: ReaderMembership,
    database: DatabaseDependency,
) -> Page[SchemeRead]:
    with database.begin_read() as session:
        return service.list_schemes(session, membership, query)


@router.post("", status_code=201)
def create_scheme(
    body: SchemeCreate, membership: AdminMembership, database: DatabaseDependency
) -> SchemeRead:
    with database.begin_write() as session:
        return read_scheme(session, service.create_scheme(session, membership, body))


@router.get("/{scheme_id}")
def get_scheme(
    scheme_id: UUID, membership: ReaderMembership, database: DatabaseDependency
) -> SchemeRead:
    with database.begin_read() as session:
        return read_scheme(session, service.get_scheme(session, membership, scheme_id))


@router.patch("/{scheme_id}")
def update_scheme(
    scheme_id: UUID, body: SchemeUpdate, membership: AdminMembership, database: DatabaseDependency
) -> SchemeRead:
    with database.begin_write() as session:
        scheme = service.update_scheme(session, membership, scheme_id, body)
        return read_scheme(session, scheme)


@router.delete("/{scheme_id}", status_code=204)
def delete_scheme(
    scheme_id: UUID, membership: AdminMembership, database: DatabaseDependency
) -> None:
    with database.begin_read() as session:
        service.check_scheme_has_no_orders(session, membership, scheme_id)
    with database.begin_write() as session:
        service.delete_scheme(session, membership, scheme_id)

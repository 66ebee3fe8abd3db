from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from shelfway.areas.errors import AreaCycleError, RootAreaError
from shelfway.areas.models import Area
from shelfway.areas.schemas import AreaCreate, AreaRead, AreaUpdate
from shelfway.areas.tree import get_root_area_id, select_path_ids
from shelfway.core.pagination import Page, PageQuery, fetch_named_page
from shelfway.core.queries import (
    check_ids_visible,
    check_unreferenced,
    delete_unused_record,
    get_one,
)
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.models import Order


def select_visible_areas(membership: ActiveMembership) -> Select[Area]:
    return select(Area).where(Area.company_id == membership.org_id)


def get_area(
    session: Session, membership: ActiveMembership, area_id: UUID, *, field: str | None = None
) -> Area:
    return get_one(session, select_visible_areas(membership).filter_by(id=area_id), field=field)


def resolve_area_id(
    session: Session, membership: ActiveMembership, area_id: UUID | None, *, field: str
) -> UUID:
    """Return `area_id` if it is visible, or the root area's id for None."""
    if area_id is None:
        return get_root_area_id(session, membership.org_id)
    return get_area(session, membership, area_id, field=field).id


def resolve_area_ids(
    session: Session, membership: ActiveMembership, area_ids: Collection[UUID]
) -> list[UUID]:
    """Return `area_ids` if all are visible, or the root area's id for an empty list."""
    check_ids_visible(session, select_visible_areas(membership), Area, area_ids, field="areaIds")
    return list(area_ids) or [get_root_area_id(session, membership.org_id)]


def list_areas(session: Session, membership: ActiveMembership, query: PageQuery) -> Page[AreaRead]:
    statement = select_visible_areas(membership).options(joinedload(Area.parent))
    areas, next_cursor = fetch_named_page(session, statement, Area, query)
    return Page(items=list(map(AreaRead.model_validate, areas)), next_cursor=next_cursor)


def create_area(session: Session, membership: ActiveMembership, body: AreaCreate) -> Area:
    parent_id = resolve_area_id(session, membership, body.parent_id, field="parentId")
    area = Area(company_id=membership.org_id, name=body.name, parent_id=parent_id)
    session.add(area)
    session.flush()
    return area


def update_area(
    session: Session, membership: ActiveMembership, area_id: UUID, body: AreaUpdate
) -> Area:
    area = get_editable_area(session, membership, area_id)
    if "parent_id" in body.model_fields_set:
        parent_id = resolve_area_id(session, membership, body.parent_id, field="parentId")
        if area.id in session.scalars(select_path_ids(parent_id)).all():
            raise AreaCycleError()
        area.parent_id = parent_id
    if body.name is not None:
        area.name = body.name
    return area


def check_area_has_no_orders(session: Session, membership: ActiveMembership, area_id: UUID) -> None:
    area = get_editable_area(session, membership, area_id)
    check_unreferenced(session, area, Order.area_id, Order.id)


def delete_area(session: Session, membership: ActiveMembership, area_id: UUID) -> None:
    delete_unused_record(session, get_editable_area(session, membership, area_id))


def get_editable_area(session: Session, membership: ActiveMembership, area_id: UUID) -> Area:
    area = get_area(session, membership, area_id)
    if area.parent_id is None:
        raise RootAreaError()
    return area

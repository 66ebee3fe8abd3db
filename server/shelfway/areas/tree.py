from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.core.queries import IdOrParameter


def get_root_area_id(session: Session, company_id: UUID) -> UUID:
    return session.scalars(select(Area.id).filter_by(company_id=company_id, parent_id=None)).one()


def map_root_area_ids(session: Session, company_ids: Collection[UUID]) -> dict[UUID, UUID]:
    roots = select(Area.company_id, Area.id).filter_by(parent_id=None)
    return dict(session.execute(roots.where(Area.company_id.in_(company_ids))).all())


def select_subtree_ids(area_ids: Collection[UUID] | Select[UUID]) -> Select[UUID]:
    """Select `area_ids` and all their descendants."""
    subtree = select(Area.id).where(Area.id.in_(area_ids)).cte(recursive=True, nesting=True)
    subtree = subtree.union(select(Area.id).join(subtree, Area.parent_id == subtree.c.id))
    return select(subtree.c.id)


def select_path_ids(area_id: IdOrParameter) -> Select[UUID]:
    """Select `area_id` and all its ancestors."""
    return select_ids_with_ancestors(Area.id == area_id)


def select_ids_with_ancestors(area_filter: ColumnElement[bool]) -> Select[UUID]:
    path = select(Area.id, Area.parent_id).where(area_filter)
    ancestors = path.cte(recursive=True, nesting=True)
    ancestors = ancestors.union(
        select(Area.id, Area.parent_id).join(ancestors, Area.id == ancestors.c.parent_id)
    )
    return select(ancestors.c.id)


def map_child_ids(session: Session, company_id: UUID) -> dict[UUID | None, list[UUID]]:
    child_ids: dict[UUID | None, list[UUID]] = {}
    areas = select(Area.parent_id, Area.id).filter_by(company_id=company_id)
    for parent_id, area_id in session.execute(areas):
        child_ids.setdefault(parent_id, []).append(area_id)
    return child_ids


def collect_subtree_ids(
    child_ids: Mapping[UUID | None, list[UUID]], area_ids: Collection[UUID]
) -> set[UUID]:
    """Like `select_subtree_ids`, for a caller that would need one query per subtree."""
    subtree_ids, pending_ids = set(), list(area_ids)
    while pending_ids:
        subtree_ids.add(area_id := pending_ids.pop())
        pending_ids += child_ids.get(area_id, [])
    return subtree_ids

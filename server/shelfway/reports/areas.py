"""Adds per-area counts up the area tree, because an area includes its descendants."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.areas.service import resolve_area_id, select_visible_areas
from shelfway.reports.scope import ReportScope


@dataclass(frozen=True)
class AreaGroup:
    id: UUID
    name: str
    has_subareas: bool
    counts: Counter[str]


def group_by_subarea(
    session: Session, scope: ReportScope, rows: Iterable[Row[*tuple[Any, ...]]]
) -> list[AreaGroup]:
    """Return one group per child of the scope's area, and one for that area's own counts.

    Each of `rows` has an `area_id` and labelled counts. Groups without counts are left out.
    """
    parent_id = resolve_area_id(session, scope.membership, scope.area_id, field="areaId")
    statement = select_visible_areas(scope.membership).with_only_columns(
        Area.id, Area.name, Area.parent_id
    )
    areas = {area.id: area for area in session.execute(statement)}
    parent_ids = {area.parent_id for area in areas.values()}

    def find_group_id(area_id: UUID | None) -> UUID | None:
        while area_id and parent_id not in (area_id, areas[area_id].parent_id):
            area_id = areas[area_id].parent_id
        return area_id

    counts_by_group: dict[UUID, Counter[str]] = defaultdict(Counter)
    for row in rows:
        counts = row._asdict()
        if group_id := find_group_id(counts.pop("area_id")):
            counts_by_group[group_id].update(counts)
    return [
        AreaGroup(
            area_id, areas[area_id].name, area_id != parent_id and area_id in parent_ids, counts
        )
        for area_id, counts in counts_by_group.items()
    ]

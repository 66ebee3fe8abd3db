"""What an import will write. It is computed from a snapshot and applied in one transaction."""

from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Row

from shelfway.core.errors import DomainError
from shelfway.core.models import Base
from shelfway.imports import errors
from shelfway.imports.parsing import ParsedRow, RefusedRow
from shelfway.imports.schemas import RowAction, RowPreview
from shelfway.imports.values import build_match_key

MAX_PREVIEW_COUNT = 100

Match = TypeVar("Match")
ColumnValues = dict[str, Any]
RecordRow = Row[*tuple[Any, ...]]


@dataclass
class ImportPlan:
    # Parent tables come first. A row sets every required column, as defaults are not applied.
    inserts: dict[type[Base], list[ColumnValues]] = field(default_factory=lambda: defaultdict(list))
    updates: dict[type[Base], list[ColumnValues]] = field(default_factory=lambda: defaultdict(list))
    # The (company id, distributor id) arguments of `publish_catalog_event`.
    changed_catalogs: set[tuple[UUID, UUID | None]] = field(default_factory=set)
    action_counts: Counter[RowAction] = field(default_factory=Counter)
    # By field name and default value.
    default_counts: Counter[tuple[str, str | None]] = field(default_factory=Counter)
    previews: list[RowPreview] = field(default_factory=list)
    refused_rows: list[RefusedRow] = field(default_factory=list)
    row_numbers_by_key: dict[Hashable, int] = field(default_factory=dict)

    def add_rows(self, rows: Iterable[ParsedRow], add_row: Callable[[ParsedRow], None]) -> None:
        """Call `add_row` on each row. It refuses one by raising before it plans a write."""
        for row in rows:
            try:
                add_row(row)
            except DomainError as error:
                value = str(row.values.get(error.field or "", ""))
                self.refused_rows.append(RefusedRow(row.number, error.with_traceback(None), value))

    def check_not_repeated(self, row: ParsedRow, key: Hashable, *, field: str) -> None:
        first_number = self.row_numbers_by_key.setdefault(key, row.number)
        if first_number != row.number:
            raise errors.RepeatedValueError(field=field, row=first_number)

    def resolve_value(self, row: ParsedRow, name: str, default: object) -> Any:  # noqa: ANN401
        """Return the row's value of a field, or `default`, which the preview then lists."""
        if name not in row.values:
            self.default_counts[name, str(default)] += 1
        return row.values.get(name, default)

    def record_action(self, row: ParsedRow, action: RowAction, **details: object) -> None:
        self.action_counts[action] += 1
        if self.action_counts[action] <= MAX_PREVIEW_COUNT:
            preview = RowPreview.model_validate({"row": row.number, "action": action, **details})
            self.previews.append(preview)


def find_changes(record: RecordRow, row: ParsedRow, columns: Mapping[str, str]) -> ColumnValues:
    """Return the new value of each column that the row changes. `columns` is keyed by field."""
    return {
        column: row.values[name]
        for name, column in columns.items()
        if name in row.values and row.values[name] != getattr(record, column)
    }


def build_update(record: RecordRow, changes: ColumnValues) -> ColumnValues:
    """Add the id and the name key to `changes`. Other columns keep any edit since the snapshot."""
    name_key = {"name_key": changes["name"].casefold()} if "name" in changes else {}
    return {"id": record.id} | changes | name_key


def index_by_text(
    records: Iterable[Match], get_text: Callable[[Match], str]
) -> dict[str, list[Match]]:
    records_by_key: dict[str, list[Match]] = {}
    for record in records:
        records_by_key.setdefault(build_match_key(get_text(record)), []).append(record)
    return records_by_key


def get_single_match(matches: Sequence[Match], *, field: str) -> Match:
    if not matches:
        raise errors.UnknownValueError(field=field)
    if len(matches) > 1:
        raise errors.AmbiguousMatchError(field=field)
    return matches[0]

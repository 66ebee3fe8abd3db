"""Turns a plan into statements, before the write transaction begins.

On SQLite every other write waits for that transaction. So the values are converted in advance, and
each statement carries many rows: one per row would flush the shop search index after each.
"""

from collections import defaultdict
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass

from sqlalchemy import Dialect, insert, update
from sqlalchemy.orm import Session

from shelfway.core.models import Base
from shelfway.imports.plans import ColumnValues, ImportPlan

# SQLite's default limit.
MAX_PARAMETER_COUNT = 32_766

Batch = Callable[[Session], object]


@dataclass(frozen=True)
class RowGroup:
    """The rows of one table that set the same columns."""

    model: type[Base]
    column_names: tuple[str, ...]
    rows: list[ColumnValues]
    is_update: bool


def prepare_batches(plan: ImportPlan, dialect: Dialect) -> list[Batch]:
    groups = [
        *group_by_columns(plan.inserts, is_update=False),
        *group_by_columns(plan.updates, is_update=True),
    ]
    if dialect.name != "sqlite":
        return list(map(prepare_orm_batch, groups))
    return [
        prepare_sqlite_batch(group, rows, dialect) for group in groups for rows in split_rows(group)
    ]


def group_by_columns(
    rows_by_model: Mapping[type[Base], list[ColumnValues]], *, is_update: bool
) -> Iterator[RowGroup]:
    for model, model_rows in rows_by_model.items():
        rows_by_columns = defaultdict(list)
        for row in model_rows:
            rows_by_columns[tuple(row)].append(row)
        for column_names, rows in rows_by_columns.items():
            yield RowGroup(model, column_names, rows, is_update)


def split_rows(group: RowGroup) -> Iterator[list[ColumnValues]]:
    row_count = MAX_PARAMETER_COUNT // len(group.column_names)
    for start in range(0, len(group.rows), row_count):
        yield group.rows[start : start + row_count]


def prepare_orm_batch(group: RowGroup) -> Batch:
    statement = update(group.model) if group.is_update else insert(group.model)
    # Without `render_nulls`, rows that differ in their null columns are sent separately.
    return lambda session: session.execute(
        statement.execution_options(render_nulls=True), group.rows
    )


def prepare_sqlite_batch(group: RowGroup, rows: list[ColumnValues], dialect: Dialect) -> Batch:
    columns = group.model.__table__.columns
    converters = {
        name: columns[name].type.dialect_impl(dialect).bind_processor(dialect)
        for name in group.column_names
    }
    parameters = tuple(
        convert(row[name]) if convert else row[name]
        for row in rows
        for name, convert in converters.items()
    )
    sql = build_sqlite_statement(group, len(rows))
    return lambda session: session.connection().exec_driver_sql(sql, parameters)


def build_sqlite_statement(group: RowGroup, row_count: int) -> str:
    table_name, names = group.model.__tablename__, group.column_names
    row_placeholder = f"({', '.join('?' for _ in names)})"
    values = f"VALUES {', '.join([row_placeholder] * row_count)}"
    if not group.is_update:
        return f"INSERT INTO {table_name} ({', '.join(names)}) {values}"
    key_names = [column.name for column in group.model.__table__.primary_key]
    assignments = ", ".join(f"{name} = batch.{name}" for name in names if name not in key_names)
    condition = " AND ".join(f"{table_name}.{name} = batch.{name}" for name in key_names)
    return (
        f"WITH batch ({', '.join(names)}) AS ({values}) "
        f"UPDATE {table_name} SET {assignments} FROM batch WHERE {condition}"
    )

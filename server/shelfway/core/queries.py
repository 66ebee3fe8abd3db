from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Executable,
    GenerativeSelect,
    Result,
    Select,
    String,
    and_,
    exists,
    func,
    select,
    true,
    type_coerce,
    union_all,
)
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import QueryableAttribute, Session

from shelfway.core.errors import NotFoundError, RecordInUseError
from shelfway.core.models import Base, Record, UtcDateTime

MAX_LOOKUP_COUNT = 1000

RecordType = TypeVar("RecordType", bound=Record)
Value = TypeVar("Value")
AnySelect = Select[*tuple[Any, ...]]
AnyResult = Result[*tuple[Any, ...]]
IdOrParameter = UUID | BindParameter[UUID]


def execute_core(
    session: Session,
    statement: Executable,
    parameters: Mapping[str, Any] | Sequence[Mapping[str, Any]] | None = None,
) -> AnyResult:
    """Run a statement of a hot path without the ORM, which neither loads nor updates objects."""
    session.flush()
    return session.connection().execute(statement, parameters)


def fetch_dicts(result: AnyResult) -> list[dict[str, Any]]:
    """Return the rows as dicts, which Pydantic validates several times faster than objects."""
    names = tuple(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def list_schema_columns(model: type[Base], schema: type[BaseModel]) -> list[ColumnElement[Any]]:
    """List the columns of `model` that are fields of `schema`."""
    return [column for column in model.__table__.columns if column.key in schema.model_fields]


def skip_conversion(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Select the stored value of `column`, which a schema parses faster than SQLAlchemy does."""
    value: ColumnElement[str] = type_coerce(column, String)
    if isinstance(column.type, UtcDateTime):
        value = value.concat("Z")
    return value.label(column.key)


def get_column_values(record: Base) -> dict[str, Any]:
    """Return the values that have been set on the columns of `record`."""
    values = vars(record)
    return {name: values[name] for name in record.__table__.columns.keys() & values.keys()}


def match_any_by_index(
    model: type[Record], *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Like `or_`, but each condition uses its own index, where SQLite would scan the table."""
    ids = select(model.id).correlate(None)
    return model.id.in_(union_all(*map(ids.where, conditions)))


def exclude_from_index_choice(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Combine `conditions` into a term that no index can serve.

    Without statistics, SQLite may prefer a company's index to a shop's and read every order.
    """
    return and_(*conditions).self_group().is_(true())


def narrow_to_candidates(
    session: Session,
    statement: Select[RecordType],
    model: type[RecordType],
    candidate_ids: GenerativeSelect,
) -> Select[RecordType]:
    """Make `statement` start from `candidate_ids` if they are few. They must cover all its rows.

    A few rows are quickest to look up and sort. Among many, a scan in sort order soon fills a
    page. SQLite's statistics are averages, which cannot tell the two cases apart.
    """
    if count_rows(session, candidate_ids, limit=MAX_LOOKUP_COUNT + 1) > MAX_LOOKUP_COUNT:
        return statement
    return statement.where(model.id.in_(select(candidate_ids.subquery())))


def count_rows(session: Session, statement: GenerativeSelect, *, limit: int) -> int:
    return session.scalars(
        select(func.count()).select_from(statement.limit(limit).subquery())
    ).one()


def get_one(
    session: Session, statement: Select[RecordType], *, field: str | None = None
) -> RecordType:
    """Return the record that a scoped statement selects, or raise NotFoundError at `field`."""
    record = session.scalar(statement)
    if record is None:
        raise NotFoundError(field=field)
    return record


def check_ids_visible(
    session: Session,
    statement: Select[RecordType],
    model: type[RecordType],
    ids: Collection[UUID],
    *,
    field: str,
) -> None:
    """Raise NotFoundError at `field` unless the scoped statement selects each of `ids`."""
    visible_ids = session.scalars(statement.with_only_columns(model.id).where(model.id.in_(ids)))
    if set(visible_ids) != set(ids):
        raise NotFoundError(field=field)


def assign_attributes(record: Base, values: Mapping[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)


def get_changed_values(
    record: Base, body: BaseModel, *, required: set[str], nullable: set[str]
) -> dict[str, Any]:
    """Return the values in `body` that differ from `record`. Null clears only a nullable field."""
    values = body.model_dump(include=required, exclude_none=True)
    values |= body.model_dump(include=nullable, exclude_unset=True)
    return {name: value for name, value in values.items() if getattr(record, name) != value}


def group_rows(session: Session, statement: Select[UUID, Value]) -> dict[UUID, list[Value]]:
    """Group the second column by the first. A missing key gives an empty list."""
    groups = defaultdict(list)
    for key, value in session.execute(statement):
        groups[key].append(value)
    return groups


def check_unreferenced(
    session: Session,
    record: Record,
    foreign_key: QueryableAttribute[Any],
    order_id: QueryableAttribute[UUID],
) -> None:
    """Raise RecordInUseError if `foreign_key`, a column of an order table, refers to `record`.

    That column has no index, so the constraint reads the whole table under the write lock. This
    check needs no lock, and skips the orders older than `record`, since ids sort by time.
    """
    if session.scalar(select(exists().where(order_id > record.id, foreign_key == record.id))):
        raise RecordInUseError()


def delete_unused_record(session: Session, record: Base) -> None:
    """Delete `record`, or raise RecordInUseError if a foreign key refers to it."""
    session.delete(record)
    try:
        session.flush()
    except IntegrityError:
        raise RecordInUseError() from None

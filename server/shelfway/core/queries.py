from collections import defaultdict
from collections.abc import Collection, Mapping
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from shelfway.core.errors import NotFoundError, RecordInUseError
from shelfway.core.models import Base, Record

RecordType = TypeVar("RecordType", bound=Record)
Value = TypeVar("Value")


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


def delete_unused_record(session: Session, record: Base) -> None:
    """Delete `record`, or raise RecordInUseError if a foreign key refers to it."""
    session.delete(record)
    try:
        session.flush()
    except IntegrityError:
        raise RecordInUseError() from None

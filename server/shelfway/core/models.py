from collections.abc import Callable
from datetime import UTC, datetime
from enum import Enum
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from pydantic import TypeAdapter
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, validates
from uuid_utils.compat import uuid7

from shelfway.core.clock import get_current_time

# Table option: SQLite stores the rows in primary key order, so a key range is one sequential read.
CLUSTERED = {"sqlite_with_rowid": False}
UUID_VALIDATOR = TypeAdapter(UUID | None).validator


class UtcDateTime(sa.TypeDecorator[datetime]):
    """Stores an instant as naive UTC, because SQLite discards the offset."""

    impl = sa.DateTime
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: sa.Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: sa.Dialect) -> datetime | None:
        return value and datetime.combine(value, value.time(), UTC)


class Uuid(sa.Uuid[UUID]):
    """Converts to and from SQLite's hex text several times faster than the standard library."""

    def bind_processor(self, dialect: sa.Dialect) -> Callable[[Any], Any] | None:
        if dialect.supports_native_uuid:
            return None
        return lambda value: value and value.int.to_bytes(16).hex()

    def result_processor(self, dialect: sa.Dialect, coltype: object) -> Callable[[Any], Any] | None:
        return None if dialect.supports_native_uuid else UUID_VALIDATOR.validate_python


class Base(DeclarativeBase):
    # Alembic's batch mode on SQLite drops constraints that have no name.
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        UUID: Uuid,
        int: sa.BigInteger,
        float: sa.Double,
        datetime: UtcDateTime,
        Enum: sa.Enum(
            Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def index_non_null_values(column_name: str, *, name: str | None = None) -> sa.Index:
    """Index a column of mostly nulls, whose full index SQLite would take to be useless."""
    condition = sa.text(f"{column_name} IS NOT NULL")
    return sa.Index(name, column_name, sqlite_where=condition)


def generate_id() -> UUID:
    """Return a time-ordered UUID, so that inserts append to each index."""
    return uuid7()


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class NamedRecord(Record):
    """A record that is sorted and searched by `name_key`, its case-folded name."""

    __abstract__ = True

    name: Mapped[str]
    name_key: Mapped[str]

    @validates("name")
    def update_name_key(self, _key: str, name: str) -> str:
        self.name_key = name.casefold()
        return name

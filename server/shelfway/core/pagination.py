"""Keyset pagination: a cursor holds the sort values of the last row of a page."""

import base64
from collections.abc import Iterable, Sequence
from datetime import date, datetime
from functools import lru_cache
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, select, tuple_, union_all
from sqlalchemy.orm import QueryableAttribute, Session

from shelfway.core.errors import InvalidValueError
from shelfway.core.models import NamedRecord
from shelfway.core.queries import AnySelect, execute_core, fetch_dicts
from shelfway.core.schemas import TEXT_PATTERN, ApiModel, CalendarDate, Instant, constrain_text

Item = TypeVar("Item")
NamedType = TypeVar("NamedType", bound=NamedRecord)
SortColumns = Sequence[QueryableAttribute[Any] | ColumnElement[Any]]
SearchText = Annotated[str, constrain_text(min_length=0, max_length=120)]

CURSOR_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    UUID: TypeAdapter(UUID),
    str: TypeAdapter(Annotated[str, Field(pattern=TEXT_PATTERN)]),
    date: TypeAdapter(CalendarDate),
    datetime: TypeAdapter(Instant),
}


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


class PageQuery(ApiModel):
    """The query parameters of a list. A list with filters subclasses it."""

    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=50, ge=1, le=500)
    search: SearchText = ""


PageQueryDependency = Annotated[PageQuery, Query()]


def fetch_page(
    session: Session,
    statement: AnySelect,
    query: PageQuery,
    sort_columns: SortColumns,
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor. `sort_columns` must identify a row."""
    statement = limit_to_page(
        statement, sort_columns, has_cursor=bool(query.cursor), descending=descending
    ).add_columns(*(column.label(f"sort_{index}") for index, column in enumerate(sort_columns)))
    rows = session.execute(statement, get_page_parameters(query, sort_columns)).all()
    if len(rows) <= query.limit:
        return rows, None
    return rows[: query.limit], encode_cursor(rows[query.limit - 1][-len(sort_columns) :])


def fetch_dict_page(
    session: Session,
    statement: AnySelect,
    parameters: dict[str, Any],
    query: PageQuery,
    sort_columns: tuple[QueryableAttribute[Any], ...],
    *,
    descending: bool = False,
) -> tuple[list[dict[str, Any]], str | None]:
    """Like `fetch_page` but without the ORM, for a statement that selects `sort_columns`."""
    statement = limit_to_cached_page(
        statement, sort_columns, has_cursor=bool(query.cursor), descending=descending
    )
    parameters = parameters | get_page_parameters(query, sort_columns)
    rows = fetch_dicts(execute_core(session, statement, parameters))
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    return rows[: query.limit], encode_cursor([last_row[column.key] for column in sort_columns])


def limit_to_page(
    statement: AnySelect, sort_columns: SortColumns, *, has_cursor: bool, descending: bool
) -> AnySelect:
    if has_cursor:
        sort_key = tuple_(*sort_columns)
        boundary = tuple_(
            *(
                bindparam(f"cursor_{index}", type_=column.type)
                for index, column in enumerate(sort_columns)
            )
        )
        statement = statement.where(sort_key < boundary if descending else sort_key > boundary)
    ordering = [column.desc() if descending else column for column in sort_columns]
    return statement.order_by(*ordering).limit(bindparam("page_limit", type_=Integer))


# For a statement that is itself built once, so that an unfiltered page builds nothing.
limit_to_cached_page = lru_cache(maxsize=64)(limit_to_page)


def narrow_to_partition_pages(
    statement: AnySelect,
    partitions: Iterable[ColumnElement[bool]],
    sort_columns: SortColumns,
    *,
    has_cursor: bool,
    descending: bool,
) -> AnySelect:
    """Make `statement` start from one page of ids per partition. The id is the last sort column.

    An index sorts the rows of one partition only, so SQLite would read those of all partitions.
    """
    id_column = sort_columns[-1]
    ids = statement.with_only_columns(id_column).correlate(None)
    pages = (
        limit_to_page(
            ids.where(partition), sort_columns, has_cursor=has_cursor, descending=descending
        )
        for partition in partitions
    )
    return statement.where(id_column.in_(union_all(*(select(page.subquery()) for page in pages))))


def get_page_parameters(query: PageQuery, sort_columns: SortColumns) -> dict[str, Any]:
    sort_values = decode_cursor(query.cursor, sort_columns) if query.cursor else []
    cursor_parameters = {f"cursor_{index}": value for index, value in enumerate(sort_values)}
    # One row past the page shows whether another page follows.
    return cursor_parameters | {"page_limit": query.limit + 1}


def fetch_named_page(
    session: Session,
    statement: Select[NamedType],
    model: type[NamedType],
    query: PageQuery,
    search_filter: ColumnElement[bool] | None = None,
) -> tuple[list[NamedType], str | None]:
    """Return one page of records by name. The default `search_filter` matches the name."""
    if search_filter is None:
        search_filter = model.name_key.contains(query.search.casefold(), autoescape=True)
    if query.search:
        statement = statement.where(search_filter)
    rows, next_cursor = fetch_page(session, statement, query, [model.name_key, model.id])
    return [row[0] for row in rows], next_cursor


def encode_cursor(sort_values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(sort_values)).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> list[Any]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            CURSOR_ADAPTERS[column.type.python_type].validate_python(value)
            for column, value in zip(sort_columns, values, strict=True)
        ]
    except (ValueError, TypeError):
        raise InvalidValueError(field="cursor") from None

"""SQLite's FTS5 trigram indexes, for substring searches. Triggers keep each equal to its table.

An index only supplies candidates. LIKE conditions decide what matches, on both databases.
"""

from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, column, insert, literal_column, select, table
from sqlalchemy.orm import Session

TRIGRAM_LENGTH = 3

Value = TypeVar("Value")


class SearchIndex:
    def __init__(self, name: str, content_table_name: str) -> None:
        self.name = name
        self.content_rowid: ColumnElement[int] = literal_column(f"{content_table_name}.rowid")
        # FTS5 takes queries and commands through a hidden column that has the index's name.
        self._table = table(name, column("rowid"), column(name))

    def select_rowids(self, *texts: str) -> Select[Any]:
        """Select the rows where any column contains any of `texts`."""
        return self._select_matches(" OR ".join(map(quote_phrase, set(texts))))

    def join_matches(self, statement: Select[Value], column_name: str, text: str) -> Select[Value]:
        """Keep the rows whose column contains `text`. Unlike IN, a join stops at a LIMIT."""
        matches = self._select_matches(f"{column_name}: {quote_phrase(text)}").subquery()
        return statement.join(matches, matches.c.rowid == self.content_rowid)

    def rebuild(self, session: Session) -> None:
        session.execute(insert(self._table).values({self.name: "rebuild"}))

    def _select_matches(self, query: str) -> Select[Any]:
        columns = self._table.columns
        return select(columns.rowid).where(columns[self.name].match(query))


RETAILER_INDEX = SearchIndex("retailer_search", "retailers")
SURVEY_INDEX = SearchIndex("survey_search", "surveys")
SURVEY_BRAND_INDEX = SearchIndex("survey_brand_search", "survey_brands")
SEARCH_INDEXES = (RETAILER_INDEX, SURVEY_INDEX, SURVEY_BRAND_INDEX)


def can_use_search_index(session: Session, *texts: str) -> bool:
    return has_search_indexes(session) and all(len(text) >= TRIGRAM_LENGTH for text in texts)


def has_search_indexes(session: Session) -> bool:
    return session.get_bind().dialect.name == "sqlite"


def is_search_table(table_name: str) -> bool:
    """Return whether `table_name` is an index or one of its shadow tables, which have no model."""
    return any(table_name.startswith(index.name) for index in SEARCH_INDEXES)


def quote_phrase(text: str) -> str:
    return '"' + text.replace('"', '""') + '"'


def rebuild_search_indexes(session: Session) -> None:
    """Index every row again, as is needed after a table copy or VACUUM has changed the rowids."""
    if has_search_indexes(session):
        for index in SEARCH_INDEXES:
            index.rebuild(session)

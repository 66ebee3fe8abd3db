"""Substring search over shops.

On SQLite, triggers keep the FTS5 trigram table `retailer_search` equal to `retailers`. It only
supplies candidates: the LIKE conditions decide what matches, on both databases.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, column, insert, literal_column, or_, select, table
from sqlalchemy.orm import QueryableAttribute, Session

from shelfway.core.queries import is_sqlite, narrow_to_candidates
from shelfway.retailers.models import Retailer

SEARCH_INDEX_NAME = "retailer_search"
# FTS5 takes queries and commands through a hidden column that has the table's name.
SEARCH_INDEX = table(SEARCH_INDEX_NAME, column("rowid"), column(SEARCH_INDEX_NAME))
RETAILER_ROWID: ColumnElement[int] = literal_column("retailers.rowid")
TRIGRAM_LENGTH = 3
MAX_RARE_NAME_SHOP_COUNT = 200


class ShopNameSearch:
    """Filters the records that refer to a shop, such as orders, by a part of the shop's name."""

    def __init__(self, session: Session, text: str) -> None:
        self.text = text
        statement = select(Retailer.id).where(build_name_filter(text))
        match = build_index_match(session, name_key=text.casefold())
        if match is not None:
            is_same_shop = SEARCH_INDEX.c.rowid == RETAILER_ROWID
            statement = statement.join(SEARCH_INDEX, is_same_shop).where(match)
        self._retailer_ids = session.scalars(statement.limit(MAX_RARE_NAME_SHOP_COUNT + 1)).all()
        self.is_rare = len(self._retailer_ids) <= MAX_RARE_NAME_SHOP_COUNT

    def build_filter(self, retailer_id: QueryableAttribute[UUID]) -> ColumnElement[bool]:
        if self.is_rare:
            return retailer_id.in_(self._retailer_ids)
        shop = select(Retailer.id).where(Retailer.id == retailer_id, build_name_filter(self.text))
        return shop.correlate_except(Retailer).exists()


def filter_by_search(
    session: Session, statement: Select[Retailer], search: str, *, max_candidate_count: int
) -> Select[Retailer]:
    """Keep the shops whose name, owner or phone contains `search`."""
    phone = search.replace(" ", "")
    statement = statement.where(
        or_(
            build_name_filter(search),
            Retailer.owner_name.icontains(search, autoescape=True),
            Retailer.phone.contains(phone, autoescape=True),
        )
    )
    match = build_index_match(session, name_key=search.casefold(), owner_name=search, phone=phone)
    if match is None:
        return statement
    rowids = select(SEARCH_INDEX.c.rowid).where(match)
    return narrow_to_candidates(session, statement, RETAILER_ROWID, rowids, max_candidate_count)


def build_name_filter(search: str) -> ColumnElement[bool]:
    return Retailer.name_key.contains(search.casefold(), autoescape=True)


def build_index_match(session: Session, **texts_by_column: str) -> ColumnElement[bool] | None:
    """Match the rows where any column contains its text. Return None if the index cannot."""
    if not is_sqlite(session) or min(map(len, texts_by_column.values())) < TRIGRAM_LENGTH:
        return None
    phrases = (f"{name}: {quote_phrase(text)}" for name, text in texts_by_column.items())
    return SEARCH_INDEX.c[SEARCH_INDEX_NAME].match(" OR ".join(phrases))


def quote_phrase(text: str) -> str:
    return '"' + text.replace('"', '""') + '"'


def rebuild_search_index(session: Session) -> None:
    """Index every shop again, as is needed after a table copy or VACUUM has changed the rowids."""
    if is_sqlite(session):
        session.execute(insert(SEARCH_INDEX).values({SEARCH_INDEX_NAME: "rebuild"}))

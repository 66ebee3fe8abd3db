from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import QueryableAttribute, Session

from shelfway.core.queries import MAX_LOOKUP_COUNT, AnySelect, count_rows, exclude_from_index_choice
from shelfway.core.search_indexes import RETAILER_INDEX, can_use_search_index
from shelfway.retailers.models import Retailer

MAX_RARE_NAME_RETAILER_COUNT = 200
# With more candidates than this, a scan fills a page before the index could list them.
MAX_FILTER_COUNT = 10_000


class RetailerNameSearch:
    """Filters the records that refer to a shop, such as orders, by a part of the shop's name."""

    def __init__(self, session: Session, text: str) -> None:
        self.text = text
        statement = select(Retailer.id).where(build_name_filter(text))
        if can_use_search_index(session, text):
            statement = RETAILER_INDEX.join_matches(statement, "name_key", text.casefold())
        self._retailer_ids = session.scalars(
            statement.limit(MAX_RARE_NAME_RETAILER_COUNT + 1)
        ).all()
        self.is_rare = len(self._retailer_ids) <= MAX_RARE_NAME_RETAILER_COUNT

    def build_filter(self, retailer_id: QueryableAttribute[UUID]) -> ColumnElement[bool]:
        if self.is_rare:
            return retailer_id.in_(self._retailer_ids)
        retailer = select(Retailer.id).where(
            Retailer.id == retailer_id, build_name_filter(self.text)
        )
        return retailer.correlate_except(Retailer).exists()

    def filter_aggregate(
        self, statement: AnySelect, retailer_id: QueryableAttribute[UUID]
    ) -> AnySelect:
        """Like `build_filter`, for a statement that reads all its rows, where a join is quicker."""
        if self.is_rare:
            return statement.where(self.build_filter(retailer_id))
        statement = statement.join(Retailer, Retailer.id == retailer_id)
        return statement.where(build_name_filter(self.text))


def filter_by_search(
    session: Session, statement: Select[Retailer], search: str, *, is_company_wide: bool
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
    if not can_use_search_index(session, search, phone):
        return statement
    rowids = RETAILER_INDEX.select_rowids(search.casefold(), search, phone)
    is_candidate = RETAILER_INDEX.content_rowid.in_(rowids)
    # A distributor's or a sales executive's shops are few enough to check without a filter.
    max_count = MAX_FILTER_COUNT if is_company_wide else MAX_LOOKUP_COUNT
    candidate_count = count_rows(session, rowids, limit=max_count + 1)
    if candidate_count <= MAX_LOOKUP_COUNT:
        return statement.where(is_candidate)
    if candidate_count <= max_count:
        # Names that start with the same word are adjacent, so a scan in name order can pass most
        # shops before its first match. This lets it skip them without reading their rows.
        return statement.where(exclude_from_index_choice(is_candidate))
    return statement


def build_name_filter(search: str) -> ColumnElement[bool]:
    return Retailer.name_key.contains(search.casefold(), autoescape=True)

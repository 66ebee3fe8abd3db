from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import QueryableAttribute, Session

from shelfway.core.queries import narrow_to_candidates
from shelfway.core.search_indexes import RETAILER_INDEX, can_use_search_index
from shelfway.retailers.models import Retailer

MAX_RARE_NAME_SHOP_COUNT = 200


class ShopNameSearch:
    """Filters the records that refer to a shop, such as orders, by a part of the shop's name."""

    def __init__(self, session: Session, text: str) -> None:
        self.text = text
        statement = select(Retailer.id).where(build_name_filter(text))
        if can_use_search_index(session, text):
            statement = RETAILER_INDEX.join_matches(statement, name_key=text.casefold())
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
    if not can_use_search_index(session, search, phone):
        return statement
    rowids = RETAILER_INDEX.select_rowids(
        name_key=search.casefold(), owner_name=search, phone=phone
    )
    return narrow_to_candidates(
        session, statement, RETAILER_INDEX.content_rowid, rowids, max_candidate_count
    )


def build_name_filter(search: str) -> ColumnElement[bool]:
    return Retailer.name_key.contains(search.casefold(), autoescape=True)

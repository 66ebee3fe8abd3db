from sqlalchemy import ColumnElement, or_, select, union_all
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.models import Order
from shelfway.orders.numbers import parse_order_number
from shelfway.retailers.models import Retailer

MAX_INDEXED_SHOP_COUNT = 200


def build_shop_name_filter(search: str) -> ColumnElement[bool]:
    return Retailer.name_key.contains(search.casefold(), autoescape=True)


def build_search_filter(search: str) -> ColumnElement[bool]:
    """Match the order number or a part of the shop's name. The statement must join Retailer."""
    return or_(Order.number == parse_order_number(search), build_shop_name_filter(search))


def build_indexed_search_filter(
    session: Session, membership: ActiveMembership, search: str
) -> ColumnElement[bool]:
    """Match what `build_search_filter` matches, without reading every order for a rare name."""
    matching_shops = select(Retailer.id).where(build_shop_name_filter(search))
    retailer_ids = session.scalars(matching_shops.limit(MAX_INDEXED_SHOP_COUNT + 1)).all()
    if len(retailer_ids) > MAX_INDEXED_SHOP_COUNT:
        # The matches are frequent, so the newest orders fill a page.
        return build_search_filter(search)
    company_ids = select_visible_companies(membership).with_only_columns(Company.id)
    order_ids = select(Order.id).correlate(None)
    return Order.id.in_(
        union_all(
            order_ids.where(Order.retailer_id.in_(retailer_ids)),
            order_ids.where(
                Order.company_id.in_(company_ids.correlate(None)),
                Order.number == parse_order_number(search),
            ),
        )
    )

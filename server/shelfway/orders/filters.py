from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.core.queries import match_any_by_index
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.models import Order
from shelfway.orders.numbers import parse_order_number
from shelfway.retailers.models import Retailer

MAX_INDEXED_SHOP_COUNT = 200


def build_shop_name_filter(search: str) -> ColumnElement[bool]:
    return Retailer.name_key.contains(search.casefold(), autoescape=True)


def build_search_filter(search: str) -> ColumnElement[bool]:
    """Match the order number or a part of the shop's name."""
    shop = select(Retailer.id).where(Retailer.id == Order.retailer_id).correlate(Order)
    has_matching_shop = shop.where(build_shop_name_filter(search)).exists()
    number = parse_order_number(search)
    return or_(Order.number == number, has_matching_shop) if number else has_matching_shop


def build_indexed_search_filter(
    session: Session, membership: ActiveMembership, search: str
) -> ColumnElement[bool]:
    """Match what `build_search_filter` matches, without reading every order for a rare name."""
    matching_shops = select(Retailer.id).where(build_shop_name_filter(search))
    retailer_ids = session.scalars(matching_shops.limit(MAX_INDEXED_SHOP_COUNT + 1)).all()
    if len(retailer_ids) > MAX_INDEXED_SHOP_COUNT:
        # The matches are frequent, so the newest orders fill a page.
        return build_search_filter(search)
    conditions: list[ColumnElement[bool]] = [Order.retailer_id.in_(retailer_ids)]
    if number := parse_order_number(search):
        company_ids = select_visible_companies(membership).with_only_columns(Company.id)
        conditions.append((Order.number == number) & Order.company_id.in_(company_ids))
    return match_any_by_index(Order, *conditions)

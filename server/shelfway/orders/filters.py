from sqlalchemy import ColumnElement, or_

from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.core.queries import match_any_by_index
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.orders.models import Order
from shelfway.orders.numbers import parse_order_number
from shelfway.retailers.search import RetailerNameSearch


def build_search_filter(
    membership: ActiveMembership, search: RetailerNameSearch
) -> ColumnElement[bool]:
    """Match the order number or a part of the shop's name."""
    name_filter = search.build_filter(Order.retailer_id)
    number = parse_order_number(search.text)
    if not search.is_rare:
        # The matches are frequent, so the newest orders fill a page.
        return or_(Order.number == number, name_filter) if number else name_filter
    number_filters = [build_number_filter(membership, number)] if number else []
    return match_any_by_index(Order, name_filter, *number_filters)


def build_number_filter(membership: ActiveMembership, number: str) -> ColumnElement[bool]:
    if membership.role is Role.RETAILER:
        # A shop keeps its orders of a company that no longer supplies it.
        return (Order.number == number) & (Order.retailer_id == membership.org_id)
    # The index of the order numbers starts with the company.
    company_ids = select_visible_companies(membership).with_only_columns(Company.id)
    return (Order.number == number) & Order.company_id.in_(company_ids.correlate(None))

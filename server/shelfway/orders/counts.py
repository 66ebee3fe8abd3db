"""A distributor's order counts per status. Closed orders are counted from their summary."""

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.core.queries import match_any_by_index
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.filters import build_number_filter, build_search_filter
from shelfway.orders.models import Order
from shelfway.orders.numbers import parse_order_number
from shelfway.orders.schemas import CurrencyAmount, OrderCountQuery, OrderCounts, StatusCount
from shelfway.orders.scope import select_visible_orders
from shelfway.orders.states import OrderStatus
from shelfway.reports.figures import sum_integers
from shelfway.reports.models import CLOSED_COUNT_COLUMNS, ClosedOrderCounts
from shelfway.retailers.search import RetailerNameSearch

OPEN_STATUSES = [status for status in OrderStatus if status not in CLOSED_COUNT_COLUMNS]


def count_orders(
    session: Session, membership: ActiveMembership, query: OrderCountQuery
) -> OrderCounts:
    company_filter = query.model_dump(include={"company_id"}, exclude_none=True)
    orders = select_visible_orders(membership).filter_by(**company_filter)
    open_orders = orders.where(Order.status.in_(OPEN_STATUSES))
    closed_counts = (
        select(*map(sum_integers, CLOSED_COUNT_COLUMNS.values()))
        .select_from(ClosedOrderCounts)
        .filter_by(distributor_id=membership.org_id, **company_filter)
    )
    counts = {status: StatusCount(status=status) for status in OrderStatus}

    if query.search:
        search = RetailerNameSearch(session, query.search)
        open_orders = open_orders.where(build_search_filter(membership, search))
        closed_counts = search.filter_aggregate(closed_counts, ClosedOrderCounts.retailer_id)
        if number := parse_order_number(query.search):
            # The summary has no order numbers, so this counts what the shop's name does not match.
            number_matches = orders.with_only_columns(Order.status).where(
                match_any_by_index(Order, build_number_filter(membership, number)),
                ~search.build_filter(Order.retailer_id),
                Order.status.not_in(OPEN_STATUSES),
            )
            for status in session.scalars(number_matches):
                counts[status].count += 1

    for status, count in zip(
        CLOSED_COUNT_COLUMNS, session.execute(closed_counts).one(), strict=True
    ):
        counts[status].count += count
    for status, currency, count, net in session.execute(select_totals(open_orders)):
        counts[status].count += count
        counts[status].totals.append(CurrencyAmount(currency=currency, amount=net))
    return OrderCounts(items=list(counts.values()))


def select_totals(orders: Select[Order]) -> Select[OrderStatus, str, int, int]:
    return (
        orders.with_only_columns(Order.status, Company.currency, func.count(), func.sum(Order.net))
        .join(Company, Company.id == Order.company_id)
        .group_by(Order.status, Company.currency)
        .order_by(Company.currency)
    )

"""A distributor's counts per status, and actions on several orders at once."""

from collections.abc import Callable
from functools import partial
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.core.error_handlers import ErrorRead
from shelfway.core.errors import NotFoundError, RequiredValueError
from shelfway.deliveries.service import assign_order, get_executive
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.errors import OrderStatusConflictError
from shelfway.orders.filters import build_indexed_search_filter
from shelfway.orders.models import Order
from shelfway.orders.schemas import (
    BulkAction,
    BulkActionRead,
    BulkActionResult,
    CurrencyAmount,
    OrderCountQuery,
    OrderCounts,
    StatusCount,
)
from shelfway.orders.scope import select_visible_orders
from shelfway.orders.service import accept_order, dispatch_order
from shelfway.orders.states import OrderAction, OrderStatus

OPEN_STATUSES = (OrderStatus.SUBMITTED, OrderStatus.ACCEPTED, OrderStatus.DISPATCHED)


def count_orders(
    session: Session, membership: ActiveMembership, query: OrderCountQuery
) -> OrderCounts:
    orders = select_visible_orders(membership)
    if query.company_id:
        orders = orders.where(Order.company_id == query.company_id)
    if query.search:
        orders = orders.where(build_indexed_search_filter(session, membership, query.search))
    counts = {status: StatusCount(status=status) for status in OrderStatus}
    by_status = orders.with_only_columns(Order.status, func.count()).group_by(Order.status)
    for status, count in session.execute(by_status):
        counts[status].count = count
    # The counts come from an index alone; a sum reads each row, so closed orders get none.
    open_totals = (
        orders.with_only_columns(Order.status, Company.currency, func.sum(Order.net))
        .join(Company, Company.id == Order.company_id)
        .where(Order.status.in_(OPEN_STATUSES))
        .group_by(Order.status, Company.currency)
        .order_by(Company.currency)
    )
    for status, currency, net in session.execute(open_totals):
        counts[status].totals.append(CurrencyAmount(currency=currency, amount=net))
    return OrderCounts(items=list(counts.values()))


def get_bulk_handler(
    session: Session, membership: ActiveMembership, body: BulkAction
) -> Callable[[UUID], None]:
    if body.action is OrderAction.ACCEPT:
        return partial(accept_order, session, membership)
    if body.action is OrderAction.DISPATCH:
        return partial(dispatch_order, session, membership)
    if body.delivery_user_id is None:
        raise RequiredValueError(field="deliveryUserId")
    executive = get_executive(session, membership, body.delivery_user_id)
    return partial(assign_order, session, membership, executive=executive)


def perform_bulk_action(
    session: Session, membership: ActiveMembership, body: BulkAction
) -> BulkActionRead:
    handle_order = get_bulk_handler(session, membership, body)
    results = []
    for order_id in body.order_ids:
        result = BulkActionResult(order_id=order_id)
        try:
            handle_order(order_id)
        # Both are raised before the order changes, so the transaction can go on.
        except (NotFoundError, OrderStatusConflictError) as error:
            result.error = ErrorRead(code=error.code, message=str(error), params=error.params)
        results.append(result)
    return BulkActionRead(results=results)

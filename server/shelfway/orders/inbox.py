"""A distributor's actions on several orders at once."""

from collections.abc import Callable
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from shelfway.core.error_handlers import ErrorRead
from shelfway.core.errors import NotFoundError, RequiredValueError
from shelfway.deliveries.service import assign_order, get_executive
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.errors import OrderStatusConflictError
from shelfway.orders.schemas import (
    BulkAction,
    BulkActionRead,
    BulkActionResult,
)
from shelfway.orders.service import accept_order, dispatch_order
from shelfway.orders.states import OrderAction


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

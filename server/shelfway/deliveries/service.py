"""Assigns, starts and finishes deliveries."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelfway.core.clock import get_current_time
from shelfway.core.errors import NotFoundError
from shelfway.core.queries import get_one
from shelfway.deliveries import errors
from shelfway.deliveries.models import OPEN_STATUSES, Delivery, DeliveryStatus
from shelfway.deliveries.quantities import calculate_delivered_net, calculate_earned_free_qty
from shelfway.deliveries.schemas import DeliveryCreate, DeliveryLineCreate, FailedAttemptCreate
from shelfway.deliveries.scope import select_visible_deliveries
from shelfway.memberships.members import select_visible_members
from shelfway.memberships.models import ActiveMembership, Membership, MembershipStatus, Role
from shelfway.orders.errors import OrderStatusConflictError
from shelfway.orders.events import publish_order_event
from shelfway.orders.models import Order, OrderLine
from shelfway.orders.service import perform_action
from shelfway.orders.states import OrderAction, OrderStatus


def get_executive(session: Session, membership: ActiveMembership, user_id: UUID) -> Membership:
    statement = select_visible_members(membership).filter_by(
        user_id=user_id, role=Role.DELIVERY, status=MembershipStatus.ACTIVE
    )
    return get_one(session, statement, field="deliveryUserId")


def assign_order(
    session: Session, membership: ActiveMembership, order_id: UUID, *, executive: Membership
) -> None:
    with perform_action(session, membership, order_id, OrderAction.ASSIGN) as order:
        if order.delivery_user_id == executive.user_id:
            return
        now = get_current_time()
        if order.delivery_user_id is not None:
            previous = select(Delivery).where(
                Delivery.order_id == order_id, Delivery.status.in_(OPEN_STATUSES)
            )
            session.scalars(previous).one().set_status(DeliveryStatus.REASSIGNED, now)
        order.delivery_user_id = executive.user_id
        session.add(
            Delivery(
                order_id=order_id,
                delivery_user_id=executive.user_id,
                membership_id=executive.id,
                status=DeliveryStatus.ASSIGNED,
                status_changed_at=now,
            )
        )


def get_deliveries(
    session: Session, membership: ActiveMembership, delivery_ids: list[UUID]
) -> Sequence[Delivery]:
    statement = select_visible_deliveries(membership).where(Delivery.id.in_(delivery_ids))
    deliveries = session.scalars(statement).all()
    if len(deliveries) != len(delivery_ids):
        raise NotFoundError(field="deliveryIds")
    return deliveries


def start_run(session: Session, membership: ActiveMembership, delivery_ids: list[UUID]) -> None:
    """Mark the open deliveries of dispatched orders as out now, those of an earlier run too."""
    get_deliveries(session, membership, delivery_ids)
    rows = session.execute(
        select(Delivery, Order)
        .join(Order)
        .where(
            Delivery.id.in_(delivery_ids),
            Delivery.status.in_(OPEN_STATUSES),
            Order.status == OrderStatus.DISPATCHED,
        )
    )
    now = get_current_time()
    for delivery, order in rows.all():
        delivery.set_status(DeliveryStatus.OUT, now)
        publish_order_event(session, order)


def set_run_sequence(
    session: Session, membership: ActiveMembership, delivery_ids: list[UUID]
) -> None:
    positions = {delivery_id: index for index, delivery_id in enumerate(delivery_ids)}
    for delivery in get_deliveries(session, membership, delivery_ids):
        delivery.position = positions[delivery.id]


def get_open_delivery(session: Session, membership: ActiveMembership, order_id: UUID) -> Delivery:
    """Return the caller's open delivery of the order; one that has ended is a conflict."""
    statement = select_visible_deliveries(membership).filter_by(order_id=order_id)
    deliveries = session.scalars(statement).all()
    if not deliveries:
        raise NotFoundError(field="orderId")
    for delivery in deliveries:
        if delivery.status in OPEN_STATUSES:
            return delivery
    raise OrderStatusConflictError()


def resolve_finish_time(
    session: Session, delivery: Delivery, reported_at: datetime | None
) -> datetime:
    """Accept `reported_at` only between the executive's first assignment of the order and now.

    An outcome that is resent after the order was assigned back predates `delivery`.
    """
    first_assigned_at = session.execute(
        select(func.min(Delivery.created_at)).filter_by(
            order_id=delivery.order_id, membership_id=delivery.membership_id
        )
    ).scalar_one()
    now = get_current_time()
    return reported_at if reported_at and first_assigned_at <= reported_at <= now else now


def complete_delivery(
    session: Session, membership: ActiveMembership, body: DeliveryCreate
) -> Delivery:
    delivery = get_open_delivery(session, membership, body.order_id)
    delivered_at = resolve_finish_time(session, delivery, body.delivered_at)
    with perform_action(session, membership, body.order_id, OrderAction.DELIVER) as order:
        apply_completion(order, delivery, body, delivered_at=delivered_at)
    return delivery


def apply_completion(
    order: Order, delivery: Delivery, body: DeliveryCreate, *, delivered_at: datetime
) -> None:
    record_delivered_lines(order, body.lines)
    is_short = any(
        (line.delivered_qty, line.delivered_free_qty) != (line.qty, line.free_qty)
        for line in order.lines
    )
    if is_short and not body.short_reason:
        raise errors.ShortReasonRequiredError()
    order.status = OrderStatus.PARTIALLY_DELIVERED if is_short else OrderStatus.DELIVERED
    order.delivered_qty = sum(line.delivered_qty or 0 for line in order.lines)
    order.delivered_net = sum(line.delivered_net or 0 for line in order.lines)

    delivery.set_status(DeliveryStatus.DELIVERED, delivered_at)
    delivery.client_id = body.client_id
    delivery.lat, delivery.lng = body.lat, body.lng
    delivery.received_by = body.received_by
    delivery.short_reason = body.short_reason if is_short else None


def record_delivered_lines(order: Order, entries: list[DeliveryLineCreate]) -> None:
    entries_by_product = {entry.product_id: entry for entry in entries}
    if entries_by_product.keys() - {line.product_id for line in order.lines}:
        raise NotFoundError(field="lines")
    if len(entries_by_product) != len(entries):
        raise errors.IncompleteDeliveryError()
    for line in order.lines:
        entry = entries_by_product.get(line.product_id)
        if entry is not None:
            record_delivered_line(line, entry.delivered_qty, entry.delivered_free_qty)
        elif line.qty == 0:
            record_delivered_line(line, 0, 0)
        else:
            raise errors.IncompleteDeliveryError()


def record_delivered_line(line: OrderLine, qty: int, free_qty: int | None) -> None:
    if qty > line.qty:
        raise errors.OverDeliveryError(name=line.name, max=line.qty)
    earned_free_qty = calculate_earned_free_qty(qty, line.scheme)
    if free_qty is not None and free_qty > earned_free_qty:
        raise errors.FreeUnitsExceededError(name=line.name, max=earned_free_qty)
    line.delivered_qty = qty
    line.delivered_free_qty = earned_free_qty if free_qty is None else free_qty
    line.delivered_net = calculate_delivered_net(delivered_qty=qty, qty=line.qty, net=line.net)


def record_failed_attempt(
    session: Session, membership: ActiveMembership, body: FailedAttemptCreate
) -> Delivery:
    """End the assignment. The order stays dispatched and waits for a new one."""
    delivery = get_open_delivery(session, membership, body.order_id)
    attempted_at = resolve_finish_time(session, delivery, body.attempted_at)
    with perform_action(session, membership, body.order_id, OrderAction.DELIVER) as order:
        order.delivery_user_id = None
        delivery.set_status(DeliveryStatus.FAILED, attempted_at)
        delivery.client_id = body.client_id
        delivery.failure_reason = body.reason
    return delivery


def publish_delivery_change(session: Session, delivery: Delivery) -> None:
    publish_order_event(session, session.get_one(Order, delivery.order_id))

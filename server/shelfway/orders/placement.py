"""Stores new orders. The orders of a batch share each statement that writes."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.core.queries import execute_core, get_column_values
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.drafts import OrderDraft, draft_order
from shelfway.orders.events import announce_new_orders
from shelfway.orders.models import Order, OrderLine, OrderStatusChange
from shelfway.orders.numbers import format_order_number
from shelfway.orders.reading import read_new_orders, read_order
from shelfway.orders.schemas import OrderCreate, OrderRead
from shelfway.reports.summaries import add_orders_to_summaries
from shelfway.retailers.models import CompanyRetailer, Retailer
from shelfway.retailers.service import link_to_company

# The statements below are built once, because placement is the server's hottest path.
SELECT_REPLAYED_ID = select(Order.id).filter_by(
    membership_id=bindparam("membership_id"), client_id=bindparam("client_id")
)
RESERVE_ORDER_NUMBERS = (
    update(Company)
    .where(Company.id == bindparam("company_id"))
    .values(last_order_number=Company.last_order_number + bindparam("order_count"))
    .returning(Company.last_order_number)
)
INSERT_ORDERS = insert(Order)
INSERT_LINES = insert(OrderLine)
INSERT_STATUS_CHANGES = insert(OrderStatusChange)


@dataclass(frozen=True)
class OrderRequest:
    membership: ActiveMembership
    body: OrderCreate


@dataclass(frozen=True)
class Placement:
    order: OrderRead
    is_replay: bool


def place_orders(session: Session, requests: Sequence[OrderRequest]) -> list[Placement]:
    """Return a placement for each of `requests`.

    A refused order, or a `clientId` that occurs twice, raises for the whole batch.
    """
    replayed_ids = [find_replayed_id(session, request) for request in requests]
    drafts = [
        draft_order(session, request.membership, request.body)
        for request, replayed_id in zip(requests, replayed_ids, strict=True)
        if replayed_id is None
    ]
    new_orders = iter(store_drafts(session, drafts) if drafts else [])
    return [
        Placement(read_order(session, request.membership, replayed_id), is_replay=True)
        if replayed_id
        else Placement(next(new_orders), is_replay=False)
        for request, replayed_id in zip(requests, replayed_ids, strict=True)
    ]


def find_replayed_id(session: Session, request: OrderRequest) -> UUID | None:
    parameters = {"membership_id": request.membership.id, "client_id": request.body.client_id}
    return execute_core(session, SELECT_REPLAYED_ID, parameters).scalar()


def store_drafts(session: Session, drafts: Sequence[OrderDraft]) -> list[OrderRead]:
    orders = [draft.order for draft in drafts]
    # On PostgreSQL this locks the company's row, so its other orders wait from here on.
    assign_numbers(session, orders)
    for draft in drafts:
        if not draft.is_retailer_linked_to_company:
            link_ordering_retailer(session, draft.order)
    execute_core(session, INSERT_ORDERS, list(map(get_column_values, orders)))
    execute_core(session, INSERT_LINES, [line for draft in drafts for line in draft.lines])
    execute_core(session, INSERT_STATUS_CHANGES, list(map(build_first_status_change, orders)))
    add_orders_to_summaries(session.connection(), [order.id for order in orders])
    announce_new_orders(session, orders)
    return read_new_orders(session, {draft.order.id: draft.lines for draft in drafts})


def assign_numbers(session: Session, orders: Sequence[Order]) -> None:
    last_numbers = {}
    for company_id, order_count in Counter(order.company_id for order in orders).items():
        parameters = {"company_id": company_id, "order_count": order_count}
        reserved_number = execute_core(session, RESERVE_ORDER_NUMBERS, parameters).scalar_one()
        last_numbers[company_id] = reserved_number - order_count
    for order in orders:
        last_numbers[order.company_id] += 1
        order.number = format_order_number(last_numbers[order.company_id])


def link_ordering_retailer(session: Session, order: Order) -> None:
    """Link the shop to the company, unless a simultaneous first order has done so."""
    key = {"company_id": order.company_id, "retailer_id": order.retailer_id}
    if session.get(CompanyRetailer, key) is None:
        retailer = session.get_one(Retailer, order.retailer_id)
        link_to_company(session, retailer, order.company_id, order.area_id)


def build_first_status_change(order: Order) -> dict[str, object]:
    return {
        "order_id": order.id,
        "status": order.status,
        "at": order.booked_at,
        "user_id": order.placed_by,
    }

"""Takes a demo order through its steps, each as the user who would perform it."""

from datetime import timedelta
from enum import Enum, auto
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from dev.demo.network import DISTRIBUTOR_LOGINS, SHARED_DISTRIBUTOR_NAME, DemoNetwork, DemoShop
from shelfway.deliveries import service as deliveries
from shelfway.deliveries.models import Delivery
from shelfway.deliveries.schemas import DeliveryCreate, DeliveryLineCreate, FailedAttemptCreate
from shelfway.memberships.models import ActiveMembership, Membership, Role
from shelfway.orders import service as orders
from shelfway.orders.models import Order, OrderStatusChange
from shelfway.orders.states import OrderStatus
from shelfway.reports.summaries import rebuild_summaries

LOW_FILL_RATE_DISTRIBUTOR_NAME = "Kaveri Distributors"


class Step(Enum):
    CANCEL = auto()
    REJECT = auto()
    ACCEPT = auto()
    DISPATCH = auto()
    ASSIGN = auto()
    ASSIGN_SECOND_EXECUTIVE = auto()
    START = auto()
    FAIL = auto()
    DELIVER = auto()


class DemoFulfilment:
    def __init__(self, network: DemoNetwork) -> None:
        self.network = network
        self.session = network.session
        self.executives = {SHARED_DISTRIBUTOR_NAME: network.delivery}
        for name, login in DISTRIBUTOR_LOGINS.items():
            if name not in self.executives:
                self.executives[name] = self.add_executive(name, f"{login}-van", 1)
        self.second_executive = self.add_executive(SHARED_DISTRIBUTOR_NAME, "delivery2", 2)

    def add_executive(self, distributor_name: str, login: str, number: int) -> ActiveMembership:
        distributor = self.network.distributors[distributor_name]
        name = f"{distributor_name.split()[0]} Van {number}"
        return self.network.add_member(distributor, Role.DELIVERY, login, name)

    def perform_step(
        self, step: Step, order_id: UUID, *, shop: DemoShop, placer: ActiveMembership
    ) -> None:
        session = self.session
        distributor = self.network.distributors[shop.distributor_name]
        executive = self.executives[shop.distributor_name]
        match step:
            case Step.CANCEL:
                orders.cancel_order(session, placer, order_id)
            case Step.REJECT:
                orders.reject_order(
                    session, distributor, order_id, reason="An earlier bill is unpaid"
                )
            case Step.ACCEPT:
                orders.accept_order(session, distributor, order_id)
            case Step.DISPATCH:
                orders.dispatch_order(session, distributor, order_id)
            case Step.ASSIGN | Step.ASSIGN_SECOND_EXECUTIVE:
                assignee = executive if step is Step.ASSIGN else self.second_executive
                membership = session.get_one(Membership, assignee.id)
                deliveries.assign_order(session, distributor, order_id, executive=membership)
            case Step.START:
                delivery = deliveries.get_open_delivery(session, self.second_executive, order_id)
                deliveries.start_run(session, self.second_executive, [delivery.id])
            case Step.FAIL:
                body = FailedAttemptCreate(
                    client_id=uuid4(), order_id=order_id, reason="Shop closed"
                )
                deliveries.record_failed_attempt(session, executive, body)
            case Step.DELIVER:
                body = self.build_delivery(shop, session.get_one(Order, order_id))
                deliveries.complete_delivery(session, executive, body)

    def backfill_deliveries(
        self, shops_by_order: dict[UUID, DemoShop], *, step_duration: timedelta
    ) -> None:
        """Deliver submitted orders in one flush. Four actions for each would take 30 seconds."""
        statement = (
            select(Order)
            .where(Order.id.in_(shops_by_order))
            .options(selectinload(Order.lines), selectinload(Order.history))
            .order_by(Order.id)
        )
        for order in self.session.scalars(statement).all():
            self.backfill_delivery(shops_by_order[order.id], order, step_duration)
        self.session.flush()
        rebuild_summaries(self.session)

    def backfill_delivery(self, shop: DemoShop, order: Order, step_duration: timedelta) -> None:
        executive = self.executives[shop.distributor_name]
        distributor = self.network.distributors[shop.distributor_name]
        accepted_at, dispatched_at, delivered_at = (
            order.booked_at + step_count * step_duration for step_count in (1, 3, 4)
        )
        delivery = Delivery(
            order_id=order.id,
            delivery_user_id=executive.user_id,
            membership_id=executive.id,
            created_at=dispatched_at,
        )
        body = self.build_delivery(shop, order)
        deliveries.apply_completion(order, delivery, body, delivered_at=delivered_at)
        self.session.add(delivery)
        order.delivery_user_id = executive.user_id
        order.history += [
            OrderStatusChange(
                status=OrderStatus.ACCEPTED, at=accepted_at, user_id=distributor.user_id
            ),
            OrderStatusChange(
                status=OrderStatus.DISPATCHED, at=dispatched_at, user_id=distributor.user_id
            ),
            OrderStatusChange(status=order.status, at=delivered_at, user_id=executive.user_id),
        ]

    def build_delivery(self, shop: DemoShop, order: Order) -> DeliveryCreate:
        generator = self.network.generator
        short_line_rate = 0.4 if shop.distributor_name == LOW_FILL_RATE_DISTRIBUTOR_NAME else 0.03
        lines = [
            DeliveryLineCreate(
                product_id=line.product_id,
                delivered_qty=line.qty // 2 if generator.random() < short_line_rate else line.qty,
            )
            for line in order.lines
        ]
        return DeliveryCreate(
            client_id=uuid4(),
            order_id=order.id,
            lines=lines,
            received_by=shop.retailer.owner_name,
            lat=shop.retailer.lat,
            lng=shop.retailer.lng,
            short_reason=generator.choice(["Damaged", "Missing", "Missing"]),
        )

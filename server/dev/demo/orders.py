"""Ninety days of orders. Each shop has its own basket, quantities and reorder interval."""

import random
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import time_machine

from dev.demo.network import SHARED_DISTRIBUTOR_NAME, DemoNetwork, DemoShop
from dev.demo.routes import DemoRoute, find_sales_booking
from shelfway.catalog.models import Product
from shelfway.memberships.models import ActiveMembership
from shelfway.orders import service
from shelfway.orders.placement import place_order
from shelfway.orders.schemas import OrderCreate, OrderLineCreate

HISTORY_DAYS = 90


@dataclass(frozen=True)
class PlannedOrder:
    booked_at: datetime
    shop: DemoShop
    quantities: dict[UUID, int]
    sales: ActiveMembership | None = None

    @property
    def placer(self) -> ActiveMembership:
        return self.sales or self.shop.owner


def seed_orders(network: DemoNetwork, routes: list[DemoRoute], now: datetime) -> None:
    generator = network.generator
    plans = []
    for index, shop in enumerate(network.shops):
        # Some shops have never ordered, and some have stopped.
        if index % 11 == 10:
            continue
        end = now - timedelta(days=35 if index % 13 == 7 else 0)
        shop_plans = plan_orders(generator, shop, list(network.products.values()), now, end)
        # One shop in three orders for itself; a sales executive books for the others.
        plans += [
            book_on_visit(plan, routes, now) if index % 9 > 2 else plan for plan in shop_plans
        ]
        if shop.distributor_name == SHARED_DISTRIBUTOR_NAME and index % 4 == 0:
            plans += plan_orders(generator, shop, list(network.second_products.values()), now, end)
    for plan in sorted(plans, key=lambda plan: plan.booked_at):
        with time_machine.travel(plan.booked_at, tick=False) as clock:
            order_id = place_planned_order(network, plan)
            advance_order(network, plan, order_id, clock, now)


def plan_orders(
    generator: random.Random, shop: DemoShop, products: list[Product], now: datetime, end: datetime
) -> list[PlannedOrder]:
    interval_days = generator.choice([7, 10, 14, 14, 21])
    basket = {
        product.id: max(2, round(generator.uniform(400_00, 1200_00) / product.base_price))
        for product in [products[0], *generator.sample(products[1:], generator.randint(4, 7))]
    }
    plans = []
    booked_at = now - timedelta(days=HISTORY_DAYS - generator.uniform(0, interval_days))
    while booked_at < end:
        product_ids = generator.sample(list(basket), round(len(basket) * generator.uniform(0.6, 1)))
        quantities = {
            product_id: max(1, round(basket[product_id] * generator.uniform(0.8, 1.2)))
            for product_id in product_ids
        }
        plans.append(PlannedOrder(move_into_business_hours(booked_at), shop, quantities))
        booked_at += timedelta(days=interval_days + generator.uniform(-1.5, 1.5))
    return [plan for plan in plans if plan.booked_at < now]


def book_on_visit(plan: PlannedOrder, routes: list[DemoRoute], now: datetime) -> PlannedOrder:
    sales, booked_at = find_sales_booking(routes, plan.shop, plan.booked_at)
    is_past_visit = booked_at < now - timedelta(days=1)
    return replace(plan, booked_at=booked_at, sales=sales) if is_past_visit else plan


def move_into_business_hours(instant: datetime) -> datetime:
    """Map the UTC hour to the range 09:30 to 18:30 in India."""
    return instant.replace(hour=4 + instant.hour * 9 // 24)


def place_planned_order(network: DemoNetwork, plan: PlannedOrder) -> UUID:
    body = OrderCreate(
        client_id=uuid4(),
        distributor_id=network.distributors[plan.shop.distributor_name].org_id,
        retailer_id=plan.shop.retailer.id,
        lines=[OrderLineCreate(product_id=key, qty=qty) for key, qty in plan.quantities.items()],
    )
    return place_order(network.session, plan.placer, body).id


def advance_order(
    network: DemoNetwork,
    plan: PlannedOrder,
    order_id: UUID,
    clock: time_machine.Traveller,
    now: datetime,
) -> None:
    """Take the order as far as its age allows."""
    session, age = network.session, now - plan.booked_at
    distributor = network.distributors[plan.shop.distributor_name]
    outcome = network.generator.random()
    if age < timedelta(hours=36):
        return
    clock.shift(timedelta(minutes=50))
    if outcome < 0.02:
        service.cancel_order(session, plan.placer, order_id)
    elif outcome < 0.05:
        service.reject_order(session, distributor, order_id, reason="An earlier bill is unpaid")
    else:
        service.accept_order(session, distributor, order_id)
        if age > timedelta(days=3):
            clock.shift(timedelta(hours=22))
            service.dispatch_order(session, distributor, order_id)

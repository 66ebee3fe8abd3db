"""Ninety days of orders. Each shop has its own basket, quantities and reorder interval."""

import random
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import time_machine

from dev.demo.fulfilment import DemoFulfilment, Step
from dev.demo.network import SHARED_DISTRIBUTOR_NAME, DemoNetwork, DemoShop
from dev.demo.routes import DemoRoute, find_sales_booking
from dev.demo.trends import calculate_demand_factor
from shelfway.catalog.models import Product
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.placement import OrderRequest, place_orders
from shelfway.orders.schemas import OrderCreate, OrderLineCreate

HISTORY_DAYS = 90
MAX_STEP_DURATION = timedelta(hours=6)
BACKFILL_AGE = timedelta(days=5)

DISPATCH_STEPS = [Step.ACCEPT, Step.DISPATCH]
# The shared distributor's open work: (order count, oldest age in hours, steps so far).
OPEN_ORDER_GROUPS = [
    (8, 24, [*DISPATCH_STEPS, Step.ASSIGN]),
    (3, 22, [*DISPATCH_STEPS, Step.ASSIGN_SECOND_EXECUTIVE, Step.START]),
    (1, 26, [*DISPATCH_STEPS, Step.ASSIGN, Step.FAIL]),
    (3, 20, DISPATCH_STEPS),
    (3, 6, [Step.ACCEPT]),
    (5, 2, []),
]


@dataclass(frozen=True)
class PlannedOrder:
    booked_at: datetime
    shop: DemoShop
    quantities: dict[UUID, int]
    sales: ActiveMembership | None = None
    # None lets the order's age decide.
    steps: list[Step] | None = None

    @property
    def placer(self) -> ActiveMembership:
        return self.sales or self.shop.owner


def seed_orders(network: DemoNetwork, routes: list[DemoRoute], now: datetime) -> None:
    generator = network.generator
    plans = []
    for index, shop in enumerate(network.shops):
        if has_never_ordered(index):
            continue
        end = now - timedelta(days=35 if has_stopped_ordering(index) else 0)
        shop_plans = plan_orders(generator, shop, list(network.products.values()), now, end)
        # One shop in five orders for itself; a sales executive books for the others.
        plans += [book_on_visit(plan, routes, now) if index % 5 else plan for plan in shop_plans]
        if shop.distributor_name == SHARED_DISTRIBUTOR_NAME and index % 4 == 0:
            plans += plan_orders(generator, shop, list(network.second_products.values()), now, end)
    fulfilment = DemoFulfilment(network)
    plans += plan_current_orders(network, now)
    backfilled_shops = {}
    for plan in sorted(plans, key=lambda plan: plan.booked_at):
        with time_machine.travel(plan.booked_at, tick=False) as clock:
            order_id = place_planned_order(network, plan)
            age = now - plan.booked_at
            steps = choose_steps(generator, age) if plan.steps is None else plan.steps
            if Step.DELIVER in steps and age > BACKFILL_AGE:
                backfilled_shops[order_id] = plan.shop
                continue
            for step in steps:
                clock.shift(min(age / (len(steps) + 1), MAX_STEP_DURATION))
                fulfilment.perform_step(step, order_id, shop=plan.shop, placer=plan.placer)
    fulfilment.backfill_deliveries(backfilled_shops, step_duration=MAX_STEP_DURATION)


def plan_orders(
    generator: random.Random, shop: DemoShop, products: list[Product], now: datetime, end: datetime
) -> list[PlannedOrder]:
    interval_days = generator.choice([7, 10, 14, 14, 21])
    basket = {
        product.id: choose_quantity(generator, product)
        for product in [products[0], *generator.sample(products[1:], generator.randint(4, 7))]
    }
    names = {product.id: product.name for product in products}
    plans = []
    booked_at = now - timedelta(days=HISTORY_DAYS - generator.uniform(0, interval_days))
    while booked_at < end:
        product_ids = generator.sample(list(basket), round(len(basket) * generator.uniform(0.6, 1)))
        quantities = {}
        for product_id in product_ids:
            factor = calculate_demand_factor(shop.area_name, names[product_id], now - booked_at)
            qty = basket[product_id] * factor * generator.uniform(0.8, 1.2)
            quantities[product_id] = max(1, round(qty))
        plans.append(PlannedOrder(move_into_business_hours(booked_at), shop, quantities))
        booked_at += timedelta(days=interval_days + generator.uniform(-1.5, 1.5))
    return [plan for plan in plans if plan.booked_at < now]


def book_on_visit(plan: PlannedOrder, routes: list[DemoRoute], now: datetime) -> PlannedOrder:
    sales, booked_at = find_sales_booking(routes, plan.shop, plan.booked_at)
    is_past_visit = booked_at < now - timedelta(days=1)
    return replace(plan, booked_at=booked_at, sales=sales) if is_past_visit else plan


def choose_quantity(generator: random.Random, product: Product) -> int:
    return max(2, round(generator.uniform(400_00, 1200_00) / product.base_price))


def has_never_ordered(shop_index: int) -> bool:
    return shop_index % 11 == 10


def has_stopped_ordering(shop_index: int) -> bool:
    return shop_index % 13 == 7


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
    [placement] = place_orders(network.session, [OrderRequest(plan.placer, body)])
    return placement.order.id


def plan_current_orders(network: DemoNetwork, now: datetime) -> list[PlannedOrder]:
    """Plan relative to `now`, so that there is work at any hour of any weekday."""
    generator = network.generator
    products = list(network.products.values())
    shops = (
        shop
        for index, shop in enumerate(network.shops)
        if shop.distributor_name == SHARED_DISTRIBUTOR_NAME
        and not (has_never_ordered(index) or has_stopped_ordering(index))
    )
    plans = []
    for order_count, age_hours, steps in OPEN_ORDER_GROUPS:
        for index in range(order_count):
            quantities = {
                product.id: choose_quantity(generator, product)
                for product in [
                    products[0],
                    *generator.sample(products[1:], generator.randint(2, 4)),
                ]
            }
            age = timedelta(hours=age_hours) * 0.8**index
            plans.append(PlannedOrder(now - age, next(shops), quantities, steps=steps))
    return plans


def choose_steps(generator: random.Random, age: timedelta) -> list[Step]:
    """Take an order as far as its age allows."""
    outcome = generator.random()
    if age < timedelta(hours=30):
        return []
    if outcome < 0.05:
        return [Step.CANCEL if outcome < 0.02 else Step.REJECT]
    if age < timedelta(hours=48):
        return [Step.ACCEPT]
    return [*DISPATCH_STEPS, Step.ASSIGN, Step.DELIVER]

"""Thirty days of field work on the demo routes, with trails for the last two."""

from datetime import date, datetime, timedelta
from itertools import pairwise
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.demo.network import TIME_ZONE, DemoNetwork, DemoShop
from dev.demo.routes import STOP_INTERVAL, DemoRoute
from shelfway.companies.models import Company
from shelfway.core.clock import get_local_date
from shelfway.orders.models import Order, OrderChannel
from shelfway.orders.placement import OrderRequest, place_orders
from shelfway.orders.schemas import OrderCreate, OrderLineCreate
from shelfway.tracking.pings import store_pings
from shelfway.tracking.schemas import Ping
from shelfway.visits import schemas, service
from shelfway.visits.jobs import record_company_stops

HISTORY_DAYS = 30
TRAIL_DAYS = 2
# The first sales login has most of today's route still to do.
COMPLETED_STOP_COUNT_TODAY = 3
VISIT_DURATION = timedelta(minutes=11)
PING_INTERVAL = timedelta(minutes=5)
NO_ORDER_REASONS = ["Enough stock", "Enough stock", "Owner away", "Payment due"]


def seed_visits(network: DemoNetwork, routes: list[DemoRoute], now: datetime) -> None:
    session, today = network.session, get_local_date(now, TIME_ZONE)
    company = session.get_one(Company, network.admin.org_id)
    booked_stops = set(
        session.execute(
            select(Order.retailer_id, Order.order_date).filter_by(channel=OrderChannel.SALES)
        ).all()
    )
    for age_days in reversed(range(HISTORY_DAYS)):
        work_date = today - timedelta(days=age_days)
        record_company_stops(session, company, work_date)
        for route in routes:
            shops = list_reached_shops(network, route, work_date, now)
            if not shops:
                continue
            if work_date == today:
                for shop in shops[:2]:
                    book_order(network, route, shop, today)
                    booked_stops.add((shop.retailer.id, today))
            record_workday(network, route, shops, work_date, booked_stops)
            if age_days < TRAIL_DAYS:
                store_pings(session, route.sales, build_trail(route, shops, work_date))


def list_reached_shops(
    network: DemoNetwork, route: DemoRoute, work_date: date, now: datetime
) -> list[DemoShop]:
    if work_date.isoweekday() not in route.record.weekdays:
        return []
    shops = [
        shop
        for shop in route.shops
        if route.get_arrival_time(shop, work_date) + STOP_INTERVAL < now
    ]
    if route.sales == network.sales and work_date == get_local_date(now, TIME_ZONE):
        return shops[:COMPLETED_STOP_COUNT_TODAY]
    return shops


def book_order(network: DemoNetwork, route: DemoRoute, shop: DemoShop, work_date: date) -> None:
    products = network.generator.sample(list(network.products.values()), 4)
    body = OrderCreate(
        client_id=uuid4(),
        distributor_id=network.distributors[shop.distributor_name].org_id,
        retailer_id=shop.retailer.id,
        lines=[OrderLineCreate(product_id=product.id, qty=6) for product in products],
        booked_at=route.get_arrival_time(shop, work_date) + timedelta(minutes=5),
    )
    place_orders(network.session, [OrderRequest(route.sales, body)])


def record_workday(
    network: DemoNetwork,
    route: DemoRoute,
    shops: list[DemoShop],
    work_date: date,
    booked_stops: set[tuple[UUID, date]],
) -> None:
    session, arrivals = network.session, [route.get_arrival_time(shop, work_date) for shop in shops]
    start = schemas.WorkdayCreate(client_id=uuid4(), started_at=arrivals[0] - STOP_INTERVAL)
    service.start_workday(session, route.sales, start)
    for shop, arrival in zip(shops, arrivals, strict=True):
        has_order = (shop.retailer.id, work_date) in booked_stops
        if has_order or network.generator.random() < 0.85:
            record_visit(network, route, shop, arrival, has_order=has_order)
        else:
            skip = schemas.SkipCreate(
                client_id=uuid4(),
                retailer_id=shop.retailer.id,
                skipped_at=arrival,
                reason="Out of time",
            )
            service.skip_stop(session, route.sales, skip)
    if shops == route.shops:
        end = schemas.WorkdayEndCreate(
            client_id=uuid4(),
            workday_client_id=start.client_id,
            ended_at=arrivals[-1] + STOP_INTERVAL,
        )
        service.end_workday(session, route.sales, end)


def record_visit(
    network: DemoNetwork, route: DemoRoute, shop: DemoShop, arrival: datetime, *, has_order: bool
) -> None:
    generator = network.generator
    is_far = generator.random() < 0.1
    lat_offset = generator.uniform(0.002, 0.006) if is_far else generator.uniform(0, 0.0006)
    visit = schemas.VisitCreate(
        client_id=uuid4(),
        retailer_id=shop.retailer.id,
        check_in_at=arrival,
        check_in_lat=shop.retailer.lat + lat_offset,
        check_in_lng=shop.retailer.lng,
        location_mocked=generator.random() < 0.02,
    )
    service.check_in(network.session, route.sales, visit)
    outcome = "ordered" if has_order else generator.choices(["no_order", "closed"], [9, 1])[0]
    check_out = schemas.CheckOutCreate(
        client_id=uuid4(),
        visit_client_id=visit.client_id,
        check_out_at=arrival + VISIT_DURATION,
        outcome=outcome,
        reason=generator.choice(NO_ORDER_REASONS) if outcome == "no_order" else None,
    )
    service.check_out(network.session, route.sales, check_out)


def build_trail(route: DemoRoute, shops: list[DemoShop], work_date: date) -> list[Ping]:
    """Stay at each shop for three pings, and then move toward the next for two."""
    pings = []
    for shop, next_shop in pairwise([*shops, shops[-1]]):
        start, end = shop.retailer, next_shop.retailer
        for index, progress in enumerate([0, 0, 0, 0.35, 0.7]):
            ping = Ping(
                at=route.get_arrival_time(shop, work_date) + index * PING_INTERVAL,
                lat=start.lat + (end.lat - start.lat) * progress,
                lng=start.lng + (end.lng - start.lng) * progress,
                accuracy_m=8,
                activity="travel" if progress else "visit",
            )
            pings.append(ping)
    return pings

"""Weekly routes for two sales executives, and the time at which each stop is visited."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from dev.demo.network import AREAS, TIME_ZONE, DemoNetwork, DemoShop
from shelfway.core.clock import get_day_start, get_local_date
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.sales_routes.models import SalesRoute
from shelfway.sales_routes.optimization import optimize_stops
from shelfway.sales_routes.schemas import RouteCreate
from shelfway.sales_routes.service import create_route

MAIN_STOP_COUNT = 14
MAIN_WEEKDAYS = {
    "Market Road": [1, 7],
    "Lake View": [2],
    "Station Quarter": [3],
    "East Market": [4],
    "Mill Town": [5],
    "South End": [6],
}
# The second executive takes the remaining shops of two neighbouring areas a day.
SECOND_WEEKDAYS = {
    ("Market Road", "Lake View"): [2],
    ("East Market", "Mill Town"): [1, 7],
    ("Station Quarter", "South End"): [4],
}
FIRST_STOP_TIME = timedelta(hours=9, minutes=40)
STOP_INTERVAL = timedelta(minutes=25)


@dataclass(frozen=True)
class DemoRoute:
    record: SalesRoute
    sales: ActiveMembership
    shops: list[DemoShop]

    def get_arrival_time(self, shop: DemoShop, work_date: date) -> datetime:
        offset = FIRST_STOP_TIME + self.shops.index(shop) * STOP_INTERVAL
        return get_day_start(work_date, TIME_ZONE) + offset


def seed_routes(network: DemoNetwork) -> list[DemoRoute]:
    second_sales = network.add_member(network.admin, Role.SALES, "sales2", "Sunfield Sales 2")
    shops_by_area = {
        area: [shop for shop in network.shops if shop.area_name == area] for area in AREAS
    }
    routes = []
    for area, weekdays in MAIN_WEEKDAYS.items():
        shops = sort_into_tour(shops_by_area[area][:MAIN_STOP_COUNT])
        routes.append(add_route(network, f"{area} route", network.sales, weekdays, shops))
    for areas, weekdays in SECOND_WEEKDAYS.items():
        shops = [
            shop for area in areas for shop in sort_into_tour(shops_by_area[area][MAIN_STOP_COUNT:])
        ]
        routes.append(add_route(network, " and ".join(areas), second_sales, weekdays, shops))
    return routes


def sort_into_tour(shops: list[DemoShop]) -> list[DemoShop]:
    shops_by_id = {shop.retailer.id: shop for shop in shops}
    pins = {shop.retailer.id: (shop.retailer.lat, shop.retailer.lng) for shop in shops}
    return [shops_by_id[retailer_id] for retailer_id in optimize_stops(pins).retailer_ids]


def add_route(
    network: DemoNetwork,
    name: str,
    sales: ActiveMembership,
    weekdays: list[int],
    shops: list[DemoShop],
) -> DemoRoute:
    body = RouteCreate(
        name=name,
        area_id=network.area_ids[shops[0].area_name],
        sales_user_id=sales.user_id,
        weekdays=weekdays,
        retailer_ids=[shop.retailer.id for shop in shops],
    )
    return DemoRoute(create_route(network.session, network.admin, body), sales, shops)


def find_sales_booking(
    routes: list[DemoRoute], shop: DemoShop, near_time: datetime
) -> tuple[ActiveMembership, datetime]:
    """Return the shop's sales executive and a time during the visit nearest to `near_time`."""
    route = next(route for route in routes if shop in route.shops)
    near_date = get_local_date(near_time, TIME_ZONE)
    dates = [near_date + timedelta(days=offset) for offset in (0, -1, 1, -2, 2, -3, 3)]
    work_date = next(day for day in dates if day.isoweekday() in route.record.weekdays)
    return route.sales, route.get_arrival_time(shop, work_date) + timedelta(minutes=5)

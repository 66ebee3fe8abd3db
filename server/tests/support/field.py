from dataclasses import dataclass
from uuid import uuid4

from tests.support.actors import Actor
from tests.support.network import Network

# A Monday, at 10:00 in Asia/Kolkata.
MONDAY_MORNING = "2027-01-04T04:30:00Z"


@dataclass(frozen=True)
class SalesTeam:
    """One sales executive whose Monday route has the network's shop, at 12.9716, 77.5946."""

    network: Network
    sales: Actor
    route_id: str

    @property
    def retailer_id(self):
        return self.network.retailer.org_id

    def build_visit(self, **overrides):
        return {
            "clientId": str(uuid4()),
            "retailerId": self.retailer_id,
            "checkInAt": MONDAY_MORNING,
            "checkInLat": 12.9716,
            "checkInLng": 77.5946,
        } | overrides

    def check_in(self, **overrides):
        return self.sales.create("/visits", self.build_visit(**overrides))

    def start_workday(self, started_at=MONDAY_MORNING):
        return self.sales.create("/workdays", {"clientId": str(uuid4()), "startedAt": started_at})


def create_sales_team(network):
    sales = network.api.add_member(network.admin, "sales")
    return SalesTeam(network, sales, network.add_route(sales)["id"])


def build_check_out(visit, **overrides):
    return {
        "clientId": str(uuid4()),
        "visitClientId": visit["clientId"],
        "checkOutAt": "2027-01-04T04:40:00Z",
        "outcome": "ordered",
    } | overrides


def build_survey(**overrides):
    return {
        "clientId": str(uuid4()),
        "shopName": "Green Basket",
        "lat": 12.97,
        "lng": 77.59,
        "category": "grocery",
        "brandsPresent": ["Sunfield", "Goldrop"],
    } | overrides

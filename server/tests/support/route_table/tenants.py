from dataclasses import dataclass

from tests.support.actors import Actor
from tests.support.network import Network


@dataclass(frozen=True)
class Tenant(Network):
    """A network with a member of every role. The sales executive's route has the shop."""

    sales: Actor
    scout: Actor
    delivery: Actor
    route_id: str


def create_tenant(network):
    api, admin = network.api, network.admin
    sales = api.add_member(admin, "sales")
    # The first order links a shop that another company created.
    network.place_order()
    route = {
        "name": "Market Road",
        "salesUserId": sales.user_id,
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "retailerIds": [network.retailer.org_id],
    }
    return Tenant(
        **vars(network),
        sales=sales,
        scout=api.add_member(admin, "scout"),
        delivery=api.add_member(network.distributor, "delivery"),
        route_id=admin.create("/routes", route)["id"],
    )

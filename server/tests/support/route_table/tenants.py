from dataclasses import dataclass, fields

from tests.support.actors import Actor
from tests.support.deliveries import create_assigned_order
from tests.support.network import Network


@dataclass(frozen=True)
class Tenant(Network):
    """A network with a member of every role. The shop is on a route and a delivery run."""

    sales: Actor
    scout: Actor
    delivery: Actor
    route_id: str


def create_tenant(network):
    api, admin = network.api, network.admin
    sales = api.add_member(admin, "sales")
    delivery = api.add_member(network.distributor, "delivery")
    # Also links a shop that another company created.
    create_assigned_order(network, delivery)
    return Tenant(
        **{field.name: getattr(network, field.name) for field in fields(Network)},
        sales=sales,
        scout=api.add_member(admin, "scout"),
        delivery=delivery,
        route_id=network.add_route(sales, weekdays=[1, 2, 3, 4, 5, 6, 7])["id"],
    )

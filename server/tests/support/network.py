from dataclasses import dataclass, replace
from uuid import uuid4

from tests.support.actors import Actor, Api, expect_json
from tests.support.bodies import build_product, build_retailer, build_route, build_scheme


@dataclass(frozen=True)
class Network:
    """One company with one distributor, one shop and one product: P-01 at 120.00."""

    api: Api
    admin: Actor
    distributor: Actor
    retailer: Actor
    product_id: str

    def add_product(self, **overrides):
        return self.admin.create("/products", build_product(**overrides))

    def add_scheme(self, **overrides):
        return self.admin.create("/schemes", build_scheme(self.product_id, **overrides))

    def add_retailer(self, **overrides):
        """Return the network as seen from a new shop of its distributor."""
        body = build_retailer(distributorIds=[self.distributor.org_id]) | overrides
        retailer_id = self.admin.create("/retailers", body)["id"]
        return replace(self, retailer=self.api.add_member(self.admin, "retailer", retailer_id))

    def add_route(self, sales, **overrides):
        body = build_route(sales.user_id, [self.retailer.org_id], **overrides)
        return self.admin.create("/routes", body)

    def build_order(self, qty=5, **overrides):
        return {
            "clientId": str(uuid4()),
            "distributorId": self.distributor.org_id,
            "retailerId": self.retailer.org_id,
            "lines": [{"productId": self.product_id, "qty": qty}],
        } | overrides

    def place_order(self, qty=5, **overrides):
        return self.retailer.create("/orders", self.build_order(qty, **overrides))

    def add_competitor(self, **overrides):
        """Return the network of a second company that shares the distributor and the shop."""
        admin = self.api.create_admin(**{"name": "Brightline Home Care"} | overrides)
        code = self.distributor.create("/distributors/link-codes")["code"]
        admin.create("/distributors/links", {"code": code})
        product = admin.create("/products", build_product(name="Floor Cleaner", basePrice="200"))
        return Network(self.api, admin, self.distributor, self.retailer, product["id"])

    def advance_order(self, order, *actions):
        for action in actions:
            order = expect_json(self.distributor.post(f"/orders/{order['id']}/{action}"))
        return order


def create_network(api):
    admin = api.create_admin()
    distributor_id = admin.create("/distributors", {"name": "Metro Traders"})["id"]
    retailer_id = admin.create("/retailers", build_retailer(distributorIds=[distributor_id]))["id"]
    return Network(
        api=api,
        admin=admin,
        distributor=api.add_member(admin, "distributor", distributor_id),
        retailer=api.add_member(admin, "retailer", retailer_id),
        product_id=admin.create("/products", build_product(sku="P-01"))["id"],
    )

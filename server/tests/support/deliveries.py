from uuid import uuid4

from tests.support.actors import expect_json


def add_executive(network):
    return network.api.add_member(network.distributor, "delivery")


def post_assignment(network, order, executive):
    body = {"deliveryUserId": executive.user_id}
    return network.distributor.post(f"/orders/{order['id']}/assign", body)


def create_assigned_order(network, executive, qty=10, **overrides):
    """Return a new order that is dispatched and assigned to `executive`."""
    order = network.advance_order(network.place_order(qty, **overrides), "accept", "dispatch")
    return expect_json(post_assignment(network, order, executive))


def build_delivery(order, delivered_qty=None, **overrides):
    """Return the body that delivers `delivered_qty` of each line, or by default all of it."""
    lines = [
        {
            "productId": line["productId"],
            "deliveredQty": line["qty"] if delivered_qty is None else delivered_qty,
        }
        for line in order["lines"]
    ]
    return {
        "clientId": str(uuid4()),
        "orderId": order["id"],
        "lines": lines,
        "receivedBy": "Shop owner",
        "lat": 12.9716,
        "lng": 77.5946,
    } | overrides


def build_failed_attempt(order, **overrides):
    return {"clientId": str(uuid4()), "orderId": order["id"], "reason": "Shop closed"} | overrides


def get_order(actor, order):
    return expect_json(actor.get(f"/orders/{order['id']}"))

"""Every pair of status and action, for each role. The rules are restated here as literals."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.deliveries import (
    add_executive,
    build_delivery,
    build_failed_attempt,
    get_order,
)
from tests.support.field import create_sales_team

STEPS_BY_STATUS = {
    "submitted": [],
    "rejected": ["reject"],
    "cancelled": ["cancel"],
    "accepted": ["accept", "assign"],
    "dispatched": ["accept", "assign", "dispatch"],
    "delivered": ["accept", "assign", "dispatch", "deliver"],
    "partially_delivered": ["accept", "assign", "dispatch", "deliver short"],
}
# Action: the roles that may request it.
PERMITTED_ROLES = {
    "accept": {"distributor"},
    "reject": {"distributor"},
    "edit": {"distributor"},
    "dispatch": {"distributor"},
    "assign": {"distributor"},
    "cancel": {"retailer", "sales"},
    "deliver": {"delivery"},
    "deliver short": {"delivery"},
    "fail": {"delivery"},
}
# (status, action): the status afterwards.
TRANSITIONS = {
    ("submitted", "accept"): "accepted",
    ("submitted", "reject"): "rejected",
    ("submitted", "cancel"): "cancelled",
    ("submitted", "edit"): "submitted",
    ("accepted", "edit"): "accepted",
    ("accepted", "assign"): "accepted",
    ("accepted", "dispatch"): "dispatched",
    ("dispatched", "assign"): "dispatched",
    ("dispatched", "fail"): "dispatched",
    ("dispatched", "deliver"): "delivered",
    ("dispatched", "deliver short"): "partially_delivered",
}
ROLES = ["admin", "sales", "scout", "distributor", "delivery", "retailer"]


class Scenario:
    """One order in `status`. `role` is the placer if it is "sales"; otherwise the shop is."""

    def __init__(self, network, status, role):
        self.network = network
        self.executive = add_executive(network)
        self.actor = self.create_actor(role)
        placer = self.actor if role == "sales" else network.retailer
        self.order = placer.create("/orders", network.build_order(qty=10))
        step_actors = {"cancel": placer, "deliver": self.executive, "deliver short": self.executive}
        for step in STEPS_BY_STATUS[status]:
            assert self.request_action(step, step_actors.get(step, network.distributor)).is_success

    def create_actor(self, role):
        match role:
            case "delivery":
                return self.executive
            case "scout":
                return self.network.api.add_member(self.network.admin, role)
            case "sales":
                return create_sales_team(self.network).sales
        return getattr(self.network, role)

    def request_action(self, action, actor):
        order, path = self.order, f"/orders/{self.order['id']}"
        match action:
            case "reject":
                return actor.post(f"{path}/reject", {"reason": "Unpaid bill"})
            case "edit":
                lines = [{"productId": self.network.product_id, "qty": 9}]
                return actor.patch(f"{path}/lines", {"lines": lines})
            case "assign":
                return actor.post(f"{path}/assign", {"deliveryUserId": self.executive.user_id})
            case "deliver":
                return actor.post("/deliveries", build_delivery(order))
            case "deliver short":
                return actor.post("/deliveries", build_delivery(order, 8, shortReason="Damaged"))
            case "fail":
                return actor.post("/deliveries/failed-attempts", build_failed_attempt(order))
        return actor.post(f"{path}/{action}")

    def read_order(self):
        return get_order(self.network.distributor, self.order)


def get_expected_refusal(status, action, role):
    """Return the status code of the refusal, or None for a legal request."""
    if role not in PERMITTED_ROLES[action]:
        return 403
    if role == "delivery" and "assign" not in STEPS_BY_STATUS[status]:
        return 404
    return None if (status, action) in TRANSITIONS else 409


@pytest.mark.parametrize(
    ("status", "action", "role"),
    [(*pair, role) for pair in TRANSITIONS for role in sorted(PERMITTED_ROLES[pair[1]])],
)
def test_legal_action_gives_the_next_status(network, status, action, role):
    scenario = Scenario(network, status, role)

    response = scenario.request_action(action, scenario.actor)

    assert response.is_success, response.text
    assert scenario.read_order()["status"] == TRANSITIONS[status, action]


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("status", STEPS_BY_STATUS)
def test_every_illegal_action_is_refused_and_changes_nothing(network, status, role):
    scenario = Scenario(network, status, role)
    order_before = scenario.read_order()
    expected_codes = {
        action: code
        for action in PERMITTED_ROLES
        if (code := get_expected_refusal(status, action, role))
    }

    codes = {
        action: scenario.request_action(action, scenario.actor).status_code
        for action in expected_codes
    }

    assert codes == expected_codes
    assert scenario.read_order() == order_before


def test_one_of_a_raced_acceptance_and_cancellation_gets_409(network):
    path = f"/orders/{network.place_order()['id']}"

    with ThreadPoolExecutor() as pool:
        requests = [
            pool.submit(network.distributor.post, f"{path}/accept"),
            pool.submit(network.retailer.post, f"{path}/cancel"),
        ]

    assert sorted(request.result().status_code for request in requests) == [200, 409]

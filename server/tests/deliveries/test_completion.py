from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.support.actors import expect_json
from tests.support.deliveries import (
    add_executive,
    build_delivery,
    build_failed_attempt,
    create_assigned_order,
    get_order,
    post_assignment,
)


@pytest.fixture
def order_with_free_units(network, executive):
    """Twenty-five units under buy 10, get 1."""
    network.add_scheme(type="bxgy", minQty=10, freeQty=1)
    return create_assigned_order(network, executive, qty=25)


def build_free_unit_delivery(order, qty, free_qty):
    line = {"productId": order["lines"][0]["productId"], "deliveredQty": qty}
    return build_delivery(order, lines=[line | {"deliveredFreeQty": free_qty}])


def test_whole_delivery_marks_the_order_delivered(network, executive, order):
    executive.create("/deliveries", build_delivery(order))

    order = get_order(network.retailer, order)

    assert (order["status"], order["deliveredNet"]) == ("delivered", "1200.00")


def test_delivering_more_than_the_quantity_is_refused(executive, order):
    error = expect_json(executive.post("/deliveries", build_delivery(order, 20)), 422)

    assert error["message"] == "You can deliver at most 10 of Sunflower Oil 1 L"


@pytest.mark.parametrize("reason", [None, "", "  "])
def test_short_delivery_without_a_reason_is_refused(executive, order, reason):
    response = executive.post("/deliveries", build_delivery(order, 8, shortReason=reason))

    assert expect_json(response, 422)["fields"] == {
        "shortReason": "Choose a reason to complete this delivery"
    }


def test_refused_delivery_changes_nothing(network, executive, order):
    executive.post("/deliveries", build_delivery(order, 8))

    assert get_order(network.distributor, order) == order


def test_short_delivery_prorates_the_net(network, executive):
    network.add_scheme(value="10")
    order = create_assigned_order(network, executive, qty=10)

    executive.create("/deliveries", build_delivery(order, 8, shortReason="Damaged"))

    order = get_order(network.retailer, order)
    assert order["status"] == "partially_delivered"
    assert (order["deliveredNet"], order["net"]) == ("864.00", "1080.00")


def test_final_refusal_is_a_delivery_of_zero_units(executive, order):
    delivery = executive.create("/deliveries", build_delivery(order, 0, shortReason="Refused"))

    assert (delivery["orderStatus"], delivery["deliveredQty"]) == ("partially_delivered", 0)


def test_free_units_default_to_those_earned(executive, order_with_free_units):
    body = build_delivery(order_with_free_units, 19, shortReason="Missing")

    executive.create("/deliveries", body)

    assert get_order(executive, order_with_free_units)["lines"][0]["deliveredFreeQty"] == 1


def test_lowered_free_units_need_a_reason(executive, order_with_free_units):
    response = executive.post("/deliveries", build_free_unit_delivery(order_with_free_units, 25, 1))

    assert expect_json(response, 422)["code"] == "short_reason_required"


def test_free_units_above_those_earned_are_refused(executive, order_with_free_units):
    response = executive.post("/deliveries", build_free_unit_delivery(order_with_free_units, 19, 2))

    assert expect_json(response, 422)["code"] == "free_units_exceeded"


def place_two_line_order(network):
    product_ids = [network.product_id, network.add_product()["id"]]
    return network.place_order(lines=[{"productId": id_, "qty": 5} for id_ in product_ids])


def test_omitted_line_is_refused(network, executive):
    order = network.advance_order(place_two_line_order(network), "accept", "dispatch")
    post_assignment(network, order, executive)
    body = build_delivery(order | {"lines": order["lines"][:1]})

    assert expect_json(executive.post("/deliveries", body), 422)["code"] == "incomplete_delivery"


def test_line_that_the_distributor_removed_is_no_shortfall(network, executive):
    order = place_two_line_order(network)
    removal = {"lines": [{"productId": network.product_id, "qty": 0}]}
    network.distributor.patch(f"/orders/{order['id']}/lines", removal)
    post_assignment(network, network.advance_order(order, "accept", "dispatch"), executive)

    delivery = executive.create(
        "/deliveries", build_delivery(order | {"lines": order["lines"][1:]})
    )

    assert delivery["orderStatus"] == "delivered"


def test_repeated_line_is_refused(executive, order):
    body = build_delivery(order | {"lines": order["lines"] * 2})

    assert expect_json(executive.post("/deliveries", body), 422)["code"] == "incomplete_delivery"


def test_product_outside_the_order_returns_404(executive, order):
    body = build_delivery(order, lines=[{"productId": str(uuid4()), "deliveredQty": 1}])

    assert executive.post("/deliveries", body).status_code == 404


def test_replay_returns_the_original_delivery(executive, order):
    body = build_delivery(order)
    delivery = executive.create("/deliveries", body)

    assert expect_json(executive.post("/deliveries", body)) == delivery


def test_one_of_two_raced_completions_gets_409(executive, order):
    bodies = [build_delivery(order), build_delivery(order)]

    with ThreadPoolExecutor() as pool:
        responses = list(pool.map(lambda body: executive.post("/deliveries", body), bodies))

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_completion_after_a_reassignment_returns_409(network, executive, order):
    post_assignment(network, order, add_executive(network))

    assert executive.post("/deliveries", build_delivery(order)).status_code == 409


def test_completion_by_another_executive_returns_404(network, order):
    assert add_executive(network).post("/deliveries", build_delivery(order)).status_code == 404


def test_offline_completion_keeps_its_time(executive, order):
    delivered_at = datetime.fromisoformat(order["createdAt"]) + timedelta(hours=1)
    body = build_delivery(order, deliveredAt=delivered_at.isoformat())

    with time_machine.travel(delivered_at + timedelta(hours=3)):
        delivery = executive.create("/deliveries", body)

    assert datetime.fromisoformat(delivery["deliveredAt"]) == delivered_at


def test_completion_resent_after_a_reassignment_keeps_its_time(network, executive, order):
    delivered_at = datetime.fromisoformat(order["createdAt"]) + timedelta(hours=1)
    body = build_delivery(order, deliveredAt=delivered_at.isoformat())
    post_assignment(network, order, add_executive(network))

    with time_machine.travel(delivered_at + timedelta(hours=3)):
        post_assignment(network, order, executive)
        delivery = executive.create("/deliveries", body)

    assert datetime.fromisoformat(delivery["deliveredAt"]) == delivered_at


@pytest.mark.parametrize("delivered_at", ["2001-01-01T00:00:00Z", "2199-01-01T00:00:00Z"])
def test_impossible_time_is_replaced_by_the_time_of_receipt(executive, order, delivered_at):
    received_at = datetime.fromisoformat(order["createdAt"]).replace(microsecond=0) + timedelta(
        hours=1
    )

    with time_machine.travel(received_at, tick=False):
        delivery = executive.create("/deliveries", build_delivery(order, deliveredAt=delivered_at))

    assert datetime.fromisoformat(delivery["deliveredAt"]) == received_at


@pytest.mark.parametrize("reader", ["retailer", "distributor", "admin"])
def test_order_detail_includes_the_proof(network, executive, order, reader):
    executive.create("/deliveries", build_delivery(order, 8, shortReason="Damaged"))

    [proof] = get_order(getattr(network, reader), order)["deliveries"]

    assert (proof["receivedBy"], proof["shortReason"]) == ("Shop owner", "Damaged")
    assert (proof["lat"], proof["lng"]) == (12.9716, 77.5946)


def test_failed_attempt_needs_a_reason(executive, order):
    response = executive.post("/deliveries/failed-attempts", build_failed_attempt(order, reason=""))

    assert expect_json(response, 422)["fields"] == {"reason": "This field is required"}


def test_failed_attempt_leaves_the_order_dispatched_and_unassigned(network, executive, order):
    executive.create("/deliveries/failed-attempts", build_failed_attempt(order))

    order = get_order(network.distributor, order)

    assert (order["status"], order["deliveryUserId"]) == ("dispatched", None)


def test_replayed_failed_attempt_does_not_end_the_next_assignment(network, executive, order):
    body = build_failed_attempt(order)
    executive.create("/deliveries/failed-attempts", body)
    post_assignment(network, order, executive)

    expect_json(executive.post("/deliveries/failed-attempts", body))

    deliveries = get_order(network.distributor, order)["deliveries"]
    assert [delivery["status"] for delivery in deliveries] == ["failed", "assigned"]

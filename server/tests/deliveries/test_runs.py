from datetime import UTC, datetime, timedelta

import time_machine

from tests.support.clock import advance_time
from tests.support.deliveries import (
    add_executive,
    build_delivery,
    build_failed_attempt,
    create_assigned_order,
    post_assignment,
)


def list_stop_values(executive, field):
    return [stop[field] for stop in executive.list_items("/deliveries/stops")]


def start_run(executive):
    return executive.post("/deliveries/start", {"deliveryIds": list_stop_values(executive, "id")})


def test_stop_has_the_lines_and_scheme_needed_offline(network, executive):
    network.add_scheme(type="bxgy", minQty=10, freeQty=1)
    create_assigned_order(network, executive, qty=25)

    [[line]] = list_stop_values(executive, "lines")

    assert (line["qty"], line["freeQty"], line["net"]) == (25, 2, "3000.00")
    assert (line["scheme"]["minQty"], line["scheme"]["freeQty"]) == (10, 1)


def test_stop_has_the_shop_and_its_pin(executive, order):
    [stop] = executive.list_items("/deliveries/stops")

    assert (stop["retailerName"], stop["retailerLat"]) == ("Lakshmi Stores", 12.9716)


def test_reassigned_stop_moves_to_the_new_executive(network, executive, order):
    colleague = add_executive(network)

    post_assignment(network, order, colleague)

    assert list_stop_values(executive, "orderNumber") == []
    assert list_stop_values(colleague, "orderNumber") == ["SF-000001"]


def test_finished_stop_leaves_the_run_after_a_day(network, executive, order):
    create_assigned_order(network, executive)
    executive.create("/deliveries", build_delivery(order))

    with advance_time(hours=25):
        assert list_stop_values(executive, "orderNumber") == ["SF-000002"]


def test_start_renews_a_stop_left_out_by_an_earlier_run(executive, order):
    start_run(executive)
    next_day = datetime.now(UTC).replace(microsecond=0) + timedelta(days=1)

    with time_machine.travel(next_day, tick=False):
        start_run(executive)
        [changed_at] = list_stop_values(executive, "statusChangedAt")

    assert datetime.fromisoformat(changed_at) == next_day


def test_start_marks_only_dispatched_orders_as_out(network, executive, order):
    post_assignment(network, network.advance_order(network.place_order(), "accept"), executive)

    start_run(executive)

    assert list_stop_values(executive, "status") == ["out", "assigned"]


def test_late_start_does_not_reopen_a_delivered_stop(executive, order):
    executive.create("/deliveries", build_delivery(order))

    start_run(executive)

    assert list_stop_values(executive, "status") == ["delivered"]


def test_starting_the_stop_of_a_colleague_returns_404(network, executive, order):
    body = {"deliveryIds": list_stop_values(executive, "id")}

    assert add_executive(network).post("/deliveries/start", body).status_code == 404


def test_sequence_sets_each_position(network, executive, order):
    create_assigned_order(network, executive)

    executive.put("/deliveries/sequence", {"deliveryIds": list_stop_values(executive, "id")[::-1]})

    assert list_stop_values(executive, "position") == [1, 0]


def test_history_lists_the_latest_result_first(network, executive, order):
    executive.create("/deliveries", build_delivery(create_assigned_order(network, executive)))
    executive.create("/deliveries/failed-attempts", build_failed_attempt(order))
    create_assigned_order(network, executive)

    history = executive.list_items("/deliveries", status=["delivered", "failed"])

    assert [delivery["status"] for delivery in history] == ["failed", "delivered"]

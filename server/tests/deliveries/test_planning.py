import pytest

from tests.support.actors import expect_json
from tests.support.deliveries import (
    add_executive,
    build_failed_attempt,
    create_assigned_order,
    get_order,
    post_assignment,
)
from tests.support.network import create_network


@pytest.fixture
def accepted_order(network):
    return network.advance_order(network.place_order(), "accept")


def list_open_orders(network, **params):
    return network.distributor.list_items("/deliveries/open-orders", **params)


def get_overview(network):
    return expect_json(network.distributor.get("/deliveries/overview"))


def post_pick_list(network, orders, **fields):
    body = {"orderIds": [order["id"] for order in orders], **fields}
    return network.distributor.post("/deliveries/pick-list", body)


def test_reassignment_keeps_one_current_delivery(network, order):
    colleague = add_executive(network)

    [delivery] = expect_json(post_assignment(network, order, colleague))["deliveries"]

    assert delivery["deliveryUserId"] == colleague.user_id


def test_assigning_the_same_executive_again_changes_nothing(network, executive, order):
    assert expect_json(post_assignment(network, order, executive)) == order


def test_assigning_the_executive_of_another_distributor_returns_404(api, network, accepted_order):
    response = post_assignment(network, accepted_order, add_executive(create_network(api)))

    assert list(expect_json(response, 404)["fields"]) == ["deliveryUserId"]


def test_assigning_a_user_without_the_delivery_role_returns_404(network, accepted_order):
    assert post_assignment(network, accepted_order, network.distributor).status_code == 404


def test_assigning_a_disabled_executive_returns_404(network, executive, accepted_order):
    network.distributor.post(f"/members/{executive.membership_id}/disable")

    assert post_assignment(network, accepted_order, executive).status_code == 404


def test_unassigned_list_omits_submitted_and_assigned_orders(network, order, accepted_order):
    network.place_order()

    assert [item["number"] for item in list_open_orders(network)] == ["SF-000002"]


def test_unassigned_orders_are_sorted_by_area(network):
    for name in ("Market Road", "Lake View"):
        area = network.admin.create("/areas", {"name": name})
        network.admin.patch(f"/retailers/{network.retailer.org_id}", {"areaId": area["id"]})
        network.advance_order(network.place_order(), "accept")

    assert [item["areaName"] for item in list_open_orders(network)] == ["Lake View", "Market Road"]


def test_failed_list_gives_the_reason(network, executive, order, accepted_order):
    executive.create("/deliveries/failed-attempts", build_failed_attempt(order))

    [item] = list_open_orders(network, state="failed")

    assert item["delivery"]["failureReason"] == "Shop closed"


def test_assigned_list_is_filtered_by_executive(network, executive, order):
    create_assigned_order(network, add_executive(network))

    items = list_open_orders(network, state="assigned", deliveryUserId=executive.user_id)

    assert [item["number"] for item in items] == ["SF-000001"]


def test_overview_counts_orders_by_assignment_state(network, executive, order, accepted_order):
    create_assigned_order(network, executive)
    create_assigned_order(network, executive)
    executive.create("/deliveries/failed-attempts", build_failed_attempt(order))

    overview = get_overview(network)

    assert [overview[key] for key in ("unassignedCount", "failedCount", "assignedCount")] == [
        1,
        1,
        2,
    ]


def test_load_separates_waiting_stops_from_those_out(network, executive, order):
    delivery_id = get_order(executive, order)["deliveries"][0]["id"]
    executive.post("/deliveries/start", {"deliveryIds": [delivery_id]})
    create_assigned_order(network, executive)
    create_assigned_order(network, executive)

    [load] = get_overview(network)["executives"]

    assert (load["assignedCount"], load["outCount"]) == (2, 1)


def test_disabled_executive_is_listed_only_with_open_stops(network, executive, order):
    for member in (executive, add_executive(network)):
        network.distributor.post(f"/members/{member.membership_id}/disable")

    [load] = get_overview(network)["executives"]

    assert (load["userId"], load["active"]) == (executive.user_id, False)


def test_pick_list_totals_paid_and_free_units(network):
    network.add_scheme(type="bxgy", minQty=10, freeQty=1)
    orders = [network.advance_order(network.place_order(qty), "accept") for qty in (25, 10)]

    [row] = expect_json(post_pick_list(network, orders))["rows"]

    assert (row["paidQty"], row["freeQty"], row["totalQty"]) == (35, 3, 38)


def test_pick_list_csv_splits_units_into_cases(network):
    order = network.advance_order(network.place_order(qty=25), "accept")

    text = post_pick_list(network, [order], format="csv").content.decode("utf-8-sig")

    assert text.splitlines() == [
        "Company,SKU,Product,Unit,Paid units,Free units,Total units,Full cases,Loose units",
        "Sunfield Foods,P-01,Sunflower Oil 1 L,bottle,25,0,25,2,1",
    ]


def test_hindi_pick_list_csv_translates_the_unit(network):
    order = network.advance_order(network.place_order(qty=25), "accept")

    text = post_pick_list(network, [order], format="csv", locale="hi").content.decode("utf-8-sig")

    assert text.splitlines()[1] == "Sunfield Foods,P-01,Sunflower Oil 1 L,बोतल,25,0,25,2,1"


def test_pick_list_with_an_unaccepted_order_returns_409(network):
    assert post_pick_list(network, [network.place_order()]).status_code == 409


def test_pick_list_with_the_order_of_another_distributor_returns_404(api, accepted_order):
    assert post_pick_list(create_network(api), [accepted_order]).status_code == 404

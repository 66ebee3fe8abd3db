import pytest

from shelfway.retailers import search as retailer_search
from tests.support.actors import expect_json
from tests.support.deliveries import add_executive, get_order
from tests.support.network import create_network


def get_counts(network, **params):
    items = network.distributor.list_items("/orders/counts", **params)
    return {item["status"]: item["count"] for item in items if item["count"]}


def place_cancelled_order(network):
    expect_json(network.retailer.post(f"/orders/{network.place_order()['id']}/cancel"))


def post_bulk_action(network, action, orders, **fields):
    body = {"action": action, "orderIds": [order["id"] for order in orders], **fields}
    return network.distributor.post("/orders/bulk-actions", body)


def list_error_codes(response):
    return [(result["error"] or {}).get("code") for result in expect_json(response)["results"]]


def test_orders_are_counted_per_status(network):
    network.place_order()
    network.place_order()
    network.advance_order(network.place_order(), "accept")

    assert get_counts(network) == {"submitted": 2, "accepted": 1}


def test_counts_follow_the_company_filter(network):
    network.place_order()
    network.add_competitor().place_order()

    assert get_counts(network, companyId=network.admin.org_id) == {"submitted": 1}


def test_counts_follow_the_search(network):
    network.place_order()
    network.place_order()

    assert get_counts(network, search="sf-000002") == {"submitted": 1}


def test_closed_order_counts_follow_the_company_filter(network):
    place_cancelled_order(network)
    place_cancelled_order(network.add_competitor())

    assert get_counts(network, companyId=network.admin.org_id) == {"cancelled": 1}


def test_closed_orders_of_another_distributor_are_not_counted(api, network):
    place_cancelled_order(create_network(api))

    assert get_counts(network) == {}


@pytest.mark.parametrize("max_retailer_count", [0, 200])
@pytest.mark.parametrize(
    ("search", "expected_counts"),
    [
        pytest.param("mart", {"cancelled": 2, "submitted": 1}, id="name"),
        pytest.param("1", {"cancelled": 1}, id="number"),
        pytest.param("2", {"cancelled": 2, "submitted": 1}, id="name and number"),
        pytest.param("absent", {}, id="neither"),
    ],
)
def test_search_counts_each_matching_order_once(
    network, monkeypatch, max_retailer_count, search, expected_counts
):
    monkeypatch.setattr(retailer_search, "MAX_RARE_NAME_RETAILER_COUNT", max_retailer_count)
    network.admin.patch(f"/retailers/{network.retailer.org_id}", {"name": "Mart 2"})
    place_cancelled_order(network)
    place_cancelled_order(network)
    network.place_order()

    assert get_counts(network, search=search) == expected_counts


def test_open_orders_are_totalled_per_currency(network):
    network.place_order(qty=5)
    network.place_order(qty=1)

    submitted = network.distributor.list_items("/orders/counts")[0]

    assert submitted["totals"] == [{"currency": "INR", "amount": "720.00"}]


def test_bulk_action_reports_a_result_per_order(api, network):
    orders = [
        network.advance_order(network.place_order(), "accept"),
        create_network(api).place_order(),
        network.place_order(),
    ]

    response = post_bulk_action(network, "accept", orders)

    assert list_error_codes(response) == ["order_status_changed", "not_found", None]


def test_conflict_in_a_bulk_action_does_not_undo_the_other_orders(network):
    orders = [network.advance_order(network.place_order(), "accept"), network.place_order()]

    post_bulk_action(network, "dispatch", orders)

    assert get_counts(network) == {"submitted": 1, "dispatched": 1}


def test_bulk_assignment_sets_the_executive(network):
    executive = add_executive(network)
    order = network.advance_order(network.place_order(), "accept")

    post_bulk_action(network, "assign", [order], deliveryUserId=executive.user_id)

    assert get_order(network.distributor, order)["deliveryUserId"] == executive.user_id


def test_bulk_assignment_needs_an_executive(network):
    response = post_bulk_action(network, "assign", [network.place_order()])

    assert expect_json(response, 422)["fields"] == {"deliveryUserId": "This field is required"}

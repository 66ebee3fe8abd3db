from datetime import timedelta

import pytest

from tests.support.actors import expect_json
from tests.support.deliveries import build_delivery, create_assigned_order
from tests.support.reports import get_dashboard, place_accepted_order


def get_attention(network):
    return expect_json(network.admin.get("/dashboard/attention"))


def deliver_order(network, executive, delivered_qty):
    order = create_assigned_order(network, executive, qty=10)
    executive.create("/deliveries", build_delivery(order, delivered_qty, shortReason="Damaged"))


@pytest.fixture
def regular_shop(network, clock):
    """The shop has ordered 600.00 every second day, four times, last on 10 January."""
    place_accepted_order(network)
    for _ in range(3):
        clock.shift(timedelta(days=2))
        place_accepted_order(network)
    return network


def test_rates_without_a_denominator_are_null(api):
    dashboard = expect_json(api.create_admin().get("/dashboard"))

    assert (dashboard["fillRate"], dashboard["coverage"]) == (None, None)


def test_rejected_order_leaves_the_sales(network):
    network.place_order(qty=5)
    rejected = network.place_order(qty=1)

    network.distributor.post(f"/orders/{rejected['id']}/reject", {"reason": "Unpaid bill"})

    dashboard = get_dashboard(network)
    assert (dashboard["orderCount"], dashboard["orderValue"]) == (1, "600.00")


def test_short_delivery_lowers_the_value_and_the_fill_rate(network, executive):
    deliver_order(network, executive, 8)

    dashboard = get_dashboard(network)

    assert (dashboard["orderValue"], dashboard["fillRate"]) == ("960.00", 80)


def test_wholly_undelivered_order_counts_in_the_fill_rate_only(network, executive):
    deliver_order(network, executive, 0)

    dashboard = get_dashboard(network)

    assert (dashboard["orderCount"], dashboard["coverage"], dashboard["fillRate"]) == (0, 0, 0)


def test_today_starts_at_midnight_in_the_company_time_zone(network, clock):
    clock.move_to("2027-01-04T18:29:00Z")
    network.place_order(qty=1)
    clock.move_to("2027-01-04T18:31:00Z")
    network.place_order(qty=2)

    dashboard = get_dashboard(network, "today")

    assert (dashboard["orderValue"], dashboard["previous"]["orderValue"]) == ("240.00", "120.00")


def test_sales_line_has_thirty_days_for_any_period(network):
    network.place_order()

    days = get_dashboard(network, "today")["dailySales"]

    assert [day["orderValue"] for day in days] == ["0.00"] * 29 + ["600.00"]


def test_submitted_order_is_not_coverage(network):
    network.place_order()

    assert get_dashboard(network)["coverage"] == 0


def test_regression_13_dispatch_does_not_lower_coverage(network):
    network.add_retailer()
    order = place_accepted_order(network)
    accepted_coverage = get_dashboard(network)["coverage"]

    network.advance_order(order, "dispatch")

    assert (accepted_coverage, get_dashboard(network)["coverage"]) == (50, 50)


def test_deactivated_shop_leaves_both_terms_of_coverage(network):
    network.add_retailer()
    place_accepted_order(network)

    network.admin.patch(f"/retailers/{network.retailer.org_id}", {"active": False})

    dashboard = get_dashboard(network)
    assert (dashboard["activeRetailerCount"], dashboard["coverage"]) == (1, 0)


def test_order_is_waiting_after_a_day(network, clock):
    network.place_order()
    clock.shift(timedelta(hours=2))
    network.place_order()
    clock.shift(timedelta(hours=23))

    [waiting] = get_attention(network)["waitingOrders"]

    assert (waiting["distributorName"], waiting["orderCount"]) == ("Metro Traders", 1)


def test_shop_is_not_overdue_at_twice_its_interval(regular_shop, clock):
    clock.shift(timedelta(days=4))

    assert get_attention(regular_shop)["overdue"] == {"retailerCount": 0, "weeklyValue": "0.00"}


def test_shop_is_overdue_past_twice_its_interval(regular_shop, clock):
    clock.shift(timedelta(days=5))

    assert get_attention(regular_shop)["overdue"] == {"retailerCount": 1, "weeklyValue": "2100.00"}


def test_shop_with_a_submitted_order_is_not_overdue(regular_shop, clock):
    clock.shift(timedelta(days=5))

    regular_shop.place_order()

    assert get_attention(regular_shop)["overdue"]["retailerCount"] == 0


def test_overdue_list_gives_the_last_order_and_the_interval(regular_shop, clock):
    clock.shift(timedelta(days=5))

    [shop] = regular_shop.admin.list_items("/dashboard/overdue-retailers")

    assert (shop["name"], shop["lastOrderDate"], shop["intervalDays"]) == (
        "Lakshmi Stores",
        "2027-01-10",
        2,
    )


def test_overdue_list_continues_on_the_next_page(network, clock):
    shops = [network, network.add_retailer(name="City Mart")]
    for _ in range(4):
        for shop in shops:
            place_accepted_order(shop)
        clock.shift(timedelta(days=1))
    clock.shift(timedelta(days=3))
    first_page = expect_json(network.admin.get("/dashboard/overdue-retailers?limit=1"))

    second_items = network.admin.list_items(
        "/dashboard/overdue-retailers", cursor=first_page["nextCursor"]
    )

    assert [shop["name"] for shop in first_page["items"] + second_items] == [
        "City Mart",
        "Lakshmi Stores",
    ]

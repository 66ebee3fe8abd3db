from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.actors import expect_json
from tests.support.network import create_network


def test_percent_scheme_reduces_order_net(network):
    network.add_scheme(type="percent", value="10")

    order = network.place_order(qty=5)

    assert (order["gross"], order["discount"], order["net"]) == ("600.00", "60.00", "540.00")


def test_bxgy_scheme_adds_free_units(network):
    network.add_scheme(type="bxgy", minQty=10, freeQty=1)

    assert network.place_order(qty=25)["lines"][0]["freeQty"] == 2


def test_lines_of_one_product_are_merged_before_pricing(network):
    network.add_scheme(type="bxgy", minQty=10, freeQty=1)
    line = {"productId": network.product_id, "qty": 5}

    [merged_line] = network.place_order(lines=[line, line])["lines"]

    assert (merged_line["qty"], merged_line["freeQty"]) == (10, 1)


def test_distributor_price_overrides_base_price(network):
    network.distributor.put(f"/price-list/{network.product_id}", {"price": "110"})

    assert network.place_order(qty=5)["net"] == "550.00"


def test_scheme_of_another_area_does_not_apply(network):
    area = network.admin.create("/areas", {"name": "North"})
    network.add_scheme(areaIds=[area["id"]])

    assert network.place_order()["net"] == "600.00"


def test_scheme_of_an_ancestor_area_applies(network):
    parent = network.admin.create("/areas", {"name": "North"})
    child = network.admin.create("/areas", {"name": "Market Road", "parentId": parent["id"]})
    network.admin.patch(f"/retailers/{network.retailer.org_id}", {"areaId": child["id"]})
    network.add_scheme(areaIds=[parent["id"]])

    assert network.place_order()["net"] == "540.00"


@pytest.mark.parametrize(
    ("booked_at", "expected_net"),
    [
        ("2027-01-31T18:29:00Z", "540.00"),
        ("2027-01-31T18:31:00Z", "600.00"),
        ("2027-01-28T10:00:00Z", "600.00"),
    ],
    ids=["before local midnight", "after local midnight", "booked over 72 hours ago"],
)
def test_scheme_end_date_follows_booking_time_in_company_time_zone(api, booked_at, expected_net):
    with time_machine.travel(datetime(2027, 2, 1, 6, tzinfo=UTC)):
        network = create_network(api)
        network.add_scheme(endDate="2027-01-31")

        assert network.place_order(bookedAt=booked_at)["net"] == expected_net


def test_numbers_run_per_company(network):
    competitor = network.add_competitor()

    orders = [network.place_order(), competitor.place_order(), network.place_order()]

    assert [order["number"] for order in orders] == ["SF-000001", "SF-000001", "SF-000002"]


@pytest.mark.parametrize("qty", [0, -1, 100_000, 1.5, "many"])
def test_invalid_quantity_is_reported_at_its_field(network, qty):
    error = expect_json(network.retailer.post("/orders", network.build_order(qty)), 422)

    assert error["fields"] == {"lines.0.qty": "Enter a quantity from 1 to 99,999"}


def test_empty_order_is_refused(network):
    error = expect_json(network.retailer.post("/orders", network.build_order(lines=[])), 422)

    assert error["fields"] == {"lines": "An order needs at least one line"}


def test_inactive_product_is_refused_by_name(network):
    network.admin.patch(f"/products/{network.product_id}", {"active": False})

    error = expect_json(network.retailer.post("/orders", network.build_order()), 422)

    assert error["message"] == "Sunflower Oil 1 L is no longer sold"


def test_out_of_stock_product_is_refused(network):
    network.distributor.put(f"/price-list/{network.product_id}", {"inStock": False})

    error = expect_json(network.retailer.post("/orders", network.build_order()), 422)

    assert error["code"] == "out_of_stock"


def test_deactivated_shop_cannot_order(network):
    network.admin.patch(f"/retailers/{network.retailer.org_id}", {"active": False})

    error = expect_json(network.retailer.post("/orders", network.build_order()), 422)

    assert error["code"] == "retailer_inactive"


def test_products_of_two_companies_are_refused(network):
    product_ids = [network.product_id, network.add_competitor().product_id]
    body = network.build_order(lines=[{"productId": key, "qty": 1} for key in product_ids])

    assert expect_json(network.retailer.post("/orders", body), 422)["code"] == "mixed_companies"


def test_net_above_expected_net_returns_the_new_figures(network):
    body = network.build_order(qty=5, expectedNet="540.00")

    error = expect_json(network.retailer.post("/orders", body), 422)

    assert (error["code"], error["params"]) == ("price_changed", {"net": "600.00", "freeQty": 0})


def test_fewer_free_units_than_expected_is_a_price_change(network):
    body = network.build_order(qty=25, expectedFreeQty=2)

    assert expect_json(network.retailer.post("/orders", body), 422)["code"] == "price_changed"


def test_refused_order_consumes_no_number(network):
    network.retailer.post("/orders", network.build_order(expectedNet="1.00"))

    assert network.place_order()["number"] == "SF-000001"


def test_replay_returns_the_original_order_before_revalidation(network):
    body = network.build_order()
    original = network.retailer.create("/orders", body)
    network.admin.patch(f"/products/{network.product_id}", {"active": False})

    assert expect_json(network.retailer.post("/orders", body), 200) == original


def test_placement_reply_equals_the_stored_order(network):
    network.add_scheme()
    lines = [
        {"productId": id_, "qty": 5} for id_ in (network.add_product()["id"], network.product_id)
    ]

    order = network.place_order(lines=lines, note="Before noon")

    assert order == expect_json(network.retailer.get(f"/orders/{order['id']}"))

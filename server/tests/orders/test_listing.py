from contextlib import ExitStack

import pytest

from shelfway.retailers import search as retailer_search
from tests.support.actors import expect_json


def test_pages_hold_every_order_newest_first(network):
    for _ in range(3):
        network.place_order()

    first_page = expect_json(network.retailer.get("/orders?limit=2"))
    second_page = network.retailer.list_items("/orders", cursor=first_page["nextCursor"])

    numbers = [order["number"] for order in first_page["items"] + second_page]
    assert numbers == ["SF-000003", "SF-000002", "SF-000001"]


def test_malformed_cursor_returns_422(network):
    assert network.retailer.get("/orders?cursor=abc").status_code == 422


def test_status_filter_excludes_other_statuses(network):
    network.place_order()
    accepted_order = network.advance_order(network.place_order(), "accept")

    orders = network.distributor.list_items("/orders", status="accepted")

    assert [order["id"] for order in orders] == [accepted_order["id"]]


def test_pages_of_several_statuses_are_newest_first(network):
    for actions in (["accept"], ["accept", "dispatch"], ["accept"], [], ["accept"], ["accept"]):
        network.advance_order(network.place_order(), *actions)
    params = {"status": ["accepted", "dispatched"], "limit": 2}

    first_page = expect_json(network.admin.get("/orders", params=params))
    second_page = network.admin.list_items(
        "/orders", cursor=first_page["nextCursor"], **params | {"limit": 3}
    )

    numbers = [order["number"] for order in first_page["items"] + second_page]
    assert numbers == ["SF-000006", "SF-000005", "SF-000003", "SF-000002", "SF-000001"]


def test_search_treats_wildcards_as_text(network):
    network.place_order()

    assert network.distributor.list_items("/orders", search="%") == []


def test_admin_does_not_list_a_competitor_order_of_a_shared_shop(network):
    network.add_competitor().place_order()

    assert network.admin.list_items("/orders") == []


@pytest.mark.parametrize("search", ["2", "sf-000002", "#SF 2"])
def test_search_finds_an_order_by_its_number(network, search):
    for _ in range(3):
        network.place_order()

    orders = network.distributor.list_items("/orders", search=search)

    assert [order["number"] for order in orders] == ["SF-000002"]


def test_retailer_finds_an_order_of_a_former_supplier_by_its_number(network):
    network.place_order()
    expect_json(
        network.admin.patch(f"/retailers/{network.retailer.org_id}", {"distributorIds": []})
    )

    orders = network.retailer.list_items("/orders", search="SF-000001")

    assert [order["number"] for order in orders] == ["SF-000001"]


@pytest.mark.parametrize("max_retailer_count", [0, 200])
def test_search_finds_orders_by_part_of_the_shop_name(network, monkeypatch, max_retailer_count):
    monkeypatch.setattr(retailer_search, "MAX_RARE_NAME_RETAILER_COUNT", max_retailer_count)
    order = network.place_order()
    network.add_competitor().place_order()

    orders = network.admin.list_items("/orders", search="KSHMI")

    assert [item["id"] for item in orders] == [order["id"]]


def test_listed_order_has_the_values_of_its_detail(network):
    order = network.place_order()

    [summary] = network.retailer.list_items("/orders")

    assert summary == {name: order[name] for name in summary}


def test_company_filter_selects_the_company_of_each_request(network):
    competitor = network.add_competitor()
    order_ids = [network.place_order()["id"], competitor.place_order()["id"]]

    pages = [
        network.distributor.list_items("/orders", companyId=admin.org_id)
        for admin in (network.admin, competitor.admin)
    ]

    assert [order["id"] for page in pages for order in page] == order_ids


def test_list_does_not_wait_for_long_reads(network, database):
    with ExitStack() as stack:
        for _ in range(database.read_engine.pool.size()):
            stack.enter_context(database.read_engine.connect())

        assert network.retailer.get("/orders").status_code == 200

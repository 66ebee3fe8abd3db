import time_machine

from tests.support.actors import expect_json
from tests.support.field import create_sales_team
from tests.support.network import create_network


def list_suggestions(network, actor=None, retailer_id=None):
    return (actor or network.retailer).list_items(
        f"/retailers/{retailer_id or network.retailer.org_id}/suggested-order",
        distributorId=network.distributor.org_id,
    )


def describe_items(items):
    return [(item["productId"], item["qty"], item["reason"]) for item in items]


def test_usual_order_has_the_quantity_and_a_reason(network):
    network.place_order(qty=6)
    network.place_order(qty=6)

    assert describe_items(list_suggestions(network)) == [
        (network.product_id, 6, "In 2 of the last 2 orders")
    ]


def test_cancelled_order_is_ignored(network):
    network.retailer.post(f"/orders/{network.place_order()['id']}/cancel")

    assert list_suggestions(network) == []


def test_inactive_product_is_not_suggested(network):
    network.place_order()
    network.admin.patch(f"/products/{network.product_id}", {"active": False})

    assert list_suggestions(network) == []


def test_out_of_stock_product_is_not_suggested(network):
    network.place_order()
    network.distributor.put(f"/price-list/{network.product_id}", {"inStock": False})

    assert list_suggestions(network) == []


def test_deactivated_shop_gets_no_suggestions(network):
    network.place_order()
    network.admin.patch(f"/retailers/{network.retailer.org_id}", {"active": False})

    assert list_suggestions(network, network.admin) == []


def test_admin_gets_no_product_of_another_company(network):
    network.place_order()
    network.add_competitor().place_order()

    items = list_suggestions(network, network.admin)

    assert [item["productId"] for item in items] == [network.product_id]


def test_new_shop_gets_one_case_of_the_best_sellers_of_its_area(network):
    area_id = network.admin.create("/areas", {"name": "North"})["id"]
    tea_id = network.add_product(name="Assam Tea", packSize=24)["id"]
    neighbor = network.add_retailer(areaId=area_id).retailer
    lines = [{"productId": tea_id, "qty": 7}]
    neighbor.create("/orders", network.build_order(retailerId=neighbor.org_id, lines=lines))
    network.place_order()
    new_shop = network.add_retailer(areaId=area_id).retailer

    items = list_suggestions(network, new_shop, new_shop.org_id)

    assert describe_items(items) == [(tea_id, 24, "Best seller in this area")]


def test_new_shop_in_an_area_without_orders_gets_the_overall_best_sellers(network):
    network.place_order()
    new_shop = network.add_retailer(
        areaId=network.admin.create("/areas", {"name": "North"})["id"]
    ).retailer

    items = list_suggestions(network, new_shop, new_shop.org_id)

    assert describe_items(items) == [(network.product_id, 12, "Best seller")]


def test_shop_cannot_read_the_suggestions_of_another_shop(network):
    response = network.add_retailer().retailer.get(
        f"/retailers/{network.retailer.org_id}/suggested-order",
        params={"distributorId": network.distributor.org_id},
    )

    assert response.status_code == 404


def order_oil_and_tea(network):
    tea_id = network.add_product(name="Assam Tea")["id"]
    lines = [{"productId": product_id, "qty": 1} for product_id in (network.product_id, tea_id)]
    network.place_order(lines=lines)
    return network.product_id, tea_id


def get_page(network, **params):
    path = f"/retailers/{network.retailer.org_id}/suggested-order"
    return network.retailer.get(path, params={"distributorId": network.distributor.org_id} | params)


def list_product_ids(page):
    return [item["productId"] for item in page["items"]]


def test_cursor_continues_after_the_limit(network):
    oil_id, tea_id = order_oil_and_tea(network)

    first_page = expect_json(get_page(network, limit=1))
    second_page = expect_json(get_page(network, limit=1, cursor=first_page["nextCursor"]))

    assert (list_product_ids(first_page), list_product_ids(second_page)) == ([oil_id], [tea_id])
    assert second_page["nextCursor"] is None


def test_unknown_cursor_returns_422(network):
    assert get_page(network, cursor="unknown").status_code == 422


def test_search_keeps_the_matching_products(network):
    _, tea_id = order_oil_and_tea(network)

    assert list_product_ids(expect_json(get_page(network, search="assam"))) == [tea_id]


def query_habits(network, actor, retailer_ids):
    body = {"distributorId": network.distributor.org_id, "retailerIds": retailer_ids}
    orders = expect_json(actor.post("/suggested-orders/query", body))["items"]
    return [order["habits"] and order["habits"]["usualNet"] for order in orders]


def test_query_returns_the_habits_of_each_shop(network):
    network.place_order(qty=5)
    retailer_ids = [network.retailer.org_id, network.add_retailer().retailer.org_id]

    assert query_habits(network, network.admin, retailer_ids) == ["600.00", None]


def test_sales_user_gets_no_habits_from_orders_of_others(network):
    network.place_order()
    sales = create_sales_team(network).sales

    assert query_habits(network, sales, [network.retailer.org_id]) == [None]


def test_product_is_due_by_the_date_in_the_company_time_zone(api):
    with time_machine.travel("2027-01-04T06:00:00Z") as clock:
        network = create_network(api)
        network.place_order()
        clock.move_to("2027-01-05T06:00:00Z")
        network.place_order()
        network.place_order(lines=[{"productId": network.add_product()["id"], "qty": 1}])
        # 7 January in Asia/Kolkata, two days after a product with an interval of one day.
        clock.move_to("2027-01-06T20:00:00Z")

        assert [item["reasonCode"] for item in list_suggestions(network)] == ["due"]

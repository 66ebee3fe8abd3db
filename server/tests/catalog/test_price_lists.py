from tests.support.actors import expect_json
from tests.support.network import create_network


def get_snapshot(network, **options):
    return network.retailer.get(f"/distributors/{network.distributor.org_id}/catalog", **options)


def test_null_price_restores_the_base_price(network):
    path = f"/price-list/{network.product_id}"
    network.distributor.put(path, {"price": "110"})

    assert expect_json(network.distributor.put(path, {"price": None}))["price"] == "120.00"


def test_stock_change_keeps_the_price(network):
    path = f"/price-list/{network.product_id}"
    network.distributor.put(path, {"price": "110"})

    assert expect_json(network.distributor.put(path, {"inStock": False}))["price"] == "110.00"


def test_price_equal_to_the_base_price_is_an_override(network):
    response = network.distributor.put(f"/price-list/{network.product_id}", {"price": "120"})

    assert expect_json(response)["isOverridden"] is True


def test_stock_change_is_not_a_price_override(network):
    response = network.distributor.put(f"/price-list/{network.product_id}", {"inStock": False})

    assert expect_json(response)["isOverridden"] is False


def test_admin_sees_only_own_products_of_a_shared_distributor(network):
    network.add_competitor()

    items = network.admin.list_items("/price-list", distributorId=network.distributor.org_id)

    assert [item["sku"] for item in items] == ["P-01"]


def test_price_list_of_an_unlinked_distributor_returns_404(api, network):
    params = {"distributorId": create_network(api).distributor.org_id}

    assert network.retailer.get("/price-list", params=params).status_code == 404


def test_snapshot_holds_only_the_schemes_of_the_shop_area(network):
    network.add_scheme(areaIds=[network.admin.create("/areas", {"name": "North"})["id"]])
    scheme = network.add_scheme()

    assert [item["id"] for item in get_snapshot(network).json()["schemes"]] == [scheme["id"]]


def test_snapshot_holds_the_scheme_of_an_ancestor_area(network):
    north = network.admin.create("/areas", {"name": "North"})
    hills = network.admin.create("/areas", {"name": "Hills", "parentId": north["id"]})
    scheme = network.add_scheme(areaIds=[north["id"]])

    snapshot = expect_json(get_snapshot(network.add_retailer(areaId=hills["id"])))

    assert [item["id"] for item in snapshot["schemes"]] == [scheme["id"]]


def test_snapshot_holds_the_root_schemes_of_a_company_before_the_first_order(network):
    competitor = network.add_competitor()
    competitor.add_scheme(areaIds=[competitor.admin.create("/areas", {"name": "North"})["id"]])
    scheme = competitor.add_scheme()

    assert [item["id"] for item in get_snapshot(network).json()["schemes"]] == [scheme["id"]]


def test_unchanged_snapshot_returns_304(network):
    headers = {"If-None-Match": get_snapshot(network).headers["ETag"]}

    assert get_snapshot(network, headers=headers).status_code == 304


def test_price_change_invalidates_the_snapshot(network):
    headers = {"If-None-Match": get_snapshot(network).headers["ETag"]}
    network.distributor.put(f"/price-list/{network.product_id}", {"price": "110"})

    assert expect_json(get_snapshot(network, headers=headers))["products"][0]["price"] == "110.00"


def test_snapshot_lists_the_descendants_of_a_scheme_area(api, network):
    north = network.admin.create("/areas", {"name": "North"})
    hills = network.admin.create("/areas", {"name": "Hills", "parentId": north["id"]})
    network.admin.create("/areas", {"name": "South"})
    network.add_scheme(areaIds=[north["id"]])
    sales = api.add_member(network.admin, "sales")

    snapshot = sales.get(f"/distributors/{network.distributor.org_id}/catalog").json()

    assert set(snapshot["schemes"][0]["areaIds"]) == {north["id"], hills["id"]}


def test_pages_merge_the_products_of_two_companies_by_name(network):
    competitor = network.add_competitor()
    for owner, name in [(network, "A1"), (competitor, "A2"), (competitor, "A3"), (network, "A4")]:
        owner.add_product(name=name, sku=name)

    first_page = expect_json(network.distributor.get("/price-list?limit=2"))
    next_items = network.distributor.list_items(
        "/price-list", limit=2, cursor=first_page["nextCursor"]
    )

    assert [item["name"] for item in first_page["items"] + next_items] == ["A1", "A2", "A3", "A4"]


def test_search_finds_a_product_past_the_first_page(network):
    for name in ("A1", "A2", "Zinc Soap"):
        network.add_product(name=name, sku=name)

    items = network.distributor.list_items("/price-list", limit=1, search="zinc")

    assert [item["name"] for item in items] == ["Zinc Soap"]

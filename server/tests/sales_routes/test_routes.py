import pytest

from tests.support.actors import expect_json
from tests.support.bodies import build_retailer, build_route


@pytest.fixture
def sales(network):
    return network.api.add_member(network.admin, "sales")


@pytest.fixture
def route_body(network, sales):
    return build_route(sales.user_id, [network.retailer.org_id], weekdays=[4, 1])


def test_route_lists_the_names_and_pins_of_its_stops(network, route_body):
    route = network.admin.create("/routes", route_body)

    assert route["stops"] == [
        {
            "retailerId": network.retailer.org_id,
            "name": "Lakshmi Stores",
            "lat": 12.9716,
            "lng": 77.5946,
            "active": True,
        }
    ]


def test_weekdays_are_sorted(network, route_body):
    assert network.admin.create("/routes", route_body)["weekdays"] == [1, 4]


def test_route_without_weekdays_is_refused(network, route_body):
    response = network.admin.post("/routes", route_body | {"weekdays": []})

    assert expect_json(response, 422)["fields"] == {"weekdays": "Choose at least one day"}


def test_update_reorders_stops(network, route_body):
    route = network.admin.create("/routes", route_body)
    shop = network.admin.create("/retailers", build_retailer(name="City Mart"))

    network.admin.patch(
        f"/routes/{route['id']}", {"retailerIds": [shop["id"], network.retailer.org_id]}
    )

    stops = expect_json(network.admin.get(f"/routes/{route['id']}"))["stops"]
    assert [stop["name"] for stop in stops] == ["City Mart", "Lakshmi Stores"]


def test_sales_user_lists_only_own_routes(network, sales, route_body):
    colleague = network.api.add_member(network.admin, "sales")
    network.admin.create("/routes", route_body)
    network.admin.create("/routes", route_body | {"name": "East", "salesUserId": colleague.user_id})

    assert [route["name"] for route in sales.list_items("/routes")] == ["Market Road"]


def test_sales_user_cannot_update_a_route(network, sales, route_body):
    route = network.admin.create("/routes", route_body)

    assert sales.patch(f"/routes/{route['id']}", {"name": "Short"}).status_code == 403


def test_user_without_the_sales_role_cannot_be_assigned(network, route_body):
    response = network.admin.post("/routes", route_body | {"salesUserId": network.admin.user_id})

    assert list(expect_json(response, 404)["fields"]) == ["salesUserId"]


def test_retailer_of_another_company_cannot_be_a_stop(network, route_body):
    shop = network.api.create_admin().create("/retailers", build_retailer())

    response = network.admin.post("/routes", route_body | {"retailerIds": [shop["id"]]})

    assert list(expect_json(response, 404)["fields"]) == ["retailerIds"]


def test_deleted_route_is_not_listed(network, route_body):
    route = network.admin.create("/routes", route_body)

    network.admin.delete(f"/routes/{route['id']}")

    assert network.admin.list_items("/routes") == []

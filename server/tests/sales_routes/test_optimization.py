from shelfway.sales_routes.optimization import optimize_stops
from tests.support.actors import expect_json
from tests.support.bodies import build_retailer


def create_retailer_at(admin, lat, lng):
    return admin.create("/retailers", build_retailer(lat=lat, lng=lng))["id"]


def request_optimization(actor, retailer_ids):
    return actor.post("/routes/optimize", {"retailerIds": retailer_ids})


def test_crossing_route_is_shortened(network):
    corners = [(0, 0), (0.01, 0.01), (0, 0.01), (0.01, 0)]
    retailer_ids = [create_retailer_at(network.admin, lat, lng) for lat, lng in corners]

    result = expect_json(request_optimization(network.admin, retailer_ids))

    assert (result["originalDistanceM"], result["distanceM"]) == (5369, 4448)


def test_shop_without_a_pin_goes_last(network):
    unpinned_id = create_retailer_at(network.admin, None, None)

    response = request_optimization(network.admin, [unpinned_id, network.retailer.org_id])

    assert expect_json(response)["retailerIds"] == [network.retailer.org_id, unpinned_id]


def test_empty_route_has_no_length():
    assert optimize_stops({}).distance_m == 0


def test_shop_of_another_company_is_not_found(network):
    other_id = create_retailer_at(network.api.create_admin(), 0, 0)

    assert request_optimization(network.admin, [other_id]).status_code == 404


def test_delivery_user_cannot_include_a_shop_without_an_assigned_order(network):
    delivery = network.api.add_member(network.distributor, "delivery")
    network.place_order()

    assert request_optimization(delivery, [network.retailer.org_id]).status_code == 404

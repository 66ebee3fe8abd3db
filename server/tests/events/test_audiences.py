from dataclasses import replace

import pytest

from tests.support.deliveries import add_executive, create_assigned_order, post_assignment
from tests.support.field import create_sales_team
from tests.support.network import Network, create_network
from tests.support.photos import upload_photo
from tests.support.sockets import collect_events


def change_product(network):
    network.admin.patch(f"/products/{network.product_id}", {"basePrice": "130"})


def change_price(network):
    network.distributor.put(f"/price-list/{network.product_id}", {"price": "125"})


def upload_product_photo(network):
    upload_photo(network.admin, subjectType="product", subjectId=network.product_id)


@pytest.mark.parametrize("role", ["admin", "distributor", "retailer"])
def test_each_party_receives_a_status_change(network, role):
    order = network.place_order()

    ids = collect_events(
        getattr(network, role), lambda: network.advance_order(order, "accept"), "order"
    )

    assert ids == [order["id"]]


def test_distributor_receives_a_new_order(network):
    ids = collect_events(network.distributor, network.place_order, "order")

    assert ids == [order["id"] for order in network.distributor.list_items("/orders")]


def test_second_company_of_the_distributor_receives_no_order(network):
    assert collect_events(network.add_competitor().admin, network.place_order, "order") == []


@pytest.mark.parametrize(
    ("role", "inviter"), [("sales", "admin"), ("scout", "admin"), ("delivery", "distributor")]
)
def test_staff_receive_no_order_of_others(api, network, role, inviter):
    member = api.add_member(getattr(network, inviter), role)

    assert collect_events(member, network.place_order, "order") == []


def test_previous_executive_receives_a_reassignment(network):
    executive, colleague = add_executive(network), add_executive(network)
    order = create_assigned_order(network, executive)

    ids = collect_events(executive, lambda: post_assignment(network, order, colleague), "order")

    assert ids == [order["id"]]


def test_sales_executive_receives_a_change_to_an_order_they_booked(network):
    sales = create_sales_team(network).sales
    order = sales.create("/orders", network.build_order())

    ids = collect_events(sales, lambda: network.advance_order(order, "accept"), "order")

    assert ids == [order["id"]]


def test_socket_of_another_workspace_receives_no_order(api, network):
    member = api.add_member(api.create_admin(), "admin", user=network.distributor)

    assert collect_events(member, network.place_order, "order") == []


def test_notification_reaches_a_socket_without_a_membership(network):
    user = replace(network.distributor, membership_id=None)

    ids = collect_events(user, network.place_order, "notification")

    assert ids == [user.list_items("/notifications")[0]["id"]]


def test_refused_action_sends_nothing(network):
    path = f"/orders/{network.place_order()['id']}/dispatch"

    assert collect_events(network.retailer, lambda: network.distributor.post(path), "order") == []


@pytest.mark.parametrize(
    "change",
    [change_product, upload_product_photo, Network.add_product, Network.add_scheme],
)
def test_retailer_receives_a_change_to_the_company_catalog(network, change):
    ids = collect_events(network.retailer, lambda: change(network), "catalog")

    assert ids == [network.admin.org_id]


def test_retailer_receives_a_price_change(network):
    ids = collect_events(network.retailer, lambda: change_price(network), "catalog")

    assert ids == [network.admin.org_id]


def test_second_company_receives_no_price_change(network):
    admin = network.add_competitor().admin

    assert collect_events(admin, lambda: change_price(network), "catalog") == []


def test_unrelated_retailer_receives_no_catalog_change(api, network):
    retailer = create_network(api).retailer

    assert collect_events(retailer, lambda: change_product(network), "catalog") == []

"""Orders that arrive together are stored as one batch, whichever tenants they belong to."""

from uuid import UUID

import pytest
from sqlalchemy.exc import IntegrityError

from shelfway.memberships.models import ActiveMembership, Role
from shelfway.orders.placement import OrderRequest, place_orders
from shelfway.orders.schemas import OrderCreate
from tests.support.actors import expect_json
from tests.support.network import create_network


def build_request(network, qty=5):
    retailer = network.retailer
    ids = map(UUID, (retailer.membership_id, retailer.user_id, retailer.org_id))
    body = OrderCreate.model_validate(network.build_order(qty))
    return OrderRequest(ActiveMembership(*ids, Role.RETAILER), body)


@pytest.fixture
def place_batch(database):
    def place_in_one_transaction(*requests):
        with database.begin_write() as session:
            return place_orders(session, requests)

    return place_in_one_transaction


def test_each_reply_equals_the_stored_order_of_its_request(api, network, place_batch):
    other_network = create_network(api)

    placements = place_batch(build_request(network, qty=1), build_request(other_network, qty=2))

    assert [placement.order.model_dump(mode="json", by_alias=True) for placement in placements] == [
        expect_json(network.retailer.get(f"/orders/{placements[0].order.id}")),
        expect_json(other_network.retailer.get(f"/orders/{placements[1].order.id}")),
    ]


def test_numbers_continue_the_sequence_of_each_company(network, place_batch):
    competitor = network.add_competitor()
    network.place_order()

    placements = place_batch(*map(build_request, [network, competitor, network]))

    numbers = [placement.order.number for placement in placements]
    assert numbers == ["SF-000002", "SF-000001", "SF-000003"]


def test_replay_between_new_orders_keeps_each_result_at_its_index(network, place_batch):
    replayed_request = build_request(network, qty=2)
    place_batch(replayed_request)

    placements = place_batch(
        build_request(network, qty=1), replayed_request, build_request(network, qty=3)
    )

    results = [(placement.order.lines[0].qty, placement.is_replay) for placement in placements]
    assert results == [(1, False), (2, True), (3, False)]


def test_repeated_client_id_fails_the_batch(network, place_batch):
    request = build_request(network)

    with pytest.raises(IntegrityError):
        place_batch(request, request)


def test_two_first_orders_link_the_retailer_to_the_company_once(network, place_batch):
    competitor = network.add_competitor()

    place_batch(build_request(competitor), build_request(competitor))

    retailer_ids = [retailer["id"] for retailer in competitor.admin.list_items("/retailers")]
    assert retailer_ids == [network.retailer.org_id]


def test_dashboard_counts_each_order_of_the_company(network, place_batch):
    competitor = network.add_competitor()

    place_batch(*map(build_request, [network, competitor, network]))

    dashboard = expect_json(network.admin.get("/dashboard?period=today"))
    assert (dashboard["orderCount"], dashboard["orderValue"]) == (2, "1200.00")


def test_distributor_is_notified_of_its_own_orders_only(api, network, place_batch):
    own_placement, _other = place_batch(build_request(network), build_request(create_network(api)))

    notifications = network.distributor.list_items("/notifications")

    assert [item["orderId"] for item in notifications] == [str(own_placement.order.id)]

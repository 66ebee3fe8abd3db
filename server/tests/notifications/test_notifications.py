from uuid import UUID

import pytest

from shelfway.memberships.models import Membership, MembershipStatus
from shelfway.notifications import service
from tests.support.actors import expect_json
from tests.support.clock import advance_time
from tests.support.deliveries import add_executive, build_failed_attempt, create_assigned_order
from tests.support.field import create_sales_team


def list_notifications(actor, **params):
    return actor.list_items("/notifications", **params)


def list_statuses(actor):
    return [(item["type"], item["orderStatus"]) for item in list_notifications(actor)]


def get_unread_count(actor):
    return expect_json(actor.get("/notifications/unread-count"))["unreadCount"]


@pytest.fixture
def distributor(network):
    return network.distributor


def test_new_order_names_its_shop_and_workspace(network, distributor):
    order = network.place_order()

    [item] = list_notifications(distributor)

    assert (item["type"], item["orderId"]) == ("order_placed", order["id"])
    assert (item["orderNumber"], item["retailerName"]) == ("SF-000001", "Lakshmi Stores")
    assert (item["membershipId"], item["orgName"]) == (distributor.membership_id, "Metro Traders")


def test_new_order_notifies_every_user_of_the_distributor(api, network):
    colleague = api.add_member(network.distributor, "distributor")

    network.place_order()

    assert list_statuses(colleague) == [("order_placed", "submitted")]


def test_replayed_order_notifies_once(network):
    body = network.build_order()

    network.retailer.post("/orders", body)
    network.retailer.post("/orders", body)

    assert list_statuses(network.distributor) == [("order_placed", "submitted")]


def test_retailer_is_notified_of_each_status_newest_first(network):
    network.advance_order(network.place_order(), "accept", "dispatch")

    assert list_statuses(network.retailer) == [
        ("order_status_changed", "dispatched"),
        ("order_status_changed", "accepted"),
    ]


def test_distributor_is_notified_of_a_cancellation(network):
    network.retailer.post(f"/orders/{network.place_order()['id']}/cancel")

    assert list_statuses(network.distributor)[0] == ("order_status_changed", "cancelled")


def test_retailer_is_notified_of_a_reduction(network):
    body = {"lines": [{"productId": network.product_id, "qty": 2}]}

    network.distributor.patch(f"/orders/{network.place_order()['id']}/lines", body)

    assert list_statuses(network.retailer) == [("order_edited", "submitted")]


def test_sales_executive_is_notified_of_an_order_they_booked(network):
    sales = create_sales_team(network).sales

    network.advance_order(sales.create("/orders", network.build_order()), "accept")

    assert list_statuses(sales) == [("order_status_changed", "accepted")]


def test_only_the_assigned_executive_is_notified(network):
    executive, colleague = add_executive(network), add_executive(network)

    create_assigned_order(network, executive)

    assert list_statuses(executive) == [("delivery_assigned", "dispatched")]
    assert list_statuses(colleague) == []


def test_distributor_is_notified_of_a_failed_attempt(network):
    executive = add_executive(network)
    order = create_assigned_order(network, executive)

    executive.create("/deliveries/failed-attempts", build_failed_attempt(order))

    assert list_statuses(network.distributor)[0] == ("delivery_failed", "dispatched")


def test_admin_is_not_notified_of_orders(network):
    network.advance_order(network.place_order(), "accept")

    assert list_statuses(network.admin) == []


def test_existing_user_is_notified_of_an_invite(api):
    user, admin = api.sign_in(), api.create_admin()

    admin.create_invite("scout", identifier=user.identifier)

    [item] = user.list_items("/notifications")
    assert (item["type"], item["orgName"]) == ("invite_received", "Sunfield Foods")


def test_accepting_an_invite_removes_its_notification(api):
    assert list_notifications(api.add_member(api.create_admin(), "scout")) == []


def test_notifications_of_a_disabled_membership_are_hidden(database, network, distributor):
    network.place_order()

    with database.begin_write() as session:
        membership = session.get_one(Membership, UUID(distributor.membership_id))
        membership.status = MembershipStatus.DISABLED

    assert (distributor.list_items("/notifications"), get_unread_count(distributor)) == ([], 0)


def test_marking_one_read_leaves_the_others_unread(network, distributor):
    network.place_order()
    network.place_order()
    newest = list_notifications(distributor)[0]

    distributor.post(f"/notifications/{newest['id']}/read")

    unread = list_notifications(distributor, unread=True)
    assert [item["orderNumber"] for item in unread] == ["SF-000001"]


def test_marking_all_read_leaves_a_later_notification_unread(network, distributor):
    network.place_order()
    network.place_order()
    newest = list_notifications(distributor)[0]
    network.place_order()

    response = distributor.post("/notifications/read", {"throughId": newest["id"]})

    assert expect_json(response) == {"unreadCount": 1}


def test_marking_read_does_not_affect_a_colleague(api, network, distributor):
    colleague = api.add_member(distributor, "distributor")
    network.place_order()

    colleague.post(f"/notifications/{list_notifications(colleague)[0]['id']}/read")

    assert get_unread_count(distributor) == 1


def test_notification_of_another_user_returns_404(network):
    network.place_order()
    [item] = list_notifications(network.distributor)

    assert network.retailer.post(f"/notifications/{item['id']}/read").status_code == 404


def test_unread_count_stops_at_its_limit(network, distributor, monkeypatch):
    monkeypatch.setattr(service, "MAX_UNREAD_COUNT", 1)

    network.place_order()
    network.place_order()

    assert get_unread_count(distributor) == 1


def test_search_matches_the_order_number(network):
    network.place_order()
    network.place_order()

    items = network.distributor.list_items("/notifications", search="sf-000002")

    assert [item["orderNumber"] for item in items] == ["SF-000002"]


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_notifications_are_kept_for_30_days(database, network, age_days, expected_count):
    network.place_order()

    with (
        advance_time(days=age_days),
        database.begin_write() as session,
    ):
        service.delete_old_notifications(session)

    assert len(list_notifications(network.distributor)) == expected_count

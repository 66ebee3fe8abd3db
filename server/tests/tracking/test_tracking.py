import pytest
import time_machine

from shelfway.tracking.pings import delete_expired_pings
from tests.support.actors import expect_json
from tests.support.deliveries import add_executive, build_delivery, create_assigned_order

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def sales(network):
    return network.api.add_member(network.admin, "sales")


def build_ping(at, lat=12.9716):
    return {"at": at, "lat": lat, "lng": 77.5946, "accuracyM": 8, "activity": "travel"}


def send_pings(actor, *pings):
    return actor.post("/pings", {"pings": pings})


def get_day(manager, member):
    return manager.get(f"/team/{member.membership_id}/day")


def test_resent_ping_is_stored_once(sales):
    send_pings(sales, build_ping("2027-01-04T05:00:00Z"))

    response = send_pings(
        sales, build_ping("2027-01-04T10:30:00+05:30"), build_ping("2027-01-04T05:05:00Z")
    )

    assert expect_json(response, 201) == {"storedCount": 1}


@pytest.mark.parametrize("at", ["2026-10-01T00:00:00Z", "2027-01-05T00:00:00Z"])
def test_expired_or_future_ping_is_dropped(sales, at):
    assert expect_json(send_pings(sales, build_ping(at))) == {"storedCount": 0}


def test_retailer_cannot_send_pings(network):
    assert send_pings(network.retailer, build_ping("2027-01-04T05:00:00Z")).status_code == 403


def test_team_lists_the_latest_ping(network, sales):
    send_pings(sales, build_ping("2027-01-04T06:00:00Z", 13), build_ping("2027-01-04T05:00:00Z"))

    assert [member["lastPing"]["lat"] for member in network.admin.list_items("/team")] == [13]


def test_distributor_lists_only_its_delivery_staff(network, sales):
    delivery = network.api.add_member(network.distributor, "delivery")

    members = network.distributor.list_items("/team")

    assert [member["membershipId"] for member in members] == [delivery.membership_id]


def test_admin_cannot_read_the_day_of_delivery_staff(network):
    delivery = network.api.add_member(network.distributor, "delivery")

    assert get_day(network.admin, delivery).status_code == 404


def test_trail_covers_the_company_day(network, sales):
    send_pings(
        sales,
        build_ping("2027-01-03T18:29:00Z", 14),
        build_ping("2027-01-03T18:30:00Z"),
        build_ping("2027-01-04T05:00:00Z", 12.9761),
    )

    day = expect_json(get_day(network.admin, sales))

    assert (len(day["pings"]), day["distanceM"]) == (2, 500)


def test_job_deletes_only_pings_older_than_90_days(network, sales, database):
    send_pings(sales, build_ping("2027-01-04T05:00:00Z"), build_ping("2027-01-04T07:00:00Z"))

    with time_machine.travel("2027-04-04T06:00:00Z"), database.begin_write() as session:
        delete_expired_pings(session)

    pings = expect_json(get_day(network.admin, sales))["pings"]
    assert [ping["at"] for ping in pings] == ["2027-01-04T07:00:00Z"]


def test_day_of_delivery_staff_lists_only_attempted_deliveries(network):
    executive = add_executive(network)
    executive.create("/deliveries", build_delivery(create_assigned_order(network, executive)))
    create_assigned_order(network, executive)

    deliveries = expect_json(get_day(network.distributor, executive))["deliveries"]

    assert [delivery["orderNumber"] for delivery in deliveries] == ["SF-000001"]

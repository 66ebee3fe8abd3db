from datetime import timedelta
from uuid import uuid4

from shelfway.visits import sales_day
from tests.support.actors import expect_json
from tests.support.bodies import build_retailer
from tests.support.field import MONDAY_MORNING


def get_day(team):
    return expect_json(team.sales.get("/sales-day"))


def test_day_lists_routes_with_their_stops(team):
    [route] = get_day(team)["routes"]

    assert (route["weekdays"], route["retailerIds"]) == ([1], [team.retailer_id])


def test_day_lists_only_visits_of_today(team):
    team.check_in(checkInAt="2027-01-03T04:30:00Z")
    visit = team.check_in()

    assert [item["id"] for item in get_day(team)["visits"]] == [visit["id"]]


def test_day_lists_only_own_orders(team):
    team.network.place_order(qty=1)
    team.sales.create("/orders", team.network.build_order(qty=5))

    assert [order["net"] for order in get_day(team)["orders"]] == ["600.00"]


def test_day_omits_inactive_retailers(team):
    team.network.admin.patch(f"/retailers/{team.retailer_id}", {"active": False})

    assert get_day(team)["retailers"] == []


def test_retailer_limit_keeps_the_route_stops(team, monkeypatch):
    monkeypatch.setattr(sales_day, "MAX_RETAILER_COUNT", 1)
    team.network.admin.create("/retailers", build_retailer(name="Annapurna Mart"))

    day = get_day(team)

    assert [retailer["name"] for retailer in day["retailers"]] == ["Lakshmi Stores"]
    assert day["hasMoreRetailers"] is True


def test_retailer_limit_keeps_the_shops_visited_today(team, monkeypatch):
    monkeypatch.setattr(sales_day, "MAX_RETAILER_COUNT", 2)
    team.network.admin.create("/retailers", build_retailer(name="Annapurna Mart"))
    retailer = team.network.admin.create("/retailers", build_retailer(name="Zenith Mart"))
    team.check_in(retailerId=retailer["id"])

    names = [retailer["name"] for retailer in get_day(team)["retailers"]]

    assert names == ["Lakshmi Stores", "Zenith Mart"]


def test_retailer_lists_its_last_three_orders(team, clock):
    for qty in (1, 2, 3, 4):
        team.sales.create("/orders", team.network.build_order(qty=qty))
        clock.shift(timedelta(days=1))

    [retailer] = get_day(team)["retailers"]

    assert [order["net"] for order in retailer["recentOrders"]] == ["480.00", "360.00", "240.00"]


def test_recent_orders_omit_orders_of_other_placers(team):
    team.network.place_order()

    assert get_day(team)["retailers"][0]["recentOrders"] == []


def test_skip_replay_stores_one_skip(team):
    body = {
        "clientId": str(uuid4()),
        "retailerId": team.retailer_id,
        "skippedAt": MONDAY_MORNING,
        "reason": "Road blocked",
    }
    team.sales.create("/visits/skips", body)
    expect_json(team.sales.post("/visits/skips", body))

    assert [skip["reason"] for skip in get_day(team)["skips"]] == ["Road blocked"]


def test_workday_end_replay_keeps_the_first_time(team):
    body = {"clientId": str(uuid4()), "workdayClientId": team.start_workday()["clientId"]}
    team.sales.post("/workdays/ends", body | {"endedAt": "2027-01-04T10:00:00Z"})

    response = team.sales.post("/workdays/ends", body | {"endedAt": "2027-01-04T11:00:00Z"})

    assert expect_json(response)["endedAt"] == "2027-01-04T10:00:00Z"


def test_second_workday_ends_the_open_one(team):
    team.start_workday()
    team.start_workday("2027-01-04T08:00:00Z")

    end_times = [workday["endedAt"] for workday in get_day(team)["workdays"]]

    assert end_times == ["2027-01-04T08:00:00Z", None]


def test_retailer_search_matches_the_name(team):
    team.network.admin.create("/retailers", build_retailer(name="Annapurna Mart"))

    retailers = team.sales.list_items("/sales-day/retailers", search="anna")

    assert [retailer["name"] for retailer in retailers] == ["Annapurna Mart"]

import pytest

from tests.support.actors import expect_json
from tests.support.bodies import build_retailer
from tests.support.field import build_check_out
from tests.support.photos import upload_photo


@pytest.mark.parametrize(
    ("lat", "distance_m", "compliant"),
    [(12.9761, 500, False), (12.9733, 189, True), (12.9735, 211, False)],
)
def test_regression_9_distance_decides_compliance(team, lat, distance_m, compliant):
    visit = team.check_in(checkInLat=lat)

    assert (visit["distanceM"], visit["compliant"]) == (distance_m, compliant)


def test_exactly_200_m_is_compliant(team):
    visit = team.check_in(checkInLat=12.97339864)

    assert (visit["distanceM"], visit["compliant"]) == (200, True)


def test_mocked_location_is_non_compliant(team):
    visit = team.check_in(locationMocked=True)

    assert (visit["distanceM"], visit["locationMocked"], visit["compliant"]) == (0, True, False)


def test_retailer_without_pin_has_no_distance(team):
    retailer = team.network.admin.create("/retailers", build_retailer(lat=None, lng=None))

    visit = team.check_in(retailerId=retailer["id"])

    assert (visit["distanceM"], visit["compliant"]) == (None, False)


def test_position_0_0_returns_422(team):
    response = team.sales.post("/visits", team.build_visit(checkInLat=0, checkInLng=0))

    assert expect_json(response, 422)["code"] == "invalid_position"


def test_replay_returns_the_original_visit(team):
    body = team.build_visit()
    visit = team.sales.create("/visits", body)

    assert expect_json(team.sales.post("/visits", body | {"checkInLat": 13})) == visit


def test_work_date_follows_the_company_time_zone(team):
    assert team.check_in(checkInAt="2027-01-03T18:31:00Z")["workDate"] == "2027-01-04"


def test_future_check_in_time_is_replaced_by_the_receipt_time(team):
    assert team.check_in(checkInAt="2030-01-01T00:00:00Z")["workDate"] == "2027-01-04"


def test_retailer_outside_the_scope_returns_404(team):
    other_sales = team.network.api.add_member(team.network.admin, "sales")

    assert other_sales.post("/visits", team.build_visit()).status_code == 404


def test_other_sales_user_cannot_read_the_visit(team):
    other_sales = team.network.api.add_member(team.network.admin, "sales")

    assert other_sales.get(f"/visits/{team.check_in()['id']}").status_code == 404


def test_competitor_lists_no_visits_of_a_shared_retailer(team):
    team.check_in()

    assert team.network.add_competitor().admin.list_items("/visits") == []


def test_second_check_in_closes_the_open_visit(team):
    first_visit = team.check_in()

    team.check_in(checkInAt="2027-01-04T05:00:00Z")

    visit = expect_json(team.sales.get(f"/visits/{first_visit['id']}"))
    assert (visit["checkOutAt"], visit["autoClosed"]) == ("2027-01-04T05:00:00Z", True)


def test_check_out_stores_the_outcome(team):
    body = build_check_out(team.check_in(), outcome="no_order", reason="Enough stock")

    visit = expect_json(team.sales.post("/visits/check-outs", body))

    assert (visit["outcome"], visit["reason"]) == ("no_order", "Enough stock")


def test_no_order_without_reason_returns_422(team):
    body = build_check_out(team.check_in(), outcome="no_order")

    error = expect_json(team.sales.post("/visits/check-outs", body), 422)

    assert error["fields"] == {"reason": "Choose why there is no order"}


def test_check_out_replay_changes_nothing(team):
    body = build_check_out(team.check_in())
    team.sales.post("/visits/check-outs", body)

    response = team.sales.post("/visits/check-outs", body | {"outcome": "closed"})

    assert expect_json(response)["outcome"] == "ordered"


def test_second_check_out_returns_422(team):
    visit = team.check_in()
    team.sales.post("/visits/check-outs", build_check_out(visit))

    response = team.sales.post("/visits/check-outs", build_check_out(visit))

    assert expect_json(response, 422)["code"] == "visit_checked_out"


def test_check_out_time_is_never_before_check_in(team):
    body = build_check_out(team.check_in(), checkOutAt="2027-01-04T04:00:00Z")

    visit = expect_json(team.sales.post("/visits/check-outs", body))

    assert visit["checkOutAt"] == "2027-01-04T04:30:00Z"


def test_admin_reads_the_photo_of_a_visit(team):
    client_id = team.check_in()["clientId"]
    expect_json(upload_photo(team.sales, subjectType="visit", subjectClientId=client_id), 201)

    [visit] = team.network.admin.list_items("/visits")

    assert team.network.admin.get(visit["photoUrl"]).status_code == 200

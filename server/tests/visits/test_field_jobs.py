from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta

from sqlalchemy import select

from shelfway.core.database import Database
from shelfway.visits.jobs import auto_close_visits_and_workdays, record_planned_stops
from shelfway.visits.models import PlannedStop
from tests.support.actors import expect_json
from tests.support.field import build_check_out

MONDAY = date(2027, 1, 4)
MONDAY_END = "2027-01-04T18:30:00Z"


def run_job(database, job):
    with database.begin_write() as session:
        job(session)


def list_planned_dates(database):
    with database.begin_read() as session:
        return session.scalars(select(PlannedStop.work_date)).all()


def test_visit_stays_open_until_the_company_day_ends(team, clock, database):
    team.check_in()
    clock.move_to("2027-01-04T18:29:00Z")

    run_job(database, auto_close_visits_and_workdays)

    assert team.sales.list_items("/visits")[0]["checkOutAt"] is None


def test_open_visit_closes_at_the_end_of_the_company_day(team, clock, database):
    team.check_in()
    clock.move_to("2027-01-04T19:00:00Z")

    run_job(database, auto_close_visits_and_workdays)

    [visit] = team.sales.list_items("/visits")
    assert (visit["checkOutAt"], visit["autoClosed"]) == (MONDAY_END, True)


def test_open_workday_closes_at_the_end_of_the_company_day(team, clock, database):
    team.start_workday()
    clock.move_to("2027-01-04T19:00:00Z")

    run_job(database, auto_close_visits_and_workdays)

    response = team.network.admin.get(f"/team/{team.sales.membership_id}/day?date={MONDAY}")
    assert expect_json(response)["workdays"][0]["endedAt"] == MONDAY_END


def test_check_out_overrides_an_automatic_close(team, clock, database):
    body = build_check_out(team.check_in())
    clock.move_to("2027-01-04T19:00:00Z")
    run_job(database, auto_close_visits_and_workdays)

    visit = expect_json(team.sales.post("/visits/check-outs", body))

    assert (visit["checkOutAt"], visit["autoClosed"]) == ("2027-01-04T04:40:00Z", False)


def test_two_processes_record_each_planned_stop_once(team, app, database):
    second_database = Database(app.state.settings.database_url)

    with ThreadPoolExecutor() as executor:
        list(executor.map(run_job, [database, second_database], [record_planned_stops] * 2))
    second_database.close()

    assert list_planned_dates(database) == [MONDAY]


def test_no_stop_is_planned_on_another_weekday(team, clock, database):
    clock.shift(timedelta(days=1))

    run_job(database, record_planned_stops)

    assert list_planned_dates(database) == []


def test_route_edit_updates_the_plan_of_today(team, database):
    run_job(database, record_planned_stops)
    team.network.admin.patch(f"/routes/{team.route_id}", {"retailerIds": []})

    run_job(database, record_planned_stops)

    assert list_planned_dates(database) == []


def test_route_edit_keeps_the_plan_of_a_past_date(team, clock, database):
    run_job(database, record_planned_stops)
    clock.shift(timedelta(days=7))
    team.network.admin.patch(f"/routes/{team.route_id}", {"retailerIds": []})

    run_job(database, record_planned_stops)

    assert list_planned_dates(database) == [MONDAY]

"""Every figure equals a plain recomputation from the orders, after seeded random trade."""

from collections import Counter
from datetime import date, timedelta

import pytest
from sqlalchemy import select

from shelfway.cli import create_parser
from shelfway.reports.models import (
    ClosedOrderCounts,
    CoverageInterval,
    DailyProductSales,
    DailySales,
    ReorderPattern,
)
from tests.support import recomputed_figures as recomputed
from tests.support.random_trade import RandomTrade
from tests.support.reports import get_dashboard, get_report

STEP_COUNT = 200
# The steps span about 12 days from 4 January.
PERIODS = [
    (date(2027, 1, 1), date(2027, 1, 31)),
    (date(2027, 1, 5), date(2027, 1, 8)),
    (date(2027, 1, 9), date(2027, 1, 9)),
    (date(2027, 1, 13), date(2027, 1, 31)),
]


@pytest.fixture(params=[1, 2, 3])
def trade(request, network, clock):
    trade = RandomTrade(network, clock, seed=request.param)
    trade.run_steps(STEP_COUNT)
    return trade


def pick_fields(values, expected):
    return {name: values[name] for name in expected}


def check_reports(actor, start, end, expected_reports):
    for name, (expected_totals, expected_rows) in expected_reports.items():
        report = get_report(actor, name, **{"from": str(start), "to": str(end)})
        rows = {row.get("status") or row["id"]: row for row in report["rows"]}
        assert pick_fields(report["totals"], expected_totals) == expected_totals, (name, start)
        assert {
            key: pick_fields(row, expected_rows.get(key, row)) for key, row in rows.items()
        } == expected_rows, (name, start)


def check_dashboard(network, orders, retailers):
    for period, day_count in {"today": 1, "7d": 7, "30d": 30}.items():
        dashboard = get_dashboard(network, period)
        today = date.fromisoformat(dashboard["to"])
        for figures, end in (
            (dashboard, today),
            (dashboard["previous"], today - timedelta(days=day_count)),
        ):
            period_orders = recomputed.filter_by_date(
                orders, end - timedelta(days=day_count - 1), end
            )
            expected = recomputed.summarize_fulfilment(period_orders)
            expected |= recomputed.summarize_coverage(period_orders, retailers)
            assert pick_fields(figures, expected) == expected, (period, end)
    assert dashboard["activeRetailerCount"] == len(retailers)
    for day in dashboard["dailySales"]:
        order_date = date.fromisoformat(day.pop("date"))
        assert day == recomputed.summarize_sales(
            recomputed.filter_by_date(orders, order_date, order_date)
        )


def test_figures_equal_a_recomputation_from_the_orders(network, trade):
    admin, distributor = network.admin, network.distributor
    company_orders, distributor_orders = map(recomputed.load_orders, (admin, distributor))
    all_retailers = admin.list_items("/retailers")
    area_ids = {retailer["id"]: retailer["areaId"] for retailer in all_retailers}
    retailers = [retailer for retailer in all_retailers if retailer["active"]]

    check_dashboard(network, company_orders, retailers)
    for start, end in PERIODS:
        dates = {"from": str(start), "to": str(end)}
        orders = recomputed.filter_by_date(company_orders, start, end)
        check_reports(
            admin, start, end, recomputed.recompute_company_reports(orders, retailers, area_ids)
        )
        uncovered = admin.list_items("/reports/coverage/uncovered-retailers", **dates)
        assert {shop["id"] for shop in uncovered} == recomputed.list_uncovered_ids(
            orders, retailers
        )

        orders = recomputed.filter_by_date(distributor_orders, start, end)
        coverage = recomputed.summarize_coverage(orders, all_retailers)
        expected_reports = recomputed.recompute_shared_reports(orders) | {
            "coverage": (coverage, {None: coverage})
        }
        check_reports(distributor, start, end, expected_reports)


def test_inbox_counts_equal_a_count_of_the_orders(network, trade):
    orders = recomputed.load_orders(network.distributor)

    items = network.distributor.list_items("/orders/counts")

    counts = Counter({item["status"]: item["count"] for item in items})
    assert counts == Counter(order["status"] for order in orders)


def read_summaries(database):
    """Return the rows of each summary table, without those that changes have reduced to zeros."""
    summaries = {}
    with database.begin_read() as session:
        for model in (
            DailySales,
            DailyProductSales,
            ClosedOrderCounts,
            CoverageInterval,
            ReorderPattern,
        ):
            key_length = len(model.__table__.primary_key)
            summaries[model] = {
                row for row in session.execute(select(model.__table__)) if any(row[key_length:])
            }
    return summaries


def test_rebuild_command_restores_the_maintained_summaries(app, database, trade, monkeypatch):
    maintained = read_summaries(database)
    with database.begin_write() as session:
        for model in maintained:
            session.execute(model.__table__.delete())
    monkeypatch.setenv("DATABASE_URL", app.state.settings.database_url)

    arguments = create_parser().parse_args(["rebuild-summaries"])
    arguments.run(arguments)

    assert all(maintained.values())
    assert read_summaries(database) == maintained

from datetime import timedelta

import pytest

from benchmarks.insights import analyze_company, list_alarms, list_expected_alarms
from benchmarks.simulated_company import Problem, SimulatedCompany
from shelfway.insights.engine import rank_findings
from shelfway.insights.findings import Finding, FindingKind
from shelfway.insights.rendering import InsightContent, format_figures, load_texts
from shelfway.insights.significance import (
    Proportion,
    score_pairs,
    score_proportions,
    summarize_pairs,
)
from tests.support.actors import expect_json
from tests.support.deliveries import add_executive, build_delivery, create_assigned_order
from tests.support.reports import list_placeholders, place_orders, post_insight

SEED = 1


def get_item(network, kind):
    items = expect_json(post_insight(network, "2027-01-04", "2027-01-18"), 201)["items"]
    return next(item for item in items if item["kind"] == kind)


@pytest.fixture
def scheme_network(network, clock):
    """Two orders a day of 5 units for a week, then of 10 units at 10% off for a week."""
    network.add_scheme(name="Oil festival", startDate="2027-01-11")
    for qty in [5] * 7 + [10] * 7:
        network.place_order(qty)
        network.place_order(qty)
        clock.shift(timedelta(days=1))
    return network


@pytest.mark.parametrize("problem", Problem, ids=lambda problem: problem.name)
def test_severe_injected_problem_is_detected(problem):
    company = SimulatedCompany(SEED, problem, severity=1)

    assert list_alarms(company) & list_expected_alarms(company)


def test_company_without_a_problem_raises_no_alarm():
    assert list_alarms(SimulatedCompany(SEED, None)) == set()


@pytest.mark.parametrize("problem", Problem, ids=lambda problem: problem.name)
def test_first_finding_supplies_every_placeholder_of_its_text(problem):
    findings, registry = analyze_company(SimulatedCompany(SEED, problem, severity=1))
    content = InsightContent(
        currency="INR",
        findings=findings,
        subjects=registry.subjects,
        written_findings=[],
        written_language="en",
    )
    finding = findings[0]

    figures = format_figures(finding, content, "en")

    assert list_placeholders(load_texts("en")[finding.kind]) <= figures.keys()


def test_scheme_uplift_compares_with_the_weeks_before(scheme_network):
    item = get_item(scheme_network, "scheme_uplift")

    assert (item["title"], item["metric"]) == ("Oil festival lifted sales", "+100%")


def test_scheme_without_a_name_is_named_after_its_product(scheme_network):
    [scheme] = scheme_network.admin.list_items("/schemes")
    scheme_network.admin.patch(f"/schemes/{scheme['id']}", {"name": ""})

    item = get_item(scheme_network, "scheme_uplift")

    assert item["title"] == "Sunflower Oil 1 L lifted sales"


def test_forecast_is_the_mean_of_the_last_whole_weeks(scheme_network):
    item = get_item(scheme_network, "forecast")

    assert (item["metric"], item["detail"]) == (
        "₹11,760",
        "The average of the last 2 weeks, which ranged from ₹8,400 to ₹15,120.",
    )


def test_only_distributor_is_compared_with_the_normal_fill_rate(network):
    executive = add_executive(network)
    for _ in range(6):
        order = create_assigned_order(network, executive, qty=10)
        executive.create("/deliveries", build_delivery(order, 6, shortReason="Out of stock"))
    place_orders(network, 14)

    item = get_item(network, "low_fill_rate")

    assert (item["title"], item["metric"]) == ("Metro Traders has a low fill rate", "60%")


def test_findings_rank_by_money_at_stake_with_descriptions_last():
    findings = [
        Finding(FindingKind.SOME_OVERDUE, money_at_stake=900),
        Finding(FindingKind.COVERAGE_GAP, money_at_stake=100),
        Finding(FindingKind.AREA_FELL, money_at_stake=500),
    ]

    assert [finding.kind for finding in rank_findings(findings)] == [
        "area_fell",
        "coverage_gap",
        "some_overdue",
    ]


def test_paired_score_approximates_the_t_distribution():
    # t = 4.243 with 4 degrees of freedom has a two-sided p of 0.0132, which is z = 2.48.
    sample = summarize_pairs([(0, 1), (0, 2), (0, 3), (0, 4), (0, 5)])

    assert score_pairs(sample) == pytest.approx(2.48, abs=0.03)


def test_equal_proportions_score_zero():
    assert score_proportions(Proportion(10, 10), Proportion(40, 40)) == 0

import re

import pytest

from shelfway.insights import service
from shelfway.insights.engine import generate_findings
from shelfway.insights.findings import Finding, FindingKind
from shelfway.insights.rendering import load_texts
from tests.support.actors import expect_json
from tests.support.deliveries import add_executive, build_delivery, create_assigned_order
from tests.support.field import build_survey, create_sales_team
from tests.support.reports import list_placeholders, place_orders, post_insight


@pytest.mark.parametrize("order_count", [5, 19])
def test_acceptance_check_10_under_twenty_orders_is_not_enough(network, order_count):
    place_orders(network, order_count)

    assert expect_json(post_insight(network), 422)["message"] == "Not enough data yet"


def test_rejected_order_does_not_count_towards_twenty(network):
    rejected, *_ = place_orders(network, 20)
    network.distributor.post(f"/orders/{rejected['id']}/reject", {"reason": "Unpaid bill"})

    assert expect_json(post_insight(network), 422)["code"] == "not_enough_data"


def test_twenty_ordinary_orders_give_three_descriptive_findings(network):
    place_orders(network, 20)

    items = expect_json(post_insight(network), 201)["items"]

    assert [(item["title"], item["metric"]) for item in items] == [
        ("Sales in this period", "₹12,000"),
        ("Sunflower Oil 1 L sold the most", "100%"),
        ("Market coverage", "0%"),
    ]


@pytest.mark.parametrize(
    ("start", "end"), [("2027-01-04", "2027-01-04"), ("2000-01-01", "2199-12-31")]
)
def test_shortest_and_longest_periods_give_findings(network, start, end):
    place_orders(network, 20)

    assert len(expect_json(post_insight(network, start, end), 201)["items"]) == 3


def test_reversed_period_is_refused_at_its_end(network):
    error = expect_json(post_insight(network, "2027-01-04", "2027-01-03"), 422)

    assert error["fields"] == {"periodTo": "The end date must not be before the start date"}


def test_finding_links_to_its_report_for_the_period(network):
    place_orders(network, 20)

    evidence = expect_json(post_insight(network), 201)["items"][1]["evidence"]

    assert evidence == {
        "name": "sales-by-product",
        "from": "2026-12-06",
        "to": "2027-01-04",
        "areaId": None,
        "areaName": None,
    }


def test_finding_on_a_subarea_names_the_area_of_its_report(network, monkeypatch):
    north_id = network.admin.create("/areas", {"name": "North"})["id"]
    hills_id = network.admin.create("/areas", {"name": "Hills", "parentId": north_id})["id"]
    place_orders(network.add_retailer(areaId=hills_id), 20)
    monkeypatch.setattr(
        service,
        "generate_findings",
        lambda aggregates: [
            Finding(
                FindingKind.AREA_FELL,
                labels={"subject": aggregates.areas[0].label},
                amounts={"difference": 100, "value": 100},
                rates={"change": -0.5},
            )
        ],
    )

    [item] = expect_json(post_insight(network), 201)["items"]

    assert item["evidence"]["areaName"] == "North"


def test_period_that_ends_in_the_future_is_saved_up_to_today(network):
    place_orders(network, 20)

    insight = expect_json(post_insight(network, end="2027-01-31"), 201)

    assert insight["periodTo"] == "2027-01-04"


def test_earlier_results_are_listed_newest_first(network):
    place_orders(network, 20)
    post_insight(network, "2027-01-01")
    post_insight(network, "2027-01-02")

    insights = network.admin.list_items("/insights")

    assert [insight["periodFrom"] for insight in insights] == ["2027-01-02", "2027-01-01"]


def test_results_of_another_company_are_not_listed(network):
    place_orders(network, 20)
    post_insight(network)

    assert network.add_competitor().admin.list_items("/insights") == []


def test_stored_findings_follow_the_language_of_the_user(network):
    place_orders(network, 20)
    post_insight(network)

    network.admin.patch("/me", {"locale": "hi"})

    assert network.admin.list_items("/insights")[0]["items"][0]["title"] == "इस अवधि की बिक्री"


@pytest.mark.parametrize("kind", FindingKind)
def test_hindi_text_shows_the_same_figures_as_english(kind):
    assert list_placeholders(load_texts("hi")[kind]) == list_placeholders(load_texts("en")[kind])


def test_no_name_or_phone_number_reaches_either_engine(api, network, chat_server, monkeypatch):
    team, executive = create_sales_team(network), add_executive(network)
    team.sales.patch("/me", {"name": "Route Seller"})
    team.check_in()
    executive.create("/deliveries", build_delivery(create_assigned_order(network, executive)))
    scout = api.add_member(network.admin, "scout")
    scout.create("/surveys", build_survey())
    scout.create("/surveys", build_survey(surveyedAt="2026-12-01T12:00:00Z"))
    place_orders(network, 20)
    built_in_inputs = []

    def record_input(aggregates):
        built_in_inputs.append(repr(aggregates))
        return generate_findings(aggregates)

    monkeypatch.setattr(service, "generate_findings", record_input)

    post_insight(network)

    [built_in_input], [llm_input] = built_in_inputs, chat_server.request_bodies
    names = "Sunfield|Sunflower|P-01|Metro|Lakshmi|Shop Owner|98450"
    names += "|Route Seller|Goldrop|Green Basket|All areas|@"
    assert re.findall(names, built_in_input + llm_input, re.IGNORECASE) == []

import pytest

from shelfway.reports.schemas import ReportName
from shelfway.visits.jobs import record_planned_stops
from tests.support.actors import expect_json
from tests.support.deliveries import build_delivery, create_assigned_order
from tests.support.field import build_check_out, build_survey, create_sales_team
from tests.support.reports import (
    get_report,
    list_cells,
    list_csv_lines,
    place_accepted_order,
)


@pytest.fixture
def north_id(network):
    """The area North, with a shop that ordered 120.00, and its subarea Hills with 240.00."""
    north_id = network.admin.create("/areas", {"name": "North"})["id"]
    hills_id = network.admin.create("/areas", {"name": "Hills", "parentId": north_id})["id"]
    place_accepted_order(network.add_retailer(name="North Mart", areaId=north_id), qty=1)
    network.add_retailer(name="Hill Mart", areaId=hills_id).place_order(qty=2)
    return north_id


def list_uncovered_names(actor, **params):
    return [
        shop["name"] for shop in actor.list_items("/reports/coverage/uncovered-retailers", **params)
    ]


@pytest.mark.parametrize("name", ReportName)
def test_company_without_records_has_no_rows(api, name):
    assert get_report(api.create_admin(), name)["rows"] == []


def test_reversed_range_is_refused_at_its_end(network):
    response = network.admin.get("/reports/coverage?from=2027-01-04&to=2027-01-03")

    assert expect_json(response, 422)["fields"] == {
        "to": "The end date must not be before the start date"
    }


def test_default_period_is_the_last_thirty_days(network):
    report = get_report(network.admin, "sales-by-product")

    assert (report["from"], report["to"]) == ("2026-12-06", "2027-01-04")


def test_area_includes_its_descendants(network, north_id):
    cells = list_cells(network.admin, "sales-by-area", "name", "orderValue", "hasSubareas")

    assert cells == [("North", "360.00", True)]


def test_area_report_lists_its_subareas_and_its_own_orders(network, north_id):
    cells = list_cells(network.admin, "sales-by-area", "name", "orderValue", areaId=north_id)

    assert cells == [("Hills", "240.00"), ("North", "120.00")]


def test_area_of_another_company_returns_404(api, north_id):
    response = api.create_admin().get("/reports/sales-by-area", params={"areaId": north_id})

    assert response.status_code == 404


def test_orders_of_retailers_have_their_own_salesperson_row(network):
    team = create_sales_team(network)
    team.sales.create("/orders", network.build_order(qty=2))
    network.place_order(qty=1)

    cells = list_cells(network.admin, "sales-by-salesperson", "id", "orderValue")

    assert cells == [(team.sales.user_id, "240.00"), (None, "120.00")]


def test_wholly_undelivered_order_has_its_own_status_row(network, executive):
    order = create_assigned_order(network, executive)
    executive.create("/deliveries", build_delivery(order, 0, shortReason="Refused"))

    cells = list_cells(network.admin, "order-status", "status", "orderCount", "isInTotals")

    assert cells == [("nothing_delivered", 1, False)]


def test_uncovered_shops_of_an_area_include_its_subareas(network, north_id):
    assert list_uncovered_names(network.admin, areaId=north_id) == ["Hill Mart"]


def test_uncovered_shops_can_leave_out_subareas(network, north_id):
    assert list_uncovered_names(network.admin, areaId=north_id, includeSubareas=False) == []


def test_distributor_reads_coverage_by_category(network):
    network.add_retailer(category="bakery")
    place_accepted_order(network)

    cells = list_cells(network.distributor, "coverage", "name", "coverage")

    assert cells == [("bakery", 0), ("grocery", 100)]


def test_distributor_lists_the_uncovered_shops_of_a_category(network):
    network.add_retailer(name="Sunrise Bakery", category="bakery")

    assert list_uncovered_names(network.distributor, category="bakery") == ["Sunrise Bakery"]


def test_distant_check_in_lowers_compliance(network):
    team = create_sales_team(network)
    team.sales.post("/visits/check-outs", build_check_out(team.check_in()))
    team.check_in(checkInLat=12.9761, checkInAt="2027-01-04T05:00:00Z")

    assert list_cells(network.admin, "visit-compliance", "visitCount", "compliance") == [(2, 50)]


def test_second_visit_to_a_planned_stop_counts_once(network, database):
    team = create_sales_team(network)
    retailer_ids = [team.retailer_id, network.add_retailer().retailer.org_id]
    network.admin.patch(f"/routes/{team.route_id}", {"retailerIds": retailer_ids})
    with database.begin_write() as session:
        record_planned_stops(session)
    team.sales.post("/visits/check-outs", build_check_out(team.check_in()))
    team.check_in(checkInAt="2027-01-04T05:00:00Z")

    totals = get_report(network.admin, "visit-compliance")["totals"]

    assert (totals["visitedStopCount"], totals["plannedStopCount"]) == (1, 2)


def test_brand_coverage_compares_brands_without_case(api, network):
    scout = api.add_member(network.admin, "scout")
    scout.create(
        "/surveys", build_survey(brandsPresent=["sunfield", "Goldrop"], topBrand="Goldrop")
    )
    scout.create("/surveys", build_survey(brandsPresent=["GOLDROP"], topBrand="GOLDROP"))

    cells = list_cells(network.admin, "brand-coverage", "isOwnBrand", "coverage", "topShelfShare")

    assert cells == [(False, 100, 100), (True, 50, 0)]


def test_own_brand_that_no_survey_lists_has_a_row(api, network):
    api.add_member(network.admin, "scout").create(
        "/surveys", build_survey(brandsPresent=["Goldrop"])
    )

    cells = list_cells(network.admin, "brand-coverage", "name", "coverage")

    assert cells == [("Goldrop", 100), ("Sunfield", 0)]


@pytest.mark.parametrize("name", ReportName)
def test_csv_has_a_header_and_a_line_per_row(api, network, name):
    team = create_sales_team(network)
    team.check_in()
    api.add_member(network.admin, "scout").create(
        "/surveys", build_survey(brandsPresent=["Sunfield"])
    )
    network.place_order()

    assert len(list_csv_lines(network.admin, name)) == 2


def test_status_csv_uses_display_text(network):
    network.place_order()

    assert list_csv_lines(network.admin, "order-status")[1] == "Submitted,1,600.00,0,0,,Yes"


def test_hindi_csv_has_hindi_headers(network):
    lines = list_csv_lines(network.admin, "sales-by-product", locale="hi")

    assert lines[0] == "प्रोडक्ट,SKU,नग,ऑर्डर मूल्य (INR)"


def test_hindi_csv_translates_statuses_and_flags(network):
    network.place_order()

    lines = list_csv_lines(network.admin, "order-status", locale="hi")

    assert lines[1] == "भेजा गया,1,600.00,0,0,,हाँ"


def test_hindi_csv_translates_shop_categories(network):
    assert list_csv_lines(network.distributor, "coverage", locale="hi")[1].startswith("किराना,")


def test_hindi_csv_keeps_a_product_name_that_equals_a_header(network):
    network.admin.patch(f"/products/{network.product_id}", {"name": "Phone"})
    network.place_order()

    lines = list_csv_lines(network.admin, "sales-by-product", locale="hi")

    assert lines[1] == "Phone,P-01,5,600.00"


def test_uncovered_shops_csv_of_a_distributor_has_no_area_column(network):
    lines = list_csv_lines(network.distributor, "coverage/uncovered-retailers")

    assert lines[0] == "Shop,Phone,Last order"


def test_uncovered_shops_csv_ignores_the_page_limit(network):
    network.add_retailer()

    assert len(list_csv_lines(network.admin, "coverage/uncovered-retailers", limit=1)) == 3


def test_regression_14_formula_name_is_escaped_in_csv(network):
    network.admin.patch(f"/products/{network.product_id}", {"name": "=1+1"})
    network.place_order()

    assert list_csv_lines(network.admin, "sales-by-product")[1] == "'=1+1,P-01,5,600.00"


def test_regression_14_formula_name_is_unchanged_in_json(network):
    network.admin.patch(f"/products/{network.product_id}", {"name": "=1+1"})
    network.place_order()

    assert list_cells(network.admin, "sales-by-product", "name") == [("=1+1",)]

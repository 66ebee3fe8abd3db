import pytest

from tests.support.reports import get_dashboard, get_report, list_cells, list_csv_lines

SALES_REPORTS = [
    "sales-by-product",
    "sales-by-area",
    "sales-by-distributor",
    "sales-by-salesperson",
    "order-status",
]


@pytest.fixture
def competitor(network):
    """One distributor and shop serve two companies, with orders of 540.00 and 1,000.00."""
    competitor = network.add_competitor()
    network.add_scheme()
    network.place_order(qty=5)
    competitor.place_order(qty=5)
    return competitor


@pytest.fixture
def dollar_company(network):
    """A second company of the distributor, with an order of USD 50.00 beside INR 600.00."""
    company = network.add_competitor(name="Zenith", currency="USD", timeZone="America/Los_Angeles")
    company.admin.patch(f"/products/{company.product_id}", {"basePrice": "10"})
    company.place_order()
    network.place_order()
    return company.admin


def test_regression_12_dashboard_counts_one_company(network, competitor):
    dashboard = get_dashboard(network)

    assert (dashboard["orderCount"], dashboard["orderValue"]) == (1, "540.00")


@pytest.mark.parametrize("name", SALES_REPORTS)
def test_regression_12_report_counts_one_company(network, competitor, name):
    assert list_cells(network.admin, name, "orderValue") == [("540.00",)]


def test_regression_12_csv_counts_one_company(network, competitor):
    assert list_csv_lines(network.admin, "sales-by-product")[1:] == [
        "Sunflower Oil 1 L,P-01,5,540.00"
    ]


def test_regression_12_order_of_the_other_company_returns_404(network, competitor):
    [order] = competitor.admin.list_items("/orders")

    assert network.admin.get(f"/orders/{order['id']}").status_code == 404


def test_admin_cannot_choose_another_company(network, competitor):
    response = network.admin.get(
        "/reports/order-status", params={"companyId": competitor.admin.org_id}
    )

    assert response.status_code == 404


def test_distributor_report_combines_companies_of_one_currency(network, competitor):
    assert get_report(network.distributor, "sales-by-product")["totals"]["orderValue"] == "1540.00"


def test_distributor_report_never_adds_currencies(network, dollar_company):
    report = get_report(network.distributor, "sales-by-product")

    assert (report["currency"], report["totals"]["orderValue"]) == ("INR", "600.00")


def test_distributor_report_uses_the_currency_of_the_chosen_company(network, dollar_company):
    report = get_report(network.distributor, "sales-by-product", companyId=dollar_company.org_id)

    assert (report["currency"], report["totals"]["orderValue"]) == ("USD", "50.00")


def test_distributor_report_uses_the_day_of_the_chosen_company(network, dollar_company, clock):
    clock.move_to("2027-01-04T20:00:00Z")

    dates = [
        get_report(network.distributor, "order-status", period="today", companyId=admin.org_id)[
            "to"
        ]
        for admin in (network.admin, dollar_company)
    ]

    assert dates == ["2027-01-05", "2027-01-04"]


def test_distributor_report_leaves_out_other_distributors(network):
    other_id = network.admin.create("/distributors", {"name": "Eastern Agencies"})["id"]
    network.add_retailer(distributorIds=[other_id]).place_order(distributorId=other_id)

    report = get_report(network.distributor, "sales-by-product")

    assert (report["rows"], report["totals"]["orderCount"]) == ([], 0)


@pytest.mark.parametrize(
    "name", ["sales-by-area", "sales-by-distributor", "visit-compliance", "brand-coverage"]
)
def test_company_report_is_forbidden_to_a_distributor(network, name):
    assert network.distributor.get(f"/reports/{name}").status_code == 403

from string import Formatter

from tests.support.actors import expect_json


def get_dashboard(network, period="30d"):
    return expect_json(network.admin.get("/dashboard", params={"period": period}))


def get_report(actor, name, **params):
    return expect_json(actor.get(f"/reports/{name}", params=params))


def list_cells(actor, name, *fields, **params):
    """Return each row of a report as a tuple of `fields`."""
    return [
        tuple(row[field] for field in fields) for row in get_report(actor, name, **params)["rows"]
    ]


def list_csv_lines(actor, name, **params):
    response = actor.get(f"/reports/{name}", params={"format": "csv", **params})
    assert response.status_code == 200, response.text
    return response.content.decode("utf-8-sig").splitlines()


def place_accepted_order(network, qty=5):
    return network.advance_order(network.place_order(qty), "accept")


def place_orders(network, order_count):
    """Place `order_count` orders of 600.00."""
    return [network.place_order() for _ in range(order_count)]


def post_insight(network, start="2026-12-06", end="2027-01-04"):
    return network.admin.post("/insights", {"periodFrom": start, "periodTo": end})


def list_placeholders(texts):
    return {name for text in texts.values() for _, name, _, _ in Formatter().parse(text) if name}

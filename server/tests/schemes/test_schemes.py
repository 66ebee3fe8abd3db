import pytest

from tests.support.actors import expect_json
from tests.support.bodies import build_scheme


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"startDate": "2027-02-02", "endDate": "2027-02-01"}, "endDate"),
        ({"value": "100.01"}, "value"),
        ({"type": "flat", "value": "0"}, "value"),
        ({"type": "bxgy"}, "freeQty"),
        ({"productIds": []}, "productIds"),
    ],
)
def test_invalid_terms_are_reported_at_their_field(network, overrides, expected_field):
    response = network.admin.post("/schemes", build_scheme(network.product_id, **overrides))

    assert list(expect_json(response, 422)["fields"]) == [expected_field]


def test_product_of_another_company_returns_404(network):
    body = build_scheme(network.add_competitor().product_id)

    assert network.admin.post("/schemes", body).status_code == 404


def test_update_replaces_the_products(network):
    product_ids = {network.product_id, network.add_product()["id"]}

    response = network.admin.patch(
        f"/schemes/{network.add_scheme()['id']}", {"productIds": list(product_ids)}
    )

    assert set(expect_json(response)["productIds"]) == product_ids


def test_scheme_applied_to_an_order_cannot_be_deleted(network):
    scheme = network.add_scheme()
    network.place_order()

    assert network.admin.delete(f"/schemes/{scheme['id']}").status_code == 422


def test_scheme_that_a_reduction_could_apply_cannot_be_deleted(network):
    network.add_scheme(value="20", minQty=10)
    weaker_scheme = network.add_scheme(value="5")
    network.place_order(qty=10)

    response = network.admin.delete(f"/schemes/{weaker_scheme['id']}")

    assert expect_json(response, 422)["code"] == "record_in_use"


def test_unapplied_scheme_can_be_deleted_once_the_order_is_dispatched(network):
    scheme = network.add_scheme(minQty=100)
    network.advance_order(network.place_order(qty=10), "accept", "dispatch")

    assert network.admin.delete(f"/schemes/{scheme['id']}").status_code == 204


def test_update_returns_the_names_of_the_new_products_and_areas(network):
    product_id = network.add_product(name="Assam Tea")["id"]
    area_id = network.admin.create("/areas", {"name": "North"})["id"]
    body = {"productIds": [product_id], "areaIds": [area_id]}

    scheme = expect_json(network.admin.patch(f"/schemes/{network.add_scheme()['id']}", body))

    assert scheme["products"] == [{"id": product_id, "name": "Assam Tea", "basePrice": "120.00"}]
    assert scheme["areas"] == [{"id": area_id, "name": "North"}]

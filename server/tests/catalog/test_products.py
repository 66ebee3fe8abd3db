import pytest

from tests.support.actors import expect_json
from tests.support.bodies import build_product


@pytest.mark.parametrize("sku", ["P-01", " p-01 "])
def test_duplicate_sku_is_refused(network, sku):
    error = expect_json(network.admin.post("/products", build_product(sku=sku)), 422)

    assert error["fields"] == {"sku": "SKU already exists"}


def test_another_company_can_use_the_same_sku(network):
    assert network.add_competitor().add_product(sku="P-01")["sku"] == "P-01"


@pytest.mark.parametrize(
    ("price", "expected_message"),
    [
        ("0", "Price must be greater than 0"),
        ("10000000", "Price can be at most 9,999,999.99"),
        ("-5", "Price must be greater than 0"),
        ("1.234", "Enter an amount such as 120 or 120.50"),
    ],
)
def test_invalid_price_is_reported_at_its_field(network, price, expected_message):
    error = expect_json(network.admin.post("/products", build_product(basePrice=price)), 422)

    assert error["fields"] == {"basePrice": expected_message}


def test_search_matches_the_sku_without_case(network):
    network.add_product(name="Assam Tea")

    assert [item["sku"] for item in network.admin.list_items("/products", search="p-01")] == [
        "P-01"
    ]


def test_retailer_cannot_create_a_product(network):
    assert network.retailer.post("/products", build_product()).status_code == 403

from functools import partial

import pytest

from shelfway.imports import service
from shelfway.imports.batches import prepare_batches
from tests.support.spreadsheets import get_counts, import_lines


@pytest.fixture
def import_prices(network):
    return partial(import_lines, network.distributor, "prices")


def list_prices(network):
    items = network.distributor.list_items("/price-list")
    return [(item["price"], item["inStock"]) for item in items]


def test_price_is_set_by_sku(network, import_prices):
    import_prices("SKU,Price", "p-01,125.50")

    assert list_prices(network) == [("125.50", True)]


def test_price_is_set_by_name(network, import_prices):
    import_prices("Product,Rate", "Sunflower Oil 1 L,118")

    assert list_prices(network) == [("118.00", True)]


def test_blank_price_keeps_the_current_one(network, import_prices):
    import_prices("SKU,Price", "P-01,125")

    import_prices("SKU,Price,In stock", "P-01,,no")

    assert list_prices(network) == [("125.00", False)]


def test_second_import_changes_nothing(import_prices):
    import_prices("SKU,Price", "P-01,125")

    assert get_counts(import_prices("SKU,Price", "P-01,125")) == (0, 0, 1)


def test_unknown_sku_refuses_its_row(import_prices):
    assert import_prices("SKU,Price", "X-9,125")["errors"][0]["code"] == "import_unknown_value"


def test_sku_of_two_companies_is_ambiguous(network, import_prices):
    network.add_competitor().add_product(sku="P-01", name="Soap")

    assert import_prices("SKU,Price", "P-01,125")["errors"][0]["code"] == "import_ambiguous_match"


def test_name_resolves_a_sku_of_two_companies(network, import_prices):
    network.add_competitor().add_product(sku="P-01", name="Soap")

    assert import_prices("SKU,Name,Price", "P-01,Soap,30")["rows"][0]["name"] == "Soap"


def test_edit_between_planning_and_writing_is_kept(network, import_prices, monkeypatch):
    import_prices("SKU,Price", "P-01,125")

    def edit_and_prepare_batches(*arguments):
        network.distributor.put(f"/price-list/{network.product_id}", {"inStock": False})
        return prepare_batches(*arguments)

    monkeypatch.setattr(service, "prepare_batches", edit_and_prepare_batches)
    import_prices("SKU,Price", "P-01,130")

    assert list_prices(network) == [("130.00", False)]

from functools import partial

import pytest

from shelfway.core import worker_processes
from shelfway.imports import service
from tests.support.actors import expect_json
from tests.support.spreadsheets import get_counts, import_lines, list_messages, post_file


@pytest.fixture
def import_products(network):
    return partial(import_lines, network.admin, "products")


def find_products(network, search, *fields):
    products = network.admin.list_items("/products", search=search)
    return [tuple(product[field] for field in fields) for product in products]


def test_new_sku_creates_a_product(network, import_products):
    import_products("SKU,Name,Brand,Unit,Pack size,Price", "T-1,Assam Tea,Tealeaf,box,24,98")

    assert find_products(network, "t-1", "name", "brand", "unit", "packSize", "basePrice") == [
        ("Assam Tea", "Tealeaf", "box", 24, "98.00")
    ]


def test_existing_sku_updates_only_the_given_values(network, import_products):
    import_products("SKU,Name,Brand,Price", "p-01,Refined Oil,,125")

    assert find_products(network, "refined", "sku", "brand", "basePrice") == [
        ("P-01", "Sunfield", "125.00")
    ]


@pytest.mark.parametrize(
    "lines",
    [
        ["SKU,Name,Price", "T-1,Tea,98", "T-2,Salt,20"],
        ["Name,Pack,Price", "Atta,1 kg,72", "Atta,5 kg,286"],
    ],
)
def test_second_import_changes_nothing(import_products, lines):
    import_products(*lines)

    assert get_counts(import_products(*lines)) == (0, 0, 2)


def test_file_without_skus_gets_unused_ones(network, import_products):
    network.add_product(sku="SKU-00001")

    import_products("Name,Price", "Tea,98")

    assert find_products(network, "tea", "sku") == [("SKU-00002",)]


def test_file_without_skus_matches_by_name(import_products):
    assert get_counts(import_products("Name,Price", "SUNFLOWER OIL 1 L,125")) == (0, 1, 0)


def test_repeated_name_is_completed_by_its_pack(network, import_products):
    import_products("Name,Pack,Price", "Atta,1 kg,72", "Atta,5 kg,286")

    assert find_products(network, "atta", "name") == [("Atta 1 kg",), ("Atta 5 kg",)]


def test_preview_lists_the_defaults(import_products):
    result = import_products("Name,Price", "Tea,98", dryRun=True)

    assert {default["field"]: default["value"] for default in result["defaults"]} == {
        "sku": None,
        "brand": "Sunfield Foods",
        "unit": "piece",
        "packSize": "1",
    }


def test_dry_run_saves_nothing(network, import_products):
    import_products("Name,Price", "Tea,98", dryRun=True)

    assert find_products(network, "tea", "name") == []


def test_refused_rows_name_the_row_and_the_cause(import_products):
    result = import_products("SKU,Name,Price", "T-1,Tea,98", "", "t-1,Salt,20", "T-3,Jam,0")

    assert list_messages(result) == [
        'Row 4, SKU "t-1": Already in row 2',
        'Row 5, Price "0": Price must be greater than 0',
    ]


def test_column_mapping_replaces_the_recognized_column(network, import_products):
    import_products("Name,Price,MRP", "Tea,98,110", column_mapping={"basePrice": "mrp"})

    assert find_products(network, "tea", "basePrice") == [("110.00",)]


def test_preview_names_the_fields_without_a_column(import_products):
    assert import_products("Name,Cost", "Tea,98", dryRun=True)["missingFields"] == ["basePrice"]


def test_import_without_a_required_column_is_refused(network):
    response = post_file(network.admin, "products", b"Name,Cost\nTea,98")

    assert expect_json(response, 422)["code"] == "import_missing_columns"


def test_error_of_the_worker_process_keeps_its_parameters(network):
    response = post_file(network.admin, "products", b"Name,Price\nTea,98", {"brand": "Maker"})

    assert expect_json(response, 422)["message"] == "The file has no column named Maker"


def test_file_over_10_mb_is_refused(network):
    response = post_file(network.admin, "products", bytes(10 * 1024 * 1024 + 1))

    assert expect_json(response, 413)["code"] == "import_file_too_large"


def test_failure_after_the_inserts_saves_nothing(network, import_products, monkeypatch):
    def raise_error(*_arguments):
        raise OSError("disk is full")

    monkeypatch.setattr(service, "publish_catalog_event", raise_error)

    with pytest.raises(OSError, match="disk is full"):
        import_products("Name,Price", "Tea,98")

    assert find_products(network, "tea", "name") == []


def test_distributor_cannot_import_products(network):
    assert post_file(network.distributor, "products", b"Name,Price\nTea,98").status_code == 403


def test_product_created_after_planning_is_updated(network, database, import_products, monkeypatch):
    begin_write = database.begin_write

    def add_product_then_begin_write(**options):
        monkeypatch.undo()
        network.add_product(sku="T-1")
        return begin_write(**options)

    monkeypatch.setattr(database, "begin_write", add_product_then_begin_write)

    assert get_counts(import_products("SKU,Name,Price", "T-1,Tea,98")) == (0, 1, 0)


def test_file_that_exceeds_the_parse_timeout_is_refused(network, monkeypatch):
    monkeypatch.setattr(worker_processes, "TIMEOUT_SECONDS", 0)

    response = post_file(network.admin, "products", b"SKU,Name,Price\nP-02,Tea,10")

    assert expect_json(response, 422)["code"] == "import_unreadable_file"

from functools import partial

import pytest

from tests.support.bodies import build_retailer
from tests.support.spreadsheets import get_counts, import_lines, list_messages


@pytest.fixture
def import_retailers(network):
    return partial(import_lines, network.admin, "retailers")


def find_shop(actor, search):
    [shop] = actor.list_items("/retailers", search=search)
    return shop


def test_shop_is_created_in_its_area(network, import_retailers):
    network.admin.create("/areas", {"name": "North"})

    import_retailers("Shop,Phone,Area", "City Mart,9000000001,north")

    assert find_shop(network.admin, "city")["areaName"] == "North"


def test_shop_is_linked_to_the_only_distributor(network, import_retailers):
    import_retailers("Shop,Phone", "City Mart,9000000001")

    assert find_shop(network.distributor, "city")["phone"] == "9000000001"


def test_shop_of_a_distributor_is_linked_to_its_only_company(network):
    import_lines(network.distributor, "retailers", "Shop,Phone", "City Mart,9000000001")

    assert find_shop(network.admin, "city")["areaName"] == "All areas"


def test_phone_matches_with_or_without_its_country_code(network, import_retailers):
    network.admin.create("/retailers", build_retailer(name="Old Name", phone="+919000000001"))

    import_retailers("Shop,Phone,Category", "City Mart,09000000001,Bakery")

    shop = find_shop(network.admin, "city")
    assert (shop["phone"], shop["category"]) == ("+919000000001", "bakery")


def test_second_import_changes_nothing(import_retailers):
    lines = ["Shop,Phone,Distributor,Lat,Lng", "City Mart,9000000001,Metro Traders,12.97,77.59"]
    import_retailers(*lines)

    assert get_counts(import_retailers(*lines)) == (0, 0, 1)


def test_repeated_phone_is_reported(import_retailers):
    result = import_retailers("Shop,Phone", "City Mart,9000000001", "Corner,90000 00001")

    assert list_messages(result) == ['Row 3, Phone "9000000001": Already in row 2']


def test_invalid_phone_refuses_its_row(import_retailers):
    result = import_retailers("Shop,Phone", "City Mart,9000000001", "Corner,123")

    assert [error["code"] for error in result["errors"]] == ["invalid_phone"]


def test_unknown_area_refuses_its_row(import_retailers):
    result = import_retailers("Shop,Phone,Area", "City Mart,9000000001,Atlantis")

    assert [error["code"] for error in result["errors"]] == ["import_unknown_value"]


def test_company_cannot_rename_a_shared_shop(network):
    competitor = network.add_competitor()
    competitor.place_order()
    phone = find_shop(network.admin, "lakshmi")["phone"]

    result = import_lines(competitor.admin, "retailers", "Shop,Phone", f"Renamed,{phone}")

    assert [error["code"] for error in result["errors"]] == ["shared_retailer"]


def test_phone_of_another_company_creates_a_separate_shop(network):
    phone = find_shop(network.admin, "lakshmi")["phone"]

    result = import_lines(network.api.create_admin(), "retailers", "Shop,Phone", f"Mine,{phone}")

    assert get_counts(result) == (1, 0, 0)

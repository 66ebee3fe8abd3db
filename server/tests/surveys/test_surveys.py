from uuid import uuid4

import pytest

from shelfway.surveys import reference
from tests.support.actors import expect_json
from tests.support.bodies import build_retailer
from tests.support.field import build_survey
from tests.support.vectors import load_vectors


@pytest.fixture
def scout(network):
    return network.api.add_member(network.admin, "scout")


def build_conversion(survey, **overrides):
    return {
        "clientId": str(uuid4()),
        "surveyClientId": survey["clientId"],
        "ownerName": "Shop Owner",
        "phone": "9845011111",
        "distributorIds": [],
    } | overrides


def test_brands_are_compared_without_case(scout):
    body = build_survey(brandsPresent=["SUNFIELD", "Goldrop", "goldrop"], topBrand="GOLDROP")

    survey = scout.create("/surveys", body)

    assert (survey["brandsPresent"], survey["topBrand"]) == (["Sunfield", "Goldrop"], "Goldrop")


def test_absent_top_brand_returns_422(scout):
    response = scout.post("/surveys", build_survey(topBrand="Tealeaf"))

    assert list(expect_json(response, 422)["fields"]) == ["topBrand"]


def test_replay_returns_the_original_survey(scout):
    body = build_survey()
    survey = scout.create("/surveys", body)

    assert expect_json(scout.post("/surveys", body)) == survey


def test_scout_lists_only_own_surveys(network, scout):
    network.api.add_member(network.admin, "scout").create("/surveys", build_survey())

    assert scout.list_items("/surveys") == []


def test_competitor_cannot_read_a_survey(network, scout):
    survey = scout.create("/surveys", build_survey())

    assert network.add_competitor().admin.get(f"/surveys/{survey['id']}").status_code == 404


def test_admin_searches_surveys_by_brand(network, scout):
    scout.create("/surveys", build_survey(shopName="Lotus Mart", brandsPresent=["Tealeaf"]))
    scout.create("/surveys", build_survey())

    surveys = network.admin.list_items("/surveys", search="TEAL")

    assert [survey["shopName"] for survey in surveys] == ["Lotus Mart"]


def test_admin_searches_surveys_by_shop_name(network, scout):
    scout.create("/surveys", build_survey(shopName="कमल किराना भंडार"))
    scout.create("/surveys", build_survey())

    surveys = network.admin.list_items("/surveys", search="किराना")

    assert [survey["shopName"] for survey in surveys] == ["कमल किराना भंडार"]


def test_conversion_takes_name_and_pin_from_the_survey(scout):
    survey = scout.create("/surveys", build_survey())

    retailer = scout.create("/surveys/conversions", build_conversion(survey))

    assert (retailer["name"], retailer["lat"], retailer["lng"]) == ("Green Basket", 12.97, 77.59)


def test_conversion_replay_returns_the_linked_retailer(scout):
    body = build_conversion(scout.create("/surveys", build_survey()))
    scout.create("/surveys/conversions", body)

    retailer = expect_json(scout.post("/surveys/conversions", body))

    assert scout.list_items("/surveys")[0]["convertedRetailerId"] == retailer["id"]


def test_second_conversion_returns_422(scout):
    survey = scout.create("/surveys", build_survey())
    scout.create("/surveys/conversions", build_conversion(survey))

    response = scout.post("/surveys/conversions", build_conversion(survey))

    assert expect_json(response, 422)["code"] == "survey_converted"


def test_conversion_of_another_scouts_survey_returns_404(network, scout):
    survey = network.api.add_member(network.admin, "scout").create("/surveys", build_survey())

    assert scout.post("/surveys/conversions", build_conversion(survey)).status_code == 404


def test_reference_separates_own_and_competitor_brands(scout):
    scout.create("/surveys", build_survey())

    body = expect_json(scout.get("/surveys/reference"))

    assert (body["ownBrands"], body["competitorBrands"]) == (["Sunfield"], ["Goldrop"])


def test_reference_lists_name_and_pin_of_the_nearest_shops(network, scout, monkeypatch):
    monkeypatch.setattr(reference, "MAX_NEARBY_SHOP_COUNT", 1)
    network.admin.create("/retailers", build_retailer(name="Lotus Mart", lat=19.1, lng=72.9))

    body = expect_json(scout.get("/surveys/reference?lat=19&lng=73"))

    assert body["nearbyShops"] == [{"name": "Lotus Mart", "lat": 19.1, "lng": 72.9}]


@pytest.mark.parametrize(
    "vector", load_vectors("phone-checksum"), ids=lambda vector: vector["name"]
)
def test_phone_checksum_matches_shared_vector(vector):
    assert reference.calculate_phone_checksum(vector["phone"]) == vector["checksum"]

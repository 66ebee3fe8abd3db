import pytest

from tests.support.actors import expect_json
from tests.support.deliveries import add_executive, build_delivery, get_order
from tests.support.photos import upload_photo


@pytest.fixture
def photo_url(executive, order):
    delivery = executive.create("/deliveries", build_delivery(order))
    response = upload_photo(executive, subjectType="delivery", subjectClientId=delivery["clientId"])
    return expect_json(response, 201)["url"]


def test_order_detail_links_to_the_photo(network, order, photo_url):
    assert get_order(network.retailer, order)["deliveries"][0]["photoUrl"] == photo_url


def test_retailer_can_read_the_photo(network, photo_url):
    assert network.retailer.get(photo_url).status_code == 200


def test_another_company_of_the_distributor_cannot_read_the_photo(network, photo_url):
    assert network.add_competitor().admin.get(photo_url).status_code == 404


def test_another_executive_cannot_read_the_photo(network, photo_url):
    assert add_executive(network).get(photo_url).status_code == 404


@pytest.mark.usefixtures("photo_url")
def test_photo_cannot_be_replaced(executive, order):
    delivery_id = order["deliveries"][0]["id"]

    response = upload_photo(executive, subjectType="delivery", subjectId=delivery_id)

    assert expect_json(response, 422)["code"] == "photo_locked"


def test_photo_cannot_be_removed(executive, photo_url):
    assert expect_json(executive.delete(photo_url), 422)["code"] == "photo_locked"

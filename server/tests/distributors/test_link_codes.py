import pytest

from tests.support.actors import expect_json
from tests.support.clock import advance_time


@pytest.fixture
def code(network):
    return network.distributor.create("/distributors/link-codes")["code"]


def redeem_code(admin, code):
    return admin.post("/distributors/links", {"code": code})


def test_case_and_dashes_do_not_matter(api, code):
    assert redeem_code(api.create_admin(), code.lower().replace("-", " ")).status_code == 201


def test_code_is_single_use(api, code):
    redeem_code(api.create_admin(), code)

    assert expect_json(redeem_code(api.create_admin(), code), 422)["code"] == "invalid_link_code"


def test_code_expires_after_seven_days(api, code):
    with advance_time(days=7):
        response = redeem_code(api.create_admin(), code)

    assert expect_json(response, 422)["code"] == "invalid_link_code"


def test_new_code_replaces_the_earlier_one(api, network, code):
    network.distributor.create("/distributors/link-codes")

    assert expect_json(redeem_code(api.create_admin(), code), 422)["code"] == "invalid_link_code"


def test_linked_company_cannot_link_again(network, code):
    assert expect_json(redeem_code(network.admin, code), 422)["code"] == "already_linked"

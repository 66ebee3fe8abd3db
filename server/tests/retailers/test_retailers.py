import pytest

from tests.support.actors import expect_json
from tests.support.bodies import build_retailer


@pytest.mark.parametrize(("digit_count", "status_code"), [(6, 422), (7, 201), (15, 201), (16, 422)])
def test_phone_needs_7_to_15_digits(network, digit_count, status_code):
    response = network.admin.post("/retailers", build_retailer(phone="9" * digit_count))

    assert response.status_code == status_code


def test_first_order_links_the_shop_to_the_company_root_area(network):
    competitor = network.add_competitor()

    competitor.place_order()

    assert [shop["areaName"] for shop in competitor.admin.list_items("/retailers")] == ["All areas"]


def test_shared_shop_lists_only_the_caller_company(network):
    network.add_competitor().place_order()

    [shop] = network.admin.list_items("/retailers")

    assert shop["companyIds"] == [network.admin.org_id]


def test_second_company_cannot_rename_a_shared_shop(network):
    competitor = network.add_competitor()
    competitor.place_order()

    response = competitor.admin.patch(f"/retailers/{network.retailer.org_id}", {"name": "Other"})

    assert response.status_code == 403


def test_deactivation_by_one_company_does_not_affect_another(network):
    competitor = network.add_competitor()

    network.admin.patch(f"/retailers/{network.retailer.org_id}", {"active": False})

    assert competitor.place_order()["status"] == "submitted"


def test_update_keeps_links_to_distributors_outside_the_scope(network):
    competitor = network.add_competitor()
    competitor.place_order()
    path = f"/retailers/{network.retailer.org_id}"
    distributor_ids = {
        network.distributor.org_id,
        competitor.admin.create("/distributors", {"name": "Eastern Agencies"})["id"],
    }
    competitor.admin.patch(path, {"distributorIds": list(distributor_ids)})

    network.admin.patch(path, {"distributorIds": [network.distributor.org_id]})

    assert set(expect_json(network.retailer.get(path))["distributorIds"]) == distributor_ids


def test_company_cannot_unlink_a_distributor_that_another_company_uses(network):
    competitor = network.add_competitor()
    competitor.place_order()

    response = competitor.admin.patch(
        f"/retailers/{network.retailer.org_id}", {"distributorIds": []}
    )

    assert expect_json(response, 403)["code"] == "shared_link"


def test_only_company_of_a_shop_can_unlink_a_shared_distributor(network):
    network.add_competitor()

    response = network.admin.patch(f"/retailers/{network.retailer.org_id}", {"distributorIds": []})

    assert expect_json(response)["distributorIds"] == []


def test_shared_shop_shows_its_creator_only_to_the_creating_company(network):
    competitor = network.add_competitor()
    competitor.place_order()

    shops = network.admin.list_items("/retailers") + competitor.admin.list_items("/retailers")

    assert [shop["createdBy"] for shop in shops] == [network.admin.user_id, None]


def test_shop_created_by_a_distributor_is_linked_to_its_only_company(network):
    shop = network.distributor.create("/retailers", build_retailer())

    assert shop["companyIds"] == [network.admin.org_id]

from tests.support.actors import expect_json


def test_retailer_filter_lists_only_the_linked_distributors(network):
    network.admin.create("/distributors", {"name": "Eastern Agencies"})

    distributors = network.admin.list_items("/distributors", retailerId=network.retailer.org_id)

    assert [distributor["name"] for distributor in distributors] == ["Metro Traders"]


def test_retailer_filter_outside_the_scope_returns_404(network):
    competitor = network.add_competitor()

    response = competitor.admin.get(f"/distributors?retailerId={network.retailer.org_id}")

    assert response.status_code == 404


def test_shared_distributor_names_only_the_areas_of_the_caller(network):
    area_id = network.admin.create("/areas", {"name": "North"})["id"]
    network.admin.patch(f"/distributors/{network.distributor.org_id}", {"areaIds": [area_id]})

    [distributor] = network.add_competitor().admin.list_items("/distributors")

    assert [area["name"] for area in distributor["areas"]] == ["All areas"]


def test_company_cannot_rename_a_shared_distributor(network):
    network.add_competitor()

    response = network.admin.patch(f"/distributors/{network.distributor.org_id}", {"name": "Other"})

    assert expect_json(response, 403)["code"] == "shared_distributor"


def test_deactivation_by_one_company_does_not_affect_another(network):
    competitor = network.add_competitor()

    network.admin.patch(f"/distributors/{network.distributor.org_id}", {"active": False})

    assert competitor.place_order()["status"] == "submitted"

from tests.support.actors import expect_json


def test_area_cycle_is_refused(network):
    parent = network.admin.create("/areas", {"name": "North"})
    child = network.admin.create("/areas", {"name": "Market Road", "parentId": parent["id"]})

    response = network.admin.patch(f"/areas/{parent['id']}", {"parentId": child["id"]})

    assert expect_json(response, 422)["fields"] == {
        "parentId": "An area cannot be placed inside itself"
    }


def test_area_in_use_cannot_be_deleted(network):
    area = network.admin.create("/areas", {"name": "North"})
    network.add_scheme(areaIds=[area["id"]])

    assert expect_json(network.admin.delete(f"/areas/{area['id']}"), 422)["code"] == "record_in_use"


def test_moved_area_names_its_new_parent(network):
    north_id = network.admin.create("/areas", {"name": "North"})["id"]
    market_id = network.admin.create("/areas", {"name": "Market"})["id"]

    response = network.admin.patch(f"/areas/{market_id}", {"parentId": north_id})

    assert response.json()["parentName"] == "North"

from tests.support.actors import expect_json


def test_new_company_has_completed_no_step(network):
    admin = network.api.create_admin(name="Brightline Home Care")

    assert expect_json(admin.get("/companies/setup-progress")) == {
        "hasProduct": False,
        "hasDistributor": False,
        "hasRetailer": False,
        "hasInvite": False,
    }


def test_working_network_has_completed_every_step(network):
    assert expect_json(network.admin.get("/companies/setup-progress")) == {
        "hasProduct": True,
        "hasDistributor": True,
        "hasRetailer": True,
        "hasInvite": True,
    }

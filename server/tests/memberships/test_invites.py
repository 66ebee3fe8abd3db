from dataclasses import replace

from shelfway.messaging.outbox import send_due_messages
from tests.support.actors import expect_json


def post_invite(inviter, role, org_id, identifier="new@example.com"):
    return inviter.post("/invites", {"identifier": identifier, "role": role, "orgId": org_id})


def test_invite_reaches_the_account_of_a_differently_formatted_phone(api, network):
    post_invite(network.admin, "sales", network.admin.org_id, "+1 (202) 555-0143")

    [invite] = api.sign_in("+12025550143").list_items("/memberships")

    assert (invite["orgName"], invite["status"]) == ("Sunfield Foods", "invited")


def test_invite_is_sent_through_the_outbox(app, network, sender):
    post_invite(network.admin, "sales", network.admin.org_id)

    send_due_messages(app.state.database, app.state.messenger)

    message = sender.messages[-1]
    assert (message.to, message.subject) == ("new@example.com", "Join Sunfield Foods on Shelfway")


def test_another_user_cannot_accept_an_invite(api, network):
    invite = expect_json(post_invite(network.admin, "sales", network.admin.org_id), 201)

    assert api.sign_in().post(f"/memberships/{invite['id']}/accept").status_code == 404


def test_membership_of_another_user_returns_403(api, network):
    other_user = replace(api.sign_in(), membership_id=network.admin.membership_id)

    assert other_user.get("/products").status_code == 403


def test_admin_cannot_invite_into_a_shared_distributor(network):
    network.add_competitor()

    assert post_invite(network.admin, "delivery", network.distributor.org_id).status_code == 403


def test_admin_cannot_invite_into_a_shop_with_an_active_user(network):
    assert post_invite(network.admin, "retailer", network.retailer.org_id).status_code == 403


def test_linking_a_second_company_revokes_company_invites(api, network):
    post_invite(network.admin, "delivery", network.distributor.org_id)

    network.add_competitor()

    assert api.sign_in("new@example.com").list_items("/memberships") == []

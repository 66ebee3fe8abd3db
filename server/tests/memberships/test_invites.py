from dataclasses import replace

from shelfway.messaging.outbox import send_due_messages
from tests.support.actors import expect_json
from tests.support.bodies import build_retailer


def test_invite_reaches_the_account_of_a_differently_formatted_phone(api, network):
    network.admin.post_invite("sales", identifier="+1 (202) 555-0143")

    [invite] = api.sign_in("+12025550143").list_items("/memberships")

    assert (invite["orgName"], invite["status"]) == ("Sunfield Foods", "invited")


def test_invite_is_sent_through_the_outbox(app, network, sender):
    network.admin.post_invite("sales")

    send_due_messages(app.state.database, app.state.messenger)

    message = sender.messages[-1]
    assert (message.to, message.subject) == ("new@example.com", "Join Sunfield Foods on Shelfway")


def test_another_user_cannot_accept_an_invite(api, network):
    invite = network.admin.create_invite("sales")

    assert api.sign_in().post(f"/memberships/{invite['id']}/accept").status_code == 404


def test_membership_of_another_user_returns_403(api, network):
    other_user = replace(api.sign_in(), membership_id=network.admin.membership_id)

    assert other_user.get("/products").status_code == 403


def test_admin_cannot_invite_into_a_shared_distributor(network):
    network.add_competitor()

    assert network.admin.post_invite("delivery", network.distributor.org_id).status_code == 403


def test_admin_cannot_invite_into_a_shop_with_an_active_user(network):
    assert network.admin.post_invite("retailer", network.retailer.org_id).status_code == 403


def test_linking_a_second_company_revokes_company_invites(api, network):
    network.admin.post_invite("delivery", network.distributor.org_id)

    network.add_competitor()

    assert api.sign_in("new@example.com").list_items("/memberships") == []


def test_resend_sends_the_invite_again(app, network, sender):
    invite = network.admin.create_invite("sales")

    expect_json(network.admin.post(f"/invites/{invite['id']}/resend"))

    send_due_messages(app.state.database, app.state.messenger)
    assert [message.to for message in sender.messages].count("new@example.com") == 2


def test_fourth_resend_in_an_hour_returns_429(network):
    path = f"/invites/{network.admin.create_invite('sales')['id']}/resend"

    assert [network.admin.post(path).status_code for _ in range(4)] == [200, 200, 200, 429]


def test_revoked_invite_cannot_be_accepted(api, network):
    invite = network.admin.create_invite("sales")

    network.admin.delete(f"/invites/{invite['id']}")

    response = api.sign_in("new@example.com").post(f"/memberships/{invite['id']}/accept")
    assert response.status_code == 404


def test_admin_revokes_its_invite_to_a_shop(network):
    body = build_retailer(distributorIds=[network.distributor.org_id])
    invite = network.admin.create_invite("retailer", network.admin.create("/retailers", body)["id"])

    assert network.admin.delete(f"/invites/{invite['id']}").status_code == 204


def test_accepted_invite_cannot_be_revoked(api, network):
    sales = api.add_member(network.admin, "sales")

    response = network.admin.delete(f"/invites/{sales.membership_id}")

    assert expect_json(response, 422)["code"] == "member_status_changed"


def test_another_user_cannot_decline_an_invite(api, network):
    invite = network.admin.create_invite("sales")

    assert api.sign_in().post(f"/memberships/{invite['id']}/decline").status_code == 404


def test_active_membership_cannot_be_declined(network):
    user = replace(network.admin, membership_id=None)

    assert user.post(f"/memberships/{network.admin.membership_id}/decline").status_code == 404

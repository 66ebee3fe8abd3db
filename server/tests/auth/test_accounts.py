from tests.support.actors import expect_json
from tests.support.clock import advance_time

PHONE = "+919845012345"
PASSWORD = "first-password"


def add_contact(api, user, identifier):
    return user.post(
        "/me/contacts", {"identifier": identifier, "code": api.request_code(identifier)}
    )


def test_added_phone_signs_in_to_the_same_account(api):
    user = api.sign_in()

    add_contact(api, user, PHONE)

    assert api.sign_in("98450 12345").user_id == user.user_id


def test_invite_to_an_added_phone_reaches_the_account(api, network):
    user = api.sign_in()
    add_contact(api, user, PHONE)

    network.admin.create_invite("sales", identifier=PHONE)

    assert [item["status"] for item in user.list_items("/memberships")] == ["invited"]


def test_contact_with_a_wrong_code_is_refused(api):
    api.request_code(PHONE)

    response = api.sign_in().post("/me/contacts", {"identifier": PHONE, "code": "wrong"})

    assert expect_json(response, 422)["code"] == "wrong_contact_code"


def test_contact_of_another_account_is_refused(api):
    api.sign_in(PHONE)

    assert expect_json(add_contact(api, api.sign_in(), PHONE), 422)["code"] == "contact_in_use"


def test_second_email_address_is_refused(api):
    response = add_contact(api, api.sign_in(), "second@example.com")

    assert expect_json(response, 422)["code"] == "contact_already_set"


def test_first_password_can_be_set_after_the_reset_window(api):
    user = api.sign_in()

    with advance_time(hours=1):
        assert user.patch("/me", {"password": PASSWORD}).status_code == 200


def test_password_reset_is_refused_after_ten_minutes(api):
    first_session = api.sign_in()
    first_session.patch("/me", {"password": PASSWORD})
    user = api.sign_in(first_session.identifier)

    with advance_time(minutes=10):
        assert user.patch("/me", {"password": "second-password"}).status_code == 422


def test_deletion_needs_the_current_password(api):
    user = api.sign_in()
    user.patch("/me", {"password": PASSWORD})

    assert user.post("/me/deletion", {"currentPassword": "wrong"}).status_code == 422


def test_wrong_password_refuses_deletion_after_a_code_sign_in(api):
    first_session = api.sign_in()
    first_session.patch("/me", {"password": PASSWORD})
    user = api.sign_in(first_session.identifier)

    assert user.post("/me/deletion", {"currentPassword": "wrong"}).status_code == 422


def test_deletion_ends_the_session(network):
    network.retailer.post("/me/deletion", {})

    assert network.retailer.get("/me").status_code == 401


def test_deletion_keeps_orders_under_an_anonymous_name(network):
    network.retailer.patch("/me", {"name": "Shop Owner"})
    order = network.place_order()

    network.retailer.post("/me/deletion", {})

    order = expect_json(network.distributor.get(f"/orders/{order['id']}"))
    assert (order["net"], order["placedByName"]) == ("600.00", "Deleted user")


def test_contact_of_a_deleted_account_starts_a_new_one(api, network):
    network.retailer.post("/me/deletion", {})

    assert api.sign_in(network.retailer.identifier).list_items("/memberships") == []


def test_deleted_user_cannot_be_enabled(api, network):
    sales = api.add_member(network.admin, "sales")
    sales.post("/me/deletion", {})

    assert network.admin.post(f"/members/{sales.membership_id}/enable").status_code == 404


def test_last_admin_cannot_be_deleted(network):
    error = expect_json(network.admin.post("/me/deletion", {}), 422)

    assert error["message"] == "You are the only admin of Sunfield Foods. Add another admin first"

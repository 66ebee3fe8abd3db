from tests.support.actors import expect_json


def list_roles(actor, **params):
    return sorted(member["role"] for member in actor.list_items("/members", **params))


def test_list_includes_a_pending_invite(network):
    network.admin.create_invite("sales")

    [invite] = network.admin.list_items("/members", status="invited")

    assert invite["identifier"] == "new@example.com"
    assert invite["allowedActions"] == ["resend", "revoke"]


def test_list_is_filtered_by_role(api, network):
    api.add_member(network.admin, "sales")
    api.add_member(network.admin, "scout")

    assert list_roles(network.admin, role="sales") == ["sales"]


def test_list_is_searched_by_name(api, network):
    api.add_member(network.admin, "scout").patch("/me", {"name": "North Scout"})

    assert list_roles(network.admin, search="north") == ["scout"]


def test_pages_follow_name_order(api, network):
    for name in ("van B", "Van C", "Van A"):
        api.add_member(network.admin, "sales").patch("/me", {"name": name})
    first_page = expect_json(network.admin.get("/members?role=sales&limit=2"))

    second_page = network.admin.list_items(
        "/members", role="sales", cursor=first_page["nextCursor"]
    )

    names = [member["name"] for member in first_page["items"] + second_page]
    assert names == ["Van A", "van B", "Van C"]


def test_sales_executive_cannot_list_members(api, network):
    assert api.add_member(network.admin, "sales").get("/members").status_code == 403


def test_members_of_another_company_return_404(api, network):
    assert api.create_admin().get(f"/members?orgId={network.admin.org_id}").status_code == 404


def test_admin_sees_the_staff_of_an_exclusive_distributor(network):
    assert list_roles(network.admin, orgId=network.distributor.org_id) == ["distributor"]


def test_admin_does_not_see_the_staff_of_a_shared_distributor(network):
    network.add_competitor()

    assert list_roles(network.admin, orgId=network.distributor.org_id) == []


def test_list_of_a_shared_distributor_offers_the_admin_no_invite(network):
    network.add_competitor()

    page = expect_json(network.admin.get(f"/members?orgId={network.distributor.org_id}"))

    assert page["canInvite"] is False


def test_distributor_sees_all_users_of_its_shop(api, network):
    api.add_member(network.retailer, "retailer")

    assert list_roles(network.distributor, orgId=network.retailer.org_id) == ["retailer"] * 2


def test_admin_sees_only_the_shop_users_that_the_company_invited(api, network):
    api.add_member(network.retailer, "retailer")

    [member] = network.admin.list_items("/members", orgId=network.retailer.org_id)

    assert member["id"] == network.retailer.membership_id


def test_retailer_does_not_see_the_staff_of_its_distributor(network):
    assert list_roles(network.retailer, orgId=network.distributor.org_id) == []


def test_disabled_member_loses_access(api, network):
    sales = api.add_member(network.admin, "sales")

    network.admin.post(f"/members/{sales.membership_id}/disable")

    assert expect_json(sales.get("/orders"), 403)["code"] == "membership_inactive"


def test_enabled_member_regains_access(api, network):
    sales = api.add_member(network.admin, "sales")
    network.admin.post(f"/members/{sales.membership_id}/disable")

    network.admin.post(f"/members/{sales.membership_id}/enable")

    assert sales.get("/orders").status_code == 200


def test_last_active_admin_cannot_be_disabled(network):
    network.admin.create_invite("admin")

    response = network.admin.post(f"/members/{network.admin.membership_id}/disable")

    assert expect_json(response, 422)["code"] == "last_admin"


def test_one_of_two_admins_can_be_disabled(api, network):
    second_admin = api.add_member(network.admin, "admin")

    response = second_admin.post(f"/members/{network.admin.membership_id}/disable")

    assert expect_json(response)["status"] == "disabled"


def test_distributor_cannot_disable_a_shop_user(network):
    response = network.distributor.post(f"/members/{network.retailer.membership_id}/disable")

    assert response.status_code == 403


def test_member_of_another_company_cannot_be_disabled(api, network):
    response = api.create_admin().post(f"/members/{network.admin.membership_id}/disable")

    assert response.status_code == 404


def test_declined_invite_leaves_the_list(api, network):
    invite = network.admin.create_invite("sales")

    api.sign_in("new@example.com").post(f"/memberships/{invite['id']}/decline")

    assert list_roles(network.admin) == ["admin"]

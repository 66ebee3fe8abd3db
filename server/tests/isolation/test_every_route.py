"""Runs tests/support/route_table as `tenant`, beside four other tenants.

`unrelated_tenant` shares nothing, `competitor` shares the distributor and the shop, `sibling` is
another distributor and shop of the same company, and `colleagues` are other staff and another shop
of the same company and distributor. The tests share these tenants, and each example creates the
records that it changes.
"""

import re
from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.actors import expect_json
from tests.support.network import create_network
from tests.support.route_table.example import ALL_ROLES, Access
from tests.support.route_table.records import Records
from tests.support.route_table.table import (
    EXAMPLES,
    EXAMPLES_BY_ROUTE,
    FIRST_EXAMPLES,
    UUID_PATTERN,
)
from tests.support.route_table.tenants import create_tenant

COMPANY_ROLES = {"admin", "sales", "scout"}
# The placeholders whose value the tenant and the competitor may both see.
SHARED_PLACEHOLDERS = {"distributor_id", "retailer_id"}
# The placeholders whose value a colleague in one of PERSONAL_ROLES must not see.
PERSONAL_PLACEHOLDERS = {
    "order_id",
    "accepted_order_id",
    "assigned_order_id",
    "delivery_id",
    "route_id",
    "visit_id",
    "visit_client_id",
    "workday_client_id",
    "survey_id",
    "survey_client_id",
}
PERSONAL_ROLES = {"sales", "scout", "delivery", "retailer"}
# The placeholders whose value the company's other distributors and shops must not see.
DISTRIBUTOR_PLACEHOLDERS = {
    "distributor_id",
    "retailer_id",
    "unshared_retailer_id",
    "delivery_user_id",
    "order_id",
    "accepted_order_id",
    "assigned_order_id",
    "delivery_id",
    "notification_id",
}
ID_PLACEHOLDERS = sorted({name for example in EXAMPLES for name in example.list_id_placeholders()})
PRIVATE_EXAMPLES = [example for example in FIRST_EXAMPLES if example.access is not Access.PUBLIC]
MEMBER_EXAMPLES = [example for example in FIRST_EXAMPLES if example.access is Access.MEMBER]


@pytest.fixture(scope="module")
def competitor(tenant):
    return create_tenant(tenant.add_competitor())


@pytest.fixture(scope="module")
def unrelated_tenant(api):
    return create_tenant(create_network(api))


@pytest.fixture(scope="module")
def colleagues(tenant):
    return create_tenant(tenant.add_retailer())


@pytest.fixture(scope="module")
def sibling(api, tenant):
    distributor_id = tenant.admin.create("/distributors", {"name": "Kaveri Distributors"})["id"]
    distributor = api.add_member(tenant.admin, "distributor", distributor_id)
    return create_tenant(replace(tenant, distributor=distributor).add_retailer())


@pytest.fixture(scope="module")
def get_shared_records():
    """Return a function that gives the same records each time, for requests that are refused."""
    records_by_key = {}

    def get_records(owner, role):
        return records_by_key.setdefault((owner.route_id, role), Records(owner, role))

    return get_records


@pytest.fixture(scope="module")
def list_foreign_ids(get_shared_records, competitor, sibling, colleagues, unrelated_tenant):
    """Return a function that lists the values of a placeholder which `role` must not see."""

    def list_ids(role, placeholder):
        owners = [unrelated_tenant]
        if role in COMPANY_ROLES and placeholder not in SHARED_PLACEHOLDERS:
            owners.append(competitor)
        if role not in COMPANY_ROLES and placeholder in DISTRIBUTOR_PLACEHOLDERS:
            owners.append(sibling)
        if role in PERSONAL_ROLES and placeholder in PERSONAL_PLACEHOLDERS:
            owners.append(colleagues)
        return [getattr(get_shared_records(owner, "admin"), placeholder) for owner in owners]

    return list_ids


@pytest.fixture(scope="module")
def disabled_admin(api, tenant):
    member = api.add_member(tenant.admin, "admin")
    expect_json(tenant.admin.post(f"/members/{member.membership_id}/disable"))
    return member


@pytest.fixture
def send_example(tenant, get_shared_records):
    def send_request(actor, example):
        records = get_shared_records(tenant, "admin")
        return actor.send_request(**example.build_request(records))

    return send_request


def get_refusal(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("example", PRIVATE_EXAMPLES, ids=str)
def test_anonymous_caller_gets_401(api, tenant, get_shared_records, example):
    request = example.build_request(get_shared_records(tenant, "admin"))
    headers = {"X-Membership-Id": tenant.admin.membership_id}

    response = api.client.request(url=request.pop("path"), headers=headers, **request)

    assert get_refusal(response) == (401, "unauthenticated")


@pytest.mark.parametrize("example", MEMBER_EXAMPLES, ids=str)
def test_disabled_membership_gets_403(send_example, disabled_admin, example):
    assert get_refusal(send_example(disabled_admin, example)) == (403, "membership_inactive")


@pytest.mark.parametrize("example", MEMBER_EXAMPLES, ids=str)
def test_membership_id_of_another_user_gets_403(send_example, tenant, unrelated_tenant, example):
    owner = getattr(tenant, example.roles.split()[0])
    caller = replace(unrelated_tenant.admin, membership_id=owner.membership_id)

    assert get_refusal(send_example(caller, example)) == (403, "membership_inactive")


@pytest.mark.parametrize("example", MEMBER_EXAMPLES, ids=str)
def test_roles_without_access_are_refused(send_example, tenant, example):
    allowed_roles = " ".join(entry.roles for entry in EXAMPLES_BY_ROUTE[example.route]).split()
    expected_statuses = {
        role: 404 if role in example.hidden_from.split() else 403
        for role in ALL_ROLES.split()
        if role not in allowed_roles
    }

    statuses = {
        role: send_example(getattr(tenant, role), example).status_code for role in expected_statuses
    }

    assert statuses == expected_statuses


@pytest.mark.parametrize(
    ("example", "role"),
    [(example, role) for example in EXAMPLES for role in example.roles.split()],
    ids=str,
)
def test_allowed_role_succeeds_and_sees_no_foreign_id(tenant, list_foreign_ids, example, role):
    foreign_ids = {value for name in ID_PLACEHOLDERS for value in list_foreign_ids(role, name)}
    records = Records(tenant, role)

    response = records.actor.send_request(**example.build_request(records))

    assert response.is_success, response.text
    assert foreign_ids.isdisjoint(re.findall(UUID_PATTERN, response.text))


@pytest.mark.parametrize(
    ("example", "placeholder"),
    [(example, name) for example in EXAMPLES for name in example.list_id_placeholders()],
    ids=str,
)
def test_foreign_id_is_treated_as_missing(
    tenant, get_shared_records, list_foreign_ids, example, placeholder
):
    def send_with_id(records, record_id):
        request = example.build_request(records, **{placeholder: record_id})
        response = records.actor.send_request(**request)
        return response.status_code, response.text.replace(record_id, "")

    # A filter that matches nothing may give an empty list.
    may_succeed = example.reports_each_id or f"{{{placeholder}}}" in example.params.values()
    for role in example.roles.split():
        records = get_shared_records(tenant, role)
        missing_reply = send_with_id(records, str(uuid4()))

        assert missing_reply[0] in ({200, 204, 404} if may_succeed else {404}), (
            role,
            missing_reply,
        )
        for foreign_id in list_foreign_ids(role, placeholder):
            assert send_with_id(records, foreign_id) == missing_reply, role

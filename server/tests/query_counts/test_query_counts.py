"""A request runs as many SQL statements for many rows as for few."""

import re

import pytest
import time_machine
from sqlalchemy import Engine, event

from shelfway.auth.request_quota import RequestQuota
from tests.support.openapi import list_inputs
from tests.support.populated_tenant import PopulatedTenant
from tests.support.route_table.list_writes import LIST_WRITES
from tests.support.route_table.records import Records
from tests.support.route_table.table import EXAMPLES

# Each of its orders, at most 100, is a separate transition with its own result.
PER_ITEM_ROUTES = {"POST /orders/bulk-actions"}
PER_STATUS_PATHS = {"/orders/counts", "/reports/order-status"}
READS = [
    (example, role)
    for example in EXAMPLES
    for role in example.roles.split()
    if example.route.startswith("GET")
]


@pytest.fixture(scope="module", autouse=True)
def clock():
    """Midday, so that both tenants are created and read on one date."""
    with time_machine.travel("2027-01-04T06:30:00Z"):
        yield


@pytest.fixture(autouse=True)
def prevent_periodic_statements(shared_app):
    """On PostgreSQL, the event listener polls, and the quota stores every 100th request."""
    state = shared_app.state
    state.event_hub.close()
    state.request_quota = RequestQuota(state.database, state.settings.max_requests_per_user)


@pytest.fixture(scope="module")
def small_tenant(module_api):
    return PopulatedTenant(module_api, size=1)


@pytest.fixture(scope="module")
def large_tenant(module_api):
    return PopulatedTenant(module_api, size=4)


def list_statements(actor, request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        response = actor.send_request(**request)
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    assert response.is_success, response.text
    return statements


@pytest.mark.parametrize(("example", "role"), READS, ids=str)
def test_read_has_a_constant_query_count(small_tenant, large_tenant, example, role):
    def send_read(data):
        records = Records(data.tenant, role)
        return list_statements(records.actor, example.build_request(records, **data.detail_ids))

    assert len(send_read(large_tenant)) == len(send_read(small_tenant)) > 0


@pytest.mark.parametrize("route", LIST_WRITES)
def test_write_of_a_list_has_a_constant_query_count(small_tenant, large_tenant, route):
    def send_write(data):
        role, arguments = LIST_WRITES[route](data)
        method, path = re.sub(r"{\w+}", arguments.pop("record_id", ""), route).split()
        request = {"method": method, "path": path, **arguments}
        return list_statements(getattr(data.tenant, role), request)

    assert len(send_write(large_tenant)) == len(send_write(small_tenant)) > 0


def test_every_write_of_a_list_is_counted(shared_app):
    routes = {
        route
        for route, _name, schema in list_inputs(shared_app.openapi())
        if schema.get("type") == "array" and not route.startswith("GET")
    }

    assert routes - LIST_WRITES.keys() == PER_ITEM_ROUTES


def test_every_list_is_longer_in_the_large_tenant(small_tenant, large_tenant):
    def count_items(data, example, role):
        records = Records(data.tenant, role)
        response = records.actor.send_request(**example.build_request(records, **data.detail_ids))
        body = response.json() if "json" in response.headers["Content-Type"] else {}
        items = body.get("items", body.get("rows"))
        return None if items is None else len(items)

    list_paths, longer_paths = set(), set()
    for example, role in READS:
        if example.path_template in longer_paths:
            continue
        if (small_count := count_items(small_tenant, example, role)) is not None:
            list_paths.add(example.path_template)
            if count_items(large_tenant, example, role) > small_count:
                longer_paths.add(example.path_template)

    assert list_paths - longer_paths == PER_STATUS_PATHS

"""Schemathesis sends seeded valid and invalid requests to each route, as an allowed role."""

import os
import re

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from tests.support.network import create_network
from tests.support.route_table.records import Records
from tests.support.route_table.table import FIRST_EXAMPLES, UUID_PATTERN
from tests.support.route_table.tenants import create_tenant

BASE_URL = "http://testserver"
CASE_COUNT = int(os.environ.get("FUZZ_CASE_COUNT", 4))
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema(shared_app):
    return schemathesis.openapi.from_dict(shared_app.openapi())


def collect_ids(value, name=None):
    """Map the name of each id field in `value`, at any depth, to its id."""
    if isinstance(value, dict):
        return {
            key: id_ for item in value.items() for key, id_ in collect_ids(item[1], item[0]).items()
        }
    if isinstance(value, list):
        return collect_ids(value[0], name) if value else {}
    return {name: value} if re.fullmatch(UUID_PATTERN, str(value)) else {}


def insert_ids(value, ids_by_name, name=None):
    """Replace generated ids with existing ones, so that a request gets past its lookups."""
    if isinstance(value, dict):
        return {key: insert_ids(item, ids_by_name, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_ids(item, ids_by_name, name) for item in value]
    return ids_by_name.get(name, value) if re.fullmatch(UUID_PATTERN, str(value)) else value


def send_case(case, example, records):
    request = example.build_request(records)
    generated = case.as_transport_kwargs(base_url=BASE_URL)
    ids_by_name = collect_ids({part: request.get(part) for part in ("params", "json", "data")})
    parts = {
        part: insert_ids(generated[part], ids_by_name)
        for part in ("params", "json", "data", "files")
        if part in generated
    }
    # The parts are in the format of the requests library, so it encodes them.
    encoded = requests.Request(url=f"{BASE_URL}{request['path']}", **parts).prepare()
    content_type = encoded.headers.get("Content-Type", "application/json")
    return records.actor.send_request(
        request["method"], encoded.url, content=encoded.body, headers={"Content-Type": content_type}
    )


@pytest.mark.parametrize("example", FIRST_EXAMPLES, ids=str)
def test_replies_match_the_schema(api, tenant, schema, example):
    method, path = example.route.split()
    role = example.roles.split()[0]
    # An update can deactivate a record that the other routes need.
    owner = create_tenant(create_network(api)) if method in ("PATCH", "PUT") else tenant
    records = Records(owner, role)

    @settings(
        max_examples=CASE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=build_strategy(schema[path][method], example))
    def check_case(case):
        nonlocal records
        response = send_case(case, example, records)
        case.validate_response(response, checks=CHECKS)
        if response.is_success and method != "GET":
            records = Records(owner, role)

    check_case()


def build_strategy(operation, example):
    valid_cases = operation.as_strategy()
    if example.json is None and not operation.query:
        return valid_cases
    return valid_cases | operation.as_strategy(schemathesis.GenerationMode.NEGATIVE)

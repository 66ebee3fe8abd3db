"""Keeps tests/support/route_table complete as routes and fields are added."""

import re

import pytest

from shelfway.main import create_api
from tests.support.route_table.table import EXAMPLES


@pytest.fixture(scope="module")
def document():
    return create_api().openapi()


def list_operations(document):
    return {
        f"{method.upper()} {path}": operation
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
    }


def walk_inputs(document, name, schema):
    """Yield the name and schema of each value in `schema`, at any depth."""
    if "$ref" in schema:
        schema = document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    yield name, schema
    children = [(name, child) for child in schema.get("anyOf", [])]
    children += [(name, schema["items"])] if "items" in schema else []
    for child_name, child in [*children, *schema.get("properties", {}).items()]:
        yield from walk_inputs(document, child_name, child)


def list_inputs(document):
    """List the route, name and schema of each value in a query or a body."""
    inputs = []
    for route, operation in list_operations(document).items():
        parameters = operation.get("parameters", [])
        bodies = operation.get("requestBody", {}).get("content", {}).values()
        roots = [(item["name"], item["schema"]) for item in parameters if item["in"] == "query"]
        for root in [*roots, *(("body", body["schema"]) for body in bodies)]:
            inputs += [(route, *value) for value in walk_inputs(document, *root)]
    return inputs


def test_every_route_has_an_example(document):
    assert {example.route for example in EXAMPLES} == set(list_operations(document))


def test_every_id_field_is_in_an_example(document):
    id_fields = {
        (route, name)
        for route, name, schema in list_inputs(document)
        if schema.get("format") == "uuid" and name != "clientId"
    }
    covered_fields = {
        (example.route, name)
        for example in EXAMPLES
        for name in re.findall(r"'(\w+)': \[?'{\w+_id}'", repr(example))
    }

    assert id_fields - covered_fields == set()


def test_every_string_and_list_has_a_limit(document):
    limits = {"maxItems", "maxLength", "enum", "const", "format", "pattern", "contentMediaType"}

    unlimited_fields = [
        (route, name)
        for route, name, schema in list_inputs(document)
        if schema.get("type") in ("string", "array") and limits.isdisjoint(schema)
    ]

    assert unlimited_fields == []

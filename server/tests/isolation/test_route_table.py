"""Keeps tests/support/route_table complete as routes and fields are added."""

import re

import pytest

from shelfway.main import create_api
from tests.support.openapi import list_inputs, list_operations
from tests.support.route_table.table import EXAMPLES


@pytest.fixture(scope="module")
def document():
    return create_api().openapi()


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

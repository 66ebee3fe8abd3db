"""A read that no index bounds must leave the event loop free for the other requests."""

import asyncio
from contextlib import suppress

import pytest
from sqlalchemy import Engine, event

from tests.support.deliveries import add_executive


def is_read_on_event_loop(actor, table_name, **params):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        with suppress(RuntimeError):
            asyncio.get_running_loop()
            statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        actor.list_items(f"/{table_name}", **params)
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return any(f"FROM {table_name}" in statement for statement in statements)


def test_orders_of_one_status_are_read_on_the_event_loop_on_sqlite_only(network, database):
    assert is_read_on_event_loop(network.admin, "orders", status="submitted") == database.is_sqlite


def test_orders_of_a_second_party_are_read_in_a_thread(network):
    distributor_id = network.distributor.org_id

    assert not is_read_on_event_loop(network.admin, "orders", distributorId=distributor_id)


def test_orders_of_a_delivery_executive_are_read_in_a_thread(network):
    assert not is_read_on_event_loop(add_executive(network), "orders")


def test_products_of_a_distributor_are_read_in_a_thread(network):
    assert not is_read_on_event_loop(network.distributor, "products")


@pytest.mark.parametrize("table_name", ["orders", "products"])
def test_search_runs_in_a_thread(network, table_name):
    assert not is_read_on_event_loop(network.admin, table_name, search="oil")

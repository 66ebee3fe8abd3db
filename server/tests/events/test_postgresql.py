"""Two app instances share nothing but the database, like two server processes."""

from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from shelfway.main import create_app
from tests.support.sockets import open_socket, receive_close_code

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


@pytest.fixture
def remote_distributor(app, database, sender, request):
    """The distributor, connected to a second instance."""
    if database.is_sqlite:
        pytest.skip("DATABASE_URL must name a PostgreSQL server")
    second_app = create_app(app.state.settings, sender, sender)
    yield replace(request.getfixturevalue("network").distributor, client=TestClient(second_app))
    second_app.state.event_hub.close()
    second_app.state.database.close()


def terminate_other_connections(database):
    with database.begin_write() as session:
        session.execute(TERMINATE_OTHER_CONNECTIONS)


def test_event_reaches_a_socket_of_another_instance(remote_distributor, network):
    with open_socket(remote_distributor) as socket:
        order = network.place_order()

        assert socket.receive_json() == {"type": "order", "id": order["id"]}


def test_sign_out_closes_a_socket_of_another_instance(remote_distributor, network):
    with open_socket(remote_distributor) as socket:
        network.distributor.post("/auth/logout")

        assert receive_close_code(socket) == 4401


def test_client_receives_events_after_the_listener_fails(remote_distributor, network, database):
    with open_socket(remote_distributor) as socket:
        terminate_other_connections(database)
        assert receive_close_code(socket) == 1013

    with open_socket(remote_distributor) as socket:
        order = network.place_order()

        assert socket.receive_json() == {"type": "order", "id": order["id"]}

"""Two servers on one PostgreSQL database."""

import json
import os
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from dataclasses import replace
from itertools import cycle, islice

import pytest
from sqlalchemy import select
from websockets.sync.client import connect

from shelfway.messaging.models import OutboxMessage
from tests.support.actors import generate_email
from tests.support.server_process import find_free_port
from tests.support.servers import count_status_codes, create_http_client, create_server
from tests.support.smtp import WAIT_TIMEOUT_SECONDS, run_smtp_server, wait_until

pytestmark = pytest.mark.skipif(
    not os.environ.get("DATABASE_URL", "").startswith("postgresql"),
    reason="SQLite supports one server process",
)


@pytest.fixture(scope="module")
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="module")
def mail_recipients(smtp_port):
    with run_smtp_server(smtp_port) as recipients:
        yield recipients


@pytest.fixture(scope="module")
def clients(shared_app, smtp_port, mail_recipients, tmp_path_factory):
    with ExitStack() as stack:
        directory = tmp_path_factory.mktemp("servers")
        servers = [
            stack.enter_context(create_server(shared_app, directory, SMTP_PORT=str(smtp_port)))
            for _ in range(2)
        ]
        yield [stack.enter_context(create_http_client(server)) for server in servers]


def send_alternately(clients, request_count, send_request):
    with ThreadPoolExecutor(16) as executor:
        return list(executor.map(send_request, islice(cycle(clients), request_count)))


def test_event_reaches_a_client_of_the_other_process(clients, network):
    distributor = network.distributor
    with connect(f"ws://{clients[0].base_url.netloc.decode()}/events", proxy=None) as socket:
        socket.send(
            json.dumps({"token": distributor.token, "membershipId": distributor.membership_id})
        )
        assert json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))["type"] == "ready"

        order = replace(network.retailer, client=clients[1]).create(
            "/orders", network.build_order()
        )
        messages = (json.loads(socket.recv(WAIT_TIMEOUT_SECONDS)) for _ in range(5))

        assert {"type": "order", "id": order["id"]} in messages


def test_order_numbers_are_unique(clients, api, network):
    shop_id = network.retailer.org_id
    buyers = [network.retailer, api.add_member(network.retailer, "retailer", shop_id)]
    actors = [replace(buyer, client=client) for buyer in buyers for client in clients]

    orders = send_alternately(
        actors, 60, lambda actor: actor.create("/orders", network.build_order())
    )

    assert sorted(order["number"] for order in orders) == [f"SF-{n:06d}" for n in range(1, 61)]


def test_one_client_id_creates_one_order(clients, network):
    body = network.build_order()

    responses = send_alternately(
        clients, 16, lambda client: replace(network.retailer, client=client).post("/orders", body)
    )

    assert count_status_codes(responses) == {201: 1, 200: 15}


@pytest.mark.usefixtures("app")
def test_rate_limit_is_shared(clients):
    body = {"identifier": generate_email()}

    responses = send_alternately(clients, 12, lambda client: client.post("/auth/otp", json=body))

    assert count_status_codes(responses) == {202: 5, 429: 7}


def test_each_invite_is_mailed_once(clients, api, database, mail_recipients):
    admin = api.create_admin()
    emails = [generate_email() for _ in range(30)]

    def is_outbox_empty():
        with database.begin_read() as session:
            return session.scalar(select(OutboxMessage.id)) is None

    for email in emails:
        admin.create("/invites", {"identifier": email, "role": "sales", "orgId": admin.org_id})
    wait_until(is_outbox_empty)

    assert [mail_recipients.count(email) for email in emails] == [1] * 30

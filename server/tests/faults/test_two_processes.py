"""Two servers on one PostgreSQL database."""

import json
import os
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from dataclasses import replace
from itertools import cycle, islice

import pytest
from sqlalchemy import select
from websockets.sync.client import connect

from shelfway.auth.request_quota import WINDOW
from shelfway.core.clock import get_current_time, get_interval_start
from shelfway.jobs import JOB_INTERVALS
from shelfway.messaging.models import OutboxMessage
from tests.support.actors import generate_email
from tests.support.databases import delete_all_rows
from tests.support.server_process import find_free_port
from tests.support.servers import count_status_codes, create_http_client, create_server
from tests.support.smtp import run_smtp_server
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.skipif(
    not os.environ.get("DATABASE_URL", "").startswith("postgresql"),
    reason="SQLite supports one server process",
)


@pytest.fixture(scope="module")
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="module")
def mail_messages(smtp_port):
    with run_smtp_server(smtp_port) as messages:
        yield messages


@pytest.fixture(scope="module")
def servers(shared_app, smtp_port, mail_messages, tmp_path_factory):
    # The servers of an earlier test have recorded their job runs.
    delete_all_rows(shared_app.state.database)
    directory = tmp_path_factory.mktemp("servers")
    environment = {"SMTP_PORT": str(smtp_port), "MAX_REQUESTS_PER_USER": "400"}
    with (
        create_server(shared_app, directory, **environment) as first_server,
        create_server(shared_app, directory, **environment) as second_server,
    ):
        yield [first_server, second_server]


@pytest.fixture(scope="module")
def clients(servers):
    with ExitStack() as stack:
        yield [stack.enter_context(create_http_client(server)) for server in servers]


def send_alternately(clients, request_count, send_request):
    with ThreadPoolExecutor(16) as executor:
        return list(executor.map(send_request, islice(cycle(clients), request_count)))


def test_each_job_runs_once_per_interval(servers):
    def list_job_entries():
        entries = [entry for server in servers for entry in server.read_log_entries()]
        return [entry for entry in entries if "job" in entry]

    # Each process completes or skips every job when it starts.
    wait_until(lambda: len(list_job_entries()) >= 2 * len(JOB_INTERVALS))

    run_counts = Counter(
        (entry["job"], entry["interval_start"])
        for entry in list_job_entries()
        if entry["event"] == "job_completed"
    )
    assert set(run_counts.values()) == {1}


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
def test_code_request_limit_is_shared(clients):
    body = {"identifier": generate_email()}

    responses = send_alternately(clients, 12, lambda client: client.post("/auth/otp", json=body))

    assert count_status_codes(responses) == {202: 5, 429: 7}


def test_request_quota_is_shared(clients, api):
    user = api.sign_in()
    wait_until(lambda: get_current_time() - get_interval_start(WINDOW) < WINDOW * 0.95)

    responses = send_alternately(
        clients, 800, lambda client: replace(user, client=client).get("/me")
    )

    # Each process can admit one block of 100 past the limit.
    assert 400 <= count_status_codes(responses)[200] <= 600


def test_each_invite_is_mailed_once(clients, api, database, mail_messages):
    admin = api.create_admin()
    emails = [generate_email() for _ in range(30)]

    def is_outbox_empty():
        with database.begin_read() as session:
            return session.scalar(select(OutboxMessage.id)) is None

    for email in emails:
        admin.create_invite("sales", identifier=email)
    wait_until(is_outbox_empty)

    recipients = [message["To"] for message in mail_messages]
    assert [recipients.count(email) for email in emails] == [1] * 30

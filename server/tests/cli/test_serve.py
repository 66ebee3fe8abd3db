"""The logs and the proxy handling of a running `shelfway serve`."""

import re

import pytest
from sqlalchemy import update

from shelfway.auth.service import FAILURES_PER_ADDRESS
from shelfway.companies.models import Company
from shelfway.core.rate_limits import RateLimitCounter
from tests.support.actors import generate_email
from tests.support.server_process import find_free_port
from tests.support.servers import connect_actor, create_http_client, create_server
from tests.support.smtp import run_smtp_server
from tests.support.waiting import wait_until


@pytest.fixture(scope="module")
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="module")
def server(shared_app, smtp_port, tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    with create_server(shared_app, directory, SMTP_PORT=str(smtp_port)) as running_server:
        yield running_server


@pytest.fixture
def client(app, server):
    with create_http_client(server) as http_client:
        yield http_client


def wait_for_log_entries(server, response, entry_count=1):
    def list_entries():
        request_id = response.headers["X-Request-Id"]
        return [
            entry for entry in server.read_log_entries() if entry.get("request_id") == request_id
        ]

    wait_until(lambda: len(list_entries()) >= entry_count)
    return list_entries()


def test_request_is_logged_with_its_id_and_route_template(server, client):
    response = client.get("/orders/9845012345")

    [entry] = wait_for_log_entries(server, response)
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/orders/{order_id}", 401)


def test_log_holds_no_token_code_password_or_phone(server, client, network):
    client.post("/auth/login", json={"identifier": "+919845012345", "password": "my password"})
    client.post("/auth/login", json={"identifier": "+919845012345", "code": "code 123456"})
    with connect_actor(network.admin, server) as admin:
        response = admin.get("/retailers", params={"search": "9845012345"})

    wait_for_log_entries(server, response)
    secrets = [admin.token, "code 123456", "my password", "9845012345"]
    assert [secret for secret in secrets if secret in server.log_path.read_text()] == []


def test_log_of_a_successful_sign_in_holds_no_address_code_or_token(server, client, smtp_port):
    email = generate_email()
    with run_smtp_server(smtp_port) as messages:
        client.post("/auth/otp", json={"identifier": email})
    [code] = re.findall(r"\d{6}", messages[-1].get_payload())

    response = client.post("/auth/login", json={"identifier": email, "code": code})

    wait_for_log_entries(server, response)
    # A timestamp or a request id can hold any six digits, but not as a whole word.
    logged_words = re.findall(r"[\w.@-]+", server.log_path.read_text())
    assert {email, code, response.json()["token"]}.isdisjoint(logged_words)


def test_exception_is_logged_with_its_type_and_without_its_message(server, database, network):
    with database.begin_write() as session:
        session.execute(update(Company).values(time_zone="quoted-in-the-message"))

    with connect_actor(network.retailer, server) as retailer:
        response = retailer.post("/orders", network.build_order())

    _request_entry, error_entry = wait_for_log_entries(server, response, 2)
    assert error_entry["exception"][0]["type"] == "ZoneInfoNotFoundError"
    assert "quoted-in-the-message" not in server.log_path.read_text()


def test_failed_mail_is_logged_with_its_error_type(server, client):
    response = client.post("/auth/otp", json={"identifier": generate_email()})

    mail_entry, _request_entry = wait_for_log_entries(server, response, 2)
    assert (mail_entry["event"], mail_entry["error_type"]) == ("mail_not_sent", "SMTPConnectError")


def test_rate_limit_counts_the_address_that_a_local_proxy_forwards(client, database):
    with database.begin_write() as session:
        FAILURES_PER_ADDRESS.record_attempt(session, "192.0.2.1")
        session.execute(update(RateLimitCounter).values(attempt_count=300))

    def sign_in_from(address):
        body = {"identifier": generate_email(), "code": "000000"}
        return client.post("/auth/login", json=body, headers={"X-Forwarded-For": address})

    assert sign_in_from("192.0.2.2, 192.0.2.1").json()["code"] == "rate_limited"
    assert sign_in_from("192.0.2.1, 192.0.2.2").json()["code"] == "wrong_code"

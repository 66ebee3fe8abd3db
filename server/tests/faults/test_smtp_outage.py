from datetime import timedelta

import pytest
import time_machine

from shelfway.core.clock import get_current_time
from shelfway.messaging.messenger import Messenger
from shelfway.messaging.outbox import send_due_messages
from shelfway.messaging.senders import SmtpMailSender
from tests.support.actors import expect_json
from tests.support.server_process import HOST, find_free_port
from tests.support.smtp import run_smtp_server


@pytest.fixture
def admin(api):
    return api.create_admin()


@pytest.fixture
def smtp_port(app, admin, override_settings, override_state):
    """Switch the app to real SMTP, at a port where nothing listens yet."""
    port = find_free_port()
    override_settings(smtp_host=HOST, smtp_port=port, smtp_security="none")
    override_state("messenger", Messenger(SmtpMailSender(app.state.settings), None))
    return port


def test_invite_is_delivered_once_after_smtp_returns(app, database, admin, smtp_port):
    admin.create_invite("sales", identifier="rep@example.com")
    send_due_messages(database, app.state.messenger)

    with run_smtp_server(smtp_port) as messages:
        for delay in (timedelta(minutes=1), timedelta(days=1)):
            with time_machine.travel(get_current_time() + delay):
                send_due_messages(database, app.state.messenger)

    assert [message["To"] for message in messages] == ["rep@example.com"]


@pytest.mark.usefixtures("smtp_port")
def test_code_request_reports_that_smtp_is_down(api):
    response = api.client.post("/auth/otp", json={"identifier": "rep@example.com"})

    assert expect_json(response, 503)["code"] == "message_not_sent"

import asyncio
import json

import pytest

from shelfway.messaging.errors import MessageNotSentError
from shelfway.messaging.senders import HttpGatewaySmsSender
from tests.support.http_stub import StubHttpServer


@pytest.fixture
def gateway():
    server = StubHttpServer()
    yield server
    server.stop()


def send_sms(gateway):
    sender = HttpGatewaySmsSender(gateway.url, "token")
    asyncio.run(sender.send_sms(to="+919845012345", text="Hello"))


def test_gateway_receives_the_recipient_and_text(gateway):
    send_sms(gateway)

    assert list(map(json.loads, gateway.request_bodies)) == [
        {"to": "+919845012345", "text": "Hello"}
    ]


def test_gateway_refusal_is_reported_as_not_sent(gateway):
    gateway.status_code = 502

    with pytest.raises(MessageNotSentError):
        send_sms(gateway)

import pytest
import time_machine

from tests.support.chat_server import FakeChatServer
from tests.support.network import create_network


@pytest.fixture
def network(api):
    with time_machine.travel("2027-01-04T12:00:00Z"):
        yield create_network(api)


@pytest.fixture
def chat_server(override_settings):
    server = FakeChatServer()
    override_settings(insights_llm_url=server.url, insights_llm_model="local-model")
    yield server
    server.stop()

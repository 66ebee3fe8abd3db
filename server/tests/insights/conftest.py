import pytest

from tests.support.http_stub import StubHttpServer
from tests.support.network import create_network


@pytest.fixture
def network(clock, api):
    return create_network(api)


@pytest.fixture
def chat_server(override_settings):
    server = StubHttpServer()
    override_settings(insights_llm_url=server.url, insights_llm_model="local-model")
    yield server
    server.stop()

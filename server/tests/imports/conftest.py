import pytest
from anyio.from_thread import start_blocking_portal


@pytest.fixture(scope="session")
def portal():
    with start_blocking_portal() as portal:
        yield portal


@pytest.fixture
def api(api, portal):
    """Send all requests through one event loop, because each loop starts its own workers."""
    api.client.portal = portal
    return api

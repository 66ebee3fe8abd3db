import pytest
from fastapi.testclient import TestClient

from tests.support.actors import Api
from tests.support.databases import delete_all_rows, reset_rate_limits
from tests.support.network import create_network
from tests.support.route_table.tenants import create_tenant


@pytest.fixture(scope="module")
def api(shared_app):
    delete_all_rows(shared_app.state.database)
    sender = shared_app.state.messenger.mail_sender
    sender.is_available = True
    return Api(TestClient(shared_app), sender)


@pytest.fixture(scope="module")
def tenant(api):
    return create_tenant(create_network(api))


@pytest.fixture(autouse=True)
def start_within_rate_limits(shared_app):
    reset_rate_limits(shared_app.state.database)

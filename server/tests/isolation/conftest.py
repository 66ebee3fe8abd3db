import pytest

from tests.support.databases import reset_rate_limits
from tests.support.network import create_network
from tests.support.route_table.tenants import create_tenant


@pytest.fixture(scope="module")
def api(module_api):
    return module_api


@pytest.fixture(scope="module")
def tenant(api):
    return create_tenant(create_network(api))


@pytest.fixture(autouse=True)
def start_within_rate_limits(shared_app):
    reset_rate_limits(shared_app.state.database)

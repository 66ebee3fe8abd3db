import pytest

from tests.support.deliveries import add_executive
from tests.support.network import create_network


@pytest.fixture
def network(clock, api):
    return create_network(api)


@pytest.fixture
def executive(network):
    return add_executive(network)

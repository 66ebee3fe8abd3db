import pytest
import time_machine

from tests.support.deliveries import add_executive
from tests.support.network import create_network


@pytest.fixture
def clock():
    """Monday 4 January at 17:30 in Asia/Kolkata."""
    with time_machine.travel("2027-01-04T12:00:00Z") as traveller:
        yield traveller


@pytest.fixture
def network(clock, api):
    return create_network(api)


@pytest.fixture
def executive(network):
    return add_executive(network)

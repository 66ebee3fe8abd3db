import pytest
import time_machine

from tests.support.field import create_sales_team
from tests.support.network import create_network


@pytest.fixture
def clock():
    """Monday at 17:30 in Asia/Kolkata."""
    with time_machine.travel("2027-01-04T12:00:00Z") as traveller:
        yield traveller


@pytest.fixture
def team(clock, api):
    return create_sales_team(create_network(api))

import pytest

from tests.support.field import create_sales_team
from tests.support.network import create_network


@pytest.fixture
def team(clock, api):
    return create_sales_team(create_network(api))

import pytest

from tests.support.deliveries import add_executive, create_assigned_order


@pytest.fixture
def executive(network):
    return add_executive(network)


@pytest.fixture
def order(network, executive):
    """Ten units of P-01, dispatched and assigned to `executive`."""
    return create_assigned_order(network, executive)

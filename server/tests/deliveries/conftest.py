import pytest

from tests.support.deliveries import add_executive, send_out_order


@pytest.fixture
def executive(network):
    return add_executive(network)


@pytest.fixture
def order(network, executive):
    """Ten units of P-01, dispatched and assigned to `executive`."""
    return send_out_order(network, executive)

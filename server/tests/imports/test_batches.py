import pytest

from shelfway.imports import batches
from tests.support.spreadsheets import import_lines

SHOP_COUNT = 11


@pytest.fixture(autouse=True)
def use_small_batches(monkeypatch):
    monkeypatch.setattr(batches, "MAX_PARAMETER_COUNT", 24)


def import_shops(network, name):
    lines = (f"{name} {index},99001122{index:02d}" for index in range(SHOP_COUNT))
    import_lines(network.admin, "retailers", "Name,Phone", *lines)


def test_every_batch_of_new_shops_is_searchable(network):
    import_shops(network, "City Mart")

    assert len(network.admin.list_items("/retailers", search="city")) == SHOP_COUNT


def test_every_batch_of_renamed_shops_is_searchable(network):
    import_shops(network, "City Mart")

    import_shops(network, "Town Mart")

    assert len(network.admin.list_items("/retailers", search="town")) == SHOP_COUNT

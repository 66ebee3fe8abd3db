import pytest
from sqlalchemy import text

from shelfway.core import table_statistics
from shelfway.core.table_statistics import update_statistics


@pytest.fixture(autouse=True)
def discard_statistics(database):
    """Leave no statistics behind, since they would change the query plans of other tests."""
    if not database.is_sqlite:
        pytest.skip("PostgreSQL updates its own statistics")
    yield
    with database.begin_write() as session:
        session.execute(text("DROP TABLE sqlite_stat1"))
    database.read_engine.dispose()
    database.write_engine.dispose()


def test_table_is_analyzed_at_the_minimum_size_and_when_doubled(database, network, monkeypatch):
    monkeypatch.setattr(table_statistics, "MIN_ROW_COUNT", 2)

    def place_order_and_update():
        network.place_order()
        return "orders" in update_statistics(database)

    assert [place_order_and_update() for _ in range(5)] == [False, True, False, True, False]

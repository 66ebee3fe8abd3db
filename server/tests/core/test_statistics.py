import pytest


def test_update_statistics_analyzes_sqlite_tables(database, network):
    if not database.is_sqlite:
        pytest.skip("PostgreSQL updates its own statistics")
    network.place_order()

    database.update_statistics()

    with database.begin_read() as session:
        query = "SELECT stat FROM sqlite_stat1 WHERE idx = 'ix_orders_company_id_id'"
        assert session.connection().exec_driver_sql(query).scalar() == "1 1 1"

from contextlib import contextmanager
from datetime import timedelta

from alembic.script import ScriptDirectory
from sqlalchemy import MetaData, create_engine, insert, select
from sqlalchemy.orm import Session

from shelfway.core.job_runs import run_job_once
from shelfway.core.search_indexes import is_search_table
from shelfway.migrations.runner import create_alembic_config, migrate_database
from shelfway.reports.models import ClosedOrderCounts
from shelfway.retailers.models import Retailer
from shelfway.retailers.search import filter_by_search
from shelfway.visits.jobs import record_planned_stops
from tests.support.photos import upload_photo
from tests.support.populated_tenant import PopulatedTenant


def list_revisions(database_url):
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    return [script.revision for script in scripts.walk_revisions()][::-1]


def reflect_tables(connection):
    metadata = MetaData()
    metadata.reflect(connection)
    return [
        table
        for table in metadata.sorted_tables
        if table.name != "alembic_version" and not is_search_table(table.name)
    ]


def read_tables(connection):
    return {
        table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
        for table in reflect_tables(connection)
    }


def copy_tables(source, target, copied_names):
    """Fill each table of `target` that is not in `copied_names`, with the columns it has so far."""
    for table in reflect_tables(target):
        if table.name not in copied_names:
            copied_names.add(table.name)
            rows = source.execute(select(table)).mappings().all()
            is_filled_by_migration = target.execute(select(table)).first() is not None
            if rows and not is_filled_by_migration:
                target.execute(insert(table), rows)


def fill_every_table(api, database):
    tenant = PopulatedTenant(api, size=1).tenant
    upload_photo(tenant.admin, subjectType="product", subjectId=tenant.product_id)
    tenant.distributor.put(f"/price-list/{tenant.product_id}", {"price": "110"})
    tenant.distributor.create("/distributors/link-codes")
    api.request_code("new@example.com")
    run_job_once(database, record_planned_stops, timedelta(minutes=5))


def test_each_migration_keeps_the_rows_of_the_earlier_tables(api, create_database, database):
    fill_every_table(api, database)
    database_url = create_database()
    engine = create_engine(database_url)
    copied_names = set()

    with database.read_engine.connect() as source:
        expected_tables = read_tables(source)
        assert [name for name, rows in expected_tables.items() if not rows] == []
        for revision in list_revisions(database_url):
            migrate_database(database_url, revision)
            with engine.begin() as target:
                copy_tables(source, target, copied_names)

        with engine.connect() as target:
            assert read_tables(target) == expected_tables
    engine.dispose()


@contextmanager
def open_upgraded_copy(database, database_url, *, from_revision):
    engine = create_engine(database_url)
    migrate_database(database_url, from_revision)
    with database.read_engine.connect() as source, engine.begin() as target:
        copy_tables(source, target, set())
    migrate_database(database_url)
    with Session(engine) as session:
        yield session
    engine.dispose()


def test_upgrade_makes_the_existing_shops_searchable(create_database, database, network):
    with open_upgraded_copy(database, create_database(), from_revision="0010") as session:
        statement = filter_by_search(session, select(Retailer), "kshmi", is_company_wide=True)

        assert [shop.name for shop in session.scalars(statement)] == ["Lakshmi Stores"]


def test_upgrade_counts_the_existing_closed_orders(create_database, database, network):
    network.retailer.post(f"/orders/{network.place_order()['id']}/cancel")

    with open_upgraded_copy(database, create_database(), from_revision="0011") as session:
        assert session.scalars(select(ClosedOrderCounts.cancelled_count)).all() == [1]

from alembic.script import ScriptDirectory
from sqlalchemy import MetaData, create_engine, func, insert, select

from shelfway.migrations.runner import create_alembic_config, migrate_database
from tests.support.route_table.records import Records
from tests.support.route_table.tenants import create_tenant


def list_revisions(database_url):
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))
    return [script.revision for script in scripts.walk_revisions()][::-1]


def reflect_tables(connection):
    metadata = MetaData()
    metadata.reflect(connection)
    return [table for table in metadata.sorted_tables if table.name != "alembic_version"]


def count_rows(connection):
    return {
        table.name: connection.scalar(select(func.count()).select_from(table))
        for table in reflect_tables(connection)
    }


def copy_tables(source, target, copied_names):
    """Fill each table of `target` that is not in `copied_names`, with the columns it has so far."""
    for table in reflect_tables(target):
        if table.name not in copied_names:
            copied_names.add(table.name)
            if rows := source.execute(select(table)).mappings().all():
                target.execute(insert(table), rows)


def create_records(network):
    records = Records(create_tenant(network), "admin")
    for name in ("scheme_id", "visit_id", "workday_client_id", "survey_id", "photo_id"):
        getattr(records, name)


def test_each_migration_keeps_the_rows_of_the_earlier_tables(create_database, database, network):
    create_records(network)
    database_url = create_database()
    engine = create_engine(database_url)
    copied_names = set()

    with database.read_engine.connect() as source:
        for revision in list_revisions(database_url):
            migrate_database(database_url, revision)
            with engine.begin() as target:
                copy_tables(source, target, copied_names)

        with engine.connect() as target:
            assert count_rows(target) == count_rows(source)
    engine.dispose()

import sqlite3
from typing import Literal

from alembic import context
from sqlalchemy import TypeDecorator, Uuid, event

import shelfway.main  # noqa: F401  (registers every model)
from shelfway.core.database import Database
from shelfway.core.models import Base
from shelfway.core.search_indexes import is_search_table
from shelfway.core.settings import StorageSettings
from shelfway.core.table_statistics import refresh_statistics


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Write a custom type as its storage type, so that migrations import no application code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    if kind == "type" and isinstance(item, Uuid):
        return "sa.Uuid()"
    return False


def include_name(name: str | None, kind: str, _parent_names: object) -> bool:
    return not (kind == "table" and name and is_search_table(name))


def disable_foreign_keys(connection: sqlite3.Connection, _record: object) -> None:
    # With foreign keys on, rebuilding a table in batch mode deletes or refuses its children.
    connection.execute("PRAGMA foreign_keys=OFF")


def run_migrations(database: Database) -> None:
    if database.is_sqlite:
        event.listen(database.write_engine, "connect", disable_foreign_keys)
    with database.begin_write() as session:
        connection = session.connection()
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            render_as_batch=True,
            render_item=render_item,
            include_name=include_name,
        )
        previous_revision = context.get_context().get_current_revision()
        context.run_migrations()
        if database.is_sqlite and context.get_context().get_current_revision() != previous_revision:
            violation = connection.exec_driver_sql("PRAGMA foreign_key_check").first()
            if violation is not None:
                raise RuntimeError(f"migration violates a foreign key: {violation}")
            refresh_statistics(session)


database = Database(context.config.attributes.get("database_url") or StorageSettings().database_url)
try:
    run_migrations(database)
finally:
    database.close()

"""Operations that several migrations share. Applied migrations rely on their exact effect."""

from alembic import op


def create_search_index(name: str, table_name: str, column_names: list[str]) -> None:
    """On SQLite, create and fill an FTS5 trigram index with the triggers that maintain it.

    Batch mode drops the triggers and changes the rowids when it copies a table. A migration that
    copies `table_name` must drop the index and call this again.
    """
    if op.get_bind().dialect.name != "sqlite":
        return
    columns, old_values, new_values = (
        ", ".join(prefix + column_name for column_name in column_names)
        for prefix in ("", "old.", "new.")
    )
    insert_new_row = f"INSERT INTO {name} (rowid, {columns}) VALUES (new.rowid, {new_values});"
    delete_old_row = (
        f"INSERT INTO {name} ({name}, rowid, {columns}) VALUES ('delete', old.rowid, {old_values});"
    )
    op.execute(
        f"CREATE VIRTUAL TABLE {name} "
        f"USING fts5({columns}, content={table_name}, tokenize=trigram, columnsize=0)"
    )
    op.execute(
        f"CREATE TRIGGER {name}_insert AFTER INSERT ON {table_name} BEGIN {insert_new_row} END"
    )
    op.execute(
        f"CREATE TRIGGER {name}_delete AFTER DELETE ON {table_name} BEGIN {delete_old_row} END"
    )
    op.execute(
        f"CREATE TRIGGER {name}_update AFTER UPDATE ON {table_name} "
        f"WHEN ({old_values}) != ({new_values}) BEGIN {delete_old_row} {insert_new_row} END"
    )
    op.execute(f"INSERT INTO {name} ({name}) VALUES ('rebuild')")

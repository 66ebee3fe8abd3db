"""Keeps current the statistics by which SQLite chooses indexes. PostgreSQL does so itself.

`PRAGMA optimize` samples each index, and so underrates the rows of a large company.
"""

from sqlalchemy import func, inspect, select, text
from sqlalchemy.orm import Session

from shelfway.core.database import Database
from shelfway.core.models import Base

# ANALYZE holds the write lock while it reads a table's indexes, so it waits for this growth.
GROWTH_FACTOR = 2
# Statistics of a smaller table lead to scans, which are slow once an import has filled it.
MIN_ROW_COUNT = 1000


def update_statistics(database: Database) -> list[str]:
    """Analyze each table that has outgrown its statistics, and return their names."""
    if not database.is_sqlite:
        return []
    with database.begin_read() as session:
        analyzed_counts = get_analyzed_row_counts(session)
        table_names = [
            table.name
            for table in Base.metadata.sorted_tables
            if session.scalars(select(func.count()).select_from(table)).one()
            >= max(MIN_ROW_COUNT, GROWTH_FACTOR * analyzed_counts.get(table.name, 0))
        ]
    for table_name in table_names:
        with database.begin_write() as session:
            session.execute(text(f"ANALYZE {table_name}"))
    if table_names:
        # A connection keeps the statistics that it loaded when it opened.
        database.read_engine.dispose()
    return table_names


def refresh_statistics(session: Session) -> None:
    """Analyze again each table that has statistics, since a migration may have added an index."""
    for table_name in get_analyzed_row_counts(session):
        session.execute(text(f"ANALYZE {table_name}"))


def get_analyzed_row_counts(session: Session) -> dict[str, int]:
    if not inspect(session.connection()).has_table("sqlite_stat1"):
        return {}
    # The cast keeps the first number of `stat`, which is the row count.
    query = text("SELECT tbl, max(CAST(stat AS INTEGER)) FROM sqlite_stat1 GROUP BY tbl")
    return dict(session.execute(query).all())

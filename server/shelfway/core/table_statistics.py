"""Keeps current the statistics by which SQLite chooses indexes. PostgreSQL does so itself.

`PRAGMA optimize`, with the recommended `analysis_limit` of at most 1,000, would take a company
and a distributor to have equally many orders, and so choose the company's index for both.
"""

from collections.abc import Sequence

from sqlalchemy import func, inspect, select, text
from sqlalchemy.orm import Session

from shelfway.core.database import Database
from shelfway.core.models import Base

# The rows that ANALYZE reads of one index, during which it holds the write lock. Beyond them it
# estimates the row count, and a low estimate only makes the table's next analysis come sooner.
ANALYSIS_LIMIT = 200_000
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
        targets = [name for table_name in table_names for name in list_targets(session, table_name)]
    for name in targets:
        with database.begin_write() as session:
            analyze_target(session, name)
    if table_names:
        # A connection keeps the statistics that it loaded when it opened.
        database.close_read_connections()
    return table_names


def refresh_statistics(session: Session) -> None:
    """Analyze again each table that has statistics, since a migration may have added an index."""
    for table_name in get_analyzed_row_counts(session):
        analyze_target(session, table_name)


def list_targets(session: Session, table_name: str) -> Sequence[str]:
    """List the table's indexes, so that writes can run between them, or else the table itself."""
    # The primary key of a clustered table can be analyzed only with the table.
    if not Base.metadata.tables[table_name].dialect_options["sqlite"]["with_rowid"]:
        return [table_name]
    query = text("SELECT name FROM pragma_index_list(:table_name)")
    return session.scalars(query, {"table_name": table_name}).all()


def analyze_target(session: Session, name: str) -> None:
    session.execute(text(f"PRAGMA analysis_limit={ANALYSIS_LIMIT}"))
    session.execute(text(f"ANALYZE {name}"))


def get_analyzed_row_counts(session: Session) -> dict[str, int]:
    if not inspect(session.connection()).has_table("sqlite_stat1"):
        return {}
    # The cast keeps the first number of `stat`, which is the row count.
    query = text("SELECT tbl, max(CAST(stat AS INTEGER)) FROM sqlite_stat1 GROUP BY tbl")
    return dict(session.execute(query).all())

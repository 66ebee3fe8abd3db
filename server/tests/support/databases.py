from sqlalchemy import delete

from shelfway.core.models import Base
from shelfway.core.rate_limits import RateLimitCounter


def delete_all_rows(database):
    with database.begin_write() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())


def reset_rate_limits(database):
    with database.begin_write() as session:
        session.execute(delete(RateLimitCounter))

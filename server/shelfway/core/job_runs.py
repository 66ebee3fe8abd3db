"""Runs a scheduled job once per interval, however many processes schedule it."""

from collections.abc import Callable
from datetime import datetime, timedelta

import structlog
from sqlalchemy.orm import Mapped, Session, mapped_column

from shelfway.core.clock import get_interval_start
from shelfway.core.database import Database
from shelfway.core.models import Base

Job = Callable[[Session], None]

logger = structlog.get_logger()


class JobRun(Base):
    """The last interval in which a job has run."""

    __tablename__ = "job_runs"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    interval_start: Mapped[datetime]


def run_job_once(database: Database, job: Job, interval: timedelta) -> None:
    """Record the run in the job's own transaction, so that a failed run can be repeated."""
    with database.begin_write() as session:
        interval_start = get_interval_start(interval)
        last_run = session.get(JobRun, job.__name__)
        is_due = last_run is None or last_run.interval_start != interval_start
        if is_due:
            session.merge(JobRun(job_name=job.__name__, interval_start=interval_start))
            job(session)
    event = "job_completed" if is_due else "job_skipped"
    logger.info(event, job=job.__name__, interval_start=interval_start.isoformat())

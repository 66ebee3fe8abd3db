"""Scheduled work. Every server process runs it, so each job must be safe to repeat."""

from collections.abc import Callable
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.orm import Session

from shelfway.auth.service import delete_expired_credentials
from shelfway.core.clock import get_current_time
from shelfway.core.database import Database
from shelfway.core.table_statistics import update_statistics
from shelfway.messaging.messenger import Messenger
from shelfway.messaging.outbox import send_due_messages
from shelfway.notifications.service import delete_old_notifications
from shelfway.tracking.pings import delete_expired_pings
from shelfway.visits.jobs import close_forgotten_work, record_planned_stops


def create_scheduler(database: Database, messenger: Messenger) -> BackgroundScheduler:
    def run_in_transaction(job: Callable[[Session], None]) -> None:
        with database.begin_write() as session:
            job(session)

    scheduler = BackgroundScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    scheduler.add_job(send_due_messages, "interval", seconds=2, args=[database, messenger])
    scheduler.add_job(run_in_transaction, "interval", hours=1, args=[delete_expired_credentials])
    scheduler.add_job(run_in_transaction, "interval", hours=1, args=[delete_old_notifications])
    scheduler.add_job(run_in_transaction, "interval", hours=1, args=[delete_expired_pings])
    for job in (close_forgotten_work, record_planned_stops):
        scheduler.add_job(
            run_in_transaction, "interval", minutes=5, args=[job], next_run_time=get_current_time()
        )
    scheduler.add_job(update_statistics, "interval", minutes=15, args=[database])
    return scheduler

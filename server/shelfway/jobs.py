"""Scheduled work. Every server process schedules it, and the database lets one of them run it."""

from datetime import UTC, timedelta

from apscheduler.schedulers.background import BackgroundScheduler

from shelfway.auth.service import delete_expired_credentials
from shelfway.core.clock import get_current_time
from shelfway.core.database import Database
from shelfway.core.job_runs import Job, run_job_once
from shelfway.core.table_statistics import update_statistics
from shelfway.messaging.messenger import Messenger
from shelfway.messaging.outbox import send_due_messages
from shelfway.notifications.service import delete_old_notifications
from shelfway.tracking.pings import delete_expired_pings
from shelfway.visits.jobs import auto_close_visits_and_workdays, record_planned_stops

JOB_INTERVALS: dict[Job, timedelta] = {
    auto_close_visits_and_workdays: timedelta(minutes=5),
    record_planned_stops: timedelta(minutes=5),
    delete_expired_credentials: timedelta(hours=1),
    delete_expired_pings: timedelta(hours=1),
    delete_old_notifications: timedelta(hours=1),
}


def create_scheduler(database: Database, messenger: Messenger) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job_once,
            "interval",
            seconds=interval.total_seconds(),
            args=[database, job, interval],
            next_run_time=get_current_time(),
        )
    # Each message is claimed by one process.
    scheduler.add_job(send_due_messages, "interval", seconds=2, args=[database, messenger])
    # Acts on SQLite only, which has one process.
    scheduler.add_job(update_statistics, "interval", minutes=15, args=[database])
    return scheduler

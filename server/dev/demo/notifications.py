from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.orm import Session

from shelfway.notifications.models import Notification
from shelfway.notifications.service import delete_old_notifications


def mark_old_notifications_read(session: Session, now: datetime) -> None:
    """Leave unread only what the demo's recent orders produced."""
    delete_old_notifications(session)
    session.execute(
        update(Notification)
        .where(Notification.created_at < now - timedelta(days=2))
        .values(read_at=Notification.created_at)
    )

from datetime import timedelta

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from shelfway.core.clock import MAX_CLOCK_SKEW, get_current_time
from shelfway.memberships.models import ActiveMembership
from shelfway.tracking.models import LocationPing
from shelfway.tracking.schemas import Ping

RETENTION_PERIOD = timedelta(days=90)


def store_pings(session: Session, membership: ActiveMembership, pings: list[Ping]) -> int:
    """Store the new pings and return their count. Expired and future pings are dropped."""
    now = get_current_time()
    pings_by_time = {
        ping.at: ping for ping in pings if now - RETENTION_PERIOD <= ping.at <= now + MAX_CLOCK_SKEW
    }
    stored_times = set(
        session.scalars(
            select(LocationPing.at).where(
                LocationPing.membership_id == membership.id, LocationPing.at.in_(pings_by_time)
            )
        )
    )
    rows = [
        {"membership_id": membership.id, **ping.model_dump()}
        for at, ping in pings_by_time.items()
        if at not in stored_times
    ]
    if rows:
        session.execute(insert(LocationPing), rows)
    return len(rows)


def delete_expired_pings(session: Session) -> None:
    cutoff = get_current_time() - RETENTION_PERIOD
    session.execute(delete(LocationPing).where(LocationPing.at < cutoff))

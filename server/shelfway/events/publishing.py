"""Collects the events of a transaction and releases them when it commits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.event import listens_for
from sqlalchemy.orm import Session

from shelfway.events.hub import HUBS_BY_ENGINE
from shelfway.events.models import Event
from shelfway.events.models import EventType as EventType
from shelfway.events.postgresql import notify_listeners
from shelfway.events.topics import get_user_topic

PENDING_EVENTS_KEY = "pending_events"
# Keeps an encoded event under the 8,000-byte payload limit of NOTIFY.
MAX_TOPIC_COUNT = 50


def publish_event(
    session: Session, event_type: EventType, record_id: UUID, topics: Sequence[str]
) -> None:
    """Send {type, id} to `topics` if the session commits. Equal events are sent once."""
    pending_events = session.info.setdefault(PENDING_EVENTS_KEY, {})
    for start in range(0, len(topics), MAX_TOPIC_COUNT):
        event = Event(event_type, record_id, tuple(topics[start : start + MAX_TOPIC_COUNT]))
        pending_events[event] = None


def publish_access_change(session: Session, user_id: UUID) -> None:
    """Close at once each socket of the user whose session or membership has ended."""
    publish_event(session, EventType.ACCESS, user_id, [get_user_topic(user_id)])


def pop_pending_events(session: Session) -> list[Event]:
    # The commit hooks also run when a savepoint is released.
    if session.in_nested_transaction():
        return []
    return list(session.info.pop(PENDING_EVENTS_KEY, ()))


@listens_for(Session, "before_commit")
def notify_all_processes(session: Session) -> None:
    """PostgreSQL holds a NOTIFY until the commit, and then delivers it to every process."""
    if session.get_bind().dialect.name == "postgresql" and (events := pop_pending_events(session)):
        notify_listeners(session, events)


@listens_for(Session, "after_commit")
def dispatch_in_this_process(session: Session) -> None:
    events = pop_pending_events(session)
    # A command-line tool has no hub.
    if events and (hub := HUBS_BY_ENGINE.get(session.get_bind().engine)):
        hub.dispatch_events(events)

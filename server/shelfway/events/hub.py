"""Routes committed events to the sockets of this process."""

import asyncio
import threading
from collections import defaultdict
from contextlib import suppress
from weakref import WeakValueDictionary

from sqlalchemy import Engine

from shelfway.core.database import Database
from shelfway.events.models import Event
from shelfway.events.postgresql import EventListener

MAX_PENDING_EVENT_COUNT = 2000

HUBS_BY_ENGINE: "WeakValueDictionary[Engine, EventHub]" = WeakValueDictionary()


class EventsLostError(Exception):
    """The subscription missed events, so its client must reconnect and refresh."""


class Subscription:
    """The unsent events of one socket. Any thread may add events."""

    def __init__(self) -> None:
        self.topics: set[str] = set()
        self._loop = asyncio.get_running_loop()
        self._pending_events: list[Event] = []
        self._has_lost_events = False
        self._is_ready = asyncio.Event()

    def add_event(self, event: Event) -> None:
        self._loop.call_soon_threadsafe(self._append_event, event)

    def report_lost_events(self) -> None:
        self._loop.call_soon_threadsafe(self._mark_lost)

    async def receive_events(self, timeout_seconds: float) -> list[Event]:
        """Return the pending events, waiting up to `timeout_seconds` for the first."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self._is_ready.wait(), timeout_seconds)
        if self._has_lost_events:
            raise EventsLostError()
        self._is_ready.clear()
        events, self._pending_events = self._pending_events, []
        return events

    def _append_event(self, event: Event) -> None:
        if len(self._pending_events) >= MAX_PENDING_EVENT_COUNT:
            self._mark_lost()
            return
        self._pending_events.append(event)
        self._is_ready.set()

    def _mark_lost(self) -> None:
        self._has_lost_events = True
        self._is_ready.set()


class EventHub:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._subscriptions_by_topic: dict[str, set[Subscription]] = defaultdict(set)
        self._subscriptions_lock = threading.Lock()
        self._listener: EventListener | None = None
        self._listener_lock = threading.Lock()
        HUBS_BY_ENGINE[database.write_engine] = self

    def start_listening(self) -> None:
        """Block until the events of all processes reach this hub. SQLite has one process."""
        with self._listener_lock:
            if self._listener is None and not self._database.is_sqlite:
                self._listener = EventListener(
                    self._database.read_engine,
                    on_events=self.dispatch_events,
                    on_stop=self._handle_listener_stop,
                )

    def set_topics(self, subscription: Subscription, topics: set[str]) -> None:
        """Replace the topics of `subscription`. An empty set removes it from the hub."""
        with self._subscriptions_lock:
            for topic in subscription.topics - topics:
                self._subscriptions_by_topic[topic].remove(subscription)
                if not self._subscriptions_by_topic[topic]:
                    del self._subscriptions_by_topic[topic]
            for topic in topics:
                self._subscriptions_by_topic[topic].add(subscription)
            subscription.topics = topics

    def dispatch_events(self, events: list[Event]) -> None:
        with self._subscriptions_lock:
            for event in events:
                groups = (self._subscriptions_by_topic.get(topic, ()) for topic in event.topics)
                for subscription in set[Subscription]().union(*groups):
                    subscription.add_event(event)

    def close(self) -> None:
        if listener := self._listener:
            listener.stop()

    def _handle_listener_stop(self) -> None:
        """Disconnect every client. The first one that returns starts a new listener."""
        with self._listener_lock, self._subscriptions_lock:
            self._listener = None
            for subscription in set[Subscription]().union(*self._subscriptions_by_topic.values()):
                subscription.report_lost_events()

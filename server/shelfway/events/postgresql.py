"""Carries events between server processes through LISTEN and NOTIFY."""

import threading
from collections.abc import Callable
from typing import Any

import structlog
from pydantic import TypeAdapter
from sqlalchemy import Connection, Engine, text
from sqlalchemy.orm import Session

from shelfway.events.models import Event

CHANNEL = "shelfway_events"
POLL_TIMEOUT_SECONDS = 1
EVENT_ADAPTER = TypeAdapter(Event)
NOTIFY_STATEMENT = text(
    f"SELECT pg_notify('{CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)

logger = structlog.get_logger()


def notify_listeners(session: Session, events: list[Event]) -> None:
    payloads = [EVENT_ADAPTER.dump_json(event).decode() for event in events]
    session.connection().execute(NOTIFY_STATEMENT, {"payloads": payloads})


class EventListener:
    """Listens on one connection, in its own thread, until it is stopped or the connection fails."""

    def __init__(
        self,
        engine: Engine,
        *,
        on_events: Callable[[list[Event]], None],
        on_stop: Callable[[], None],
    ) -> None:
        self._on_events = on_events
        self._on_stop = on_stop
        self._is_stopping = threading.Event()
        connection = engine.connect().execution_options(isolation_level="AUTOCOMMIT")
        connection.exec_driver_sql(f"LISTEN {CHANNEL}")
        self._thread = threading.Thread(target=self._receive_events, args=[connection], daemon=True)
        self._thread.start()

    def stop(self) -> None:
        self._is_stopping.set()
        self._thread.join()

    def _receive_events(self, connection: Connection) -> None:
        driver_connection: Any = connection.connection.driver_connection
        try:
            while not self._is_stopping.is_set():
                for message in driver_connection.notifies(timeout=POLL_TIMEOUT_SECONDS):
                    self._on_events([EVENT_ADAPTER.validate_json(message.payload)])
                # Reading alone does not detect a connection that the network dropped.
                connection.exec_driver_sql("SELECT 1")
        except Exception:
            logger.exception("listen_connection_failed", channel=CHANNEL)
        finally:
            # A connection that still listens must not return to the pool.
            connection.invalidate()
            connection.close()
            self._on_stop()

"""Limits the requests of one user over all routes.

Each process counts in memory. On PostgreSQL it adds every BLOCK_SIZE requests to a shared counter
and reads the other processes' count from it, so a user can exceed the limit by up to BLOCK_SIZE
requests per process.
"""

import time
from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from shelfway.core.clock import get_interval_start
from shelfway.core.database import Database
from shelfway.core.rate_limits import RateLimitCounter, build_rate_limit_error

WINDOW = timedelta(minutes=15)
BLOCK_SIZE = 100


@dataclass(slots=True)
class RequestCounts:
    local_count: int = 0
    # The requests that other processes had reported when this one added its last block.
    remote_count: int = 0


class RequestQuota:
    """Used from the event loop only, so it needs no lock."""

    def __init__(self, database: Database, max_request_count: int) -> None:
        self._database = database
        self._max_request_count = max_request_count
        self._start_window()

    async def record_request(self, user_id: UUID) -> None:
        """Count one request, or raise RateLimitError if the user has none left in this window."""
        if time.time() >= self._window_end_timestamp:
            self._start_window()
        counts = self._counts_by_user_id[user_id]
        if counts.local_count + counts.remote_count >= self._max_request_count:
            raise build_rate_limit_error(self._window_end)
        counts.local_count += 1
        if counts.local_count % BLOCK_SIZE == 0 and not self._database.is_sqlite:
            await self._report_block(user_id, counts)

    def _start_window(self) -> None:
        self._window_end = get_interval_start(WINDOW) + WINDOW
        self._window_end_timestamp = self._window_end.timestamp()
        self._counts_by_user_id: dict[UUID, RequestCounts] = defaultdict(RequestCounts)

    async def _report_block(self, user_id: UUID, counts: RequestCounts) -> None:
        # Other requests change both values while the write waits.
        reported_count, window_end = counts.local_count, self._window_end
        total_count = await self._database.run_write(
            lambda session: add_block(session, user_id, window_end), partition_id=user_id
        )
        counts.remote_count = total_count - reported_count


def add_block(session: Session, user_id: UUID, window_end: datetime) -> int:
    """Add BLOCK_SIZE to the user's shared counter of one window, and return its new value."""
    key = f"requests:{user_id}:{window_end.isoformat()}"
    counter = session.get(RateLimitCounter, key)
    if counter is None:
        counter = RateLimitCounter(key=key, attempt_count=0, expires_at=window_end)
        session.add(counter)
    counter.attempt_count += BLOCK_SIZE
    return counter.attempt_count

"""Fixed-window rate limits, counted in the database so that all processes share them."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy.orm import Mapped, Session, mapped_column

from shelfway.core.clock import get_current_time
from shelfway.core.errors import RateLimitError
from shelfway.core.models import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta = timedelta(minutes=15)

    def record_attempt(self, session: Session, subject: str) -> None:
        """Count one attempt by `subject`, or raise RateLimitError if none remains."""
        now = get_current_time()
        key = self._build_key(subject)
        counter = session.get(RateLimitCounter, key)
        if counter is None or counter.expires_at <= now:
            session.merge(RateLimitCounter(key=key, attempt_count=1, expires_at=now + self.window))
        elif counter.attempt_count < self.max_attempt_count:
            counter.attempt_count += 1
        else:
            raise build_rate_limit_error(counter.expires_at)

    def refund_attempt(self, session: Session, subject: str) -> None:
        counter = session.get(RateLimitCounter, self._build_key(subject))
        if counter is not None:
            counter.attempt_count -= 1

    def _build_key(self, subject: str) -> str:
        return f"{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"


def build_rate_limit_error(window_end: datetime) -> RateLimitError:
    remaining_seconds = (window_end - get_current_time()).total_seconds()
    return RateLimitError(seconds=max(1, ceil(remaining_seconds)))

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.clock import get_current_time
from shelfway.core.models import Record


class OutboxMessage(Record):
    __tablename__ = "outbox_messages"

    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)

"""Messages that are stored with the transaction that causes them, and sent with retries."""

import asyncio
from datetime import timedelta

import structlog
from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from shelfway.core.clock import get_current_time
from shelfway.core.database import Database
from shelfway.core.errors import DomainError
from shelfway.messaging.messenger import Messenger
from shelfway.messaging.models import OutboxMessage

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_ATTEMPT_COUNT = 100

logger = structlog.get_logger()


def enqueue_message(session: Session, *, recipient: str, subject: str, text: str) -> None:
    session.add(OutboxMessage(recipient=recipient, subject=subject, text=text))


def send_due_messages(database: Database, messenger: Messenger) -> None:
    while message := claim_due_message(database):
        try:
            asyncio.run(
                messenger.send_message(
                    recipient=message.recipient, subject=message.subject, text=message.text
                )
            )
        except DomainError:
            logger.warning(
                "outbox_send_failed", message_id=message.id, attempt_count=message.attempt_count
            )
            if message.attempt_count < MAX_ATTEMPT_COUNT:
                continue
        with database.begin_write() as session:
            session.execute(delete(OutboxMessage).where(OutboxMessage.id == message.id))


def claim_due_message(database: Database) -> OutboxMessage | None:
    """Schedule a message's retry before sending it, so that no other process takes it."""
    with database.begin_read() as session:
        if session.scalar(select_due_message()) is None:
            return None
    with database.begin_write() as session:
        message = session.scalar(select_due_message())
        if message is not None:
            retry_delay = FIRST_RETRY_DELAY * 2 ** min(message.attempt_count, 10)
            message.next_attempt_at = get_current_time() + min(retry_delay, MAX_RETRY_DELAY)
            message.attempt_count += 1
        return message


def select_due_message() -> Select[OutboxMessage]:
    return (
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= get_current_time())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
    )

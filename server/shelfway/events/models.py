from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID


class EventType(StrEnum):
    # The id is that of the company whose products, schemes or prices changed.
    CATALOG = "catalog"
    NOTIFICATION = "notification"
    ORDER = "order"
    VISIT = "visit"
    SURVEY = "survey"
    # Makes the user's sockets authenticate again. It is not sent to a client.
    ACCESS = "access"


@dataclass(frozen=True)
class Event:
    """Says that a record changed. It never carries the record, which the client fetches."""

    type: EventType
    id: UUID
    topics: tuple[str, ...]

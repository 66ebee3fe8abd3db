"""A queued write carries a `clientId`; its table is unique on (membership_id, client_id)."""

from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from shelfway.core.queries import RecordType

REPLAY_STATUS_CODE = 200


def find_replayed_record(
    session: Session, model: type[RecordType], membership_id: UUID, client_id: UUID | None
) -> RecordType | None:
    if client_id is None:
        return None
    return session.scalar(select(model).filter_by(membership_id=membership_id, client_id=client_id))


def describe_replay(schema: type[BaseModel]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of an idempotent create route."""
    return {REPLAY_STATUS_CODE: {"model": schema, "description": "The record of this clientId"}}

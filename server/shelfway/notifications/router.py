"""Notifications belong to a user, so these routes need no membership."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shelfway.auth.dependencies import CallerDependency
from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.pagination import Page
from shelfway.notifications import service
from shelfway.notifications.schemas import (
    NotificationQuery,
    NotificationRead,
    NotificationsReadUpdate,
    UnreadCountRead,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
def list_notifications(
    query: Annotated[NotificationQuery, Query()],
    caller: CallerDependency,
    database: DatabaseDependency,
) -> Page[NotificationRead]:
    with database.begin_read() as session:
        return service.list_notifications(session, caller.user_id, query)


@router.get("/unread-count")
def get_unread_count(caller: CallerDependency, database: DatabaseDependency) -> UnreadCountRead:
    with database.begin_read() as session:
        return UnreadCountRead(unread_count=service.count_unread(session, caller.user_id))


@router.post("/read")
def mark_notifications_read(
    body: NotificationsReadUpdate, caller: CallerDependency, database: DatabaseDependency
) -> UnreadCountRead:
    with database.begin_write() as session:
        service.mark_read(session, caller.user_id, body.through_id, include_older=True)
        return UnreadCountRead(unread_count=service.count_unread(session, caller.user_id))


@router.post("/{notification_id}/read")
def mark_notification_read(
    notification_id: UUID, caller: CallerDependency, database: DatabaseDependency
) -> UnreadCountRead:
    with database.begin_write() as session:
        service.mark_read(session, caller.user_id, notification_id)
        return UnreadCountRead(unread_count=service.count_unread(session, caller.user_id))

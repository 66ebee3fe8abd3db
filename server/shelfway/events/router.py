import asyncio
from contextlib import suppress
from time import monotonic
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState
from pydantic import Field, ValidationError

from shelfway.auth.authentication import Caller, authenticate_caller
from shelfway.core.database import Database
from shelfway.core.dependencies import DatabaseDependency, SettingsDependency
from shelfway.core.errors import DomainError, UnauthenticatedError
from shelfway.core.schemas import ApiModel
from shelfway.core.settings import Settings
from shelfway.events.hub import EventHub, EventsLostError, Subscription
from shelfway.events.models import EventType
from shelfway.events.scope import list_caller_topics
from shelfway.memberships.errors import InactiveMembershipError

router = APIRouter()

CREDENTIALS_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
# Limits how often a busy socket is authenticated.
BATCH_INTERVAL_SECONDS = 0.1
# A refusal closes the socket with this plus its HTTP status, such as 4401.
REFUSAL_CLOSE_CODE_BASE = 4000


class SocketCredentials(ApiModel):
    token: Annotated[str, Field(max_length=2000)]
    # Without a membership, the socket receives only the user's notification events.
    membership_id: UUID | None = None


class EventStream:
    """Sends one socket its events. Each batch is authenticated like a request."""

    def __init__(
        self,
        websocket: WebSocket,
        credentials: SocketCredentials,
        database: Database,
        settings: Settings,
    ) -> None:
        self._websocket = websocket
        self._credentials = credentials
        self._database = database
        self._settings = settings
        self._hub: EventHub = websocket.app.state.event_hub
        self._subscription = Subscription()

    async def run_until_disconnect(self) -> None:
        tasks = [
            asyncio.create_task(self._send_events()),
            asyncio.create_task(wait_for_disconnect(self._websocket)),
        ]
        try:
            await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()
            self._hub.set_topics(self._subscription, set())

    async def _send_events(self) -> None:
        # "ready" tells the client that it misses nothing from now on, so it can refresh.
        await self._renew_subscription("ready")
        while True:
            deadline = monotonic() + HEARTBEAT_INTERVAL_SECONDS
            while (remaining_seconds := deadline - monotonic()) > 0:
                await self._send_batch(remaining_seconds)
            await self._renew_subscription("heartbeat")

    async def _renew_subscription(self, message_type: str) -> None:
        caller = await self._authenticate_caller()
        self._hub.set_topics(self._subscription, await run_in_threadpool(self._list_topics, caller))
        await run_in_threadpool(self._hub.start_listening)
        await self._send_message(message_type, self._credentials.membership_id or caller.user_id)

    async def _send_batch(self, timeout_seconds: float) -> None:
        events = await self._subscription.receive_events(timeout_seconds)
        if not events:
            return
        await self._authenticate_caller()
        for event_type, record_id in dict.fromkeys((event.type, event.id) for event in events):
            if event_type is not EventType.ACCESS:
                await self._send_message(event_type, record_id)
        await asyncio.sleep(BATCH_INTERVAL_SECONDS)

    async def _send_message(self, message_type: str, record_id: UUID) -> None:
        await self._websocket.send_json({"type": message_type, "id": str(record_id)})

    async def _authenticate_caller(self) -> Caller:
        token, membership_id = self._credentials.token, self._credentials.membership_id
        caller = await authenticate_caller(self._database, self._settings, token, membership_id)
        if membership_id is not None and caller.membership is None:
            raise InactiveMembershipError()
        return caller

    def _list_topics(self, caller: Caller) -> set[str]:
        with self._database.begin_read() as session:
            return list_caller_topics(session, caller)


async def receive_credentials(websocket: WebSocket) -> SocketCredentials:
    message = await asyncio.wait_for(websocket.receive(), CREDENTIALS_TIMEOUT_SECONDS)
    try:
        return SocketCredentials.model_validate_json(message.get("text") or "")
    except ValidationError:
        raise UnauthenticatedError() from None


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue


async def close_socket(websocket: WebSocket, code: int, reason: str) -> None:
    if websocket.client_state is WebSocketState.CONNECTED:
        await websocket.close(code, reason)


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, database: DatabaseDependency, settings: SettingsDependency
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            credentials = await receive_credentials(websocket)
            await EventStream(websocket, credentials, database, settings).run_until_disconnect()
        except DomainError as error:
            await close_socket(websocket, REFUSAL_CLOSE_CODE_BASE + error.status_code, error.code)
        except TimeoutError:
            await close_socket(websocket, status.WS_1008_POLICY_VIOLATION, "credentials_timeout")
        except EventsLostError:
            await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, "events_lost")

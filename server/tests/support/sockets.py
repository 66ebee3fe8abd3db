from contextlib import contextmanager
from uuid import UUID, uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from shelfway.events.publishing import EventType, publish_event
from shelfway.events.topics import get_user_topic


def send_credentials(socket, actor):
    socket.send_json({"token": actor.token, "membershipId": actor.membership_id})


@contextmanager
def open_socket(actor):
    with actor.client.websocket_connect("/events") as socket:
        send_credentials(socket, actor)
        assert socket.receive_json()["type"] == "ready"
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def collect_events(actor, action, event_type):
    """Return the ids of the `event_type` events that `actor` receives while `action` runs."""
    marker_id = uuid4()
    with open_socket(actor) as socket:
        action()
        # Events arrive in commit order, so none is outstanding after the marker.
        with actor.client.app.state.database.begin_write() as session:
            topics = [get_user_topic(UUID(actor.user_id))]
            publish_event(session, EventType.NOTIFICATION, marker_id, topics)
        events = iter(socket.receive_json, {"type": "notification", "id": str(marker_id)})
        return [event["id"] for event in events if event["type"] == event_type]

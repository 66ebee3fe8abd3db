from dataclasses import replace
from uuid import UUID, uuid4

from shelfway.events import hub, router
from shelfway.events.publishing import EventType, publish_event
from shelfway.events.topics import get_user_topic
from shelfway.memberships.models import Membership, MembershipStatus
from tests.support.actors import expect_json
from tests.support.sockets import collect_events, open_socket, receive_close_code, send_credentials


def disable_membership(session, actor):
    session.get_one(Membership, UUID(actor.membership_id)).status = MembershipStatus.DISABLED


def publish_to_user(session, actor, record_id):
    publish_event(session, EventType.ORDER, record_id, [get_user_topic(UUID(actor.user_id))])


def test_invalid_token_closes_with_4401(api):
    with api.client.websocket_connect("/events") as socket:
        socket.send_json({"token": "invalid"})

        assert receive_close_code(socket) == 4401


def test_malformed_first_message_closes_with_4401(api):
    with api.client.websocket_connect("/events") as socket:
        socket.send_bytes(b"\xff")

        assert receive_close_code(socket) == 4401


def test_missing_first_message_closes_with_1008(api, monkeypatch):
    monkeypatch.setattr(router, "CREDENTIALS_TIMEOUT_SECONDS", 0)

    with api.client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 1008


def test_membership_of_another_user_closes_with_4403(api, network):
    with api.client.websocket_connect("/events") as socket:
        send_credentials(socket, replace(network.retailer, token=network.admin.token))

        assert receive_close_code(socket) == 4403


def test_sign_out_closes_the_socket(network):
    with open_socket(network.retailer) as socket:
        network.retailer.post("/auth/logout")

        assert receive_close_code(socket) == 4401


def test_password_change_closes_the_socket_of_another_session(api):
    user = api.sign_in()

    with open_socket(user) as socket:
        api.sign_in(user.identifier).patch("/me", {"password": "a new password"})

        assert receive_close_code(socket) == 4401


def test_disabling_a_member_closes_the_socket(api, network):
    member = api.add_member(network.admin, "scout")

    with open_socket(member) as socket:
        expect_json(network.admin.post(f"/members/{member.membership_id}/disable"))

        assert receive_close_code(socket) == 4403


def test_disabled_membership_receives_no_further_event(database, network):
    with open_socket(network.distributor) as socket:
        with database.begin_write() as session:
            disable_membership(session, network.distributor)
        network.place_order()

        assert receive_close_code(socket) == 4403


def test_idle_socket_receives_a_heartbeat(api, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with open_socket(api.sign_in()) as socket:
        assert socket.receive_json()["type"] == "heartbeat"


def test_client_with_too_many_pending_events_is_closed_with_1013(network, monkeypatch):
    monkeypatch.setattr(hub, "MAX_PENDING_EVENT_COUNT", 0)

    with open_socket(network.distributor) as socket:
        network.place_order()

        assert receive_close_code(socket) == 1013


def test_rolled_back_transaction_sends_nothing(api, database):
    user = api.sign_in()

    def publish_and_roll_back():
        with database.begin_write() as session:
            with session.begin_nested():
                publish_to_user(session, user, uuid4())
            session.rollback()

    assert collect_events(user, publish_and_roll_back, "order") == []


def test_equal_events_of_one_transaction_are_sent_once(api, database):
    user, record_id = api.sign_in(), uuid4()

    def publish_twice():
        with database.begin_write() as session:
            publish_to_user(session, user, record_id)
            publish_to_user(session, user, record_id)

    assert collect_events(user, publish_twice, "order") == [str(record_id)]


def test_event_reaches_the_last_of_500_topics(api, database):
    user, record_id = api.sign_in(), uuid4()
    user_ids = [*(uuid4() for _ in range(499)), UUID(user.user_id)]

    def publish_to_all():
        with database.begin_write() as session:
            publish_event(session, EventType.ORDER, record_id, [*map(get_user_topic, user_ids)])

    assert collect_events(user, publish_to_all, "order") == [str(record_id)]

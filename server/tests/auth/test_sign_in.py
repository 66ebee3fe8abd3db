import pytest

from shelfway.auth import passwords
from shelfway.auth.service import delete_expired_credentials
from shelfway.messaging.messenger import Messenger
from tests.support.actors import expect_json
from tests.support.clock import advance_time

EMAIL = "owner@example.com"


def test_identifier_case_does_not_matter(api):
    assert api.sign_in("Owner@Example.com").user_id == api.sign_in(EMAIL).user_id


def test_code_is_single_use(api):
    code = api.request_code(EMAIL)
    api.post_login(EMAIL, code=code)

    assert api.post_login(EMAIL, code=code).status_code == 401


def test_code_expires_after_ten_minutes(api):
    code = api.request_code(EMAIL)

    with advance_time(minutes=10):
        assert api.post_login(EMAIL, code=code).status_code == 401


def test_code_is_void_after_five_wrong_attempts(api):
    code = api.request_code(EMAIL)
    for _ in range(5):
        api.post_login(EMAIL, code="wrong")

    assert api.post_login(EMAIL, code=code).status_code == 401


def test_sixth_code_request_returns_429(api):
    for _ in range(5):
        api.request_code(EMAIL)

    assert api.client.post("/auth/otp", json={"identifier": EMAIL}).status_code == 429


def test_code_request_reports_a_failed_send(api, sender):
    sender.is_available = False

    response = api.client.post("/auth/otp", json={"identifier": EMAIL})

    assert expect_json(response, 503)["code"] == "message_not_sent"


def test_phone_code_without_sms_gateway_is_refused(api, override_state):
    override_state("messenger", Messenger(api.sender, None))

    response = api.client.post("/auth/otp", json={"identifier": "98450 12345"})

    assert expect_json(response, 422)["code"] == "sms_unavailable"


def test_password_set_after_code_sign_in_is_accepted(api):
    api.sign_in(EMAIL).patch("/me", {"password": "first-password"})

    assert api.post_login(EMAIL, password="first-password").status_code == 200


def test_wrong_password_reply_does_not_reveal_the_account(api):
    api.sign_in(EMAIL).patch("/me", {"password": "first-password"})

    known = api.post_login(EMAIL, password="wrong-password")
    unknown = api.post_login("unknown@example.com", password="wrong-password")

    assert expect_json(known, 401) == expect_json(unknown, 401)


def test_eleventh_failed_sign_in_returns_429(api):
    for _ in range(10):
        api.post_login(EMAIL, password="wrong-password")

    assert api.post_login(EMAIL, password="wrong-password").status_code == 429


def test_second_password_change_needs_the_current_password(api):
    user = api.sign_in()
    user.patch("/me", {"password": "first-password"})

    response = user.patch("/me", {"password": "second-password"})

    assert expect_json(response, 422)["code"] == "wrong_current_password"


def test_password_change_revokes_other_sessions(api):
    other_session = api.sign_in(EMAIL)

    api.sign_in(EMAIL).patch("/me", {"password": "first-password"})

    assert other_session.get("/me").status_code == 401


def test_sign_out_revokes_the_session(api):
    user = api.sign_in()

    user.post("/auth/logout")

    assert user.get("/me").status_code == 401


def test_unused_session_expires_after_30_days(api):
    user = api.sign_in()

    with advance_time(days=30):
        assert user.get("/me").status_code == 401


def test_use_renews_the_session(api):
    user = api.sign_in()
    with advance_time(days=20):
        user.get("/me")

    with advance_time(days=40):
        assert user.get("/me").status_code == 200


def test_password_replaced_during_its_verification_is_refused(api, monkeypatch):
    api.sign_in(EMAIL).patch("/me", {"password": "first-password"})
    verify_password = passwords.verify_password

    def reset_password_then_verify(*arguments):
        api.sign_in(EMAIL).patch("/me", {"password": "second-password"})
        return verify_password(*arguments)

    monkeypatch.setattr(passwords, "verify_password", reset_password_then_verify)

    assert api.post_login(EMAIL, password="first-password").status_code == 401


def test_correct_current_password_does_not_count_as_a_failure(api):
    user = api.sign_in()
    body = {"password": "first-password", "currentPassword": "first-password"}

    assert {user.patch("/me", body).status_code for _ in range(12)} == {200}


@pytest.mark.parametrize(("age_days", "expected_status_code"), [(29, 200), (30, 401)])
def test_job_deletes_only_expired_sessions(api, database, age_days, expected_status_code):
    user = api.sign_in()

    with advance_time(days=age_days), database.begin_write() as session:
        delete_expired_credentials(session)

    assert user.get("/me").status_code == expected_status_code

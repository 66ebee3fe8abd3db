import pytest
import time_machine

from shelfway.auth.request_quota import RequestQuota
from tests.support.actors import expect_json


@pytest.fixture(autouse=True)
def clock(database, override_state):
    """Allow three requests per user, five minutes into a window."""
    with time_machine.travel("2027-01-04T04:35:00Z", tick=False) as traveller:
        override_state("request_quota", RequestQuota(database, 3))
        yield traveller


@pytest.fixture
def limited_user(api):
    user = api.sign_in()
    for path in ("/me", "/memberships", "/notifications"):
        expect_json(user.get(path))
    return user


def test_request_past_the_quota_returns_429(limited_user):
    assert expect_json(limited_user.get("/me"), 429)["code"] == "rate_limited"


def test_refusal_gives_the_seconds_until_the_window_ends(limited_user):
    assert limited_user.get("/me").headers["Retry-After"] == "600"


def test_sessions_of_one_user_share_the_quota(api, limited_user):
    assert api.sign_in(limited_user.identifier).get("/me").status_code == 429


@pytest.mark.usefixtures("limited_user")
def test_quota_of_one_user_does_not_affect_another(api):
    assert api.sign_in().get("/me").status_code == 200


def test_quota_is_restored_in_the_next_window(limited_user, clock):
    clock.shift(600)

    assert limited_user.get("/me").status_code == 200

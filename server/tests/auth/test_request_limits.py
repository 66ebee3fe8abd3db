import time_machine

from tests.support.actors import COMPANY
from tests.support.clock import advance_time
from tests.support.servers import count_status_codes


def create_companies(user, count):
    return count_status_codes(user.post("/companies", COMPANY) for _ in range(count))


def test_31st_company_in_15_minutes_returns_429(api):
    assert create_companies(api.sign_in(), 31) == {201: 30, 429: 1}


def test_limit_of_one_user_does_not_affect_another(api):
    create_companies(api.sign_in(), 31)

    assert create_companies(api.sign_in(), 1) == {201: 1}


def test_limit_ends_with_its_window(api):
    user = api.sign_in()
    create_companies(user, 31)

    with advance_time(minutes=15):
        assert create_companies(user, 1) == {201: 1}


@time_machine.travel("2027-01-04T04:30:00Z", tick=False)
def test_refusal_gives_the_seconds_until_the_window_ends(api):
    user = api.sign_in()
    create_companies(user, 30)

    assert user.post("/companies", COMPANY).headers["Retry-After"] == "900"

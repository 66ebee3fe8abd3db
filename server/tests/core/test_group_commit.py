from threading import Event

import pytest
from sqlalchemy import select

from shelfway.auth.models import User
from shelfway.core.group_commit import GroupCommitter


@pytest.fixture
def submit_group(database):
    """Return a function that submits writes while the writer is busy, and returns their futures."""

    def submit_writes(*writes):
        committer = GroupCommitter(database.begin_write)
        is_busy, may_finish = Event(), Event()
        committer.submit_write(lambda _session: (is_busy.set(), may_finish.wait()))
        is_busy.wait()
        futures = [committer.submit_write(write) for write in writes]
        may_finish.set()
        committer.close()
        return futures

    return submit_writes


def build_write(name, error=None):
    def add_user(session):
        session.add(User(name=name))
        session.flush()
        if error:
            raise error
        return name

    return add_user


def test_waiting_writes_share_one_transaction(submit_group):
    first, second = submit_group(lambda session: session, lambda session: session)

    assert first.result() is second.result()


def test_each_write_gets_its_own_result_or_error(submit_group):
    error = ValueError("refused")

    first, refused, last = submit_group(build_write("a"), build_write("b", error), build_write("c"))

    assert (first.result(), refused.exception(), last.result()) == ("a", error, "c")


def test_failed_write_is_rolled_back_and_the_others_are_stored_once(submit_group, database):
    submit_group(build_write("a"), build_write("b", ValueError()), build_write("c"))

    with database.begin_read() as session:
        assert sorted(session.scalars(select(User.name))) == ["a", "c"]

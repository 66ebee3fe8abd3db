from threading import Event

import pytest
from sqlalchemy import select

from shelfway.auth.models import User
from shelfway.core.group_commit import GroupCommitter

REFUSED_NAME = "refused"


@pytest.fixture
def submit_together(database):
    """Return a function that submits (write_batch, item) pairs while the writer is busy."""

    def submit_writes(*writes):
        committer = GroupCommitter(database.begin_write)
        is_busy, may_finish = Event(), Event()

        def block_writer(_session, items):
            is_busy.set()
            may_finish.wait()
            return items

        committer.submit_item(block_writer, None)
        is_busy.wait()
        futures = [committer.submit_item(write_batch, item) for write_batch, item in writes]
        may_finish.set()
        committer.close()
        return futures

    return submit_writes


def add_users(session, names):
    session.add_all(User(name=name) for name in names)
    session.flush()
    if REFUSED_NAME in names:
        raise ValueError(f"names must not contain {REFUSED_NAME!r}")
    return names


def return_batch(_session, items):
    return [items] * len(items)


def test_waiting_items_of_one_function_form_one_batch(submit_together):
    first, _other, last = submit_together((return_batch, 1), (add_users, "a"), (return_batch, 2))

    assert (first.result(), last.result()) == ([1, 2], [1, 2])


def test_each_item_gets_its_own_result_or_error(submit_together):
    first, refused, last = submit_together(
        (add_users, "a"), (add_users, REFUSED_NAME), (add_users, "c")
    )

    assert (first.result(), type(refused.exception()), last.result()) == ("a", ValueError, "c")


def test_refused_item_is_rolled_back_and_the_others_are_stored_once(submit_together, database):
    submit_together((add_users, "a"), (add_users, REFUSED_NAME), (add_users, "c"))

    with database.begin_read() as session:
        assert sorted(session.scalars(select(User.name))) == ["a", "c"]

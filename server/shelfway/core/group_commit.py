"""Commits the writes that are waiting together, so that they share one sync to disk."""

from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from queue import SimpleQueue
from typing import Any, TypeVar

from sqlalchemy.orm import Session

MAX_GROUP_SIZE = 32

Value = TypeVar("Value")


@dataclass(frozen=True)
class PendingWrite:
    write: Callable[[Session], Any]
    future: Future[Any] = field(default_factory=Future)


class GroupCommitter:
    def __init__(self, begin_write: Callable[[], AbstractContextManager[Session]]) -> None:
        self._begin_write = begin_write
        self._queue: SimpleQueue[PendingWrite] = SimpleQueue()
        self._executor = ThreadPoolExecutor(1, "group-commit")

    def submit_write(self, write: Callable[[Session], Value]) -> Future[Value]:
        """Resolve after the commit. `write` can run twice, so it may change only the session."""
        pending = PendingWrite(write)
        self._queue.put(pending)
        self._executor.submit(self._commit_next_group)
        return pending.future

    def close(self) -> None:
        self._executor.shutdown()

    def _commit_next_group(self) -> None:
        queued = [self._queue.get() for _ in range(min(self._queue.qsize(), MAX_GROUP_SIZE))]
        group = [pending for pending in queued if pending.future.set_running_or_notify_cancel()]
        if group:
            self._commit_group(group)

    def _commit_group(self, group: list[PendingWrite]) -> None:
        try:
            with self._begin_write() as session:
                results = [pending.write(session) for pending in group]
        except Exception as error:
            if len(group) == 1:
                group[0].future.set_exception(error)
                return
        else:
            for pending, result in zip(group, results, strict=True):
                pending.future.set_result(result)
            return
        # One write rolled back the group. Alone, each gets its own result or error.
        for pending in group:
            self._commit_group([pending])

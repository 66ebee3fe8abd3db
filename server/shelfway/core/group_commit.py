"""Commits the writes that are waiting together, so that they share statements and a disk sync."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from queue import SimpleQueue
from typing import Any, TypeVar

from sqlalchemy.orm import Session

MAX_BATCH_SIZE = 32

Item = TypeVar("Item")
Value = TypeVar("Value")
# Returns one result per item. An item can be passed twice, so it may change only the session.
BatchWrite = Callable[[Session, Sequence[Item]], Sequence[Value]]


@dataclass(frozen=True)
class PendingWrite:
    write_batch: BatchWrite[Any, Any]
    item: object
    future: Future[Any] = field(default_factory=Future)


class GroupCommitter:
    def __init__(self, begin_write: Callable[[], AbstractContextManager[Session]]) -> None:
        self._begin_write = begin_write
        self._queue: SimpleQueue[PendingWrite] = SimpleQueue()
        self._executor = ThreadPoolExecutor(1, "group-commit")

    def submit_item(self, write_batch: BatchWrite[Item, Value], item: Item) -> Future[Value]:
        """Resolve after the commit of `item` and the others that wait for `write_batch`."""
        pending = PendingWrite(write_batch, item)
        self._queue.put(pending)
        self._executor.submit(self._commit_waiting_writes)
        return pending.future

    def close(self) -> None:
        self._executor.shutdown()

    def _commit_waiting_writes(self) -> None:
        batches = defaultdict(list)
        for _ in range(min(self._queue.qsize(), MAX_BATCH_SIZE)):
            pending = self._queue.get()
            if pending.future.set_running_or_notify_cancel():
                batches[pending.write_batch].append(pending)
        for batch in batches.values():
            self._commit_batch(batch)

    def _commit_batch(self, batch: list[PendingWrite]) -> None:
        try:
            with self._begin_write() as session:
                results = batch[0].write_batch(session, [pending.item for pending in batch])
        except Exception as error:
            if len(batch) == 1:
                batch[0].future.set_exception(error)
                return
        else:
            for pending, result in zip(batch, results, strict=True):
                pending.future.set_result(result)
            return
        # One item rolled back the batch. Alone, each gets its own result or error.
        for pending in batch:
            self._commit_batch([pending])

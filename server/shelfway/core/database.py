import asyncio
import sqlite3
import threading
from collections.abc import Callable, Iterator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager, contextmanager
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Engine, Executable, Row, create_engine, event, func, make_url, select
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.orm import Session

from shelfway.core.group_commit import BatchWrite, GroupCommitter, Item

SQLITE_PRAGMAS = (
    "busy_timeout=15000",
    "journal_mode=WAL",
    # NORMAL can lose a commit on power failure, after the phone has dropped it from its queue.
    "synchronous=FULL",
    "foreign_keys=ON",
    # In pages. A longer log lets one checkpoint write a page that many orders have changed.
    "wal_autocheckpoint=10000",
)
WRITE_LOCK_KEY = 0

Value = TypeVar("Value")


def create_sqlite_engine(
    url: str, *, pool_size: int, max_overflow: int = 0, cache_kib: int = 2000
) -> Engine:
    engine = create_engine(
        url, pool_size=pool_size, max_overflow=max_overflow, hide_parameters=True
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
        # The driver's implicit BEGIN skips reads, which loses read-then-write updates.
        connection.isolation_level = None
        for pragma in (*SQLITE_PRAGMAS, f"cache_size=-{cache_kib}"):
            connection.execute(f"PRAGMA {pragma}")

    return engine


def create_postgresql_engine(url: str, isolation_level: IsolationLevel) -> Engine:
    return create_engine(
        url, isolation_level=isolation_level, pool_pre_ping=True, hide_parameters=True
    )


class Database:
    """Opens transactions. Callers never nest them: a nested one can exhaust the pool."""

    def __init__(self, url: str) -> None:
        self.is_sqlite = make_url(url).get_backend_name() == "sqlite"
        self._sqlite_write_lock = threading.Lock()
        if self.is_sqlite:
            self.write_engine = create_sqlite_engine(url, pool_size=1, cache_kib=8000)
            self.read_engine = create_sqlite_engine(url, pool_size=4)
            # The event loop uses it, so it must never wait for a connection.
            self._lookup_engine = create_sqlite_engine(url, pool_size=1, max_overflow=-1)
        else:
            self.write_engine = create_postgresql_engine(url, "READ COMMITTED")
            self.read_engine = create_postgresql_engine(url, "REPEATABLE READ")
            self._lookup_engine = create_postgresql_engine(url, "AUTOCOMMIT")
        self._read_executor = ThreadPoolExecutor(4, "reader")
        self._postgresql_write_executor = ThreadPoolExecutor(4, "writer")
        self._sqlite_committer = GroupCommitter(self.begin_write)

    def begin_read(self) -> AbstractContextManager[Session]:
        """Read one consistent snapshot."""
        return self._begin_snapshot(self.read_engine)

    @contextmanager
    def _begin_snapshot(self, engine: Engine) -> Iterator[Session]:
        with Session(engine) as session:
            if self.is_sqlite:
                session.connection().exec_driver_sql("BEGIN")
            yield session

    @contextmanager
    def begin_write(self, *, partition_id: UUID | None = None) -> Iterator[Session]:
        """Run one write transaction in isolation from the others; commit when the block ends.

        On PostgreSQL, transactions with different values of `partition_id` run concurrently.
        Pass it only where rows shared between partitions are changed by atomic statements.
        """
        with Session(self.write_engine, expire_on_commit=False) as session:
            if self.is_sqlite:
                with self._sqlite_write_lock, session.begin():
                    session.connection().exec_driver_sql("BEGIN IMMEDIATE")
                    yield session
            else:
                with session.begin():
                    acquire_advisory_locks(session, partition_id)
                    yield session

    async def run_page_read(self, read: Callable[[Session], Value], *, may_scan: bool) -> Value:
        """Read one page of a hot path. Pass `may_scan` unless an index finds its rows."""

        def run_transaction(engine: Engine) -> Value:
            with self._begin_snapshot(engine) as session:
                return read(session)

        if self.is_sqlite and not may_scan:
            # It waits for no writer, and a thread would only contend for the interpreter lock.
            return run_transaction(self._lookup_engine)
        future = self._read_executor.submit(run_transaction, self.read_engine)
        return await asyncio.wrap_future(future)

    async def run_write(
        self, write: Callable[[Session], Value], *, partition_id: UUID | None = None
    ) -> Value:
        """Queue `write`, which can run twice and so may change nothing outside its session."""
        return await self.run_batched_write(run_each_write, write, partition_id=partition_id)

    async def run_batched_write(
        self, write_batch: BatchWrite[Item, Value], item: Item, *, partition_id: UUID | None = None
    ) -> Value:
        """Queue `item` for `write_batch`. On SQLite, the items that wait together are a batch."""

        def run_transaction() -> Value:
            with self.begin_write(partition_id=partition_id) as session:
                return write_batch(session, [item])[0]

        if self.is_sqlite:
            return await asyncio.wrap_future(self._sqlite_committer.submit_item(write_batch, item))
        return await asyncio.wrap_future(self._postgresql_write_executor.submit(run_transaction))

    async def look_up_row(
        self, statement: Executable, parameters: Mapping[str, object]
    ) -> Row[*tuple[Any, ...]] | None:
        """Run one lookup by key, on a connection that no long read can occupy."""

        def fetch_row() -> Row[*tuple[Any, ...]] | None:
            with self._lookup_engine.connect() as connection:
                return connection.execute(statement, parameters).one_or_none()

        return fetch_row() if self.is_sqlite else await asyncio.to_thread(fetch_row)

    def close_read_connections(self) -> None:
        """Later reads open new connections."""
        self._lookup_engine.dispose()
        self.read_engine.dispose()

    def close(self) -> None:
        self._read_executor.shutdown()
        self._postgresql_write_executor.shutdown()
        self._sqlite_committer.close()
        self.close_read_connections()
        self.write_engine.dispose()


def run_each_write(session: Session, writes: Sequence[Callable[[Session], Value]]) -> list[Value]:
    return [write(session) for write in writes]


def acquire_advisory_locks(session: Session, partition_id: UUID | None) -> None:
    if partition_id is None:
        session.execute(select(func.pg_advisory_xact_lock(WRITE_LOCK_KEY)))
        return
    partition_key = int.from_bytes(partition_id.bytes[8:], signed=True)
    session.execute(
        select(
            func.pg_advisory_xact_lock_shared(WRITE_LOCK_KEY),
            func.pg_advisory_xact_lock(partition_key),
        )
    )

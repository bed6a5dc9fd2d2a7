"""Advisory locks. PostgreSQL releases them when their process dies, so none goes stale."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, func, select
from sqlalchemy.orm import Session

# Arbitrary keys that no other feature uses.
IMPORT_LOCK_KEY = 0x53544F52_00000001
QUEUE_LOCK_KEY = 0x53544F52_00000002

# With these, PostgreSQL drops the connection of a machine that lost power within a minute.
_KEEPALIVE_SETTINGS = {
    "tcp_keepalives_idle": "30",
    "tcp_keepalives_interval": "10",
    "tcp_keepalives_count": "3",
}

# True when no worker holds the queue lock.
IS_QUEUE_IDLE = func.pg_try_advisory_xact_lock_shared(QUEUE_LOCK_KEY)


def acquire_import_lock(session: Session) -> None:
    """Wait for any other import, and hold the lock until the session's transaction ends."""
    _enable_keepalives(session.connection())
    session.execute(select(func.pg_advisory_xact_lock(IMPORT_LOCK_KEY)))


@contextmanager
def hold_queue_lock(engine: Engine) -> Iterator[Connection]:
    """Wait for any other worker, and yield the connection that holds the queue lock."""
    with engine.connect() as connection:
        try:
            _enable_keepalives(connection)
            connection.execute(select(func.pg_advisory_lock(QUEUE_LOCK_KEY)))
            connection.commit()
            yield connection
        finally:
            # Closing the connection, instead of returning it to the pool, releases the lock.
            connection.invalidate()


def _enable_keepalives(connection: Connection) -> None:
    calls = (func.set_config(name, value, False) for name, value in _KEEPALIVE_SETTINGS.items())
    connection.execute(select(*calls))

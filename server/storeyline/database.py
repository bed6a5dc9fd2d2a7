"""Engine construction, the declarative base and the per-request session."""

from collections.abc import AsyncIterator, Callable
from typing import Annotated, TypeVar

from fastapi import Depends
from sqlalchemy import URL, Engine, MetaData, create_engine, event, exc, make_url
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.orm import DeclarativeBase, Session
from starlette.concurrency import run_in_threadpool
from starlette.requests import HTTPConnection, Request

ResultT = TypeVar("ResultT")

# A request's session keeps its connection between calls into the thread pool. If sessions could
# take every connection, all threads could block on the pool while the holders wait for a thread.
# So excess requests wait on the event loop, and the pool is larger than MAX_SESSION_COUNT.
MAX_SESSION_COUNT = 8
POOL_SIZE = MAX_SESSION_COUNT + 4
POOL_TIMEOUT_SECONDS = 10

# libpq parameters that turn an unreachable server into an error instead of a hang.
CONNECTION_DEFAULTS = {
    "connect_timeout": "3",
    "keepalives_idle": "10",
    "keepalives_interval": "5",
    "keepalives_count": "3",
}


# The database is down, restarting or saturated: the same request can succeed later.
UNAVAILABILITY_ERRORS = (exc.OperationalError, exc.TimeoutError)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def build_connection_url(database_url: str) -> URL:
    url = make_url(database_url)
    return url.set(drivername="postgresql", query={**CONNECTION_DEFAULTS, **url.query})


def disable_jit(connection: DBAPIConnection, _record: object) -> None:
    """On a large data set, PostgreSQL would spend longer compiling a ranking than running it."""
    connection.cursor().execute("SET jit = off")
    connection.commit()


def create_database_engine(database_url: str) -> Engine:
    """Create a psycopg 3 engine from a plain `postgresql://` URL."""
    engine = create_engine(
        build_connection_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
    )
    event.listen(engine, "connect", disable_jit)
    return engine


async def open_session(request: Request) -> AsyncIterator[Session]:
    """Yield a session that commits on success and rolls back on an exception.

    All queries of a read request see one snapshot, even if an import commits between them.
    """
    state = request.app.state
    is_read = request.method in ("GET", "HEAD")
    # A session connects on its first query, so creating it needs no thread.
    session = state.snapshot_session_factory() if is_read else state.session_factory()
    try:
        yield session
        await run_in_threadpool(session.commit)
    except BaseException:
        await run_in_threadpool(session.close)
        raise


# scope="function" commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[
    Session, Depends(open_session, scope="function", max_concurrency=MAX_SESSION_COUNT)
]


async def run_in_transaction(
    connection: HTTPConnection, operation: Callable[[Session], ResultT]
) -> ResultT:
    """Run and commit `operation` from async code, holding a connection only while it runs."""

    def run_operation() -> ResultT:
        with connection.app.state.session_factory.begin() as session:
            return operation(session)

    return await run_in_threadpool(run_operation)

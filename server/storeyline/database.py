"""Engine construction, the declarative base and the per-request session."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy import Engine, MetaData, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session
from starlette.requests import HTTPConnection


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


def create_database_engine(database_url: str) -> Engine:
    """Create a psycopg 3 engine from a plain `postgresql://` URL."""
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return create_engine(url, pool_pre_ping=True)


def open_session(connection: HTTPConnection) -> Iterator[Session]:
    """Yield a session that commits on success and rolls back on an exception."""
    with connection.app.state.session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]

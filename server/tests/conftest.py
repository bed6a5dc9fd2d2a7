"""Fixtures: one migrated database per run, and one rolled-back transaction per test."""

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlalchemy.orm import sessionmaker

from storeyline.application import create_app
from storeyline.database import create_database_engine
from tests.support import (
    TIMEOUT_SECONDS,
    Mailbox,
    build_settings,
    create_migrated_database,
    sign_in,
)


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture
def isolated_database_url():
    """A database of its own, for a test that commits or starts another process."""
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    with engine.connect() as connection:
        transaction = connection.begin()
        yield sessionmaker(connection, join_transaction_mode="create_savepoint")
        transaction.rollback()


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture(scope="session")
def running_mailbox():
    mailbox = Mailbox()
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    yield mailbox
    controller.stop()


@pytest.fixture
def mailbox(running_mailbox):
    """The empty mailbox of the SMTP server that the application sends to."""
    running_mailbox.messages.clear()
    running_mailbox.is_refusing = False
    return running_mailbox


@pytest.fixture
def settings(database_url, mailbox):
    return build_settings(database_url, smtp_url=mailbox.url)


@pytest.fixture
def app(settings, session_factory):
    app = create_app(settings)
    app.state.session_factory = app.state.snapshot_session_factory = session_factory
    return app


@pytest.fixture
def client(app):
    return TestClient(app)


@pytest.fixture
def auth_headers(client, mailbox):
    return sign_in(client, mailbox)


@pytest.fixture
def isolated_settings(isolated_database_url, mailbox):
    return build_settings(isolated_database_url, smtp_url=mailbox.url)


@pytest.fixture
def isolated_client(isolated_settings):
    """A client of a started application that really commits, with a pool and event listener."""
    with TestClient(create_app(isolated_settings), raise_server_exceptions=False) as client:
        yield client


@pytest.fixture
def isolated_connection(isolated_database_url):
    engine = create_database_engine(isolated_database_url)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection
    engine.dispose()


@pytest.fixture
def executed_queries(engine):
    """The SELECT statements that the test has executed so far."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        if statement.lstrip().startswith(("SELECT", "WITH")):
            statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)

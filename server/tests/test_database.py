from contextlib import contextmanager
from uuid import uuid4

import pytest
from sqlalchemy import make_url, text

from tests.support import (
    build_credentials_message,
    build_portfolio,
    request_code,
    run_concurrently,
    sign_in,
    verify_code,
)


@pytest.fixture
def client(isolated_client):
    return isolated_client


@pytest.fixture
def refuse_connections(engine, isolated_database_url):
    """A context in which the application's database drops and refuses every connection."""
    name = make_url(isolated_database_url).database

    @contextmanager
    def run_outage():
        with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
            connection.execute(
                text("""
                    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
                    WHERE datname = :name
                """),
                {"name": name},
            )
            yield
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))

    return run_outage


def fail_commits_of_inserts(connection, table_name):
    """Add a deferred trigger, which lets the INSERT succeed and makes the COMMIT fail."""
    connection.exec_driver_sql(f"""
        CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE 'commit refused'; END $$;
        CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON {table_name}
        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION raise_error()
    """)


def test_failed_commit_of_a_record_gets_500(client, auth_headers, isolated_connection):
    fail_commits_of_inserts(isolated_connection, "synced_records")

    response = client.put(f"/portfolios/{uuid4()}", json=build_portfolio(), headers=auth_headers)

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


def test_failed_commit_of_a_token_gets_500(client, mailbox, isolated_connection):
    code = request_code(client, mailbox, "buyer@example.com")
    fail_commits_of_inserts(isolated_connection, "access_tokens")

    assert verify_code(client, "buyer@example.com", code).status_code == 500


def test_outage_gets_503(client, auth_headers, refuse_connections):
    with refuse_connections():
        responses = [client.get("/health"), client.get("/portfolios", headers=auth_headers)]

    outcomes = [(response.status_code, response.json()["code"]) for response in responses]
    assert outcomes == [(503, "database_unavailable")] * 2


def test_outage_closes_a_new_socket_as_retryable(client, auth_headers, refuse_connections):
    with refuse_connections(), client.websocket_connect("/events") as socket:
        socket.send_json(build_credentials_message(auth_headers))

        assert socket.receive()["code"] == 1013


def test_first_request_after_an_outage_succeeds(client, refuse_connections):
    client.get("/health")
    with refuse_connections():
        pass

    assert client.get("/health").json() == {"status": "ok"}


def test_more_requests_than_threads_and_connections_all_succeed(client, mailbox):
    headers = sign_in(client, mailbox)

    responses = run_concurrently(lambda _: client.get("/portfolios", headers=headers), range(120))

    assert {response.status_code for response in responses} == {200}


def test_connections_run_without_jit_compilation(session):
    assert session.scalar(text("SHOW jit")) == "off"

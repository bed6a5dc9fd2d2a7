import json
import time
from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text
from websockets.sync.client import connect

from storeyline.events.service import publish_event
from tests.support import (
    TIMEOUT_SECONDS,
    build_credentials_message,
    build_portfolio,
    resign_token,
    run_api_process,
    sign_in,
)

READY = {"type": "ready"}
DATASET_CHANGED = {"type": "datasetChanged"}
USER_DATA_CHANGED = {"type": "userDataChanged"}


@pytest.fixture
def client(isolated_client):
    return isolated_client


@contextmanager
def open_socket(client, headers=None):
    with client.websocket_connect("/events") as socket:
        socket.send_json(build_credentials_message(headers) if headers else {"token": None})
        assert socket.receive_json() == READY
        yield socket


def publish_dataset_change(client):
    with client.app.state.session_factory.begin() as session:
        publish_event(session, event_type="datasetChanged")


def put_portfolio(client, headers, record_id=None):
    path = f"/portfolios/{record_id or uuid4()}"
    client.put(path, json=build_portfolio(), headers=headers).raise_for_status()


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error:
        socket.receive_json()
    return error.value.code


def test_dataset_change_reaches_guests_and_users(client, auth_headers):
    with open_socket(client) as guest_socket, open_socket(client, auth_headers) as user_socket:
        publish_dataset_change(client)

        assert guest_socket.receive_json() == user_socket.receive_json() == DATASET_CHANGED


def test_edit_reaches_its_owner(client, auth_headers):
    with open_socket(client, auth_headers) as socket:
        put_portfolio(client, auth_headers)

        assert socket.receive_json() == USER_DATA_CHANGED


def test_edit_reaches_nobody_else(client, mailbox, auth_headers):
    other_headers = sign_in(client, mailbox, "agent@example.com")
    with open_socket(client) as guest_socket, open_socket(client, other_headers) as other_socket:
        put_portfolio(client, auth_headers)
        # Events arrive in commit order, so a leaked one would arrive before this one.
        publish_dataset_change(client)

        assert guest_socket.receive_json() == other_socket.receive_json() == DATASET_CHANGED


def test_repeated_write_publishes_no_event(client, auth_headers):
    record_id = uuid4()
    with open_socket(client, auth_headers) as socket:
        put_portfolio(client, auth_headers, record_id)
        socket.receive_json()

        put_portfolio(client, auth_headers, record_id)
        publish_dataset_change(client)

        assert socket.receive_json() == DATASET_CHANGED


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": "invalid"})

        assert receive_close_code(socket) == 4401


def test_revoked_token_cannot_subscribe(client, auth_headers):
    client.post("/auth/sign-out", headers=auth_headers)
    with client.websocket_connect("/events") as socket:
        socket.send_json(build_credentials_message(auth_headers))

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("method", "path", "close_code"),
    [("POST", "/auth/sign-out", 4401), ("DELETE", "/account", 4410)],
)
def test_revocation_closes_an_open_socket(client, auth_headers, method, path, close_code):
    with open_socket(client, auth_headers) as socket:
        client.request(method, path, headers=auth_headers)

        assert receive_close_code(socket) == close_code


def test_sign_out_leaves_the_other_devices_socket_open(client, mailbox, auth_headers):
    with open_socket(client, sign_in(client, mailbox)) as socket:
        client.post("/auth/sign-out", headers=auth_headers)
        publish_dataset_change(client)

        assert socket.receive_json() == DATASET_CHANGED


def test_expiry_closes_an_open_socket(client, isolated_settings, auth_headers):
    secret = isolated_settings.jwt_secret.get_secret_value()
    with open_socket(client, resign_token(auth_headers, secret, exp=time.time() + 3)) as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("frame", [{"text": "{"}, {"text": '{"token": 7}'}, {"bytes": b"{}"}])
def test_malformed_message_closes_the_socket(client, frame):
    with client.websocket_connect("/events") as socket:
        socket.send({"type": "websocket.receive", **frame})

        assert receive_close_code(socket) == 1008


def test_second_message_closes_the_socket(client):
    with open_socket(client) as socket:
        socket.send_json({"token": None})

        assert receive_close_code(socket) == 1008


def test_events_resume_after_the_listener_loses_its_connection(
    client, auth_headers, isolated_connection
):
    with open_socket(client, auth_headers) as socket:
        isolated_connection.execute(
            text("""
                SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                WHERE datname = current_database() AND query LIKE 'LISTEN %'
            """)
        )
        messages_on_reconnection = [socket.receive_json(), socket.receive_json()]
        put_portfolio(client, auth_headers)

        assert messages_on_reconnection == [DATASET_CHANGED, USER_DATA_CHANGED]
        assert socket.receive_json() == USER_DATA_CHANGED


def test_edit_through_one_process_reaches_a_socket_on_another(isolated_settings, mailbox, tmp_path):
    with (
        run_api_process(isolated_settings, tmp_path / "first.log") as first_client,
        run_api_process(isolated_settings, tmp_path / "second.log") as second_client,
        connect(f"ws://127.0.0.1:{second_client.base_url.port}/events", proxy=None) as socket,
    ):
        socket.send(json.dumps(build_credentials_message(sign_in(second_client, mailbox))))
        assert json.loads(socket.recv(TIMEOUT_SECONDS)) == READY

        put_portfolio(first_client, sign_in(first_client, mailbox))

        assert json.loads(socket.recv(TIMEOUT_SECONDS)) == USER_DATA_CHANGED

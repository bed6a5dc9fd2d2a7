from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", b"", 404, "not_found"),
        ("PATCH", "/health", b"", 405, "method_not_allowed"),
        ("POST", "/auth/request", b"{", 422, "invalid_parameter"),
        ("POST", "/auth/request", b'{"email": "\xff"}', 400, "bad_request"),
        pytest.param("POST", "/auth/request", b"[" * 60_000, 400, "bad_request", id="nested"),
    ],
)
def test_framework_error_has_code_and_detail(
    client, method, path, body, expected_status, expected_code
):
    headers = {"Content-Type": "application/json"}

    response = client.request(method, path, content=body, headers=headers)

    assert response.json().keys() == {"code", "detail"}
    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


@pytest.fixture
def failure_response(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("private message")

    return TestClient(app, raise_server_exceptions=False).get("/failure")


def test_unexpected_exception_gets_500_without_its_message(failure_response):
    assert failure_response.status_code == 500
    assert failure_response.json()["code"] == "internal_error"
    assert "private message" not in failure_response.text


def test_500_tells_the_client_not_to_reuse_the_connection(failure_response):
    assert failure_response.headers["Connection"] == "close"


@pytest.mark.parametrize("path", ["/health", "/portfolios", "/unknown"])
def test_response_carries_the_server_time(client, path):
    start_time = datetime.now(UTC).replace(microsecond=0)

    server_time = datetime.fromisoformat(client.get(path).headers["X-Server-Time"])

    assert start_time <= server_time <= datetime.now(UTC)


def test_user_data_is_not_cacheable(client, auth_headers):
    assert client.get("/portfolios", headers=auth_headers).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_large_body_is_compressed_when_the_client_accepts_gzip(app, client, accepted, expected):
    response = client.get("/openapi.json", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json() == app.openapi()

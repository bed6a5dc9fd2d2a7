from datetime import UTC, datetime
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import func, select, update

from storeyline.accounts.models import AccessToken, User
from storeyline.accounts.service import delete_expired_credentials
from storeyline.sync.models import SyncedRecord
from tests.support import build_filter, build_portfolio, resign_token, sign_in


@pytest.mark.parametrize("path", ["/health", "/search?q=mar", "/portfolios", "/unknown"])
def test_invalid_token_gets_401_on_any_path(client, path):
    response = client.get(path, headers={"Authorization": "Bearer invalid"})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("authorization", ["", "Bearer", "Basic YTpi", b"Bearer \xff.\xfe.\xfd"])
def test_malformed_authorization_header_gets_401(client, authorization):
    assert client.get("/health", headers={"Authorization": authorization}).status_code == 401


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/portfolios"),
        ("GET", "/filters"),
        ("POST", "/auth/sign-out"),
        ("DELETE", "/account"),
    ],
)
def test_account_endpoint_needs_a_token(client, method, path):
    assert client.request(method, path).status_code == 401


def test_expired_token_is_refused(client, settings, auth_headers):
    headers = resign_token(auth_headers, settings.jwt_secret.get_secret_value(), exp=1)

    assert client.get("/portfolios", headers=headers).status_code == 401


def test_token_signed_with_another_secret_is_refused(client, auth_headers):
    headers = resign_token(auth_headers, "another secret of at least 32 bytes")

    assert client.get("/portfolios", headers=headers).status_code == 401


def test_token_has_an_expiry(auth_headers):
    token = auth_headers["Authorization"].removeprefix("Bearer ")

    claims = jwt.decode(token, options={"verify_signature": False})

    assert round((claims["exp"] - datetime.now(UTC).timestamp()) / 86_400) == 90


def test_sign_out_revokes_only_its_own_token(client, mailbox, auth_headers):
    other_device_headers = sign_in(client, mailbox)

    assert client.post("/auth/sign-out", headers=auth_headers).status_code == 204

    assert client.get("/portfolios", headers=auth_headers).status_code == 401
    assert client.get("/portfolios", headers=other_device_headers).status_code == 200


def test_account_deletion_revokes_every_token(client, mailbox, auth_headers):
    other_device_headers = sign_in(client, mailbox)

    assert client.delete("/account", headers=auth_headers).status_code == 204

    assert client.get("/portfolios", headers=other_device_headers).status_code == 401


def test_token_of_a_deleted_account_reports_the_deletion(client, mailbox, auth_headers):
    client.delete("/account", headers=sign_in(client, mailbox))

    assert client.get("/health", headers=auth_headers).json()["code"] == "account_deleted"


def test_token_unknown_to_the_database_does_not_report_a_deletion(client, settings, auth_headers):
    secret = settings.jwt_secret.get_secret_value()
    headers = resign_token(auth_headers, secret, jti=str(uuid4()), sub=str(uuid4()))

    assert client.get("/health", headers=headers).json()["code"] == "unauthorized"


def test_account_deletion_removes_only_its_own_data(client, mailbox, session, auth_headers):
    for headers in (auth_headers, sign_in(client, mailbox, "agent@example.com")):
        client.put(f"/portfolios/{uuid4()}", json=build_portfolio(), headers=headers)
        client.put(f"/filters/{uuid4()}", json=build_filter(), headers=headers)

    client.delete("/account", headers=auth_headers)

    assert session.scalars(select(User.email)).all() == ["agent@example.com"]
    assert session.scalar(select(func.count(SyncedRecord.id))) == 2


def test_cleanup_deletes_only_expired_tokens(client, mailbox, session, auth_headers):
    session.execute(update(AccessToken).values(expires_at=datetime.now(UTC)))
    current_headers = sign_in(client, mailbox)

    delete_expired_credentials(session)

    assert client.get("/portfolios", headers=auth_headers).status_code == 401
    assert client.get("/portfolios", headers=current_headers).status_code == 200

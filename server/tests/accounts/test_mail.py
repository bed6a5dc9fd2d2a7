import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from tests.support import Mailbox, build_settings, find_free_port, request_code, verify_code

BODY = {"email": "buyer@example.com"}


@pytest.fixture
def use_smtp_url(app, database_url):
    def set_smtp_url(smtp_url):
        app.state.settings = build_settings(database_url, smtp_url=smtp_url)

    return set_smtp_url


def test_refused_message_gets_503(client, mailbox):
    mailbox.is_refusing = True

    response = client.post("/auth/request", json=BODY)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_stopped_smtp_server_gets_503(client, use_smtp_url):
    use_smtp_url(f"smtp://127.0.0.1:{find_free_port()}")

    response = client.post("/auth/request", json=BODY)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_mail_outage_does_not_use_up_the_address_limit(client, mailbox):
    mailbox.is_refusing = True
    for _ in range(6):
        client.post("/auth/request", json=BODY)
    mailbox.is_refusing = False

    code = request_code(client, mailbox, BODY["email"])

    assert verify_code(client, BODY["email"], code).status_code == 200


def test_credentials_are_not_sent_without_tls(client, use_smtp_url):
    received_credentials = []

    def record_credentials(_server, _session, _envelope, _mechanism, credentials):
        received_credentials.append(credentials)
        return AuthResult(success=True)

    mailbox = Mailbox()
    controller = Controller(
        mailbox, "127.0.0.1", mailbox.port, authenticator=record_credentials, auth_require_tls=False
    )
    use_smtp_url(f"smtp://user:password@127.0.0.1:{mailbox.port}")
    controller.start()
    try:
        response = client.post("/auth/request", json=BODY)
    finally:
        controller.stop()

    assert response.status_code == 503
    assert received_credentials == []

"""Settings, databases, an SMTP sink and API processes for the tests."""

import os
import re
import secrets
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from pathlib import Path
from threading import Barrier

import httpx2
import jwt
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from storeyline.database import create_database_engine
from storeyline.settings import ApiSettings
from storeyline.timestamps import format_timestamp

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")
SERVER_DIRECTORY = Path(__file__).parents[1]
TIMEOUT_SECONDS = 60
BASE_TIME = datetime(2026, 1, 1, tzinfo=UTC)


def build_settings(database_url, **overrides):
    defaults = {
        "jwt_secret": secrets.token_hex(32),
        "smtp_url": "smtp://127.0.0.1:1",
        "mail_from": "Storeyline <sign-in@example.com>",
        "operator_key": None,
        "celery_broker_url": None,
        "forwarded_allow_ips": None,
    }
    return ApiSettings(database_url=database_url, **(defaults | overrides))


def build_alembic_config(database_url):
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@contextmanager
def create_migrated_database():
    """Yield the URL of a new, migrated database, and drop it on exit."""
    name = f"storeyline_test_{secrets.token_hex(4)}"
    server_url = make_url(SERVER_URL)
    url = server_url.set(database=name).render_as_string(hide_password=False)
    server = create_database_engine(
        server_url.set(database="postgres").render_as_string(hide_password=False)
    )
    with server.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            command.upgrade(build_alembic_config(url), "head")
            yield url
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    server.dispose()


def build_timestamp(seconds=0):
    return format_timestamp(BASE_TIME + timedelta(seconds=seconds))


def build_portfolio(**overrides):
    return {"name": "Family", "projectIds": ["a"], "updatedAt": build_timestamp()} | overrides


def build_filter(**overrides):
    content = {"name": "Family", "preset": None, "criteria": {}, "periodMonths": 12}
    return content | {"updatedAt": build_timestamp()} | overrides


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def run_concurrently(function, arguments):
    """Call `function` with each argument, all starting at once, and return the results."""
    barrier = Barrier(len(arguments))

    def call_function(argument):
        barrier.wait(TIMEOUT_SECONDS)
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))


class Mailbox:
    """An aiosmtpd handler that keeps the messages that it accepts."""

    def __init__(self):
        self.port = find_free_port()
        self.url = f"smtp://127.0.0.1:{self.port}"
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_refusing:
            return f"554 Delivery to {envelope.rcpt_tos[0]} refused"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def read_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()


def request_code(client, mailbox, email):
    client.post("/auth/request", json={"email": email}).raise_for_status()
    return mailbox.read_latest_code()


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, mailbox, email="buyer@example.com"):
    """Sign in by email code and return the headers that authenticate a request."""
    response = verify_code(client, email, request_code(client, mailbox, email))
    return {"Authorization": f"Bearer {response.raise_for_status().json()['token']}"}


def build_credentials_message(headers):
    return {"token": headers["Authorization"].removeprefix("Bearer ")}


def resign_token(headers, secret, **claim_overrides):
    token = build_credentials_message(headers)["token"]
    claims = jwt.decode(token, options={"verify_signature": False}) | claim_overrides
    key = jwt.Key.from_secret(secret.encode(), "HS256")
    return {"Authorization": f"Bearer {jwt.encode(claims, key, 'HS256')}"}


def wait_until_healthy(client, process):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx2.TransportError):
            if client.get("/health").is_success:
                return
        time.sleep(0.05)
    raise RuntimeError(f"The API process did not become healthy; exit code {process.poll()}")


@contextmanager
def run_api_process(settings, log_path):
    """Run plain `uvicorn storeyline.main:app` and yield an HTTP client of it."""
    port = find_free_port()
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": settings.mail_from,
    }
    environment.pop("FORWARDED_ALLOW_IPS", None)
    if settings.forwarded_allow_ips:
        environment["FORWARDED_ALLOW_IPS"] = settings.forwarded_allow_ips
    arguments = [sys.executable, "-m", "uvicorn", "storeyline.main:app", "--port", str(port)]
    with (
        log_path.open("ab") as log_file,
        subprocess.Popen(arguments, env=environment, stdout=log_file, stderr=log_file) as process,
        httpx2.Client(
            base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):
        try:
            wait_until_healthy(client, process)
            yield client
        finally:
            process.terminate()

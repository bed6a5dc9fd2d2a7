"""An SMTP server that delivers nothing: it prints each sign-in code and lists it over HTTP."""

import asyncio
import re
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

import typer
import uvicorn
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from pydantic import BaseModel

HOST = "127.0.0.1"
CODE_PATTERN = re.compile(r"\b\d{6}\b")
MAX_STORED_CODES = 1000


class SignInCode(BaseModel):
    email: str
    code: str


class CodeCollector:
    """An aiosmtpd handler that stores the newest codes first."""

    def __init__(self) -> None:
        self.codes: deque[SignInCode] = deque(maxlen=MAX_STORED_CODES)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content, policy=policy.default)
        body = message.get_body(preferencelist=("plain",))
        match = CODE_PATTERN.search(body.get_content()) if body else None
        if match is None:
            return "554 The text body contains no six-digit code"
        for email in envelope.rcpt_tos:
            self.codes.appendleft(SignInCode(email=email, code=match.group()))
            print(f"Sign-in code for {email}: {match.group()}", flush=True)
        return "250 OK"


def create_app(smtp_port: int) -> FastAPI:
    collector = CodeCollector()

    @asynccontextmanager
    async def serve_smtp(app: FastAPI) -> AsyncIterator[None]:
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(collector, hostname="localhost", enable_SMTPUTF8=True), HOST, smtp_port
        )
        yield
        server.close()

    app = FastAPI(title="SMTP sink", lifespan=serve_smtp)

    @app.get("/codes")
    async def list_codes(email: str | None = None) -> list[SignInCode]:
        return [code for code in collector.codes if email in (None, code.email)]

    return app


def run_sink(smtp_port: int, http_port: int) -> None:
    uvicorn.run(create_app(smtp_port), host=HOST, port=http_port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_sink)

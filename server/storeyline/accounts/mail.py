"""Sends sign-in codes over SMTP."""

import asyncio
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote

import aiosmtplib
import structlog

from storeyline.accounts.codes import CODE_LIFETIME
from storeyline.errors import ApiError
from storeyline.settings import ApiSettings

# Shorter than the app's request timeout of 15 seconds, so that the app receives the 503.
SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


def build_code_message(*, sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = "Your Storeyline sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Your Storeyline sign-in code is {code}\n\n"
        f"It works once, for the next {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message


async def send_code(settings: ApiSettings, *, recipient: str, code: str) -> None:
    url = settings.smtp_url
    has_implicit_tls = url.scheme == "smtps"
    # Credentials require STARTTLS; without them (None) it is used when the server offers it.
    start_tls = True if url.username and not has_implicit_tls else None
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                build_code_message(sender=settings.mail_from, recipient=recipient, code=code),
                recipients=[recipient],
                hostname=url.host and url.host.strip("[]"),
                port=url.port,
                username=url.username and unquote(url.username),
                password=url.password and unquote(url.password),
                use_tls=has_implicit_tls,
                start_tls=start_tls,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning(
            "mail_unavailable", cause=type(error).__name__, smtp_code=getattr(error, "code", None)
        )
        raise MailUnavailableError("The mail server did not accept the message") from error

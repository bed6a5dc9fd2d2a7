"""Issues and consumes six-digit sign-in codes."""

import hmac
import math
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import BigInteger, func, literal, select, update
from sqlalchemy.orm import InstrumentedAttribute, Session

from storeyline.accounts.models import SignInCode
from storeyline.errors import RateLimitedError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


@dataclass(frozen=True)
class RateLimit:
    column: InstrumentedAttribute[bytes]
    max_count: int
    window: timedelta
    description: str


EMAIL_LIMIT = RateLimit(
    SignInCode.email_hash, 5, timedelta(minutes=15), "per email address per 15 minutes"
)
CLIENT_LIMIT = RateLimit(
    SignInCode.client_hash, 100, timedelta(hours=1), "per client address per hour"
)
CODE_RETENTION = max(CODE_LIFETIME, EMAIL_LIMIT.window, CLIENT_LIMIT.window)


@dataclass(frozen=True)
class IssuedCode:
    id: UUID
    code: str


def compute_keyed_hash(secret: SecretStr, *parts: str) -> bytes:
    return hmac.digest(secret.get_secret_value().encode(), "\0".join(parts).encode(), "sha256")


def enforce_rate_limit(session: Session, *, limit: RateLimit, key: bytes) -> None:
    # The lock lasts until commit, so concurrent requests count each other's rows.
    lock_id = int.from_bytes(key[:8], signed=True)
    session.execute(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))
    window_start = datetime.now(UTC) - limit.window
    oldest_counted_at = session.scalar(
        select(SignInCode.created_at)
        .where(limit.column == key, SignInCode.created_at > window_start)
        .order_by(SignInCode.created_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if oldest_counted_at is not None:
        raise RateLimitedError(
            f"The limit is {limit.max_count} codes {limit.description}",
            retry_after_seconds=math.ceil((oldest_counted_at - window_start).total_seconds()),
        )


def issue_code(
    session: Session, *, secret: SecretStr, email: str, client_address: str
) -> IssuedCode:
    """Store a new code for `email` and invalidate the previous one."""
    email_hash = compute_keyed_hash(secret, "email", email)
    client_hash = compute_keyed_hash(secret, "client", client_address)
    enforce_rate_limit(session, limit=CLIENT_LIMIT, key=client_hash)
    enforce_rate_limit(session, limit=EMAIL_LIMIT, key=email_hash)
    session.execute(
        update(SignInCode).where(SignInCode.email_hash == email_hash).values(is_active=False)
    )
    code = f"{secrets.randbelow(1_000_000):06d}"
    row = SignInCode(
        email_hash=email_hash,
        client_hash=client_hash,
        code_hash=compute_keyed_hash(secret, "code", email, code),
        created_at=datetime.now(UTC),
    )
    session.add(row)
    session.flush()
    return IssuedCode(id=row.id, code=code)


def cancel_code(session: Session, *, code_id: UUID) -> None:
    """Detach an undelivered code from its address, so that a mail outage locks nobody out.

    The row still counts against the client's limit. A code with attempts is left alone:
    detaching it would lift the limit on guesses per address.
    """
    session.execute(
        update(SignInCode)
        .where(SignInCode.id == code_id, SignInCode.attempt_count == 0)
        .values(email_hash=b"", is_active=False)
    )


def consume_code(session: Session, *, secret: SecretStr, email: str, code: str) -> bool:
    """Count one attempt and return whether `code` was correct. A correct code is used up.

    One conditional update does both, so concurrent requests cannot exceed either limit.
    """
    code_hash = compute_keyed_hash(secret, "code", email, code)
    is_still_active = session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email_hash == compute_keyed_hash(secret, "email", email),
            SignInCode.is_active,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
            SignInCode.created_at > datetime.now(UTC) - CODE_LIFETIME,
        )
        .values(
            attempt_count=SignInCode.attempt_count + 1,
            is_active=SignInCode.code_hash != code_hash,
        )
        .returning(SignInCode.is_active)
    )
    return is_still_active is False

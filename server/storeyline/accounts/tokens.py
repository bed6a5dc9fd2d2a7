"""Issues, verifies and revokes bearer tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from storeyline.accounts.models import AccessToken
from storeyline.errors import UnauthorizedError
from storeyline.events.service import publish_event

TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"

# Built once, because every authenticated request runs it.
TOKEN_QUERY = select(AccessToken.user_id).where(AccessToken.id == bindparam("token_id"))


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"

    def __init__(self) -> None:
        super().__init__("The token's account has been deleted")


@dataclass(frozen=True)
class TokenClaims:
    token_id: UUID
    user_id: UUID
    expires_at: datetime


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value().encode(), ALGORITHM)


def issue_token(session: Session, *, secret: SecretStr, user_id: UUID) -> str:
    row = AccessToken(user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(row)
    session.flush()
    payload = {"jti": str(row.id), "sub": str(user_id), "exp": row.expires_at}
    return jwt.encode(payload, load_signing_key(secret), ALGORITHM)


def decode_token(token: str, *, secret: SecretStr) -> TokenClaims:
    """Verify the signature and expiry. `check_token_not_revoked` completes the verification."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(secret),
            algorithms=[ALGORITHM],
            options={"require": ["jti", "sub", "exp"]},
        )
        return TokenClaims(
            token_id=UUID(payload["jti"]),
            user_id=UUID(payload["sub"]),
            expires_at=datetime.fromtimestamp(payload["exp"], UTC),
        )
    except (jwt.InvalidTokenError, ValueError):
        raise UnauthorizedError("The token is invalid or has expired") from None


def check_token_not_revoked(session: Session, *, claims: TokenClaims) -> None:
    row = session.connection().execute(TOKEN_QUERY, {"token_id": claims.token_id}).first()
    if row is None:
        raise UnauthorizedError("The token has been revoked")
    if row.user_id is None:
        raise AccountDeletedError()


def revoke_token(session: Session, *, claims: TokenClaims) -> None:
    session.execute(delete(AccessToken).where(AccessToken.id == claims.token_id))
    publish_event(session, event_type="tokenRevoked", user_id=claims.user_id)

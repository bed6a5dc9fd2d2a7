"""Users and the removal of their data."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from storeyline.accounts.codes import CODE_RETENTION
from storeyline.accounts.models import AccessToken, SignInCode, User
from storeyline.events.service import publish_event


def upsert_user(session: Session, *, email: str) -> UUID:
    """Return the id of the user with `email`, creating the user on the first sign-in."""
    statement = (
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    return session.scalars(statement).one()


def delete_user(session: Session, *, user_id: UUID) -> None:
    """Delete the user. Foreign keys delete the portfolios and filters, and detach the tokens."""
    session.execute(delete(User).where(User.id == user_id))
    publish_event(session, event_type="tokenRevoked", user_id=user_id)


def delete_expired_credentials(session: Session) -> None:
    """Delete expired tokens, and the codes that no rate limit counts any more."""
    now = datetime.now(UTC)
    session.execute(delete(AccessToken).where(AccessToken.expires_at <= now))
    session.execute(delete(SignInCode).where(SignInCode.created_at <= now - CODE_RETENTION))

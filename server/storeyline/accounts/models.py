"""Users, their sign-in codes and their tokens."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from storeyline.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(Text, unique=True)


class SignInCode(Base):
    """One requested code. The row outlives the code, because the rate limits count rows."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (
        Index(None, "email_hash", "created_at"),
        Index(None, "client_hash", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Keyed hashes: the table holds no email address, client address or code.
    email_hash: Mapped[bytes]
    client_hash: Mapped[bytes]
    code_hash: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    attempt_count: Mapped[int] = mapped_column(default=0)
    # False once the code is used or replaced.
    is_active: Mapped[bool] = mapped_column(default=True)


class AccessToken(Base):
    """A token is valid only while its row exists and has a user. `id` is the JWT's `jti` claim."""

    __tablename__ = "access_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL once the account is deleted, which tells the token's device to erase the account's data.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))

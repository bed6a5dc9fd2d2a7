"""Bodies of the sign-in endpoints."""

from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from storeyline.schemas import STORABLE_TEXT, ApiModel

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form, which identifies the account and receives the mail."""
    # Mail libraries decode "=?" as the start of an RFC 2047 encoded word.
    if "=?" in email:
        raise ValueError('must not contain "=?"')
    address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH),
    Field(json_schema_extra={"format": "email"}),
    STORABLE_TEXT,
    AfterValidator(normalize_email),
]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeResponse(ApiModel):
    expires_in_seconds: int


class VerificationRequest(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class TokenResponse(ApiModel):
    token: str
    user_id: UUID
    email: str

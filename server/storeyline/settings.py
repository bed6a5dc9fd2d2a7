"""Settings read from environment variables."""

from pathlib import Path
from typing import Annotated, Self

from fastapi import Depends
from pydantic import AfterValidator, AnyUrl, Field, SecretStr, UrlConstraints, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.requests import HTTPConnection

MIN_SECRET_BYTES = 32


def check_secret_length(secret: SecretStr) -> SecretStr:
    if len(secret.get_secret_value().encode()) < MIN_SECRET_BYTES:
        raise ValueError(f"must be at least {MIN_SECRET_BYTES} bytes long")
    return secret


LongSecret = Annotated[SecretStr, AfterValidator(check_secret_length)]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The only settings that migrations and the import need."""

    # A validation error would otherwise print the secrets that it was given.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(repr=False)


class WorkerSettings(DatabaseSettings):
    """Settings of the import queue, shared by the Celery worker and the API."""

    # None selects Kombu's SQLAlchemy transport on `database_url`.
    celery_broker_url: str | None = Field(default=None, repr=False)
    # None disables the /imports endpoints.
    operator_key: LongSecret | None = None
    upload_directory: Path = Path.home() / ".storeyline" / "uploads"


class ApiSettings(WorkerSettings):
    jwt_secret: LongSecret
    smtp_url: SmtpUrl = Field(repr=False)
    mail_from: str = Field(pattern=r"^[^\r\n]+@[^\r\n]+$")
    # Uvicorn reads the same variable: the proxies whose X-Forwarded-For header is trusted.
    forwarded_allow_ips: str | None = None

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if bool(self.smtp_url.username) != bool(self.smtp_url.password):
            raise ValueError("SMTP_URL must have both a user and a password, or neither")
        return self


async def get_settings(connection: HTTPConnection) -> ApiSettings:
    settings: ApiSettings = connection.app.state.settings
    return settings


AppSettings = Annotated[ApiSettings, Depends(get_settings)]

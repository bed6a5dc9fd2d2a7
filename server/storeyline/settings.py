"""Settings read from environment variables."""

from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The only settings that migrations and the import need."""

    database_url: str

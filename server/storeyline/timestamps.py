"""Timestamps on the wire: UTC with millisecond precision, like JavaScript's toISOString."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, PlainSerializer, WithJsonSchema

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_timestamp(value: datetime) -> datetime:
    """Truncate to milliseconds, so that the server and the app order writes alike."""
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError("year must be between 1970 and 9998")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

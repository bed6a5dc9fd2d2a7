"""Base classes for request and response bodies."""

import re
from typing import Generic, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def check_storable_text(value: object) -> object:
    if isinstance(value, str) and UNSTORABLE_CHARACTER.search(value):
        raise ValueError("must not contain a NUL character or a lone surrogate")
    return value


# Annotates each free-text field of a request body, after the field's constraints.
STORABLE_TEXT = BeforeValidator(check_storable_text)


class ApiModel(BaseModel):
    """A body whose snake_case fields are camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class ItemList(ApiModel, Generic[ItemT]):
    """A list response. `total_count` counts the rows before any cap."""

    items: list[ItemT]
    total_count: int


class ErrorBody(ApiModel):
    code: str
    detail: str
    # Present with the code "rate_limited".
    retry_after_seconds: int | None = None
    # Present with the code "clock_skew".
    server_time: str | None = None

"""Base classes for request and response bodies."""

from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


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

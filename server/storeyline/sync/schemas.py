"""Fields that portfolios and saved filters share."""

from typing import Annotated, Generic, Literal
from uuid import UUID

from pydantic import StringConstraints

from storeyline.schemas import STORABLE_TEXT, ApiModel, ItemList, ItemT
from storeyline.timestamps import Timestamp

MAX_NAME_LENGTH = 40

RecordName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    STORABLE_TEXT,
]
MutationId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class RecordVersion(ApiModel):
    """Orders the writes to a record: the greater (updatedAt, mutationId) wins."""

    updated_at: Timestamp
    mutation_id: MutationId | None = None


class RecordWrite(RecordVersion):
    created_at: Timestamp | None = None


class StoredRecord(ApiModel):
    id: UUID
    updated_at: Timestamp
    mutation_id: str | None


class LiveRecord(StoredRecord):
    is_deleted: Literal[False]
    owner_id: UUID
    created_at: Timestamp


class Tombstone(StoredRecord):
    is_deleted: Literal[True]


class RecordList(ItemList[ItemT], Generic[ItemT]):
    tombstones: list[Tombstone]
    server_time: Timestamp

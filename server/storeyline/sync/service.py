"""Last-write-wins storage, shared by portfolios and saved filters."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, case, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from storeyline.accounts.models import User
from storeyline.accounts.tokens import AccountDeletedError
from storeyline.errors import InvalidParameterError
from storeyline.events.service import publish_event
from storeyline.sync.models import CollectionName, SyncedRecord
from storeyline.sync.schemas import LiveRecord, RecordList, RecordVersion, RecordWrite, Tombstone
from storeyline.timestamps import format_timestamp

MAX_RECORD_COUNT = 500
MAX_TOMBSTONE_COUNT = 5000
MAX_CLOCK_SKEW_MINUTES = 5

RecordT = TypeVar("RecordT", bound=LiveRecord)


class ClockSkewError(InvalidParameterError):
    code = "clock_skew"

    def __init__(self, server_time: datetime) -> None:
        super().__init__(
            f"updatedAt is more than {MAX_CLOCK_SKEW_MINUTES} minutes ahead of the server's time"
        )
        self.extra_fields["serverTime"] = format_timestamp(server_time)


class RecordLimitError(InvalidParameterError):
    code = "record_limit_exceeded"


@dataclass(frozen=True)
class Collection(Generic[RecordT]):
    """One user's records of one kind."""

    name: CollectionName
    record_schema: type[RecordT]
    owner_id: UUID

    @property
    def condition(self) -> ColumnElement[bool]:
        return (SyncedRecord.owner_id == self.owner_id) & (SyncedRecord.collection == self.name)


def list_records(session: Session, collection: Collection[RecordT]) -> RecordList[RecordT]:
    rows = session.scalars(
        select(SyncedRecord)
        .where(collection.condition)
        .order_by(SyncedRecord.created_at, SyncedRecord.id)
    )
    records = [convert_row(collection, row) for row in rows]
    items = [record for record in records if not isinstance(record, Tombstone)]
    return RecordList(
        items=items,
        total_count=len(items),
        tombstones=[record for record in records if isinstance(record, Tombstone)],
        server_time=datetime.now(UTC),
    )


def write_record(
    session: Session, collection: Collection[RecordT], *, record_id: UUID, write: RecordVersion
) -> RecordT | Tombstone:
    """Apply `write` if it is the latest, and return the winner.

    A RecordWrite stores its content; a bare RecordVersion stores a tombstone.
    """
    server_time = datetime.now(UTC)
    if write.updated_at > server_time + timedelta(minutes=MAX_CLOCK_SKEW_MINUTES):
        raise ClockSkewError(server_time)

    lock_owner(session, owner_id=collection.owner_id)
    if upsert_if_later(session, collection, record_id=record_id, write=write):
        if isinstance(write, RecordWrite):
            check_record_count(session, collection)
        else:
            delete_excess_tombstones(session, collection, kept_id=record_id)
        publish_event(session, event_type="userDataChanged", user_id=collection.owner_id)
    winner = session.get_one(
        SyncedRecord, (collection.owner_id, collection.name, record_id), populate_existing=True
    )
    return convert_row(collection, winner)


def lock_owner(session: Session, *, owner_id: UUID) -> None:
    """Serialise the owner's writes with each other and with the account's deletion."""
    if session.scalar(select(User.id).where(User.id == owner_id).with_for_update()) is None:
        raise AccountDeletedError()


def upsert_if_later(
    session: Session, collection: Collection[RecordT], *, record_id: UUID, write: RecordVersion
) -> bool:
    """Return whether the write was stored. Repeating a write stores nothing."""
    content = None
    created_at = write.updated_at
    if isinstance(write, RecordWrite):
        content = write.model_dump(mode="json", exclude=set(RecordWrite.model_fields))
        created_at = min(write.created_at or write.updated_at, write.updated_at)

    statement = insert(SyncedRecord).values(
        owner_id=collection.owner_id,
        collection=collection.name,
        id=record_id,
        content=content,
        created_at=created_at,
        updated_at=write.updated_at,
        mutation_id=write.mutation_id or "",
    )
    incoming = statement.excluded
    upsert = statement.on_conflict_do_update(
        constraint="pk_synced_records",
        set_={
            "content": incoming.content,
            "created_at": case(
                (SyncedRecord.content.is_(None), incoming.created_at), else_=SyncedRecord.created_at
            ),
            "updated_at": incoming.updated_at,
            "mutation_id": incoming.mutation_id,
        },
        where=tuple_(incoming.updated_at, incoming.mutation_id)
        > tuple_(SyncedRecord.updated_at, SyncedRecord.mutation_id),
    )
    return session.scalar(upsert.returning(SyncedRecord.id)) is not None


def check_record_count(session: Session, collection: Collection[RecordT]) -> None:
    query = select(func.count()).where(collection.condition, SyncedRecord.content.is_not(None))
    if session.scalars(query).one() > MAX_RECORD_COUNT:
        raise RecordLimitError(f"The limit is {MAX_RECORD_COUNT} {collection.name} per account")


def delete_excess_tombstones(
    session: Session, collection: Collection[RecordT], *, kept_id: UUID
) -> None:
    """Drop the oldest tombstones, since deleting unknown ids could otherwise fill the table."""
    excess_ids = (
        select(SyncedRecord.id)
        .where(collection.condition, SyncedRecord.content.is_(None), SyncedRecord.id != kept_id)
        .order_by(SyncedRecord.updated_at.desc())
        .offset(MAX_TOMBSTONE_COUNT - 1)
    )
    session.execute(
        delete(SyncedRecord).where(collection.condition, SyncedRecord.id.in_(excess_ids))
    )


def convert_row(collection: Collection[RecordT], row: SyncedRecord) -> RecordT | Tombstone:
    fields: dict[str, Any] = {
        "id": row.id,
        "updated_at": row.updated_at,
        "mutation_id": row.mutation_id or None,
    }
    if row.content is None:
        return Tombstone(**fields, is_deleted=True)
    return collection.record_schema(
        **fields, **row.content, is_deleted=False, owner_id=row.owner_id, created_at=row.created_at
    )

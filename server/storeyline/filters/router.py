"""The signed-in user's saved shortlist filters."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from storeyline.accounts.authentication import CurrentToken
from storeyline.database import DatabaseSession
from storeyline.filters.schemas import SavedFilter, SavedFilterWrite
from storeyline.sync.schemas import RecordList, RecordVersion, Tombstone
from storeyline.sync.service import Collection, list_records, write_record

router = APIRouter(prefix="/filters", tags=["filters"])


async def get_filter_collection(claims: CurrentToken) -> Collection[SavedFilter]:
    return Collection("filters", SavedFilter, claims.user_id)


SavedFilterCollection = Annotated[Collection[SavedFilter], Depends(get_filter_collection)]


@router.get("")
def list_filters(
    collection: SavedFilterCollection, session: DatabaseSession
) -> RecordList[SavedFilter]:
    return list_records(session, collection)


@router.put("/{id}")
def save_filter(
    id: UUID, body: SavedFilterWrite, collection: SavedFilterCollection, session: DatabaseSession
) -> SavedFilter | Tombstone:
    """Create or replace the filter, unless a later write exists. Returns the winner."""
    return write_record(session, collection, record_id=id, write=body)


@router.delete("/{id}")
def delete_filter(
    id: UUID,
    version: Annotated[RecordVersion, Query()],
    collection: SavedFilterCollection,
    session: DatabaseSession,
) -> SavedFilter | Tombstone:
    """Leave a tombstone, unless a later write exists. Returns the winner."""
    return write_record(session, collection, record_id=id, write=version)

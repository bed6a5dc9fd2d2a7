"""The signed-in user's portfolios."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from storeyline.accounts.authentication import CurrentToken
from storeyline.database import DatabaseSession
from storeyline.portfolios.schemas import Portfolio, PortfolioWrite
from storeyline.sync.schemas import RecordList, RecordVersion, Tombstone
from storeyline.sync.service import Collection, list_records, write_record

router = APIRouter(prefix="/portfolios", tags=["portfolios"])


async def get_portfolio_collection(claims: CurrentToken) -> Collection[Portfolio]:
    return Collection("portfolios", Portfolio, claims.user_id)


PortfolioCollection = Annotated[Collection[Portfolio], Depends(get_portfolio_collection)]


@router.get("")
def list_portfolios(
    collection: PortfolioCollection, session: DatabaseSession
) -> RecordList[Portfolio]:
    return list_records(session, collection)


@router.put("/{id}")
def save_portfolio(
    id: UUID, body: PortfolioWrite, collection: PortfolioCollection, session: DatabaseSession
) -> Portfolio | Tombstone:
    """Create or replace the portfolio, unless a later write exists. Returns the winner."""
    return write_record(session, collection, record_id=id, write=body)


@router.delete("/{id}")
def delete_portfolio(
    id: UUID,
    version: Annotated[RecordVersion, Query()],
    collection: PortfolioCollection,
    session: DatabaseSession,
) -> Portfolio | Tombstone:
    """Leave a tombstone, unless a later write exists. Returns the winner."""
    return write_record(session, collection, record_id=id, write=version)

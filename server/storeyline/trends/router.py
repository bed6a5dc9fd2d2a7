"""Market trend endpoints."""

from typing import Annotated, get_args

from fastapi import APIRouter, Depends, Query

from storeyline.database import DatabaseSession
from storeyline.dataset.service import AsOfMonth
from storeyline.metrics.periods import QUARTER_PATTERN
from storeyline.projects.conditions import TypeFilter
from storeyline.projects.models import Segment, TenureClass
from storeyline.schemas import ItemList
from storeyline.trends import service
from storeyline.trends.schemas import DrillResponse, TrendResponse
from storeyline.trends.slices import MarketSlice

router = APIRouter(prefix="/trends", tags=["trends"])


async def parse_market_slice(
    segment: Segment | None = None,
    type_filter: Annotated[TypeFilter | None, Query(alias="type")] = None,
    tenure: TenureClass | None = None,
) -> MarketSlice:
    return MarketSlice(segment, type_filter, tenure)


RequestedSlice = Annotated[MarketSlice, Depends(parse_market_slice)]


@router.get("")
def get_trend(session: DatabaseSession, market_slice: RequestedSlice) -> TrendResponse:
    """The quarterly price index and sales volume of a slice, oldest first."""
    return service.get_trend(session, market_slice=market_slice)


@router.get("/summary")
def list_segment_trends(session: DatabaseSession) -> ItemList[TrendResponse]:
    """The trend of condos and apartments in each market segment."""
    trends = [
        service.get_trend(session, market_slice=MarketSlice(segment, "nonLanded"))
        for segment in get_args(Segment)
    ]
    return ItemList(items=trends, total_count=len(trends))


@router.get("/drill")
def list_quarter_projects(
    session: DatabaseSession,
    market_slice: RequestedSlice,
    as_of_month: AsOfMonth,
    quarter: Annotated[str, Query(pattern=QUARTER_PATTERN)],
) -> DrillResponse:
    """The projects behind one quarter's volume, most sales first."""
    return service.list_quarter_projects(
        session, market_slice=market_slice, quarter=quarter, as_of_month=as_of_month
    )

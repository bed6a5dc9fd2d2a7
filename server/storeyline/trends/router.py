"""Market trend endpoints."""

from typing import Annotated, get_args

from fastapi import APIRouter, Depends, Query, Request, Response

from storeyline.dataset.reads import open_market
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


@router.get("", response_model=TrendResponse)
def get_trend(request: Request, market_slice: RequestedSlice) -> Response:
    """The quarterly price index and sales volume of a slice, oldest first."""
    with open_market(request) as market:
        return market.build_response(service.get_trend(market.session, market_slice=market_slice))


@router.get("/summary", response_model=ItemList[TrendResponse])
def list_segment_trends(request: Request) -> Response:
    """The trend of condos and apartments in each market segment."""
    with open_market(request) as market:
        trends = [
            service.get_trend(market.session, market_slice=MarketSlice(segment, "nonLanded"))
            for segment in get_args(Segment)
        ]
        return market.build_response(ItemList[TrendResponse](items=trends, total_count=len(trends)))


@router.get("/drill", response_model=DrillResponse)
def list_quarter_projects(
    request: Request,
    market_slice: RequestedSlice,
    quarter: Annotated[str, Query(pattern=QUARTER_PATTERN)],
) -> Response:
    """The projects behind one quarter's volume, most sales first."""
    with open_market(request) as market:
        body = service.list_quarter_projects(
            market.session,
            market_slice=market_slice,
            quarter=quarter,
            as_of_month=market.as_of_month,
        )
        return market.build_response(body)

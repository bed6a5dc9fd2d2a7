"""Endpoints that return several projects with their measures."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from storeyline.dataset.reads import open_market
from storeyline.metrics.periods import Period
from storeyline.rankings import comparison, service
from storeyline.rankings.parameters import ScanParameters, ShortlistParameters
from storeyline.rankings.schemas import CompareResponse, ScanResponse, ShortlistResponse

router = APIRouter(tags=["rankings"])


@router.get("/scan", response_model=ScanResponse)
def scan_projects(request: Request, parameters: Annotated[ScanParameters, Query()]) -> Response:
    """Rank the projects within a radius of a point."""
    with open_market(request) as market:
        return market.build_response(service.scan_projects(market, parameters=parameters))


@router.get("/shortlist", response_model=ShortlistResponse)
def shortlist_projects(
    request: Request, parameters: Annotated[ShortlistParameters, Query()]
) -> Response:
    """Rank the projects that meet a preset and every given filter."""
    with open_market(request) as market:
        return market.build_response(service.shortlist_projects(market, parameters=parameters))


@router.get("/compare", response_model=CompareResponse)
def compare_projects(
    request: Request,
    project_ids: Annotated[
        str, Query(alias="projectIds", description="At most 20 ids, separated by commas.")
    ],
    period: Period = Period.ONE_YEAR,
) -> Response:
    """One row per project, in the order requested. An unknown id is reported, not an error."""
    requested_ids = comparison.parse_project_ids(project_ids)
    with open_market(request) as market:
        body = comparison.compare_projects(
            market.session, project_ids=requested_ids, period=period, as_of_month=market.as_of_month
        )
        return market.build_response(body)

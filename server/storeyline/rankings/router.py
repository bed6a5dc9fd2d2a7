"""Endpoints that return several projects with their measures."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from storeyline.database import DatabaseSession
from storeyline.dataset.service import AsOfMonth
from storeyline.metrics.periods import Period
from storeyline.rankings import comparison, service
from storeyline.rankings.parameters import ScanParameters, ShortlistParameters
from storeyline.rankings.schemas import CompareResponse, ScanResponse, ShortlistResponse

router = APIRouter(tags=["rankings"])


def build_json_response(body: bytes, dependency_response: Response) -> Response:
    """FastAPI does not copy the headers that dependencies set onto a returned Response."""
    return Response(body, media_type="application/json", headers=dependency_response.headers)


@router.get("/scan", response_model=ScanResponse)
def scan_projects(
    session: DatabaseSession,
    as_of_month: AsOfMonth,
    parameters: Annotated[ScanParameters, Query()],
    response: Response,
) -> Response:
    """Rank the projects within a radius of a point."""
    body = service.scan_projects(session, parameters=parameters, as_of_month=as_of_month)
    return build_json_response(body, response)


@router.get("/shortlist", response_model=ShortlistResponse)
def shortlist_projects(
    session: DatabaseSession,
    as_of_month: AsOfMonth,
    parameters: Annotated[ShortlistParameters, Query()],
    response: Response,
) -> Response:
    """Rank the projects that meet a preset and every given filter."""
    body = service.shortlist_projects(session, parameters=parameters, as_of_month=as_of_month)
    return build_json_response(body, response)


@router.get("/compare")
def compare_projects(
    session: DatabaseSession,
    as_of_month: AsOfMonth,
    project_ids: Annotated[
        str, Query(alias="projectIds", description="At most 20 ids, separated by commas.")
    ],
    period: Period = Period.ONE_YEAR,
) -> CompareResponse:
    """One row per project, in the order requested. An unknown id is reported, not an error."""
    return comparison.compare_projects(
        session,
        project_ids=comparison.parse_project_ids(project_ids),
        period=period,
        as_of_month=as_of_month,
    )

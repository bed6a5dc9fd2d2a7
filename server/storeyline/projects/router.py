"""A project, its records and its measures."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from storeyline.dataset.reads import open_market
from storeyline.error_handlers import describe_errors
from storeyline.metrics.breakdown import build_breakdown
from storeyline.metrics.nearby import build_nearby
from storeyline.metrics.periods import QUARTER_PATTERN, Period
from storeyline.metrics.schemas import BreakdownResponse, NearbyResponse, ProjectMetricsResponse
from storeyline.metrics.service import get_metrics
from storeyline.projects.listings import list_listings
from storeyline.projects.responses import build_project_response
from storeyline.projects.schemas import (
    ListingList,
    ProjectResponse,
    RentalContractResponse,
    TransactionResponse,
)
from storeyline.projects.service import get_project, list_rentals, list_transactions
from storeyline.schemas import ItemList

router = APIRouter(
    prefix="/projects/{project_id}", tags=["projects"], responses=describe_errors(404)
)


@router.get("", response_model=ProjectResponse)
def read_project(request: Request, project_id: str) -> Response:
    """The id of a merged project resolves to the project that absorbed it."""
    with open_market(request) as market:
        project = get_project(market.session, project_id=project_id)
        return market.build_response(
            build_project_response(project, as_of_month=market.as_of_month)
        )


@router.get("/transactions", response_model=ItemList[TransactionResponse])
def read_transactions(
    request: Request,
    project_id: str,
    quarter: Annotated[str | None, Query(pattern=QUARTER_PATTERN)] = None,
) -> Response:
    """Every sale, newest first."""
    with open_market(request) as market:
        project = get_project(market.session, project_id=project_id)
        items = list_transactions(market.session, project=project, quarter=quarter)
        return market.build_response(
            ItemList[TransactionResponse](items=items, total_count=len(items))
        )


@router.get("/rentals", response_model=ItemList[RentalContractResponse])
def read_rentals(request: Request, project_id: str) -> Response:
    """Every lease, newest first."""
    with open_market(request) as market:
        project = get_project(market.session, project_id=project_id)
        items = list_rentals(market.session, project_id=project.id)
        return market.build_response({"items": items, "totalCount": len(items)})


@router.get("/listings", response_model=ListingList)
def read_listings(request: Request, project_id: str) -> Response:
    """Current asking prices, newest first."""
    with open_market(request) as market:
        project = get_project(market.session, project_id=project_id)
        items = list_listings(market.session, project=project)
        is_loaded = market.dataset is not None and market.dataset.has_listings
        return market.build_response(
            ListingList(items=items, total_count=len(items), is_loaded=is_loaded)
        )


@router.get("/metrics", response_model=ProjectMetricsResponse)
def read_metrics(request: Request, project_id: str, period: Period = Period.ONE_YEAR) -> Response:
    """The period's measures, with the record count behind each."""
    with open_market(request) as market:
        project = get_project(market.session, project_id=project_id)
        return market.build_response(
            get_metrics(market.session, project_id=project.id, period=period)
        )


@router.get("/breakdown", response_model=BreakdownResponse)
def read_breakdown(request: Request, project_id: str) -> Response:
    """Prices and rents by quarter, by unit size and by bedroom count."""
    with open_market(request) as market:
        project = get_project(market.session, project_id=project_id)
        return market.build_response(
            build_breakdown(market.session, project_id=project.id, as_of_month=market.as_of_month)
        )


@router.get("/nearby", response_model=NearbyResponse)
def read_nearby(request: Request, project_id: str) -> Response:
    """The nearest stations, primary schools and comparable projects."""
    with open_market(request) as market:
        project = get_project(market.session, project_id=project_id)
        return market.build_response(build_nearby(market.session, project=project))

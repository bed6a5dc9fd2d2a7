"""A project, its records and its measures."""

from typing import Annotated

from fastapi import APIRouter, Query

from storeyline.database import DatabaseSession
from storeyline.dataset.service import AsOfMonth, CurrentDataset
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


@router.get("")
def read_project(
    session: DatabaseSession, as_of_month: AsOfMonth, project_id: str
) -> ProjectResponse:
    """The id of a merged project resolves to the project that absorbed it."""
    project = get_project(session, project_id=project_id)
    return build_project_response(project, as_of_month=as_of_month)


@router.get("/transactions")
def read_transactions(
    session: DatabaseSession,
    project_id: str,
    quarter: Annotated[str | None, Query(pattern=QUARTER_PATTERN)] = None,
) -> ItemList[TransactionResponse]:
    """Every sale, newest first."""
    project = get_project(session, project_id=project_id)
    items = list_transactions(session, project=project, quarter=quarter)
    return ItemList[TransactionResponse](items=items, total_count=len(items))


@router.get("/rentals")
def read_rentals(session: DatabaseSession, project_id: str) -> ItemList[RentalContractResponse]:
    """Every lease, newest first."""
    items = list_rentals(session, project_id=get_project(session, project_id=project_id).id)
    return ItemList[RentalContractResponse](items=items, total_count=len(items))


@router.get("/listings")
def read_listings(
    session: DatabaseSession, dataset: CurrentDataset, project_id: str
) -> ListingList:
    """Current asking prices, newest first."""
    items = list_listings(session, project=get_project(session, project_id=project_id))
    is_loaded = dataset is not None and dataset.has_listings
    return ListingList(items=items, total_count=len(items), is_loaded=is_loaded)


@router.get("/metrics")
def read_metrics(
    session: DatabaseSession, project_id: str, period: Period = Period.ONE_YEAR
) -> ProjectMetricsResponse:
    """The period's measures, with the record count behind each."""
    project = get_project(session, project_id=project_id)
    return get_metrics(session, project_id=project.id, period=period)


@router.get("/breakdown")
def read_breakdown(
    session: DatabaseSession, as_of_month: AsOfMonth, project_id: str
) -> BreakdownResponse:
    """Prices and rents by quarter, by unit size and by bedroom count."""
    project = get_project(session, project_id=project_id)
    return build_breakdown(session, project_id=project.id, as_of_month=as_of_month)


@router.get("/nearby")
def read_nearby(session: DatabaseSession, project_id: str) -> NearbyResponse:
    """The nearest stations, primary schools and comparable projects."""
    return build_nearby(session, project=get_project(session, project_id=project_id))

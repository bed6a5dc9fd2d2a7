"""Describes the imported data."""

from fastapi import APIRouter, Request, Response

from storeyline.dataset.models import Dataset
from storeyline.dataset.reads import open_market
from storeyline.dataset.schemas import DatasetResponse
from storeyline.metrics.periods import format_month

router = APIRouter(tags=["dataset"])

EMPTY_DATASET = DatasetResponse(
    dataset_version=None,
    as_of_month=None,
    is_sample=False,
    has_listings=False,
    project_count=0,
    transaction_count=0,
    rental_count=0,
    sources=[],
)


def build_dataset_response(dataset: Dataset | None) -> DatasetResponse:
    if dataset is None:
        return EMPTY_DATASET
    return DatasetResponse(
        dataset_version=dataset.version,
        as_of_month=format_month(dataset.as_of_month) if dataset.as_of_month else None,
        is_sample=dataset.is_sample,
        has_listings=dataset.has_listings,
        project_count=dataset.project_count,
        transaction_count=dataset.transaction_count,
        rental_count=dataset.rental_count,
        sources=dataset.sources,
    )


@router.get("/dataset", response_model=DatasetResponse)
def read_dataset(request: Request) -> Response:
    """The version, month, size and sources of the market data."""
    with open_market(request) as market:
        return market.build_response(build_dataset_response(market.dataset))

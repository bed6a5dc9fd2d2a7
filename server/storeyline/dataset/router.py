"""Describes the imported data."""

from fastapi import APIRouter

from storeyline.dataset.schemas import DatasetResponse
from storeyline.dataset.service import CurrentDataset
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


@router.get("/dataset")
async def read_dataset(dataset: CurrentDataset) -> DatasetResponse:
    """The version, month, size and sources of the market data."""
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

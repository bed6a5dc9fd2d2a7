"""The response body that describes the imported data."""

from pydantic import Field

from storeyline.schemas import ApiModel


class DatasetResponse(ApiModel):
    dataset_version: str | None = Field(description="Null before the first import.")
    as_of_month: str | None = Field(description="The month of the newest sale, as 2026-09.")
    is_sample: bool
    has_listings: bool
    project_count: int
    transaction_count: int
    rental_count: int
    sources: list[str]

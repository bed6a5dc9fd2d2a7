"""Response bodies of the estimate endpoint."""

from pydantic import Field

from storeyline.projects.schemas import TransactionResponse
from storeyline.schemas import ApiModel
from storeyline.valuation.estimates import UnavailableReason


class ComparableSaleResponse(ApiModel):
    sale: TransactionResponse
    weight_pct: float
    date_adjustment_pct: float
    size_adjustment_pct: float
    floor_adjustment_pct: float
    adjusted_psf: float = Field(description="The sale's psf after the three adjustments.")
    adjusted_price: int = Field(description="adjustedPsf times the requested area.")


class EstimateResponse(ApiModel):
    project_id: str
    area_sqft: float
    floor: int | None
    month: str | None = Field(description="The month that the estimate is for.")
    sale_count: int = Field(description="The project's sales in the six years to that month.")
    min_area_sqft: float | None
    max_area_sqft: float | None
    unavailable_reason: UnavailableReason | None
    estimated_price: int | None
    estimated_psf: float | None
    low_price: int | None = Field(description="80% of sales are between lowPrice and highPrice.")
    high_price: int | None
    typical_error_pct: float | None = Field(description="Half of such estimates miss by less.")
    comparables: list[ComparableSaleResponse]

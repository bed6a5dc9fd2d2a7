"""Response bodies for a project's measures. A measure on fewer than 3 records is null."""

import datetime
from typing import Literal

from pydantic import Field

from storeyline.gazetteer.schemas import NearbyPlace
from storeyline.projects.schemas import ProjectResponse
from storeyline.schemas import ApiModel


class ProjectMetricsResponse(ApiModel):
    project_id: str
    period_months: int
    start_month: str | None = Field(description="Null only when no sale has been imported.")
    end_month: str | None
    volume: int
    priced_sale_count: int
    median_psf: float | None
    median_price: int | None
    median_area_sqft: float | None
    rental_count: int = Field(description="The leases behind medianRentPsf.")
    median_rent_psf: float | None
    yield_pct: float | None
    first_window_sale_count: int
    last_window_sale_count: int
    capital_gain_pct: float | None
    district_sale_count: int
    district_median_psf: float | None
    vs_district_pct: float | None
    adjusted_gain_pct: float | None = Field(description="Capital gain at equal size and floor.")
    has_unit_mix_changed: bool
    matched_sale_count: int = Field(description="The sales behind matchedYieldPct.")
    matched_yield_pct: float | None = Field(description="Yield from the same unit sizes.")
    resale_count: int = Field(description="The project's own resales behind vsNearbyPct.")
    nearby_sale_count: int
    nearby_median_psf: float | None
    vs_nearby_pct: float | None = Field(
        description="Resales against nearby resales of similar age and tenure."
    )


class Deal(ApiModel):
    """A completed sale of the last 6 months at least 15% below the project's median psf."""

    transaction_id: str
    date: datetime.date
    date_precision: Literal["month", "day"]
    price: int
    area_sqft: float
    psf: float
    floor_from: int | None
    floor_to: int | None
    discount_pct: float = Field(description="Below the median psf; positive, 15 or more.")
    is_large_unit: bool
    estimated_price: int | None
    vs_estimate_pct: float | None = Field(description="Negative when sold below the estimate.")
    is_confirmed: bool = Field(description="Sold at least 10% below its estimate at the time.")


class QuarterlyPsf(ApiModel):
    quarter: str
    median_psf: float | None
    sale_count: int


class RentMedians(ApiModel):
    rental_count: int
    median_rent: int | None
    median_rent_psf: float | None


class QuarterlyRent(RentMedians):
    quarter: str


class SizeBand(ApiModel):
    area_from_sqft: int = Field(description="The smallest area sold in the band.")
    area_to_sqft: int = Field(description="The largest area sold in the band.")
    sale_count: int
    median_price: int | None
    median_psf: float | None
    min_price: int
    max_price: int


class BedroomRent(RentMedians):
    bedrooms: int | None = Field(description="Null groups the leases that state no count.")


class PeriodBreakdown(ApiModel):
    period_months: int
    size_bands: list[SizeBand]
    bedroom_rents: list[BedroomRent]


class BreakdownResponse(ApiModel):
    quarterly_psf: list[QuarterlyPsf] = Field(description="Quarters with a sale, oldest first.")
    quarterly_rent: list[QuarterlyRent] = Field(description="Quarters with a lease, oldest first.")
    periods: list[PeriodBreakdown]


class ComparableProject(ApiModel):
    project: ProjectResponse
    metrics: ProjectMetricsResponse
    distance_km: float


class NearbyResponse(ApiModel):
    stations: list[NearbyPlace]
    schools: list[NearbyPlace]
    comparables: list[ComparableProject]

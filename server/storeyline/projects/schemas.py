"""Response bodies for a project and its records."""

import datetime
from typing import Literal

from pydantic import Field

from storeyline.projects.models import AreaBasis, PropertyType, SaleType, Segment, TenureClass
from storeyline.schemas import ApiModel, ItemList


class ProjectResponse(ApiModel):
    id: str
    name: str
    street: str
    district: int
    district_name: str
    segment: Segment | None
    type: PropertyType
    area_basis: AreaBasis
    tenure: str | None
    tenure_class: TenureClass | None
    lease_years: int | None
    lease_start_year: int | None
    remaining_lease_years: int | None = Field(description="As of the year of the newest sale.")
    completion_year: int | None
    is_completion_year_estimated: bool
    units: int | None
    floors: int | None
    stacks: list[str]
    lat: float | None
    lng: float | None
    is_position_approximate: bool


class TransactionResponse(ApiModel):
    id: str
    project_id: str
    date: datetime.date = Field(description="The first of the month unless datePrecision is day.")
    date_precision: Literal["month", "day"]
    area_sqft: float
    price: int
    nett_price: int | None
    psf: float
    floor_from: int | None
    floor_to: int | None
    block: str | None
    stack: str | None
    sale_type: SaleType
    unit_count: int
    area_basis: AreaBasis | None
    is_priced: bool = Field(description="A one-unit sale on the project's area basis.")


class RentalContractResponse(ApiModel):
    id: str
    project_id: str
    quarter: str
    month: str
    area_from_sqft: int | None
    area_to_sqft: int | None
    monthly_rent: int
    bedrooms: int | None


class ListingResponse(ApiModel):
    id: str
    project_id: str
    asking_price: int
    area_sqft: float
    psf: float
    bedrooms: int | None
    posted_at: datetime.date
    estimated_price: int | None
    vs_estimate_pct: float | None


class ListingList(ItemList[ListingResponse]):
    is_loaded: bool = Field(description="False when no listings file has been imported.")

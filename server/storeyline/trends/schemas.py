"""Response bodies of the trend endpoints."""

from pydantic import Field

from storeyline.projects.conditions import TypeFilter
from storeyline.projects.models import PropertyType, Segment, TenureClass
from storeyline.schemas import ApiModel, ItemList


class SliceResponse(ApiModel):
    segment: Segment | None
    type: TypeFilter | None
    tenure: TenureClass | None


class TrendPointResponse(SliceResponse):
    quarter: str
    index_value: float | None = Field(description="Null when the quarter has too few sales.")
    volume: int
    is_partial: bool
    official_index_value: float | None = Field(description="URA's index, on the same base.")


class TrendResponse(SliceResponse, ItemList[TrendPointResponse]):
    base_quarter: str | None = Field(description="The quarter whose index is 100.")
    latest_quarter: str | None = Field(description="The latest complete quarter.")
    year_change_pct: float | None = Field(description="latestQuarter against a year before.")
    official_year_change_pct: float | None


class DrillProject(ApiModel):
    """The fields of a project that a list row shows. A quarter lists up to 2,000 projects."""

    id: str
    name: str
    street: str
    district: int
    segment: Segment | None
    type: PropertyType
    tenure_class: TenureClass | None
    lease_years: int | None
    lease_start_year: int | None
    remaining_lease_years: int | None


class DrillRow(ApiModel):
    project: DrillProject
    volume: int


class DrillResponse(ItemList[DrillRow]):
    total_volume: int

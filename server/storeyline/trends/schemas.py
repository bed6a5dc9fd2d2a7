"""Response bodies of the trend endpoints."""

from pydantic import Field

from storeyline.projects.conditions import TypeFilter
from storeyline.projects.models import Segment, TenureClass
from storeyline.projects.schemas import ProjectResponse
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


class DrillRow(ApiModel):
    project: ProjectResponse
    volume: int


class DrillResponse(ItemList[DrillRow]):
    total_volume: int

"""Response bodies of the scan, the shortlist and the comparison."""

from typing import Generic

from pydantic import Field

from storeyline.metrics.schemas import Deal, ProjectMetricsResponse, QuarterlyPsf
from storeyline.projects.schemas import ProjectResponse
from storeyline.rankings.parameters import Order, Rank
from storeyline.schemas import ApiModel, ItemList, ItemT


class MatchingSales(ApiModel):
    """The period's priced sales that meet the price and size filters."""

    sale_count: int
    min_price: int
    max_price: int


class ProjectRow(ApiModel):
    project: ProjectResponse
    metrics: ProjectMetricsResponse


class RankedRow(ProjectRow):
    matching_sales: MatchingSales | None = Field(description="Null with no price or size filter.")


class ScanRow(RankedRow):
    distance_km: float


class ShortlistRow(RankedRow):
    deal: Deal | None = Field(description="Null unless the preset is cheapDeals.")


class CompareRow(ProjectRow):
    requested_id: str = Field(description="Differs from project.id when the project was merged.")
    quarterly_psf: list[QuarterlyPsf]


class PeriodList(ItemList[ItemT], Generic[ItemT]):
    period_months: int
    start_month: str | None
    end_month: str | None


class Ranking(PeriodList[ItemT], Generic[ItemT]):
    """At most 100 rows, with the rank and order that were applied."""

    rank: Rank
    order: Order


class ScanResponse(Ranking[ScanRow]):
    pass


class ShortlistResponse(Ranking[ShortlistRow]):
    pass


class CompareResponse(PeriodList[CompareRow]):
    unavailable_project_ids: list[str]

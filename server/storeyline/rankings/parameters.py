"""Query parameters of the scan and the shortlist."""

from enum import Enum
from typing import Annotated, Literal, Self, TypeVar

from pydantic import Field, model_validator

from storeyline.metrics.periods import Period
from storeyline.projects.conditions import TypeFilter
from storeyline.projects.models import Segment, TenureClass
from storeyline.schemas import ApiModel

ValueT = TypeVar("ValueT")

# A criterion that is not set is omitted when the criteria are serialized.
Criterion = Annotated[ValueT | None, Field(exclude_if=lambda value: value is None)]
Amount = Annotated[float, Field(ge=0, le=1e10, allow_inf_nan=False)]
District = Annotated[int, Field(ge=1, le=28)]

MeasureRank = Literal[
    "price",
    "rent",
    "volume",
    "yield",
    "capitalGain",
    "vsDistrict",
    "totalPrice",
    "adjustedGain",
    "matchedYield",
    "vsNearby",
]
ScanRank = Literal[MeasureRank, "distance"]
ShortlistRank = Literal[MeasureRank, "discount", "vsEstimate"]
Rank = Literal[ScanRank, ShortlistRank]
Order = Literal["asc", "desc"]
Preset = Literal["hotSellers", "undervalued", "cheapDeals"]

ASCENDING_RANKS: tuple[Rank, ...] = ("vsDistrict", "vsNearby", "vsEstimate", "distance")
DEAL_RANKS: tuple[Rank, ...] = ("discount", "vsEstimate")


class RadiusKm(float, Enum):
    HALF = 0.5
    ONE = 1.0
    TWO = 2.0
    THREE = 3.0


class RankingCriteria(ApiModel):
    """The filters and the sort direction. Every bound is inclusive."""

    district: Criterion[Annotated[list[District], Field(max_length=28)]] = None
    segment: Criterion[Segment] = None
    type: Criterion[TypeFilter] = None
    tenure: Criterion[TenureClass] = None
    min_psf: Criterion[Amount] = None
    max_psf: Criterion[Amount] = None
    min_price: Criterion[Amount] = None
    max_price: Criterion[Amount] = None
    min_area_sqft: Criterion[Amount] = None
    max_area_sqft: Criterion[Amount] = None
    min_yield_pct: Criterion[Amount] = None
    min_volume: Criterion[Annotated[int, Field(ge=0, le=1_000_000)]] = None
    order: Criterion[Order] = None

    @model_validator(mode="after")
    def check_ranges(self) -> Self:
        for name, minimum, maximum in (
            ("Psf", self.min_psf, self.max_psf),
            ("Price", self.min_price, self.max_price),
            ("AreaSqft", self.min_area_sqft, self.max_area_sqft),
        ):
            if minimum is not None and maximum is not None and minimum > maximum:
                raise ValueError(f"min{name} must not exceed max{name}")
        return self

    @property
    def has_sale_filter(self) -> bool:
        """Whether a project needs a sale within price or size bounds."""
        bounds = (self.min_price, self.max_price, self.min_area_sqft, self.max_area_sqft)
        return any(bound is not None for bound in bounds)

    def get_order(self, rank: Rank) -> Order:
        return self.order or ("asc" if rank in ASCENDING_RANKS else "desc")


class ScanParameters(RankingCriteria):
    lat: float = Field(ge=-90, le=90, allow_inf_nan=False)
    lng: float = Field(ge=-180, le=180, allow_inf_nan=False)
    radius_km: RadiusKm = RadiusKm.ONE
    period: Period = Period.ONE_YEAR
    rank: ScanRank = "distance"


class ShortlistParameters(RankingCriteria):
    preset: Preset | None = None
    period: Period = Field(Period.ONE_YEAR, description="hotSellers always uses 12.")
    rank: ShortlistRank | None = Field(None, description="The default depends on the preset.")

    @model_validator(mode="after")
    def check_deal_rank(self) -> Self:
        if self.rank in DEAL_RANKS and self.preset != "cheapDeals":
            raise ValueError(f"rank={self.rank} requires preset=cheapDeals")
        return self

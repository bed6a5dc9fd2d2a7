"""Bodies of the saved filter endpoints."""

from typing import Annotated, Literal, Self, TypeVar

from pydantic import ConfigDict, Field, model_validator

from storeyline.projects.conditions import TypeFilter
from storeyline.projects.models import Segment, TenureClass
from storeyline.schemas import ApiModel
from storeyline.sync.schemas import LiveRecord, RecordName, RecordWrite

ValueT = TypeVar("ValueT")

# A criterion that is not set is omitted from responses.
Criterion = Annotated[ValueT | None, Field(exclude_if=lambda value: value is None)]
Amount = Annotated[float, Field(ge=0, le=1e10, allow_inf_nan=False)]
District = Annotated[int, Field(ge=1, le=28)]
Rank = Literal["price", "rent", "volume", "yield", "capitalGain", "vsDistrict", "totalPrice"]
Preset = Literal["hotSellers", "undervalued", "cheapDeals"]


class FilterCriteria(ApiModel):
    """The query parameters of /shortlist."""

    # Ignoring a misspelt key would silently widen the filter.
    model_config = ConfigDict(extra="forbid")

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
    rank: Criterion[Rank] = None
    order: Criterion[Literal["asc", "desc"]] = None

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


class SavedFilterContent(ApiModel):
    name: RecordName
    preset: Preset | None
    criteria: FilterCriteria
    period_months: Literal[12, 24, 60]


class SavedFilterWrite(SavedFilterContent, RecordWrite):
    preset: Preset | None = None


class SavedFilter(SavedFilterContent, LiveRecord):
    pass

"""The generator's records. Months are indexes from 0 (oldest) to MONTH_COUNT - 1 (last month)."""

from dataclasses import dataclass
from datetime import date
from typing import Literal, NamedTuple

from dev.sample_data.districts import District

MONTH_COUNT = 60
CONSTRUCTION_MONTHS = 40

LANDED_TYPES = ("Terrace", "Semi-detached", "Detached")

SaleType = Literal["new", "sub", "resale"]


@dataclass(frozen=True, kw_only=True)
class Project:
    name: str
    street: str
    district: District
    postal_code: str
    position: tuple[float, float] | None
    property_type: str = "Condominium"
    # None means freehold.
    lease_years: int | None = 99
    # Negative when the launch precedes the data.
    launch_month: int = -120
    blocks: tuple[str, ...] = ("1",)
    # One area per stack; every block has the same stacks.
    stack_areas_sqm: tuple[int, ...]
    floor_count: int = 1
    basement_count: int = 0
    # The price level relative to the district's, and its yearly drift from the segment's trend.
    price_factor: float = 1.0
    yearly_drift: float = 0.0
    rent_factor: float = 1.0
    sale_count: int
    rental_count: int
    listing_count: int = 0
    has_unit_records: bool = False
    has_bulk_sale: bool = False

    @property
    def is_landed(self) -> bool:
        return self.property_type in LANDED_TYPES

    @property
    def completion_month(self) -> int:
        return self.launch_month + CONSTRUCTION_MONTHS

    @property
    def floors(self) -> list[int]:
        return [*range(-self.basement_count, 0), *range(1, self.floor_count + 1)]

    @property
    def unit_count(self) -> int:
        return len(self.blocks) * len(self.stack_areas_sqm) * len(self.floors)


class Unit(NamedTuple):
    block: str
    floor: int
    stack: int
    area_sqm: int


class Sale(NamedTuple):
    unit: Unit
    month: int
    day: int
    price: int
    sale_type: SaleType
    unit_count: int = 1


class Rental(NamedTuple):
    month: int
    area_sqm: int
    monthly_rent: int


class Listing(NamedTuple):
    day: int
    area_sqm: int
    asking_price: int


class ProjectRecords(NamedTuple):
    project: Project
    sales: list[Sale]
    rentals: list[Rental]
    listings: list[Listing]


class Market(NamedTuple):
    today: date
    records: list[ProjectRecords]

    def get_date(self, month: int, day: int = 1) -> date:
        """Convert a month index, which may lie outside the data, to a calendar date."""
        year, month_offset = divmod(
            self.today.year * 12 + self.today.month - 1 - MONTH_COUNT + month, 12
        )
        return date(year, month_offset + 1, day)

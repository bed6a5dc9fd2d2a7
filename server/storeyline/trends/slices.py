"""A slice of the market: an optional segment, type and tenure."""

from dataclasses import dataclass
from itertools import product
from typing import get_args

from storeyline.projects.conditions import TypeFilter, list_property_types
from storeyline.projects.models import Segment, TenureClass

# A project's segment, type and tenure class. Every project of a cell is in the same slices.
Cell = tuple[str | None, str, str | None]


@dataclass(frozen=True)
class MarketSlice:
    segment: Segment | None = None
    type: TypeFilter | None = None
    tenure: TenureClass | None = None

    @property
    def key(self) -> str:
        return "/".join(value or "all" for value in (self.segment, self.type, self.tenure))

    @property
    def official_series(self) -> str | None:
        """The OfficialIndexValue series that covers this slice, if URA publishes one."""
        if self.tenure is not None:
            return None
        if self.segment is not None:
            return self.segment if self.type == "nonLanded" else None
        return (self.type or "all") if self.type in (None, "landed", "nonLanded") else None

    def contains_cell(self, cell: Cell) -> bool:
        segment, property_type, tenure = cell
        return (
            self.segment in (None, segment)
            and (self.type is None or property_type in list_property_types(self.type))
            and self.tenure in (None, tenure)
        )


ALL_SLICES = [
    MarketSlice(segment, type_filter, tenure)
    for segment, type_filter, tenure in product(
        (None, *get_args(Segment)), (None, *get_args(TypeFilter)), (None, *get_args(TenureClass))
    )
]

"""Response bodies for places."""

from typing import Literal

from pydantic import Field

from storeyline.schemas import ApiModel

# In the order that breaks ties between equally good matches.
PlaceKind = Literal[
    "planningArea",
    "mrtStation",
    "subzone",
    "lrtStation",
    "primarySchool",
    "postalSector",
    "postalCode",
    "project",
]
STATION_KINDS: tuple[PlaceKind, ...] = ("mrtStation", "lrtStation")


class PlaceResponse(ApiModel):
    name: str
    kind: PlaceKind
    detail: str | None = Field(description="The address or surrounding area.")
    lat: float
    lng: float
    is_approximate: bool


class NearbyPlace(ApiModel):
    name: str
    distance_km: float

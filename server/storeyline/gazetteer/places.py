"""The bundled gazetteer. docs/measures.md credits its sources."""

import csv
from functools import cache
from pathlib import Path

from storeyline.gazetteer.schemas import PlaceResponse

PLACES_PATH = Path(__file__).with_name("places.csv")


@cache
def load_bundled_places() -> tuple[PlaceResponse, ...]:
    with PLACES_PATH.open(encoding="utf-8", newline="") as file:
        return tuple(
            PlaceResponse.model_validate(
                row
                | {"detail": row["detail"] or None, "is_approximate": row["kind"] == "postalSector"}
            )
            for row in csv.DictReader(file)
        )


def find_sector_centre(sector: str) -> PlaceResponse | None:
    name = f"Postal sector {sector}"
    return next((place for place in load_bundled_places() if place.name == name), None)

"""Great-circle distance in SQL.

A position is stored as a point on the unit sphere. The straight chord between two such points
orders and bounds them exactly as the great-circle distance does, with no trigonometry per row.
"""

import math

from sqlalchemy import ColumnElement, Double, func
from sqlalchemy.orm import Mapped

EARTH_RADIUS_KM = 6371.0
# Keeps a point that lies exactly on the radius inside it despite floating-point error.
RADIUS_TOLERANCE_KM = 1e-6


class Located:
    """The columns that `build_chord` reads; `build_position_columns` computes them."""

    x: Mapped[float | None]
    y: Mapped[float | None]
    z: Mapped[float | None]


def compute_unit_vector(lat: float, lng: float) -> tuple[float, float, float]:
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    return (
        math.cos(lat_radians) * math.cos(lng_radians),
        math.cos(lat_radians) * math.sin(lng_radians),
        math.sin(lat_radians),
    )


def build_position_columns(lat: float | None, lng: float | None) -> dict[str, float | None]:
    if lat is None or lng is None:
        return dict.fromkeys("xyz")
    return dict(zip("xyz", compute_unit_vector(lat, lng), strict=True))


def build_chord(model: type[Located], *, lat: float, lng: float) -> ColumnElement[float]:
    """Return the chord from the point to each row; NULL for a row with no position."""
    x, y, z = compute_unit_vector(lat, lng)
    dx, dy, dz = model.x - x, model.y - y, model.z - z
    return func.sqrt(dx * dx + dy * dy + dz * dz, type_=Double)


def convert_radius_to_chord(radius_km: float) -> float:
    return 2 * math.sin((radius_km + RADIUS_TOLERANCE_KM) / (2 * EARTH_RADIUS_KM))


def convert_chord_to_km(chord: float) -> float:
    """Return the great-circle distance, rounded to the metre."""
    return round(2 * EARTH_RADIUS_KM * math.asin(min(chord / 2, 1)), 3)

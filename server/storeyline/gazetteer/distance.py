"""Great-circle distance in SQL.

A position is stored as a point on the unit sphere. The straight chord between two such points
orders and bounds them exactly as the great-circle distance does, with no trigonometry per row.
"""

import math

from sqlalchemy import ColumnElement, Double, and_, bindparam, func
from sqlalchemy.orm import Mapped

EARTH_RADIUS_KM = 6371.0
# Keeps a point that lies exactly on the radius inside it despite floating-point error.
RADIUS_TOLERANCE_KM = 1e-6

# The bound parameters of the point to measure from; `build_position` gives their values.
X, Y, Z = (bindparam(axis, type_=Double) for axis in "xyz")


class Located:
    """The columns that `build_chord` reads; `build_position` gives their values."""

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


def build_position(lat: float | None, lng: float | None) -> dict[str, float | None]:
    if lat is None or lng is None:
        return dict.fromkeys("xyz")
    return dict(zip("xyz", compute_unit_vector(lat, lng), strict=True))


def build_chord(model: type[Located]) -> ColumnElement[float]:
    """Return the chord from the bound point to each row; NULL for a row with no position."""
    dx, dy, dz = model.x - X, model.y - Y, model.z - Z
    return func.sqrt(dx * dx + dy * dy + dz * dz, type_=Double)


def build_radius_condition(model: type[Located]) -> ColumnElement[bool]:
    """Select the rows whose chord is at most the bound parameter `max_chord`."""
    max_chord = bindparam("max_chord", type_=Double)
    # The ranges are implied by the chord, and let an index skip distant rows.
    return and_(
        model.z.between(Z - max_chord, Z + max_chord),
        model.x.between(X - max_chord, X + max_chord),
        build_chord(model) <= max_chord,
    )


def convert_radius_to_chord(radius_km: float) -> float:
    return 2 * math.sin((radius_km + RADIUS_TOLERANCE_KM) / (2 * EARTH_RADIUS_KM))


def convert_chord_to_km(chord: float) -> float:
    """Return the great-circle distance, rounded to the metre."""
    return round(2 * EARTH_RADIUS_KM * math.asin(min(chord / 2, 1)), 3)

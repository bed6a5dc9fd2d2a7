"""Locates projects that URA publishes without coordinates."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import lru_cache
from statistics import median
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.dataset.models import PostalCode
from storeyline.imports.names import normalize_name

# About 1 km. Addresses with one building name that lie further apart are different buildings.
MAX_BUILDING_SPAN_DEGREES = 0.009

Coordinates = tuple[float, float]


class Site(NamedTuple):
    """A project's name and street in URA's spelling, and its coordinates if they are known."""

    name: str
    street: str
    coordinates: Coordinates | None


class Position(NamedTuple):
    lat: float | None
    lng: float | None
    is_position_approximate: bool


def locate_sites(session: Session, sites: Sequence[Site]) -> list[Position]:
    """Fill gaps from postal codes by building name, then by street, then from other projects."""
    buildings, streets = _index_postal_codes(session, [s for s in sites if not s.coordinates])
    exact_coordinates = [
        site.coordinates or _locate_building(site, buildings.get(normalize_name(site.name), []))
        for site in sites
    ]
    neighbours = defaultdict(list)
    for site, coordinates in zip(sites, exact_coordinates, strict=True):
        if coordinates:
            neighbours[_normalize_street(site.street)].append(coordinates)

    positions = []
    for site, coordinates in zip(sites, exact_coordinates, strict=True):
        street = _normalize_street(site.street)
        if coordinates:
            positions.append(Position(*coordinates, False))
        elif points := streets.get(street) or neighbours.get(street):
            positions.append(Position(*_compute_centre(points), True))
        else:
            positions.append(Position(None, None, False))
    return positions


@lru_cache(maxsize=1 << 14)
def _normalize_street(street: str) -> str:
    """Normalize the first street of "A ROAD/B LANE". OneMap spells "ST." as "SAINT"."""
    first_street = street.upper().replace("\\", "/").partition("/")[0]
    return normalize_name(first_street.replace("SAINT ", "ST "))


def _index_postal_codes(
    session: Session, sites: Sequence[Site]
) -> tuple[dict[str, list[Site]], dict[str, list[Coordinates]]]:
    """Group the postal codes by building name and by street, unless no site needs them."""
    buildings: dict[str, list[Site]] = defaultdict(list)
    streets: dict[str, list[Coordinates]] = defaultdict(list)
    if sites:
        query = select(PostalCode.building, PostalCode.street, PostalCode.lat, PostalCode.lng)
        for building, street, lat, lng in session.connection().execute(query).all():
            streets[_normalize_street(street)].append((lat, lng))
            if building:
                buildings[normalize_name(building)].append(Site(building, street, (lat, lng)))
    return buildings, streets


def _locate_building(site: Site, addresses: Sequence[Site]) -> Coordinates | None:
    street = _normalize_street(site.street)
    on_street = [address for address in addresses if _normalize_street(address.street) == street]
    points = [address.coordinates for address in on_street or addresses if address.coordinates]
    if not points:
        return None
    span = max(max(axis) - min(axis) for axis in zip(*points, strict=True))
    return _compute_centre(points) if on_street or span <= MAX_BUILDING_SPAN_DEGREES else None


def _compute_centre(points: Iterable[Coordinates]) -> Coordinates:
    lats, lngs = zip(*points, strict=True)
    return round(median(lats), 6), round(median(lngs), 6)

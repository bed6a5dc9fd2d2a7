"""Finds places and projects by name or postal code."""

import re
from collections.abc import Collection
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from storeyline.dataset.models import PostalCode
from storeyline.gazetteer.distance import build_chord, convert_chord_to_km, convert_radius_to_chord
from storeyline.gazetteer.districts import DISTRICT_BY_SECTOR
from storeyline.gazetteer.matching import MAX_RESULT_COUNT, TYPO_TIER, build_text_match
from storeyline.gazetteer.models import Place, ProjectSearchEntry
from storeyline.gazetteer.places import find_sector_centre
from storeyline.gazetteer.schemas import NearbyPlace, PlaceKind, PlaceResponse
from storeyline.imports.names import format_title
from storeyline.projects.models import Project
from storeyline.projects.responses import build_project_response
from storeyline.projects.schemas import ProjectResponse
from storeyline.schemas import ItemList

POSTAL_PATTERN = re.compile(r"(?:s|singapore)?\s*([0-9]{2}|[0-9]{6})", re.IGNORECASE)
SECTOR_LENGTH = 2


def parse_postal_digits(text: str) -> str | None:
    """Return the digits of a two-digit sector or six-digit code, as in "14" or "S148960"."""
    match = POSTAL_PATTERN.fullmatch(text.strip())
    return match[1] if match else None


def locate_postal_digits(session: Session, digits: str) -> PlaceResponse | None:
    """Return a code's imported position, else the centre of its sector."""
    centre = find_sector_centre(digits[:SECTOR_LENGTH])
    if len(digits) == SECTOR_LENGTH:
        return centre
    if address := session.get(PostalCode, digits):
        return PlaceResponse(
            name=digits,
            kind="postalCode",
            detail=format_title(f"{address.block} {address.street}"),
            lat=address.lat,
            lng=address.lng,
            is_approximate=False,
        )
    return centre.model_copy(update={"name": digits, "kind": "postalCode"}) if centre else None


def search_places(session: Session, *, text: str) -> ItemList[PlaceResponse]:
    digits = parse_postal_digits(text)
    if digits and (place := locate_postal_digits(session, digits)):
        return ItemList(items=[place], total_count=1)
    match = build_text_match(Place, text)
    if match is None:
        return ItemList(items=[], total_count=0)
    rows = session.execute(
        select(Place, func.count().over())
        .where(match.condition)
        .order_by(match.tier == TYPO_TIER, Place.kind == "project", match.tier, Place.id)
        .limit(MAX_RESULT_COUNT)
    ).all()
    return ItemList(
        items=[PlaceResponse.model_validate(place) for place, _ in rows],
        total_count=rows[0][1] if rows else 0,
    )


def list_matching_projects(
    session: Session,
    *,
    condition: ColumnElement[bool],
    sort_key: ColumnElement[Any],
    as_of_month: date | None,
) -> ItemList[ProjectResponse]:
    matches = (
        select(
            ProjectSearchEntry.project_id,
            ProjectSearchEntry.volume_rank,
            sort_key.label("sort_key"),
            func.count().over().label("total_count"),
        )
        .where(condition)
        .order_by("sort_key", ProjectSearchEntry.volume_rank)
        .limit(MAX_RESULT_COUNT)
        .subquery()
    )
    rows = session.execute(
        select(Project, matches.c.total_count)
        .join(matches, matches.c.project_id == Project.id)
        .order_by(matches.c.sort_key, matches.c.volume_rank)
    ).all()
    return ItemList(
        items=[build_project_response(project, as_of_month=as_of_month) for project, _ in rows],
        total_count=rows[0].total_count if rows else 0,
    )


def search_projects(
    session: Session, *, text: str, as_of_month: date | None
) -> ItemList[ProjectResponse]:
    digits = parse_postal_digits(text)
    if digits and (place := locate_postal_digits(session, digits)):
        return list_matching_projects(
            session,
            condition=ProjectSearchEntry.district == DISTRICT_BY_SECTOR[digits]
            if len(digits) == SECTOR_LENGTH
            else ProjectSearchEntry.x.is_not(None),
            sort_key=build_chord(ProjectSearchEntry, lat=place.lat, lng=place.lng),
            as_of_month=as_of_month,
        )
    match = build_text_match(ProjectSearchEntry, text)
    if match is None:
        return ItemList(items=[], total_count=0)
    return list_matching_projects(
        session, condition=match.condition, sort_key=match.tier, as_of_month=as_of_month
    )


def list_nearest_places(
    session: Session,
    *,
    lat: float,
    lng: float,
    kinds: Collection[PlaceKind],
    radius_km: float | None = None,
    max_count: int | None = None,
) -> list[NearbyPlace]:
    chord = build_chord(Place, lat=lat, lng=lng)
    query = select(Place.name, chord).where(Place.kind.in_(kinds)).order_by(chord, Place.id)
    if radius_km is not None:
        query = query.where(chord <= convert_radius_to_chord(radius_km))
    return [
        NearbyPlace(name=name, distance_km=convert_chord_to_km(place_chord))
        for name, place_chord in session.execute(query.limit(max_count))
    ]

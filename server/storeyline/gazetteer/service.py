"""Finds places and projects by name or postal code."""

import re
from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.orm import Session

from storeyline.dataset.models import PostalCode
from storeyline.gazetteer.distance import build_chord, build_position
from storeyline.gazetteer.districts import DISTRICT_BY_SECTOR
from storeyline.gazetteer.matching import (
    MAX_RESULT_COUNT,
    TYPO_TIER,
    build_text_match,
    build_text_parameters,
)
from storeyline.gazetteer.models import Place, ProjectSearchEntry
from storeyline.gazetteer.places import find_sector_centre
from storeyline.gazetteer.schemas import PlaceResponse
from storeyline.imports.names import format_title
from storeyline.metrics.models import MetricsDocument
from storeyline.metrics.periods import Period
from storeyline.projects.schemas import ProjectResponse
from storeyline.schemas import ItemList

POSTAL_PATTERN = re.compile(r"(?:s|singapore)?\s*([0-9]{2}|[0-9]{6})", re.IGNORECASE)
SECTOR_LENGTH = 2


def build_project_query(
    condition: ColumnElement[bool], sort_key: ColumnElement[Any]
) -> Select[str, int]:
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
    return (
        select(MetricsDocument.project_json, matches.c.total_count)
        .join(matches, matches.c.project_id == MetricsDocument.project_id)
        .where(MetricsDocument.period_months == Period.ONE_YEAR)
        .order_by(matches.c.sort_key, matches.c.volume_rank)
    )


# Built once, since building a statement takes longer than running these.
PROJECTS_BY_TEXT = build_project_query(*build_text_match(ProjectSearchEntry))
PROJECTS_BY_DISTRICT = build_project_query(
    ProjectSearchEntry.district == bindparam("district"), build_chord(ProjectSearchEntry)
)
PROJECTS_BY_DISTANCE = build_project_query(
    ProjectSearchEntry.x.is_not(None), build_chord(ProjectSearchEntry)
)
PLACE_MATCH = build_text_match(Place)
PLACES_BY_TEXT = (
    select(Place, func.count().over())
    .where(PLACE_MATCH.condition)
    .order_by(PLACE_MATCH.tier == TYPO_TIER, Place.kind == "project", PLACE_MATCH.tier, Place.id)
    .limit(MAX_RESULT_COUNT)
)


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
        return ItemList[PlaceResponse](items=[place], total_count=1)
    parameters = build_text_parameters(text)
    rows = session.execute(PLACES_BY_TEXT, parameters).all() if parameters else []
    return ItemList[PlaceResponse](
        items=[PlaceResponse.model_validate(place) for place, _ in rows],
        total_count=rows[0][1] if rows else 0,
    )


def search_projects(session: Session, *, text: str) -> ItemList[ProjectResponse]:
    parameters: Mapping[str, object] | None
    digits = parse_postal_digits(text)
    place = locate_postal_digits(session, digits) if digits else None
    if place is None:
        query, parameters = PROJECTS_BY_TEXT, build_text_parameters(text)
    elif digits in DISTRICT_BY_SECTOR:
        query = PROJECTS_BY_DISTRICT
        parameters = build_position(place.lat, place.lng) | {"district": DISTRICT_BY_SECTOR[digits]}
    else:
        query, parameters = PROJECTS_BY_DISTANCE, build_position(place.lat, place.lng)
    rows = session.execute(query, parameters).all() if parameters else []
    return ItemList[ProjectResponse](
        items=[ProjectResponse.model_validate_json(project_json) for project_json, _ in rows],
        total_count=rows[0][1] if rows else 0,
    )

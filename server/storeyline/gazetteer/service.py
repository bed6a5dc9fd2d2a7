"""Finds places and projects by name or postal code."""

import re
from collections.abc import Iterator, Mapping
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, func, select
from sqlalchemy.orm import Session

from storeyline.dataset.models import PostalCode
from storeyline.gazetteer.distance import (
    build_chord,
    build_position,
    build_radius_condition,
    convert_radius_to_chord,
)
from storeyline.gazetteer.districts import DISTRICT_BY_SECTOR, DISTRICTS
from storeyline.gazetteer.matching import (
    MAX_RESULT_COUNT,
    TYPO_TIER,
    build_text_match,
    build_text_parameters,
)
from storeyline.gazetteer.models import Place, ProjectSearchEntry
from storeyline.gazetteer.places import find_sector_centre
from storeyline.gazetteer.schemas import STATION_KINDS, PlaceResponse
from storeyline.imports.names import format_title
from storeyline.metrics.models import MetricsDocument
from storeyline.metrics.periods import Period
from storeyline.projects.schemas import ProjectResponse
from storeyline.schemas import ItemList

POSTAL_PATTERN = re.compile(r"(?:s|singapore)?\s*([0-9]{2,6})", re.IGNORECASE)
DISTRICT_PATTERN = re.compile(r"(?:d|district)\s*([0-9]{1,2})", re.IGNORECASE)
SECTOR_LENGTH = 2
POSTAL_CODE_LENGTH = 6
PLACE_RADIUS_KM = 1


def build_project_query(
    condition: ColumnElement[bool], sort_key: SQLColumnExpression[Any]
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
IS_IN_DISTRICT = ProjectSearchEntry.district == bindparam("district")
DISTRICT_PROJECTS_BY_VOLUME = build_project_query(IS_IN_DISTRICT, ProjectSearchEntry.volume_rank)
DISTRICT_PROJECTS_BY_DISTANCE = build_project_query(IS_IN_DISTRICT, build_chord(ProjectSearchEntry))
PROJECTS_BY_DISTANCE = build_project_query(
    ProjectSearchEntry.x.is_not(None), build_chord(ProjectSearchEntry)
)
PROJECTS_IN_RADIUS_BY_VOLUME = build_project_query(
    build_radius_condition(ProjectSearchEntry), ProjectSearchEntry.volume_rank
)
PLACE_MATCH = build_text_match(Place)
PLACES_BY_TEXT = (
    select(Place, func.count().over().label("total_count"))
    .where(PLACE_MATCH.condition)
    .order_by(PLACE_MATCH.tier == TYPO_TIER, Place.kind == "project", PLACE_MATCH.tier, Place.id)
    .limit(MAX_RESULT_COUNT)
)


def parse_postal_digits(text: str) -> str:
    """Return the digits of a sector, a code or a code's start, as in "14" or "S148960", or ""."""
    match = POSTAL_PATTERN.fullmatch(text.strip())
    return match[1] if match else ""


def parse_district(text: str) -> int | None:
    """Return the district of a text such as "D9" or "district 10"."""
    match = DISTRICT_PATTERN.fullmatch(text.strip())
    return int(match[1]) if match and int(match[1]) in DISTRICTS else None


def locate_postal_digits(session: Session, digits: str) -> PlaceResponse | None:
    """Return a code's imported position, else the centre of its sector."""
    centre = find_sector_centre(digits[:SECTOR_LENGTH])
    if len(digits) < POSTAL_CODE_LENGTH:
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


def is_incomplete_code(digits: str) -> bool:
    """Three to five digits can also be a name, such as "283 Studio", which then comes first."""
    return SECTOR_LENGTH < len(digits) < POSTAL_CODE_LENGTH


def find_places_by_name(session: Session, text: str) -> ItemList[PlaceResponse]:
    parameters = build_text_parameters(text)
    rows = session.connection().execute(PLACES_BY_TEXT, parameters).all() if parameters else []
    return ItemList[PlaceResponse](
        items=[PlaceResponse.model_validate(row._asdict()) for row in rows],
        total_count=rows[0].total_count if rows else 0,
    )


def search_places(session: Session, *, text: str) -> ItemList[PlaceResponse]:
    digits = parse_postal_digits(text)
    place = locate_postal_digits(session, digits) if digits else None
    if place is None or is_incomplete_code(digits):
        places = find_places_by_name(session, text)
        if place is None or places.items:
            return places
    return ItemList[PlaceResponse](items=[place], total_count=1)


def iterate_project_queries(
    session: Session, text: str
) -> Iterator[tuple[Select[str, int], Mapping[str, object]]]:
    """Yield a query and its parameters for each way to read `text`, the likeliest first."""
    if district := parse_district(text):
        yield DISTRICT_PROJECTS_BY_VOLUME, {"district": district}
    digits = parse_postal_digits(text)
    place = locate_postal_digits(session, digits) if digits else None
    if (place is None or is_incomplete_code(digits)) and (
        parameters := build_text_parameters(text)
    ):
        yield PROJECTS_BY_TEXT, parameters
    if place is None:
        if places := find_places_by_name(session, text).items:
            # A planning area's centroid can be far from the town of that name; its station is not.
            named_place = next((item for item in places if item.kind in STATION_KINDS), places[0])
            circle = build_position(named_place.lat, named_place.lng)
            circle["max_chord"] = convert_radius_to_chord(PLACE_RADIUS_KM)
            yield PROJECTS_IN_RADIUS_BY_VOLUME, circle
    elif len(digits) == POSTAL_CODE_LENGTH:
        yield PROJECTS_BY_DISTANCE, build_position(place.lat, place.lng)
    else:
        district = DISTRICT_BY_SECTOR[digits[:SECTOR_LENGTH]]
        position = build_position(place.lat, place.lng)
        yield DISTRICT_PROJECTS_BY_DISTANCE, {**position, "district": district}


def search_projects(session: Session, *, text: str) -> ItemList[ProjectResponse]:
    """Return the projects of the first reading of `text` that finds any."""
    for query, parameters in iterate_project_queries(session, text):
        if rows := session.connection().execute(query, parameters).all():
            items = [ProjectResponse.model_validate_json(project_json) for project_json, _ in rows]
            return ItemList[ProjectResponse](items=items, total_count=rows[0].total_count)
    return ItemList[ProjectResponse](items=[], total_count=0)

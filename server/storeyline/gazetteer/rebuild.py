"""Rebuilds the tables behind project and place search."""

from collections.abc import Sequence
from typing import get_args

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from storeyline.gazetteer.distance import build_position
from storeyline.gazetteer.matching import build_search_columns
from storeyline.gazetteer.models import Place, ProjectSearchEntry
from storeyline.gazetteer.places import load_bundled_places
from storeyline.gazetteer.schemas import STATION_KINDS, PlaceKind, PlaceResponse
from storeyline.metrics.models import ProjectMetrics
from storeyline.metrics.periods import Period
from storeyline.metrics.storage import replace_rows
from storeyline.projects.models import Project


def list_places(projects: Sequence[Project]) -> list[PlaceResponse]:
    project_places = [
        PlaceResponse(
            name=project.name,
            kind="project",
            detail=project.street,
            lat=project.lat,
            lng=project.lng,
            is_approximate=project.is_position_approximate,
        )
        for project in projects
        if project.lat is not None and project.lng is not None
    ]
    kinds = get_args(PlaceKind)
    return sorted(
        [*load_bundled_places(), *project_places],
        key=lambda place: (kinds.index(place.kind), len(place.name), place.name),
    )


def get_extra_search_text(place: PlaceResponse) -> str:
    """A project is also found by its street, and a station by the word "station"."""
    if place.kind == "project":
        return place.detail or ""
    return "station" if place.kind in STATION_KINDS else ""


def rebuild_search_tables(session: Session, *, projects: Sequence[Project]) -> None:
    """Run after the metrics are rebuilt, since volume breaks ties between matches."""
    volume_ranks = dict(
        session.execute(
            select(ProjectMetrics.project_id, ProjectMetrics.volume_rank).where(
                ProjectMetrics.period_months == Period.ONE_YEAR
            )
        ).all()
    )
    entry_rows = (
        {
            "project_id": project.id,
            "volume_rank": volume_ranks[project.id],
            "district": project.district,
            **build_search_columns(project.name, project.street),
            **build_position(project.lat, project.lng),
        }
        for project in projects
    )
    replace_rows(session, ProjectSearchEntry, entry_rows)
    place_rows = (
        {
            "id": index,
            **place.model_dump(),
            **build_search_columns(place.name, get_extra_search_text(place)),
            **build_position(place.lat, place.lng),
        }
        for index, place in enumerate(list_places(projects))
    )
    replace_rows(session, Place, place_rows)
    # Until the next vacuum, every search would otherwise read the new entries one by one.
    for index_name in ("ix_project_search_entries_terms", "ix_places_terms"):
        session.execute(select(func.gin_clean_pending_list(index_name)))

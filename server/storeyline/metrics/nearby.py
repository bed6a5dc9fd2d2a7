"""The stations, primary schools and comparable projects around a project."""

from collections.abc import Mapping

from sqlalchemy import Select, any_, bindparam, select
from sqlalchemy.orm import Session

from storeyline.gazetteer.distance import (
    build_chord,
    build_position,
    build_radius_condition,
    convert_chord_to_km,
    convert_radius_to_chord,
)
from storeyline.gazetteer.models import Place
from storeyline.gazetteer.schemas import STATION_KINDS, NearbyPlace
from storeyline.metrics.models import MetricsDocument, ProjectMetrics
from storeyline.metrics.periods import Period
from storeyline.metrics.schemas import ComparableProject, NearbyResponse, ProjectMetricsResponse
from storeyline.projects.conditions import get_type_group, list_property_types
from storeyline.projects.models import Project
from storeyline.projects.schemas import ProjectResponse

NEARBY_RADIUS_KM = 2
STATION_COUNT = 3
COMPARABLE_COUNT = 6

PLACES_QUERY = select(Place.name, build_chord(Place).label("chord")).order_by("chord", Place.id)
STATIONS_QUERY = PLACES_QUERY.where(Place.kind.in_(STATION_KINDS)).limit(STATION_COUNT)
SCHOOLS_QUERY = PLACES_QUERY.where(Place.kind == "primarySchool", build_radius_condition(Place))

# The nearest traded projects of the same kind, preferring the same tenure class.
COMPARABLES = (
    select(ProjectMetrics.project_id, build_chord(ProjectMetrics).label("chord"))
    .where(
        ProjectMetrics.period_months == Period.ONE_YEAR,
        ProjectMetrics.project_id != bindparam("project_id"),
        ProjectMetrics.median_psf.is_not(None),
        ProjectMetrics.area_basis == bindparam("area_basis"),
        ProjectMetrics.type == any_(bindparam("types")),
        build_radius_condition(ProjectMetrics),
    )
    .order_by(
        ProjectMetrics.tenure_class.is_distinct_from(bindparam("tenure_class")),
        "chord",
        ProjectMetrics.volume_rank,
    )
    .limit(COMPARABLE_COUNT)
    .subquery()
)
COMPARABLES_QUERY = (
    select(MetricsDocument.project_json, MetricsDocument.metrics_json, COMPARABLES.c.chord)
    .join(COMPARABLES, COMPARABLES.c.project_id == MetricsDocument.project_id)
    .where(MetricsDocument.period_months == Period.ONE_YEAR)
    .order_by(COMPARABLES.c.chord, MetricsDocument.project_id)
)


def list_places(
    session: Session, query: Select[str, float], parameters: Mapping[str, object]
) -> list[NearbyPlace]:
    return [
        NearbyPlace(name=name, distance_km=convert_chord_to_km(chord))
        for name, chord in session.connection().execute(query, parameters)
    ]


def build_nearby(session: Session, *, project: Project) -> NearbyResponse:
    if project.lat is None or project.lng is None:
        return NearbyResponse(stations=[], schools=[], comparables=[])
    parameters = {
        **build_position(project.lat, project.lng),
        "max_chord": convert_radius_to_chord(NEARBY_RADIUS_KM),
        "project_id": project.id,
        "area_basis": project.area_basis,
        "types": list(list_property_types(get_type_group(project.type))),
        "tenure_class": project.tenure_class,
    }
    return NearbyResponse(
        stations=list_places(session, STATIONS_QUERY, parameters),
        schools=list_places(session, SCHOOLS_QUERY, parameters),
        comparables=[
            ComparableProject(
                project=ProjectResponse.model_validate_json(project_json),
                metrics=ProjectMetricsResponse.model_validate_json(metrics_json),
                distance_km=convert_chord_to_km(chord),
            )
            for project_json, metrics_json, chord in session.connection().execute(
                COMPARABLES_QUERY, parameters
            )
        ],
    )

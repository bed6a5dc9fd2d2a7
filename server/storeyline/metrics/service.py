"""Reads the stored measures."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.errors import NotFoundError
from storeyline.gazetteer.distance import build_chord, convert_chord_to_km, convert_radius_to_chord
from storeyline.gazetteer.service import list_nearest_places
from storeyline.metrics.models import MetricsDocument, ProjectMetrics, QuarterlyPrice
from storeyline.metrics.periods import Period
from storeyline.metrics.schemas import (
    ComparableProject,
    NearbyResponse,
    ProjectMetricsResponse,
    QuarterlyPsf,
)
from storeyline.projects.conditions import build_project_conditions, get_type_group
from storeyline.projects.models import Project
from storeyline.projects.schemas import ProjectResponse

NEARBY_RADIUS_KM = 2
STATION_COUNT = 3
COMPARABLE_COUNT = 6


def get_metrics(session: Session, *, project_id: str, period: Period) -> ProjectMetricsResponse:
    document = session.get(MetricsDocument, (period, project_id))
    if document is None:
        raise NotFoundError(f"No measures are stored for the project {project_id!r}")
    return ProjectMetricsResponse.model_validate_json(document.metrics_json)


def load_quarterly_psf(
    session: Session, *, project_ids: Collection[str]
) -> defaultdict[str, list[QuarterlyPsf]]:
    """Map each project's id to its series, oldest quarter first."""
    rows = session.execute(
        select(
            QuarterlyPrice.project_id,
            QuarterlyPrice.quarter,
            QuarterlyPrice.median_psf,
            QuarterlyPrice.sale_count,
        )
        .where(QuarterlyPrice.project_id.in_(project_ids))
        .order_by(QuarterlyPrice.quarter)
    ).all()
    series = defaultdict(list)
    for project_id, quarter, median_psf, sale_count in rows:
        series[project_id].append(
            QuarterlyPsf(quarter=quarter, median_psf=median_psf, sale_count=sale_count)
        )
    return series


def list_comparables(
    session: Session, *, project: Project, lat: float, lng: float
) -> list[ComparableProject]:
    """Return the nearest traded projects of the same kind, preferring the same tenure class."""
    chord = build_chord(ProjectMetrics, lat=lat, lng=lng)
    rows = session.execute(
        select(MetricsDocument.project_json, MetricsDocument.metrics_json, chord)
        .join(ProjectMetrics, ProjectMetrics.project_id == MetricsDocument.project_id)
        .where(
            MetricsDocument.period_months == Period.ONE_YEAR,
            ProjectMetrics.period_months == Period.ONE_YEAR,
            ProjectMetrics.project_id != project.id,
            ProjectMetrics.median_psf.is_not(None),
            ProjectMetrics.area_basis == project.area_basis,
            *build_project_conditions(ProjectMetrics, type_filter=get_type_group(project.type)),
            chord <= convert_radius_to_chord(NEARBY_RADIUS_KM),
        )
        .order_by(
            ProjectMetrics.tenure_class.is_distinct_from(project.tenure_class),
            chord,
            ProjectMetrics.volume_rank,
        )
        .limit(COMPARABLE_COUNT)
    )
    comparables = [
        ComparableProject(
            project=ProjectResponse.model_validate_json(project_json),
            metrics=ProjectMetricsResponse.model_validate_json(metrics_json),
            distance_km=convert_chord_to_km(project_chord),
        )
        for project_json, metrics_json, project_chord in rows
    ]
    return sorted(comparables, key=lambda comparable: comparable.distance_km)


def build_nearby(session: Session, *, project: Project) -> NearbyResponse:
    lat, lng = project.lat, project.lng
    if lat is None or lng is None:
        return NearbyResponse(stations=[], schools=[], comparables=[])
    return NearbyResponse(
        stations=list_nearest_places(
            session, lat=lat, lng=lng, kinds=["mrtStation", "lrtStation"], max_count=STATION_COUNT
        ),
        schools=list_nearest_places(
            session, lat=lat, lng=lng, kinds=["primarySchool"], radius_km=NEARBY_RADIUS_KM
        ),
        comparables=list_comparables(session, project=project, lat=lat, lng=lng),
    )

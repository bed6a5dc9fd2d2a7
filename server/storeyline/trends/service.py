"""Stores and reads market trends."""

from dataclasses import asdict
from datetime import date
from typing import Any, cast

from sqlalchemy import Row, delete, insert, select
from sqlalchemy.orm import Session

from storeyline.metrics.periods import parse_quarter
from storeyline.projects.conditions import build_project_conditions
from storeyline.projects.models import Project
from storeyline.projects.responses import compute_remaining_lease_years
from storeyline.trends.blas import limit_blas_threads
from storeyline.trends.models import ProjectVolume, TrendPoint
from storeyline.trends.rebuild import compute_trend_points, insert_project_volumes
from storeyline.trends.schemas import DrillProject, DrillResponse, TrendPointResponse, TrendResponse
from storeyline.trends.slices import MarketSlice

QUARTERS_PER_YEAR = 4

DRILL_COLUMN_NAMES = [name for name in DrillProject.model_fields if hasattr(Project, name)]


@limit_blas_threads()
def rebuild_trends(session: Session) -> None:
    """Replace the project volumes and the trend points of every slice."""
    session.execute(delete(ProjectVolume))
    insert_project_volumes(session)
    session.execute(delete(TrendPoint))
    if rows := list(compute_trend_points(session)):
        session.execute(insert(TrendPoint).execution_options(render_nulls=True), rows)


def round_index(value: float | None) -> float | None:
    return None if value is None else round(value, 2)


def compute_year_change_pct(values: list[float | None]) -> float | None:
    """Compare the last of the quarterly `values` with the one a year before it."""
    if len(values) <= QUARTERS_PER_YEAR:
        return None
    earlier, latest = values[-1 - QUARTERS_PER_YEAR], values[-1]
    return None if earlier is None or latest is None else round((latest / earlier - 1) * 100, 2)


def get_trend(session: Session, *, market_slice: MarketSlice) -> TrendResponse:
    points = session.scalars(
        select(TrendPoint)
        .where(TrendPoint.slice_key == market_slice.key)
        .order_by(TrendPoint.quarter)
    ).all()
    complete_points = [point for point in points if not point.is_partial]
    slice_fields = asdict(market_slice)
    return TrendResponse(
        **slice_fields,
        items=[
            TrendPointResponse(
                **slice_fields,
                quarter=point.quarter,
                index_value=round_index(point.index_value),
                volume=point.volume,
                is_partial=point.is_partial,
                official_index_value=round_index(point.official_index_value),
            )
            for point in points
        ],
        total_count=len(points),
        base_quarter=next((point.quarter for point in points if point.is_base), None),
        latest_quarter=complete_points[-1].quarter if complete_points else None,
        year_change_pct=compute_year_change_pct([point.index_value for point in complete_points]),
        official_year_change_pct=compute_year_change_pct(
            [point.official_index_value for point in complete_points]
        ),
    )


def build_drill_item(row: Row[*tuple[Any, ...]], *, as_of_month: date | None) -> dict[str, Any]:
    """`row` holds the DRILL_COLUMN_NAMES columns of Project, then the volume."""
    *values, volume = row
    project = dict(zip(DRILL_COLUMN_NAMES, values, strict=True))
    project["remaining_lease_years"] = compute_remaining_lease_years(
        cast(Project, row), as_of_month
    )
    return {"project": project, "volume": volume}


def list_quarter_projects(
    session: Session, *, market_slice: MarketSlice, quarter: str, as_of_month: date | None
) -> DrillResponse:
    """List the projects of `market_slice` with sales in `quarter`, most sales first."""
    conditions = build_project_conditions(
        segment=market_slice.segment, type_filter=market_slice.type, tenure=market_slice.tenure
    )
    # Plain rows, since loading Project objects would take most of the request's time.
    rows = session.execute(
        select(*(getattr(Project, name) for name in DRILL_COLUMN_NAMES), ProjectVolume.volume)
        .join_from(Project, ProjectVolume, Project.id == ProjectVolume.project_id)
        .where(ProjectVolume.quarter_start == parse_quarter(quarter), *conditions)
        .order_by(ProjectVolume.volume.desc(), Project.name, Project.id)
    ).all()
    items = [build_drill_item(row, as_of_month=as_of_month) for row in rows]
    total_volume = sum(item["volume"] for item in items)
    return DrillResponse.model_validate(
        {"items": items, "total_count": len(items), "total_volume": total_volume}
    )

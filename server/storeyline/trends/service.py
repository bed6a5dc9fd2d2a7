"""Stores and reads market trends."""

from dataclasses import asdict
from datetime import date

from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from storeyline.metrics.periods import add_months, parse_quarter
from storeyline.projects.conditions import build_project_conditions
from storeyline.projects.models import Project, Transaction
from storeyline.projects.responses import build_project_response
from storeyline.trends.blas import limit_blas_threads
from storeyline.trends.models import TrendPoint
from storeyline.trends.rebuild import compute_trend_points
from storeyline.trends.schemas import DrillResponse, DrillRow, TrendPointResponse, TrendResponse
from storeyline.trends.slices import MarketSlice

QUARTERS_PER_YEAR = 4


@limit_blas_threads()
def rebuild_trends(session: Session) -> None:
    """Replace the trend points of every slice."""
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


def list_quarter_projects(
    session: Session, *, market_slice: MarketSlice, quarter: str, as_of_month: date | None
) -> DrillResponse:
    """List the projects of `market_slice` with sales in `quarter`, most sales first."""
    first_month = parse_quarter(quarter)
    volumes = (
        select(Transaction.project_id, func.count().label("volume"))
        .where(Transaction.month.between(first_month, add_months(first_month, 2)))
        .group_by(Transaction.project_id)
        .subquery()
    )
    conditions = build_project_conditions(
        segment=market_slice.segment, type_filter=market_slice.type, tenure=market_slice.tenure
    )
    rows = session.execute(
        select(Project, volumes.c.volume)
        .join(volumes, volumes.c.project_id == Project.id)
        .where(*conditions)
        .order_by(volumes.c.volume.desc(), Project.name, Project.id)
    )
    items = [
        DrillRow(project=build_project_response(project, as_of_month=as_of_month), volume=volume)
        for project, volume in rows
    ]
    return DrillResponse(
        items=items, total_count=len(items), total_volume=sum(item.volume for item in items)
    )

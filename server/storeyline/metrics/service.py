"""Reads the stored measures."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from storeyline.errors import NotFoundError
from storeyline.metrics.models import MetricsDocument, QuarterlyPrice
from storeyline.metrics.periods import Period
from storeyline.metrics.schemas import ProjectMetricsResponse, QuarterlyPsf

METRICS_QUERY = select(MetricsDocument.metrics_json).where(
    MetricsDocument.period_months == bindparam("period"),
    MetricsDocument.project_id == bindparam("project_id"),
)
QUARTERLY_PSF_QUERY = (
    select(
        QuarterlyPrice.project_id,
        QuarterlyPrice.quarter,
        QuarterlyPrice.median_psf,
        QuarterlyPrice.sale_count,
    )
    .where(QuarterlyPrice.project_id == any_(bindparam("project_ids")))
    .order_by(QuarterlyPrice.quarter)
)


def get_metrics(session: Session, *, project_id: str, period: Period) -> ProjectMetricsResponse:
    metrics_json = session.scalar(METRICS_QUERY, {"period": period, "project_id": project_id})
    if metrics_json is None:
        raise NotFoundError(f"No measures are stored for the project {project_id!r}")
    return ProjectMetricsResponse.model_validate_json(metrics_json)


def load_quarterly_psf(
    session: Session, *, project_ids: Collection[str]
) -> defaultdict[str, list[QuarterlyPsf]]:
    """Map each project's id to its series, oldest quarter first."""
    parameters = {"project_ids": list(project_ids)}
    rows = session.connection().execute(QUARTERLY_PSF_QUERY, parameters).all()
    series = defaultdict(list)
    for project_id, quarter, median_psf, sale_count in rows:
        series[project_id].append(
            QuarterlyPsf(quarter=quarter, median_psf=median_psf, sale_count=sale_count)
        )
    return series

"""Puts the projects of a portfolio side by side."""

from datetime import date

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from storeyline.errors import InvalidParameterError
from storeyline.metrics.models import MetricsDocument
from storeyline.metrics.periods import Period, format_period_bounds
from storeyline.metrics.schemas import ProjectMetricsResponse
from storeyline.metrics.service import load_quarterly_psf
from storeyline.projects.schemas import ProjectResponse
from storeyline.projects.service import resolve_project_ids
from storeyline.rankings.schemas import CompareResponse, CompareRow

MAX_PROJECT_COUNT = 20

DOCUMENTS_QUERY = select(
    MetricsDocument.project_id, MetricsDocument.project_json, MetricsDocument.metrics_json
).where(
    MetricsDocument.period_months == bindparam("period"),
    MetricsDocument.project_id == any_(bindparam("project_ids")),
)


def parse_project_ids(text: str) -> list[str]:
    """Return the distinct ids of a comma-separated list, in order."""
    project_ids = list(dict.fromkeys(filter(None, map(str.strip, text.split(",")))))
    if len(project_ids) > MAX_PROJECT_COUNT:
        raise InvalidParameterError(
            f"projectIds: the limit is {MAX_PROJECT_COUNT} ids, got {len(project_ids)}"
        )
    return project_ids


def compare_projects(
    session: Session, *, project_ids: list[str], period: Period, as_of_month: date | None
) -> CompareResponse:
    resolved_ids = resolve_project_ids(session, project_ids=project_ids)
    rows = session.execute(
        DOCUMENTS_QUERY, {"period": period, "project_ids": list(resolved_ids.values())}
    )
    documents = {row.project_id: row for row in rows}
    quarterly_psf = load_quarterly_psf(session, project_ids=documents.keys())
    items = []
    unavailable_ids = []
    for requested_id in project_ids:
        document = documents.get(resolved_ids[requested_id])
        if document is None:
            unavailable_ids.append(requested_id)
            continue
        items.append(
            CompareRow(
                requested_id=requested_id,
                project=ProjectResponse.model_validate_json(document.project_json),
                metrics=ProjectMetricsResponse.model_validate_json(document.metrics_json),
                quarterly_psf=quarterly_psf[document.project_id],
            )
        )
    start_month, end_month = format_period_bounds(as_of_month, period)
    return CompareResponse(
        items=items,
        total_count=len(items),
        period_months=period,
        start_month=start_month,
        end_month=end_month,
        unavailable_project_ids=unavailable_ids,
    )

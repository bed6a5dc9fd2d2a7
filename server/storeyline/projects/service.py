"""Reads a project and its records."""

from collections.abc import Collection

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from storeyline.dataset.reads import JsonObject
from storeyline.errors import NotFoundError
from storeyline.metrics.periods import add_months, format_month, format_quarter, parse_quarter
from storeyline.projects.models import Project, ProjectRedirect, RentalContract, Transaction
from storeyline.projects.responses import TransactionRow, build_transaction_response
from storeyline.projects.schemas import TransactionResponse

PROJECT_QUERY = select(Project).where(Project.id == bindparam("project_id"))
REDIRECTS_QUERY = select(ProjectRedirect.id, ProjectRedirect.project_id).where(
    ProjectRedirect.id == any_(bindparam("project_ids"))
)
SALES_QUERY = (
    select(*(getattr(Transaction, name) for name in TransactionRow._fields))
    .where(Transaction.project_id == bindparam("project_id"))
    .order_by(Transaction.month.desc(), Transaction.day.desc().nulls_last(), Transaction.id)
)
RENTALS_QUERY = (
    select(
        RentalContract.id,
        RentalContract.month,
        RentalContract.area_from_sqft,
        RentalContract.area_to_sqft,
        RentalContract.monthly_rent,
        RentalContract.bedrooms,
    )
    .where(RentalContract.project_id == bindparam("project_id"))
    .order_by(RentalContract.month.desc(), RentalContract.id)
)


def resolve_project_ids(session: Session, *, project_ids: Collection[str]) -> dict[str, str]:
    """Map each id to itself or, when its project was merged, to the absorbing project's id."""
    redirects = session.execute(REDIRECTS_QUERY, {"project_ids": list(project_ids)})
    return {project_id: project_id for project_id in project_ids} | dict(redirects.all())


def get_project(session: Session, *, project_id: str) -> Project:
    """Return the project with `project_id`, or the one that it was merged into."""
    project = session.scalar(PROJECT_QUERY, {"project_id": project_id})
    if project is None:
        resolved_ids = resolve_project_ids(session, project_ids=[project_id])
        project = session.scalar(PROJECT_QUERY, {"project_id": resolved_ids[project_id]})
    if project is None:
        raise NotFoundError(f"No project has the id {project_id[:100]!r}")
    return project


def list_transactions(
    session: Session, *, project: Project, quarter: str | None
) -> list[TransactionResponse]:
    query = SALES_QUERY
    if quarter is not None:
        first_month = parse_quarter(quarter)
        query = query.where(Transaction.month.between(first_month, add_months(first_month, 2)))
    sales = map(
        TransactionRow._make, session.connection().execute(query, {"project_id": project.id})
    )
    return [build_transaction_response(sale, project=project) for sale in sales]


def list_rentals(session: Session, *, project_id: str) -> list[JsonObject]:
    """Return one RentalContractResponse body per lease."""
    rows = session.connection().execute(RENTALS_QUERY, {"project_id": project_id}).all()
    return [
        {
            "id": str(rental_id),
            "projectId": project_id,
            "quarter": format_quarter(month),
            "month": format_month(month),
            "areaFromSqft": area_from_sqft,
            "areaToSqft": area_to_sqft,
            "monthlyRent": monthly_rent,
            "bedrooms": bedrooms,
        }
        for rental_id, month, area_from_sqft, area_to_sqft, monthly_rent, bedrooms in rows
    ]

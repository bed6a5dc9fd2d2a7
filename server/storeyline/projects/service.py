"""Reads a project and its records."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.errors import NotFoundError
from storeyline.metrics.periods import add_months, format_month, format_quarter, parse_quarter
from storeyline.projects.models import Project, ProjectRedirect, RentalContract, Transaction
from storeyline.projects.responses import build_transaction_response
from storeyline.projects.schemas import RentalContractResponse, TransactionResponse


def resolve_project_ids(session: Session, *, project_ids: Collection[str]) -> dict[str, str]:
    """Map each id to itself or, when its project was merged, to the absorbing project's id."""
    redirects = session.execute(
        select(ProjectRedirect.id, ProjectRedirect.project_id).where(
            ProjectRedirect.id.in_(project_ids)
        )
    )
    return {project_id: project_id for project_id in project_ids} | dict(redirects.all())


def get_project(session: Session, *, project_id: str) -> Project:
    """Return the project with `project_id`, or the one that it was merged into."""
    project = session.get(Project, project_id)
    if project is None:
        resolved_ids = resolve_project_ids(session, project_ids=[project_id])
        project = session.get(Project, resolved_ids[project_id])
    if project is None:
        raise NotFoundError(f"No project has the id {project_id[:100]!r}")
    return project


def list_transactions(
    session: Session, *, project: Project, quarter: str | None
) -> list[TransactionResponse]:
    query = (
        select(Transaction)
        .where(Transaction.project_id == project.id)
        .order_by(Transaction.month.desc(), Transaction.day.desc().nulls_last(), Transaction.id)
    )
    if quarter is not None:
        first_month = parse_quarter(quarter)
        query = query.where(Transaction.month.between(first_month, add_months(first_month, 2)))
    return [build_transaction_response(sale, project=project) for sale in session.scalars(query)]


def list_rentals(session: Session, *, project_id: str) -> list[RentalContractResponse]:
    rows = session.execute(
        select(
            RentalContract.id,
            RentalContract.month,
            RentalContract.area_from_sqft,
            RentalContract.area_to_sqft,
            RentalContract.monthly_rent,
            RentalContract.bedrooms,
        )
        .where(RentalContract.project_id == project_id)
        .order_by(RentalContract.month.desc(), RentalContract.id)
    ).all()
    return [
        RentalContractResponse(
            id=str(rental_id),
            project_id=project_id,
            quarter=format_quarter(month),
            month=format_month(month),
            area_from_sqft=area_from_sqft,
            area_to_sqft=area_to_sqft,
            monthly_rent=monthly_rent,
            bedrooms=bedrooms,
        )
        for rental_id, month, area_from_sqft, area_to_sqft, monthly_rent, bedrooms in rows
    ]

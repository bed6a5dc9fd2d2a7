"""Converts projects and sales to their response bodies."""

from datetime import date
from typing import NamedTuple

from storeyline.gazetteer.districts import DISTRICTS
from storeyline.projects.models import SQFT_PER_SQM, AreaBasis, Project, SaleType, Transaction
from storeyline.projects.schemas import ProjectResponse, TransactionResponse


class TransactionRow(NamedTuple):
    """The Transaction columns that a response needs; much cheaper to load than the ORM object."""

    id: int
    project_id: str
    month: date
    day: int | None
    area_sqm: float
    price: int
    nett_price: int | None
    psf: float
    floor_from: int | None
    floor_to: int | None
    block: str | None
    stack: str | None
    sale_type: SaleType
    unit_count: int
    area_basis: AreaBasis | None


def compute_remaining_lease_years(
    lease_years: int | None, lease_start_year: int | None, as_of_month: date | None
) -> int | None:
    if lease_years is None or lease_start_year is None or as_of_month is None:
        return None
    elapsed_years = max(as_of_month.year - lease_start_year, 0)
    return max(lease_years - elapsed_years, 0)


def build_project_response(project: Project, *, as_of_month: date | None) -> ProjectResponse:
    return ProjectResponse(
        id=project.id,
        name=project.name,
        street=project.street,
        district=project.district,
        district_name=DISTRICTS[project.district].name,
        segment=project.segment,
        type=project.type,
        area_basis=project.area_basis,
        tenure=project.tenure,
        tenure_class=project.tenure_class,
        lease_years=project.lease_years,
        lease_start_year=project.lease_start_year,
        remaining_lease_years=compute_remaining_lease_years(
            project.lease_years, project.lease_start_year, as_of_month
        ),
        completion_year=project.completion_year,
        is_completion_year_estimated=project.is_completion_year_estimated,
        units=project.units,
        floors=project.floors,
        stacks=project.stacks,
        lat=None if project.lat is None else round(project.lat, 6),
        lng=None if project.lng is None else round(project.lng, 6),
        is_position_approximate=project.is_position_approximate,
    )


def build_transaction_response(
    sale: Transaction | TransactionRow, *, project: Project
) -> TransactionResponse:
    return TransactionResponse(
        id=str(sale.id),
        project_id=sale.project_id,
        date=sale.month.replace(day=sale.day or 1),
        date_precision="day" if sale.day else "month",
        area_sqft=round(sale.area_sqm * SQFT_PER_SQM, 2),
        price=sale.price,
        nett_price=sale.nett_price,
        psf=round(sale.psf, 2),
        floor_from=sale.floor_from,
        floor_to=sale.floor_to,
        block=sale.block,
        stack=sale.stack,
        sale_type=sale.sale_type,
        unit_count=sale.unit_count,
        area_basis=sale.area_basis,
        is_priced=sale.unit_count == 1 and sale.area_basis == project.area_basis,
    )

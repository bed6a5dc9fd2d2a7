"""Merges two projects that are the same development."""

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from storeyline.imports.context import ImportContext
from storeyline.imports.matching import Comparison
from storeyline.imports.models import ProjectIdentity, RentalCoverage
from storeyline.imports.records import Rental, Sale, load_records, write_records
from storeyline.imports.rentals import get_rental_key
from storeyline.imports.sale_rows import get_sale_terms, has_unit_details
from storeyline.projects.models import Listing, ProjectRedirect, RentalContract, Transaction


def merge_projects(context: ImportContext, source: ProjectIdentity, target: ProjectIdentity) -> int:
    """Merge `source` into `target`, and return the number of duplicate records removed."""
    duplicate_count = 0
    if not context.registry.is_unsaved(source.project_id):
        duplicate_count = _move_records(context.session, source.project_id, target.project_id)
    if target.lat is None:
        target.lat, target.lng = source.lat, source.lng
    context.registry.remove_project(source)
    return duplicate_count


def _move_records(session: Session, source_id: str, target_id: str) -> int:
    sales = Comparison(
        load_records(session, Sale, Transaction.project_id == target_id),
        load_records(session, Sale, Transaction.project_id == source_id),
    )
    duplicate_sales = [
        target_sale if has_unit_details(source_sale) else source_sale
        for target_sale, source_sale in sales.take_pairs(get_sale_terms)
    ]
    write_records(session, Sale, deleted=duplicate_sales, inserted=[])

    source_rentals = load_records(session, Rental, RentalContract.project_id == source_id)
    rentals = Comparison(
        load_records(session, Rental, RentalContract.project_id == target_id),
        (rental._replace(project_id=target_id) for rental in source_rentals),
    )
    duplicate_rentals = [rental for _, rental in rentals.take_pairs(get_rental_key)]
    write_records(session, Rental, deleted=duplicate_rentals, inserted=[])

    for model in (Transaction, RentalContract, Listing, ProjectRedirect):
        session.execute(
            update(model).where(model.project_id == source_id).values(project_id=target_id)
        )
    covered_ids = func.array_replace(RentalCoverage.project_ids, source_id, target_id)
    session.execute(update(RentalCoverage).values(project_ids=covered_ids))
    session.add(ProjectRedirect(id=source_id, project_id=target_id))
    return len(duplicate_sales) + len(duplicate_rentals)

"""Loads project aliases, which rename projects and merge those stored under two names."""

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from storeyline.imports.context import ImportContext
from storeyline.imports.matching import Comparison
from storeyline.imports.models import RentalCoverage
from storeyline.imports.names import format_project_name, normalize_name
from storeyline.imports.records import Rental, Sale, load_records, write_records
from storeyline.imports.renames import inherit_position
from storeyline.imports.rentals import get_rental_key
from storeyline.imports.sale_rows import get_sale_terms, has_unit_details
from storeyline.imports.schemas import FileSummary
from storeyline.imports.tables import Table
from storeyline.projects.models import Listing, ProjectRedirect, RentalContract, Transaction


def load_aliases(context: ImportContext, table: Table, summary: FileSummary) -> None:
    registry = context.registry
    for alias_name, stated_name in table.list_rows("alias", "name"):
        name = registry.resolve_alias(stated_name)
        if normalize_name(name) == normalize_name(alias_name):
            # The row corrects a spelling or reverses an earlier alias.
            name = stated_name
        previous_name = registry.resolve_alias(alias_name)
        if previous_name == name:
            summary.already_stored_count += 1
            continue
        # An alias that points elsewhere is redirected; the project it pointed to is left alone.
        is_redirected = normalize_name(previous_name) != normalize_name(alias_name)
        source = None if is_redirected else registry.find_project(alias_name)
        target = registry.find_project(name)
        if source and target and source is not target:
            duplicate_count = _merge_projects(context.session, source.project_id, target.project_id)
            inherit_position(target, source)
            registry.remove_project(source)
            summary.removed_count += duplicate_count
            summary.notes.append(
                f"Merged {format_project_name(alias_name)} into {format_project_name(name)}, "
                f"and removed {duplicate_count:,} records that both had."
            )
        elif source:
            registry.rename_project(source, name)
        registry.add_alias(alias_name, name)
        summary.replaced_count += is_redirected
        summary.added_count += not is_redirected


def _merge_projects(session: Session, source_id: str, target_id: str) -> int:
    """Move a project's records to another, and return the number of duplicates removed."""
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

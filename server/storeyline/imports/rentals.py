"""Loads rental contracts from JSON files and e-service downloads."""

from collections.abc import Hashable
from datetime import date

from sqlalchemy import select

from storeyline.imports.context import ImportContext
from storeyline.imports.identities import assign_projects, find_incomplete_projects
from storeyline.imports.matching import ChangeSet, Comparison
from storeyline.imports.models import RentalCoverage
from storeyline.imports.records import Rental, build_records, load_records
from storeyline.imports.schemas import FileSummary
from storeyline.imports.tables import Table
from storeyline.projects.models import RentalContract

_BEDROOMS_FIELD = Rental._fields.index("bedrooms")


def get_rental_key(rental: Rental) -> Hashable:
    """The fields on which every source agrees about a contract."""
    return rental[:_BEDROOMS_FIELD]


def load_rentals_json(context: ImportContext, table: Table, summary: FileSummary) -> None:
    """Replace the contracts of the projects and months in the file."""
    comparison, project_ids, months = _compare_with_stored(context, table)
    scope_row_count = len(comparison.stored)
    changes = ChangeSet(Rental)
    changes.already_stored_count = len(comparison.take_pairs(lambda rental: rental[:-1]))
    # A revision changes the bedroom count, the rent or the area band.
    changes.replaced = [
        *comparison.take_pairs(get_rental_key),
        *comparison.take_pairs(lambda r: (r.project_id, r.month, r.area_from_sqft, r.area_to_sqft)),
        *comparison.take_pairs(lambda r: (r.project_id, r.month, r.monthly_rent)),
    ]
    changes.added = comparison.incoming
    incomplete_projects = find_incomplete_projects(context.registry, table)
    changes.removed = [r for r in comparison.stored if r.project_id not in incomplete_projects]
    if not context.options.allow_removals:
        changes.check_removals(summary.name, scope_row_count)
    changes.write_changes(context, summary)

    covered = _load_coverage(context, months)
    for month in months:
        covered_ids = covered.get(month, set())
        if not project_ids <= covered_ids:
            all_ids = sorted(project_ids | covered_ids)
            context.session.merge(RentalCoverage(month=month, project_ids=all_ids))


def load_rentals_download(context: ImportContext, table: Table, summary: FileSummary) -> None:
    """Add the contracts of a filtered download, outside what a JSON file covers."""
    comparison, _, months = _compare_with_stored(context, table)
    changes = ChangeSet(Rental)
    changes.already_stored_count = len(comparison.take_pairs(lambda rental: rental[:-1]))
    changes.already_stored_count += len(comparison.take_pairs(get_rental_key))
    covered = _load_coverage(context, months)
    changes.added = [r for r in comparison.incoming if r.project_id not in covered.get(r.month, ())]
    changes.skipped_count = len(comparison.incoming) - len(changes.added)
    if changes.skipped_count:
        summary.notes.append(
            f"Skipped {changes.skipped_count:,} unmatched rows in months that a JSON file covers."
        )
    changes.write_changes(context, summary)


def _compare_with_stored(
    context: ImportContext, table: Table
) -> tuple[Comparison[Rental], set[str], set[date]]:
    """Return the comparison, and the projects and months that it spans."""
    row_project_ids = assign_projects(context.registry, table)
    rentals = build_records(Rental, table, row_project_ids)
    project_ids, months = set(row_project_ids), set(table.columns["month"])
    stored = load_records(context.session, Rental, RentalContract.month.in_(months))
    in_scope = (rental for rental in stored if rental.project_id in project_ids)
    return Comparison(in_scope, rentals), project_ids, months


def _load_coverage(context: ImportContext, months: set[date]) -> dict[date, set[str]]:
    rows = context.session.scalars(select(RentalCoverage).where(RentalCoverage.month.in_(months)))
    return {coverage.month: set(coverage.project_ids) for coverage in rows}

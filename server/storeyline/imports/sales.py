"""Loads sales snapshots, e-service downloads and REALIS files."""

from collections.abc import Hashable, Sequence

from sqlalchemy import ColumnElement

from storeyline.imports import snapshots
from storeyline.imports.context import ImportContext
from storeyline.imports.errors import ImportFailedError
from storeyline.imports.identities import assign_projects, find_incomplete_projects
from storeyline.imports.layouts import REALIS_CSV
from storeyline.imports.matching import ChangeSet, Comparison, exceeds_removal_limit
from storeyline.imports.models import SalesSnapshot
from storeyline.imports.records import Sale, build_records, load_records, match_any
from storeyline.imports.renames import resolve_renames
from storeyline.imports.sale_rows import (
    copy_unit_details,
    drop_repeated_rows,
    get_floor_band,
    get_sale_key,
    has_unit_details,
)
from storeyline.imports.schemas import FileSummary
from storeyline.imports.snapshots import Authority, DistrictMonth
from storeyline.imports.tables import Table
from storeyline.projects.models import Transaction

_FIRST_FLOOR_FIELD = Sale._fields.index("floor_from")


def load_sales_snapshot(context: ImportContext, table: Table, summary: FileSummary) -> None:
    last_month = max(table.columns["month"])
    project_ids = assign_projects(context.registry, table, snapshot_month=last_month)
    sales = drop_repeated_rows(build_records(Sale, table, project_ids), table.entry_indexes)
    summary.repeated_count = len(project_ids) - len(sales)
    if summary.repeated_count:
        summary.notes.append(
            f"Dropped {summary.repeated_count:,} rows of entries in which every row is repeated."
        )

    snapshot = snapshots.describe_snapshot(sales)
    newer = snapshots.list_newer_snapshots(snapshot, snapshots.load_snapshots(context.session))
    is_stored = snapshots.is_snapshot_stored(context.session, snapshot)
    stored, sales = _align_with_stored(context, sales, summary, adopts_names=not newer)
    if newer:
        _check_older_snapshot(context, stored, sales, summary, snapshot=snapshot, newer=newer)
    authority = snapshots.assign_authority(snapshot, newer)
    incomplete_projects = find_incomplete_projects(context.registry, table)
    changes = _compare_snapshot(stored, sales, authority)
    changes.removed = [
        sale for sale in changes.removed if sale.project_id not in incomplete_projects
    ]
    if is_stored and not changes.added and not changes.replaced:
        # The file was imported before, so the other sales of its last month came from downloads.
        changes.removed = [sale for sale in changes.removed if sale.month != last_month]
    if not context.options.allow_removals:
        scope = [s for s in stored if authority.get((s.district, s.month)) is Authority.REPLACE]
        changes.check_removals(summary.name, len(scope))
    changes.write_changes(context, summary)
    if not is_stored:
        context.session.add(snapshot)


def load_sales_download(context: ImportContext, table: Table, summary: FileSummary) -> None:
    """Add the sales of a filtered download, outside the months that a snapshot completes."""
    sales = build_records(Sale, table, assign_projects(context.registry, table))
    stored, sales = _align_with_stored(context, sales, summary, adopts_names=False)
    changes = ChangeSet(Sale)
    comparison = Comparison(stored, sales)
    if table.layout is REALIS_CSV:
        _pair_unit_records(comparison, changes)
    else:
        changes.already_stored_count = len(comparison.take_pairs(get_sale_key))

    complete = snapshots.list_complete_months(snapshots.load_snapshots(context.session))
    changes.added = [s for s in comparison.incoming if (s.district, s.month) not in complete]
    changes.skipped_count = len(comparison.incoming) - len(changes.added)
    if changes.skipped_count:
        summary.notes.append(
            f"Skipped {changes.skipped_count:,} unmatched rows in months that a snapshot covers."
        )
    changes.write_changes(context, summary)


def _align_with_stored(
    context: ImportContext, sales: list[Sale], summary: FileSummary, *, adopts_names: bool
) -> tuple[list[Sale], list[Sale]]:
    """Return the stored sales and `sales`, both with one id for each renamed project."""
    stored = _load_stored_sales(context, sales)
    if ids := resolve_renames(context, stored, sales, summary, adopts_names=adopts_names):
        sales = [s._replace(project_id=ids.get(s.project_id, s.project_id)) for s in sales]
        stored = _load_stored_sales(context, sales)
    return stored, sales


def _load_stored_sales(context: ImportContext, sales: Sequence[Sale]) -> list[Sale]:
    """Load the sales in the months of `sales` that share a district or a project with them."""
    months = {sale.month for sale in sales}
    is_related: ColumnElement[bool] = Transaction.district.in_(
        {sale.district for sale in sales}
    ) | match_any(Transaction.project_id, {sale.project_id for sale in sales})
    stored = load_records(
        context.session, Sale, Transaction.month.between(min(months), max(months)), is_related
    )
    # Among identical sales, those with unit details are paired first and so are not removed.
    return sorted(stored, key=lambda sale: not has_unit_details(sale))


def _check_older_snapshot(
    context: ImportContext,
    stored: Sequence[Sale],
    sales: Sequence[Sale],
    summary: FileSummary,
    *,
    snapshot: SalesSnapshot,
    newer: Sequence[SalesSnapshot],
) -> None:
    """A truncated file also ranks as older, but unlike an older one it lacks whole projects."""
    summary.notes.append(
        "This snapshot is older than one already imported: it ends earlier, or has fewer sales "
        "in the same last month. It only supplies earlier months."
    )
    complete = snapshots.list_complete_months([snapshot])
    project_ids = {sale.project_id for sale in sales}
    scope = [sale for sale in stored if (sale.district, sale.month) in complete]
    missing_count = sum(sale.project_id not in project_ids for sale in scope)
    if not exceeds_removal_limit(missing_count, len(scope)):
        return
    cause = (
        f"{missing_count:,} of the {len(scope):,} stored sales in its complete months belong to "
        "projects that it lacks, so it is probably truncated. Download the file again"
    )
    has_same_last_month = any(other.last_month == snapshot.last_month for other in newer)
    if has_same_last_month and not context.options.allow_removals:
        raise ImportFailedError(
            f"{summary.name}: {cause}, or pass --allow-removals to import it as an older snapshot"
        )
    summary.notes.append(f"{cause}.")


def _get_published_fields(sale: Sale) -> Hashable:
    return sale[:_FIRST_FLOOR_FIELD], get_floor_band(sale)


def _compare_snapshot(
    stored: Sequence[Sale], sales: Sequence[Sale], authority: dict[DistrictMonth, Authority]
) -> ChangeSet[Sale]:
    def get_authority(sale: Sale) -> Authority:
        return authority.get((sale.district, sale.month), Authority.SKIP)

    changes = ChangeSet(Sale)
    comparison = Comparison(stored, sales)
    changes.already_stored_count = len(comparison.take_pairs(_get_published_fields))
    # Authority is per district, so a sale never pairs with one in another district.
    for stored_sale, sale in comparison.take_pairs(lambda s: (s.district, get_sale_key(s))):
        if get_authority(sale) is Authority.REPLACE:
            changes.replaced.append((stored_sale, copy_unit_details(sale, stored_sale)))
        else:
            changes.already_stored_count += 1

    changes.added = [sale for sale in comparison.incoming if get_authority(sale) is Authority.ADD]
    revisions = Comparison(
        (sale for sale in comparison.stored if get_authority(sale) is Authority.REPLACE),
        (sale for sale in comparison.incoming if get_authority(sale) is Authority.REPLACE),
    )
    changes.skipped_count = len(comparison.incoming) - len(changes.added) - len(revisions.incoming)
    # A revision changes the price, or else the area or floor. Such a pair may also be two
    # different units, so the replacement does not inherit unit details.
    changes.replaced += revisions.take_pairs(
        lambda sale: (sale.project_id, sale.month, sale.area_sqm, get_floor_band(sale))
    )
    changes.replaced += revisions.take_pairs(lambda sale: (sale.project_id, sale.month, sale.price))
    changes.added += revisions.incoming
    changes.removed = revisions.stored
    return changes


def _pair_unit_records(comparison: Comparison[Sale], changes: ChangeSet[Sale]) -> None:
    """Pair REALIS rows with the same unit first, then with sales that have no unit yet."""

    def get_unit_key(sale: Sale) -> Hashable:
        return get_sale_key(sale), sale.block, sale.floor_from, sale.stack

    pairs = comparison.take_pairs(lambda sale: (get_unit_key(sale), sale.day))
    pairs += comparison.take_pairs(get_unit_key)
    comparison.stored = [sale for sale in comparison.stored if not has_unit_details(sale)]
    pairs += comparison.take_pairs(get_sale_key)
    for stored_sale, sale in pairs:
        year = sale.completion_year or stored_sale.completion_year
        detailed_sale = copy_unit_details(stored_sale, sale._replace(completion_year=year))
        if detailed_sale == stored_sale:
            changes.already_stored_count += 1
        else:
            changes.replaced.append((stored_sale, detailed_sale))

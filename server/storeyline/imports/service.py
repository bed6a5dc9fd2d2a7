"""Runs an import: every file and the derived tables, in the caller's transaction."""

import gc
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.dataset.models import Dataset
from storeyline.imports import dataset_state, layouts, reference_tables, rentals, sales
from storeyline.imports.aliases import load_aliases
from storeyline.imports.context import ImportContext
from storeyline.imports.errors import ImportFailedError
from storeyline.imports.files import InputFile, Source, identify_sources
from storeyline.imports.locks import acquire_import_lock
from storeyline.imports.names import DAMAGED_CHARACTER
from storeyline.imports.project_facts import refresh_projects
from storeyline.imports.reader import TableReader
from storeyline.imports.registry import ProjectRegistry
from storeyline.imports.schemas import FileSummary, ImportOptions, ImportSummary
from storeyline.imports.tables import Table
from storeyline.projects.models import Project

E_SERVICE_ROW_LIMIT = 10_000
MAX_LISTED_ERRORS = 20
GARBAGE_COLLECTION_THRESHOLD = 1_000_000
# The share of the progress bar that the files take; the derived tables take the rest.
FILES_PROGRESS_SHARE = 0.75

# Receives the current step and the completed fraction, from 0 to 1.
ProgressListener = Callable[[str, float], None]

# In loading order: aliases decide names, JSON files decide what a download may add, and
# attributes and listings need their projects.
_LOADERS: dict[layouts.Layout, Callable[[ImportContext, Table, FileSummary], None]] = {
    layouts.PROJECT_ALIASES: load_aliases,
    layouts.SALES_JSON: sales.load_sales_snapshot,
    layouts.SALES_CSV: sales.load_sales_download,
    layouts.REALIS_CSV: sales.load_sales_download,
    layouts.RENTALS_JSON: rentals.load_rentals_json,
    layouts.RENTALS_CSV: rentals.load_rentals_download,
    layouts.PROJECT_ATTRIBUTES: reference_tables.load_project_attributes,
    layouts.LISTINGS: reference_tables.load_listings,
    layouts.POSTAL_CODES: reference_tables.load_postal_codes,
    layouts.PRICE_INDEX_BY_SEGMENT: reference_tables.load_price_index,
    layouts.PRICE_INDEX_BY_TYPE: reference_tables.load_price_index,
}


def run_import(
    session: Session,
    *,
    files: Sequence[InputFile],
    options: ImportOptions,
    report_progress: ProgressListener = lambda _step, _fraction: None,
) -> ImportSummary:
    """Import `files`. A failure or a dry run leaves the session's transaction as it was."""
    report_progress("Identifying files", 0)
    sources = [source for file in files for source in identify_sources(file)]
    sources.sort(key=lambda source: list(_LOADERS).index(source.layout))
    report_progress("Waiting for another import", 0)
    acquire_import_lock(session)
    with _defer_garbage_collection(), session.begin_nested() as savepoint:
        summary = _load_sources(session, sources, options, report_progress)
        if options.dry_run:
            savepoint.rollback()
    report_progress("Finishing", 1)
    return summary


def rebuild_dataset(session: Session) -> None:
    """Recompute the projects and the derived tables from the stored records."""
    acquire_import_lock(session)
    is_sample = session.scalar(select(Dataset.is_sample))
    if is_sample is None:
        raise ImportFailedError("no data has been imported")
    with _defer_garbage_collection():
        refresh_projects(session, ProjectRegistry(session))
        description = dataset_state.describe_dataset(
            session, is_sample=is_sample, sources=[], has_listings_file=False
        )
        dataset_state.publish_dataset(session, description)


@contextmanager
def _defer_garbage_collection() -> Iterator[None]:
    """An import allocates millions of acyclic tuples, which frequent collections only rescan."""
    thresholds = gc.get_threshold()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    try:
        yield
    finally:
        gc.set_threshold(*thresholds)


def _load_sources(
    session: Session,
    sources: Sequence[Source],
    options: ImportOptions,
    report_progress: ProgressListener,
) -> ImportSummary:
    has_replaced_sample = dataset_state.separate_sample_data(session, is_sample=options.sample)
    context = ImportContext(session, options, ProjectRegistry(session), TableReader(sources))
    total_bytes, loaded_bytes = sum(source.size_bytes for source in sources), 0
    file_summaries = []
    for source in sources:
        report_progress(source.name, FILES_PROGRESS_SHARE * loaded_bytes / total_bytes)
        file_summaries.append(_load_source(context, source))
        loaded_bytes += source.size_bytes

    report_progress("Computing projects and measures", FILES_PROGRESS_SHARE)
    has_changed_projects = refresh_projects(session, context.registry)
    description = dataset_state.describe_dataset(
        session,
        is_sample=options.sample,
        sources=[source.layout.source for source in sources if source.layout.source],
        has_listings_file=any(source.layout is layouts.LISTINGS for source in sources),
    )
    has_changes = (
        has_changed_projects
        or any(
            file.added_count + file.replaced_count + file.removed_count for file in file_summaries
        )
        or not dataset_state.is_dataset_current(session, description)
    )
    unlocated = select(Project.name).where(Project.lat.is_(None)).order_by(Project.name)
    summary = ImportSummary(
        files=file_summaries,
        is_dry_run=options.dry_run,
        has_changes=has_changes,
        project_count=description["project_count"],
        transaction_count=description["transaction_count"],
        rental_count=description["rental_count"],
        projects_without_coordinates=list(session.scalars(unlocated)),
        unmatched_names=sorted(context.unmatched_names),
        notes=_list_notes(context.registry, has_replaced_sample=has_replaced_sample),
    )
    # Publishing expires the registry's objects, which would then reload one query at a time.
    if has_changes and not options.dry_run:
        dataset_state.publish_dataset(session, description)
    return summary


def _load_source(context: ImportContext, source: Source) -> FileSummary:
    table = context.reader.read_next_table()
    if table.errors and not context.options.skip_invalid:
        raise ImportFailedError(_describe_invalid_rows(source.name, table.errors))
    summary = FileSummary(
        name=source.name,
        format=source.layout.name,
        read_count=table.row_count,
        skipped_count=len(table.errors),
        invalid_rows=table.errors,
        notes=table.notes,
    )
    is_download = source.layout in (layouts.SALES_CSV, layouts.RENTALS_CSV)
    if is_download and table.row_count == E_SERVICE_ROW_LIMIT:
        summary.notes.append(
            f"The file has exactly {E_SERVICE_ROW_LIMIT:,} rows, where e-service downloads stop, "
            "so it is probably truncated. Download a narrower selection for the rest."
        )
    # A listings file with no rows is an empty market. One with only invalid rows is not.
    is_empty_market = source.layout is layouts.LISTINGS and not table.row_count
    if table.row_count > len(table.errors) or is_empty_market:
        _LOADERS[source.layout](context, table, summary)
        context.registry.save_new_projects()
        summary.period = _describe_period(table)
    return summary


def _describe_invalid_rows(file_name: str, errors: Sequence[str]) -> str:
    lines = [f"{file_name}: {error}" for error in errors[:MAX_LISTED_ERRORS]]
    lines.append(
        f"Invalid rows in {file_name}: {len(errors):,}. "
        "Correct them, or pass --skip-invalid to import the other rows."
    )
    return "\n".join(lines)


def _describe_period(table: Table) -> str | None:
    for field in ("month", "posted_at", "quarter"):
        if values := set(table.columns.get(field, [])):
            # The first seven characters are the month of an ISO date, or a whole quarter.
            return f"{str(min(values))[:7]} to {str(max(values))[:7]}"
    return None


def _list_notes(registry: ProjectRegistry, *, has_replaced_sample: bool) -> list[str]:
    notes = ["Real data replaces the sample data set."] if has_replaced_sample else []
    for name in sorted(identity.name for identity in registry.identities.values()):
        if DAMAGED_CHARACTER in name:
            notes.append(f"The name {name} has a damaged character. An alias can correct it.")
    return notes

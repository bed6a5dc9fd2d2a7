"""Prints an import's summary."""

from collections.abc import Sequence

from rich.console import Console

from storeyline.imports.schemas import FileSummary, ImportSummary

MAX_LISTED_NAMES = 20


def print_summary(console: Console, summary: ImportSummary, *, lists_all_names: bool) -> None:
    for file in summary.files:
        _print_file_summary(console, file)
    console.print()
    name_limit = None if lists_all_names else MAX_LISTED_NAMES
    _print_names(
        console, "Projects without coordinates", summary.projects_without_coordinates, name_limit
    )
    _print_names(console, "Names that match no project", summary.unmatched_names, name_limit)
    for note in summary.notes:
        console.print(note, style="yellow")
    console.print(
        f"The data set has {summary.project_count:,} projects, "
        f"{summary.transaction_count:,} transactions and {summary.rental_count:,} rental contracts."
    )
    if summary.is_dry_run:
        console.print("Dry run: nothing was saved.", style="bold")
    else:
        console.print("Saved." if summary.has_changes else "Nothing changed.", style="bold green")


def _print_file_summary(console: Console, file: FileSummary) -> None:
    description = ", ".join(filter(None, (file.format, file.period)))
    console.print(f"{file.name} ({description})", style="bold")
    console.print(
        f"  {file.read_count:,} read: {file.added_count:,} added, "
        f"{file.replaced_count:,} replaced, {file.removed_count:,} removed, "
        f"{file.already_stored_count:,} already stored, {file.skipped_count:,} skipped"
    )
    for note in file.notes:
        console.print(f"  {note}", style="yellow")
    for invalid_row in file.invalid_rows:
        console.print(f"  Skipped {invalid_row}", style="yellow")


def _print_names(console: Console, title: str, names: Sequence[str], limit: int | None) -> None:
    if not names:
        return
    console.print(f"{title} ({len(names):,})", style="bold")
    for name in names[:limit]:
        console.print(f"  {name}")
    if limit is not None and len(names) > limit:
        console.print(f"  and {len(names) - limit:,} more; --all-names lists them")

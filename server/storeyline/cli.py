"""The `storeyline` command."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import psycopg
import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from rich.console import Console
from rich.progress import BarColumn, Progress, TaskProgressColumn, TextColumn, TimeElapsedColumn
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError
from sqlalchemy.orm import Session

from storeyline.database import create_database_engine
from storeyline.imports.errors import ImportFailedError
from storeyline.imports.files import list_input_files
from storeyline.imports.report import print_summary
from storeyline.imports.schemas import ImportOptions
from storeyline.imports.service import ProgressListener, rebuild_dataset, run_import
from storeyline.settings import DatabaseSettings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Operate the Storeyline database at DATABASE_URL."""


@app.command("import")
def import_files(
    paths: Annotated[list[Path], typer.Argument(help="Files, or directories of files.")],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Print the summary and save nothing.")
    ] = False,
    skip_invalid: Annotated[
        bool, typer.Option("--skip-invalid", help="Import the valid rows and list the others.")
    ] = False,
    allow_removals: Annotated[
        bool,
        typer.Option("--allow-removals", help="Accept a file that removes over 5% of its scope."),
    ] = False,
    sample: Annotated[
        bool, typer.Option("--sample", help="Mark the data as fictional sample data.")
    ] = False,
    all_names: Annotated[
        bool, typer.Option("--all-names", help="List every unlocated and unmatched name.")
    ] = False,
) -> None:
    """Import sales, rentals, listings and reference files in one transaction."""
    options = ImportOptions(
        dry_run=dry_run, skip_invalid=skip_invalid, allow_removals=allow_removals, sample=sample
    )
    with _open_transaction() as session, _show_progress() as report_progress:
        files = list_input_files(paths)
        summary = run_import(session, files=files, options=options, report_progress=report_progress)
    print_summary(_create_console(), summary, lists_all_names=all_names)


@app.command("rebuild")
def rebuild_measures() -> None:
    """Recompute measures, trends and estimates from the stored records, as after an upgrade."""
    with _open_transaction() as session:
        rebuild_dataset(session)
    _create_console().print("Saved.", style="bold green")


@contextmanager
def _open_transaction() -> Iterator[Session]:
    """Yield a session that commits on success. An expected failure exits with its cause."""
    try:
        engine = create_database_engine(DatabaseSettings().database_url)
    except (ValueError, ArgumentError):
        _exit_with_error("set DATABASE_URL to a URL such as postgresql://localhost/storeyline")
    try:
        with Session(engine) as session, session.begin():
            yield session
    except ImportFailedError as error:
        _exit_with_error(str(error))
    except (OperationalError, psycopg.OperationalError) as error:
        _exit_with_error(f"database error: {getattr(error, 'orig', error)}")
    except (ProgrammingError, psycopg.ProgrammingError) as error:
        if not isinstance(getattr(error, "orig", error), UndefinedTable | UndefinedColumn):
            raise
        _exit_with_error("the database schema is out of date; run `alembic upgrade head`")
    finally:
        engine.dispose()


@contextmanager
def _show_progress() -> Iterator[ProgressListener]:
    console = _create_console(is_stderr=True)
    with Progress(
        BarColumn(),
        TaskProgressColumn(),
        TimeElapsedColumn(),
        TextColumn("{task.description}", markup=False),
        console=console,
        transient=True,
        disable=not console.is_terminal,
    ) as progress:
        task = progress.add_task("Starting", total=1)
        yield lambda step, fraction: progress.update(task, description=step, completed=fraction)


def _create_console(*, is_stderr: bool = False) -> Console:
    # File content appears in the output, so it must not be read as markup.
    return Console(stderr=is_stderr, markup=False, emoji=False, highlight=False, soft_wrap=True)


def _exit_with_error(message: str) -> NoReturn:
    console = _create_console(is_stderr=True)
    console.print(f"Import failed: {message}", style="red")
    console.print("Nothing was changed.")
    raise typer.Exit(1)

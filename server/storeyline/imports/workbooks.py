"""Reads .xlsx workbooks as rows of text, within limits on what they expand to."""

import warnings
import zipfile
from collections.abc import Generator, Iterator
from contextlib import closing, contextmanager
from datetime import date
from pathlib import Path

import openpyxl

from storeyline.imports.errors import UnreadableFileError
from storeyline.imports.limits import MAX_FILE_BYTES, MEGABYTE
from storeyline.imports.spreadsheets import NumberedRow

# Worksheets are streamed, but openpyxl holds the other parts (shared strings, styles) in memory.
MAX_RESIDENT_BYTES = 32 * MEGABYTE
# Workbooks of real records compress about 10 to 1. The ratio applies above one megabyte.
MAX_COMPRESSION_RATIO = 100
MAX_ROW_COUNT = 1_048_576
MAX_COLUMN_COUNT = 100


def list_sheet_names(path: Path) -> list[str]:
    with _open_workbook(path) as workbook:
        return [sheet.title for sheet in workbook.worksheets]


def iterate_sheet_rows(path: Path, sheet_name: str) -> Generator[NumberedRow, None, None]:
    with _open_workbook(path) as workbook:
        rows = workbook[sheet_name].iter_rows(
            max_row=MAX_ROW_COUNT + 1, max_col=MAX_COLUMN_COUNT, values_only=True
        )
        for line_number, cells in enumerate(rows, start=1):
            if line_number > MAX_ROW_COUNT:
                raise UnreadableFileError(f"the sheet has more than {MAX_ROW_COUNT:,} rows")
            if cells.count(None) < len(cells):
                yield line_number, [_format_cell(cell) for cell in cells]


@contextmanager
def _open_workbook(path: Path) -> Iterator[openpyxl.Workbook]:
    try:
        # openpyxl rejects a path by its extension, so it receives the open file.
        with path.open("rb") as file:
            with zipfile.ZipFile(file) as archive:
                _check_expanded_size(archive.infolist())
            # Its warnings concern styles and extensions, which the import does not read.
            with warnings.catch_warnings(action="ignore", category=UserWarning):
                workbook = openpyxl.load_workbook(file, read_only=True, data_only=True)
            with closing(workbook):
                yield workbook
    except UnreadableFileError:
        raise
    except Exception as error:
        # A damaged workbook raises unrelated exception types from zipfile, zlib and openpyxl.
        raise UnreadableFileError(f"not a readable .xlsx workbook: {error}") from error


def _check_expanded_size(parts: list[zipfile.ZipInfo]) -> None:
    """Check the declared sizes, which zipfile never reads beyond."""
    expanded_bytes = sum(part.file_size for part in parts)
    compressed_bytes = sum(part.compress_size for part in parts)
    resident_bytes = sum(part.file_size for part in parts if "worksheets/" not in part.filename)
    ratio_limit = max(MEGABYTE, MAX_COMPRESSION_RATIO * compressed_bytes)
    if expanded_bytes > min(MAX_FILE_BYTES, ratio_limit) or resident_bytes > MAX_RESIDENT_BYTES:
        raise UnreadableFileError(
            f"the workbook expands to {expanded_bytes / MEGABYTE:,.0f} MB; the limits are "
            f"{MAX_FILE_BYTES // MEGABYTE} MB, {MAX_COMPRESSION_RATIO} times its own size, and "
            f"{MAX_RESIDENT_BYTES // MEGABYTE} MB outside the sheets; save it as CSV"
        )


def _format_cell(cell: object) -> str:
    if cell is None:
        return ""
    if isinstance(cell, date):
        return cell.strftime("%Y-%m-%d")
    if isinstance(cell, float):
        # With six decimals, a value such as 1.234 cannot be taken for grouped thousands.
        return str(int(cell)) if cell.is_integer() else f"{cell:.6f}"
    return str(cell)

"""Finds the header in the rows of a CSV file or worksheet, and collects its columns."""

import csv
import re
import sys
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from operator import itemgetter

from storeyline.imports.errors import UnreadableFileError
from storeyline.imports.layouts import TABULAR_LAYOUTS, Layout
from storeyline.imports.names import normalize_name
from storeyline.imports.tables import TextTable, quote_value

# A line number and that line's cells.
NumberedRow = tuple[int, Sequence[str]]

MAX_HEADER_LINE = 100
MAX_HEADER_LENGTH = 100
DELIMITERS = ",;\t|"

_LINE = re.compile(r"[^\r\n]*(?:\r*\n|\r)|[^\r\n]+")


@dataclass(frozen=True)
class Header:
    layout: Layout
    line_number: int
    cells: Sequence[str]
    # The indexes of the cells that name each field.
    cell_indexes: dict[str, list[int]]

    def list_missing_columns(self) -> list[str]:
        return [
            column.headers[0]
            for column in self.layout.columns
            if column.is_required and column.field not in self.cell_indexes
        ]

    def compute_score(self) -> int:
        return len(self.cell_indexes) - len(self.list_missing_columns())


def iterate_csv_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[NumberedRow]:
    lines = (match[0] for match in _LINE.finditer(text))
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    line_number = 1
    try:
        for cells in reader:
            yield line_number, cells
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise UnreadableFileError(f"line {line_number} is not valid CSV: {error}") from None


def find_header(rows: Iterable[NumberedRow]) -> Header | None:
    """Return the row and layout that agree best, if at least half of the columns match."""
    candidates = [
        header
        for line_number, cells in islice(rows, MAX_HEADER_LINE)
        for header in _match_layouts(line_number, cells)
        if header.compute_score() >= 0 and len(cells) > 1
    ]
    return max(candidates, key=Header.compute_score, default=None)


def find_csv_header(text: str) -> tuple[Header, str]:
    """Return the header and the delimiter that produces it."""
    # The cut keeps a wrong delimiter from exceeding the csv module's field size limit.
    opening = text[: csv.field_size_limit() - 1]
    candidates = [
        (header, delimiter)
        for delimiter in DELIMITERS
        if (header := find_header(iterate_csv_rows(opening, delimiter, is_strict=False)))
    ]
    if not candidates:
        first_line = opening.strip().partition("\n")[0].strip()
        raise UnreadableFileError(
            f"no header of a supported format in the first {MAX_HEADER_LINE} lines; "
            f"the file begins {quote_value(first_line)}"
        )
    return max(candidates, key=lambda candidate: candidate[0].compute_score())


def check_header(header: Header) -> None:
    if missing_columns := header.list_missing_columns():
        raise UnreadableFileError(
            f"the header on line {header.line_number} resembles {header.layout.name}, "
            f"but has no column {', '.join(map(repr, missing_columns))}"
        )
    for indexes in header.cell_indexes.values():
        if len(indexes) > 1:
            raise UnreadableFileError(
                f"the header on line {header.line_number} has the column "
                f"{quote_value(header.cells[indexes[0]])} more than once"
            )


def collect_columns(
    header: Header, rows: Iterable[NumberedRow], *, may_end_mid_row: bool = False
) -> TextTable:
    """Collect the rows below `header`, without empty rows, repeated headers and footnotes."""
    pick_cells = itemgetter(*(indexes[0] for indexes in header.cell_indexes.values()))
    width = len(header.cells)
    picked_cells: list[str] = []
    line_numbers: list[int] = []
    table = TextTable({}, lambda index: f"line {line_numbers[index]}")
    # Trailing rows with text in the first cell only.
    footnotes: list[str] = []
    is_short_row = False
    for line_number, cells in rows:
        if line_number <= header.line_number or cells == header.cells:
            continue
        if any(map(str.strip, cells[1:])):
            footnotes.clear()
        elif not cells or not cells[0].strip(" \t\x1a"):
            continue
        elif max(map(cells[0].count, DELIMITERS)) >= len(header.cell_indexes) - 1:
            footnotes.clear()
            table.row_errors[len(line_numbers)] = (
                "the whole record is in one cell; use the header's delimiter, "
                "or import the file as downloaded"
            )
        else:
            footnotes.append(f"Ignored the note on line {line_number}: {quote_value(cells[0])}.")
        is_short_row = len(cells) < width
        if is_short_row:
            cells = [*cells, *[""] * (width - len(cells))]
        elif len(cells) > width and any(map(str.strip, cells[width:])):
            table.row_errors[len(line_numbers)] = (
                f"{len(cells)} cells under a header of {width}; quote values that hold a delimiter"
            )
        line_numbers.append(line_number)
        picked_cells += map(sys.intern, pick_cells(cells))

    # In a two-column layout, or with no record above it, a row with one cell is a partial record.
    if len(header.layout.columns) > 2 and len(footnotes) < len(line_numbers):
        table.notes = footnotes
    row_count = len(line_numbers) - len(table.notes)
    if may_end_mid_row and is_short_row and not table.notes:
        table.row_errors.setdefault(row_count - 1, "the file ends inside this row; it is truncated")
    field_count = len(header.cell_indexes)
    for offset, field in enumerate(header.cell_indexes):
        table.cells[field] = picked_cells[offset : row_count * field_count : field_count]
    for column in header.layout.columns:
        table.cells.setdefault(column.field, [""] * row_count)
    return table


def _match_layouts(line_number: int, cells: Sequence[str]) -> Iterator[Header]:
    indexes_by_name: dict[str, list[int]] = {}
    for index, cell in enumerate(cells):
        if 0 < len(cell) <= MAX_HEADER_LENGTH:
            indexes_by_name.setdefault(normalize_name(cell), []).append(index)
    for layout in TABULAR_LAYOUTS:
        cell_indexes = {
            column.field: indexes_by_name[name]
            for column in layout.columns
            for name in map(normalize_name, reversed(column.headers))
            if name in indexes_by_name
        }
        yield Header(layout, line_number, cells, cell_indexes)

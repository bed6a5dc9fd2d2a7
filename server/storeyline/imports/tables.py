"""Validates the text of a file, column by column, whatever its container."""

from collections.abc import Callable
from dataclasses import dataclass, field
from itertools import compress
from operator import itemgetter
from typing import Any

from storeyline.imports.errors import InvalidValueError
from storeyline.imports.layouts import Column, Layout

MAX_QUOTED_LENGTH = 80

# For each column whose values are tuples, the index of each field that it holds.
_COMPOSITE_FIELDS = {
    "address": {"block": 0, "street": 1, "floor_from": 2, "floor_to": 2, "stack": 3},
    "area_band": {"area_from_sqft": 0, "area_to_sqft": 1},
    "date": {"month": 0, "day": 1},
    "floor_range": {"floor_from": 0, "floor_to": 1},
}


@dataclass
class TextTable:
    """The cells of each field as text."""

    cells: dict[str, list[str]]
    # Maps a row index to its position in the file, such as "line 12".
    describe_row: Callable[[int], str]
    # Errors that concern a whole row, by row index.
    row_errors: dict[int, str] = field(default_factory=dict)
    # For JSON, the index of the entry that holds each row.
    entry_indexes: list[int] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)


@dataclass
class Table:
    """The parsed values of each field, for the valid rows only."""

    layout: Layout
    columns: dict[str, list[Any]]
    entry_indexes: list[int]
    row_count: int
    # One message per invalid row.
    errors: list[str]
    # The name and street of each invalid row, where both could be parsed.
    invalid_row_projects: set[tuple[str, str]]
    notes: list[str]

    def list_rows(self, *fields: str) -> list[tuple[Any, ...]]:
        return list(zip(*(self.columns[name] for name in fields), strict=True))


def quote_value(text: str) -> str:
    """Quote `text` for a message, shortened and with control characters escaped."""
    return repr(text if len(text) <= MAX_QUOTED_LENGTH else text[:MAX_QUOTED_LENGTH] + "...")


def parse_table(layout: Layout, text_table: TextTable) -> Table:
    row_errors = dict(text_table.row_errors)
    columns = {
        column.field: _parse_column(column, text_table.cells.pop(column.field), row_errors)
        for column in layout.columns
    }
    row_count = len(columns[layout.columns[0].field])
    entry_indexes = text_table.entry_indexes
    invalid_row_projects = set()
    if row_errors:
        if "name" in columns and "street" in columns:
            projects = ((columns["name"][index], columns["street"][index]) for index in row_errors)
            invalid_row_projects = {project for project in projects if all(project)}
        is_valid = [index not in row_errors for index in range(row_count)]
        columns = {name: list(compress(cells, is_valid)) for name, cells in columns.items()}
        entry_indexes = list(compress(entry_indexes, is_valid))
    for composite in _COMPOSITE_FIELDS.keys() & columns.keys():
        for name, index in _COMPOSITE_FIELDS[composite].items():
            columns[name] = list(map(itemgetter(index), columns[composite]))
    errors = [
        f"{text_table.describe_row(index)}, {message}"
        for index, message in sorted(row_errors.items())
    ]
    return Table(
        layout, columns, entry_indexes, row_count, errors, invalid_row_projects, text_table.notes
    )


def _parse_column(column: Column, cells: list[str], row_errors: dict[int, str]) -> list[Any]:
    """Parse each distinct cell once, and add the rows of invalid cells to `row_errors`."""
    trimmed_cells = {cell: " ".join(cell.replace("\u200b", "").split()) for cell in set(cells)}
    parse = column.build_parser(trimmed_cells.values())
    parsed_values, cell_errors = {}, {}
    for cell, text in trimmed_cells.items():
        try:
            parsed_values[cell] = parse(text)
        except InvalidValueError as error:
            cell_errors[cell] = f"column '{column.headers[0]}', value {quote_value(text)}: {error}"
    if cell_errors:
        for index, cell in enumerate(cells):
            if cell in cell_errors:
                row_errors.setdefault(index, cell_errors[cell])
    return list(map(parsed_values.get, cells))

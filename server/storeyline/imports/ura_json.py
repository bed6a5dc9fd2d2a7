"""Flattens the JSON of the URA Data Service into columns."""

import re
import sys
from bisect import bisect_left
from typing import Any

import orjson

from storeyline.imports.errors import UnreadableFileError
from storeyline.imports.layouts import JSON_ENTRY_HEADERS, RENTALS_JSON, SALES_JSON, Column, Layout
from storeyline.imports.tables import TextTable, quote_value

_ROW_KEYS = {SALES_JSON: "transaction", RENTALS_JSON: "rental"}
_ROW_KEY = re.compile(r'"(transaction|rental)"\s*:')


def detect_json_layout(text: str) -> Layout:
    """Identify the layout by the first key that holds rows, without parsing the whole file."""
    if match := _ROW_KEY.search(text):
        return SALES_JSON if match[1] == "transaction" else RENTALS_JSON
    _load_entries(text)
    raise UnreadableFileError("the JSON has no entry with a 'transaction' or 'rental' array")


def flatten_entries(layout: Layout, text: str) -> TextTable:
    entries = _load_entries(text)
    row_key = _ROW_KEYS[layout]
    rows: list[dict[str, Any]] = []
    entry_indexes: list[int] = []
    for index, entry in enumerate(entries):
        entry_rows = entry.get(row_key) if isinstance(entry, dict) else None
        if not isinstance(entry_rows, list) or not all(type(row) is dict for row in entry_rows):
            raise UnreadableFileError(f"entry {index + 1} has no '{row_key}' array of objects")
        rows += entry_rows
        entry_indexes += [index] * len(entry_rows)

    entry_columns: list[Column] = []
    row_columns: list[Column] = []
    for column in layout.columns:
        key = column.headers[0]
        holders = entries if key in JSON_ENTRY_HEADERS else rows
        if column.is_required and rows and not any(key in holder for holder in holders):
            raise UnreadableFileError(f"no entry or row has the key '{key}'")
        (entry_columns if holders is entries else row_columns).append(column)
    cells = _collect_cells(rows, row_columns)
    for field, entry_cells in _collect_cells(entries, entry_columns).items():
        cells[field] = list(map(entry_cells.__getitem__, entry_indexes))
    names = cells["name"]

    def describe_row(row_index: int) -> str:
        # URA writes the file as one line, so a line number would not locate the row.
        entry_index = entry_indexes[row_index]
        row_number = row_index - bisect_left(entry_indexes, entry_index) + 1
        return f"entry {entry_index + 1} ({quote_value(names[row_index])}), row {row_number}"

    return TextTable(cells, describe_row, entry_indexes=entry_indexes)


def _collect_cells(objects: list[dict[str, Any]], columns: list[Column]) -> dict[str, list[str]]:
    """Return the cells of each field. Equal cells share a string, which speeds up later passes."""
    keys = [column.headers[0] for column in columns]
    cells = [
        sys.intern(value if type(value) is str else "" if value is None else str(value))
        for json_object in objects
        for value in map(json_object.get, keys)
    ]
    return {column.field: cells[offset :: len(keys)] for offset, column in enumerate(columns)}


def _load_entries(text: str) -> list[Any]:
    try:
        document = orjson.loads(text)
    except orjson.JSONDecodeError as error:
        raise UnreadableFileError(f"invalid or truncated JSON: {error}") from None
    if isinstance(document, dict):
        status = str(document.get("Status", "Success"))
        if status.lower() != "success":
            raise UnreadableFileError(
                f"URA returned Status {quote_value(status)} with Message "
                f"{quote_value(str(document.get('Message', '')))}; download the file again"
            )
        document = document.get("Result", document.get("results"))
    if not isinstance(document, list):
        raise UnreadableFileError("the JSON is not an array and has no 'Result' or 'results' array")
    return document

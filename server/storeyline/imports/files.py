"""Lists the input files, identifies the format of each by its content, and reads it."""

import re
from collections.abc import Callable, Iterable, Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import NamedTuple

import charset_normalizer

from storeyline.imports import spreadsheets, ura_json, workbooks
from storeyline.imports.errors import ImportFailedError, UnreadableFileError
from storeyline.imports.layouts import Layout
from storeyline.imports.limits import MAX_FILE_BYTES, MEGABYTE
from storeyline.imports.tables import Table, TextTable, parse_table

_ENCODINGS = ["utf_8", "cp1252", "utf_16"]
_ZIP_SIGNATURE = b"PK\x03\x04"
_XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"


class InputFile(NamedTuple):
    path: Path
    # The name in messages and in the summary.
    name: str


@dataclass(frozen=True)
class Source:
    """An identified file or worksheet. It holds no content, so only tables in use take memory."""

    name: str
    layout: Layout
    size_bytes: int
    read_text_table: Callable[[], TextTable]

    def read_table(self) -> Table:
        with _name_failures(self.name):
            return parse_table(self.layout, self.read_text_table())


def list_input_files(paths: Iterable[Path]) -> list[InputFile]:
    """Expand directories recursively, without hidden files and Excel's lock files."""
    files: dict[Path, InputFile] = {}
    for path in paths:
        candidates = [InputFile(path, path.name)]
        if path.is_dir():
            candidates = [
                InputFile(child, str(child.relative_to(path)))
                for child in sorted(path.rglob("*"))
                if child.is_file()
                and not any(part.startswith((".", "~$")) for part in child.relative_to(path).parts)
            ]
            if not candidates:
                raise ImportFailedError(f"{path}: the directory has no files")
        for candidate in candidates:
            files.setdefault(candidate.path.resolve(), candidate)
    return list(files.values())


def identify_sources(file: InputFile) -> list[Source]:
    with _name_failures(file.name):
        size_bytes = file.path.stat().st_size
        if size_bytes > MAX_FILE_BYTES:
            raise UnreadableFileError(
                f"the file exceeds the limit of {MAX_FILE_BYTES // MEGABYTE} MB"
            )
        with file.path.open("rb") as stream:
            signature = stream.read(4)
        if signature == _XLS_SIGNATURE:
            raise UnreadableFileError("an .xls or encrypted workbook; save it as .xlsx or CSV")
        if signature == _ZIP_SIGNATURE:
            return _identify_sheets(file, size_bytes)
        return [_identify_text(file, size_bytes)]


@contextmanager
def _name_failures(name: str) -> Iterator[None]:
    try:
        yield
    except UnreadableFileError as error:
        raise ImportFailedError(f"{name}: {error}") from error
    except OSError as error:
        raise ImportFailedError(f"{name}: {error.strerror}") from error


def decode_file(path: Path) -> str:
    match = charset_normalizer.from_bytes(path.read_bytes(), cp_isolation=_ENCODINGS).best()
    if match is None:
        raise UnreadableFileError("not text in UTF-8, Windows-1252 or UTF-16")
    return str(match)


def _identify_text(file: InputFile, size_bytes: int) -> Source:
    text = decode_file(file.path)
    first_character = re.search(r"\S", text)
    if first_character is None:
        raise UnreadableFileError("the file is empty")
    if first_character[0] == "<":
        raise UnreadableFileError("an HTML page, not data; download the file again")
    if first_character[0] in "[{":
        layout = ura_json.detect_json_layout(text)
        return Source(file.name, layout, size_bytes, partial(_read_json, file.path, layout))
    header, delimiter = spreadsheets.find_csv_header(text)
    spreadsheets.check_header(header)
    read_csv = partial(_read_csv, file.path, header, delimiter)
    return Source(file.name, header.layout, size_bytes, read_csv)


def _identify_sheets(file: InputFile, size_bytes: int) -> list[Source]:
    """Return one source per sheet that has a supported header."""
    headers = {}
    for sheet_name in workbooks.list_sheet_names(file.path):
        with closing(workbooks.iterate_sheet_rows(file.path, sheet_name)) as rows:
            if header := spreadsheets.find_header(rows):
                spreadsheets.check_header(header)
                headers[sheet_name] = header
    if not headers:
        raise UnreadableFileError("no sheet has the header of a supported format")
    return [
        Source(
            file.name if len(headers) == 1 else f"{file.name} [{sheet_name}]",
            header.layout,
            size_bytes // len(headers),
            partial(_read_sheet, file.path, header, sheet_name),
        )
        for sheet_name, header in headers.items()
    ]


def _read_json(path: Path, layout: Layout) -> TextTable:
    return ura_json.flatten_entries(layout, decode_file(path))


def _read_csv(path: Path, header: spreadsheets.Header, delimiter: str) -> TextTable:
    text = decode_file(path)
    rows = spreadsheets.iterate_csv_rows(text, delimiter, is_strict=True)
    return spreadsheets.collect_columns(
        header, rows, may_end_mid_row=not text.endswith(("\r", "\n"))
    )


def _read_sheet(path: Path, header: spreadsheets.Header, sheet_name: str) -> TextTable:
    return spreadsheets.collect_columns(header, workbooks.iterate_sheet_rows(path, sheet_name))

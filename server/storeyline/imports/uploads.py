"""Streams a multipart upload to disk. Files are stored under their index, never their name."""

import re
from collections import deque
from collections.abc import AsyncIterator, Iterator
from contextlib import AsyncExitStack
from pathlib import Path

import aiofiles
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header

from storeyline.errors import InvalidParameterError, PayloadTooLargeError
from storeyline.imports.limits import MAX_FILE_BYTES, MEGABYTE

MAX_FILE_COUNT = 200
MAX_FILE_NAME_LENGTH = 200
# The files of one upload share the file limit. This is the margin for their part headers.
MAX_FRAMING_BYTES = 64 * 1024


class MultipartReader:
    """Turns chunks of a multipart body into events: a file's name, then pieces of its content."""

    def __init__(self, content_type: str) -> None:
        media_type, parameters = parse_options_header(content_type)
        if media_type.lower() != b"multipart/form-data" or not parameters.get(b"boundary"):
            raise InvalidParameterError("Content-Type must be multipart/form-data with a boundary")
        self.is_complete = False
        self._events: deque[str | bytes] = deque()
        self._header_name = self._header_value = self._disposition = b""
        self._parser = MultipartParser(
            parameters[b"boundary"],
            {
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._end_header,
                "on_headers_finished": self._begin_file,
                "on_part_data": lambda data, start, end: self._events.append(data[start:end]),
                "on_end": self._end_body,
            },
        )

    def read_events(self, chunk: bytes) -> Iterator[str | bytes]:
        self._parser.write(chunk)
        while self._events:
            yield self._events.popleft()

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _end_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            self._disposition = self._header_value
        self._header_name = self._header_value = b""

    def _begin_file(self) -> None:
        file_name = parse_options_header(self._disposition)[1].get(b"filename")
        if file_name is None:
            raise InvalidParameterError("Each part must be a file; options are query parameters")
        self._disposition = b""
        printable_name = re.sub(r"[\x00-\x1f\x7f-\x9f]", "", file_name.decode(errors="replace"))
        self._events.append(printable_name[:MAX_FILE_NAME_LENGTH] or "unnamed")

    def _end_body(self) -> None:
        self.is_complete = True


def check_upload_size(byte_count: int, max_bytes: int = MAX_FILE_BYTES) -> None:
    if byte_count > max_bytes + MAX_FRAMING_BYTES:
        raise PayloadTooLargeError(f"The upload exceeds {max_bytes // MEGABYTE} MB")


def get_stored_path(directory: Path, file_index: int) -> Path:
    return directory / str(file_index)


async def store_upload(
    content_type: str,
    chunks: AsyncIterator[bytes],
    directory: Path,
    max_bytes: int = MAX_FILE_BYTES,
) -> list[str]:
    """Write each file into `directory`, and return the files' names."""
    file_names: list[str] = []
    byte_count = 0
    try:
        reader = MultipartReader(content_type)
        async with AsyncExitStack() as open_files:
            async for chunk in chunks:
                byte_count += len(chunk)
                check_upload_size(byte_count, max_bytes)
                for event in reader.read_events(chunk):
                    if isinstance(event, str):
                        if len(file_names) == MAX_FILE_COUNT:
                            raise PayloadTooLargeError(f"The upload exceeds {MAX_FILE_COUNT} files")
                        await open_files.aclose()
                        path = get_stored_path(directory, len(file_names))
                        file = await open_files.enter_async_context(aiofiles.open(path, "wb"))
                        file_names.append(event)
                    else:
                        await file.write(event)
    except FormParserError as error:
        raise InvalidParameterError(f"The multipart body is malformed: {error}") from None
    if not reader.is_complete or not file_names:
        raise InvalidParameterError("The multipart body is truncated or has no file")
    return file_names

"""Reads an import's sources in order, at most one ahead of the one being loaded."""

from collections.abc import Iterable

from storeyline.imports.files import Source
from storeyline.imports.tables import Table


class TableReader:
    def __init__(self, sources: Iterable[Source]) -> None:
        self._tables = (source.read_table() for source in sources)
        self._prefetched_table: Table | None = None

    def prefetch_table(self) -> None:
        """Parse the next source, if there is one. Call it while PostgreSQL is busy."""
        self._prefetched_table = self._prefetched_table or next(self._tables, None)

    def read_next_table(self) -> Table:
        table, self._prefetched_table = self._prefetched_table, None
        return table or next(self._tables)

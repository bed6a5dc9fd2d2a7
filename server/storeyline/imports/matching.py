"""Compares a file's records with the stored ones. Records have no id, so both are multisets."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable
from typing import Generic

from storeyline.imports.context import ImportContext
from storeyline.imports.errors import ImportFailedError
from storeyline.imports.records import RecordT, write_records
from storeyline.imports.schemas import FileSummary

MAX_REMOVED_PERCENT = 5


def exceeds_removal_limit(removed_count: int, scope_row_count: int) -> bool:
    return removed_count * 100 > scope_row_count * MAX_REMOVED_PERCENT


class Comparison(Generic[RecordT]):
    """Pairs records in successive passes; `stored` and `incoming` hold the unpaired ones."""

    def __init__(self, stored: Iterable[RecordT], incoming: Iterable[RecordT]) -> None:
        self.stored: list[RecordT] = list(stored)
        self.incoming: list[RecordT] = list(incoming)

    def take_pairs(self, get_key: Callable[[RecordT], Hashable]) -> list[tuple[RecordT, RecordT]]:
        """Remove and return the (stored, incoming) pairs with equal keys, in list order."""
        if not self.stored or not self.incoming:
            return []
        candidates: defaultdict[Hashable, list[RecordT]] = defaultdict(list)
        for record in reversed(self.stored):
            candidates[get_key(record)].append(record)
        pairs, unpaired = [], []
        for record in self.incoming:
            if matches := candidates.get(get_key(record)):
                pairs.append((matches.pop(), record))
            else:
                unpaired.append(record)
        self.stored = [record for matches in candidates.values() for record in reversed(matches)]
        self.incoming = unpaired
        return pairs


class ChangeSet(Generic[RecordT]):
    """The writes that one file causes."""

    def __init__(self, record_type: type[RecordT]) -> None:
        self.record_type: type[RecordT] = record_type
        self.added: list[RecordT] = []
        self.replaced: list[tuple[RecordT, RecordT]] = []
        self.removed: list[RecordT] = []
        self.already_stored_count = 0
        self.skipped_count = 0

    def check_removals(self, file_name: str, scope_row_count: int) -> None:
        if exceeds_removal_limit(len(self.removed), scope_row_count):
            raise ImportFailedError(
                f"{file_name}: would remove {len(self.removed):,} of the {scope_row_count:,} "
                f"stored rows in its scope, over the limit of {MAX_REMOVED_PERCENT}%. Download "
                "the file again, or pass --allow-removals if the records were withdrawn"
            )

    def write_changes(self, context: ImportContext, summary: FileSummary) -> None:
        """Apply the changes and add their counts to `summary`."""
        write_records(
            context.session,
            self.record_type,
            deleted=self.removed + [stored for stored, _ in self.replaced],
            inserted=self.added + [replacement for _, replacement in self.replaced],
            on_rows_sent=context.reader.prefetch_table,
        )
        summary.added_count += len(self.added)
        summary.replaced_count += len(self.replaced)
        summary.removed_count += len(self.removed)
        summary.already_stored_count += self.already_stored_count
        summary.skipped_count += self.skipped_count

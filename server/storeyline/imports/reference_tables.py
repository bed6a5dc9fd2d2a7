"""Loads listings, project attributes, postal codes and the official price index."""

from typing import Any

from sqlalchemy import delete, inspect, select, tuple_
from sqlalchemy.orm import Session

from storeyline.database import Base
from storeyline.dataset.models import OfficialIndexValue, PostalCode
from storeyline.imports.context import ImportContext
from storeyline.imports.matching import ChangeSet, Comparison
from storeyline.imports.models import ProjectAttributes
from storeyline.imports.records import Offer, copy_rows, load_records
from storeyline.imports.schemas import FileSummary
from storeyline.imports.tables import Table

DELETE_BATCH_SIZE = 1000


def load_listings(context: ImportContext, table: Table, summary: FileSummary) -> None:
    """Replace the stored listings: a file is the whole current market."""
    find_project = context.registry.build_portal_matcher()
    offers = []
    for name, *terms in table.list_rows("name", *Offer._fields[1:-1]):
        if identity := find_project(name):
            offers.append(Offer(identity.project_id, *terms))
        else:
            context.unmatched_names.add(name)
            summary.skipped_count += 1
    changes = ChangeSet(Offer)
    comparison = Comparison(load_records(context.session, Offer), offers)
    changes.already_stored_count = len(comparison.take_pairs(lambda offer: offer[:-1]))
    changes.added, changes.removed = comparison.incoming, comparison.stored
    changes.write_changes(context, summary)


def load_project_attributes(context: ImportContext, table: Table, summary: FileSummary) -> None:
    _upsert_rows(context.session, ProjectAttributes, table, summary)
    for name in table.columns["name"]:
        if identity := context.registry.find_project(name):
            context.registry.improve_spelling(identity, name, wins_tie=False)
        else:
            context.unmatched_names.add(name)


def load_postal_codes(context: ImportContext, table: Table, summary: FileSummary) -> None:
    _upsert_rows(context.session, PostalCode, table, summary)


def load_price_index(context: ImportContext, table: Table, summary: FileSummary) -> None:
    _upsert_rows(context.session, OfficialIndexValue, table, summary)


def _upsert_rows(session: Session, model: type[Base], table: Table, summary: FileSummary) -> None:
    """Add or replace rows by primary key. The table's fields start with the key's columns."""
    key_columns = inspect(model).primary_key
    key_length = len(key_columns)
    fields = list(table.columns)
    incoming = table.list_rows(*fields)
    rows = {row[:key_length]: row for row in incoming}
    if duplicate_count := len(incoming) - len(rows):
        summary.skipped_count += duplicate_count
        summary.notes.append(f"Skipped {duplicate_count:,} rows whose key a later row repeats.")

    replaced_keys: list[tuple[Any, ...]] = []
    stored_rows = session.connection().execute(select(*(getattr(model, name) for name in fields)))
    for stored_row in map(tuple, stored_rows.all()):
        key = stored_row[:key_length]
        if rows.get(key) == stored_row:
            del rows[key]
            summary.already_stored_count += 1
        elif key in rows:
            replaced_keys.append(key)
    for start in range(0, len(replaced_keys), DELETE_BATCH_SIZE):
        keys = replaced_keys[start : start + DELETE_BATCH_SIZE]
        session.connection().execute(delete(model).where(tuple_(*key_columns).in_(keys)))
    copy_rows(session, model, fields, rows.values(), is_binary=True)
    summary.replaced_count += len(replaced_keys)
    summary.added_count += len(rows) - len(replaced_keys)

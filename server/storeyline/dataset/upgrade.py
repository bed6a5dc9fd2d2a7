"""Brings the derived tables up to date with a new release."""

from sqlalchemy.orm import Session

from storeyline.dataset.service import get_dataset
from storeyline.derived_tables import are_derived_tables_current, rebuild_derived_tables
from storeyline.imports.locks import acquire_import_lock
from storeyline.imports.service import rebuild_dataset


def upgrade_derived_tables(session: Session) -> None:
    """Rebuild the derived tables, unless this release's code built them."""
    acquire_import_lock(session)
    if are_derived_tables_current(session):
        return
    if get_dataset(session) is None:
        # With no records, this loads the bundled places.
        rebuild_derived_tables(session)
    else:
        rebuild_dataset(session)

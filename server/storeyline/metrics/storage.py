"""Bulk replacement of a derived table."""

from collections.abc import Iterable, Mapping

from sqlalchemy import ARRAY, delete, text
from sqlalchemy.orm import Session

from storeyline.database import Base
from storeyline.imports.records import copy_rows


def replace_rows(session: Session, model: type[Base], rows: Iterable[Mapping[str, object]]) -> None:
    """Replace the table's rows with `rows`, which map every column name to its value.

    DELETE, unlike TRUNCATE, lets readers see the old rows until the transaction commits.
    `rows` must not query the database while it is iterated.
    """
    table = Base.metadata.tables[model.__tablename__]
    names = table.columns.keys()
    session.execute(delete(table))
    copy_rows(session, model, names, ([row[name] for name in names] for row in rows))
    # Planner statistics for the first reads. Nothing filters on an array or a document.
    filtered_names = [
        column.name
        for column in table.columns
        if not isinstance(column.type, ARRAY) and not column.name.endswith("_json")
    ]
    session.execute(text(f"ANALYZE {table.name} ({', '.join(filtered_names)})"))

"""Sales and rental contracts as tuples, and their bulk reads and writes."""

from collections.abc import Callable, Iterable, Sequence
from datetime import date
from itertools import repeat
from operator import attrgetter
from typing import Any, NamedTuple, TypeVar, cast

import psycopg
from psycopg import sql
from sqlalchemy import ARRAY, BigInteger, ColumnElement, Text, any_, delete, literal, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from storeyline.database import Base
from storeyline.imports.tables import Table
from storeyline.projects.models import Listing, RentalContract, Transaction


class Sale(NamedTuple):
    project_id: str
    month: date
    price: int
    area_sqm: float
    nett_price: int | None
    sale_type: str
    unit_count: int
    area_basis: str | None
    property_type: str | None
    district: int | None
    tenure: str | None
    street: str | None
    segment: str | None
    floor_from: int | None
    floor_to: int | None
    repeat_divisor: int = 1
    day: int | None = None
    block: str | None = None
    stack: str | None = None
    completion_year: int | None = None
    # None until the record is stored. In every record type, `id` is the last field.
    id: int | None = None


class Rental(NamedTuple):
    project_id: str
    month: date
    monthly_rent: int
    area_from_sqft: int | None
    area_to_sqft: int | None
    bedrooms: int | None
    id: int | None = None


class Offer(NamedTuple):
    """A row of the listings table."""

    project_id: str
    asking_price: int
    area_sqft: float
    bedrooms: int | None
    posted_at: date
    id: int | None = None


RecordT = TypeVar("RecordT", Sale, Rental, Offer)

_MODELS: dict[type, type[Transaction | RentalContract | Listing]] = {
    Sale: Transaction,
    Rental: RentalContract,
    Offer: Listing,
}


def match_any(column: InstrumentedAttribute[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one bound parameter however many values there are."""
    return column == any_(literal(list(values), ARRAY(Text)))


def build_records(
    record_type: type[RecordT], table: Table, project_ids: Sequence[str]
) -> list[RecordT]:
    """Build one record per row. A field that the table lacks takes its default, or None."""
    columns = [
        table.columns.get(name, repeat(record_type._field_defaults.get(name)))
        for name in record_type._fields[1:]
    ]
    return list(map(record_type._make, zip(project_ids, *columns, strict=False)))


def load_records(
    session: Session, record_type: type[RecordT], *conditions: ColumnElement[bool]
) -> list[RecordT]:
    model = _MODELS[record_type]
    columns = [getattr(model, name) for name in record_type._fields]
    rows = session.connection().execute(select(*columns).where(*conditions).order_by(model.id))
    return list(map(record_type._make, rows.all()))


def write_records(
    session: Session,
    record_type: type[RecordT],
    *,
    deleted: Sequence[RecordT],
    inserted: Sequence[RecordT],
    on_rows_sent: Callable[[], object] | None = None,
) -> None:
    model = _MODELS[record_type]
    if deleted:
        ids = literal([record.id for record in deleted], ARRAY(BigInteger))
        session.connection().execute(delete(model).where(model.id == any_(ids)))
    if inserted:
        # In the order of the project index, which PostgreSQL then updates faster.
        records = sorted(inserted, key=attrgetter("project_id"))
        rows = (record[:-1] for record in records)
        column_names = record_type._fields[:-1]
        copy_rows(session, model, column_names, rows, is_binary=True, on_rows_sent=on_rows_sent)


def copy_rows(
    session: Session,
    model: type[Base],
    column_names: Sequence[str],
    rows: Iterable[Sequence[Any]],
    *,
    is_binary: bool = False,
    on_rows_sent: Callable[[], object] | None = None,
) -> None:
    """Insert `rows` with COPY, in the session's transaction.

    The binary format is faster, but has no casts: each value must have its column's type.
    `on_rows_sent` runs while PostgreSQL inserts the buffered rows, so it must not use `session`.
    """
    connection = cast(psycopg.Connection[Any], session.connection().connection.driver_connection)
    table = sql.Identifier(model.__tablename__)
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT {})").format(
        table, columns, sql.SQL("BINARY" if is_binary else "TEXT")
    )
    header = connection.execute(sql.SQL("SELECT {} FROM {} LIMIT 0").format(columns, table))
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        if is_binary:
            copy.set_types([column.type_code for column in header.description or []])
        for row in rows:
            copy.write_row(row)
        if on_rows_sent:
            on_rows_sent()

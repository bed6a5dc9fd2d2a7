"""Decides what a sales snapshot may do in each district and month."""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from enum import Enum, auto
from itertools import product

from sqlalchemy import select
from sqlalchemy.orm import Session

from storeyline.imports.dates import list_months
from storeyline.imports.models import SalesSnapshot
from storeyline.imports.records import Sale

DistrictMonth = tuple[int | None, date]


class Authority(Enum):
    REPLACE = auto()
    ADD = auto()
    SKIP = auto()


def describe_snapshot(sales: Sequence[Sale]) -> SalesSnapshot:
    months = {sale.month for sale in sales}
    last_month = max(months)
    districts = sorted({sale.district for sale in sales if sale.district})
    sale_counts = Counter(sale.district for sale in sales if sale.month == last_month)
    return SalesSnapshot(
        first_month=min(months),
        last_month=last_month,
        districts=districts,
        last_month_sale_counts=[sale_counts[district] for district in districts],
    )


def load_snapshots(session: Session) -> Sequence[SalesSnapshot]:
    return session.scalars(select(SalesSnapshot)).all()


def is_snapshot_stored(session: Session, snapshot: SalesSnapshot) -> bool:
    stored = select(SalesSnapshot).filter_by(
        first_month=snapshot.first_month,
        last_month=snapshot.last_month,
        districts=snapshot.districts,
        last_month_sale_counts=snapshot.last_month_sale_counts,
    )
    return session.scalar(stored) is not None


def list_newer_snapshots(
    snapshot: SalesSnapshot, others: Sequence[SalesSnapshot]
) -> list[SalesSnapshot]:
    """Order by last month, then by that month's sales in the districts that both cover."""
    newer = []
    for other in others:
        districts = set(snapshot.districts) & set(other.districts)
        if districts and _compute_rank(other, districts) > _compute_rank(snapshot, districts):
            newer.append(other)
    return newer


def assign_authority(
    snapshot: SalesSnapshot, newer_snapshots: Sequence[SalesSnapshot]
) -> dict[DistrictMonth, Authority]:
    superseded: set[DistrictMonth] = set()
    partial: set[DistrictMonth] = set(product(snapshot.districts, [snapshot.first_month]))
    for newer in newer_snapshots:
        first_month, *later_months = list_months(newer.first_month, newer.last_month)
        partial.update(product(newer.districts, [first_month]))
        superseded.update(product(newer.districts, later_months))
    months = list_months(snapshot.first_month, snapshot.last_month)
    authority: dict[DistrictMonth, Authority] = {}
    for cell in product(snapshot.districts, months):
        if cell in superseded:
            authority[cell] = Authority.SKIP
        else:
            authority[cell] = Authority.ADD if cell in partial else Authority.REPLACE
    return authority


def list_complete_months(snapshots: Sequence[SalesSnapshot]) -> set[DistrictMonth]:
    """A snapshot's first and last month are partial; the months between are complete."""
    return {
        cell
        for snapshot in snapshots
        for cell in product(
            snapshot.districts, list_months(snapshot.first_month, snapshot.last_month)[1:-1]
        )
    }


def _compute_rank(snapshot: SalesSnapshot, districts: set[int]) -> tuple[date, int]:
    counts = zip(snapshot.districts, snapshot.last_month_sale_counts, strict=True)
    return snapshot.last_month, sum(count for district, count in counts if district in districts)

"""Defines when two sales are the same, and which of their fields only REALIS supplies."""

from collections import Counter
from collections.abc import Hashable, Sequence
from itertools import groupby
from math import gcd
from operator import itemgetter

from storeyline.imports.records import Sale

FLOORS_PER_BAND = 5


def drop_repeated_rows(sales: Sequence[Sale], entry_indexes: Sequence[int]) -> list[Sale]:
    """Undo URA's repetition of every row of a JSON entry.

    Identical rows can be real sales, so an entry is divided only when it has at least two
    distinct rows, their counts share a divisor, and they are not all new sales.
    """
    kept: list[Sale] = []
    for _, rows in groupby(zip(entry_indexes, sales, strict=True), key=itemgetter(0)):
        entry_sales = [sale for _, sale in rows]
        counts = Counter(entry_sales)
        divisor = gcd(*counts.values())
        if divisor > 1 and len(counts) > 1 and any(sale.sale_type != "new" for sale in counts):
            for sale, count in counts.items():
                kept += [sale._replace(repeat_divisor=divisor)] * (count // divisor)
        else:
            kept += entry_sales
    return kept


def get_floor_band(sale: Sale) -> int | None:
    """Number URA's five-floor bands from 0, with -1 for the basement. Houses have no band."""
    if sale.floor_from is None or sale.property_type == "landed":
        return None
    return max((sale.floor_from - 1) // FLOORS_PER_BAND, -1)


def get_sale_terms(sale: Sale) -> Hashable:
    return sale.month, sale.price, round(sale.area_sqm, 1), get_floor_band(sale)


def get_sale_key(sale: Sale) -> Hashable:
    """The fields on which every source agrees about a sale."""
    return sale.project_id, get_sale_terms(sale)


def has_unit_details(sale: Sale) -> bool:
    return sale.day is not None or sale.block is not None or sale.stack is not None


def copy_unit_details(sale: Sale, detailed_sale: Sale) -> Sale:
    """Return `sale` with the fields that only REALIS supplies taken from `detailed_sale`."""
    if not has_unit_details(detailed_sale):
        return sale
    floors = sale if detailed_sale.floor_from is None else detailed_sale
    return sale._replace(
        day=detailed_sale.day,
        block=detailed_sale.block,
        stack=detailed_sale.stack,
        completion_year=detailed_sale.completion_year,
        floor_from=floors.floor_from,
        floor_to=floors.floor_to,
    )

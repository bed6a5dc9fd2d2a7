"""Parses dates as URA publishes them and as Excel rewrites them."""

import calendar
import re
from collections.abc import Callable, Collection
from datetime import date, datetime, timedelta, timezone
from typing import NamedTuple

from storeyline.imports.errors import InvalidValueError

SINGAPORE_TIME = timezone(timedelta(hours=8))
# URA's records begin in 1995.
FIRST_RECORD_YEAR = 1995

_MONTH_NAMES = [name.lower() for name in calendar.month_name[1:]]
_EXCEL_EPOCH = date(1899, 12, 30)
_TIME_OF_DAY = re.compile(
    r"[ t]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[ap]m)? ?(?:z|[+-]\d{2}:?\d{2})?$"
)
_SEPARATORS = re.compile(r"[-/., ]+")
_ORDINAL_SUFFIX = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b")


class RecordDate(NamedTuple):
    """The first day of a month, and the day of that month if the source states one."""

    month: date
    day: int | None


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def list_months(first_month: date, last_month: date) -> list[date]:
    """List the months from `first_month` to `last_month`, inclusive."""
    month_count = (last_month.year - first_month.year) * 12 + last_month.month - first_month.month
    return [add_months(first_month, offset) for offset in range(month_count + 1)]


def parse_compact_month(text: str) -> date:
    """Parse the `mmyy` form of the URA Data Service."""
    if not re.fullmatch(r"\d{3,4}", text, re.ASCII):
        raise InvalidValueError("expected a month in the form mmyy")
    return _build_date(2000 + int(text[-2:]), int(text[:-2]), None).month


def build_date_parser(column_values: Collection[str]) -> Callable[[str], RecordDate]:
    """Return a parser for a column of days. The column decides the order of day and month."""
    is_day_first = _detect_day_first(column_values, is_month_column=False)
    return lambda text: _parse_date(text, is_day_first)


def build_day_parser(column_values: Collection[str]) -> Callable[[str], date]:
    """Return a parser like `build_date_parser`'s that requires the day."""
    parse_date = build_date_parser(column_values)

    def parse_day(text: str) -> date:
        month, day = parse_date(text)
        if day is None:
            raise InvalidValueError("expected a date with a day, such as 2024-04-15")
        return month.replace(day=day)

    return parse_day


def build_month_parser(column_values: Collection[str]) -> Callable[[str], date]:
    """Return a parser for a column of months, which Excel may rewrite as their first days."""
    is_day_first = _detect_day_first(column_values, is_month_column=True)

    def parse_month(text: str) -> date:
        month, day = _parse_date(text, is_day_first)
        if day not in (None, 1):
            raise InvalidValueError(
                "ambiguous: the column holds months, and a spreadsheet may have read the year "
                "as a day; import the file as downloaded, or write the month as Apr-2024"
            )
        return month

    return parse_month


def _split_date(text: str) -> list[str]:
    text = _ORDINAL_SUFFIX.sub("", _TIME_OF_DAY.sub("", text.lower()))
    return [part for part in _SEPARATORS.split(text) if part]


def _describe_shape(parts: list[str]) -> str:
    """Map each part to n (1 or 2 digits), Y (4 digits), S (5), C (8), M (a word) or ?."""
    digit_shapes = {1: "n", 2: "n", 4: "Y", 5: "S", 8: "C"}
    return "".join(
        digit_shapes.get(len(part), "?") if part.isascii() and part.isdigit() else "M"
        for part in parts
    )


def _detect_day_first(column_values: Collection[str], *, is_month_column: bool) -> bool | None:
    """Return None when the values allow both orders or contradict each other."""
    # In a column of months the day is always 1; otherwise only a day can exceed 12.
    max_day, max_month = (1, 12) if is_month_column else (31, 12)
    orders = set()
    for parts in map(_split_date, column_values):
        if _describe_shape(parts) in ("nnn", "nnY"):
            first, second = int(parts[0]), int(parts[1])
            allows_day_first = first <= max_day and second <= max_month
            if allows_day_first != (second <= max_day and first <= max_month):
                orders.add((allows_day_first, first, second))
    if is_month_column and len(orders) == 1:
        # One value such as 01/04/24 is not evidence: it may be 4 January.
        return None
    detected = {order[0] for order in orders}
    return detected.pop() if len(detected) == 1 else None


def _parse_date(text: str, is_day_first: bool | None) -> RecordDate:
    parts = _split_date(text)
    shape = _describe_shape(parts)
    is_numeric = shape in ("nnn", "nnY")
    if is_numeric and int(parts[0]) == int(parts[1]):
        is_day_first = True
    day: str | None = None
    if shape in ("Mn", "MY", "nY"):
        month, year = parts
    elif shape in ("Yn", "YM"):
        year, month = parts
    elif shape in ("Ynn", "YMn"):
        year, month, day = parts
    elif shape in ("nMn", "nMY") or (is_numeric and is_day_first):
        day, month, year = parts
    elif shape in ("Mnn", "MnY") or (is_numeric and is_day_first is False):
        month, day, year = parts
    elif shape == "C":
        year, month, day = parts[0][:4], parts[0][4:6], parts[0][6:]
    elif shape == "S":
        serial_date = _EXCEL_EPOCH + timedelta(days=int(parts[0]))
        return _build_date(serial_date.year, serial_date.month, serial_date.day)
    elif is_numeric or shape in ("nM", "nn"):
        raise InvalidValueError(
            "ambiguous: the file does not show which number is the day, the month or the year; "
            "write the date as 2024-04-01"
        )
    else:
        raise InvalidValueError("expected a date, such as Apr-2024 or 2024-04-01")
    full_year = _expand_year(year, has_day=day is not None)
    return _build_date(full_year, _parse_month_number(month), None if day is None else int(day))


def _expand_year(text: str, *, has_day: bool) -> int:
    year = int(text)
    if len(text) == 4:
        return year
    if len(text) == 1:
        raise InvalidValueError("expected a year of two or four digits")
    # Only REALIS, whose dates have days, reaches back to the 1990s.
    return 1900 + year if has_day and 1900 + year >= FIRST_RECORD_YEAR else 2000 + year


def _parse_month_number(text: str) -> int:
    if text.isascii() and text.isdigit():
        return int(text)
    for index, name in enumerate(_MONTH_NAMES):
        if len(text) >= 3 and name.startswith(text):
            return index + 1
    raise InvalidValueError("expected an English month name")


def _build_date(year: int, month: int, day: int | None) -> RecordDate:
    try:
        value = date(year, month, 1 if day is None else day)
    except ValueError:
        raise InvalidValueError("not a calendar date") from None
    if value > datetime.now(SINGAPORE_TIME).date():
        raise InvalidValueError("the date is in the future")
    if year < FIRST_RECORD_YEAR:
        raise InvalidValueError(f"the date is before {FIRST_RECORD_YEAR}")
    return RecordDate(value.replace(day=1), day)

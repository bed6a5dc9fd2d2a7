"""Parses numbers as spreadsheets in any locale write them."""

import re
from collections.abc import Callable, Collection

from storeyline.imports.errors import InvalidValueError

MAX_AREA = 10_000_000
MIN_AREA = 1

_CURRENCY = re.compile(r"^(?:SGD|S?\$) ?| ?(?:SGD|S?\$)$", re.IGNORECASE)
_SPACED_GROUP = re.compile(r"(?<=\d)[ '\u2019](?=\d{3}(?!\d))")
_UNGROUPED = re.compile(r"[+-]?\d{1,20}(?:[.,]\d{0,20})?", re.ASCII)
_EXPONENT = re.compile(r"\d(?:[.,](\d{1,20}))?[eE]\+?(\d{1,2})", re.ASCII)
_COMMA_GROUPED = re.compile(r"[+-]?[1-9]\d{0,2}(?:,\d{3}){1,5}(?:\.\d{1,20})?", re.ASCII)
_POINT_GROUPED = re.compile(r"[+-]?[1-9]\d{0,2}(?:\.\d{3}){1,5}(?:,\d{1,20})?", re.ASCII)
_AMBIGUOUS_POINT = re.compile(r"[1-9]\d{0,2}\.\d{3}")
_DECIMAL_SEPARATOR = re.compile(r"([.,])(?:\d{1,2}|\d{4,})$")


def parse_decimal(text: str) -> float:
    """Parse a number that has no thousands separator, with a decimal point or comma."""
    if not _UNGROUPED.fullmatch(text):
        match = _EXPONENT.fullmatch(text)
        if not match:
            raise InvalidValueError("expected a number")
        # Excel saves 1327000 in a narrow column as 1.33E+06.
        if len(match[1] or "") < int(match[2]):
            raise InvalidValueError("rounded by exponent notation; save the number in full")
    return float(text.replace(",", "."))


def parse_grouped_number(text: str) -> float:
    """Parse a number in which a separator before exactly three digits groups thousands."""
    text = _SPACED_GROUP.sub("", _CURRENCY.sub("", text))
    if _COMMA_GROUPED.fullmatch(text):
        text = text.replace(",", "")
    elif _POINT_GROUPED.fullmatch(text):
        text = text.replace(".", "")
    return parse_decimal(text)


def check_range(number: float, minimum: float, maximum: float) -> float:
    if not minimum <= number <= maximum:
        raise InvalidValueError(f"expected a number from {minimum:,} to {maximum:,}")
    return number


def build_integer_parser(minimum: int, maximum: int) -> Callable[[str], int]:
    def parse_integer(text: str) -> int:
        number = check_range(parse_grouped_number(text), minimum, maximum)
        if not number.is_integer():
            raise InvalidValueError("expected a whole number")
        return int(number)

    return parse_integer


def build_amount_parser(maximum: int) -> Callable[[str], int]:
    """Return a parser of positive amounts, rounded to whole dollars."""
    return lambda text: round(check_range(parse_grouped_number(text), 1, maximum))


def build_decimal_parser(minimum: float, maximum: float) -> Callable[[str], float]:
    return lambda text: check_range(parse_decimal(text), minimum, maximum)


def build_area_parser(column_values: Collection[str]) -> Callable[[str], float]:
    """Return a parser that reads "1.234" by the decimal separator of the other values."""
    separators = {match[1] for text in column_values if (match := _DECIMAL_SEPARATOR.search(text))}

    def parse_area(text: str) -> float:
        if not _AMBIGUOUS_POINT.fullmatch(text) or separators == {","}:
            return check_range(parse_grouped_number(text), MIN_AREA, MAX_AREA)
        if separators == {"."}:
            return parse_decimal(text)
        raise InvalidValueError(
            "ambiguous: the point may be a decimal or a thousands separator; "
            "save the column without thousands separators, with at most two decimals"
        )

    return parse_area

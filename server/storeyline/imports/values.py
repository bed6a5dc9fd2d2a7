"""Parsers for the coded and composite values of URA's files."""

import re
from collections.abc import Callable, Mapping
from typing import NamedTuple, TypeVar

from storeyline.imports.errors import InvalidValueError
from storeyline.imports.names import normalize_name
from storeyline.imports.numbers import MAX_AREA, build_amount_parser, build_integer_parser

ValueT = TypeVar("ValueT")

MAX_TEXT_LENGTH = 200
MAX_FLOOR = 200

_EMPTY_VALUES = frozenset(
    {"", "-", "--", "\u2013", "\u2014", "na", "na*", "n.a.", "n.a", "n/a", "#n/a"}
    | {"nil", "null", "none", "nan", "unknown"}
)
_RANGE_SEPARATOR = re.compile(r" ?(?:-|\u2013|to) ?", re.IGNORECASE)
_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f]")
_FLOOR = re.compile(r"(B?)(\d{1,3})", re.ASCII)
_BLOCK = re.compile(r"(?:BLK |BLOCK )?(\d+[A-Z]?)((?: ?[,/-] ?\d+[A-Z]?)*) (.+)")
_UNIT = re.compile(r"(B?\d{1,3}) ?- ?(\d{1,5}[A-Z]?)(?:[ ,/].*)?")

parse_price = build_amount_parser(100_000_000_000)
parse_rent = build_amount_parser(10_000_000)
parse_unit_count = build_integer_parser(1, 100_000)
parse_bedrooms = build_integer_parser(0, 99)
parse_floor_count = build_integer_parser(1, MAX_FLOOR)
parse_year = build_integer_parser(1800, 2200)
_parse_district_number = build_integer_parser(1, 28)
_parse_band_bound = build_integer_parser(0, MAX_AREA)


class Address(NamedTuple):
    block: str | None
    street: str
    floor: int | None
    stack: str | None


def make_optional(parse: Callable[[str], ValueT]) -> Callable[[str], ValueT | None]:
    """Wrap `parse` so that an empty cell or a placeholder such as "NA" gives None."""
    return lambda text: None if text.lower() in _EMPTY_VALUES else parse(text)


def build_choice_parser(choices: Mapping[str, ValueT]) -> Callable[[str], ValueT]:
    """Return a parser that looks a value up regardless of case, spacing and punctuation."""
    normalized_choices = {normalize_name(label): value for label, value in choices.items()}

    def parse_choice(text: str) -> ValueT:
        try:
            return normalized_choices[normalize_name(text)]
        except KeyError:
            raise InvalidValueError(f"expected one of: {', '.join(choices)}") from None

    return parse_choice


def parse_text(text: str) -> str:
    if len(text) > MAX_TEXT_LENGTH:
        raise InvalidValueError(f"longer than {MAX_TEXT_LENGTH} characters")
    if _CONTROL_CHARACTER.search(text):
        raise InvalidValueError("contains a control character")
    return text


def parse_name(text: str) -> str:
    """Parse a project or street name into URA's upper case."""
    if not normalize_name(parse_text(text)).strip("\ufffd"):
        raise InvalidValueError("expected a name")
    return text.upper().replace("\u2019", "'")


def parse_district(text: str) -> int:
    return _parse_district_number(text.upper().removeprefix("D"))


def parse_postal_code(text: str) -> str:
    match = re.fullmatch(r"(\d{5,6})(?:[.,]0+)?", text, re.ASCII)
    if not match:
        raise InvalidValueError("expected a six-digit postal code")
    return match[1].zfill(6)


def parse_quarter(text: str) -> str:
    match = re.fullmatch(r"(\d{4})[- ]?Q([1-4])", text.upper(), re.ASCII)
    if not match:
        raise InvalidValueError("expected a quarter, such as 2024-Q3")
    return f"{match[1]}Q{match[2]}"


def parse_completion_year(text: str) -> int | None:
    return None if text.lower() == "uncompleted" else parse_year(text)


def _parse_floor(text: str) -> int:
    match = _FLOOR.fullmatch(text.upper())
    if not match or not 1 <= int(match[2]) <= MAX_FLOOR:
        raise InvalidValueError(f"expected floors from 1 to {MAX_FLOOR}, such as 06 to 10")
    return -int(match[2]) if match[1] else int(match[2])


def parse_floor_range(text: str) -> tuple[int | None, int | None]:
    """Return the lowest and the highest floor. Basement floors are negative."""
    if text.lower() in _EMPTY_VALUES:
        return None, None
    floors = [_parse_floor(part) for part in _RANGE_SEPARATOR.split(text, maxsplit=1)]
    # A single or descending value is a band that was cut off. Only B1 to B5 descends.
    if len(floors) == 1 or floors[0] > floors[1] > 0:
        raise InvalidValueError("expected a band of floors, such as 06 to 10")
    return min(floors), max(floors)


def parse_area_band(text: str) -> tuple[int | None, int | None]:
    """Return the bounds of a band such as "700 to 800". An open-ended band has one."""
    if text.lower() in _EMPTY_VALUES:
        return None, None
    if text[0] in ">\u2265":
        return _parse_band_bound(text[1:].lstrip("= ")), None
    if text[0] in "<\u2264":
        return None, _parse_band_bound(text[1:].lstrip("= "))
    bounds = [_parse_band_bound(part) for part in _RANGE_SEPARATOR.split(text)]
    if len(bounds) != 2 or bounds[0] >= bounds[1]:
        raise InvalidValueError("expected an area band, such as 700 to 800")
    return bounds[0], bounds[1]


def parse_address(text: str) -> Address:
    """Split a REALIS address. A combined unit such as #15-01,02 takes its first stack."""
    location, _, unit = (part.strip() for part in parse_text(text).upper().partition("#"))
    block = None
    if block_match := _BLOCK.fullmatch(location):
        # A bulk sale lists several blocks.
        block = None if block_match[2] else block_match[1]
        location = block_match[3]
    street = parse_name(re.sub(r"^ETC | (?:ETC|ENBLOC)$|,$", "", location))
    if not unit:
        return Address(block, street, None, None)
    unit_match = _UNIT.fullmatch(unit)
    if not unit_match:
        raise InvalidValueError("expected a unit number, such as #08-04")
    return Address(block, street, _parse_floor(unit_match[1]), unit_match[2].zfill(2))


_SEGMENTS = {
    "Core Central Region": "CCR",
    "Rest of Central Region": "RCR",
    "Outside Central Region": "OCR",
    "CCR": "CCR",
    "RCR": "RCR",
    "OCR": "OCR",
}
_LANDED_TYPES = {
    f"{prefix}{house}{suffix}": "landed"
    for house in ("Terrace", "Semi-detached", "Detached")
    for prefix, suffix in (("", ""), ("", " House"), ("Strata ", ""))
}
_PROPERTY_TYPES = {
    "Apartment": "apartment",
    "Condominium": "condo",
    "Executive Condominium": "ec",
    **_LANDED_TYPES,
}

parse_segment = build_choice_parser(_SEGMENTS)
parse_property_type = build_choice_parser(_PROPERTY_TYPES)
# Rental files do not distinguish condominiums from apartments.
parse_rental_property_type = build_choice_parser(
    {"Non-landed Properties": "apartment", "Landed Properties": "landed", **_PROPERTY_TYPES}
)
parse_sale_type = build_choice_parser({"New Sale": "new", "Sub Sale": "sub", "Resale": "resale"})
parse_sale_type_code = build_choice_parser({"1": "new", "2": "sub", "3": "resale"})
parse_area_basis = make_optional(build_choice_parser({"Strata": "strata", "Land": "land"}))
parse_index_series = build_choice_parser(
    {"All Residential": "all", "Landed": "landed", "Non-Landed": "nonLanded"}
)
parse_boolean = build_choice_parser(
    dict.fromkeys(("true", "yes", "y", "1"), True) | dict.fromkeys(("false", "no", "n", "0"), False)
)

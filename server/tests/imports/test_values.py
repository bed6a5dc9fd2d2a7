from datetime import date

import pytest

from storeyline.imports import dates, names, numbers, values
from storeyline.imports.errors import InvalidValueError
from storeyline.imports.tenure import parse_tenure


def parse_first(build_parser, *column_values):
    return build_parser(column_values)(column_values[0])


@pytest.mark.parametrize(
    "text",
    [
        "1327000",
        "$1,327,000",
        "S$ 1,327,000.00",
        "1 327 000",
        "1.327.000,00",
        "1'327'000",
        "1.327000E+06",
    ],
)
def test_a_price_is_read_in_any_locale(text):
    assert values.parse_price(text) == 1_327_000


@pytest.mark.parametrize("text", ["0", "-5", "1,32,7000", "1.33E+06", "nan", "inf", "1_000", ""])
def test_an_invalid_price_is_rejected(text):
    with pytest.raises(InvalidValueError):
        values.parse_price(text)


@pytest.mark.parametrize(
    ("column_values", "expected"),
    [
        (["1,228.4"], 1228.4),
        (["228,4"], 228.4),
        (["1,234"], 1234),
        (["1.234", "228,4"], 1234),
        (["764.237", "228.4"], 764.237),
    ],
)
def test_an_area_is_read_by_its_column(column_values, expected):
    assert parse_first(numbers.build_area_parser, *column_values) == expected


def test_an_area_that_its_column_does_not_settle_is_rejected():
    with pytest.raises(InvalidValueError, match="ambiguous"):
        parse_first(numbers.build_area_parser, "1.234", "71")


@pytest.mark.parametrize(
    "text",
    [
        *("Apr-24", "APR 2024", "April 2024", "2024-04", "04/2024", "2024-04-01", "1-Apr-24"),
        *("2024-04-01 00:00:00", "Apr 1, 2024", "45383"),
    ],
)
def test_a_month_is_read_as_excel_rewrites_it(text):
    assert parse_first(dates.build_month_parser, text) == date(2024, 4, 1)


@pytest.mark.parametrize("column_values", [["01/04/24", "01/05/24"], ["4/1/2024", "5/1/2024"]])
def test_a_column_of_months_settles_the_order_of_day_and_month(column_values):
    assert parse_first(dates.build_month_parser, *column_values) == date(2024, 4, 1)


@pytest.mark.parametrize("text", ["01/04/24", "24-Apr", "2025-04-24"])
def test_an_ambiguous_month_is_rejected(text):
    with pytest.raises(InvalidValueError, match="ambiguous"):
        parse_first(dates.build_month_parser, text)


@pytest.mark.parametrize(
    ("other_value", "expected"), [("25/04/24", date(2024, 4, 3)), ("04/25/24", date(2024, 3, 4))]
)
def test_a_day_above_twelve_settles_the_order_of_day_and_month(other_value, expected):
    assert parse_first(dates.build_day_parser, "03/04/24", other_value) == expected


@pytest.mark.parametrize("other_values", [["05/06/24"], ["25/04/24", "04/25/24"]])
def test_a_day_that_its_column_does_not_settle_is_rejected(other_values):
    with pytest.raises(InvalidValueError, match="ambiguous"):
        parse_first(dates.build_day_parser, "03/04/24", *other_values)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("21 Example Road #08-04", ("21", "EXAMPLE ROAD", 8, "04")),
        ("21A EXAMPLE ROAD #B1-01", ("21A", "EXAMPLE ROAD", -1, "01")),
        ("21 EXAMPLE ROAD #15-01,02", ("21", "EXAMPLE ROAD", 15, "01")),
        ("21 EXAMPLE ROAD #15-01/02", ("21", "EXAMPLE ROAD", 15, "01")),
        ("21 EXAMPLE ROAD #12-409A", ("21", "EXAMPLE ROAD", 12, "409A")),
        ("7 LORONG 26 GEYLANG", ("7", "LORONG 26 GEYLANG", None, None)),
        ("21,23 ETC EXAMPLE ROAD", (None, "EXAMPLE ROAD", None, None)),
    ],
)
def test_an_address_is_split(text, expected):
    assert values.parse_address(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("06-10", (6, 10)), ("B1 to B5", (-5, -1)), ("-", (None, None))]
)
def test_a_floor_range_is_split(text, expected):
    assert values.parse_floor_range(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("900 to 1,000", (900, 1000)), (">3000", (3000, None)), ("<=1000", (None, 1000))],
)
def test_an_area_band_is_split(text, expected):
    assert values.parse_area_band(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Freehold", ("freehold", None, None)),
        ("99 yrs lease commencing from 2017", ("leasehold", 99, 2017)),
        ("999 yrs lease commencing from 1885", ("freehold", 999, 1885)),
        ("110 years leasehold", ("leasehold", 110, None)),
        ("99 Yrs From 18/08/2017", ("leasehold", 99, 2017)),
        ("Statutory grant", (None, None, None)),
    ],
)
def test_tenure_text_is_classified(text, expected):
    assert parse_tenure(text) == expected


@pytest.mark.parametrize(
    "expected",
    [
        *("D'Leedon", "8@Woodleigh", "Pollen Collection II", "Example EC", "Bishan MRT View"),
        *("The Sail @ Marina Bay", "King's Road", "Reflections at Keppel Bay", "St. Regis"),
        *("Enchanté", "RV Altitude", "One-North Eden", "McNair Road", "Lorong 24A Geylang"),
    ],
)
def test_a_name_is_shown_in_title_case(expected):
    assert names.format_title(expected.upper()) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [("THE SAIL @ MARINA BAY", "the-sail-at-marina-bay"), ("D'LÉEDON", "dleedon"), ("# 1", "1")],
)
def test_an_id_is_a_readable_slug(name, expected):
    assert names.build_slug(name) == expected

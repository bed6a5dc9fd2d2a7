"""The supported file formats: their columns, and the parser of each column."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from typing import Any

from storeyline.imports import dates, numbers, values
from storeyline.imports.values import make_optional

Parser = Callable[[str], Any]


@dataclass(frozen=True)
class Column:
    field: str
    # The current header, then older spellings.
    headers: tuple[str, ...]
    # Receives the column's distinct values, which can decide an ambiguous one.
    build_parser: Callable[[Collection[str]], Parser]
    is_required: bool = True


@dataclass(frozen=True, eq=False)
class Layout:
    name: str
    # The data set's credit for files of this layout.
    source: str | None
    columns: tuple[Column, ...]


def _define_column(field: str, parse: Parser, *headers: str, is_required: bool = True) -> Column:
    return Column(field, headers, lambda _values: parse, is_required)


_SALES_SOURCE = "URA private residential transactions"
_RENTALS_SOURCE = "URA private residential rental contracts"
_INDEX_SOURCE = "URA private residential price index"

_parse_optional_text = make_optional(values.parse_text)
_parse_optional_price = make_optional(values.parse_price)
_parse_optional_bedrooms = make_optional(values.parse_bedrooms)
_parse_latitude = numbers.build_decimal_parser(1.1, 1.5)
_parse_longitude = numbers.build_decimal_parser(103.5, 104.2)
_parse_index_value = numbers.build_decimal_parser(0.1, 100_000)
_parse_svy21_coordinate = make_optional(numbers.build_decimal_parser(0, 70_000))

# These belong to a JSON entry; the other JSON columns belong to its rows.
JSON_ENTRY_HEADERS = frozenset({"project", "street", "x", "y", "marketSegment"})
_JSON_COLUMNS = (
    _define_column("name", values.parse_name, "project"),
    _define_column("street", values.parse_name, "street"),
    _define_column("x", _parse_svy21_coordinate, "x", is_required=False),
    _define_column("y", _parse_svy21_coordinate, "y", is_required=False),
    _define_column("district", values.parse_district, "district"),
)

SALES_JSON = Layout(
    "URA sales JSON",
    _SALES_SOURCE,
    (
        *_JSON_COLUMNS,
        _define_column("segment", make_optional(values.parse_segment), "marketSegment"),
        _define_column("month", dates.parse_compact_month, "contractDate"),
        _define_column("area_sqm", numbers.build_decimal_parser(1, numbers.MAX_AREA), "area"),
        _define_column("price", values.parse_price, "price"),
        _define_column("nett_price", _parse_optional_price, "nettPrice", is_required=False),
        _define_column("floor_range", values.parse_floor_range, "floorRange"),
        _define_column("sale_type", values.parse_sale_type_code, "typeOfSale"),
        _define_column("unit_count", values.parse_unit_count, "noOfUnits"),
        _define_column("area_basis", values.parse_area_basis, "typeOfArea"),
        _define_column("property_type", values.parse_property_type, "propertyType"),
        _define_column("tenure", _parse_optional_text, "tenure"),
    ),
)

RENTALS_JSON = Layout(
    "URA rentals JSON",
    _RENTALS_SOURCE,
    (
        *_JSON_COLUMNS,
        _define_column("month", dates.parse_compact_month, "leaseDate"),
        _define_column("area_band", values.parse_area_band, "areaSqft"),
        _define_column("monthly_rent", values.parse_rent, "rent"),
        _define_column("bedrooms", _parse_optional_bedrooms, "noOfBedRoom", is_required=False),
        _define_column("property_type", values.parse_rental_property_type, "propertyType"),
    ),
)

_SALES_CSV_COLUMNS = (
    _define_column("name", values.parse_name, "Project Name"),
    _define_column("price", values.parse_price, "Transacted Price ($)"),
    _define_column("sale_type", values.parse_sale_type, "Type of Sale"),
    _define_column("area_basis", values.parse_area_basis, "Type of Area"),
    Column("area_sqm", ("Area (SQM)",), numbers.build_area_parser),
    _define_column("nett_price", _parse_optional_price, "Nett Price($)"),
    _define_column("property_type", values.parse_property_type, "Property Type"),
    _define_column("unit_count", values.parse_unit_count, "Number of Units", "No. of Units"),
    _define_column("tenure", _parse_optional_text, "Tenure"),
    _define_column("district", values.parse_district, "Postal District"),
)

SALES_CSV = Layout(
    "URA e-service sales",
    _SALES_SOURCE,
    (
        *_SALES_CSV_COLUMNS,
        Column("month", ("Sale Date",), dates.build_month_parser),
        _define_column("street", values.parse_name, "Street Name"),
        _define_column("segment", make_optional(values.parse_segment), "Market Segment"),
        _define_column("floor_range", values.parse_floor_range, "Floor Level"),
    ),
)

REALIS_CSV = Layout(
    "REALIS sales",
    "URA REALIS",
    (
        *_SALES_CSV_COLUMNS,
        Column("date", ("Sale Date",), dates.build_date_parser),
        _define_column("address", values.parse_address, "Address"),
        _define_column(
            "completion_year",
            make_optional(values.parse_completion_year),
            "Completion Date",
            is_required=False,
        ),
    ),
)

RENTALS_CSV = Layout(
    "URA e-service rentals",
    _RENTALS_SOURCE,
    (
        _define_column("name", values.parse_name, "Project Name", "Building/Project Name"),
        _define_column("street", values.parse_name, "Street Name"),
        _define_column("district", values.parse_district, "Postal District"),
        _define_column("property_type", values.parse_rental_property_type, "Property Type", "Type"),
        _define_column(
            "bedrooms",
            _parse_optional_bedrooms,
            "No of Bedroom",
            "No. of Bedroom(for Non-Landed Only)",
        ),
        _define_column(
            "monthly_rent", values.parse_rent, "Monthly Rent ($)", "Monthly Gross Rent($)"
        ),
        _define_column("area_band", values.parse_area_band, "Floor Area (SQFT)"),
        Column("month", ("Lease Commencement Date",), dates.build_month_parser),
    ),
)

LISTINGS = Layout(
    "Listings",
    None,
    (
        _define_column("name", values.parse_name, "project_name"),
        _define_column("asking_price", values.parse_price, "asking_price"),
        Column("area_sqft", ("area_sqft",), numbers.build_area_parser),
        _define_column("bedrooms", _parse_optional_bedrooms, "bedrooms"),
        Column("posted_at", ("posted_at",), dates.build_day_parser),
    ),
)

PROJECT_ATTRIBUTES = Layout(
    "Project attributes",
    None,
    (
        _define_column("name", values.parse_name, "project_name"),
        _define_column("units", make_optional(values.parse_unit_count), "units"),
        _define_column("completion_year", make_optional(values.parse_year), "completion_year"),
        _define_column(
            "is_year_estimated", make_optional(values.parse_boolean), "is_year_estimated"
        ),
        _define_column("floors", make_optional(values.parse_floor_count), "floors"),
        _define_column("lat", make_optional(_parse_latitude), "lat"),
        _define_column("lng", make_optional(_parse_longitude), "lng"),
    ),
)

PROJECT_ALIASES = Layout(
    "Project aliases",
    None,
    (
        _define_column("alias", values.parse_name, "alias"),
        _define_column("name", values.parse_name, "project_name"),
    ),
)

POSTAL_CODES = Layout(
    "Postal codes",
    "OneMap postal codes (Singapore Land Authority)",
    (
        _define_column("code", values.parse_postal_code, "postal_code"),
        _define_column("block", values.parse_text, "block"),
        _define_column("street", values.parse_text, "street"),
        _define_column("building", _parse_optional_text, "building"),
        _define_column("lat", _parse_latitude, "lat"),
        _define_column("lng", _parse_longitude, "lng"),
    ),
)

PRICE_INDEX_BY_SEGMENT = Layout(
    "URA price index by segment",
    _INDEX_SOURCE,
    (
        _define_column("series", values.parse_segment, "market_segment"),
        _define_column("quarter", values.parse_quarter, "quarter"),
        _define_column("value", _parse_index_value, "price_index"),
    ),
)

PRICE_INDEX_BY_TYPE = Layout(
    "URA price index by type",
    _INDEX_SOURCE,
    (
        _define_column("series", values.parse_index_series, "property_type"),
        _define_column("quarter", values.parse_quarter, "quarter"),
        _define_column("value", _parse_index_value, "index"),
    ),
)

TABULAR_LAYOUTS = (
    SALES_CSV,
    REALIS_CSV,
    RENTALS_CSV,
    LISTINGS,
    PROJECT_ATTRIBUTES,
    PROJECT_ALIASES,
    POSTAL_CODES,
    PRICE_INDEX_BY_SEGMENT,
    PRICE_INDEX_BY_TYPE,
)

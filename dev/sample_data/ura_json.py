"""Formats records as URA Data Service responses."""

from bisect import bisect
from collections import defaultdict
from typing import Any

from pyproj import Transformer

from dev.sample_data.models import Market, Project, Rental, Sale
from storeyline.projects.models import SQFT_PER_SQM

JsonObject = dict[str, Any]

TO_SVY21 = Transformer.from_crs("EPSG:4326", "EPSG:3414", always_xy=True)
SALE_TYPE_CODES = {"new": "1", "sub": "2", "resale": "3"}
LANDED_RENTAL_TYPES = {
    "Terrace": "Terrace House",
    "Semi-detached": "Semi-Detached House",
    "Detached": "Detached House",
}
FLOORS_PER_BAND = 5
MAX_BANDED_AREA_SQFT = 3000
# The smallest areas of flats with 2, 3, 4 and 5 bedrooms.
BEDROOM_THRESHOLDS_SQM = [56, 84, 120, 170]


def count_bedrooms(project: Project, area_sqm: int) -> int | None:
    return None if project.is_landed else 1 + bisect(BEDROOM_THRESHOLDS_SQM, area_sqm)


def format_tenure(market: Market, project: Project) -> str:
    if project.lease_years is None:
        return "Freehold"
    start_year = market.get_date(project.launch_month).year - 1
    if project.lease_years == 999:
        start_year = 1885
    return f"{project.lease_years} yrs lease commencing from {start_year}"


def format_floor_range(project: Project, sale: Sale) -> str:
    if project.is_landed or sale.unit_count > 1:
        return "-"
    if sale.unit.floor < 0:
        return "B1-B5"
    lowest_floor = (sale.unit.floor - 1) // FLOORS_PER_BAND * FLOORS_PER_BAND + 1
    return f"{lowest_floor:02}-{lowest_floor + FLOORS_PER_BAND - 1:02}"


def format_area_band(area_sqm: int) -> str:
    lower_bound = int(area_sqm * SQFT_PER_SQM // 100 * 100)
    if lower_bound >= MAX_BANDED_AREA_SQFT:
        return f">{MAX_BANDED_AREA_SQFT}"
    return f"{lower_bound}-{lower_bound + 100}"


def format_project(project: Project) -> JsonObject:
    entry = {"project": project.name, "street": project.street}
    if project.position is None:
        return entry
    lat, lng = project.position
    x, y = TO_SVY21.transform(lng, lat)
    return {**entry, "x": f"{x:.4f}", "y": f"{y:.4f}"}


def format_sale(market: Market, project: Project, sale: Sale) -> JsonObject:
    return {
        "contractDate": f"{market.get_date(sale.month):%m%y}",
        "area": str(sale.unit.area_sqm),
        "price": str(sale.price),
        "floorRange": format_floor_range(project, sale),
        "typeOfSale": SALE_TYPE_CODES[sale.sale_type],
        "noOfUnits": str(sale.unit_count),
        "typeOfArea": "Land" if project.is_landed else "Strata",
        "propertyType": project.property_type,
        "district": f"{project.district.number:02}",
        "tenure": format_tenure(market, project),
    }


def format_rental(market: Market, project: Project, rental: Rental) -> JsonObject:
    property_type = LANDED_RENTAL_TYPES.get(project.property_type, "Non-landed Properties")
    if project.property_type == "Executive Condominium":
        property_type = project.property_type
    return {
        "leaseDate": f"{market.get_date(rental.month):%m%y}",
        "areaSqft": format_area_band(rental.area_sqm),
        "rent": rental.monthly_rent,
        "noOfBedRoom": str(count_bedrooms(project, rental.area_sqm) or "NA"),
        "propertyType": property_type,
        "district": f"{project.district.number:02}",
    }


def format_response(entries: list[JsonObject]) -> JsonObject:
    return {"Result": entries, "Status": "Success"}


def format_sales_response(market: Market) -> JsonObject:
    return format_response(
        [
            {
                **format_project(project),
                "marketSegment": project.district.segment,
                "transaction": [format_sale(market, project, sale) for sale in sales],
            }
            for project, sales, _, _ in market.records
            if sales
        ]
    )


def format_rental_responses(market: Market) -> dict[str, JsonObject]:
    """Return one response per quarter, keyed like "2026Q3"."""
    entries_by_quarter = defaultdict(list)
    for project, _, rentals, _ in market.records:
        rows_by_quarter = defaultdict(list)
        for rental in rentals:
            lease_date = market.get_date(rental.month)
            quarter = f"{lease_date.year}Q{(lease_date.month + 2) // 3}"
            rows_by_quarter[quarter].append(format_rental(market, project, rental))
        for quarter, rows in rows_by_quarter.items():
            entries_by_quarter[quarter].append({**format_project(project), "rental": rows})
    return {quarter: format_response(entries) for quarter, entries in entries_by_quarter.items()}

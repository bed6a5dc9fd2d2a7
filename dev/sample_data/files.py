"""Writes a generated market as import files."""

import csv
import json
from collections.abc import Iterable, Iterator
from pathlib import Path

from dev.sample_data.models import MONTH_COUNT, Market, Project, Sale
from dev.sample_data.ura_json import (
    count_bedrooms,
    format_rental_responses,
    format_sales_response,
    format_tenure,
)
from storeyline.projects.models import SQFT_PER_SQM

CsvRow = dict[str, object]

REALIS_SALE_TYPES = {"new": "New Sale", "sub": "Sub Sale", "resale": "Resale"}


def get_completion_year(market: Market, project: Project) -> int | None:
    if project.completion_month >= MONTH_COUNT:
        return None
    return market.get_date(project.completion_month).year


def format_realis_row(market: Market, project: Project, sale: Sale) -> CsvRow:
    unit = sale.unit
    floor = f"B{-unit.floor}" if unit.floor < 0 else f"{unit.floor:02}"
    area_sqft = unit.area_sqm * SQFT_PER_SQM
    return {
        "Project Name": project.name,
        "Transacted Price ($)": f"{sale.price:,}",
        "Area (SQFT)": f"{area_sqft:,.2f}",
        "Unit Price ($ PSF)": f"{sale.price / area_sqft:,.0f}",
        "Sale Date": f"{market.get_date(sale.month, sale.day):%d %b %Y}",
        "Address": f"{unit.block} {project.street} #{floor}-{unit.stack:02}",
        "Type of Sale": REALIS_SALE_TYPES[sale.sale_type],
        "Type of Area": "Strata",
        "Area (SQM)": unit.area_sqm,
        "Unit Price ($ PSM)": f"{sale.price / unit.area_sqm:,.0f}",
        "Nett Price($)": "-",
        "Property Type": project.property_type,
        "Number of Units": sale.unit_count,
        "Tenure": format_tenure(market, project),
        "Completion Date": get_completion_year(market, project) or "Uncompleted",
        "Postal Code": project.postal_code,
        "Postal District": f"{project.district.number:02}",
        "Postal Sector": project.district.postal_sector,
    }


def format_realis_rows(market: Market) -> Iterator[CsvRow]:
    """Repeat sales of the JSON file with their day, block, floor and stack."""
    for project, sales, _, _ in market.records:
        if project.has_unit_records:
            yield from (format_realis_row(market, project, sale) for sale in sales)


def format_listing_rows(market: Market) -> Iterator[CsvRow]:
    for project, _, _, listings in market.records:
        for listing in listings:
            yield {
                "project_name": project.name,
                "asking_price": listing.asking_price,
                "area_sqft": round(listing.area_sqm * SQFT_PER_SQM),
                "bedrooms": count_bedrooms(project, listing.area_sqm),
                "posted_at": market.get_date(MONTH_COUNT - 1, listing.day),
            }


def format_attribute_rows(market: Market) -> Iterator[CsvRow]:
    for project, *_ in market.records:
        yield {
            "project_name": project.name,
            "units": project.unit_count,
            "completion_year": get_completion_year(market, project),
            "is_year_estimated": "true" if project.is_landed else None,
            "floors": None if project.is_landed else project.floor_count,
            "lat": None,
            "lng": None,
        }


def format_postal_code_rows(market: Market) -> Iterator[CsvRow]:
    for project, *_ in market.records:
        if project.position is not None:
            yield {
                "postal_code": project.postal_code,
                "block": project.blocks[0],
                "street": project.street,
                "building": project.name,
                "lat": project.position[0],
                "lng": project.position[1],
            }


def write_csv(path: Path, rows: Iterable[CsvRow]) -> None:
    first_row, *other_rows = rows
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, fieldnames=list(first_row))
        writer.writeheader()
        writer.writerows([first_row, *other_rows])


def write_files(market: Market, output_directory: Path) -> None:
    (output_directory / "sales.json").write_text(json.dumps(format_sales_response(market)))
    for quarter, response in format_rental_responses(market).items():
        (output_directory / f"rentals_{quarter}.json").write_text(json.dumps(response))
    write_csv(output_directory / "realis.csv", format_realis_rows(market))
    write_csv(output_directory / "listings.csv", format_listing_rows(market))
    write_csv(output_directory / "project_attributes.csv", format_attribute_rows(market))
    write_csv(output_directory / "postal_codes.csv", format_postal_code_rows(market))

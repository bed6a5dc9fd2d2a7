"""Builds source files from plain descriptions of sales and leases."""

import csv
import io
import json
from dataclasses import dataclass
from datetime import date
from itertools import groupby

SALES_HEADER = (
    "Project Name,Transacted Price ($),Area (SQFT),Unit Price ($ PSF),Sale Date,Street Name,"
    "Type of Sale,Type of Area,Area (SQM),Unit Price ($ PSM),Nett Price($),Property Type,"
    "Number of Units,Tenure,Postal District,Market Segment,Floor Level"
)
REALIS_HEADER = (
    "Project Name,Transacted Price ($),Area (SQFT),Unit Price ($ PSF),Sale Date,Address,"
    "Type of Sale,Type of Area,Area (SQM),Unit Price ($ PSM),Nett Price($),Property Type,"
    "Number of Units,Tenure,Completion Date,Purchaser Address Indicator,Postal Code,"
    "Postal District,Postal Sector,Planning Region,Planning Area"
)
RENTALS_HEADER = (
    "Project Name,Street Name,Postal District,Property Type,No of Bedroom,Monthly Rent ($),"
    "Floor Area (SQM),Floor Area (SQFT),Lease Commencement Date"
)
LISTINGS_HEADER = "project_name,asking_price,area_sqft,bedrooms,posted_at"
ATTRIBUTES_HEADER = "project_name,units,completion_year,is_year_estimated,floors,lat,lng"
ALIASES_HEADER = "alias,project_name"
POSTAL_CODES_HEADER = "postal_code,block,street,building,lat,lng"

_SALE_TYPE_CODES = {"New Sale": "1", "Sub Sale": "2", "Resale": "3"}


@dataclass(frozen=True)
class SaleRow:
    """A sale in a month of 2024."""

    month: int = 4
    price: int = 1_327_000
    project: str = "EXAMPLE COURT"
    street: str = "EXAMPLE ROAD"
    district: int = 3
    area_sqm: float = 71
    floor_range: str = "06-10"
    sale_type: str = "Resale"
    property_type: str = "Apartment"
    area_basis: str = "Strata"
    tenure: str = "99 yrs lease commencing from 2017"
    unit_count: int = 1
    nett_price: int | None = None
    # SVY21 x and y, which only JSON has.
    position: tuple[float, float] | None = None
    # Only REALIS has these.
    day: int = 12
    address: str = "21 EXAMPLE ROAD #08-04"
    completion: str = "2022"


@dataclass(frozen=True)
class LeaseRow:
    """A rental contract in a month of 2024."""

    month: int = 7
    rent: int = 4000
    project: str = "EXAMPLE COURT"
    street: str = "EXAMPLE ROAD"
    area_band: str = "700-800"
    bedrooms: str = "2"
    property_type: str = "Non-landed Properties"


def build_monthly_sales(first_month, last_month, per_month=1, **fields):
    """Build distinct sales. A month has the same sales in every call."""
    return [
        SaleRow(month=month, price=1_000_000 + month * 1000 + index, **fields)
        for month in range(first_month, last_month + 1)
        for index in range(per_month)
    ]


def _group_entries(rows):
    def get_entry_key(row):
        return row.project, row.street

    return [list(group) for _, group in groupby(sorted(rows, key=get_entry_key), get_entry_key)]


def build_sales_entries(sales):
    entries = []
    for rows in _group_entries(sales):
        entry = {"project": rows[0].project, "street": rows[0].street, "marketSegment": "RCR"}
        if rows[0].position:
            entry["x"], entry["y"] = map(str, rows[0].position)
        entry["transaction"] = [
            {
                "contractDate": f"{sale.month:02}24",
                "area": str(sale.area_sqm),
                "price": str(sale.price),
                **({"nettPrice": str(sale.nett_price)} if sale.nett_price else {}),
                "floorRange": sale.floor_range,
                "typeOfSale": _SALE_TYPE_CODES[sale.sale_type],
                "noOfUnits": str(sale.unit_count),
                "typeOfArea": sale.area_basis,
                "propertyType": sale.property_type,
                "district": f"{sale.district:02}",
                "tenure": sale.tenure,
            }
            for sale in rows
        ]
        entries.append(entry)
    return entries


def build_sales_json(sales):
    return json.dumps({"Result": build_sales_entries(sales), "Status": "Success"})


def build_rentals_json(leases):
    entries = [
        {
            "project": rows[0].project,
            "street": rows[0].street,
            "rental": [
                {
                    "leaseDate": f"{lease.month:02}24",
                    "areaSqft": lease.area_band,
                    "rent": lease.rent,
                    "noOfBedRoom": lease.bedrooms,
                    "propertyType": lease.property_type,
                    "district": "03",
                }
                for lease in rows
            ],
        }
        for rows in _group_entries(leases)
    ]
    return json.dumps({"Result": entries, "Status": "Success"})


def format_csv(rows, **format_parameters):
    output = io.StringIO()
    csv.writer(output, **{"lineterminator": "\n", **format_parameters}).writerows(rows)
    return output.getvalue()


def join_lines(*lines):
    return "".join(f"{line}\n" for line in lines)


def _format_month(month):
    return date(2024, month, 1).strftime("%b-%y")


def _list_sale_cells(sale, sale_date, location):
    nett_price = f"{sale.nett_price:,}" if sale.nett_price else "-"
    return [
        *(sale.project, f"{sale.price:,}", "764.24", "1,736", sale_date, location),
        *(sale.sale_type, sale.area_basis, f"{sale.area_sqm:,}", "18,690", nett_price),
        *(sale.property_type, str(sale.unit_count), sale.tenure),
    ]


def build_sales_table(sales):
    return [SALES_HEADER.split(",")] + [
        [
            *_list_sale_cells(sale, _format_month(sale.month), sale.street),
            f"{sale.district:02}",
            "Rest of Central Region",
            sale.floor_range if sale.floor_range == "-" else sale.floor_range.replace("-", " to "),
        ]
        for sale in sales
    ]


def build_sales_csv(sales):
    return format_csv(build_sales_table(sales))


def build_realis_csv(sales):
    rows = [
        [
            *_list_sale_cells(sale, f"{date(2024, sale.month, sale.day):%d %b %Y}", sale.address),
            *(sale.completion, "Private", "148960", f"{sale.district:02}", "14"),
            *("Central Region", "Queenstown"),
        ]
        for sale in sales
    ]
    return format_csv([REALIS_HEADER.split(","), *rows])


def build_rentals_csv(leases):
    rows = [
        [
            *(lease.project, lease.street, "03", lease.property_type, lease.bedrooms),
            *(f"{lease.rent:,}", "70 to 80", lease.area_band.replace("-", " to ")),
            _format_month(lease.month),
        ]
        for lease in leases
    ]
    return format_csv([RENTALS_HEADER.split(","), *rows])

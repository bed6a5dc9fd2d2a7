"""Loads priced sales into NumPy arrays, for the trend index and the price estimates."""

from bisect import bisect_left
from dataclasses import dataclass
from datetime import date
from typing import Any

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import ColumnElement, Float, Integer, cast, func, select
from sqlalchemy.orm import Session

from storeyline.projects.models import IS_PRICED_SALE, SQFT_PER_SQM, Project, Transaction

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.intp]
# Structured arrays: one record per row, one named field per column.
Records = NDArray[Any]

# The middle of the lowest band, for a sale that states no floor.
DEFAULT_FLOOR = 3

# Months since January of year 0, the SQL form of get_month_number.
SALE_MONTH_NUMBER = cast(
    func.date_part("year", Transaction.month) * 12 + func.date_part("month", Transaction.month) - 1,
    Integer,
)

# Field name: (NumPy type, SQL expression).
SALE_FIELDS: dict[str, tuple[str, Any]] = {
    "id": ("i8", Transaction.id),
    "month": ("i4", SALE_MONTH_NUMBER),
    "area_sqft": ("f8", Transaction.area_sqm * SQFT_PER_SQM),
    "floor": (
        "f8",
        func.coalesce(
            cast(Transaction.floor_from + Transaction.floor_to, Float) * 0.5, DEFAULT_FLOOR
        ),
    ),
    "is_new": ("?", Transaction.sale_type == "new"),
    "is_resale": ("?", Transaction.sale_type == "resale"),
    "log_psf": ("f8", func.ln(Transaction.psf)),
}
SALE_DTYPE = np.dtype(
    [("project_index", "i4"), *((name, dtype) for name, (dtype, _) in SALE_FIELDS.items())]
)

# Named as Project's attributes. A null becomes NaN, or the text "None".
PROJECT_DTYPE = np.dtype(
    [
        ("id", "O"),
        ("district", "i4"),
        ("segment", "U4"),
        ("type", "U9"),
        ("tenure_class", "U9"),
        ("lease_start_year", "f8"),
        ("completion_year", "f8"),
        ("lat", "f8"),
        ("lng", "f8"),
    ]
)


@dataclass(frozen=True)
class PricedSales:
    """`sales` is ordered by project, month and id; its `project_index` points into `projects`."""

    projects: Records
    sales: Records

    def select_projects(self, is_selected: NDArray[np.bool_]) -> "PricedSales":
        """Keep the projects for which `is_selected` is true, and their sales."""
        sales = self.sales[is_selected[self.sales["project_index"]]]
        sales["project_index"] = (np.cumsum(is_selected) - 1)[sales["project_index"]]
        return PricedSales(self.projects[is_selected], sales)

    def get_project_sales(self, project_index: int) -> Records:
        # np.searchsorted would copy the strided field on every call.
        project_indexes = self.sales["project_index"]
        start = bisect_left(project_indexes, project_index)
        return self.sales[start : bisect_left(project_indexes, project_index + 1, start)]


def get_month_number(month: date) -> int:
    return month.year * 12 + month.month - 1


def get_month_date(month_number: int) -> date:
    return date(month_number // 12, month_number % 12 + 1, 1)


def compute_log_area(sales: Records) -> FloatArray:
    """Return log area, 0 at 1,000 sq ft."""
    return np.asarray(np.log(sales["area_sqft"] / 1000))


def compute_log_floor(sales: Records) -> FloatArray:
    """Return log(floor + 3), 0 at floor 8. A basement counts as floor 1."""
    return np.asarray(np.log((np.maximum(sales["floor"], 1) + 3) / 11))


def load_priced_sales(session: Session, *conditions: ColumnElement[bool]) -> PricedSales:
    """Load the priced sales that meet `conditions`, and the projects that have any."""
    project_columns = [getattr(Project, name) for name in PROJECT_DTYPE.names or ()]
    sale_columns = [func.array_agg(expression) for _, expression in SALE_FIELDS.values()]
    rows = session.execute(
        select(*project_columns, *sale_columns)
        .join(Transaction, Transaction.project_id == Project.id)
        .where(IS_PRICED_SALE, Transaction.psf > 0, *conditions)
        .group_by(Project.id)
        .order_by(Project.id)
    )
    projects = []
    sales_by_project = [np.empty(0, SALE_DTYPE)]
    for project_index, row in enumerate(rows):
        projects.append(tuple(row[: len(project_columns)]))
        sales = np.empty(len(row[-1]), SALE_DTYPE)
        sales["project_index"] = project_index
        for name, values in zip(SALE_FIELDS, row[len(project_columns) :], strict=True):
            sales[name] = values
        sales_by_project.append(sales[np.lexsort((sales["id"], sales["month"]))])
    return PricedSales(
        np.array(projects, PROJECT_DTYPE), np.concatenate(sales_by_project, dtype=SALE_DTYPE)
    )

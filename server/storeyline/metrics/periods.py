"""Calendar arithmetic for periods, months and quarters."""

from datetime import date
from enum import IntEnum
from functools import lru_cache

# Capital gain compares the first and last window of a period; Cheap deals looks at the last.
WINDOW_MONTHS = 6

QUARTER_PATTERN = r"^[12][0-9]{3}Q[1-4]$"


class Period(IntEnum):
    """A number of calendar months that ends with the month of the newest sale."""

    ONE_YEAR = 12
    TWO_YEARS = 24
    FIVE_YEARS = 60


@lru_cache(maxsize=1024)
def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def get_start_month(end_month: date, month_count: int) -> date:
    """Return the first of the `month_count` months that end with `end_month`."""
    return add_months(end_month, 1 - month_count)


@lru_cache(maxsize=1024)
def format_month(month: date) -> str:
    return month.isoformat()[:7]


def format_period_bounds(end_month: date | None, period: Period) -> tuple[str | None, str | None]:
    """Return the period's first and last month, both None when no sale has been imported."""
    if end_month is None:
        return None, None
    return format_month(get_start_month(end_month, period)), format_month(end_month)


@lru_cache(maxsize=1024)
def format_quarter(month: date) -> str:
    return f"{month.year}Q{(month.month + 2) // 3}"


def parse_quarter(quarter: str) -> date:
    """Return the first month of a quarter that matches QUARTER_PATTERN."""
    return date(int(quarter[:4]), int(quarter[5]) * 3 - 2, 1)

"""Derives the class, length and start of a lease from URA's tenure text."""

import re
from typing import NamedTuple

from storeyline.projects.models import TenureClass

MIN_FREEHOLD_LEASE_YEARS = 900

_LEASE = re.compile(r"(\d{1,6})[ -]?(?:yrs?|years?)\b(?:.*\bfrom .*?(\d{4}))?", re.ASCII)


class Tenure(NamedTuple):
    tenure_class: TenureClass | None = None
    lease_years: int | None = None
    lease_start_year: int | None = None


def parse_tenure(text: str | None) -> Tenure:
    """Return only None values for text that is missing or not recognized."""
    text = (text or "").lower()
    if text.startswith("freehold"):
        return Tenure("freehold")
    match = _LEASE.match(text)
    if not match:
        return Tenure()
    lease_years = int(match[1])
    return Tenure(
        "freehold" if lease_years >= MIN_FREEHOLD_LEASE_YEARS else "leasehold",
        lease_years,
        int(match[2]) if match[2] else None,
    )

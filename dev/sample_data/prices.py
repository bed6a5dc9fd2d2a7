"""The price model: district, project, time, size and floor effects, multiplied together."""

import math

from dev.sample_data.models import MONTH_COUNT, Project, Unit
from storeyline.projects.models import SQFT_PER_SQM

YEARLY_GROWTH = {"CCR": 0.028, "RCR": 0.052, "OCR": 0.061}
YEARLY_RENT_GROWTH = 0.055
GROSS_YIELDS = {"CCR": 0.03, "RCR": 0.033, "OCR": 0.036}
LANDED_RENT_FACTOR = 0.6

REFERENCE_FLAT_AREA_SQM = 85
REFERENCE_LAND_AREA_SQM = 600
PRICE_SIZE_ELASTICITY = -0.1
RENT_SIZE_ELASTICITY = -0.35
PREMIUM_PER_FLOOR = 0.0045


def compute_growth_factor(yearly_growth: float, month: int) -> float:
    """Return the level relative to the last month. Growth is fastest at the start."""
    remaining_share = (MONTH_COUNT - 1 - month) / MONTH_COUNT
    return math.exp(-yearly_growth * MONTH_COUNT / 12 * remaining_share**1.35)


def compute_base_price(project: Project, area_sqm: int, size_elasticity: float) -> float:
    reference_area_sqm = REFERENCE_LAND_AREA_SQM if project.is_landed else REFERENCE_FLAT_AREA_SQM
    size_factor = (area_sqm / reference_area_sqm) ** size_elasticity
    return project.district.psf * size_factor * area_sqm * SQFT_PER_SQM


def compute_price(project: Project, unit: Unit, month: int) -> float:
    yearly_growth = YEARLY_GROWTH[project.district.segment] + project.yearly_drift
    floor_offset = unit.floor - (project.floor_count + 1) / 2
    return (
        compute_base_price(project, unit.area_sqm, PRICE_SIZE_ELASTICITY)
        * project.price_factor
        * compute_growth_factor(yearly_growth, month)
        * math.exp(PREMIUM_PER_FLOOR * floor_offset)
    )


def compute_monthly_rent(project: Project, area_sqm: int, month: int) -> float:
    size_elasticity = PRICE_SIZE_ELASTICITY if project.is_landed else RENT_SIZE_ELASTICITY
    yearly_rent = (
        compute_base_price(project, area_sqm, size_elasticity)
        * GROSS_YIELDS[project.district.segment]
        * project.rent_factor
        * (LANDED_RENT_FACTOR if project.is_landed else 1)
        * compute_growth_factor(YEARLY_RENT_GROWTH, month)
    )
    return yearly_rent / 12

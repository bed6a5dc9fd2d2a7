"""The medians that a project is measured against: its district's and its neighbours'."""

import math
import statistics
from collections import defaultdict
from collections.abc import Hashable, Sequence
from typing import NamedTuple

import numpy as np
from scipy.spatial import KDTree

from storeyline.gazetteer.distance import compute_unit_vector, convert_radius_to_chord
from storeyline.metrics.statistics import Median, compute_median
from storeyline.metrics.summaries import PeriodSummary
from storeyline.projects.conditions import get_type_group
from storeyline.projects.models import Project

# The second radius applies when the first has too few projects or resales.
NEIGHBOUR_RADII_KM = (1.5, 3)
# One project, or a few resales, can be far from the area's price level.
MIN_NEIGHBOUR_COUNT = 2
MIN_NEARBY_SALE_COUNT = 10
# The price per sq ft of land falls steeply as the plot grows.
MAX_PLOT_AREA_RATIO = 2
MAX_NEIGHBOUR_COUNT = 10
MAX_AGE_DIFFERENCE_YEARS = 5
AGELESS_YEAR = 0


class Neighbour(NamedTuple):
    summary: PeriodSummary
    year: int
    position: tuple[float, float, float]
    # None unless the area basis is land.
    plot_area_sqft: float | None


def compute_district_medians(summaries: Sequence[PeriodSummary]) -> dict[str, Median]:
    """Map each project's id to the median psf of its district, type and area basis."""
    groups = defaultdict(list)
    for summary in summaries:
        project = summary.project
        groups[project.district, project.type, project.area_basis].append(summary)
    medians: dict[str, Median] = {}
    for group in groups.values():
        median = compute_median([psf for summary in group for psf in summary.psfs])
        medians |= {summary.project.id: median for summary in group}
    return medians


def get_comparison_year(project: Project) -> int | None:
    """Return the year by which projects count as similar in age."""
    if project.tenure_class == "leasehold":
        return project.lease_start_year
    # Freehold land does not age, and its houses are rebuilt one by one.
    return AGELESS_YEAR if project.area_basis == "land" else project.completion_year


def compute_plot_area(summary: PeriodSummary) -> float | None:
    """Return the median land area sold. Unlike `summary.area_sqft`, one sale is enough."""
    if summary.project.area_basis != "land":
        return None
    return statistics.median(
        area_sqft for area_sqft, prices in summary.prices_by_area.items() for _ in prices
    )


def has_similar_plots(subject: Neighbour, other: Neighbour) -> bool:
    if subject.plot_area_sqft is None or other.plot_area_sqft is None:
        return True
    smaller_area, larger_area = sorted((subject.plot_area_sqft, other.plot_area_sqft))
    return larger_area <= smaller_area * MAX_PLOT_AREA_RATIO


def group_neighbours(summaries: Sequence[PeriodSummary]) -> list[list[Neighbour]]:
    """Group the projects that have resales, a position and an age by type, basis and tenure."""
    groups: dict[Hashable, list[Neighbour]] = defaultdict(list)
    for summary in summaries:
        project = summary.project
        year = get_comparison_year(project)
        if project.lat is None or project.lng is None or year is None:
            continue
        if summary.resale_psfs and project.tenure_class:
            key = (get_type_group(project.type), project.area_basis, project.tenure_class)
            position = compute_unit_vector(project.lat, project.lng)
            groups[key].append(Neighbour(summary, year, position, compute_plot_area(summary)))
    return list(groups.values())


def compute_neighbour_median(subject: Neighbour, others: Sequence[Neighbour]) -> Median:
    """Return the median resale psf of `others` within the first radius that has enough."""
    for radius_km in NEIGHBOUR_RADII_KM:
        max_chord = convert_radius_to_chord(radius_km)
        neighbours = [
            other
            for other in others
            if math.dist(subject.position, other.position) <= max_chord
            and has_similar_plots(subject, other)
        ]
        psfs = [psf for neighbour in neighbours for psf in neighbour.summary.resale_psfs]
        if len(neighbours) >= MIN_NEIGHBOUR_COUNT and len(psfs) >= MIN_NEARBY_SALE_COUNT:
            return compute_median(psfs)
    return Median(None, len(psfs))


def compute_nearby_medians(summaries: Sequence[PeriodSummary]) -> dict[str, Median]:
    """Map a project's id to the median resale psf of the nearest projects like it."""
    medians = {}
    for group in group_neighbours(summaries):
        for year in {member.year for member in group}:
            subjects = [member for member in group if member.year == year]
            candidates = [
                member for member in group if abs(member.year - year) <= MAX_AGE_DIFFERENCE_YEARS
            ]
            # The query also finds the subject itself, and pads with the index len(candidates).
            _, index_rows = KDTree([member.position for member in candidates]).query(
                np.array([member.position for member in subjects]), k=MAX_NEIGHBOUR_COUNT + 1
            )
            for subject, indexes in zip(subjects, np.asarray(index_rows).tolist(), strict=True):
                found = [candidates[index] for index in indexes if index < len(candidates)]
                others = [member for member in found if member is not subject]
                medians[subject.summary.project.id] = compute_neighbour_median(
                    subject, others[:MAX_NEIGHBOUR_COUNT]
                )
    return medians

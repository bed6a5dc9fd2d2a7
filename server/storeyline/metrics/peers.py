"""The medians that a project is measured against: its district's and its neighbours'."""

from collections import defaultdict
from collections.abc import Hashable, Sequence
from typing import NamedTuple

import numpy as np
from scipy.spatial import KDTree

from storeyline.gazetteer.distance import compute_unit_vector, convert_radius_to_chord
from storeyline.metrics.statistics import Median, compute_median
from storeyline.metrics.summaries import PeriodSummary
from storeyline.projects.conditions import get_type_group

NEIGHBOUR_RADIUS_KM = 1.5
MAX_NEIGHBOUR_COUNT = 10
MAX_AGE_DIFFERENCE_YEARS = 5


class Neighbour(NamedTuple):
    summary: PeriodSummary
    year: int
    position: tuple[float, float, float]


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


def group_neighbours(summaries: Sequence[PeriodSummary]) -> list[list[Neighbour]]:
    """Group the projects that have resales, a position and an age by type, basis and tenure."""
    groups: dict[Hashable, list[Neighbour]] = defaultdict(list)
    for summary in summaries:
        project = summary.project
        is_leasehold = project.tenure_class == "leasehold"
        year = project.lease_start_year if is_leasehold else project.completion_year
        if project.lat is None or project.lng is None or year is None:
            continue
        if summary.resale_psfs and project.tenure_class:
            key = (get_type_group(project.type), project.area_basis, project.tenure_class)
            position = compute_unit_vector(project.lat, project.lng)
            groups[key].append(Neighbour(summary, year, position))
    return list(groups.values())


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
                np.array([member.position for member in subjects]),
                k=MAX_NEIGHBOUR_COUNT + 1,
                distance_upper_bound=convert_radius_to_chord(NEIGHBOUR_RADIUS_KM),
            )
            for subject, indexes in zip(subjects, np.asarray(index_rows).tolist(), strict=True):
                found = [candidates[index] for index in indexes if index < len(candidates)]
                others = [member for member in found if member is not subject]
                medians[subject.summary.project.id] = compute_median(
                    [
                        psf
                        for member in others[:MAX_NEIGHBOUR_COUNT]
                        for psf in member.summary.resale_psfs
                    ]
                )
    return medians

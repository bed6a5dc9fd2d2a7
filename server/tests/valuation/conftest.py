import numpy as np
import pytest

from storeyline.metrics.periods import add_months
from tests.factories import AS_OF_MONTH, create_project, create_sale, publish_dataset
from tests.valuation.synthetic_market import AREAS_SQFT, BAND_START_FLOORS, compute_true_psf


@pytest.fixture
def market_projects(session):
    """Three published projects with two sales a month for two years, priced with 1% noise."""
    generator = np.random.default_rng(7)
    projects = [create_project(session) for _ in range(3)]
    for project in projects:
        for months_ago in np.repeat(np.arange(24), 2).tolist():
            area_sqft = int(generator.choice(AREAS_SQFT))
            floor_from = int(generator.choice(BAND_START_FLOORS))
            psf = compute_true_psf(area_sqft=area_sqft, floor=floor_from + 2, months_ago=months_ago)
            create_sale(
                session,
                project,
                psf=psf * generator.lognormal(sigma=0.01),
                area_sqft=area_sqft,
                month=add_months(AS_OF_MONTH, -months_ago),
                floor_from=floor_from,
                floor_to=floor_from + 4,
            )
    publish_dataset(session)
    return projects

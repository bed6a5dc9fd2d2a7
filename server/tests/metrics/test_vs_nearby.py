import pytest

from tests.factories import create_project, create_sales

FREEHOLD_LAND = {"type": "landed", "area_basis": "land", "tenure_class": "freehold"}


@pytest.fixture
def project(session):
    project = create_project(session)
    create_sales(session, project, count=9, psf=1800)
    return project


def create_neighbours(session, *, sale_counts=(5, 5), psf=2000, area_sqft=1000, **overrides):
    """Create one project for each of `sale_counts`. The defaults are just enough for a median."""
    for sale_count in sale_counts:
        neighbour = create_project(session, **overrides)
        create_sales(session, neighbour, count=sale_count, psf=psf, area_sqft=area_sqft)


def test_vs_nearby_compares_with_other_projects_resales(session, project, read_metrics):
    create_neighbours(session, type="apartment", lat=1.31, lease_start_year=2012)
    create_sales(session, create_project(session), count=20, psf=3000, sale_type="new")

    metrics = read_metrics(project)

    assert (metrics["vsNearbyPct"], metrics["nearbySaleCount"]) == (-10, 10)


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": 1.33},
        {"lat": None, "lng": None},
        {"lease_start_year": 2011},
        {"lease_start_year": None},
        {"tenure_class": "freehold", "completion_year": 2017},
        {"type": "ec"},
    ],
)
def test_vs_nearby_excludes_unlike_projects(session, project, read_metrics, overrides):
    create_neighbours(session, **overrides)

    assert read_metrics(project)["vsNearbyPct"] is None


@pytest.mark.parametrize("sale_counts", [(20,), (5, 4)])
def test_vs_nearby_needs_ten_resales_in_two_projects(session, project, read_metrics, sale_counts):
    create_neighbours(session, sale_counts=sale_counts)

    assert read_metrics(project)["vsNearbyPct"] is None


def test_vs_nearby_dates_freehold_projects_by_completion(session, read_metrics):
    freehold = {"tenure_class": "freehold", "lease_years": None, "lease_start_year": None}
    project = create_project(session, completion_year=2000, **freehold)
    create_sales(session, project, psf=2200)
    create_neighbours(session, psf=2000, completion_year=2003, **freehold)
    create_neighbours(session, psf=3000, completion_year=2020, **freehold)

    assert read_metrics(project)["vsNearbyPct"] == 10


@pytest.mark.parametrize(
    ("close_sale_counts", "expected_psf"), [((5, 5), 2000), ((5, 4), 3000), ((10,), 3000)]
)
def test_vs_nearby_widens_to_three_km_only_when_resales_or_projects_are_few(
    session, project, read_metrics, close_sale_counts, expected_psf
):
    create_neighbours(session, sale_counts=close_sale_counts, psf=2000, lat=1.31)
    create_neighbours(session, sale_counts=(12,), psf=3000, lat=1.32)

    assert read_metrics(project)["nearbyMedianPsf"] == expected_psf


def test_vs_nearby_needs_no_age_for_freehold_land(session, read_metrics):
    project = create_project(session, **FREEHOLD_LAND)
    create_sales(session, project, psf=2200)
    create_neighbours(session, completion_year=1970, **FREEHOLD_LAND)

    assert read_metrics(project)["vsNearbyPct"] == 10


@pytest.mark.parametrize(("area_sqft", "expected"), [(3900, 10), (4100, None), (900, None)])
def test_vs_nearby_compares_plots_of_half_to_twice_the_area(
    session, read_metrics, area_sqft, expected
):
    project = create_project(session, **FREEHOLD_LAND)
    create_sales(session, project, psf=2200, area_sqft=2000)
    create_neighbours(session, area_sqft=area_sqft, **FREEHOLD_LAND)

    assert read_metrics(project)["vsNearbyPct"] == expected

import pytest
from sqlalchemy import select

from storeyline.dataset.models import OfficialIndexValue, PostalCode
from storeyline.projects.models import Listing
from tests.imports.builders import (
    LISTINGS_HEADER,
    POSTAL_CODES_HEADER,
    SaleRow,
    build_sales_json,
    join_lines,
)


def build_listings(*offers):
    return join_lines(
        LISTINGS_HEADER, *(f"{name},{price},700,2,2024-05-03" for name, price in offers)
    )


def list_offers(importer):
    return importer.session.execute(select(Listing.project_id, Listing.asking_price)).all()


@pytest.fixture
def importer(importer):
    importer.import_file(build_sales_json([SaleRow(), SaleRow(project="EXAMPLE @ PARK")]))
    return importer


def test_a_listings_file_replaces_the_previous_one(importer):
    importer.import_file(build_listings(("EXAMPLE COURT", 1_000_000), ("EXAMPLE @ PARK", 900_000)))

    importer.import_file(build_listings(("EXAMPLE COURT", 1_100_000)))

    assert list_offers(importer) == [("example-court", 1_100_000)]


def test_an_empty_listings_file_is_a_loaded_empty_market(importer):
    assert not importer.get_dataset().has_listings

    importer.import_file(build_listings())

    assert importer.get_dataset().has_listings


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("Example Court EC", "example-court"),
        ("The Example Court", "example-court"),
        ("Example at Park", "example-at-park"),
    ],
)
def test_a_portal_spelling_finds_its_project(importer, name, expected_id):
    importer.import_file(build_listings((name, 1_000_000)))

    assert list_offers(importer) == [(expected_id, 1_000_000)]


def test_a_listing_of_an_unknown_project_is_reported(importer):
    summary = importer.import_files(build_listings(("Unknown Towers", 1_000_000)))

    assert (summary.unmatched_names, summary.files[0].skipped_count) == (["UNKNOWN TOWERS"], 1)


def test_postal_codes_are_added_and_replaced_by_code(importer):
    importer.import_file(
        join_lines(POSTAL_CODES_HEADER, "018906,1,A ROAD,,1.3,103.8", "018907,2,A ROAD,,1.3,103.8")
    )

    importer.import_file(join_lines(POSTAL_CODES_HEADER, "18906,9,A ROAD,,1.3,103.8"))

    rows = importer.session.execute(select(PostalCode.code, PostalCode.block))
    assert sorted(rows) == [("018906", "9"), ("018907", "2")]


def test_both_price_index_layouts_are_read(importer):
    importer.import_files(
        join_lines("quarter,market_segment,price_index", "2024-Q1,Core Central Region,150.5"),
        join_lines("quarter,property_type,index", "2024-Q2,Non-Landed,198"),
    )

    values = importer.session.scalars(select(OfficialIndexValue))
    assert {(value.series, value.quarter, value.value) for value in values} == {
        ("CCR", "2024Q1", 150.5),
        ("nonLanded", "2024Q2", 198),
    }

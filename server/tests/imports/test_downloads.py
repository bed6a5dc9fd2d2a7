"""Importing e-service downloads and REALIS files over stored records."""

from dataclasses import replace

from tests.imports.builders import (
    LeaseRow,
    SaleRow,
    build_monthly_sales,
    build_realis_csv,
    build_rentals_csv,
    build_rentals_json,
    build_sales_csv,
    build_sales_json,
)
from tests.imports.support import count_prices

SNAPSHOT = [SaleRow(month=2), SaleRow(month=4), SaleRow(month=6)]


def list_units(importer):
    return [
        (sale.day, sale.block, sale.floor_from, sale.floor_to, sale.stack)
        for sale in importer.list_sales()
        if sale.month.month == 4
    ]


def test_a_row_missing_from_a_download_stays(importer):
    importer.import_file(build_sales_csv(build_monthly_sales(1, 6, per_month=2)))

    summary = importer.import_files(build_sales_csv(build_monthly_sales(1, 6)))

    assert not summary.has_changes


def test_overlapping_downloads_do_not_double_count(importer):
    importer.import_files(
        build_sales_csv(build_monthly_sales(1, 4)), build_sales_csv(build_monthly_sales(3, 6))
    )

    assert importer.count_prices() == count_prices(build_monthly_sales(1, 6))


def test_identical_sales_in_overlapping_downloads_survive(importer):
    importer.import_files(build_sales_csv([SaleRow()] * 2), build_sales_csv([SaleRow()] * 3))

    assert len(importer.list_sales()) == 3


def test_a_download_adds_only_outside_the_complete_months_of_a_snapshot(importer):
    importer.import_file(build_sales_json(SNAPSHOT))

    summary = importer.import_file(build_sales_csv(build_monthly_sales(1, 7)))

    expected = SNAPSHOT + build_monthly_sales(1, 2) + build_monthly_sales(6, 7)
    assert importer.count_prices() == count_prices(expected)
    assert summary.skipped_count == 3


def test_importing_a_snapshot_again_keeps_what_a_download_added_to_its_last_month(importer):
    contents = build_sales_json(SNAPSHOT), build_sales_csv([SaleRow(month=6, price=900_000)])
    importer.import_files(*contents)

    assert not importer.import_files(*contents).has_changes


def test_the_next_snapshot_removes_a_downloaded_sale_that_it_lacks(importer):
    importer.import_files(
        build_sales_json(SNAPSHOT), build_sales_csv([SaleRow(month=6, price=900_000)])
    )
    next_snapshot = [*SNAPSHOT, SaleRow(month=7)]

    importer.import_file(build_sales_json(next_snapshot), allow_removals=True)

    assert importer.count_prices() == count_prices(next_snapshot)


def test_a_download_adds_in_a_district_that_no_snapshot_covers(importer):
    importer.import_file(build_sales_json(SNAPSHOT))

    summary = importer.import_file(build_sales_csv([SaleRow(project="OTHER COURT", district=9)]))

    assert summary.added_count == 1


def test_a_skipped_row_creates_no_project(importer):
    importer.import_file(build_sales_json(SNAPSHOT))

    importer.import_file(build_sales_csv([SaleRow(project="OTHER COURT", price=900_000)]))

    assert [project.id for project in importer.list_projects()] == ["example-court"]


def test_a_rentals_download_adds_only_outside_the_months_of_a_json_file(importer):
    importer.import_file(build_rentals_json([LeaseRow(month=7)]))

    importer.import_file(build_rentals_csv([LeaseRow(7, rent=5000), LeaseRow(10, rent=6000)]))

    assert [rental.monthly_rent for rental in importer.list_rentals()] == [4000, 6000]


def test_overlapping_rental_downloads_do_not_double_count(importer):
    importer.import_files(
        build_rentals_csv([LeaseRow()] * 2), build_rentals_csv([LeaseRow(bedrooms="NA")] * 3)
    )

    assert len(importer.list_rentals()) == 3


def test_a_download_of_exactly_ten_thousand_rows_is_reported(importer):
    summary = importer.import_file(build_rentals_csv([LeaseRow()] * 10_000), dry_run=True)

    assert "probably truncated" in summary.notes[0]


def test_a_realis_row_adds_its_unit_to_the_matching_sale(importer):
    importer.import_file(build_sales_json(SNAPSHOT))

    importer.import_file(build_realis_csv([SaleRow()]))

    assert list_units(importer) == [(12, "21", 8, 8, "04")]


def test_a_realis_row_on_another_floor_band_does_not_match(importer):
    importer.import_file(build_sales_json(SNAPSHOT))

    importer.import_file(build_realis_csv([SaleRow(address="21 EXAMPLE ROAD #11-04")]))

    assert list_units(importer) == [(None, None, 6, 10, None)]


def test_a_later_snapshot_keeps_the_unit(importer):
    importer.import_files(build_sales_json(SNAPSHOT), build_realis_csv([SaleRow()]))
    revised = [replace(sale, sale_type="Sub Sale") for sale in SNAPSHOT]

    importer.import_file(build_sales_json([*revised, SaleRow(month=7)]))

    assert list_units(importer) == [(12, "21", 8, 8, "04")]


def test_a_snapshot_completes_a_sale_that_realis_supplied_first(importer):
    importer.import_file(build_realis_csv([SaleRow()]))

    importer.import_file(build_sales_json(SNAPSHOT))

    assert list_units(importer) == [(12, "21", 8, 8, "04")]
    assert {sale.segment for sale in importer.list_sales()} == {"RCR"}


def test_identical_sales_receive_one_unit_each_from_separate_files(importer):
    importer.import_file(build_sales_json([*SNAPSHOT, SaleRow()]))

    importer.import_file(build_realis_csv([SaleRow()]))
    importer.import_file(build_realis_csv([SaleRow(address="21 EXAMPLE ROAD #09-04")]))

    assert sorted(list_units(importer)) == [(12, "21", 8, 8, "04"), (12, "21", 9, 9, "04")]


def test_an_e_service_row_matches_a_sale_with_an_exact_floor(importer):
    importer.import_file(build_realis_csv([SaleRow(address="21 EXAMPLE ROAD #B1-01")]))

    summary = importer.import_file(build_sales_csv([SaleRow(floor_range="B1-B5")]))

    assert summary.already_stored_count == 1


def test_realis_supplies_the_stacks_and_completion_year_of_a_project(importer):
    addresses = [f"21 EXAMPLE ROAD #08-{stack}" for stack in ("100", "12", "04", "12")]

    importer.import_file(build_realis_csv([SaleRow(address=address) for address in addresses]))

    project = importer.get_project()
    assert (project.stacks, project.completion_year) == (["04", "12", "100"], 2022)

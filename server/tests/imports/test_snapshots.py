"""Re-importing the JSON files of the URA Data Service."""

from dataclasses import replace
from datetime import date

import pytest

from storeyline.imports.errors import ImportFailedError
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

SALES = build_monthly_sales(1, 6, per_month=5)
LEASES = [LeaseRow(rent=3000 + index) for index in range(25)]


@pytest.mark.parametrize(
    "content",
    [
        build_sales_json(SALES),
        build_sales_csv(SALES),
        build_realis_csv(SALES),
        build_rentals_json(LEASES),
        build_rentals_csv(LEASES),
    ],
    ids=["sales JSON", "sales CSV", "REALIS", "rentals JSON", "rentals CSV"],
)
def test_importing_a_file_again_changes_nothing(importer, content):
    importer.import_file(content)
    expected = (importer.list_sales(), importer.list_rentals(), importer.get_dataset().version)

    summary = importer.import_files(content)

    assert not summary.has_changes
    assert summary.files[0].already_stored_count == summary.files[0].read_count
    assert (
        importer.list_sales(),
        importer.list_rentals(),
        importer.get_dataset().version,
    ) == expected


def test_a_change_gives_the_dataset_a_new_version(importer):
    importer.import_file(build_sales_json(SALES))
    previous_version = importer.get_dataset().version

    importer.import_file(build_sales_json([*SALES, SaleRow(month=6)]))

    assert importer.get_dataset().version != previous_version


@pytest.mark.parametrize(
    "revision", [{"price": 999_000}, {"area_sqm": 80}, {"sale_type": "Sub Sale"}], ids=str
)
def test_a_revised_sale_replaces_the_old_one(importer, revision):
    importer.import_file(build_sales_json(SALES))
    revised = [*SALES[:10], replace(SALES[10], **revision), *SALES[11:]]

    summary = importer.import_file(build_sales_json(revised))

    assert importer.count_prices() == count_prices(revised)
    assert (summary.added_count, summary.replaced_count, summary.removed_count) == (0, 1, 0)


def test_a_withdrawn_sale_disappears(importer):
    importer.import_file(build_sales_json(SALES))
    remaining = SALES[:10] + SALES[11:]

    summary = importer.import_file(build_sales_json(remaining))

    assert importer.count_prices() == count_prices(remaining)
    assert summary.removed_count == 1


def test_the_partial_first_month_only_adds(importer):
    importer.import_file(build_sales_json(SALES))
    late_sale = SaleRow(month=1)

    importer.import_file(build_sales_json([late_sale, *SALES[4:]]))

    assert importer.count_prices() == count_prices([late_sale, *SALES])


def test_a_snapshot_leaves_other_districts_alone(importer):
    other_batch = build_monthly_sales(1, 6, project="OTHER COURT", street="OTHER ROAD", district=9)
    importer.import_file(build_sales_json(other_batch))

    importer.import_file(build_sales_json(SALES))

    assert importer.count_prices() == count_prices(SALES + other_batch)


def test_months_that_left_the_window_stay(importer):
    importer.import_file(build_sales_json(build_monthly_sales(1, 6)))

    importer.import_file(build_sales_json(build_monthly_sales(4, 9)))

    assert importer.count_prices() == count_prices(build_monthly_sales(1, 9))


def test_an_older_snapshot_adds_earlier_months_and_completes_the_partial_one(importer):
    newer = build_monthly_sales(3, 3) + build_monthly_sales(4, 8, per_month=2)
    importer.import_file(build_sales_json(newer))
    withdrawn_since = SaleRow(month=5)

    importer.import_file(build_sales_json([*build_monthly_sales(1, 6, 2), withdrawn_since]))

    assert importer.count_prices() == count_prices(build_monthly_sales(1, 8, per_month=2))


def test_the_summary_says_that_a_snapshot_was_older(importer):
    importer.import_file(build_sales_json(build_monthly_sales(1, 7)))

    summary = importer.import_file(build_sales_json(build_monthly_sales(1, 6)))

    assert "older" in summary.notes[0]


def test_fewer_rows_in_the_same_last_month_make_a_snapshot_older(importer):
    importer.import_file(build_sales_json(SALES))

    importer.import_file(build_sales_json([SaleRow(month=3), *SALES[:-1]]))

    assert importer.count_prices() == count_prices(SALES)


def test_a_batch_is_ordered_by_the_rows_of_its_own_districts(importer):
    other_batch = build_monthly_sales(1, 6, project="OTHER COURT", street="OTHER ROAD", district=9)
    importer.import_file(build_sales_json(SALES + other_batch))

    summary = importer.import_file(build_sales_json([*SALES, SaleRow(month=3)]))

    assert summary.added_count == 1


def test_an_old_snapshot_does_not_restore_a_sale_to_a_partial_month(importer):
    oldest = build_sales_json([*SALES, SaleRow(month=3)])
    importer.import_file(oldest)
    importer.import_file(build_sales_json(build_monthly_sales(1, 7, per_month=5)))
    importer.import_file(build_sales_json(build_monthly_sales(3, 8, per_month=5)))

    assert not importer.import_files(oldest).has_changes


def test_removing_over_five_percent_is_refused(importer):
    importer.import_file(build_sales_json(SALES))

    with pytest.raises(ImportFailedError, match=r"would remove 2 of the 25 .* --allow-removals"):
        importer.import_file(build_sales_json(SALES[:10] + SALES[12:]))

    assert importer.count_prices() == count_prices(SALES)


def test_allow_removals_accepts_a_large_removal(importer):
    importer.import_file(build_sales_json(SALES))
    remaining = SALES[:10] + SALES[20:]

    importer.import_file(build_sales_json(remaining), allow_removals=True)

    assert importer.count_prices() == count_prices(remaining)


def test_a_skipped_row_is_not_taken_for_a_withdrawal(importer):
    importer.import_file(build_sales_json(SALES))
    damaged = [*SALES[:10], replace(SALES[10], price=0), *SALES[11:]]

    importer.import_file(build_sales_json(damaged), skip_invalid=True)

    assert importer.count_prices() == count_prices(SALES)


def test_a_rentals_file_replaces_its_projects_and_months(importer):
    importer.import_file(build_rentals_json(LEASES))

    importer.import_file(build_rentals_json([LeaseRow(rent=9000), *LEASES[2:]]))

    rents = sorted(rental.monthly_rent for rental in importer.list_rentals())
    assert rents == [*range(3002, 3025), 9000]


def test_a_rentals_file_leaves_other_projects_and_months_alone(importer):
    importer.import_file(build_rentals_json([LeaseRow(month=3), LeaseRow(project="OTHER COURT")]))

    importer.import_file(build_rentals_json([LeaseRow(rent=5000)]))

    assert len(importer.list_rentals()) == 3


def test_a_truncated_rentals_file_is_refused(importer):
    importer.import_file(build_rentals_json(LEASES))

    with pytest.raises(ImportFailedError, match="would remove 15 of the 25"):
        importer.import_file(build_rentals_json(LEASES[:10]))


def test_the_dataset_records_the_complete_months(importer):
    importer.import_files(build_sales_json(build_monthly_sales(3, 9)), build_sales_csv(SALES))

    dataset = importer.get_dataset()
    assert dataset.as_of_month == date(2024, 9, 1)
    assert dataset.first_complete_month == date(2024, 4, 1)
    assert dataset.last_complete_month == date(2024, 8, 1)


@pytest.mark.parametrize("divisor", [2, 3])
def test_an_entry_whose_every_row_repeats_is_divided(importer, divisor):
    sales = [SaleRow(month=1), SaleRow(month=2), SaleRow(month=2)]

    summary = importer.import_file(build_sales_json(sales * divisor))

    assert importer.count_prices() == count_prices(sales)
    assert {sale.repeat_divisor for sale in importer.list_sales()} == {divisor}
    assert summary.repeated_count == 3 * (divisor - 1)


@pytest.mark.parametrize(
    "content",
    [
        build_sales_json([SaleRow()] * 4),
        build_sales_json([SaleRow()] * 3 + [SaleRow(month=5)]),
        build_sales_json(build_monthly_sales(1, 2, sale_type="New Sale") * 2),
        build_sales_csv(build_monthly_sales(1, 2) * 2),
        build_rentals_json(LEASES[:2] * 2),
    ],
    ids=["one distinct row", "no common divisor", "all new sales", "CSV", "rentals"],
)
def test_other_identical_rows_are_real_records(importer, content):
    assert importer.import_file(content).added_count == 4

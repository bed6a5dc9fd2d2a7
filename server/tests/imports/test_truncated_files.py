"""A file that lost part of its content never passes for a complete one."""

import pytest

from storeyline.imports.errors import ImportFailedError
from tests.imports.builders import (
    LISTINGS_HEADER,
    LeaseRow,
    SaleRow,
    build_monthly_sales,
    build_realis_csv,
    build_rentals_csv,
    build_sales_csv,
    build_sales_json,
    join_lines,
)
from tests.imports.support import count_prices, parse_content

FIRST_ENTRY = build_monthly_sales(1, 5, per_month=2)
LAST_ENTRY = build_monthly_sales(1, 6, project="OTHER COURT", street="OTHER ROAD")
LAST_MONTH_SALE = SaleRow(month=6)
SNAPSHOT = [*FIRST_ENTRY, LAST_MONTH_SALE, *LAST_ENTRY]


def test_a_snapshot_that_lost_entries_with_last_month_sales_is_refused(importer):
    importer.import_file(build_sales_json(SNAPSHOT))

    with pytest.raises(ImportFailedError, match=r"4 of the 12 stored sales .* truncated"):
        importer.import_file(build_sales_json([*FIRST_ENTRY, LAST_MONTH_SALE]))


def test_a_snapshot_that_lost_its_whole_last_month_is_reported_as_truncated(importer):
    importer.import_file(build_sales_json(SNAPSHOT))

    summary = importer.import_file(build_sales_json(FIRST_ENTRY))

    assert "truncated" in summary.notes[-1]


def test_allow_removals_imports_a_truncated_snapshot_as_an_older_one(importer):
    importer.import_file(build_sales_json(SNAPSHOT))

    importer.import_file(build_sales_json([*FIRST_ENTRY, LAST_MONTH_SALE]), allow_removals=True)

    assert importer.count_prices() == count_prices(SNAPSHOT)


@pytest.mark.parametrize(
    ("content", "last_text"),
    [
        (build_realis_csv([SaleRow(district=15)]), "148960,1"),
        (build_sales_csv([SaleRow()]), "Rest of Central Region"),
        (build_sales_csv([SaleRow(floor_range="11-15")]), "11 to 1"),
        (build_sales_csv([SaleRow(floor_range="11-15")]), "Region,1"),
        (build_rentals_csv([LeaseRow()]), "Jul-2"),
    ],
    ids=["in a district", "before a floor band", "in a top floor", "in a low floor", "in a year"],
)
def test_a_row_that_is_cut_off_is_invalid(tmp_path, content, last_text):
    truncated = content[: content.index(last_text) + len(last_text)]

    assert parse_content(tmp_path, truncated).errors[0].startswith("line 2, ")


@pytest.mark.parametrize(
    "row",
    ['"Example Court,""1,500,000"",764,2,2024-04-15"', "Example Court;1500000;764;2;2024-04-15"],
    ids=["quoted whole", "another delimiter"],
)
def test_a_record_in_one_cell_is_not_a_footnote(tmp_path, row):
    content = join_lines(LISTINGS_HEADER, "Example Court,1400000,700,2,2024-04-15", row)

    assert parse_content(tmp_path, content).errors[0].startswith("line 3, the whole record")


def test_listings_cut_off_in_the_first_name_are_not_an_empty_market(importer):
    with pytest.raises(ImportFailedError, match="line 2"):
        importer.import_file(f"{LISTINGS_HEADER}\nExample Co")

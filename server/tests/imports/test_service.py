"""Failures, options and the summary of an import."""

import json
from datetime import date

import pytest

from storeyline.imports.errors import ImportFailedError
from tests.imports.builders import (
    LeaseRow,
    SaleRow,
    build_monthly_sales,
    build_rentals_json,
    build_sales_csv,
    build_sales_entries,
    build_sales_json,
    join_lines,
)

VALID_CSV = build_sales_csv([SaleRow(month=3), SaleRow(month=4, price=1_500_000)])


@pytest.mark.parametrize(
    ("valid_text", "invalid_text", "expected_message"),
    [
        ('"1,500,000"', "0", "line 3, column 'Transacted Price ($)', value '0'"),
        (
            "Apr-24",
            "Apr-94",
            "line 3, column 'Sale Date', value 'Apr-94': the date is in the future",
        ),
        ("Apartment", "Shophouse", "line 2, column 'Property Type', value 'Shophouse'"),
        ('"1,500,000"', "1,500,000", "line 3, 19 cells under a header of 17"),
    ],
)
def test_an_invalid_row_is_located(importer, valid_text, invalid_text, expected_message):
    with pytest.raises(ImportFailedError) as failure:
        importer.import_file(VALID_CSV.replace(valid_text, invalid_text))

    assert f"file-1: {expected_message}" in str(failure.value)


def test_an_invalid_json_row_is_located(importer):
    with pytest.raises(ImportFailedError) as failure:
        importer.import_file(build_sales_json([SaleRow(), SaleRow(price=-5)]))

    assert "entry 1 ('EXAMPLE COURT'), row 2, column 'price', value '-5'" in str(failure.value)


def test_an_invalid_row_undoes_the_files_before_it(importer):
    with pytest.raises(ImportFailedError):
        importer.import_files(VALID_CSV, build_rentals_json([LeaseRow(rent=0)]))

    assert (importer.list_sales(), importer.get_dataset()) == ([], None)


def test_a_parse_failure_during_copy_undoes_the_files_before_it(importer):
    truncated_rentals = build_rentals_json([LeaseRow()])[:-3]

    with pytest.raises(ImportFailedError, match="invalid or truncated JSON"):
        importer.import_files(VALID_CSV, truncated_rentals)

    assert importer.list_sales() == []


def test_skip_invalid_imports_the_rest_and_lists_the_skipped(importer):
    summary = importer.import_file(VALID_CSV.replace('"1,500,000"', "0"), skip_invalid=True)

    assert (summary.read_count, summary.added_count, summary.skipped_count) == (2, 1, 1)
    assert summary.invalid_rows[0].startswith("line 3, column 'Transacted Price ($)'")


def test_a_dry_run_changes_nothing(importer):
    importer.import_file(VALID_CSV, dry_run=True)

    assert (importer.list_sales(), importer.list_projects(), importer.get_dataset()) == (
        [],
        [],
        None,
    )


def test_a_dry_run_gives_the_summary_of_the_real_import(importer):
    dry_summary = importer.import_files(VALID_CSV, dry_run=True)

    summary = importer.import_files(VALID_CSV)

    excluded = {"is_dry_run": True, "files": {0: {"name"}}}
    assert dry_summary.model_dump(exclude=excluded) == summary.model_dump(exclude=excluded)


def test_real_data_replaces_sample_data(importer):
    importer.import_file(build_sales_json(build_monthly_sales(1, 6, project="SAMPLE")), sample=True)

    summary = importer.import_files(VALID_CSV)

    assert summary.notes == ["Real data replaces the sample data set."]
    assert [project.id for project in importer.list_projects()] == ["example-court"]
    assert (len(importer.list_sales()), importer.get_dataset().is_sample) == (2, False)


def test_sample_data_over_real_data_is_refused(importer):
    importer.import_file(VALID_CSV)

    with pytest.raises(ImportFailedError, match="holds real data"):
        importer.import_file(VALID_CSV, sample=True)


def test_the_summary_gives_the_format_and_period(importer):
    summary = importer.import_file(VALID_CSV)

    assert (summary.format, summary.period) == ("URA e-service sales", "2024-03 to 2024-04")


def test_the_query_count_does_not_grow_with_the_projects(importer, executed_queries):
    def count_queries(project_count):
        sales = [
            SaleRow(project=f"COURT {index}", price=900 + index) for index in range(project_count)
        ]
        executed_queries.clear()
        importer.import_file(build_sales_json(sales))
        return len(executed_queries)

    assert count_queries(5) >= count_queries(50)


def test_an_import_computes_the_measures(importer, client):
    importer.import_file(build_sales_json([SaleRow(price=1_076_390, area_sqm=100)] * 3))

    metrics = client.get("/projects/example-court/metrics").json()

    assert (metrics["volume"], metrics["medianPsf"]) == (3, pytest.approx(1000))


@pytest.mark.parametrize("key", ["Result", "results", None])
def test_every_json_envelope_is_read(importer, key):
    entries = build_sales_entries([SaleRow()])

    assert importer.import_file(json.dumps({key: entries} if key else entries)).added_count == 1


@pytest.mark.parametrize("build_content", [build_sales_json, build_sales_csv])
def test_a_sale_is_stored_as_published(importer, build_content):
    row = SaleRow(area_sqm=1228.4, nett_price=1_300_000, sale_type="Sub Sale", unit_count=40)

    importer.import_file(build_content([row]))

    (sale,) = importer.list_sales()
    assert (sale.month, sale.day) == (date(2024, 4, 1), None)
    assert (sale.price, sale.nett_price, sale.area_sqm) == (1_327_000, 1_300_000, 1228.4)
    assert (sale.sale_type, sale.unit_count, sale.area_basis) == ("sub", 40, "strata")
    assert (sale.floor_from, sale.floor_to) == (6, 10)


def test_the_old_rentals_layout_is_read(importer):
    importer.import_file(
        join_lines(
            "S/N,Building/Project Name,Street Name,Postal District,Type,"
            "No. of Bedroom(for Non-Landed Only),Monthly Gross Rent($),Floor Area (sq ft),"
            "Lease Commencement Date",
            "1,EXAMPLE COURT,EXAMPLE ROAD,3,Non-landed Properties,na*,1800,<= 200,Jun-2022",
        )
    )

    (rental,) = importer.list_rentals()
    assert rental[:-1] == ("example-court", date(2022, 6, 1), 1800, None, 200, None)


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("<!DOCTYPE html><title>Bad gateway</title>", "an HTML page"),
        ('{"Status": "Error", "Message": "Invalid token"}', "Status 'Error'.*Invalid token"),
        (build_sales_json([SaleRow()])[:-30], "truncated JSON"),
        ('{"Status": "Success", "Result": []}', "no entry"),
        (build_sales_json([SaleRow()]).replace("floorRange", "floor"), "the key 'floorRange'"),
        ("", "empty"),
        ("name,age\nAnn,3\n", "no header of a supported format"),
        (VALID_CSV.replace("Sale Date", "When"), "has no column 'Sale Date'"),
        (VALID_CSV.replace("Area (SQFT)", "Tenure"), "'Tenure' more than once"),
        (VALID_CSV + 'EXAMPLE COURT,"1,3', "line 4 is not valid CSV"),
        (b"PK\x03\x04 truncated", "not a readable .xlsx"),
        (b"\xd0\xcf\x11\xe0", "save it as .xlsx"),
    ],
    ids=lambda value: value[:20],
)
def test_an_unreadable_file_is_named_with_the_cause(importer, content, expected_cause):
    with pytest.raises(ImportFailedError, match=f"^file-1: .*{expected_cause}"):
        importer.import_file(content)

"""Files as spreadsheets and people save them give the same values as clean ones."""

import io
import zipfile
from datetime import date
from time import strptime

import pytest

from storeyline.imports.errors import ImportFailedError
from storeyline.imports.files import list_input_files
from tests.imports.builders import SaleRow, build_sales_table, format_csv
from tests.imports.support import build_workbook, parse_content, write_file

TABLE = build_sales_table(
    [SaleRow(project="ENCHANTÉ"), SaleRow(month=5, price=980_000, area_sqm=1228.4)]
)
HEADER, *ROWS = TABLE
CLEAN = format_csv(TABLE)
SHEET_PART = "xl/worksheets/sheet1.xml"


def convert_to_excel_cells(row):
    cells = dict(zip(HEADER, row, strict=True))
    for header in ("Transacted Price ($)", "Area (SQM)", "Postal District"):
        cells[header] = float(cells[header].replace(",", ""))
    cells["Sale Date"] = date(*strptime(cells["Sale Date"], "%b-%y")[:3])
    return list(cells.values())


def edit_workbook_part(part_name, old, new):
    output = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(build_workbook(TABLE))) as original,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as edited,
    ):
        for name in original.namelist():
            content = original.read(name)
            edited.writestr(name, content.replace(old, new) if name == part_name else content)
    return output.getvalue()


VARIANTS = {
    "UTF-8 with a BOM": CLEAN.encode("utf-8-sig"),
    "Windows-1252": CLEAN.encode("cp1252"),
    "UTF-16": CLEAN.encode("utf-16"),
    "semicolons": format_csv(TABLE, delimiter=";"),
    "tabs": format_csv(TABLE, delimiter="\t"),
    "separator hint": "sep=;\n" + format_csv(TABLE, delimiter=";"),
    "CRLF": format_csv(TABLE, lineterminator="\r\n"),
    "CR": format_csv(TABLE, lineterminator="\r"),
    "header case and spacing": format_csv([[f" {cell.upper()}  " for cell in HEADER], *ROWS]),
    "column order": format_csv(row[::-1] for row in TABLE),
    "extra columns": format_csv([["Address", *HEADER], *(["x", *row] for row in ROWS)]),
    "title and empty rows": format_csv([["Sales, 2024"], [], HEADER, ROWS[0], [""] * 17, ROWS[1]]),
    "footnote": CLEAN + "\nSource: URA\n",
    "currency symbol": CLEAN.replace('"1,327,000"', '"$1,327,000"'),
    "district without its zero": CLEAN.replace(",03,", ",3,"),
    "mixed case and spacing": CLEAN.replace("EXAMPLE COURT", "Example\u00a0 Court "),
    "workbook of text": build_workbook(TABLE),
    "workbook of numbers and dates": build_workbook(
        [["Sales"], [], HEADER, *map(convert_to_excel_cells, ROWS)]
    ),
    "workbook with a cover sheet": build_workbook([["Notes", "none"]], TABLE),
}


@pytest.mark.parametrize("content", VARIANTS.values(), ids=VARIANTS)
def test_a_saved_file_gives_the_values_of_the_clean_one(tmp_path, content):
    table = parse_content(tmp_path, content)

    assert table.errors == []
    assert table.columns == parse_content(tmp_path, CLEAN).columns


def test_every_sheet_with_a_header_is_imported(importer):
    summary = importer.import_files(build_workbook([HEADER, ROWS[0]], [HEADER, ROWS[1]]))

    assert [file.added_count for file in summary.files] == [1, 1]


def test_an_error_counts_title_rows_in_its_line_number(tmp_path):
    table = parse_content(tmp_path, "Sales\n\n" + CLEAN.replace("May-24", "24-May"))

    assert table.errors[0].startswith("line 5, column 'Sale Date', value '24-May': ambiguous")


@pytest.mark.parametrize("part_name", [SHEET_PART, "xl/styles.xml"])
def test_a_small_workbook_that_expands_hugely_is_refused(tmp_path, part_name):
    content = edit_workbook_part(part_name, b'main">', b'main">' + b" " * 20_000_000)

    with pytest.raises(ImportFailedError, match="expands to 19 MB"):
        parse_content(tmp_path, content)


def test_a_row_beyond_the_limit_of_a_sheet_is_refused(tmp_path):
    content = edit_workbook_part(SHEET_PART, b'<row r="3"', b'<row r="4000000000"')

    with pytest.raises(ImportFailedError, match="more than 1,048,576 rows"):
        parse_content(tmp_path, content)


def test_a_directory_lists_nested_files_but_not_hidden_ones(tmp_path):
    (tmp_path / "rentals").mkdir()
    for name in ("sales.json", "rentals/first.csv", ".DS_Store", "~$sales.xlsx"):
        write_file(tmp_path / name, "")

    names = [file.name for file in list_input_files([tmp_path, tmp_path / "sales.json"])]

    assert names == ["rentals/first.csv", "sales.json"]

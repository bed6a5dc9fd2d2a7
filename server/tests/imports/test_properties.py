"""Seeded property tests of the re-import rules, and fuzzing of the parsers."""

import json
from collections import Counter

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from storeyline.imports import layouts
from storeyline.imports.errors import ImportFailedError, InvalidValueError
from tests.imports import builders
from tests.imports.builders import LeaseRow, SaleRow
from tests.imports.support import build_workbook, parse_content


def run_examples(example_count):
    return settings(
        max_examples=example_count,
        derandomize=True,
        database=None,
        deadline=None,
        # Shrinking an example that runs imports takes minutes.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )


def generate_sales(first_month=1, last_month=8):
    """Draw from few values, so that identical and overlapping rows are common."""
    sale = st.builds(
        SaleRow,
        month=st.integers(first_month, last_month),
        price=st.sampled_from([900_000, 1_000_000]),
        floor_range=st.sampled_from(["01-05", "06-10"]),
        address=st.sampled_from(["21 EXAMPLE ROAD #08-04", "21 EXAMPLE ROAD #09-04"]),
    )
    other_sale = st.builds(
        SaleRow,
        month=st.integers(first_month, last_month),
        project=st.just("OTHER COURT"),
        street=st.just("OTHER ROAD"),
        district=st.sampled_from([3, 9]),
    )
    return st.lists(sale | other_sale, min_size=1, max_size=12)


LEASES = st.lists(
    st.builds(LeaseRow, month=st.integers(1, 3), rent=st.sampled_from([3000, 4000])), min_size=1
)
RECORD_FILES = st.one_of(
    generate_sales().map(builders.build_sales_json),
    generate_sales().map(builders.build_sales_csv),
    generate_sales().map(builders.build_realis_csv),
    LEASES.map(builders.build_rentals_json),
    LEASES.map(builders.build_rentals_csv),
)


def import_and_undo(importer, contents):
    """Import the files one at a time, and return the records, without ids, and the summaries."""
    with importer.session.begin_nested() as savepoint:
        summaries = [importer.import_file(content, allow_removals=True) for content in contents]
        records = Counter(record[:-1] for record in importer.list_sales() + importer.list_rentals())
        savepoint.rollback()
    return records, summaries


@run_examples(20)
@given(contents=st.lists(RECORD_FILES, min_size=1, max_size=3))
def test_importing_twice_equals_importing_once(importer, contents):
    once, _ = import_and_undo(importer, contents)

    twice, _ = import_and_undo(importer, [*contents, contents[-1]])

    assert twice == once


@run_examples(25)
@given(older=generate_sales(1, 6), newer=generate_sales(2, 8))
def test_snapshots_that_end_in_different_months_commute(importer, older, newer):
    contents = [
        builders.build_sales_json(older),
        builders.build_sales_json([*newer, SaleRow(month=7)]),
    ]

    assert import_and_undo(importer, contents)[0] == import_and_undo(importer, contents[::-1])[0]


@run_examples(15)
@given(contents=st.lists(RECORD_FILES, min_size=2, max_size=4))
def test_the_summary_accounts_for_every_row(importer, contents):
    records, files = import_and_undo(importer, contents)

    assert records.total() == sum(file.added_count - file.removed_count for file in files)
    for file in files:
        applied_count = file.added_count + file.replaced_count + file.already_stored_count
        assert applied_count + file.skipped_count + file.repeated_count == file.read_count


CELL_FRAGMENTS = [*"0123456789.,-/ #$<>B\x00²٣", "to", "Apr", "2024", "9" * 30, "Q", "NA"]
CELLS = st.text(max_size=12) | st.lists(st.sampled_from(CELL_FRAGMENTS), max_size=10).map("".join)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | CELLS,
    lambda children: st.lists(children, max_size=2) | st.dictionaries(CELLS, children, max_size=2),
    max_leaves=3,
)
COLUMNS = [
    column
    for layout in (*layouts.TABULAR_LAYOUTS, layouts.SALES_JSON, layouts.RENTALS_JSON)
    for column in layout.columns
]
VALID_FILES = [
    builders.build_sales_json([SaleRow(position=(35460.166, 39465.307))]).encode(),
    builders.build_sales_csv([SaleRow()]).encode(),
    builders.build_sales_csv([SaleRow()]).encode("utf-16"),
    builders.build_realis_csv([SaleRow()]).encode(),
    builders.build_rentals_json([LeaseRow()]).encode(),
    builders.build_rentals_csv([LeaseRow()]).encode(),
    build_workbook(builders.build_sales_table([SaleRow()])),
]


def describe_failure(operation):
    """Return the message of an expected error, or None. Any other exception fails the test."""
    try:
        operation()
    except (ImportFailedError, InvalidValueError) as error:
        return str(error)
    return None


@run_examples(400)
@given(text=CELLS)
def test_any_cell_is_parsed_or_rejected_with_a_cause(text):
    for column in COLUMNS:
        parse = column.build_parser([text])
        assert describe_failure(lambda parse=parse: parse(text)) != ""


@run_examples(400)
@given(content=st.sampled_from(VALID_FILES), insertion=st.binary(max_size=8), data=st.data())
def test_any_damaged_file_is_parsed_or_rejected_by_name(tmp_path, content, insertion, data):
    start = data.draw(st.integers(0, len(content)))
    end = start + data.draw(st.sampled_from([0, 1, 10, len(content)]))
    damaged = content[:start] + insertion + content[end:]

    message = describe_failure(lambda: parse_content(tmp_path, damaged))

    assert message is None or message.startswith("input: ")


@pytest.mark.parametrize("level", ["entry", "row"])
@run_examples(100)
@given(value=JSON_VALUES, data=st.data())
def test_any_json_value_is_imported_or_rejected_by_name(importer, level, value, data):
    (entry,) = builders.build_sales_entries([SaleRow(position=(35460.166, 39465.307))])
    target = entry if level == "entry" else entry["transaction"][0]
    target[data.draw(st.sampled_from(sorted(target)))] = value

    message = describe_failure(lambda: importer.import_file(json.dumps([entry]), dry_run=True))

    assert message is None or message.startswith("file-")

"""Project identity, facts and positions."""

from dataclasses import replace

import pytest

from storeyline.projects.service import get_project
from tests.imports.builders import (
    ALIASES_HEADER,
    ATTRIBUTES_HEADER,
    POSTAL_CODES_HEADER,
    LeaseRow,
    SaleRow,
    build_monthly_sales,
    build_realis_csv,
    build_rentals_csv,
    build_rentals_json,
    build_sales_csv,
    build_sales_json,
    join_lines,
)

SVY21_POSITION = (35460.166, 39465.307)
RENAMING_ALIAS = join_lines(ALIASES_HEADER, "EXAMPLE COURT,NEW COURT")


def list_names(importer):
    return [(project.id, project.name) for project in importer.list_projects()]


def get_position(importer):
    project = importer.get_project()
    return project.lat, project.lng, project.is_position_approximate


def test_a_named_project_is_one_project_whatever_its_street(importer):
    importer.import_files(
        build_sales_json([SaleRow()]), build_rentals_json([LeaseRow(street="OTHER ROAD")])
    )

    assert list_names(importer) == [("example-court", "Example Court")]


def test_a_generic_name_is_one_project_per_street(importer):
    house = SaleRow(project="LANDED HOUSING DEVELOPMENT", property_type="Terrace")

    importer.import_file(build_sales_json([house, replace(house, street="FABER TERRACE")]))

    assert list_names(importer) == [
        ("landed-homes-on-example-road", "Landed homes on Example Road"),
        ("landed-homes-on-faber-terrace", "Landed homes on Faber Terrace"),
    ]


def test_each_source_names_the_same_unnamed_apartments_differently(importer):
    importer.import_files(
        build_sales_json([SaleRow(project="RESIDENTIAL APARTMENTS")]),
        build_realis_csv([SaleRow(project="N.A.")]),
        build_rentals_json([LeaseRow(project="NON-LANDED HOUSING DEVELOPMENT")]),
    )

    assert [name for _, name in list_names(importer)] == ["Apartments on Example Road"]


def test_a_respelled_project_keeps_its_id(importer):
    importer.import_file(build_sales_json(build_monthly_sales(1, 3, project="KINGSVILLE")))

    importer.import_file(build_sales_json(build_monthly_sales(1, 4, project="KINGS VILLE")))

    assert list_names(importer) == [("kingsville", "Kings Ville")]
    assert len(importer.list_sales()) == 4


@pytest.mark.parametrize("step", [1, -1], ids=["damaged first", "intact first"])
def test_a_damaged_accent_is_repaired_by_another_file(importer, step):
    contents = [
        build_sales_json([SaleRow(project="ENCHANT\ufffd")]),
        build_sales_csv([SaleRow(project="ENCHANTÉ")]).encode("cp1252"),
    ]

    for content in contents[::step]:
        importer.import_file(content)

    assert [name for _, name in list_names(importer)] == ["Enchanté"]
    assert len(importer.list_sales()) == 1


def test_a_renamed_project_is_recognized_by_its_sales(importer):
    importer.import_file(build_sales_json(build_monthly_sales(1, 5)))

    importer.import_file(build_sales_json(build_monthly_sales(2, 6, project="NEW COURT")))

    assert list_names(importer) == [("example-court", "New Court")]
    assert len(importer.list_sales()) == 6


@pytest.mark.parametrize(
    "content",
    [
        build_rentals_json([LeaseRow(project="NEW COURT")]),
        build_sales_csv(build_monthly_sales(6, 6, project="NEW COURT")),
    ],
    ids=["rentals", "sales download"],
)
def test_a_rename_is_recognized_after_another_file_used_the_new_name(importer, content):
    importer.import_file(build_sales_json(build_monthly_sales(1, 5)))
    importer.import_file(content)

    importer.import_file(build_sales_json(build_monthly_sales(2, 6, project="NEW COURT")))

    assert list_names(importer) == [("example-court", "New Court")]
    assert len(importer.list_sales()) == 6


def test_neighbours_that_both_have_the_same_sales_stay_apart(importer):
    twin_sales = build_monthly_sales(1, 3, project="OTHER COURT")
    importer.import_file(build_sales_json(build_monthly_sales(1, 3) + twin_sales))

    importer.import_file(build_sales_csv(twin_sales))

    assert len(importer.list_projects()) == 2


def test_an_older_file_does_not_restore_a_former_name(importer):
    importer.import_file(build_sales_json(build_monthly_sales(2, 6, project="NEW COURT")))

    importer.import_file(build_sales_json(build_monthly_sales(1, 5)))

    assert list_names(importer) == [("new-court", "New Court")]
    assert len(importer.list_sales()) == 6


def test_one_coinciding_sale_does_not_merge_neighbours(importer):
    importer.import_file(build_sales_csv([SaleRow()]))

    importer.import_file(build_sales_csv([SaleRow(project="OTHER COURT")]))

    assert len(importer.list_projects()) == 2


def test_an_alias_renames_a_project_and_keeps_its_id(importer):
    importer.import_file(build_sales_json([SaleRow()]))

    importer.import_file(RENAMING_ALIAS)

    assert list_names(importer) == [("example-court", "New Court")]


def test_an_opposite_alias_restores_the_former_name(importer):
    importer.import_files(RENAMING_ALIAS, build_sales_json([SaleRow()]))

    importer.import_file(join_lines(ALIASES_HEADER, "NEW COURT,EXAMPLE COURT"))

    assert list_names(importer) == [("new-court", "Example Court")]


@pytest.mark.parametrize("published_name", ["VERD\ufffd COURT", "VERDECOURT"])
def test_an_alias_corrects_a_spelling_in_every_later_snapshot(importer, published_name):
    snapshot = build_sales_json([SaleRow(project=published_name)])
    importer.import_file(snapshot)

    importer.import_files(join_lines(ALIASES_HEADER, f"{published_name},VERDE COURT"), snapshot)

    assert [name for _, name in list_names(importer)] == ["Verde Court"]


def test_an_alias_from_the_displayed_name_repairs_a_damaged_one(importer):
    importer.import_file(build_sales_json([SaleRow(project="ENCHANT\ufffd")]))

    importer.import_file(join_lines(ALIASES_HEADER, "Enchant,Enchanté"))

    assert list_names(importer) == [("enchant", "Enchanté")]


def test_an_alias_applies_to_later_files(importer):
    importer.import_file(RENAMING_ALIAS)

    importer.import_file(build_sales_json([SaleRow()]))

    assert list_names(importer) == [("new-court", "New Court")]


def test_importing_an_alias_again_changes_nothing(importer):
    importer.import_files(RENAMING_ALIAS, build_sales_json([SaleRow()]))

    assert not importer.import_files(RENAMING_ALIAS, build_sales_json([SaleRow()])).has_changes


@pytest.fixture
def merged_importer(importer):
    importer.import_files(
        build_sales_csv([SaleRow(), SaleRow(month=5), SaleRow(project="NEW COURT")]),
        build_rentals_csv([LeaseRow(), LeaseRow(project="NEW COURT")]),
    )
    importer.import_file(RENAMING_ALIAS)
    return importer


def test_a_merge_does_not_double_records(merged_importer):
    assert [sale.project_id for sale in merged_importer.list_sales()] == ["new-court"] * 2
    assert [rental.project_id for rental in merged_importer.list_rentals()] == ["new-court"]


def test_the_id_of_a_merged_project_still_resolves(merged_importer):
    assert get_project(merged_importer.session, project_id="example-court").id == "new-court"


def test_an_id_resolves_after_a_second_merge(merged_importer):
    merged_importer.import_file(build_sales_csv([SaleRow(project="LAST COURT", price=5)]))

    merged_importer.import_file(join_lines(ALIASES_HEADER, "NEW COURT,LAST COURT"))

    assert get_project(merged_importer.session, project_id="example-court").id == "last-court"


def test_facts_are_the_most_frequent_among_the_sales(importer):
    outlier = SaleRow(property_type="Terrace", area_basis="Land", district=4, tenure="Freehold")

    importer.import_file(build_sales_json([outlier, *build_monthly_sales(1, 2)]))

    project = importer.get_project()
    assert (project.type, project.area_basis, project.district) == ("apartment", "strata", 3)
    assert (project.tenure_class, project.lease_start_year) == ("leasehold", 2017)


def test_a_project_with_only_rentals_has_unknown_facts(importer):
    importer.import_file(build_rentals_json([LeaseRow()]))

    project = importer.get_project()
    assert {project.segment, project.tenure, project.units, project.floors, project.lat} == {None}


def test_attributes_apply_to_a_project_that_is_imported_later(importer):
    importer.import_file(join_lines(ATTRIBUTES_HEADER, "Example Court,120,2004,true,18,,"))

    importer.import_file(build_sales_json([SaleRow()]))

    project = importer.get_project()
    assert (project.units, project.floors) == (120, 18)
    assert (project.completion_year, project.is_completion_year_estimated) == (2004, True)


def test_svy21_coordinates_are_converted(importer):
    importer.import_file(build_sales_json([SaleRow(position=SVY21_POSITION)]))

    assert get_position(importer)[:2] == pytest.approx((1.37318, 103.90035), abs=1e-5)


def test_earlier_coordinates_survive_a_snapshot_without_them(importer):
    importer.import_file(build_sales_json([SaleRow(position=SVY21_POSITION)]))
    expected = get_position(importer)

    importer.import_files(
        build_sales_json([SaleRow(), SaleRow(month=5)]),
        join_lines(ATTRIBUTES_HEADER, "EXAMPLE COURT,,,,,1.31,103.81"),
    )

    assert get_position(importer) == expected


@pytest.mark.parametrize(
    ("first_source_index", "expected"),
    [
        (0, (1.31, 103.81, False)),
        (1, (1.32, 103.82, False)),
        (2, (1.33, 103.83, True)),
        (3, (1.34, 103.84, True)),
    ],
    ids=["attributes", "building name", "street", "other projects"],
)
def test_a_missing_position_comes_from_the_best_source(importer, first_source_index, expected):
    sources = [
        join_lines(ATTRIBUTES_HEADER, "EXAMPLE COURT,,,,,1.31,103.81"),
        join_lines(POSTAL_CODES_HEADER, "148961,1,OTHER ROAD,EXAMPLE COURT,1.32,103.82"),
        join_lines(POSTAL_CODES_HEADER, "148962,2,EXAMPLE ROAD,,1.33,103.83"),
        join_lines(ATTRIBUTES_HEADER, "OTHER COURT,,,,,1.34,103.84"),
    ]
    sales = build_sales_json([SaleRow(), SaleRow(project="OTHER COURT")])

    importer.import_files(sales, *sources[first_source_index:])

    assert get_position(importer) == expected


def test_a_project_without_coordinates_is_reported(importer):
    summary = importer.import_files(build_sales_json([SaleRow()]))

    assert summary.projects_without_coordinates == ["Example Court"]

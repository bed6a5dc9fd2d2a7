from datetime import date

import pytest

from dev.sample_data.records import generate_market


@pytest.fixture(scope="module")
def market():
    return generate_market(today=date(2027, 1, 11))


def test_sales_cover_five_years_ending_last_month(market):
    months = {market.get_date(sale.month) for records in market.records for sale in records.sales}

    assert (min(months), max(months), len(months)) == (date(2022, 1, 1), date(2026, 12, 1), 60)


def test_records_do_not_depend_on_the_date(market):
    assert generate_market(today=date(2031, 6, 30)).records == market.records


def test_every_district_has_projects(market):
    assert {records.project.district.number for records in market.records} == set(range(1, 29))


def test_postal_codes_are_unique(market):
    postal_codes = {records.project.postal_code for records in market.records}

    assert len(postal_codes) == len(market.records)

"""Estimates of past sales, which the backtest and Cheap deals use."""

import pytest
from sqlalchemy import delete, update

from storeyline.metrics.periods import add_months
from storeyline.projects.models import Transaction
from storeyline.trends.sales import load_priced_sales
from storeyline.valuation.rebuild import estimate_past_sales
from storeyline.valuation.snapshot import replay_estimates
from tests.factories import AS_OF_MONTH, create_project, create_sale, publish_dataset
from tests.valuation.synthetic_market import compute_true_psf

TARGET_MONTH = add_months(AS_OF_MONTH, -4)
LAST_KNOWN_MONTH = add_months(TARGET_MONTH, -2)


@pytest.fixture
def target_sale(session, market_projects):
    return create_sale(session, market_projects[0], area_sqft=900, psf=1500, month=TARGET_MONTH)


def replay_sale(session, sale):
    priced_sales = load_priced_sales(session)
    targets = priced_sales.sales[priced_sales.sales["id"] == sale.id]
    ((_, estimate),) = replay_estimates(priced_sales, targets=targets, lead_months=2)
    return estimate.low_price, estimate.price, estimate.high_price


def estimate_past_sale(session, sale):
    return estimate_past_sales(load_priced_sales(session), transaction_ids=[sale.id])


def double_prices(session, *conditions):
    session.execute(update(Transaction).where(*conditions).values(price=Transaction.price * 2))


def test_later_prices_in_any_project_do_not_change_the_estimate(session, target_sale):
    expected = replay_sale(session, target_sale)

    double_prices(session, Transaction.month > LAST_KNOWN_MONTH)

    assert replay_sale(session, target_sale) == expected


def test_project_first_sold_later_does_not_change_the_estimate(session, target_sale):
    expected = replay_sale(session, target_sale)

    create_sale(session, create_project(session, id="a-launch"), psf=5000, month=TARGET_MONTH)

    assert replay_sale(session, target_sale) == expected


def test_known_prices_in_other_projects_change_the_estimate(session, target_sale):
    original = replay_sale(session, target_sale)

    double_prices(
        session,
        Transaction.month == LAST_KNOWN_MONTH,
        Transaction.project_id != target_sale.project_id,
    )

    assert replay_sale(session, target_sale) != original


def test_replay_equals_the_endpoint_on_the_sales_known_then(session, client, target_sale):
    expected = replay_sale(session, target_sale)
    url = f"/projects/{target_sale.project_id}/estimate?areaSqft=900&floor=8"

    session.execute(delete(Transaction).where(Transaction.month > LAST_KNOWN_MONTH))
    publish_dataset(session, as_of_month=TARGET_MONTH)
    estimate = client.get(url).json()

    assert (estimate["lowPrice"], estimate["estimatedPrice"], estimate["highPrice"]) == expected


def test_past_sale_is_estimated_at_the_prices_of_its_month(session, target_sale):
    prices = estimate_past_sale(session, target_sale)

    true_price = 900 * compute_true_psf(area_sqft=900, floor=8, months_ago=4)
    assert prices == {target_sale.id: pytest.approx(true_price, rel=0.015)}


def test_past_sale_estimate_excludes_its_own_month(session, target_sale):
    expected = estimate_past_sale(session, target_sale)

    double_prices(session, Transaction.month >= TARGET_MONTH)

    assert estimate_past_sale(session, target_sale) == expected


def test_first_sale_of_the_data_set_has_no_past_estimate(session):
    sale = create_sale(session, create_project(session))

    assert estimate_past_sale(session, sale) == {}

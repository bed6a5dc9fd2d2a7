"""Creates market records for tests. Every function flushes, so the API sees its rows."""

import itertools
from datetime import date

from sqlalchemy import delete, func, select

from storeyline.dataset.models import Dataset
from storeyline.derived_tables import rebuild_derived_tables
from storeyline.projects.models import (
    SQFT_PER_SQM,
    Listing,
    Project,
    RentalContract,
    Transaction,
)

AS_OF_MONTH = date(2026, 9, 1)

sequence = itertools.count(1)


def add_records(session, records):
    session.add_all(records)
    session.flush()
    return records


def create_project(session, **overrides):
    number = next(sequence)
    defaults = {
        "id": f"project-{number}",
        "name": f"Example Court {number}",
        "street": "Example Road",
        "district": 3,
        "segment": "RCR",
        "type": "condo",
        "area_basis": "strata",
        "tenure": "99 yrs lease commencing from 2017",
        "tenure_class": "leasehold",
        "lease_years": 99,
        "lease_start_year": 2017,
        "lat": 1.3,
        "lng": 103.8,
    }
    return add_records(session, [Project(**defaults | overrides)])[0]


def create_sales(session, project, *, count=3, psf=2000, area_sqft=1000, **overrides):
    """Create `count` identical resales; `price` defaults to `psf` times `area_sqft`."""
    defaults = {
        "project_id": project.id,
        "month": AS_OF_MONTH,
        "area_sqm": area_sqft / SQFT_PER_SQM,
        "price": round(psf * area_sqft),
        "floor_from": 6,
        "floor_to": 10,
        "sale_type": "resale",
        "unit_count": 1,
        "area_basis": project.area_basis,
    }
    return add_records(session, [Transaction(**defaults | overrides) for _ in range(count)])


def create_sale(session, project, **overrides):
    return create_sales(session, project, count=1, **overrides)[0]


def create_rentals(session, project, *, count=3, **overrides):
    """Create `count` identical leases, by default at $5 psf."""
    defaults = {
        "project_id": project.id,
        "month": AS_OF_MONTH,
        "area_from_sqft": 900,
        "area_to_sqft": 1100,
        "monthly_rent": 5000,
        "bedrooms": 3,
    }
    return add_records(session, [RentalContract(**defaults | overrides) for _ in range(count)])


def create_listing(session, project, **overrides):
    defaults = {
        "project_id": project.id,
        "asking_price": 2_200_000,
        "area_sqft": 1000,
        "bedrooms": 3,
        "posted_at": AS_OF_MONTH,
    }
    return add_records(session, [Listing(**defaults | overrides)])[0]


def create_dataset(session, **overrides):
    """Replace the dataset row with one that describes the stored records."""

    def count_rows(model):
        return session.scalar(select(func.count()).select_from(model))

    first_month, last_month = session.execute(
        select(func.min(Transaction.month), func.max(Transaction.month))
    ).one()
    defaults = {
        "version": f"version-{next(sequence)}",
        "as_of_month": last_month,
        "first_complete_month": first_month,
        "last_complete_month": last_month,
        "is_sample": False,
        "has_listings": count_rows(Listing) > 0,
        "project_count": count_rows(Project),
        "transaction_count": count_rows(Transaction),
        "rental_count": count_rows(RentalContract),
        "sources": ["URA"],
    }
    session.execute(delete(Dataset))
    return add_records(session, [Dataset(**defaults | overrides)])[0]


def publish_dataset(session, **overrides):
    """Write the dataset row and rebuild the derived tables, as an import's last step does."""
    dataset = create_dataset(session, **overrides)
    rebuild_derived_tables(session)
    session.flush()
    return dataset

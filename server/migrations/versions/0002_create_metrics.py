"""Create the metrics and search tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table("derived_build", sa.Column("digest", sa.Text(), primary_key=True))
    op.create_table(
        "project_metrics",
        sa.Column("period_months", sa.SmallInteger(), nullable=False),
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("volume_rank", sa.Integer(), nullable=False),
        sa.Column("district", sa.Integer(), nullable=False),
        sa.Column("segment", sa.Text(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("area_basis", sa.Text(), nullable=False),
        sa.Column("tenure_class", sa.Text(), nullable=True),
        sa.Column("volume", sa.Integer(), nullable=False),
        sa.Column("median_psf", sa.Double(), nullable=True),
        sa.Column("median_price", sa.BigInteger(), nullable=True),
        sa.Column("median_rent_psf", sa.Double(), nullable=True),
        sa.Column("yield_pct", sa.Double(), nullable=True),
        sa.Column("capital_gain_pct", sa.Double(), nullable=True),
        sa.Column("vs_district_pct", sa.Double(), nullable=True),
        sa.Column("adjusted_gain_pct", sa.Double(), nullable=True),
        sa.Column("matched_yield_pct", sa.Double(), nullable=True),
        sa.Column("vs_nearby_pct", sa.Double(), nullable=True),
        sa.Column("deal_discount_pct", sa.Double(), nullable=True),
        sa.Column("deal_vs_estimate_pct", sa.Double(), nullable=True),
        sa.Column("is_deal_confirmed", sa.Boolean(), nullable=True),
        sa.Column("min_price", sa.BigInteger(), nullable=True),
        sa.Column("max_price", sa.BigInteger(), nullable=True),
        sa.Column("min_area_sqft", sa.Double(), nullable=True),
        sa.Column("max_area_sqft", sa.Double(), nullable=True),
        sa.Column("x", sa.Double(), nullable=True),
        sa.Column("y", sa.Double(), nullable=True),
        sa.Column("z", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("period_months", "project_id", name=op.f("pk_project_metrics")),
    )
    op.create_index(
        op.f("ix_project_metrics_period_months_z_x"),
        "project_metrics",
        ["period_months", "z", "x"],
        unique=False,
    )
    op.create_index(
        op.f("ix_project_metrics_period_months_volume"),
        "project_metrics",
        ["period_months", "volume"],
        unique=False,
    )
    op.create_table(
        "metrics_documents",
        sa.Column("period_months", sa.SmallInteger(), nullable=False),
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("project_json", sa.Text(), nullable=False),
        sa.Column("metrics_json", sa.Text(), nullable=False),
        sa.Column("deal_json", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("period_months", "project_id", name=op.f("pk_metrics_documents")),
    )
    op.create_table(
        "size_prices",
        sa.Column("period_months", sa.SmallInteger(), nullable=False),
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("area_sqft", sa.Double(), nullable=False),
        sa.Column("prices", sa.ARRAY(sa.BigInteger()), nullable=False),
        sa.PrimaryKeyConstraint(
            "period_months", "project_id", "area_sqft", name=op.f("pk_size_prices")
        ),
    )
    op.create_table(
        "deal_candidates",
        sa.Column("period_months", sa.SmallInteger(), nullable=False),
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("preference_rank", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("area_sqft", sa.Double(), nullable=False),
        sa.Column("discount_pct", sa.Double(), nullable=False),
        sa.Column("vs_estimate_pct", sa.Double(), nullable=True),
        sa.Column("is_confirmed", sa.Boolean(), nullable=False),
        sa.Column("deal_json", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint(
            "period_months", "project_id", "preference_rank", name=op.f("pk_deal_candidates")
        ),
    )
    op.create_table(
        "quarterly_prices",
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("quarter", sa.Text(), nullable=False),
        sa.Column("median_psf", sa.Double(), nullable=True),
        sa.Column("sale_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("project_id", "quarter", name=op.f("pk_quarterly_prices")),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("is_approximate", sa.Boolean(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("x", sa.Double(), nullable=True),
        sa.Column("y", sa.Double(), nullable=True),
        sa.Column("z", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(op.f("ix_places_kind"), "places", ["kind"], unique=False)
    op.create_table(
        "project_search_entries",
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("volume_rank", sa.Integer(), nullable=False),
        sa.Column("district", sa.Integer(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("x", sa.Double(), nullable=True),
        sa.Column("y", sa.Double(), nullable=True),
        sa.Column("z", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_project_search_entries")),
    )
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    for table_name in ("places", "project_search_entries"):
        op.create_index(
            op.f(f"ix_{table_name}_terms"),
            table_name,
            ["terms"],
            postgresql_using="gin",
            postgresql_ops={"terms": "gin_trgm_ops"},
        )


def downgrade() -> None:
    op.drop_table("project_search_entries")
    op.drop_table("places")
    op.drop_table("quarterly_prices")
    op.drop_table("deal_candidates")
    op.drop_table("size_prices")
    op.drop_table("metrics_documents")
    op.drop_table("project_metrics")
    op.drop_table("derived_build")

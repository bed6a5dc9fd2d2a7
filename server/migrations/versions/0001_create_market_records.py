"""Create market records"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "dataset",
        sa.Column("version", sa.Text(), nullable=False),
        sa.Column("as_of_month", sa.Date(), nullable=True),
        sa.Column("first_complete_month", sa.Date(), nullable=True),
        sa.Column("last_complete_month", sa.Date(), nullable=True),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("has_listings", sa.Boolean(), nullable=False),
        sa.Column("project_count", sa.Integer(), nullable=False),
        sa.Column("transaction_count", sa.Integer(), nullable=False),
        sa.Column("rental_count", sa.Integer(), nullable=False),
        sa.Column("sources", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("version", name=op.f("pk_dataset")),
    )
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("file_names", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("directory", sa.Text(), nullable=False),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("asking_price", sa.BigInteger(), nullable=False),
        sa.Column("area_sqft", sa.Double(), nullable=False),
        sa.Column("bedrooms", sa.SmallInteger(), nullable=True),
        sa.Column("posted_at", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
    )
    op.create_index(op.f("ix_listings_project_id"), "listings", ["project_id"], unique=False)
    op.create_table(
        "official_index_values",
        sa.Column("series", sa.Text(), nullable=False),
        sa.Column("quarter", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("series", "quarter", name=op.f("pk_official_index_values")),
    )
    op.create_table(
        "postal_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("block", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("building", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_postal_codes")),
    )
    op.create_table(
        "project_aliases",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_project_aliases")),
    )
    op.create_table(
        "project_attributes",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("units", sa.Integer(), nullable=True),
        sa.Column("completion_year", sa.Integer(), nullable=True),
        sa.Column("is_year_estimated", sa.Boolean(), nullable=True),
        sa.Column("floors", sa.Integer(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_project_attributes")),
    )
    op.create_table(
        "project_identities",
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("district", sa.SmallInteger(), nullable=False),
        sa.Column("property_type", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("snapshot_month", sa.Date(), nullable=True),
        sa.Column("snapshot_sale_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_project_identities")),
    )
    op.create_table(
        "project_redirects",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_project_redirects")),
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("district", sa.SmallInteger(), nullable=False),
        sa.Column("segment", sa.Text(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("area_basis", sa.Text(), nullable=False),
        sa.Column("tenure", sa.Text(), nullable=True),
        sa.Column("tenure_class", sa.Text(), nullable=True),
        sa.Column("lease_years", sa.Integer(), nullable=True),
        sa.Column("lease_start_year", sa.Integer(), nullable=True),
        sa.Column("completion_year", sa.Integer(), nullable=True),
        sa.Column(
            "is_completion_year_estimated", sa.Boolean(), server_default="false", nullable=False
        ),
        sa.Column("units", sa.Integer(), nullable=True),
        sa.Column("floors", sa.Integer(), nullable=True),
        sa.Column("stacks", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("is_position_approximate", sa.Boolean(), server_default="false", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_table(
        "rental_contracts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("area_from_sqft", sa.Integer(), nullable=True),
        sa.Column("area_to_sqft", sa.Integer(), nullable=True),
        sa.Column("monthly_rent", sa.Integer(), nullable=False),
        sa.Column("bedrooms", sa.SmallInteger(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rental_contracts")),
    )
    op.create_index(
        op.f("ix_rental_contracts_project_id_month"),
        "rental_contracts",
        ["project_id", "month"],
        unique=False,
    )
    op.create_table(
        "rental_coverage",
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("project_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("month", name=op.f("pk_rental_coverage")),
    )
    op.create_table(
        "sales_snapshots",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("first_month", sa.Date(), nullable=False),
        sa.Column("last_month", sa.Date(), nullable=False),
        sa.Column("districts", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("last_month_sale_counts", sa.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_snapshots")),
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Text(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("day", sa.SmallInteger(), nullable=True),
        sa.Column("area_sqm", sa.Double(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("nett_price", sa.BigInteger(), nullable=True),
        sa.Column(
            "psf",
            sa.Double(),
            sa.Computed("coalesce(nett_price, price) / (area_sqm * 10.7639)", persisted=True),
            nullable=False,
        ),
        sa.Column("floor_from", sa.SmallInteger(), nullable=True),
        sa.Column("floor_to", sa.SmallInteger(), nullable=True),
        sa.Column("block", sa.Text(), nullable=True),
        sa.Column("stack", sa.Text(), nullable=True),
        sa.Column("sale_type", sa.Text(), nullable=False),
        sa.Column("unit_count", sa.Integer(), nullable=False),
        sa.Column("area_basis", sa.Text(), nullable=True),
        sa.Column("property_type", sa.Text(), nullable=True),
        sa.Column("district", sa.SmallInteger(), nullable=True),
        sa.Column("segment", sa.Text(), nullable=True),
        sa.Column("tenure", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("completion_year", sa.SmallInteger(), nullable=True),
        sa.Column("repeat_divisor", sa.Integer(), server_default="1", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
    )
    op.create_index(
        op.f("ix_transactions_project_id_month"),
        "transactions",
        ["project_id", "month"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_transactions_project_id_month"), table_name="transactions")
    op.drop_table("transactions")
    op.drop_table("sales_snapshots")
    op.drop_table("rental_coverage")
    op.drop_index(op.f("ix_rental_contracts_project_id_month"), table_name="rental_contracts")
    op.drop_table("rental_contracts")
    op.drop_table("projects")
    op.drop_table("project_redirects")
    op.drop_table("project_identities")
    op.drop_table("project_attributes")
    op.drop_table("project_aliases")
    op.drop_table("postal_codes")
    op.drop_table("official_index_values")
    op.drop_index(op.f("ix_listings_project_id"), table_name="listings")
    op.drop_table("listings")
    op.drop_table("import_jobs")
    op.drop_table("dataset")

"""Create trends and valuation"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "project_volumes",
        sa.Column("quarter_start", sa.Date(), primary_key=True),
        sa.Column("project_id", sa.Text(), primary_key=True),
        sa.Column("volume", sa.Integer(), nullable=False),
    )
    op.create_table(
        "trend_points",
        sa.Column("slice_key", sa.Text(), primary_key=True),
        sa.Column("quarter", sa.Text(), primary_key=True),
        sa.Column("volume", sa.Integer(), nullable=False),
        sa.Column("index_value", sa.Double()),
        sa.Column("official_index_value", sa.Double()),
        sa.Column("is_partial", sa.Boolean(), nullable=False),
        sa.Column("is_base", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "market_coefficients",
        sa.Column("month", sa.Date(), primary_key=True),
        sa.Column("coefficients", sa.ARRAY(sa.Double()), nullable=False),
    )
    op.create_table(
        "prior_price_levels",
        sa.Column("project_id", sa.Text(), primary_key=True),
        sa.Column("log_psf", sa.Double(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("prior_price_levels")
    op.drop_table("market_coefficients")
    op.drop_table("trend_points")
    op.drop_table("project_volumes")

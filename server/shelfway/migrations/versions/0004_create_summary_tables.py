"""Create summary tables"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "coverage_intervals",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("order_date", sa.Date(), nullable=False),
        sa.Column("previous_order_date", sa.Date(), nullable=False),
        sa.Column("retailer_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id", "order_date", "previous_order_date", name=op.f("pk_coverage_intervals")
        ),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "daily_product_sales",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("order_date", sa.Date(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("order_value", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("product_id", "order_date", name=op.f("pk_daily_product_sales")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "daily_sales",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("order_date", sa.Date(), nullable=False),
        sa.Column("distributor_id", sa.Uuid(), nullable=False),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("order_value", sa.BigInteger(), nullable=False),
        sa.Column("ordered_qty", sa.BigInteger(), nullable=False),
        sa.Column("delivered_qty", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "company_id", "order_date", "distributor_id", name=op.f("pk_daily_sales")
        ),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "reorder_patterns",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("retailer_id", sa.Uuid(), nullable=False),
        sa.Column("last_order_date", sa.Date(), nullable=False),
        sa.Column("interval_days", sa.BigInteger(), nullable=True),
        sa.Column("overdue_date", sa.Date(), nullable=True),
        sa.Column("weekly_value", sa.BigInteger(), nullable=True),
        sa.PrimaryKeyConstraint("company_id", "retailer_id", name=op.f("pk_reorder_patterns")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("reorder_patterns", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_reorder_patterns_company_id_overdue_date"),
            ["company_id", "overdue_date"],
            unique=False,
        )

    with op.batch_alter_table("company_retailers", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_company_retailers_company_id_active_retailer_id_area_id"),
            ["company_id", "active", "retailer_id", "area_id"],
            unique=False,
        )

    with op.batch_alter_table("orders", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_orders_company_id_order_date_distributor_id"),
            ["company_id", "order_date", "distributor_id"],
            unique=False,
        )

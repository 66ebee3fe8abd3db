"""Create the summary of closed orders"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "closed_order_counts",
        sa.Column("distributor_id", sa.Uuid(), nullable=False),
        sa.Column("retailer_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("delivered_count", sa.BigInteger(), nullable=False),
        sa.Column("partially_delivered_count", sa.BigInteger(), nullable=False),
        sa.Column("rejected_count", sa.BigInteger(), nullable=False),
        sa.Column("cancelled_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "distributor_id", "retailer_id", "company_id", name=op.f("pk_closed_order_counts")
        ),
        sqlite_with_rowid=False,
    )
    op.execute(
        """
        INSERT INTO closed_order_counts
        SELECT
            distributor_id,
            retailer_id,
            company_id,
            count(*) FILTER (WHERE status = 'delivered'),
            count(*) FILTER (WHERE status = 'partially_delivered'),
            count(*) FILTER (WHERE status = 'rejected'),
            count(*) FILTER (WHERE status = 'cancelled')
        FROM orders
        WHERE status IN ('delivered', 'partially_delivered', 'rejected', 'cancelled')
        GROUP BY distributor_id, retailer_id, company_id
        """
    )

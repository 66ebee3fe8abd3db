"""Index company orders by status"""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    with op.batch_alter_table("orders", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_orders_company_id_status_id"),
            ["company_id", "status", "id"],
            unique=False,
        )

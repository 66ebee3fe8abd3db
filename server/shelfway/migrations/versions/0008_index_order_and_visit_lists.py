"""Index order and visit lists"""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    with op.batch_alter_table("orders", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_orders_distributor_id_status_id"))
        batch_op.create_index(
            batch_op.f("ix_orders_distributor_id_status_id_company_id_retailer_id"),
            ["distributor_id", "status", "id", "company_id", "retailer_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_orders_membership_id_status_id"),
            ["membership_id", "status", "id"],
            unique=False,
        )

    with op.batch_alter_table("visits", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_visits_company_id_id"), ["company_id", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_visits_membership_id_id"), ["membership_id", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_visits_retailer_id_id"), ["retailer_id", "id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_visits_sales_user_id_id"), ["sales_user_id", "id"], unique=False
        )

"""Index the references to areas, schemes and inviting organizations"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_index(op.f("ix_orders_area_id"), "orders", ["area_id"])
    op.create_index(
        op.f("ix_order_lines_scheme_id"),
        "order_lines",
        ["scheme_id"],
        sqlite_where=sa.text("scheme_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_memberships_invited_by_org_id"),
        "memberships",
        ["invited_by_org_id"],
        sqlite_where=sa.text("invited_by_org_id IS NOT NULL"),
    )

"""Index memberships by the inviting organization"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_index(
        op.f("ix_memberships_invited_by_org_id"),
        "memberships",
        ["invited_by_org_id"],
        sqlite_where=sa.text("invited_by_org_id IS NOT NULL"),
    )

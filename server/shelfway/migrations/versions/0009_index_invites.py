"""Index invites"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    with op.batch_alter_table("memberships", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_memberships_invited_identifier"))
        batch_op.create_index(
            "ix_memberships_invites",
            ["invited_identifier"],
            unique=False,
            sqlite_where=sa.text("invited_identifier IS NOT NULL"),
        )

    with op.batch_alter_table("notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_notifications_membership_id"), ["membership_id"], unique=False
        )

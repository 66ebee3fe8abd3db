"""Create job runs"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "job_runs",
        sa.Column("job_name", sa.String(), nullable=False),
        sa.Column("interval_start", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_runs")),
    )

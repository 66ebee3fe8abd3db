"""Index visits by stop"""

from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.drop_index(op.f("ix_visits_company_id_work_date"), "visits")
    op.create_index(
        "ix_visits_stops",
        "visits",
        ["company_id", "work_date", "sales_user_id", "retailer_id", "compliant"],
    )

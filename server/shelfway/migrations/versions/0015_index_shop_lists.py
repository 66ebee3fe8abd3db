"""Index shop lists"""

from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_index(op.f("ix_retailers_membership_id_id"), "retailers", ["membership_id", "id"])
    op.create_index(
        op.f("ix_retailers_id_name_key_owner_name_phone"),
        "retailers",
        ["id", "name_key", "owner_name", "phone"],
    )
    op.drop_index(op.f("ix_company_retailers_area_id"), "company_retailers")
    op.create_index(
        op.f("ix_company_retailers_area_id_retailer_id"),
        "company_retailers",
        ["area_id", "retailer_id"],
    )

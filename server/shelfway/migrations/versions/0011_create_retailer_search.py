"""Create the shop search index"""

from shelfway.migrations.operations import create_search_index

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    create_search_index("retailer_search", "retailers", ["name_key", "owner_name", "phone"])

"""Create the survey search indexes"""

from shelfway.migrations.operations import create_search_index

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    create_search_index("survey_search", "surveys", ["shop_name_key"])
    create_search_index("survey_brand_search", "survey_brands", ["name_key"])

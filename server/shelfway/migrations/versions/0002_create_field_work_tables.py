"""Create field work tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "location_pings",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column(
            "activity",
            sa.Enum(
                "visit", "delivery", "travel", name="pingactivity", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_location_pings_membership_id")
        ),
        sa.PrimaryKeyConstraint("membership_id", "at", name=op.f("pk_location_pings")),
    )
    with op.batch_alter_table("location_pings", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_location_pings_at"), ["at"], unique=False)

    op.create_table(
        "workdays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(), nullable=False),
        sa.Column("ended_at", sa.DateTime(), nullable=True),
        sa.Column("end_client_id", sa.Uuid(), nullable=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sales_user_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_workdays_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_workdays_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["sales_user_id"], ["users.id"], name=op.f("fk_workdays_sales_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workdays")),
        sa.UniqueConstraint(
            "membership_id", "client_id", name=op.f("uq_workdays_membership_id_client_id")
        ),
        sa.UniqueConstraint(
            "membership_id", "end_client_id", name=op.f("uq_workdays_membership_id_end_client_id")
        ),
    )
    with op.batch_alter_table("workdays", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_workdays_ended_at_membership_id"),
            ["ended_at", "membership_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_workdays_membership_id_work_date"),
            ["membership_id", "work_date"],
            unique=False,
        )

    op.create_table(
        "planned_stops",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("sales_user_id", sa.Uuid(), nullable=False),
        sa.Column("retailer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_planned_stops_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["retailer_id"], ["retailers.id"], name=op.f("fk_planned_stops_retailer_id")
        ),
        sa.ForeignKeyConstraint(
            ["sales_user_id"], ["users.id"], name=op.f("fk_planned_stops_sales_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "work_date", "sales_user_id", "retailer_id", name=op.f("pk_planned_stops")
        ),
    )
    op.create_table(
        "stop_skips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("retailer_id", sa.Uuid(), nullable=False),
        sa.Column("skipped_at", sa.DateTime(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sales_user_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stop_skips_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_stop_skips_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["retailer_id"], ["retailers.id"], name=op.f("fk_stop_skips_retailer_id")
        ),
        sa.ForeignKeyConstraint(
            ["sales_user_id"], ["users.id"], name=op.f("fk_stop_skips_sales_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stop_skips")),
        sa.UniqueConstraint(
            "membership_id", "client_id", name=op.f("uq_stop_skips_membership_id_client_id")
        ),
    )
    with op.batch_alter_table("stop_skips", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_stop_skips_membership_id_work_date"),
            ["membership_id", "work_date"],
            unique=False,
        )

    op.create_table(
        "surveys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("scout_user_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("surveyed_at", sa.DateTime(), nullable=False),
        sa.Column("survey_date", sa.Date(), nullable=False),
        sa.Column("shop_name", sa.String(), nullable=False),
        sa.Column("shop_name_key", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("top_brand", sa.String(), nullable=True),
        sa.Column("notes", sa.String(), nullable=True),
        sa.Column("converted_retailer_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_surveys_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["converted_retailer_id"],
            ["retailers.id"],
            name=op.f("fk_surveys_converted_retailer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_surveys_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["scout_user_id"], ["users.id"], name=op.f("fk_surveys_scout_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_surveys")),
        sa.UniqueConstraint(
            "membership_id", "client_id", name=op.f("uq_surveys_membership_id_client_id")
        ),
    )
    with op.batch_alter_table("surveys", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_surveys_company_id_survey_date"),
            ["company_id", "survey_date"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_surveys_company_id_surveyed_at"),
            ["company_id", "surveyed_at"],
            unique=False,
        )

    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("retailer_id", sa.Uuid(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("check_in_at", sa.DateTime(), nullable=False),
        sa.Column("check_in_lat", sa.Double(), nullable=False),
        sa.Column("check_in_lng", sa.Double(), nullable=False),
        sa.Column("distance_m", sa.BigInteger(), nullable=True),
        sa.Column("location_mocked", sa.Boolean(), nullable=False),
        sa.Column("compliant", sa.Boolean(), nullable=False),
        sa.Column("check_out_at", sa.DateTime(), nullable=True),
        sa.Column("check_out_client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "ordered", "no_order", "closed", name="visitoutcome", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("photo_url", sa.String(), nullable=True),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sales_user_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("work_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_visits_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_visits_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["retailer_id"], ["retailers.id"], name=op.f("fk_visits_retailer_id")
        ),
        sa.ForeignKeyConstraint(["route_id"], ["sales_routes.id"], name=op.f("fk_visits_route_id")),
        sa.ForeignKeyConstraint(
            ["sales_user_id"], ["users.id"], name=op.f("fk_visits_sales_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
        sa.UniqueConstraint(
            "membership_id",
            "check_out_client_id",
            name=op.f("uq_visits_membership_id_check_out_client_id"),
        ),
        sa.UniqueConstraint(
            "membership_id", "client_id", name=op.f("uq_visits_membership_id_client_id")
        ),
    )
    with op.batch_alter_table("visits", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_visits_check_out_at_membership_id"),
            ["check_out_at", "membership_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_visits_company_id_work_date"), ["company_id", "work_date"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_visits_membership_id_work_date"),
            ["membership_id", "work_date"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_visits_route_id"), ["route_id"], unique=False)

    op.create_table(
        "survey_brands",
        sa.Column("survey_id", sa.Uuid(), nullable=False),
        sa.Column("name_key", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["survey_id"], ["surveys.id"], name=op.f("fk_survey_brands_survey_id")
        ),
        sa.PrimaryKeyConstraint("survey_id", "name_key", name=op.f("pk_survey_brands")),
    )

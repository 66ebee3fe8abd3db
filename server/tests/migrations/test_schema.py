from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from shelfway.core.models import Base


def test_migrated_schema_matches_the_models(database):
    with database.begin_read() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []

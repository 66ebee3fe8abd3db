from shelfway.core.models import Base


def delete_all_rows(database):
    with database.begin_write() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())

"""Create the shop search index

Batch mode drops a table's triggers when it copies the table. A later migration that copies
`retailers` must create these triggers again and rebuild the index.
"""

from alembic import op

revision = "0011"
down_revision = "0010"

ADD_NEW_ROW = """
    INSERT INTO retailer_search (rowid, name_key, owner_name, phone)
    VALUES (new.rowid, new.name_key, new.owner_name, new.phone);
"""
REMOVE_OLD_ROW = """
    INSERT INTO retailer_search (retailer_search, rowid, name_key, owner_name, phone)
    VALUES ('delete', old.rowid, old.name_key, old.owner_name, old.phone);
"""
STATEMENTS = [
    """
    CREATE VIRTUAL TABLE retailer_search
    USING fts5(name_key, owner_name, phone, content=retailers, tokenize=trigram, columnsize=0)
    """,
    f"CREATE TRIGGER retailer_search_insert AFTER INSERT ON retailers BEGIN {ADD_NEW_ROW} END",
    f"CREATE TRIGGER retailer_search_delete AFTER DELETE ON retailers BEGIN {REMOVE_OLD_ROW} END",
    f"""
    CREATE TRIGGER retailer_search_update AFTER UPDATE ON retailers
    WHEN (old.name_key, old.owner_name, old.phone) != (new.name_key, new.owner_name, new.phone)
    BEGIN {REMOVE_OLD_ROW} {ADD_NEW_ROW} END
    """,
    "INSERT INTO retailer_search (retailer_search) VALUES ('rebuild')",
]


def upgrade() -> None:
    if op.get_bind().dialect.name == "sqlite":
        for statement in STATEMENTS:
            op.execute(statement)

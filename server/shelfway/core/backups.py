"""Copies a live SQLite database and its photos."""

import shutil
import sqlite3
from contextlib import closing, suppress
from pathlib import Path

from sqlalchemy import make_url

from shelfway.core.settings import StorageSettings

DATABASE_FILE_NAME = "shelfway.db"
UPLOAD_DIRECTORY_NAME = "uploads"


class BackupError(Exception):
    pass


def create_backup(settings: StorageSettings, output_directory: Path) -> None:
    """Create `output_directory`, which appears only once the backup is complete."""
    database_path = get_database_path(settings.database_url)
    if not settings.upload_directory.is_dir() and has_photos(database_path):
        raise BackupError(
            "the database has photos, but UPLOAD_DIRECTORY names a directory that does not exist: "
            f"{settings.upload_directory}"
        )
    staging_directory = output_directory.with_name(f"{output_directory.name}.partial")
    for directory in (output_directory, staging_directory):
        if directory.exists():
            raise BackupError(f"output directory already exists: {directory}")
    staging_directory.mkdir(mode=0o700, parents=True)
    with (
        closing(sqlite3.connect(database_path)) as source,
        closing(sqlite3.connect(staging_directory / DATABASE_FILE_NAME)) as target,
    ):
        source.backup(target)
    # After the database, because a photo's file is written before its row is committed.
    if settings.upload_directory.exists():
        shutil.copytree(
            settings.upload_directory,
            staging_directory / UPLOAD_DIRECTORY_NAME,
            copy_function=copy_unless_deleted,
        )
    staging_directory.rename(output_directory)


def get_database_path(database_url: str) -> Path:
    url = make_url(database_url)
    if url.get_backend_name() != "sqlite":
        raise BackupError(f"DATABASE_URL must name SQLite, got {url.drivername}; use pg_dump")
    database_path = Path(url.database or "")
    if not database_path.is_file():
        raise BackupError(f"DATABASE_URL names a file that does not exist: {database_path}")
    return database_path


def has_photos(database_path: Path) -> bool:
    with closing(sqlite3.connect(database_path)) as connection:
        return connection.execute("SELECT 1 FROM photos LIMIT 1").fetchone() is not None


def copy_unless_deleted(source_path: str, target_path: str) -> None:
    """Skip a photo that the running server has replaced since its directory was listed."""
    with suppress(FileNotFoundError):
        shutil.copy2(source_path, target_path)

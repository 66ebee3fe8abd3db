"""Verifies images and stores each one in the upload directory, named by its photo id."""

import os
from io import BytesIO
from pathlib import Path
from uuid import UUID

import aiofiles
from fastapi.concurrency import run_in_threadpool
from PIL import Image

from shelfway.photos.errors import InvalidImageError, PhotoTooLargeError

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")


def verify_image(content: bytes) -> str:
    """Decode the whole image and return its media type. The declared type is not trusted."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError()
    try:
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as image:
            if image.width * image.height <= MAX_PIXEL_COUNT:
                image.load()
                return Image.MIME[str(image.format)]
    except Image.DecompressionBombError:
        raise PhotoTooLargeError() from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidImageError() from None
    raise PhotoTooLargeError()


def get_photo_path(upload_directory: Path, photo_id: UUID) -> Path:
    return upload_directory / str(photo_id)


async def write_photo_file(upload_directory: Path, photo_id: UUID, content: bytes) -> None:
    upload_directory.mkdir(parents=True, exist_ok=True)
    async with aiofiles.open(get_photo_path(upload_directory, photo_id), "wb") as file:
        await file.write(content)
        await file.flush()
        # The phone deletes its copy when the response arrives.
        await run_in_threadpool(os.fsync, file.fileno())


def delete_photo_files(upload_directory: Path, photo_ids: list[UUID]) -> None:
    for photo_id in photo_ids:
        get_photo_path(upload_directory, photo_id).unlink(missing_ok=True)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from shelfway.auth.request_limits import limit_requests
from shelfway.core.dependencies import DatabaseDependency, SettingsDependency
from shelfway.core.errors import NotFoundError
from shelfway.core.idempotency import REPLAY_STATUS_CODE, describe_replay, find_replayed_record
from shelfway.core.models import generate_id
from shelfway.memberships.dependencies import AnyMembership
from shelfway.photos import files, service
from shelfway.photos.models import Photo
from shelfway.photos.schemas import PhotoCreate, PhotoRead

router = APIRouter(prefix="/photos", tags=["photos"])

# A photo id never gets other content, but the right to see it differs by caller.
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization, X-Membership-Id",
    "X-Content-Type-Options": "nosniff",
}


@router.post(
    "",
    status_code=201,
    responses=describe_replay(PhotoRead),
    dependencies=[limit_requests("photos", 600)],
)
async def upload_photo(
    body: Annotated[PhotoCreate, File()],
    membership: AnyMembership,
    database: DatabaseDependency,
    settings: SettingsDependency,
    response: Response,
) -> PhotoRead:
    def check_upload() -> Photo | None:
        with database.begin_read() as session:
            replayed_photo = find_replayed_record(session, Photo, membership.id, body.client_id)
            if replayed_photo is None:
                service.get_upload_record(session, membership, body)
            return replayed_photo

    def store_photo(media_type: str) -> Photo:
        """Commit the photo, then delete each file that no record refers to."""
        unused_ids = [photo_id]
        try:
            with database.begin_write() as session:
                replayed_photo = find_replayed_record(session, Photo, membership.id, body.client_id)
                if replayed_photo is not None:
                    return replayed_photo
                photo = service.attach_photo(
                    session, membership, body, photo_id=photo_id, media_type=media_type
                )
                replaced_ids = service.list_replaced_photo_ids(session, photo)
            unused_ids = replaced_ids
            return photo
        finally:
            files.delete_photo_files(settings.upload_directory, unused_ids)

    photo_id = generate_id()
    photo = await run_in_threadpool(check_upload)
    if photo is None:
        content = await body.file.read(files.MAX_PHOTO_BYTES + 1)
        media_type = await run_in_threadpool(files.verify_image, content)
        await files.write_photo_file(settings.upload_directory, photo_id, content)
        photo = await run_in_threadpool(store_photo, media_type)
    if photo.id != photo_id:
        response.status_code = REPLAY_STATUS_CODE
    return PhotoRead.model_validate(photo)


@router.get(
    "/{photo_id}", response_class=FileResponse, responses={200: {"content": {"image/*": {}}}}
)
def get_photo(
    photo_id: UUID,
    membership: AnyMembership,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> FileResponse:
    with database.begin_read() as session:
        photo, _record = service.get_current_photo(session, membership, photo_id)
    path = files.get_photo_path(settings.upload_directory, photo_id)
    if not path.is_file():
        raise NotFoundError()
    return FileResponse(path, media_type=photo.media_type, headers=PHOTO_HEADERS)


@router.delete("/{photo_id}", status_code=204)
def delete_photo(
    photo_id: UUID,
    membership: AnyMembership,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> None:
    with database.begin_write() as session:
        service.detach_photo(session, membership, photo_id)
    files.delete_photo_files(settings.upload_directory, [photo_id])

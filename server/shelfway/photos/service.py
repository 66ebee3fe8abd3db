from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shelfway.core.errors import ForbiddenError, NotFoundError
from shelfway.core.queries import get_one
from shelfway.memberships.models import ActiveMembership
from shelfway.photos.errors import PhotoLockedError
from shelfway.photos.models import Photo, PhotoSubjectType
from shelfway.photos.schemas import PhotoCreate
from shelfway.photos.subjects import PHOTO_SUBJECTS, PhotoSubject

SubjectRecord = Any


def get_subject_record(
    session: Session,
    membership: ActiveMembership,
    subject: PhotoSubject,
    *,
    field: str | None = None,
    **column_values: UUID | None,
) -> SubjectRecord:
    statement = subject.select_visible(membership)
    columns = statement.column_descriptions[0]["entity"].__table__.columns
    for name, value in column_values.items():
        # A product has no client id, for example.
        if name not in columns:
            raise NotFoundError(field=field)
        statement = statement.where(columns[name] == value)
    return get_one(session, statement, field=field)


def get_writable_subject(
    membership: ActiveMembership, subject_type: PhotoSubjectType
) -> PhotoSubject:
    subject = PHOTO_SUBJECTS[subject_type]
    if membership.role is not subject.uploader_role:
        raise ForbiddenError()
    return subject


def get_upload_record(
    session: Session, membership: ActiveMembership, body: PhotoCreate
) -> SubjectRecord:
    """Return the record that `body` names, if the caller may give it a photo."""
    subject = get_writable_subject(membership, body.subject_type)
    if body.subject_id is None:
        key = {"membership_id": membership.id, "client_id": body.subject_client_id}
        record = get_subject_record(session, membership, subject, field="subjectClientId", **key)
    else:
        record = get_subject_record(
            session, membership, subject, field="subjectId", id=body.subject_id
        )
    if record.photo_url is not None and not subject.is_replaceable:
        raise PhotoLockedError()
    return record


def attach_photo(
    session: Session,
    membership: ActiveMembership,
    body: PhotoCreate,
    *,
    photo_id: UUID,
    media_type: str,
) -> Photo:
    record = get_upload_record(session, membership, body)
    photo = Photo(
        id=photo_id,
        membership_id=membership.id,
        client_id=body.client_id,
        subject_type=body.subject_type,
        subject_id=record.id,
        media_type=media_type,
    )
    session.add(photo)
    set_photo_url(session, PHOTO_SUBJECTS[body.subject_type], record, photo.url)
    return photo


def list_replaced_photo_ids(session: Session, photo: Photo) -> list[UUID]:
    statement = select(Photo.id).where(Photo.subject_id == photo.subject_id, Photo.id != photo.id)
    return list(session.scalars(statement))


def get_current_photo(
    session: Session, membership: ActiveMembership, photo_id: UUID
) -> tuple[Photo, SubjectRecord]:
    """Return a photo and its record, unless it is out of scope, replaced or removed."""
    photo = get_one(session, select(Photo).filter_by(id=photo_id))
    subject = PHOTO_SUBJECTS[photo.subject_type]
    record = get_subject_record(session, membership, subject, id=photo.subject_id)
    if record.photo_url != photo.url:
        raise NotFoundError()
    return photo, record


def detach_photo(session: Session, membership: ActiveMembership, photo_id: UUID) -> None:
    photo, record = get_current_photo(session, membership, photo_id)
    subject = get_writable_subject(membership, photo.subject_type)
    if not subject.is_replaceable:
        raise PhotoLockedError()
    set_photo_url(session, subject, record, None)


def set_photo_url(
    session: Session, subject: PhotoSubject, record: SubjectRecord, url: str | None
) -> None:
    record.photo_url = url
    subject.publish_change(session, record)

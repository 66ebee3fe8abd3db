from typing import Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import model_validator

from shelfway.core.errors import InvalidValueError
from shelfway.core.schemas import ApiModel
from shelfway.photos.models import PhotoSubjectType


class PhotoCreate(ApiModel):
    file: UploadFile
    client_id: UUID
    subject_type: PhotoSubjectType
    subject_id: UUID | None = None
    # For a record that the phone queued before it knew the record's id.
    subject_client_id: UUID | None = None

    @model_validator(mode="after")
    def check_single_subject(self) -> Self:
        if (self.subject_id is None) == (self.subject_client_id is None):
            raise InvalidValueError(field="subjectId")
        return self


class PhotoRead(ApiModel):
    id: UUID
    url: str
    subject_type: PhotoSubjectType
    subject_id: UUID

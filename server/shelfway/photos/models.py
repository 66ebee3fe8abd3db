from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import Record


class PhotoSubjectType(StrEnum):
    PRODUCT = "product"
    VISIT = "visit"
    DELIVERY = "delivery"


class Photo(Record):
    """An upload. The row outlives a replaced file, so that a late replay cannot restore it."""

    __tablename__ = "photos"
    __table_args__ = (UniqueConstraint("membership_id", "client_id"),)

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    client_id: Mapped[UUID]
    subject_type: Mapped[PhotoSubjectType]
    subject_id: Mapped[UUID] = mapped_column(index=True)
    media_type: Mapped[str]

    @property
    def url(self) -> str:
        return f"/photos/{self.id}"

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import NamedRecord

ROOT_AREA_NAME = "All areas"


class Area(NamedRecord):
    """A node of a company's area tree. Only the root has no parent."""

    __tablename__ = "areas"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"), index=True)

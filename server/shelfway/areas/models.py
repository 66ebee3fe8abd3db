from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shelfway.core.models import NamedRecord

ROOT_AREA_NAME = "All areas"


class Area(NamedRecord):
    """A node of a company's area tree. Only the root has no parent."""

    __tablename__ = "areas"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"), index=True)

    parent: Mapped["Area | None"] = relationship(remote_side="Area.id", viewonly=True)

    @property
    def parent_name(self) -> str | None:
        return self.parent.name if self.parent else None

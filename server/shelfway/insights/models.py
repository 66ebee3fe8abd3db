from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import Record


class Insight(Record):
    __tablename__ = "insights"
    __table_args__ = (Index(None, "company_id", "id"),)

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    period_from: Mapped[date]
    period_to: Mapped[date]
    order_count: Mapped[int]
    # An `InsightContent`. It holds figures and not text, so that it can be read in any language.
    content: Mapped[dict[str, Any]] = mapped_column(JSON)

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import ApiModel, CalendarDate
from shelfway.insights.findings import FindingKind, FindingTone

Language = Literal["en", "hi"]


class InsightCreate(ApiModel):
    period_from: CalendarDate
    period_to: CalendarDate


class InsightQuery(PageQuery):
    locale: Language | None = Field(default=None, description="The user's locale by default")


class Evidence(ApiModel):
    # A report name, or "overdue-retailers".
    name: str
    start: date = Field(alias="from")
    end: date = Field(alias="to")
    area_id: UUID | None = None
    area_name: str | None = None


class InsightItem(ApiModel):
    title: str
    detail: str
    metric: str
    # Null for a finding that the language model wrote.
    kind: FindingKind | None
    tone: FindingTone
    evidence: Evidence


class InsightRead(ApiModel):
    id: UUID
    company_id: UUID
    period_from: date
    period_to: date
    order_count: int
    engine: Literal["built_in", "llm"]
    items: list[InsightItem]
    created_at: datetime

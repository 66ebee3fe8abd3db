from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import ApiModel, Money, remove_duplicates

MAX_RETAILER_COUNT = 200


class ReasonCode(StrEnum):
    FREQUENT = "frequent"
    LAST_ORDER = "last_order"
    DUE = "due"
    AREA_BEST_SELLER = "area_best_seller"
    BEST_SELLER = "best_seller"


class Suggestion(ApiModel):
    product_id: UUID
    qty: int
    # English text. The app translates `reason_code` with the fields below it.
    reason: str
    reason_code: ReasonCode
    purchase_count: int = 0
    recent_order_count: int = 0
    last_order_date: date | None = None


class SuggestionQuery(PageQuery):
    distributor_id: UUID


class OrderingHabits(ApiModel):
    last_order_date: date
    usual_net: Money
    currency: str
    # Null until the shop has ordered on two days.
    interval_days: int | None


class SuggestedOrder(ApiModel):
    retailer_id: UUID
    distributor_id: UUID
    items: list[Suggestion]
    # Null for a shop of which the caller sees no order.
    habits: OrderingHabits | None


class SuggestedOrderQuery(ApiModel):
    distributor_id: UUID
    retailer_ids: Annotated[
        list[UUID], Field(max_length=MAX_RETAILER_COUNT), AfterValidator(remove_duplicates)
    ]

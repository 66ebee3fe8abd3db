from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shelfway.core.csv_texts import Locale
from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import (
    ApiModel,
    IdList,
    Instant,
    Latitude,
    Longitude,
    Money,
    Name,
    QuantityOrZero,
    Reason,
    constrain_text,
)
from shelfway.deliveries.models import DeliveryStatus
from shelfway.orders.schemas import MAX_LINE_COUNT, OrderDeliveryRead, OrderSelection
from shelfway.orders.states import OrderAction, OrderStatus
from shelfway.schemes.schemas import SchemeTermsRead


class DeliveryLineCreate(ApiModel):
    product_id: UUID
    delivered_qty: QuantityOrZero
    delivered_free_qty: Annotated[int, Field(strict=True, ge=0)] | None = None


class DeliveryCreate(ApiModel):
    client_id: UUID
    order_id: UUID
    lines: list[DeliveryLineCreate] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    received_by: Name
    lat: Latitude
    lng: Longitude
    delivered_at: Instant | None = None
    short_reason: Annotated[str, constrain_text(min_length=0, max_length=500)] | None = None


class FailedAttemptCreate(ApiModel):
    client_id: UUID
    order_id: UUID
    reason: Reason
    attempted_at: Instant | None = None


class DeliverySelection(ApiModel):
    delivery_ids: IdList


class DeliveryQuery(PageQuery):
    status: list[DeliveryStatus] = Field(default_factory=list, max_length=len(DeliveryStatus))


class DeliveryRead(OrderDeliveryRead):
    client_id: UUID | None
    position: int | None
    order_id: UUID
    order_number: str
    order_status: OrderStatus
    order_note: str | None
    retailer_id: UUID
    retailer_name: str
    retailer_phone: str
    retailer_lat: float | None
    retailer_lng: float | None
    area_name: str
    currency: str
    line_count: int
    net: Money
    delivered_qty: int | None
    delivered_net: Money | None


class DeliveryLineRead(ApiModel):
    product_id: UUID
    name: str
    brand: str
    unit: str
    qty: int
    free_qty: int
    net: Money
    scheme: SchemeTermsRead | None


class DeliveryStop(DeliveryRead):
    # Empty once the stop is delivered or failed.
    lines: list[DeliveryLineRead]


class AssignmentState(StrEnum):
    UNASSIGNED = "unassigned"
    # Unassigned after a failed attempt.
    FAILED = "failed"
    ASSIGNED = "assigned"


class OpenOrderQuery(PageQuery):
    state: AssignmentState = AssignmentState.UNASSIGNED
    delivery_user_id: UUID | None = None


class OpenOrderRead(ApiModel):
    id: UUID
    number: str
    status: OrderStatus
    retailer_name: str
    area_name: str
    currency: str
    line_count: int
    net: Money
    allowed_actions: list[OrderAction]
    # The current assignment, or the last failed attempt.
    delivery: OrderDeliveryRead | None


class ExecutiveLoad(ApiModel):
    user_id: UUID
    name: str
    # A disabled executive is listed while orders are still assigned to them.
    active: bool
    assigned_count: int
    out_count: int


class DeliveryOverview(ApiModel):
    unassigned_count: int
    failed_count: int
    assigned_count: int
    executives: list[ExecutiveLoad]


class PickListRequest(OrderSelection):
    format: Literal["json", "csv"] = "json"
    # The language of a CSV file's headers and fixed values.
    locale: Locale = "en"


class PickListRow(ApiModel):
    product_id: UUID
    company_name: str
    sku: str
    name: str
    brand: str
    unit: str
    pack_size: int
    paid_qty: int
    free_qty: int
    total_qty: int
    case_count: int
    loose_qty: int


class PickList(ApiModel):
    order_count: int
    rows: list[PickListRow]

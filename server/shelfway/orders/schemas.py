from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from shelfway.core.error_handlers import ErrorRead
from shelfway.core.pagination import PageQuery, SearchText
from shelfway.core.schemas import (
    ApiModel,
    Instant,
    Money,
    MoneyInput,
    Note,
    Quantity,
    QuantityOrZero,
    Reason,
    remove_duplicates,
)
from shelfway.deliveries.models import DeliveryStatus
from shelfway.orders.models import OrderChannel
from shelfway.orders.states import OrderAction, OrderStatus
from shelfway.schemes.schemas import SchemeTermsRead

MAX_LINE_COUNT = 500
MAX_SELECTED_ORDER_COUNT = 100


class OrderLineCreate(ApiModel):
    product_id: UUID
    qty: Quantity


class OrderCreate(ApiModel):
    client_id: UUID
    distributor_id: UUID
    retailer_id: UUID
    lines: list[OrderLineCreate] = Field(max_length=MAX_LINE_COUNT)
    booked_at: Instant | None = None
    expected_net: MoneyInput | None = None
    expected_free_qty: Annotated[int, Field(ge=0)] | None = None
    note: Note | None = None


class OrderLineReduction(ApiModel):
    product_id: UUID
    qty: QuantityOrZero


class OrderLinesUpdate(ApiModel):
    lines: list[OrderLineReduction] = Field(min_length=1, max_length=MAX_LINE_COUNT)


class OrderRejection(ApiModel):
    reason: Reason


class OrderAssignment(ApiModel):
    delivery_user_id: UUID


class OrderSelection(ApiModel):
    order_ids: Annotated[
        list[UUID],
        Field(min_length=1, max_length=MAX_SELECTED_ORDER_COUNT),
        AfterValidator(remove_duplicates),
    ]


class BulkAction(OrderSelection):
    action: Literal[OrderAction.ACCEPT, OrderAction.DISPATCH, OrderAction.ASSIGN]
    delivery_user_id: UUID | None = None


class OrderCountQuery(ApiModel):
    search: SearchText = ""
    company_id: UUID | None = None


class OrderQuery(PageQuery):
    status: list[OrderStatus] = Field(default_factory=list, max_length=len(OrderStatus))
    company_id: UUID | None = None
    distributor_id: UUID | None = None
    retailer_id: UUID | None = None


class OrderLineRead(ApiModel):
    product_id: UUID
    name: str
    sku: str
    brand: str = ""
    unit: str = ""
    photo_url: str | None = None
    unit_price: Money
    ordered_qty: int
    qty: int
    scheme_id: UUID | None
    scheme: SchemeTermsRead | None
    gross: Money
    discount: Money
    net: Money
    free_qty: int
    delivered_qty: int | None
    delivered_free_qty: int | None
    delivered_net: Money | None


class OrderStatusChangeRead(ApiModel):
    status: OrderStatus
    at: datetime


class OrderDeliveryRead(ApiModel):
    """An assignment of the order, with its proof once it is delivered."""

    id: UUID
    status: DeliveryStatus
    status_changed_at: datetime
    created_at: datetime
    delivery_user_id: UUID
    delivery_user_name: str
    lat: float | None
    lng: float | None
    photo_url: str | None
    received_by: str | None
    short_reason: str | None
    failure_reason: str | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def delivered_at(self) -> datetime | None:
        return self.status_changed_at if self.status is DeliveryStatus.DELIVERED else None


class OrderSummary(ApiModel):
    id: UUID
    client_id: UUID
    number: str
    status: OrderStatus
    channel: OrderChannel
    company_id: UUID
    company_name: str
    distributor_id: UUID
    distributor_name: str
    retailer_id: UUID
    retailer_name: str
    placed_by: UUID
    currency: str
    line_count: int
    gross: Money
    discount: Money
    net: Money
    free_qty: int
    delivered_qty: int | None
    delivered_net: Money | None
    reject_reason: str | None
    booked_at: datetime
    order_date: date
    created_at: datetime
    allowed_actions: list[OrderAction]


class OrderRead(OrderSummary):
    note: str | None
    placed_by_name: str
    retailer_phone: str
    distributor_phone: str | None
    delivery_user_id: UUID | None
    lines: list[OrderLineRead]
    history: list[OrderStatusChangeRead]
    # Failed attempts, then the current or completed delivery.
    deliveries: list[OrderDeliveryRead]


class BulkActionResult(ApiModel):
    order_id: UUID
    error: ErrorRead | None = None


class BulkActionRead(ApiModel):
    results: list[BulkActionResult]


class CurrencyAmount(ApiModel):
    currency: str
    amount: Money


class StatusCount(ApiModel):
    status: OrderStatus
    count: int = 0
    # The net per currency, for submitted, accepted and dispatched orders.
    totals: list[CurrencyAmount] = Field(default_factory=list)


class OrderCounts(ApiModel):
    items: list[StatusCount]


class LinePreview(ApiModel):
    product_id: UUID
    net: Money
    free_qty: int


class ReductionPreview(ApiModel):
    net: Money
    lines: list[LinePreview]

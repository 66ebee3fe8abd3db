from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import ApiModel, Instant, Latitude, Longitude, Money, Reason
from shelfway.orders.states import OrderStatus
from shelfway.retailers.schemas import RetailerRead
from shelfway.visits.errors import InvalidPositionError, NoOrderReasonRequiredError
from shelfway.visits.models import VisitOutcome


class VisitCreate(ApiModel):
    client_id: UUID
    retailer_id: UUID
    check_in_at: Instant
    check_in_lat: Latitude
    check_in_lng: Longitude
    route_id: UUID | None = None
    location_mocked: bool = False

    @model_validator(mode="after")
    def check_position(self) -> Self:
        # A receiver without a fix reports 0,0.
        if self.check_in_lat == 0 and self.check_in_lng == 0:
            raise InvalidPositionError()
        return self


class CheckOutCreate(ApiModel):
    client_id: UUID
    visit_client_id: UUID
    check_out_at: Instant
    outcome: VisitOutcome
    reason: Reason | None = None

    @model_validator(mode="after")
    def check_reason(self) -> Self:
        if self.outcome is VisitOutcome.NO_ORDER and self.reason is None:
            raise NoOrderReasonRequiredError()
        return self


class VisitQuery(PageQuery):
    retailer_id: UUID | None = None
    sales_user_id: UUID | None = None


class VisitRead(ApiModel):
    id: UUID
    client_id: UUID
    sales_user_id: UUID
    retailer_id: UUID
    retailer_name: str
    route_id: UUID | None
    work_date: date
    check_in_at: datetime
    check_in_lat: float
    check_in_lng: float
    distance_m: int | None
    location_mocked: bool
    compliant: bool
    check_out_at: datetime | None
    auto_closed: bool
    outcome: VisitOutcome | None
    reason: str | None
    photo_url: str | None


class SkipCreate(ApiModel):
    client_id: UUID
    retailer_id: UUID
    skipped_at: Instant
    reason: Reason


class SkipRead(ApiModel):
    id: UUID
    client_id: UUID
    retailer_id: UUID
    retailer_name: str
    work_date: date
    skipped_at: datetime
    reason: str


class WorkdayCreate(ApiModel):
    client_id: UUID
    started_at: Instant


class WorkdayEndCreate(ApiModel):
    client_id: UUID
    workday_client_id: UUID
    ended_at: Instant


class WorkdayRead(ApiModel):
    id: UUID
    client_id: UUID
    work_date: date
    started_at: datetime
    ended_at: datetime | None
    auto_closed: bool


class DayRecords(ApiModel):
    """What one sales executive recorded on one date, oldest first."""

    workdays: list[WorkdayRead]
    visits: list[VisitRead]
    skips: list[SkipRead]


class RecentOrder(ApiModel):
    id: UUID
    number: str
    status: OrderStatus
    booked_at: datetime
    line_count: int
    net: Money
    delivered_qty: int | None


class SalesRetailer(RetailerRead):
    recent_orders: list[RecentOrder]


class SalesDayRoute(ApiModel):
    id: UUID
    name: str
    weekdays: list[int]
    retailer_ids: list[UUID]


class SalesDayOrder(ApiModel):
    client_id: UUID
    retailer_id: UUID
    status: OrderStatus
    booked_at: datetime
    net: Money


class SalesDay(DayRecords):
    """Everything that the phone caches for a day without a connection."""

    work_date: date
    orders: list[SalesDayOrder]
    # The routes of every weekday, since the phone can still be offline tomorrow.
    routes: list[SalesDayRoute]
    retailers: list[SalesRetailer]
    has_more_retailers: bool

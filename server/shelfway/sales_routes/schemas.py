from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import ApiModel, Name, remove_duplicates
from shelfway.sales_routes.errors import NoWeekdaysError

MAX_STOP_COUNT = 200


def normalize_weekdays(weekdays: list[int]) -> list[int]:
    if not weekdays:
        raise NoWeekdaysError()
    return sorted(set(weekdays))


Weekday = Annotated[int, Field(ge=1, le=7)]
Weekdays = Annotated[list[Weekday], Field(max_length=7), AfterValidator(normalize_weekdays)]
StopIds = Annotated[list[UUID], Field(max_length=MAX_STOP_COUNT), AfterValidator(remove_duplicates)]


class RouteCreate(ApiModel):
    name: Name
    area_id: UUID | None = None
    sales_user_id: UUID
    weekdays: Weekdays
    retailer_ids: StopIds


class RouteUpdate(ApiModel):
    name: Name | None = None
    area_id: UUID | None = None
    sales_user_id: UUID | None = None
    weekdays: Weekdays | None = None
    retailer_ids: StopIds | None = None


class RouteQuery(PageQuery):
    area_id: UUID | None = None
    sales_user_id: UUID | None = None


class RouteStopRead(ApiModel):
    retailer_id: UUID
    name: str
    lat: float | None
    lng: float | None
    active: bool


class RouteRead(ApiModel):
    id: UUID
    company_id: UUID
    name: str
    area_id: UUID
    area_name: str
    sales_user_id: UUID
    sales_user_name: str
    weekdays: list[int]
    retailer_ids: list[UUID]
    stops: list[RouteStopRead]


class RouteOptimization(ApiModel):
    retailer_ids: StopIds


class OptimizedRoute(ApiModel):
    retailer_ids: list[UUID]
    # Straight-line lengths of the closed tour through the stops that have a pin.
    distance_m: int
    original_distance_m: int
    unpinned_count: int

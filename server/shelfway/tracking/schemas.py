from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from shelfway.core.schemas import ApiModel, CalendarDate, Instant, Latitude, Longitude
from shelfway.deliveries.models import DeliveryStatus
from shelfway.memberships.models import Role
from shelfway.tracking.models import PingActivity
from shelfway.visits.schemas import DayRecords

MAX_BATCH_SIZE = 500


class Ping(ApiModel):
    at: Instant
    lat: Latitude
    lng: Longitude
    accuracy_m: float = Field(ge=0, allow_inf_nan=False)
    activity: PingActivity


class PingBatchCreate(ApiModel):
    pings: list[Ping] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class PingBatchRead(ApiModel):
    stored_count: int


class TeamMemberRead(ApiModel):
    membership_id: UUID
    user_id: UUID
    name: str
    role: Role
    last_ping: Ping | None


class TeamDayQuery(ApiModel):
    # The default is today.
    date: CalendarDate | None = None


class TeamDelivery(ApiModel):
    id: UUID
    order_id: UUID
    order_number: str
    retailer_name: str
    status: DeliveryStatus
    status_changed_at: datetime
    short_reason: str | None
    failure_reason: str | None
    lat: float | None
    lng: float | None
    photo_url: str | None


class TeamDay(DayRecords):
    work_date: date
    today: date
    time_zone: str
    pings: list[Ping]
    # The length of the trail through `pings`.
    distance_m: int
    deliveries: list[TeamDelivery]

from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from shelfway.companies.errors import InvalidTimeZoneError
from shelfway.core.schemas import ApiModel, Label, Name

get_time_zone_names = cache(available_timezones)


def check_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise InvalidTimeZoneError()
    return time_zone


class CompanyCreate(ApiModel):
    name: Name
    currency: str = Field(pattern="^[A-Z]{3}$")
    time_zone: Annotated[Label, AfterValidator(check_time_zone)]


class CompanyRead(ApiModel):
    id: UUID
    name: str
    currency: str
    time_zone: str
    created_at: datetime


class CompanyCreated(CompanyRead):
    membership_id: UUID


class SetupProgress(ApiModel):
    has_product: bool
    has_distributor: bool
    has_retailer: bool
    has_invite: bool

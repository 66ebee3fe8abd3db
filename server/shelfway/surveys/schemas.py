from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from shelfway.areas.schemas import AreaRead
from shelfway.core.schemas import (
    ApiModel,
    ContactPhone,
    IdList,
    Instant,
    Label,
    Latitude,
    Longitude,
    Name,
    Note,
)
from shelfway.distributors.schemas import DistributorRead
from shelfway.surveys.errors import TopBrandAbsentError

MAX_BRAND_COUNT = 100


class SurveyCreate(ApiModel):
    client_id: UUID
    shop_name: Name
    lat: Latitude
    lng: Longitude
    category: Label
    brands_present: list[Label] = Field(max_length=MAX_BRAND_COUNT)
    top_brand: Label | None = None
    notes: Note | None = None
    surveyed_at: Instant | None = None

    @model_validator(mode="after")
    def check_top_brand(self) -> Self:
        brand_keys = {brand.casefold() for brand in self.brands_present}
        if self.top_brand is not None and self.top_brand.casefold() not in brand_keys:
            raise TopBrandAbsentError()
        return self


class ConversionCreate(ApiModel):
    """The shop's name, category and pin come from the survey."""

    client_id: UUID
    survey_client_id: UUID
    owner_name: Name
    phone: ContactPhone
    area_id: UUID | None = None
    distributor_ids: IdList


class SurveyRead(ApiModel):
    id: UUID
    client_id: UUID
    scout_user_id: UUID
    scout_name: str
    surveyed_at: datetime
    survey_date: date
    shop_name: str
    lat: float
    lng: float
    category: str
    brands_present: list[str]
    top_brand: str | None
    notes: str | None
    converted_retailer_id: UUID | None


class NearbyShop(ApiModel):
    name: str
    lat: float
    lng: float


class SurveyReference(ApiModel):
    """What a scout's phone caches to fill in the forms and warn of duplicates offline."""

    own_brands: list[str]
    # The most often surveyed first.
    competitor_brands: list[str]
    areas: list[AreaRead]
    distributors: list[DistributorRead]
    nearby_shops: list[NearbyShop]
    phone_checksums: list[int]

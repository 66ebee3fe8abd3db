from typing import Self
from uuid import UUID

from pydantic import model_validator

from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import ApiModel, ContactPhone, IdList, Label, Latitude, Longitude, Name
from shelfway.retailers.errors import IncompletePinError


class OptionalPin(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_pin_complete(self) -> Self:
        has_one_key = len({"lat", "lng"} & self.model_fields_set) == 1
        if has_one_key or (self.lat is None) != (self.lng is None):
            raise IncompletePinError()
        return self


class RetailerCreate(OptionalPin):
    name: Name
    owner_name: Name
    phone: ContactPhone
    category: Label
    distributor_ids: IdList | None = None
    area_id: UUID | None = None
    client_id: UUID | None = None
    # For a distributor: the companies to link the shop to. The default is its only company.
    company_ids: IdList | None = None


class RetailerUpdate(OptionalPin):
    name: Name | None = None
    owner_name: Name | None = None
    phone: ContactPhone | None = None
    category: Label | None = None
    distributor_ids: IdList | None = None
    area_id: UUID | None = None
    active: bool | None = None


class RetailerQuery(PageQuery):
    distributor_id: UUID | None = None
    area_id: UUID | None = None
    active: bool | None = None


class RetailerRead(ApiModel):
    id: UUID
    name: str
    owner_name: str
    phone: str
    category: str
    lat: float | None
    lng: float | None
    # Set for the roles of a company only.
    area_id: UUID | None = None
    area_name: str | None = None
    distributor_ids: list[UUID]
    company_ids: list[UUID]
    active: bool
    # Null when the caller may not see the organization that created the shop.
    created_by: UUID | None = None

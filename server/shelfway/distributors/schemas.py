from datetime import datetime
from uuid import UUID

from shelfway.areas.schemas import AreaReference
from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import ApiModel, ContactPhone, IdList, Label, Name


class DistributorCreate(ApiModel):
    name: Name
    phone: ContactPhone | None = None
    area_ids: IdList | None = None


class DistributorUpdate(ApiModel):
    name: Name | None = None
    phone: ContactPhone | None = None
    area_ids: IdList | None = None
    active: bool | None = None


class DistributorQuery(PageQuery):
    retailer_id: UUID | None = None


class DistributorRead(ApiModel):
    id: UUID
    name: str
    phone: str | None
    company_ids: list[UUID]
    area_ids: list[UUID]
    areas: list[AreaReference]
    active: bool


class LinkCodeRead(ApiModel):
    code: str
    expires_at: datetime


class LinkCreate(ApiModel):
    code: Label

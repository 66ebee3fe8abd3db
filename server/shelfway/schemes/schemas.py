from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from shelfway.areas.schemas import AreaReference
from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import (
    ApiModel,
    CalendarDate,
    IdList,
    Money,
    MoneyInput,
    Quantity,
    constrain_text,
)
from shelfway.schemes.models import SchemeType

SchemeName = Annotated[str, constrain_text(min_length=0, max_length=120)]


class SchemeCreate(ApiModel):
    name: SchemeName | None = None
    type: SchemeType
    product_ids: IdList
    min_qty: Quantity
    value: MoneyInput | None = None
    free_qty: Quantity | None = None
    start_date: CalendarDate
    end_date: CalendarDate
    area_ids: IdList | None = None


class SchemeUpdate(ApiModel):
    name: SchemeName | None = None
    type: SchemeType | None = None
    product_ids: IdList | None = None
    min_qty: Quantity | None = None
    value: MoneyInput | None = None
    free_qty: Quantity | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    area_ids: IdList | None = None


class SchemeQuery(PageQuery):
    status: Literal["active", "upcoming", "ended"] | None = None


class SchemeTermsRead(ApiModel):
    id: UUID
    type: SchemeType
    min_qty: int
    value: Money | None
    free_qty: int | None


class SchemeProductRead(ApiModel):
    id: UUID
    name: str
    base_price: Money


class SchemeRead(SchemeTermsRead):
    company_id: UUID
    name: str
    product_ids: list[UUID]
    products: list[SchemeProductRead]
    area_ids: list[UUID]
    areas: list[AreaReference]
    start_date: date
    end_date: date

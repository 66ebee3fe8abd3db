from datetime import date
from uuid import UUID

from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import ApiModel, Label, Money, Name, PriceInput, Quantity
from shelfway.schemes.schemas import SchemeTermsRead


class ProductCreate(ApiModel):
    sku: Label
    name: Name
    brand: Label
    unit: Label
    pack_size: Quantity
    base_price: PriceInput
    active: bool = True


class ProductUpdate(ApiModel):
    sku: Label | None = None
    name: Name | None = None
    brand: Label | None = None
    unit: Label | None = None
    pack_size: Quantity | None = None
    base_price: PriceInput | None = None
    active: bool | None = None


class ProductRead(ApiModel):
    id: UUID
    company_id: UUID
    sku: str
    name: str
    brand: str
    unit: str
    pack_size: int
    base_price: Money
    active: bool
    photo_url: str | None


class PriceListQuery(PageQuery):
    # A distributor may omit its own id.
    distributor_id: UUID | None = None


class PriceListItemUpdate(ApiModel):
    # An explicit null returns the product to its base price.
    price: PriceInput | None = None
    in_stock: bool | None = None


class PriceListItemRead(ProductRead):
    product_id: UUID
    distributor_id: UUID
    currency: str
    price: Money
    # An override stays when the base price changes, even if the two are equal now.
    is_overridden: bool
    in_stock: bool


class SnapshotCompany(ApiModel):
    id: UUID
    name: str
    currency: str
    time_zone: str


class SnapshotProduct(ApiModel):
    id: UUID
    company_id: UUID
    sku: str
    name: str
    brand: str
    unit: str
    pack_size: int
    price: Money
    in_stock: bool
    photo_url: str | None


class SnapshotScheme(SchemeTermsRead):
    product_ids: list[UUID]
    start_date: date
    end_date: date
    # Every area that the scheme covers, descendants included. Null for a retailer, who
    # receives only the schemes of its own area.
    area_ids: list[UUID] | None


class CatalogSnapshot(ApiModel):
    """Everything that the app needs to price a cart for one distributor offline."""

    companies: list[SnapshotCompany]
    products: list[SnapshotProduct]
    # Oldest first, which is the order of the tie-break.
    schemes: list[SnapshotScheme]

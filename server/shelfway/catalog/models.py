from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from shelfway.core.models import Base, NamedRecord


class Product(NamedRecord):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("company_id", "sku_key"),
        Index(None, "company_id", "name_key", "id"),
    )

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    sku: Mapped[str]
    sku_key: Mapped[str]
    brand: Mapped[str]
    unit: Mapped[str]
    pack_size: Mapped[int]
    base_price: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    photo_url: Mapped[str | None]

    @validates("sku")
    def update_sku_key(self, _key: str, sku: str) -> str:
        self.sku_key = sku.casefold()
        return sku


class PriceListItem(Base):
    """A distributor's overrides for one product. Without a row, the base price applies."""

    __tablename__ = "price_list_items"

    distributor_id: Mapped[UUID] = mapped_column(ForeignKey("distributors.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    price: Mapped[int | None]
    in_stock: Mapped[bool] = mapped_column(default=True)

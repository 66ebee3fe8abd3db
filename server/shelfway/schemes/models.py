from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shelfway.core.models import Base, NamedRecord


class SchemeType(StrEnum):
    PERCENT = "percent"
    FLAT = "flat"
    BXGY = "bxgy"


class SchemeProduct(Base):
    __tablename__ = "scheme_products"

    scheme_id: Mapped[UUID] = mapped_column(ForeignKey("schemes.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id"), primary_key=True, index=True
    )


class SchemeArea(Base):
    __tablename__ = "scheme_areas"

    scheme_id: Mapped[UUID] = mapped_column(ForeignKey("schemes.id"), primary_key=True)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"), primary_key=True)


class Scheme(NamedRecord):
    __tablename__ = "schemes"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    type: Mapped[SchemeType]
    min_qty: Mapped[int]
    # Hundredths: of a percent for a percent scheme, of the currency unit for a flat one.
    value: Mapped[int | None]
    free_qty: Mapped[int | None]
    start_date: Mapped[date]
    end_date: Mapped[date]

    products: Mapped[list[SchemeProduct]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=SchemeProduct.product_id
    )
    areas: Mapped[list[SchemeArea]] = relationship(cascade="all, delete-orphan", lazy="selectin")

    @property
    def product_ids(self) -> list[UUID]:
        return [link.product_id for link in self.products]

    @property
    def area_ids(self) -> list[UUID]:
        return [link.area_id for link in self.areas]

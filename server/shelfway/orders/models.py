from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Dialect, ForeignKey, Index, Text, TypeDecorator, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shelfway.core.models import CLUSTERED, Base, Record
from shelfway.orders.pricing import LinePrice, SchemeTerms
from shelfway.orders.states import OrderStatus

SCHEME_TERMS_ADAPTER = TypeAdapter(list[SchemeTerms])

# An order line by column name, where an OrderLine object would be too slow.
LineValues = dict[str, Any]


class OrderChannel(StrEnum):
    RETAILER = "retailer"
    SALES = "sales"


class SchemeTermsList(TypeDecorator[list[SchemeTerms]]):
    """Stores scheme terms as JSON text."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: list[SchemeTerms] | None, dialect: Dialect) -> str:
        return SCHEME_TERMS_ADAPTER.dump_json(value or []).decode()

    def process_result_value(self, value: Any, dialect: Dialect) -> list[SchemeTerms]:  # noqa: ANN401
        return SCHEME_TERMS_ADAPTER.validate_json(value)


class OrderLine(Base):
    """One product of an order, with a snapshot of what it was priced from."""

    __tablename__ = "order_lines"
    __table_args__ = CLUSTERED

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    name: Mapped[str]
    sku: Mapped[str]
    unit_price: Mapped[int]
    eligible_schemes: Mapped[list[SchemeTerms]] = mapped_column(SchemeTermsList)
    ordered_qty: Mapped[int]
    qty: Mapped[int]
    scheme_id: Mapped[UUID | None] = mapped_column(ForeignKey("schemes.id"))
    discount: Mapped[int]
    net: Mapped[int]
    free_qty: Mapped[int]
    delivered_qty: Mapped[int | None]
    delivered_free_qty: Mapped[int | None]
    delivered_net: Mapped[int | None]

    @property
    def gross(self) -> int:
        return self.qty * self.unit_price

    @property
    def scheme(self) -> SchemeTerms | None:
        return next((terms for terms in self.eligible_schemes if terms.id == self.scheme_id), None)

    def set_price(self, price: LinePrice) -> None:
        self.scheme_id = price.scheme_id
        self.discount = price.discount
        self.net = price.net
        self.free_qty = price.free_qty


class OrderStatusChange(Base):
    __tablename__ = "order_status_changes"
    __table_args__ = CLUSTERED

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    status: Mapped[OrderStatus] = mapped_column(primary_key=True)
    at: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class Order(Record):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("membership_id", "client_id"),
        UniqueConstraint("company_id", "number"),
        Index(None, "company_id", "id"),
        Index(None, "company_id", "status", "id"),
        Index(None, "company_id", "order_date", "distributor_id"),
        Index(None, "distributor_id", "id"),
        # The last two columns let the inbox filter by company or shop without reading the rows.
        Index(None, "distributor_id", "status", "id", "company_id", "retailer_id"),
        Index(None, "retailer_id", "id"),
        Index(None, "membership_id", "id"),
        Index(None, "membership_id", "status", "id"),
    )

    number: Mapped[str]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    distributor_id: Mapped[UUID] = mapped_column(ForeignKey("distributors.id"))
    retailer_id: Mapped[UUID] = mapped_column(ForeignKey("retailers.id"))
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    placed_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    client_id: Mapped[UUID]
    channel: Mapped[OrderChannel]
    status: Mapped[OrderStatus]
    booked_at: Mapped[datetime]
    # The date of `booked_at` in the company's time zone.
    order_date: Mapped[date]
    note: Mapped[str | None]
    reject_reason: Mapped[str | None]
    delivery_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    # Totals of the lines.
    line_count: Mapped[int]
    gross: Mapped[int]
    discount: Mapped[int]
    net: Mapped[int]
    free_qty: Mapped[int]
    ordered_qty: Mapped[int]
    delivered_qty: Mapped[int | None]
    delivered_net: Mapped[int | None]

    lines: Mapped[list[OrderLine]] = relationship(order_by=OrderLine.position)
    history: Mapped[list[OrderStatusChange]] = relationship(order_by=OrderStatusChange.at)

    def update_totals(self) -> None:
        self.line_count = sum(line.qty > 0 for line in self.lines)
        self.gross = sum(line.gross for line in self.lines)
        self.discount = sum(line.discount for line in self.lines)
        self.net = sum(line.net for line in self.lines)
        self.free_qty = sum(line.free_qty for line in self.lines)
        self.ordered_qty = sum(line.ordered_qty for line in self.lines)

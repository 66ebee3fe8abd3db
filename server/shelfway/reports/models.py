"""Summary tables. Every row is derived from the orders, so they need no foreign keys."""

from datetime import date
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import CLUSTERED, Base
from shelfway.orders.states import OrderStatus


class DailySales(Base):
    __tablename__ = "daily_sales"
    __table_args__ = CLUSTERED

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    order_date: Mapped[date] = mapped_column(primary_key=True)
    distributor_id: Mapped[UUID] = mapped_column(primary_key=True)
    order_count: Mapped[int]
    order_value: Mapped[int]
    # The terms of the fill rate, over completed orders only.
    ordered_qty: Mapped[int]
    delivered_qty: Mapped[int]


class DailyProductSales(Base):
    __tablename__ = "daily_product_sales"
    __table_args__ = CLUSTERED

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    order_date: Mapped[date] = mapped_column(primary_key=True)
    qty: Mapped[int]
    order_value: Mapped[int]


class ClosedOrderCounts(Base):
    """A shop's count of orders in each final status, for the distributor's inbox."""

    __tablename__ = "closed_order_counts"
    __table_args__ = CLUSTERED

    distributor_id: Mapped[UUID] = mapped_column(primary_key=True)
    retailer_id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    delivered_count: Mapped[int]
    partially_delivered_count: Mapped[int]
    rejected_count: Mapped[int]
    cancelled_count: Mapped[int]


# In the order of the table's columns.
CLOSED_COUNT_COLUMNS = {
    OrderStatus.DELIVERED: ClosedOrderCounts.delivered_count,
    OrderStatus.PARTIALLY_DELIVERED: ClosedOrderCounts.partially_delivered_count,
    OrderStatus.REJECTED: ClosedOrderCounts.rejected_count,
    OrderStatus.CANCELLED: ClosedOrderCounts.cancelled_count,
}


class CoverageInterval(Base):
    """The count of shops covered on `order_date` that were last covered on `previous_order_date`.

    A shop's first order in a period is the only one whose previous date precedes the period, so
    the sum over those rows is the count of distinct shops covered in it.
    """

    __tablename__ = "coverage_intervals"
    __table_args__ = CLUSTERED

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    order_date: Mapped[date] = mapped_column(primary_key=True)
    # `date.min` for a shop's first order.
    previous_order_date: Mapped[date] = mapped_column(primary_key=True)
    retailer_count: Mapped[int]


class ReorderPattern(Base):
    """A shop's ordering history with one company, over the orders that count as coverage."""

    __tablename__ = "reorder_patterns"
    __table_args__ = (Index(None, "company_id", "overdue_date"), CLUSTERED)

    company_id: Mapped[UUID] = mapped_column(primary_key=True)
    retailer_id: Mapped[UUID] = mapped_column(primary_key=True)
    last_order_date: Mapped[date]
    # Null until the shop has enough orders to have a usual interval.
    interval_days: Mapped[int | None]
    overdue_date: Mapped[date | None]
    weekly_value: Mapped[int | None]

from datetime import date
from enum import StrEnum
from typing import Generic, Literal, TypeVar
from uuid import UUID

from pydantic import Field

from shelfway.companies.schemas import CompanyRead
from shelfway.core.csv_texts import Locale
from shelfway.core.pagination import PageQuery
from shelfway.core.schemas import ApiModel, CalendarDate, Money, Name
from shelfway.reports.periods import PeriodPreset

RowType = TypeVar("RowType", bound=ApiModel)
TotalsType = TypeVar("TotalsType", bound=ApiModel)

# From 0 to 100 with two decimals; null when the denominator is zero.
Percent = float | None


class ReportName(StrEnum):
    SALES_BY_PRODUCT = "sales-by-product"
    SALES_BY_AREA = "sales-by-area"
    SALES_BY_DISTRIBUTOR = "sales-by-distributor"
    SALES_BY_SALESPERSON = "sales-by-salesperson"
    ORDER_STATUS = "order-status"
    VISIT_COMPLIANCE = "visit-compliance"
    COVERAGE = "coverage"
    BRAND_COVERAGE = "brand-coverage"


class ScopeQuery(ApiModel):
    period: PeriodPreset = Field(
        default=PeriodPreset.MONTH, description="The length of the period when `from` is absent"
    )
    start: CalendarDate | None = Field(default=None, alias="from")
    end: CalendarDate | None = Field(default=None, alias="to", description="Today by default")
    company_id: UUID | None = Field(default=None, description="One of a distributor's companies")
    area_id: UUID | None = Field(
        default=None, description="The area whose parts are listed in the reports by area"
    )


class ReportQuery(ScopeQuery):
    format: Literal["json", "csv"] = "json"
    # The language of a CSV file's headers and fixed values.
    locale: Locale = "en"


class UncoveredRetailerQuery(ReportQuery, PageQuery):
    include_subareas: bool = True
    category: Name | None = Field(default=None, description="A distributor's shop category")


class SalesFigures(ApiModel):
    order_count: int = 0
    order_value: Money = 0


class SalesTotals(SalesFigures):
    # The terms of the fill rate, over delivered and partially delivered orders.
    ordered_qty: int
    delivered_qty: int
    fill_rate: Percent


class ProductSalesTotals(SalesFigures):
    # Null in the previous period's totals.
    qty: int | None = None


class ProductSalesRow(ApiModel):
    id: UUID
    name: str
    sku: str
    qty: int
    order_value: Money


class AreaSalesRow(SalesFigures):
    id: UUID
    name: str
    has_subareas: bool


class DistributorSalesRow(SalesTotals):
    id: UUID
    name: str


class SalespersonSalesRow(SalesFigures):
    # Null for the orders that retailers placed themselves.
    id: UUID | None
    name: str


class OrderStatusRow(SalesTotals):
    # An order status, or "nothing_delivered".
    status: str
    is_in_totals: bool


class VisitTotals(ApiModel):
    visit_count: int
    compliant_visit_count: int
    compliance: Percent
    planned_stop_count: int
    visited_stop_count: int
    stop_completion: Percent


class VisitRow(VisitTotals):
    id: UUID
    name: str


class CoverageTotals(ApiModel):
    active_retailer_count: int
    covered_retailer_count: int
    uncovered_retailer_count: int
    coverage: Percent


class CoverageRow(CoverageTotals):
    # The area. Null for a distributor, whose rows are its shop categories.
    id: UUID | None
    name: str
    has_subareas: bool


class BrandTotals(ApiModel):
    """The shares count the surveys that list any of the company's own brands."""

    survey_count: int
    present_count: int
    coverage: Percent
    top_shelf_count: int
    top_shelf_share: Percent


class BrandRow(BrandTotals):
    name: str
    is_own_brand: bool


class Report(ApiModel, Generic[RowType, TotalsType]):
    start: date = Field(alias="from")
    end: date = Field(alias="to")
    currency: str
    # Null when the report combines all of `companies`.
    company_id: UUID | None
    companies: list[CompanyRead]
    can_combine_companies: bool
    rows: list[RowType]
    totals: TotalsType
    # For the period of the same length that precedes `from`. Null where it is not compared.
    previous_totals: TotalsType | None


ProductSalesReport = Report[ProductSalesRow, ProductSalesTotals]
AreaSalesReport = Report[AreaSalesRow, SalesFigures]
DistributorSalesReport = Report[DistributorSalesRow, SalesTotals]
SalespersonSalesReport = Report[SalespersonSalesRow, SalesFigures]
OrderStatusReport = Report[OrderStatusRow, SalesTotals]
VisitReport = Report[VisitRow, VisitTotals]
CoverageReport = Report[CoverageRow, CoverageTotals]
BrandReport = Report[BrandRow, BrandTotals]
AnyReport = (
    ProductSalesReport
    | AreaSalesReport
    | DistributorSalesReport
    | SalespersonSalesReport
    | OrderStatusReport
    | VisitReport
    | CoverageReport
    | BrandReport
)


class DashboardFigures(SalesFigures):
    fill_rate: Percent
    coverage: Percent


class DailySalesRead(SalesFigures):
    date: date


class DashboardRead(DashboardFigures):
    start: date = Field(alias="from")
    end: date = Field(alias="to")
    currency: str
    active_retailer_count: int
    previous: DashboardFigures
    # The last 30 days whatever the period, oldest first.
    daily_sales: list[DailySalesRead]


class OverdueSummary(ApiModel):
    retailer_count: int
    weekly_value: Money


class WaitingOrders(ApiModel):
    distributor_id: UUID
    distributor_name: str
    order_count: int


class AttentionRead(ApiModel):
    overdue: OverdueSummary
    # The orders submitted over a day ago, by distributor, largest count first.
    waiting_orders: list[WaitingOrders]


class UncoveredRetailer(ApiModel):
    id: UUID
    name: str
    phone: str
    area_name: str | None = None
    # The latest order that counts as coverage, at any date.
    last_order_date: date | None


class OverdueRetailer(UncoveredRetailer):
    interval_days: int
    weekly_value: Money

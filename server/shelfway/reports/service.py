"""Assembles each report from its rows and totals."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy.orm import Session

from shelfway.companies.schemas import CompanyRead
from shelfway.core.errors import ForbiddenError
from shelfway.core.pagination import Page, PageQuery, fetch_page
from shelfway.core.queries import AnySelect
from shelfway.core.schemas import ApiModel
from shelfway.reports import coverage, dashboard, field_work, sales, schemas
from shelfway.reports.models import ReorderPattern
from shelfway.reports.schemas import Report, ReportName
from shelfway.reports.scope import ReportScope, can_combine
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer

# The rows, the totals, and the totals of the previous period.
ReportData = tuple[list[Any], ApiModel, ApiModel | None]
ReportLoader = Callable[[Session, ReportScope], ReportData]


def build_sales_loader(list_rows: Callable[[Session, ReportScope], list[Any]]) -> ReportLoader:
    def load_sales(session: Session, scope: ReportScope) -> ReportData:
        totals = sales.calculate_totals(session, scope)
        return list_rows(session, scope), totals, sales.calculate_totals(session, scope.previous)

    return load_sales


def load_product_sales(session: Session, scope: ReportScope) -> ReportData:
    rows = sales.list_product_rows(session, scope)
    totals = schemas.ProductSalesTotals(
        **dict(sales.calculate_totals(session, scope)), qty=sum(row.qty for row in rows)
    )
    return (
        rows,
        totals,
        schemas.ProductSalesTotals(**dict(sales.calculate_totals(session, scope.previous))),
    )


def load_area_sales(session: Session, scope: ReportScope) -> ReportData:
    if scope.area_id is None:
        return build_sales_loader(sales.list_area_rows)(session, scope)
    rows = sales.list_area_rows(session, scope)
    totals = schemas.SalesFigures(
        order_count=sum(row.order_count for row in rows),
        order_value=sum(row.order_value for row in rows),
    )
    return rows, totals, None


def load_coverage(session: Session, scope: ReportScope) -> ReportData:
    rows = coverage.list_rows(session, scope)
    if scope.is_distributor or scope.area_id:
        return rows, coverage.sum_rows(rows), None
    return (
        rows,
        coverage.calculate_totals(session, scope),
        coverage.calculate_totals(session, scope.previous),
    )


def load_visit_compliance(session: Session, scope: ReportScope) -> ReportData:
    return *field_work.calculate_visit_compliance(session, scope), None


def load_brand_coverage(session: Session, scope: ReportScope) -> ReportData:
    _, previous_totals = field_work.calculate_brand_coverage(session, scope.previous)
    return *field_work.calculate_brand_coverage(session, scope), previous_totals


@dataclass(frozen=True)
class ReportDefinition:
    schema: type[Report[Any, Any]]
    load: ReportLoader
    is_for_distributors: bool = False


DEFINITIONS = {
    ReportName.SALES_BY_PRODUCT: ReportDefinition(
        schemas.ProductSalesReport, load_product_sales, is_for_distributors=True
    ),
    ReportName.SALES_BY_AREA: ReportDefinition(schemas.AreaSalesReport, load_area_sales),
    ReportName.SALES_BY_DISTRIBUTOR: ReportDefinition(
        schemas.DistributorSalesReport, build_sales_loader(sales.list_distributor_rows)
    ),
    ReportName.SALES_BY_SALESPERSON: ReportDefinition(
        schemas.SalespersonSalesReport,
        build_sales_loader(sales.list_salesperson_rows),
        is_for_distributors=True,
    ),
    ReportName.ORDER_STATUS: ReportDefinition(
        schemas.OrderStatusReport,
        build_sales_loader(sales.list_status_rows),
        is_for_distributors=True,
    ),
    ReportName.VISIT_COMPLIANCE: ReportDefinition(schemas.VisitReport, load_visit_compliance),
    ReportName.COVERAGE: ReportDefinition(
        schemas.CoverageReport, load_coverage, is_for_distributors=True
    ),
    ReportName.BRAND_COVERAGE: ReportDefinition(schemas.BrandReport, load_brand_coverage),
}


def read_report(session: Session, scope: ReportScope, name: ReportName) -> Report[Any, Any]:
    definition = DEFINITIONS[name]
    if scope.is_distributor and not definition.is_for_distributors:
        raise ForbiddenError()
    rows, totals, previous_totals = definition.load(session, scope)
    return definition.schema(
        start=scope.period.start,
        end=scope.period.end,
        currency=scope.currency,
        company_id=scope.companies[0].id if len(scope.companies) == 1 else None,
        companies=list(map(CompanyRead.model_validate, scope.visible_companies)),
        can_combine_companies=can_combine(scope.visible_companies),
        rows=rows,
        totals=totals,
        previous_totals=previous_totals,
    )


def filter_by_name(statement: AnySelect, search: str) -> AnySelect:
    if not search:
        return statement
    return statement.where(Retailer.name_key.contains(search.casefold(), autoescape=True))


def list_overdue_retailers(
    session: Session, scope: ReportScope, query: PageQuery
) -> Page[schemas.OverdueRetailer]:
    """List first the shops that became overdue last, which are the easiest to recover."""
    statement = filter_by_name(dashboard.select_overdue_retailers(scope), query.search)
    sort_columns = (ReorderPattern.overdue_date, ReorderPattern.retailer_id)
    rows, next_cursor = fetch_page(session, statement, query, sort_columns, descending=True)
    return Page(
        items=list(map(schemas.OverdueRetailer.model_validate, rows)), next_cursor=next_cursor
    )


def list_uncovered_retailers(
    session: Session, scope: ReportScope, query: schemas.UncoveredRetailerQuery
) -> Page[schemas.UncoveredRetailer]:
    """List every shop by name for CSV, or else one page, oldest shop first.

    That is the order of an index, whereas a page by name would have to test every shop.
    """
    statement = filter_by_name(
        coverage.select_uncovered_retailers(session, scope, query), query.search
    )
    if query.format == "csv":
        rows, next_cursor = session.execute(statement.order_by(Retailer.name_key)).all(), None
    else:
        link = DistributorRetailer if scope.is_distributor else CompanyRetailer
        rows, next_cursor = fetch_page(session, statement, query, [link.retailer_id])
    return Page(
        items=list(map(schemas.UncoveredRetailer.model_validate, rows)), next_cursor=next_cursor
    )

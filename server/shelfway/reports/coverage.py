"""Market coverage. A company reads it by area, and a distributor by its shop categories."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, case, exists, func, or_, select
from sqlalchemy.orm import QueryableAttribute, Session

from shelfway.areas.models import Area
from shelfway.areas.service import get_area
from shelfway.areas.tree import select_subtree_ids
from shelfway.core.queries import AnySelect, exclude_from_index_choice
from shelfway.orders.models import Order
from shelfway.reports import figures
from shelfway.reports.areas import group_by_subarea
from shelfway.reports.figures import count_matches, sum_integers
from shelfway.reports.models import CoverageInterval, ReorderPattern
from shelfway.reports.schemas import CoverageRow, CoverageTotals, UncoveredRetailerQuery
from shelfway.reports.scope import ReportScope
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.retailers.scope import select_visible_retailers

IS_PATTERN_OF_LINK = and_(
    ReorderPattern.company_id == CompanyRetailer.company_id,
    ReorderPattern.retailer_id == CompanyRetailer.retailer_id,
)
RETAILER_COLUMNS = (Retailer.id, Retailer.name, Retailer.phone)


def build_totals(*, active_count: int, covered_count: int) -> CoverageTotals:
    return CoverageTotals(
        active_retailer_count=active_count,
        covered_retailer_count=covered_count,
        uncovered_retailer_count=active_count - covered_count,
        coverage=figures.calculate_percent(covered_count, active_count),
    )


def sum_rows(rows: list[CoverageRow]) -> CoverageTotals:
    return build_totals(
        active_count=sum(row.active_retailer_count for row in rows),
        covered_count=sum(row.covered_retailer_count for row in rows),
    )


def match_covering_orders(
    scope: ReportScope, retailer_id: QueryableAttribute[UUID], *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Match one shop's orders that count as coverage for the caller, through the shop's index."""
    caller_column = Order.distributor_id if scope.is_distributor else Order.company_id
    return and_(
        Order.retailer_id == retailer_id,
        exclude_from_index_choice(
            caller_column == scope.membership.org_id,
            Order.company_id.in_(scope.company_ids),
            figures.IS_COVERAGE,
            *conditions,
        ),
    )


def match_order_in_period(
    scope: ReportScope, retailer_id: QueryableAttribute[UUID]
) -> ColumnElement[bool]:
    is_in_period = scope.period.build_filter(Order.order_date)
    return exists().where(match_covering_orders(scope, retailer_id, is_in_period))


def count_active_retailers(session: Session, scope: ReportScope) -> int:
    statement = select(func.count()).where(
        CompanyRetailer.company_id == scope.membership.org_id, CompanyRetailer.active
    )
    return session.scalars(statement).one()


def count_covered_retailers(session: Session, scope: ReportScope) -> int:
    """Count a company's covered shops from the summary, less those that are now inactive."""
    company_id, period = scope.membership.org_id, scope.period
    all_count = select(sum_integers(CoverageInterval.retailer_count)).where(
        CoverageInterval.company_id == company_id,
        period.build_filter(CoverageInterval.order_date),
        CoverageInterval.previous_order_date < period.start,
    )
    last_order_date = select(ReorderPattern.last_order_date).where(IS_PATTERN_OF_LINK)
    inactive_count = (
        select(func.count())
        .select_from(CompanyRetailer)
        .where(
            CompanyRetailer.company_id == company_id,
            ~CompanyRetailer.active,
            # Rules out the shops that stopped ordering earlier, without reading their orders.
            last_order_date.scalar_subquery() >= period.start,
            match_order_in_period(scope, CompanyRetailer.retailer_id),
        )
    )
    return session.scalars(all_count).one() - session.scalars(inactive_count).one()


def calculate_totals(session: Session, scope: ReportScope) -> CoverageTotals:
    """Return a company's totals, from the same two queries as the dashboard's tiles."""
    return build_totals(
        active_count=count_active_retailers(session, scope),
        covered_count=count_covered_retailers(session, scope),
    )


def match_pattern(scope: ReportScope, has_order: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the covered shops. `has_order` is evaluated only for those that ordered later too."""
    return and_(
        ReorderPattern.last_order_date >= scope.period.start,
        or_(ReorderPattern.last_order_date <= scope.period.end, has_order),
    )


def select_covered_ids(scope: ReportScope) -> AnySelect:
    return scope.select_orders(Order.retailer_id).where(figures.IS_COVERAGE)


def list_rows(session: Session, scope: ReportScope) -> list[CoverageRow]:
    """List the rows with the most uncovered shops first."""
    rows = (list_category_rows if scope.is_distributor else list_area_rows)(session, scope)
    return sorted(rows, key=lambda row: (-row.uncovered_retailer_count, row.name))


def count_by_area(session: Session, scope: ReportScope) -> Sequence[Row[UUID, int, int]]:
    """Count the active and the covered shops that are directly in each area."""
    has_order = CompanyRetailer.retailer_id.in_(select_covered_ids(scope))
    # SQLite short-circuits an OR inside CASE, but not in a plain result column.
    is_covered = case((match_pattern(scope, has_order), True), else_=False)
    retailers = (
        select(CompanyRetailer.area_id, is_covered.label("is_covered"))
        .outerjoin_from(CompanyRetailer, ReorderPattern, IS_PATTERN_OF_LINK)
        .where(CompanyRetailer.company_id == scope.membership.org_id, CompanyRetailer.active)
        .cte()
        # Otherwise SQLite reads the shops area by area, and so each page once per area.
        .prefix_with("MATERIALIZED")
    )
    return session.execute(
        select(
            retailers.c.area_id,
            func.count().label("active_count"),
            count_matches(retailers.c.is_covered).label("covered_count"),
        ).group_by(retailers.c.area_id)
    ).all()


def list_area_rows(session: Session, scope: ReportScope) -> list[CoverageRow]:
    counts = count_by_area(session, scope)
    return [
        CoverageRow(
            id=group.id,
            name=group.name,
            has_subareas=group.has_subareas,
            **dict(build_totals(**group.counts)),
        )
        for group in group_by_subarea(session, scope, counts)
    ]


def list_category_rows(session: Session, scope: ReportScope) -> list[CoverageRow]:
    counts = session.execute(
        select_visible_retailers(scope.membership)
        .with_only_columns(
            Retailer.category,
            func.count(),
            count_matches(Retailer.id.in_(select_covered_ids(scope))),
        )
        .where(DistributorRetailer.active)
        .group_by(Retailer.category)
    )
    return [
        CoverageRow(
            id=None,
            name=category,
            has_subareas=False,
            **dict(build_totals(active_count=active_count, covered_count=covered_count)),
        )
        for category, active_count, covered_count in counts
    ]


def select_active_retailers(scope: ReportScope) -> AnySelect:
    """Select a company's active shops with their areas and reorder patterns."""
    return (
        select_visible_retailers(scope.membership)
        .with_only_columns(
            *RETAILER_COLUMNS, Area.name.label("area_name"), ReorderPattern.last_order_date
        )
        .join(Area, Area.id == CompanyRetailer.area_id)
        .outerjoin(ReorderPattern, IS_PATTERN_OF_LINK)
        .where(CompanyRetailer.active)
    )


def select_uncovered_retailers(
    session: Session, scope: ReportScope, query: UncoveredRetailerQuery
) -> AnySelect:
    statement: AnySelect
    # A page reads the orders of its few shops, and an export reads the period's orders once.
    has_order = (
        Retailer.id.in_(select_covered_ids(scope))
        if query.format == "csv"
        else match_order_in_period(scope, Retailer.id)
    )
    if scope.is_distributor:
        last_order_date = select(func.max(Order.order_date)).where(
            match_covering_orders(scope, Retailer.id)
        )
        statement = (
            select_visible_retailers(scope.membership)
            .with_only_columns(*RETAILER_COLUMNS, last_order_date.label("last_order_date"))
            .where(DistributorRetailer.active, ~has_order)
        )
        if query.category is not None:
            statement = statement.where(Retailer.category == query.category)
    else:
        statement = select_active_retailers(scope).where(
            or_(ReorderPattern.last_order_date.is_(None), ~match_pattern(scope, has_order))
        )
        if query.area_id is not None:
            area_ids = [get_area(session, scope.membership, query.area_id, field="areaId").id]
            statement = statement.where(
                CompanyRetailer.area_id.in_(
                    select_subtree_ids(area_ids) if query.include_subareas else area_ids
                )
            )
    return statement

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from shelfway.core.clock import get_current_time
from shelfway.core.queries import AnySelect, exclude_from_index_choice
from shelfway.distributors.models import CompanyDistributor, Distributor
from shelfway.orders.models import Order
from shelfway.orders.states import OrderStatus
from shelfway.reports import coverage, sales, schemas
from shelfway.reports.figures import calculate_percent, sum_integers
from shelfway.reports.models import ReorderPattern
from shelfway.reports.periods import build_period
from shelfway.reports.scope import ReportScope
from shelfway.retailers.models import CompanyRetailer

SALES_LINE_DAY_COUNT = 30
MAX_WAITING_TIME = timedelta(days=1)


def read_dashboard(session: Session, scope: ReportScope) -> schemas.DashboardRead:
    active_count = coverage.count_active_retailers(session, scope)
    line_period = build_period(scope.today, day_count=SALES_LINE_DAY_COUNT)
    return schemas.DashboardRead(
        **dict(calculate_figures(session, scope, active_count)),
        start=scope.period.start,
        end=scope.period.end,
        currency=scope.currency,
        active_retailer_count=active_count,
        previous=calculate_figures(session, scope.previous, active_count),
        daily_sales=sales.list_daily_sales(session, replace(scope, period=line_period)),
    )


def calculate_figures(
    session: Session, scope: ReportScope, active_count: int
) -> schemas.DashboardFigures:
    return schemas.DashboardFigures(
        **dict(sales.calculate_totals(session, scope)),
        coverage=calculate_percent(coverage.count_covered_retailers(session, scope), active_count),
    )


def match_submitted_orders(scope: ReportScope) -> ColumnElement[bool]:
    """Match the company's submitted orders through the index of each distributor's inbox."""
    company_id = scope.membership.org_id
    return and_(
        Order.distributor_id.in_(
            select(CompanyDistributor.distributor_id).filter_by(company_id=company_id)
        ),
        Order.status == OrderStatus.SUBMITTED,
        exclude_from_index_choice(Order.company_id == company_id),
    )


def match_overdue_retailers(scope: ReportScope) -> ColumnElement[bool]:
    """A shop whose new order awaits acceptance has reordered, so it is not overdue."""
    return and_(
        ReorderPattern.overdue_date <= scope.today,
        ReorderPattern.retailer_id.not_in(
            select(Order.retailer_id).where(match_submitted_orders(scope))
        ),
    )


def select_overdue_retailers(scope: ReportScope) -> AnySelect:
    return (
        coverage.select_active_retailers(scope)
        .add_columns(ReorderPattern.interval_days, ReorderPattern.weekly_value)
        .where(match_overdue_retailers(scope))
    )


def summarize_overdue_retailers(session: Session, scope: ReportScope) -> schemas.OverdueSummary:
    row = session.execute(
        select(
            func.count().label("retailer_count"),
            sum_integers(ReorderPattern.weekly_value).label("weekly_value"),
        )
        .join_from(ReorderPattern, CompanyRetailer, coverage.IS_PATTERN_OF_LINK)
        .where(
            ReorderPattern.company_id == scope.membership.org_id,
            CompanyRetailer.active,
            match_overdue_retailers(scope),
        )
    ).one()
    return schemas.OverdueSummary.model_validate(row)


def read_attention(session: Session, scope: ReportScope) -> schemas.AttentionRead:
    waiting_orders = session.execute(
        select(
            Distributor.id.label("distributor_id"),
            Distributor.name.label("distributor_name"),
            func.count().label("order_count"),
        )
        .join_from(Order, Distributor)
        .where(
            match_submitted_orders(scope), Order.booked_at < get_current_time() - MAX_WAITING_TIME
        )
        .group_by(Distributor.id)
        .order_by(func.count().desc(), Distributor.name_key)
    )
    return schemas.AttentionRead(
        overdue=summarize_overdue_retailers(session, scope),
        waiting_orders=list(map(schemas.WaitingOrders.model_validate, waiting_orders)),
    )

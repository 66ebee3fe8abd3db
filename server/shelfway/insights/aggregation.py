"""Computes the aggregates. Every name goes to the registry, and only its label to the result."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelfway.areas.service import select_visible_areas
from shelfway.insights.aggregates import Aggregates, CompetitorShare, OverdueRetailers, Performance
from shelfway.insights.errors import NotEnoughDataError
from shelfway.insights.sales_aggregation import SalesAggregator
from shelfway.insights.significance import Proportion
from shelfway.insights.subjects import Subject, SubjectRegistry
from shelfway.orders.models import Order
from shelfway.reports import coverage, dashboard, field_work, figures, sales
from shelfway.reports.models import ReorderPattern
from shelfway.reports.scope import ReportScope
from shelfway.retailers.models import CompanyRetailer

MIN_ORDER_COUNT = 20


def load_aggregates(session: Session, scope: ReportScope, registry: SubjectRegistry) -> Aggregates:
    order_count = sales.calculate_totals(session, scope).order_count
    if order_count < MIN_ORDER_COUNT:
        raise NotEnoughDataError(orderCount=order_count, minOrderCount=MIN_ORDER_COUNT)
    aggregator = SalesAggregator(session, scope, registry)
    area_labels = assign_area_labels(session, scope, registry)
    company, areas = aggregator.load_areas(area_labels)
    shares = {
        area_labels[row.area_id]: Proportion(row.covered_count, row.active_count)
        for row in coverage.count_by_area(session, scope)
    }
    coverage_totals = coverage.calculate_totals(session, scope)
    includes_today = scope.period.end >= scope.today
    return Aggregates(
        period=scope.period,
        includes_today=includes_today,
        order_count=order_count,
        company=company,
        areas=areas,
        products=aggregator.load_products(),
        daily_values=aggregator.load_daily_values(),
        schemes=aggregator.load_schemes(),
        fill_rates=load_fill_rates(session, scope, registry),
        area_coverage=[Performance(label, share, share) for label, share in shares.items()],
        visit_compliance=load_visit_compliance(session, scope, registry),
        competitors=load_competitors(session, scope, registry),
        coverage=Proportion(
            coverage_totals.covered_retailer_count, coverage_totals.active_retailer_count
        ),
        overdue=load_overdue_retailers(session, scope) if includes_today else None,
    )


def assign_area_labels(
    session: Session, scope: ReportScope, registry: SubjectRegistry
) -> dict[UUID, str]:
    areas = {area.id: area for area in session.scalars(select_visible_areas(scope.membership))}
    parent_ids = {area.parent_id for area in areas.values()}
    labels = {}
    for area in areas.values():
        # The orders of an area that has subareas are a row of that area's own report.
        report_area = (
            areas[area.parent_id] if area.parent_id and area.id not in parent_ids else area
        )
        subject = (
            Subject(area.name, report_area.id, report_area.name)
            if report_area.parent_id
            else Subject(area.name)
        )
        labels[area.id] = registry.assign_label("area", area.id, subject)
    return labels


def load_fill_rates(
    session: Session, scope: ReportScope, registry: SubjectRegistry
) -> list[Performance]:
    rows = session.execute(
        scope.select_orders(
            Order.distributor_id,
            figures.count_matches(Order.delivered_qty == Order.ordered_qty),
            func.count(),
        )
        .where(figures.IS_COMPLETED)
        .group_by(Order.distributor_id)
    )
    full_deliveries = {
        distributor_id: Proportion(count, total) for distributor_id, count, total in rows
    }
    return [
        Performance(
            registry.assign_label("distributor", row.id, Subject(row.name)),
            figure=Proportion(row.delivered_qty, row.ordered_qty),
            trials=full_deliveries[row.id],
        )
        for row in sales.list_distributor_rows(session, scope)
        if row.ordered_qty
    ]


def load_visit_compliance(
    session: Session, scope: ReportScope, registry: SubjectRegistry
) -> list[Performance]:
    rows, _ = field_work.calculate_visit_compliance(session, scope)
    shares = {
        registry.assign_label("salesperson", row.id, Subject(row.name)): Proportion(
            row.compliant_visit_count, row.visit_count
        )
        for row in rows
        if row.visit_count
    }
    return [Performance(label, share, share) for label, share in shares.items()]


def load_competitors(
    session: Session, scope: ReportScope, registry: SubjectRegistry
) -> list[CompetitorShare]:
    rows, _ = field_work.calculate_brand_coverage(session, scope)
    previous_rows, previous_totals = field_work.calculate_brand_coverage(session, scope.previous)
    present_counts = {row.name.casefold(): row.present_count for row in previous_rows}
    top_counts = {row.name.casefold(): row.top_shelf_count for row in previous_rows}
    previous_count = previous_totals.survey_count
    return [
        CompetitorShare(
            registry.assign_label("brand", row.name, Subject(row.name)),
            presence=Proportion(row.present_count, row.survey_count),
            previous_presence=Proportion(
                present_counts.get(row.name.casefold(), 0), previous_count
            ),
            top_shelf=Proportion(row.top_shelf_count, row.survey_count),
            previous_top_shelf=Proportion(top_counts.get(row.name.casefold(), 0), previous_count),
        )
        for row in rows
        if previous_count and not row.is_own_brand
    ]


def load_overdue_retailers(session: Session, scope: ReportScope) -> OverdueRetailers:
    summary = dashboard.summarize_overdue_retailers(session, scope)
    regular_count = session.scalars(
        select(func.count(ReorderPattern.overdue_date))
        .join_from(ReorderPattern, CompanyRetailer, coverage.IS_PATTERN_OF_LINK)
        .where(ReorderPattern.company_id == scope.membership.org_id, CompanyRetailer.active)
    ).one()
    return OverdueRetailers(Proportion(summary.retailer_count, regular_count), summary.weekly_value)

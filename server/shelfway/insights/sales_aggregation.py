"""Computes the aggregates of sales over time."""

from collections import Counter, defaultdict
from dataclasses import replace
from datetime import date, timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session

from shelfway.catalog.models import Product
from shelfway.insights.aggregates import SalesSegment, SchemeEffect
from shelfway.insights.significance import summarize_pairs
from shelfway.insights.subjects import Subject, SubjectRegistry
from shelfway.orders.models import Order
from shelfway.reports import figures, sales
from shelfway.reports.figures import sum_integers
from shelfway.reports.models import DailyProductSales, DailySales
from shelfway.reports.periods import Period, build_period
from shelfway.reports.scope import ReportScope
from shelfway.schemes.models import Scheme, SchemeProduct

MAX_COMPARED_WEEK_COUNT = 26
BASELINE_DAY_COUNT = 56
MAX_SCHEME_WEEK_COUNT = 4
MAX_PRODUCT_COUNT = 30
# A company's first sale may fall this long after the start of a window that it is compared with.
FIRST_SALE_TOLERANCE = timedelta(days=3)
# As in the app, a scheme without a name is shown by a product's.
SCHEME_NAME = func.coalesce(
    func.nullif(Scheme.name, ""),
    select(func.min(Product.name))
    .join(SchemeProduct)
    .where(SchemeProduct.scheme_id == Scheme.id)
    .correlate(Scheme)
    .scalar_subquery(),
)


class SalesAggregator:
    def __init__(self, session: Session, scope: ReportScope, registry: SubjectRegistry) -> None:
        """The scope's period must hold a sale."""
        self.session, self.scope, self.registry = session, scope, registry
        self.first_sale_date = session.scalars(
            select(DailySales.order_date)
            .where(DailySales.company_id == scope.membership.org_id, DailySales.order_count > 0)
            .order_by(DailySales.order_date)
            .limit(1)
        ).one()
        self.last_complete_date = min(scope.period.end, scope.today - timedelta(days=1))
        week_count = min(scope.period.day_count // 7, MAX_COMPARED_WEEK_COUNT)
        self.weeks = build_period(self.last_complete_date, day_count=7 * week_count)
        self.is_comparable = week_count > 0 and self.has_history(self.weeks.previous)

    def has_history(self, period: Period) -> bool:
        return self.first_sale_date <= period.start + FIRST_SALE_TOLERANCE

    def load_daily_values(self) -> dict[date, int]:
        day_count = (
            min(self.scope.period.day_count, 7 * MAX_COMPARED_WEEK_COUNT) + BASELINE_DAY_COUNT
        )
        scope = replace(
            self.scope, period=build_period(self.last_complete_date, day_count=day_count)
        )
        days = sales.list_daily_sales(self.session, scope)
        return {day.date: day.order_value for day in days if day.date >= self.first_sale_date}

    def load_areas(self, labels: dict[UUID, str]) -> tuple[SalesSegment, list[SalesSegment]]:
        """Return the company and its areas. Each shop is compared with itself."""

        def sum_value(period: Period) -> ColumnElement[int]:
            return sum_integers(case((period.build_filter(Order.order_date), figures.ORDER_VALUE)))

        period = self.scope.period
        span = Period(min(period.previous.start, self.weeks.previous.start), period.end)
        windows = (period, period.previous, self.weeks.previous, self.weeks)
        rows = self.session.execute(
            replace(self.scope, period=span)
            .select_orders(Order.area_id, *map(sum_value, windows))
            .where(figures.IS_SALE)
            .group_by(Order.area_id, Order.retailer_id)
        )
        retailers_by_area = defaultdict(list)
        for area_id, *values in rows:
            retailers_by_area[area_id].append(values)

        def build_segment(label: str | None, retailers: list[list[int]]) -> SalesSegment:
            pairs = [(earlier, later) for _, _, earlier, later in retailers if earlier or later]
            return SalesSegment(
                label,
                value=sum(values[0] for values in retailers),
                previous_value=sum(values[1] for values in retailers),
                comparison=summarize_pairs(pairs if self.is_comparable else []),
            )

        all_retailers = [values for retailers in retailers_by_area.values() for values in retailers]
        areas = [
            build_segment(labels[area_id], retailers)
            for area_id, retailers in retailers_by_area.items()
        ]
        return build_segment(None, all_retailers), areas

    def load_products(self) -> list[SalesSegment]:
        """Return the best-selling products of both periods. Each day is compared by weekday."""
        rows, previous_rows = (
            {row.id: row for row in sales.list_product_rows(self.session, scope)}
            for scope in (self.scope, self.scope.previous)
        )
        best_rows = {
            row.id: row
            for period_rows in (rows, previous_rows)
            for row in list(period_rows.values())[:MAX_PRODUCT_COUNT]
        }
        daily_values: dict[UUID, Counter[date]] = defaultdict(Counter)
        for product_id, order_date, value in self.session.execute(
            select(
                DailyProductSales.product_id,
                DailyProductSales.order_date,
                DailyProductSales.order_value,
            ).where(
                DailyProductSales.product_id.in_(best_rows),
                DailyProductSales.order_date.between(self.weeks.previous.start, self.weeks.end),
            )
        ):
            daily_values[product_id][order_date] = value
        return [
            SalesSegment(
                self.registry.assign_label("product", product_id, Subject(row.name)),
                value=rows[product_id].order_value if product_id in rows else 0,
                previous_value=previous_rows[product_id].order_value
                if product_id in previous_rows
                else 0,
                comparison=summarize_pairs(
                    pair_days(daily_values[product_id], self.weeks) if self.is_comparable else []
                ),
            )
            for product_id, row in best_rows.items()
        ]

    def load_schemes(self) -> list[SchemeEffect]:
        """Return the recent schemes that have run for a whole week."""
        max_duration = timedelta(weeks=MAX_SCHEME_WEEK_COUNT)
        rows = self.session.execute(
            select(
                Scheme.id,
                SCHEME_NAME,
                Scheme.start_date,
                Scheme.end_date,
                DailyProductSales.order_date,
                sum_integers(DailyProductSales.qty).label("qty"),
                sum_integers(DailyProductSales.order_value).label("order_value"),
            )
            .join_from(Scheme, SchemeProduct)
            .join(DailyProductSales, DailyProductSales.product_id == SchemeProduct.product_id)
            .where(
                Scheme.company_id == self.scope.membership.org_id,
                Scheme.start_date.between(
                    self.scope.period.start - max_duration, self.last_complete_date
                ),
                Scheme.end_date >= self.scope.period.start,
                DailyProductSales.order_date.between(
                    self.scope.period.start - 2 * max_duration, self.last_complete_date
                ),
            )
            .group_by(Scheme.id, DailyProductSales.order_date)
            .order_by(Scheme.id)
        )
        effects = []
        for (scheme_id, name, start, end), group in groupby(rows, key=lambda row: row[:4]):
            days = list(group)
            running_day_count = Period(start, min(end, self.last_complete_date)).day_count
            week_count = min(running_day_count // 7, MAX_SCHEME_WEEK_COUNT)
            weeks = Period(start, start + timedelta(days=7 * week_count - 1))
            if week_count == 0 or not self.has_history(weeks.previous):
                continue
            quantities = pair_days(Counter({day.order_date: day.qty for day in days}), weeks)
            values = pair_days(Counter({day.order_date: day.order_value for day in days}), weeks)
            effects.append(
                SchemeEffect(
                    self.registry.assign_label("scheme", scheme_id, Subject(name)),
                    comparison=summarize_pairs(quantities),
                    value_change=sum(later - earlier for earlier, later in values),
                )
            )
        return effects


def pair_days(values: Counter[date], weeks: Period) -> list[tuple[int, int]]:
    """Pair each day of `weeks` with the same weekday of the weeks before."""
    offset = timedelta(days=weeks.day_count)
    return [(values[day - offset], values[day]) for day in weeks.list_dates()]

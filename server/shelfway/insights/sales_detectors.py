"""The detectors that read sales over time."""

import math
from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from statistics import fmean, median

from shelfway.insights.aggregates import Aggregates, SalesSegment
from shelfway.insights.findings import Finding, FindingKind
from shelfway.insights.significance import (
    calculate_change,
    is_significant,
    score_deviation,
    score_pairs,
)

# Smaller changes are not worth an action, however certain they are.
MIN_COMPANY_CHANGE = 0.1
MIN_SEGMENT_CHANGE = 0.2
MIN_DAY_CHANGE = 0.4
MIN_WEEKDAY_SAMPLE_COUNT = 5
FORECAST_WEEK_COUNT = 4
MIN_FORECAST_WEEK_COUNT = 2


def has_changed(segment: SalesSegment, *, min_change: float, test_count: int) -> bool:
    """Require the change between the periods, and again between weeks with matching weekdays."""
    changes = (calculate_change(segment.previous_value, segment.value), segment.comparison.change)
    is_large = min(changes) >= min_change or max(changes) <= -min_change
    return is_large and is_significant(score_pairs(segment.comparison), test_count=test_count)


def describe_change(
    segment: SalesSegment, kinds: tuple[FindingKind, FindingKind], labels: dict[str, str]
) -> Finding:
    """`kinds` holds the kinds for a fall and for a rise."""
    difference = segment.value - segment.previous_value
    return Finding(
        kinds[difference > 0],
        money_at_stake=abs(difference),
        labels=labels,
        amounts={
            "difference": abs(difference),
            "value": segment.value,
            "previous_value": segment.previous_value,
        },
        rates={"change": calculate_change(segment.previous_value, segment.value)},
    )


def detect_sales_change(aggregates: Aggregates) -> Iterator[Finding]:
    """Report a change in total sales, with the area and the product that moved most with it."""
    company = aggregates.company
    if not has_changed(company, min_change=MIN_COMPANY_CHANGE, test_count=1):
        return
    sign = 1 if company.value > company.previous_value else -1
    finding = describe_change(company, (FindingKind.SALES_FELL, FindingKind.SALES_ROSE), {})
    for name, segments in (("area", aggregates.areas), ("product", aggregates.products)):
        driver = max(segments, key=lambda segment: sign * (segment.value - segment.previous_value))
        finding.labels[name] = str(driver.label)
        finding.amounts[f"{name}_difference"] = abs(driver.value - driver.previous_value)
    yield finding


def detect_area_changes(aggregates: Aggregates) -> Iterator[Finding]:
    areas = aggregates.areas
    for area in areas:
        # A company's only area repeats the total.
        if len(areas) > 1 and has_changed(
            area, min_change=MIN_SEGMENT_CHANGE, test_count=len(areas)
        ):
            yield describe_change(
                area, (FindingKind.AREA_FELL, FindingKind.AREA_ROSE), {"subject": str(area.label)}
            )


def detect_product_changes(aggregates: Aggregates) -> Iterator[Finding]:
    products = aggregates.products
    kinds = (FindingKind.PRODUCT_FELL, FindingKind.PRODUCT_ROSE)
    for product in products:
        if len(products) > 1 and has_changed(
            product, min_change=MIN_SEGMENT_CHANGE, test_count=len(products)
        ):
            yield describe_change(product, kinds, {"subject": str(product.label)})


def list_usual_values(daily_values: dict[date, int]) -> dict[date, float]:
    """Map each date to its weekday's median, omitting weekdays that are usually without sales."""
    values_by_weekday = defaultdict(list)
    for day, value in daily_values.items():
        values_by_weekday[day.weekday()].append(value)
    medians = {
        weekday: median(values)
        for weekday, values in values_by_weekday.items()
        if len(values) >= MIN_WEEKDAY_SAMPLE_COUNT
    }
    return {day: medians[day.weekday()] for day in daily_values if medians.get(day.weekday())}


def detect_unusual_days(aggregates: Aggregates) -> Iterator[Finding]:
    values = aggregates.daily_values
    usual_values = list_usual_values(values)
    # The square root makes the spread of a day's sales independent of their level.
    residuals = {
        day: math.sqrt(values[day]) - math.sqrt(usual) for day, usual in usual_values.items()
    }
    squared_total = sum(residual**2 for residual in residuals.values())
    degrees_of_freedom = len(residuals) - len({day.weekday() for day in residuals}) - 1
    days = [day for day in residuals if day >= aggregates.period.start]
    for day in days:
        variance = (squared_total - residuals[day] ** 2) / degrees_of_freedom
        score = score_deviation(residuals[day], variance, degrees_of_freedom)
        change = calculate_change(usual_values[day], values[day])
        if abs(change) >= MIN_DAY_CHANGE and is_significant(score, test_count=len(days)):
            yield Finding(
                FindingKind.HIGH_DAY if change > 0 else FindingKind.LOW_DAY,
                money_at_stake=round(abs(values[day] - usual_values[day])),
                amounts={"value": values[day], "usual_value": round(usual_values[day])},
                rates={"change": change},
                day=day,
            )


def detect_scheme_uplift(aggregates: Aggregates) -> Iterator[Finding]:
    for scheme in aggregates.schemes:
        sample = scheme.comparison
        is_significant_change = is_significant(
            score_pairs(sample), test_count=len(aggregates.schemes)
        )
        if sample.change >= MIN_SEGMENT_CHANGE and is_significant_change:
            yield Finding(
                FindingKind.SCHEME_UPLIFT,
                money_at_stake=abs(scheme.value_change),
                labels={"subject": scheme.label},
                counts={
                    "qty": sample.later_total,
                    "previous_qty": sample.earlier_total,
                    "day_count": sample.count,
                },
                rates={"change": sample.change},
            )


def forecast_next_week(aggregates: Aggregates) -> Iterator[Finding]:
    """Forecast the mean of the last whole weeks, and give their range."""
    values = list(aggregates.daily_values.values())[::-1]
    week_count = min(FORECAST_WEEK_COUNT, len(values) // 7)
    if not aggregates.includes_today or week_count < MIN_FORECAST_WEEK_COUNT:
        return
    weeks = [sum(values[index * 7 : index * 7 + 7]) for index in range(week_count)]
    yield Finding(
        FindingKind.FORECAST,
        amounts={"value": round(fmean(weeks)), "low": min(weeks), "high": max(weeks)},
        counts={"week_count": week_count},
    )

"""The built-in engine. It is statistical, and needs no outside service."""

from collections.abc import Iterable, Iterator

from shelfway.insights import network_detectors, sales_detectors
from shelfway.insights.aggregates import Aggregates
from shelfway.insights.findings import Finding, FindingKind, FindingTone

MIN_FINDING_COUNT = 3
MAX_FINDING_COUNT = 6
MAX_FINDINGS_PER_DETECTOR = 2

DETECTORS = (
    sales_detectors.detect_sales_change,
    sales_detectors.detect_area_changes,
    sales_detectors.detect_product_changes,
    sales_detectors.detect_unusual_days,
    sales_detectors.detect_scheme_uplift,
    network_detectors.detect_overdue_retailers,
    network_detectors.detect_low_fill_rates,
    network_detectors.detect_coverage_gaps,
    network_detectors.detect_low_compliance,
    network_detectors.detect_competitor_gains,
    sales_detectors.forecast_next_week,
)


def describe_period(aggregates: Aggregates) -> Iterator[Finding]:
    """Yield MIN_FINDING_COUNT descriptions that hold for any period with orders."""
    value, coverage = aggregates.company.value, aggregates.coverage
    yield Finding(
        FindingKind.SALES_SUMMARY,
        amounts={"value": value, "average_value": value // aggregates.order_count},
        counts={"order_count": aggregates.order_count},
    )
    product = max(aggregates.products, key=lambda segment: segment.value)
    yield Finding(
        FindingKind.TOP_PRODUCT,
        labels={"subject": str(product.label)},
        amounts={"value": product.value},
        rates={"rate": product.value / value if value else 0},
    )
    yield Finding(
        FindingKind.COVERAGE_SUMMARY,
        counts={"count": coverage.count, "total_count": coverage.total},
        rates={"rate": coverage.rate},
    )


def rank_findings(findings: Iterable[Finding]) -> list[Finding]:
    """Put what exceeds normal variation first, then the most money at stake."""
    return sorted(
        findings, key=lambda item: (item.tone is FindingTone.NEUTRAL, -item.money_at_stake)
    )


def generate_findings(aggregates: Aggregates) -> list[Finding]:
    findings = [
        finding
        for detect in DETECTORS
        for finding in rank_findings(detect(aggregates))[:MAX_FINDINGS_PER_DETECTOR]
    ]
    return rank_findings([*findings, *describe_period(aggregates)])[:MAX_FINDING_COUNT]

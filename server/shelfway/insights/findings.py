from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum

from shelfway.reports.schemas import ReportName

OVERDUE_RETAILERS = "overdue-retailers"


class FindingTone(StrEnum):
    NEGATIVE = "negative"
    WARNING = "warning"
    POSITIVE = "positive"
    # A description, as opposed to something that exceeds normal variation.
    NEUTRAL = "neutral"


class FindingKind(StrEnum):
    SALES_FELL = "sales_fell"
    SALES_ROSE = "sales_rose"
    AREA_FELL = "area_fell"
    AREA_ROSE = "area_rose"
    PRODUCT_FELL = "product_fell"
    PRODUCT_ROSE = "product_rose"
    LOW_DAY = "low_day"
    HIGH_DAY = "high_day"
    MANY_OVERDUE = "many_overdue"
    SOME_OVERDUE = "some_overdue"
    SCHEME_UPLIFT = "scheme_uplift"
    LOW_FILL_RATE = "low_fill_rate"
    COVERAGE_GAP = "coverage_gap"
    LOW_COMPLIANCE = "low_compliance"
    COMPETITOR_PRESENCE = "competitor_presence"
    COMPETITOR_TOP_SHELF = "competitor_top_shelf"
    FORECAST = "forecast"
    SALES_SUMMARY = "sales_summary"
    TOP_PRODUCT = "top_product"
    COVERAGE_SUMMARY = "coverage_summary"


@dataclass(frozen=True)
class Finding:
    """The figures of one finding. Their names are the placeholders of its text."""

    kind: FindingKind
    money_at_stake: int = 0
    labels: dict[str, str] = field(default_factory=dict)
    amounts: dict[str, int] = field(default_factory=dict)
    counts: dict[str, int] = field(default_factory=dict)
    # Fractions of 1. A `change` is shown with its sign.
    rates: dict[str, float] = field(default_factory=dict)
    day: date | None = None

    @property
    def tone(self) -> FindingTone:
        return PRESENTATION[self.kind][0]

    @property
    def evidence(self) -> str:
        """The report, or the list of overdue shops, that shows the finding's figures."""
        return PRESENTATION[self.kind][1]


PRESENTATION: dict[FindingKind, tuple[FindingTone, str]] = {
    FindingKind.SALES_FELL: (FindingTone.NEGATIVE, ReportName.SALES_BY_AREA),
    FindingKind.SALES_ROSE: (FindingTone.POSITIVE, ReportName.SALES_BY_AREA),
    FindingKind.AREA_FELL: (FindingTone.NEGATIVE, ReportName.SALES_BY_AREA),
    FindingKind.AREA_ROSE: (FindingTone.POSITIVE, ReportName.SALES_BY_AREA),
    FindingKind.PRODUCT_FELL: (FindingTone.NEGATIVE, ReportName.SALES_BY_PRODUCT),
    FindingKind.PRODUCT_ROSE: (FindingTone.POSITIVE, ReportName.SALES_BY_PRODUCT),
    FindingKind.LOW_DAY: (FindingTone.WARNING, ReportName.SALES_BY_DISTRIBUTOR),
    FindingKind.HIGH_DAY: (FindingTone.POSITIVE, ReportName.SALES_BY_DISTRIBUTOR),
    FindingKind.MANY_OVERDUE: (FindingTone.WARNING, OVERDUE_RETAILERS),
    FindingKind.SOME_OVERDUE: (FindingTone.NEUTRAL, OVERDUE_RETAILERS),
    FindingKind.SCHEME_UPLIFT: (FindingTone.POSITIVE, ReportName.SALES_BY_PRODUCT),
    FindingKind.LOW_FILL_RATE: (FindingTone.NEGATIVE, ReportName.SALES_BY_DISTRIBUTOR),
    FindingKind.COVERAGE_GAP: (FindingTone.WARNING, ReportName.COVERAGE),
    FindingKind.LOW_COMPLIANCE: (FindingTone.WARNING, ReportName.VISIT_COMPLIANCE),
    FindingKind.COMPETITOR_PRESENCE: (FindingTone.WARNING, ReportName.BRAND_COVERAGE),
    FindingKind.COMPETITOR_TOP_SHELF: (FindingTone.WARNING, ReportName.BRAND_COVERAGE),
    FindingKind.FORECAST: (FindingTone.NEUTRAL, ReportName.SALES_BY_PRODUCT),
    FindingKind.SALES_SUMMARY: (FindingTone.NEUTRAL, ReportName.ORDER_STATUS),
    FindingKind.TOP_PRODUCT: (FindingTone.NEUTRAL, ReportName.SALES_BY_PRODUCT),
    FindingKind.COVERAGE_SUMMARY: (FindingTone.NEUTRAL, ReportName.COVERAGE),
}

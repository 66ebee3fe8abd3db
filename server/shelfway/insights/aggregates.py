"""The input of both engines: numbers, dates and opaque labels. Money is in minor units."""

from dataclasses import dataclass
from datetime import date

from shelfway.insights.significance import PairedSample, Proportion
from shelfway.reports.periods import Period


@dataclass(frozen=True)
class SalesSegment:
    """The company, an area or a product."""

    label: str | None
    value: int
    previous_value: int
    # The last whole weeks of the period against as many weeks before, so that weekdays match.
    comparison: PairedSample


@dataclass(frozen=True)
class SchemeEffect:
    label: str
    # Units of the scheme's products per day, in its first whole weeks and as many weeks before.
    comparison: PairedSample
    value_change: int


@dataclass(frozen=True)
class Performance:
    """A distributor's fill rate, an area's coverage or a salesperson's visit compliance."""

    label: str
    figure: Proportion
    # The independent trials behind `figure`. The units of one order are not independent.
    trials: Proportion


@dataclass(frozen=True)
class CompetitorShare:
    label: str
    presence: Proportion
    previous_presence: Proportion
    top_shelf: Proportion
    previous_top_shelf: Proportion


@dataclass(frozen=True)
class OverdueRetailers:
    # Overdue shops out of the shops that have a usual interval.
    share: Proportion
    weekly_value: int


@dataclass(frozen=True)
class Aggregates:
    period: Period
    includes_today: bool
    order_count: int
    company: SalesSegment
    areas: list[SalesSegment]
    products: list[SalesSegment]
    # Complete days only, oldest first, starting up to eight weeks before the period.
    daily_values: dict[date, int]
    schemes: list[SchemeEffect]
    fill_rates: list[Performance]
    area_coverage: list[Performance]
    visit_compliance: list[Performance]
    competitors: list[CompetitorShare]
    coverage: Proportion
    # None unless the period includes today, because it describes the present.
    overdue: OverdueRetailers | None

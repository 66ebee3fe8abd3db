"""The detectors that read shops, distributors, staff and competitors."""

from collections.abc import Iterator

from shelfway.insights.aggregates import Aggregates, Performance
from shelfway.insights.findings import Finding, FindingKind
from shelfway.insights.significance import (
    Proportion,
    is_significant,
    score_against_rate,
    score_proportions,
)

# The rates of success below which a member without peers is reported.
NORMAL_FULL_DELIVERY_RATE = 0.8
NORMAL_COMPLIANCE = 0.85
# Shops that order at irregular intervals are sometimes overdue by chance.
NORMAL_OVERDUE_SHARE = 0.08

MIN_FILL_RATE_GAP = 0.05
MIN_COVERAGE_GAP = 0.15
MIN_COMPLIANCE_GAP = 0.15
MIN_COMPETITOR_GAIN = 0.1


def sum_proportions(proportions: list[Proportion]) -> Proportion:
    return Proportion(
        sum(item.count for item in proportions), sum(item.total for item in proportions)
    )


def find_underperformers(
    members: list[Performance], *, min_gap: float, normal_rate: float | None
) -> Iterator[tuple[Performance, float]]:
    """Yield each member that is below its peers, or below `normal_rate`, with the gap."""
    for member in members:
        peers = [peer for peer in members if peer is not member]
        if peers:
            score = score_proportions(
                member.trials, sum_proportions([peer.trials for peer in peers])
            )
            gap = sum_proportions([peer.figure for peer in peers]).rate - member.figure.rate
        elif normal_rate is not None:
            score, gap = score_against_rate(member.trials, normal_rate), 1 - member.figure.rate
        else:
            return
        if score < 0 and gap >= min_gap and is_significant(score, test_count=len(members)):
            yield member, gap


def describe_gap(
    kind: FindingKind, member: Performance, gap: float, value_per_unit: float
) -> Finding:
    """The money at stake is `value_per_unit` for each unit, shop or visit in the gap."""
    figure = member.figure
    money_at_stake = round(gap * figure.total * value_per_unit)
    return Finding(
        kind,
        money_at_stake=money_at_stake,
        labels={"subject": member.label},
        amounts={"value": money_at_stake},
        counts={"missed_count": figure.total - figure.count, "total_count": figure.total},
        rates={"rate": figure.rate},
    )


def detect_low_fill_rates(aggregates: Aggregates) -> Iterator[Finding]:
    order_value = aggregates.company.value / aggregates.order_count
    for distributor, gap in find_underperformers(
        aggregates.fill_rates, min_gap=MIN_FILL_RATE_GAP, normal_rate=NORMAL_FULL_DELIVERY_RATE
    ):
        unit_value = order_value * distributor.trials.total / distributor.figure.total
        yield describe_gap(FindingKind.LOW_FILL_RATE, distributor, gap, unit_value)


def detect_coverage_gaps(aggregates: Aggregates) -> Iterator[Finding]:
    for area, gap in find_underperformers(
        aggregates.area_coverage, min_gap=MIN_COVERAGE_GAP, normal_rate=None
    ):
        retailer_value = aggregates.company.value / aggregates.coverage.count
        yield describe_gap(FindingKind.COVERAGE_GAP, area, gap, retailer_value)


def detect_low_compliance(aggregates: Aggregates) -> Iterator[Finding]:
    members = aggregates.visit_compliance
    visit_count = sum(member.figure.total for member in members)
    for sales_user, gap in find_underperformers(
        members, min_gap=MIN_COMPLIANCE_GAP, normal_rate=NORMAL_COMPLIANCE
    ):
        visit_value = aggregates.company.value / max(visit_count, aggregates.order_count)
        yield describe_gap(FindingKind.LOW_COMPLIANCE, sales_user, gap, visit_value)


def detect_overdue_retailers(aggregates: Aggregates) -> Iterator[Finding]:
    overdue = aggregates.overdue
    if overdue is None or overdue.share.count == 0:
        return
    score = score_against_rate(overdue.share, NORMAL_OVERDUE_SHARE)
    is_unusual = score > 0 and is_significant(score, test_count=1)
    yield Finding(
        FindingKind.MANY_OVERDUE if is_unusual else FindingKind.SOME_OVERDUE,
        money_at_stake=overdue.weekly_value * aggregates.period.day_count // 7,
        amounts={"weekly_value": overdue.weekly_value},
        counts={"count": overdue.share.count, "total_count": overdue.share.total},
    )


def detect_competitor_gains(aggregates: Aggregates) -> Iterator[Finding]:
    test_count = 2 * len(aggregates.competitors)
    for brand in aggregates.competitors:
        for kind, share, previous_share in (
            (FindingKind.COMPETITOR_TOP_SHELF, brand.top_shelf, brand.previous_top_shelf),
            (FindingKind.COMPETITOR_PRESENCE, brand.presence, brand.previous_presence),
        ):
            gain = share.rate - previous_share.rate
            score = score_proportions(share, previous_share)
            if gain >= MIN_COMPETITOR_GAIN and is_significant(score, test_count=test_count):
                yield Finding(
                    kind,
                    # The sales in the share of shops where the brand has advanced.
                    money_at_stake=round(gain * aggregates.company.value),
                    labels={"subject": brand.label},
                    counts={"survey_count": share.total},
                    rates={"rate": share.rate, "previous_rate": previous_share.rate},
                )
                break

"""What the summaries derive from one shop's order history."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise

from shelfway.orders.intervals import RECENT_ORDER_DATE_COUNT, calculate_interval_days

MIN_ORDER_DATE_COUNT = 4
OVERDUE_INTERVAL_FACTOR = 2

# The value ordered on each date, oldest first.
OrderHistory = dict[date, int]


@dataclass(frozen=True)
class ReorderEstimate:
    last_order_date: date
    interval_days: int | None = None
    overdue_date: date | None = None
    weekly_value: int | None = None


def count_intervals(history: OrderHistory) -> Counter[tuple[date, date]]:
    """Count each pair of (previous order date, order date)."""
    return Counter(pairwise([date.min, *history]))


def estimate_reorder(history: OrderHistory) -> ReorderEstimate:
    """A shop is overdue once more than twice its median interval has passed with no order."""
    dates = list(history)[-RECENT_ORDER_DATE_COUNT:]
    interval_days = calculate_interval_days(dates)
    if interval_days is None or len(dates) < MIN_ORDER_DATE_COUNT:
        return ReorderEstimate(last_order_date=dates[-1])
    total_value = sum(history[order_date] for order_date in dates)
    return ReorderEstimate(
        last_order_date=dates[-1],
        interval_days=interval_days,
        overdue_date=dates[-1] + timedelta(days=OVERDUE_INTERVAL_FACTOR * interval_days + 1),
        weekly_value=total_value * 7 // (len(dates) * interval_days),
    )

from collections.abc import Iterable
from datetime import date
from itertools import pairwise
from statistics import median_high

RECENT_ORDER_DATE_COUNT = 9


def calculate_interval_days(order_dates: Iterable[date]) -> int | None:
    """Return the median gap between the latest distinct dates, or None for fewer than two."""
    dates = sorted(set(order_dates))[-RECENT_ORDER_DATE_COUNT:]
    gaps = [(later - earlier).days for earlier, later in pairwise(dates)]
    return median_high(gaps) if gaps else None

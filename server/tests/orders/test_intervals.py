from datetime import date

from shelfway.orders.intervals import calculate_interval_days


def build_dates(*days):
    return [date(2027, 1, day) for day in days]


def test_even_gap_count_uses_the_higher_median():
    assert calculate_interval_days(build_dates(1, 4, 11)) == 7


def test_interval_uses_only_the_last_eight_gaps():
    dates = build_dates(1, 2, 3, 4, 5, 6, 7, 8, 11, 14, 17, 20)

    assert calculate_interval_days(dates) == 3

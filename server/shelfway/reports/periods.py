from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from sqlalchemy import ColumnElement
from sqlalchemy.orm import QueryableAttribute

from shelfway.schemes.errors import EndBeforeStartError


class PeriodPreset(StrEnum):
    TODAY = "today"
    WEEK = "7d"
    MONTH = "30d"


DAY_COUNTS = {PeriodPreset.TODAY: 1, PeriodPreset.WEEK: 7, PeriodPreset.MONTH: 30}


@dataclass(frozen=True)
class Period:
    """A range of dates in a company's time zone. Both ends are included."""

    start: date
    end: date

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    @property
    def previous(self) -> "Period":
        return build_period(self.start - timedelta(days=1), day_count=self.day_count)

    def list_dates(self) -> list[date]:
        return [self.start + timedelta(days=offset) for offset in range(self.day_count)]

    def build_filter(self, column: QueryableAttribute[date]) -> ColumnElement[bool]:
        return column.between(self.start, self.end)


def build_period(end: date, *, day_count: int) -> Period:
    return Period(end - timedelta(days=day_count - 1), end)


def resolve_period(
    preset: PeriodPreset, start: date | None, end: date | None, *, today: date, end_field: str
) -> Period:
    """`end` defaults to today, and `start` to the date that gives the length of `preset`."""
    end = end or today
    if start is None:
        return build_period(end, day_count=DAY_COUNTS[preset])
    if end < start:
        raise EndBeforeStartError(field=end_field)
    return Period(start, end)

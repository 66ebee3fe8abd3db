"""The tests that separate a change from normal variation. Each returns a standard normal score."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from statistics import NormalDist

# The chance that one detector reports something in data that holds only normal variation.
FALSE_ALARM_RATE = 0.005
MIN_PAIR_COUNT = 5


@dataclass(frozen=True)
class PairedSample:
    """Sums over pairs of (earlier, later) values of one shop or one weekday."""

    count: int
    earlier_total: int
    later_total: int
    squared_difference_total: int

    @property
    def change(self) -> float:
        return calculate_change(self.earlier_total, self.later_total)


@dataclass(frozen=True)
class Proportion:
    count: int
    total: int

    @property
    def rate(self) -> float:
        return self.count / self.total if self.total else 0.0


def calculate_change(earlier: float, later: float) -> float:
    """Return the relative change, which is 0 without an earlier value."""
    return later / earlier - 1 if earlier else 0.0


def summarize_pairs(pairs: Iterable[tuple[int, int]]) -> PairedSample:
    values = list(pairs)
    return PairedSample(
        count=len(values),
        earlier_total=sum(earlier for earlier, _ in values),
        later_total=sum(later for _, later in values),
        squared_difference_total=sum((later - earlier) ** 2 for earlier, later in values),
    )


def is_significant(score: float, *, test_count: int) -> bool:
    """Apply a two-sided threshold with the Bonferroni correction for `test_count` tests."""
    return abs(score) > NormalDist().inv_cdf(1 - FALSE_ALARM_RATE / (2 * test_count))


def score_deviation(deviation: float, variance: float, degrees_of_freedom: int) -> float:
    """Convert Student's t to a normal score by Wallace's approximation."""
    if variance <= 0:
        return math.copysign(math.inf, deviation) if deviation else 0.0
    factor = (8 * degrees_of_freedom + 1) / (8 * degrees_of_freedom + 3)
    logarithm = math.log1p(deviation**2 / variance / degrees_of_freedom)
    return math.copysign(factor * math.sqrt(degrees_of_freedom * logarithm), deviation)


def score_pairs(sample: PairedSample) -> float:
    """Run a paired t-test."""
    if sample.count < MIN_PAIR_COUNT:
        return 0.0
    mean = (sample.later_total - sample.earlier_total) / sample.count
    variance = (sample.squared_difference_total - sample.count * mean**2) / (sample.count - 1)
    return score_deviation(mean, variance / sample.count, sample.count - 1)


def calculate_deviance(sample: Proportion, rate: float) -> float:
    cells = ((sample.count, rate), (sample.total - sample.count, 1 - rate))
    return 2 * sum(
        count * math.log(count / (sample.total * share)) for count, share in cells if count
    )


def score_against_rate(sample: Proportion, rate: float) -> float:
    """Run a G-test of `sample` against a fixed `rate` between 0 and 1, exclusive."""
    return math.copysign(math.sqrt(max(0, calculate_deviance(sample, rate))), sample.rate - rate)


def score_proportions(sample: Proportion, reference: Proportion) -> float:
    """Run a G-test of `sample` against `reference`."""
    pooled = Proportion(sample.count + reference.count, sample.total + reference.total)
    deviance = calculate_deviance(sample, pooled.rate) + calculate_deviance(reference, pooled.rate)
    return math.copysign(math.sqrt(max(0, deviance)), sample.rate - reference.rate)

"""Predicts a shop's next order from its past ones. A history is a list of orders, newest first."""

from collections.abc import Hashable, Iterable, Mapping, Sequence
from typing import TypeVar

ProductKey = TypeVar("ProductKey", bound=Hashable)

HISTORY_ORDER_COUNT = 30
POPULARITY_ORDER_COUNT = 1000
# The weight of an order relative to the one that followed it.
RECENCY_DECAY = 0.95


def calculate_popularity_scores(order_counts: Mapping[ProductKey, int]) -> dict[ProductKey, float]:
    """Scale the number of orders that hold each product, so that the best seller scores 1."""
    max_count = max(order_counts.values(), default=1)
    return {product: count / max_count for product, count in order_counts.items()}


def rank_products(
    history: Sequence[Iterable[ProductKey]], popularity_scores: Mapping[ProductKey, float]
) -> list[ProductKey]:
    """Order the products of `history` by the recency-weighted count of the orders that hold them.

    A product's popularity score counts for at most one more order, so it decides close cases.
    """
    scores: dict[ProductKey, float] = {}
    for order_index, products in enumerate(history[:HISTORY_ORDER_COUNT]):
        for product in products:
            scores.setdefault(product, popularity_scores.get(product, 0))
            scores[product] += RECENCY_DECAY**order_index
    return sorted(scores, key=scores.__getitem__, reverse=True)

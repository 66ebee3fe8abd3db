"""Predicts a shop's next order from its past ones. A history is a list of orders, newest first."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from typing import TypeVar

ProductKey = TypeVar("ProductKey", bound=Hashable)

HISTORY_ORDER_COUNT = 30
# The weight of an order relative to the one that followed it.
RECENCY_DECAY = 0.9


def rank_products(history: Sequence[Iterable[ProductKey]]) -> list[ProductKey]:
    """Order the products by the recency-weighted count of the orders that hold them."""
    scores: dict[ProductKey, float] = defaultdict(float)
    for order_index, products in enumerate(history[:HISTORY_ORDER_COUNT]):
        for product in products:
            scores[product] += RECENCY_DECAY**order_index
    return sorted(scores, key=scores.__getitem__, reverse=True)

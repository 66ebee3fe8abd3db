"""Predicts a shop's next order from its past ones. A history is a list of orders, newest first."""

from collections.abc import Hashable, Iterable, Mapping, Sequence
from typing import TypeVar

ProductKey = TypeVar("ProductKey", bound=Hashable)

HISTORY_ORDER_COUNT = 30
# The weight of an order relative to the one that followed it.
RECENCY_DECAY = 0.95


def rank_products(
    history: Sequence[Iterable[ProductKey]], buyer_shares: Mapping[ProductKey, float]
) -> list[ProductKey]:
    """Order the products of `history` by the recency-weighted count of the orders that hold them.

    `buyer_shares` is the fraction of all shops that buy each product; it decides close scores.
    """
    scores: dict[ProductKey, float] = {}
    for order_index, products in enumerate(history[:HISTORY_ORDER_COUNT]):
        for product in products:
            scores.setdefault(product, buyer_shares.get(product, 0))
            scores[product] += RECENCY_DECAY**order_index
    return sorted(scores, key=scores.__getitem__, reverse=True)

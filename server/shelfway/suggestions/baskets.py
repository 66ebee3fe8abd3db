"""Builds a basket and its reasons. A history is a list of orders, newest first."""

from collections import Counter
from collections.abc import Container, Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from statistics import median_low
from uuid import UUID

from shelfway.orders.intervals import calculate_interval_days
from shelfway.suggestions.ranking import rank_products
from shelfway.suggestions.schemas import OrderingHabits, ReasonCode, Suggestion

RECENT_ORDER_COUNT = 6
MAX_BASKET_SIZE = 50
BEST_SELLER_COUNT = 5


@dataclass(frozen=True)
class PastOrder:
    company_id: UUID
    order_date: date
    # The company's time zone, in which `order_date` is.
    time_zone: str
    net: int
    currency: str
    quantities: dict[UUID, int]


@dataclass(frozen=True)
class Popularity:
    """Anonymous totals of a distributor's latest orders. They order products and are not sent."""

    order_counts_by_area: dict[UUID, Counter[UUID]]
    scores: dict[UUID, float]


def build_usual_basket(
    history: Sequence[PastOrder],
    available_ids: Container[UUID],
    popularity_scores: Mapping[UUID, float],
    today: date,
) -> list[Suggestion]:
    """Suggest, for each company, as many products as the largest of its recent orders held."""
    basket = []
    for company_id in dict.fromkeys(order.company_id for order in history):
        orders = [order for order in history if order.company_id == company_id]
        size = max(len(order.quantities) for order in orders[:RECENT_ORDER_COUNT])
        ranked_ids = rank_products([order.quantities for order in orders], popularity_scores)
        basket += [
            build_suggestion(product_id, orders, today)
            for product_id in ranked_ids[: min(size, MAX_BASKET_SIZE)]
            if product_id in available_ids
        ]
    return basket


def build_suggestion(product_id: UUID, history: Sequence[PastOrder], today: date) -> Suggestion:
    purchases = [order for order in history if product_id in order.quantities]
    recent_orders = history[:RECENT_ORDER_COUNT]
    purchase_count = sum(product_id in order.quantities for order in recent_orders)
    elapsed_days = (today - purchases[0].order_date).days
    interval_days = calculate_interval_days(order.order_date for order in purchases)
    is_overdue = interval_days is not None and elapsed_days > interval_days

    if purchase_count == 0 or (is_overdue and purchases[0] is not history[0]):
        code, reason = ReasonCode.DUE, f"Due: last bought on {purchases[0].order_date}"
    elif purchase_count == 1 and purchases[0] is history[0]:
        code, reason = ReasonCode.LAST_ORDER, "In the last order"
    else:
        code = ReasonCode.FREQUENT
        reason = f"In {purchase_count} of the last {len(recent_orders)} orders"
    return Suggestion(
        product_id=product_id,
        qty=median_low(order.quantities[product_id] for order in purchases[:RECENT_ORDER_COUNT]),
        reason=reason,
        reason_code=code,
        purchase_count=purchase_count,
        recent_order_count=len(recent_orders),
        last_order_date=purchases[0].order_date,
    )


def build_best_seller_basket(
    popularity: Popularity, area_ids: Iterable[UUID], pack_sizes: Mapping[UUID, int]
) -> list[Suggestion]:
    """Suggest one case of each best seller in `pack_sizes`, which discloses no shop's figures."""
    area_counts: Counter[UUID] = Counter()
    for area_id in area_ids:
        area_counts.update(popularity.order_counts_by_area.get(area_id))
    scores: Mapping[UUID, float]
    if area_counts.keys() & pack_sizes.keys():
        scores, code, reason = area_counts, ReasonCode.AREA_BEST_SELLER, "Best seller in this area"
    else:
        scores, code, reason = popularity.scores, ReasonCode.BEST_SELLER, "Best seller"
    product_ids = sorted(scores.keys() & pack_sizes.keys(), key=lambda key: (-scores[key], key))
    return [
        Suggestion(
            product_id=product_id, qty=pack_sizes[product_id], reason=reason, reason_code=code
        )
        for product_id in product_ids[:BEST_SELLER_COUNT]
    ]


def describe_habits(history: Sequence[PastOrder]) -> OrderingHabits | None:
    if not history:
        return None
    currency = history[0].currency
    nets = [order.net for order in history if order.currency == currency]
    return OrderingHabits(
        last_order_date=history[0].order_date,
        usual_net=median_low(nets[:RECENT_ORDER_COUNT]),
        currency=currency,
        interval_days=calculate_interval_days(order.order_date for order in history),
    )

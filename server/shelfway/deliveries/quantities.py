"""What a delivered quantity is worth. test/vectors/delivery.json holds the app to these rules."""

from shelfway.core.money import divide_half_up
from shelfway.orders.pricing import SchemeTerms


def calculate_earned_free_qty(delivered_qty: int, scheme: SchemeTerms | None) -> int:
    if scheme is None:
        return 0
    return (scheme.free_qty or 0) * (delivered_qty // scheme.min_qty)


def calculate_delivered_net(*, delivered_qty: int, qty: int, net: int) -> int:
    return divide_half_up(net * delivered_qty, qty) if qty else 0

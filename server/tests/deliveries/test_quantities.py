import pytest

from shelfway.core.money import format_money, parse_money
from shelfway.deliveries.quantities import calculate_delivered_net, calculate_earned_free_qty
from tests.support.vectors import build_scheme_terms, load_vectors


@pytest.mark.parametrize("case", load_vectors("delivery")["cases"], ids=lambda case: case["name"])
def test_delivered_line_matches_shared_vector(case):
    scheme = case["scheme"] and build_scheme_terms(0, case["scheme"])

    free_qty = calculate_earned_free_qty(case["deliveredQty"], scheme)
    net = calculate_delivered_net(
        delivered_qty=case["deliveredQty"], qty=case["qty"], net=parse_money(case["net"])
    )

    assert {"earnedFreeQty": free_qty, "deliveredNet": format_money(net)} == case["expected"]

import pytest

from shelfway.core.money import format_money, parse_money
from shelfway.orders.pricing import calculate_line_price
from tests.support.vectors import build_scheme_terms, load_vectors


@pytest.mark.parametrize("case", load_vectors("pricing")["cases"], ids=lambda case: case["name"])
def test_line_price_matches_shared_vector(case):
    schemes = [build_scheme_terms(index, scheme) for index, scheme in enumerate(case["schemes"])]

    price = calculate_line_price(
        qty=case["qty"], unit_price=parse_money(case["unitPrice"]), schemes=schemes
    )

    assert {
        "gross": format_money(price.gross),
        "discount": format_money(price.discount),
        "net": format_money(price.net),
        "freeQty": price.free_qty,
        "schemeIndex": price.scheme_id and price.scheme_id.int,
    } == case["expected"]

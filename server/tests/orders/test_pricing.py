import json
from pathlib import Path
from uuid import UUID

import pytest

from shelfway.core.money import format_money, parse_money
from shelfway.orders.pricing import SchemeTerms, calculate_line_price
from shelfway.schemes.models import SchemeType

VECTORS = json.loads((Path(__file__).parents[3] / "test/vectors/pricing.json").read_text())


def build_terms(index, scheme):
    return SchemeTerms(
        id=UUID(int=index),
        type=SchemeType(scheme["type"]),
        min_qty=scheme["minQty"],
        value=parse_money(scheme["value"]) if "value" in scheme else None,
        free_qty=scheme.get("freeQty"),
    )


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_line_price_matches_shared_vector(case):
    schemes = [build_terms(index, scheme) for index, scheme in enumerate(case["schemes"])]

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

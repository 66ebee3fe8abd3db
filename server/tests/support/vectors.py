"""The test vectors that the server shares with the app."""

import json
from pathlib import Path
from uuid import UUID

from shelfway.core.money import parse_money
from shelfway.orders.pricing import SchemeTerms
from shelfway.schemes.models import SchemeType

VECTOR_DIRECTORY = Path(__file__).parents[3] / "test/vectors"


def load_vectors(name):
    return json.loads((VECTOR_DIRECTORY / f"{name}.json").read_text())


def build_scheme_terms(index, scheme):
    return SchemeTerms(
        id=UUID(int=index),
        type=SchemeType(scheme["type"]),
        min_qty=scheme["minQty"],
        value=parse_money(scheme["value"]) if "value" in scheme else None,
        free_qty=scheme.get("freeQty"),
    )

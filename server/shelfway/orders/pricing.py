"""Line pricing. The app has the same rules; test/vectors/pricing.json holds both to them."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from shelfway.core.money import divide_half_up
from shelfway.schemes.models import SchemeType

# 100%, in the hundredths of a percent that a scheme's value counts.
FULL_PERCENT = 100_00


@dataclass(frozen=True)
class SchemeTerms:
    id: UUID
    type: SchemeType
    min_qty: int
    value: int | None
    free_qty: int | None


class LinePrice(NamedTuple):
    gross: int
    discount: int = 0
    free_qty: int = 0
    scheme_id: UUID | None = None

    @property
    def net(self) -> int:
        return self.gross - self.discount


def calculate_line_price(*, qty: int, unit_price: int, schemes: Sequence[SchemeTerms]) -> LinePrice:
    """Apply the scheme with the largest benefit. `schemes` are eligible and oldest first."""
    candidates = [LinePrice(gross=qty * unit_price)]
    candidates += [
        apply_scheme(qty, unit_price, terms) for terms in schemes if qty >= terms.min_qty
    ]
    # A tie goes to the cash discount, then to the first candidate, which max() keeps.
    return max(
        candidates, key=lambda price: (price.discount + price.free_qty * unit_price, price.discount)
    )


def apply_scheme(qty: int, unit_price: int, terms: SchemeTerms) -> LinePrice:
    gross = qty * unit_price
    multiple = qty // terms.min_qty
    match terms.type:
        case SchemeType.PERCENT:
            net = divide_half_up(gross * (FULL_PERCENT - (terms.value or 0)), FULL_PERCENT)
            return LinePrice(gross, discount=gross - net, scheme_id=terms.id)
        case SchemeType.FLAT:
            discount = min(gross, (terms.value or 0) * multiple)
            return LinePrice(gross, discount=discount, scheme_id=terms.id)
        case SchemeType.BXGY:
            return LinePrice(gross, free_qty=(terms.free_qty or 0) * multiple, scheme_id=terms.id)


def limit_net(price: LinePrice, max_net: int) -> LinePrice:
    """Raise the discount where a reduced quantity would lose a scheme and cost more."""
    return price._replace(discount=max(price.discount, price.gross - max_net))

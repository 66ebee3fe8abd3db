from sqlalchemy import ColumnElement, or_

from shelfway.orders.models import Order
from shelfway.retailers.models import Retailer


def build_search_filter(search: str) -> ColumnElement[bool]:
    """Match the order number or the shop's name. The statement must join Retailer."""
    return or_(
        Order.number.contains(search.upper(), autoescape=True),
        Retailer.name_key.contains(search.casefold(), autoescape=True),
    )

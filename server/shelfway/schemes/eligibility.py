from datetime import date

from sqlalchemy import BindParameter, exists
from sqlalchemy.orm import aliased

from shelfway.areas.tree import select_path_ids
from shelfway.catalog.models import Product
from shelfway.core.queries import AnySelect, IdOrParameter
from shelfway.schemes.models import Scheme, SchemeArea, SchemeProduct


def join_eligible_schemes(
    products: AnySelect, area_id: IdOrParameter, order_date: BindParameter[date]
) -> AnySelect:
    """Outer-join each product to the schemes that cover the area and date, oldest first."""
    candidate = aliased(Scheme)
    is_eligible = exists().where(
        candidate.id == SchemeProduct.scheme_id,
        candidate.start_date <= order_date,
        candidate.end_date >= order_date,
        SchemeArea.scheme_id == candidate.id,
        SchemeArea.area_id.in_(select_path_ids(area_id)),
    )
    return (
        products.outerjoin(
            SchemeProduct,
            (SchemeProduct.product_id == Product.id) & is_eligible.correlate(SchemeProduct),
        )
        .outerjoin(Scheme, Scheme.id == SchemeProduct.scheme_id)
        .order_by(Scheme.created_at, Scheme.id)
    )

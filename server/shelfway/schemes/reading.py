from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.areas.schemas import AreaReference
from shelfway.catalog.models import Product
from shelfway.core.queries import group_rows
from shelfway.schemes.models import Scheme, SchemeArea, SchemeProduct
from shelfway.schemes.schemas import SchemeProductRead, SchemeRead, SchemeTermsRead


def read_scheme(session: Session, scheme: Scheme) -> SchemeRead:
    return read_schemes(session, [scheme])[0]


def read_schemes(session: Session, schemes: Sequence[Scheme]) -> list[SchemeRead]:
    scheme_ids = [scheme.id for scheme in schemes]
    product_rows = session.execute(
        select(SchemeProduct.scheme_id, Product.id, Product.name, Product.base_price)
        .join(Product)
        .where(SchemeProduct.scheme_id.in_(scheme_ids))
        .order_by(Product.name_key)
    )
    products = defaultdict(list)
    for row in product_rows:
        products[row.scheme_id].append(SchemeProductRead.model_validate(row))
    areas = group_rows(
        session,
        select(SchemeArea.scheme_id, Area)
        .join(Area)
        .where(SchemeArea.scheme_id.in_(scheme_ids))
        .order_by(Area.name_key),
    )
    return [
        SchemeRead(
            **dict(SchemeTermsRead.model_validate(scheme)),
            company_id=scheme.company_id,
            name=scheme.name,
            product_ids=scheme.product_ids,
            products=products[scheme.id],
            area_ids=scheme.area_ids,
            areas=list(map(AreaReference.model_validate, areas[scheme.id])),
            start_date=scheme.start_date,
            end_date=scheme.end_date,
        )
        for scheme in schemes
    ]

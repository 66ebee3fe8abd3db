from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, false, or_, select
from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.areas.tree import (
    collect_subtree_ids,
    map_child_ids,
    select_ids_with_ancestors,
)
from shelfway.catalog.models import Product
from shelfway.catalog.price_lists import select_products_on_sale
from shelfway.catalog.schemas import (
    CatalogSnapshot,
    SnapshotCompany,
    SnapshotProduct,
    SnapshotScheme,
)
from shelfway.companies.models import Company
from shelfway.core.clock import get_current_time, get_local_date
from shelfway.distributors.service import get_distributor
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.retailers.models import CompanyRetailer
from shelfway.schemes.models import Scheme, SchemeArea


def build_snapshot(
    session: Session, membership: ActiveMembership, distributor_id: UUID
) -> CatalogSnapshot:
    get_distributor(session, membership, distributor_id, field="distributorId")
    rows = session.execute(
        select_products_on_sale(membership, distributor_id).order_by(Product.name_key, Product.id)
    )
    products = [SnapshotProduct.model_validate(row._asdict()) for row in rows]
    companies = session.scalars(
        select(Company)
        .where(Company.id.in_({product.company_id for product in products}))
        .order_by(Company.name_key, Company.id)
    ).all()
    return CatalogSnapshot(
        companies=list(map(SnapshotCompany.model_validate, companies)),
        products=products,
        schemes=list_schemes(session, membership, companies),
    )


def list_schemes(
    session: Session, membership: ActiveMembership, companies: Sequence[Company]
) -> list[SnapshotScheme]:
    """List current and upcoming schemes, since the phone can be offline when one starts."""
    now = get_current_time()
    company_filters = (
        (Scheme.company_id == company.id)
        & (Scheme.end_date >= get_local_date(now, company.time_zone))
        for company in companies
    )
    statement = (
        select(Scheme).where(or_(false(), *company_filters)).order_by(Scheme.created_at, Scheme.id)
    )
    is_retailer = membership.role is Role.RETAILER
    if is_retailer:
        statement = statement.where(Scheme.areas.any(match_retailer_areas(membership.org_id)))
    child_ids = {} if is_retailer else map_child_ids(session, membership.org_id)
    schemes = []
    for scheme in session.scalars(statement).all():
        result = SnapshotScheme.model_validate(scheme)
        result.area_ids = (
            None if is_retailer else sorted(collect_subtree_ids(child_ids, scheme.area_ids))
        )
        schemes.append(result)
    return schemes


def match_retailer_areas(retailer_id: UUID) -> ColumnElement[bool]:
    """Match the areas that contain the shop. Without a link to a company, it is in the root."""
    linked_area_ids = select(CompanyRetailer.area_id).filter_by(retailer_id=retailer_id)
    return or_(
        exists().where(Area.id == SchemeArea.area_id, Area.parent_id.is_(None)),
        SchemeArea.area_id.in_(select_ids_with_ancestors(Area.id.in_(linked_area_ids))),
    )

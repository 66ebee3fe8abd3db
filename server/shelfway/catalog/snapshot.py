from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shelfway.areas.tree import (
    collect_subtree_ids,
    get_root_area_id,
    map_child_ids,
    select_path_ids,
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
        schemes=[
            scheme for company in companies for scheme in list_schemes(session, membership, company)
        ],
    )


def list_schemes(
    session: Session, membership: ActiveMembership, company: Company
) -> list[SnapshotScheme]:
    """List current and upcoming schemes, since the phone can be offline when one starts."""
    today = get_local_date(get_current_time(), company.time_zone)
    statement = (
        select(Scheme)
        .where(Scheme.company_id == company.id, Scheme.end_date >= today)
        .order_by(Scheme.created_at, Scheme.id)
    )
    is_retailer = membership.role is Role.RETAILER
    if is_retailer:
        link = session.get(CompanyRetailer, (company.id, membership.org_id))
        area_id = link.area_id if link else get_root_area_id(session, company.id)
        statement = statement.where(
            Scheme.areas.any(SchemeArea.area_id.in_(select_path_ids(area_id)))
        )
    child_ids = {} if is_retailer else map_child_ids(session, company.id)
    schemes = []
    for scheme in session.scalars(statement).all():
        result = SnapshotScheme.model_validate(scheme)
        result.area_ids = (
            None if is_retailer else sorted(collect_subtree_ids(child_ids, scheme.area_ids))
        )
        schemes.append(result)
    return schemes

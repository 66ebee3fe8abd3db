from uuid import UUID

from sqlalchemy import ColumnElement, Select, false, or_, select
from sqlalchemy.orm import Session

from shelfway.areas.tree import select_subtree_ids
from shelfway.core.queries import get_one
from shelfway.memberships.models import ActiveMembership, OrgType, Role
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.sales_routes.models import RouteStop, SalesRoute


def select_visible_retailers(membership: ActiveMembership) -> Select[Retailer]:
    """Select the visible shops, joined to the link of the caller's company or distributor."""
    match membership.role:
        case Role.ADMIN:
            return select_company_retailers(membership.org_id)
        case Role.SALES:
            return select_company_retailers(membership.org_id).where(
                or_(*build_territory_filters(membership))
            )
        case Role.SCOUT:
            created_ids = select(Retailer.id).filter_by(membership_id=membership.id).correlate(None)
            return select_company_retailers(membership.org_id).where(Retailer.id.in_(created_ids))
        case Role.DISTRIBUTOR:
            return (
                select(Retailer)
                .join(DistributorRetailer)
                .where(DistributorRetailer.distributor_id == membership.org_id)
            )
        case Role.RETAILER:
            return select(Retailer).where(Retailer.id == membership.org_id)
        case Role.DELIVERY:
            return select(Retailer).where(false())


def build_territory_filters(membership: ActiveMembership) -> list[ColumnElement[bool]]:
    """Match the stops of a sales executive's routes, and the shops in the routes' areas."""
    is_own_route = (SalesRoute.company_id == membership.org_id) & (
        SalesRoute.sales_user_id == membership.user_id
    )
    stop_ids = select(RouteStop.retailer_id).join(SalesRoute).where(is_own_route)
    area_ids = select_subtree_ids(select(SalesRoute.area_id).where(is_own_route))
    return [CompanyRetailer.retailer_id.in_(stop_ids), CompanyRetailer.area_id.in_(area_ids)]


def select_company_retailers(company_id: UUID) -> Select[Retailer]:
    return select(Retailer).join(CompanyRetailer).where(CompanyRetailer.company_id == company_id)


def get_retailer(
    session: Session, membership: ActiveMembership, retailer_id: UUID, *, field: str | None = None
) -> Retailer:
    statement = select_visible_retailers(membership).where(Retailer.id == retailer_id)
    return get_one(session, statement, field=field)


def is_sole_supplier(session: Session, membership: ActiveMembership, retailer_id: UUID) -> bool:
    """Return whether the caller's organization is the shop's only company or only distributor."""
    is_company = membership.org_type is OrgType.COMPANY
    column = CompanyRetailer.company_id if is_company else DistributorRetailer.distributor_id
    supplier_ids = session.scalars(select(column).filter_by(retailer_id=retailer_id)).all()
    return supplier_ids == [membership.org_id]


def select_shared_retailer_ids(company_id: UUID) -> Select[UUID]:
    """Select the company's shops that are linked to another company too."""
    own_ids = select(CompanyRetailer.retailer_id).filter_by(company_id=company_id).correlate(None)
    return select(CompanyRetailer.retailer_id).where(
        CompanyRetailer.retailer_id.in_(own_ids), CompanyRetailer.company_id != company_id
    )

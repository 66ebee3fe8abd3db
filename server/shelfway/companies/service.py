from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from shelfway.areas.models import ROOT_AREA_NAME, Area
from shelfway.companies.models import Company
from shelfway.companies.schemas import CompanyCreate, CompanyCreated, CompanyRead
from shelfway.core.pagination import Page, PageQuery, fetch_named_page
from shelfway.distributors.models import CompanyDistributor
from shelfway.memberships.models import (
    ActiveMembership,
    Membership,
    MembershipStatus,
    OrgType,
    Role,
)
from shelfway.retailers.models import DistributorRetailer


def select_visible_companies(membership: ActiveMembership) -> Select[Company]:
    if membership.org_type is OrgType.COMPANY:
        return select(Company).where(Company.id == membership.org_id)
    company_ids = select(CompanyDistributor.company_id)
    if membership.org_type is OrgType.DISTRIBUTOR:
        company_ids = company_ids.where(CompanyDistributor.distributor_id == membership.org_id)
    else:
        company_ids = company_ids.join(
            DistributorRetailer,
            DistributorRetailer.distributor_id == CompanyDistributor.distributor_id,
        ).where(DistributorRetailer.retailer_id == membership.org_id)
    return select(Company).where(Company.id.in_(company_ids))


def list_companies(
    session: Session, membership: ActiveMembership, query: PageQuery
) -> Page[CompanyRead]:
    statement = select_visible_companies(membership)
    companies, next_cursor = fetch_named_page(session, statement, Company, query)
    return Page(items=list(map(CompanyRead.model_validate, companies)), next_cursor=next_cursor)


def create_company(session: Session, user_id: UUID, body: CompanyCreate) -> CompanyCreated:
    """Create the company, its root area and an admin membership for `user_id`."""
    company = Company(**body.model_dump())
    session.add(company)
    session.flush()
    admin = Membership(
        user_id=user_id, org_id=company.id, role=Role.ADMIN, status=MembershipStatus.ACTIVE
    )
    session.add_all([admin, Area(company_id=company.id, name=ROOT_AREA_NAME)])
    session.flush()
    return CompanyCreated(**dict(CompanyRead.model_validate(company)), membership_id=admin.id)

from collections.abc import Sequence

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.areas.service import get_area
from shelfway.areas.tree import select_subtree_ids
from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.core.pagination import Page, fetch_named_page
from shelfway.core.queries import group_rows
from shelfway.distributors.models import Distributor
from shelfway.distributors.service import get_distributor, select_visible_distributors
from shelfway.memberships.models import ActiveMembership, OrgType
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.retailers.schemas import RetailerQuery, RetailerRead
from shelfway.retailers.scope import select_visible_retailers


def list_retailers(
    session: Session, membership: ActiveMembership, query: RetailerQuery
) -> Page[RetailerRead]:
    statement = filter_retailers(session, membership, query)
    search_filter = or_(
        Retailer.name_key.contains(query.search.casefold(), autoescape=True),
        Retailer.owner_name.icontains(query.search, autoescape=True),
        Retailer.phone.contains(query.search.replace(" ", ""), autoescape=True),
    )
    retailers, next_cursor = fetch_named_page(session, statement, Retailer, query, search_filter)
    return Page(items=read_retailers(session, membership, retailers), next_cursor=next_cursor)


def filter_retailers(
    session: Session, membership: ActiveMembership, query: RetailerQuery
) -> Select[Retailer]:
    statement = select_visible_retailers(membership)
    if query.distributor_id is not None:
        get_distributor(session, membership, query.distributor_id, field="distributorId")
        linked_ids = select(DistributorRetailer.retailer_id).filter_by(
            distributor_id=query.distributor_id
        )
        statement = statement.where(Retailer.id.in_(linked_ids.correlate(None)))
    if query.area_id is not None:
        area = get_area(session, membership, query.area_id, field="areaId")
        statement = statement.where(CompanyRetailer.area_id.in_(select_subtree_ids([area.id])))
    if query.active is not None and membership.org_type is OrgType.COMPANY:
        statement = statement.where(CompanyRetailer.active == query.active)
    if query.active is not None and membership.org_type is OrgType.DISTRIBUTOR:
        statement = statement.where(DistributorRetailer.active == query.active)
    return statement


def read_retailer(
    session: Session, membership: ActiveMembership, retailer: Retailer
) -> RetailerRead:
    return read_retailers(session, membership, [retailer])[0]


def read_retailers(
    session: Session, membership: ActiveMembership, retailers: Sequence[Retailer]
) -> list[RetailerRead]:
    """Describe each shop through the links that `membership` may see."""
    retailer_ids = [retailer.id for retailer in retailers]
    company_ids = select_visible_companies(membership).with_only_columns(Company.id)
    distributor_ids = select_visible_distributors(membership).with_only_columns(Distributor.id)
    company_links = group_rows(
        session,
        select(CompanyRetailer.retailer_id, CompanyRetailer).where(
            CompanyRetailer.retailer_id.in_(retailer_ids),
            CompanyRetailer.company_id.in_(company_ids),
        ),
    )
    distributor_links = group_rows(
        session,
        select(DistributorRetailer.retailer_id, DistributorRetailer).where(
            DistributorRetailer.retailer_id.in_(retailer_ids),
            DistributorRetailer.distributor_id.in_(distributor_ids),
        ),
    )
    area_ids = {link.area_id for links in company_links.values() for link in links}
    area_names = dict(
        session.execute(select(Area.id, Area.name).where(Area.id.in_(area_ids))).all()
    )

    def build_retailer_read(retailer: Retailer) -> RetailerRead:
        result = RetailerRead(
            id=retailer.id,
            name=retailer.name,
            owner_name=retailer.owner_name,
            phone=retailer.phone,
            category=retailer.category,
            lat=retailer.lat,
            lng=retailer.lng,
            company_ids=[link.company_id for link in company_links[retailer.id]],
            distributor_ids=[link.distributor_id for link in distributor_links[retailer.id]],
            active=True,
        )
        if retailer.created_by_org_id in (*result.company_ids, *result.distributor_ids):
            result.created_by = retailer.created_by
        if membership.org_type is OrgType.COMPANY:
            [link] = company_links[retailer.id]
            result.area_id, result.area_name = link.area_id, area_names[link.area_id]
            result.category, result.active = link.category, link.active
        elif membership.org_type is OrgType.DISTRIBUTOR:
            result.active = distributor_links[retailer.id][0].active
        return result

    return [build_retailer_read(retailer) for retailer in retailers]

from collections.abc import Sequence

from sqlalchemy import GenerativeSelect, Select, select, union_all
from sqlalchemy.orm import Session, aliased

from shelfway.areas.models import Area
from shelfway.areas.service import get_area
from shelfway.areas.tree import select_subtree_ids
from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.core.pagination import Page, fetch_page
from shelfway.core.queries import exclude_from_index_choice, group_rows, narrow_to_candidates
from shelfway.distributors.models import Distributor
from shelfway.distributors.service import get_distributor, select_visible_distributors
from shelfway.memberships.models import ActiveMembership, OrgType, Role
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.retailers.schemas import RetailerQuery, RetailerRead
from shelfway.retailers.scope import build_territory_filters, select_visible_retailers
from shelfway.retailers.search import filter_by_search


def list_retailers(
    session: Session, membership: ActiveMembership, query: RetailerQuery
) -> Page[RetailerRead]:
    statement = filter_retailers(session, membership, query)
    rows, next_cursor = fetch_page(session, statement, query, [Retailer.name_key, Retailer.id])
    items = read_retailers(session, membership, [row[0] for row in rows])
    return Page(items=items, next_cursor=next_cursor)


def filter_retailers(
    session: Session, membership: ActiveMembership, query: RetailerQuery
) -> Select[Retailer]:
    statement = select_visible_retailers(membership)
    link_ids = select(CompanyRetailer.retailer_id)
    candidate_sets: list[GenerativeSelect] = []
    if membership.role is Role.SALES:
        candidate_sets.append(union_all(*map(link_ids.where, build_territory_filters(membership))))
    if query.distributor_id is not None:
        get_distributor(session, membership, query.distributor_id, field="distributorId")
        link = aliased(DistributorRetailer)
        supplied_ids = select(link.retailer_id).filter_by(distributor_id=query.distributor_id)
        statement = statement.where(supplied_ids.filter_by(retailer_id=Retailer.id).exists())
        candidate_sets.append(supplied_ids)
    if query.area_id is not None:
        area = get_area(session, membership, query.area_id, field="areaId")
        is_in_area = CompanyRetailer.area_id.in_(select_subtree_ids([area.id]))
        statement = statement.where(is_in_area)
        candidate_sets.append(link_ids.where(is_in_area))
    if query.active is not None and membership.org_type is OrgType.COMPANY:
        statement = statement.where(CompanyRetailer.active == query.active)
        candidate_sets.append(link_ids.filter_by(company_id=membership.org_id, active=query.active))
    if query.active is not None and membership.org_type is OrgType.DISTRIBUTOR:
        statement = statement.where(DistributorRetailer.active == query.active)

    for candidate_ids in candidate_sets:
        statement = narrow_to_candidates(session, statement, Retailer, candidate_ids)
    if not query.search:
        return statement
    is_admin = membership.role is Role.ADMIN
    return filter_by_search(session, statement, query.search, is_company_wide=is_admin)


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
            exclude_from_index_choice(DistributorRetailer.distributor_id.in_(distributor_ids)),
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

from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from shelfway.areas.service import resolve_area_id
from shelfway.areas.tree import map_root_area_ids
from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.core.errors import ForbiddenError
from shelfway.core.queries import assign_attributes, check_ids_visible, get_changed_values
from shelfway.distributors.models import CompanyDistributor, Distributor
from shelfway.distributors.service import select_visible_distributors
from shelfway.memberships.models import ActiveMembership, OrgType, Role
from shelfway.retailers.errors import SharedLinkError, SharedRetailerError
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.retailers.schemas import RetailerCreate, RetailerUpdate
from shelfway.retailers.scope import get_retailer, is_sole_supplier

PIN_FIELDS = {"lat", "lng"}
CONTACT_FIELDS = {"name", "owner_name", "phone"}
EDITABLE_FIELDS_BY_ROLE = {
    Role.ADMIN: set(RetailerUpdate.model_fields),
    Role.DISTRIBUTOR: CONTACT_FIELDS | PIN_FIELDS | {"category", "active"},
    Role.RETAILER: CONTACT_FIELDS | PIN_FIELDS | {"category"},
    Role.SALES: PIN_FIELDS,
}


def create_retailer(
    session: Session, membership: ActiveMembership, body: RetailerCreate
) -> Retailer:
    retailer = Retailer(
        **body.model_dump(include=CONTACT_FIELDS | PIN_FIELDS | {"category", "client_id"}),
        created_by=membership.user_id,
        created_by_org_id=membership.org_id,
        membership_id=membership.id,
    )
    session.add(retailer)
    session.flush()
    distributor_ids = body.distributor_ids or []
    if membership.org_type is OrgType.COMPANY:
        area_id = resolve_area_id(session, membership, body.area_id, field="areaId")
        link_to_company(session, retailer, membership.org_id, area_id)
    else:
        distributor_ids = [membership.org_id, *distributor_ids]
        company_ids = resolve_company_ids(session, membership, body.company_ids)
        for company_id, area_id in map_root_area_ids(session, company_ids).items():
            link_to_company(session, retailer, company_id, area_id)
    replace_distributor_links(session, membership, retailer.id, set(distributor_ids))
    return retailer


def resolve_company_ids(
    session: Session, membership: ActiveMembership, company_ids: list[UUID] | None
) -> list[UUID]:
    companies = select_visible_companies(membership)
    if company_ids is None:
        own_company_ids = list(session.scalars(companies.with_only_columns(Company.id)))
        return own_company_ids if len(own_company_ids) == 1 else []
    check_ids_visible(session, companies, Company, company_ids, field="companyIds")
    return company_ids


def link_to_company(session: Session, retailer: Retailer, company_id: UUID, area_id: UUID) -> None:
    session.add(
        CompanyRetailer(
            company_id=company_id,
            retailer_id=retailer.id,
            area_id=area_id,
            category=retailer.category,
        )
    )


def replace_distributor_links(
    session: Session, membership: ActiveMembership, retailer_id: UUID, distributor_ids: set[UUID]
) -> None:
    """Replace the links to the distributors that `membership` may see, and keep the others."""
    distributors = select_visible_distributors(membership)
    check_ids_visible(session, distributors, Distributor, distributor_ids, field="distributorIds")
    links = session.scalars(
        select(DistributorRetailer).where(
            DistributorRetailer.retailer_id == retailer_id,
            DistributorRetailer.distributor_id.in_(distributors.with_only_columns(Distributor.id)),
        )
    ).all()
    removed_links = [link for link in links if link.distributor_id not in distributor_ids]
    if removed_links and is_any_used_by_another_company(session, membership, removed_links):
        raise SharedLinkError()
    for link in removed_links:
        session.delete(link)
    session.add_all(
        DistributorRetailer(distributor_id=distributor_id, retailer_id=retailer_id)
        for distributor_id in distributor_ids - {link.distributor_id for link in links}
    )


def is_any_used_by_another_company(
    session: Session, membership: ActiveMembership, links: list[DistributorRetailer]
) -> bool:
    """Return whether deleting one shop's `links` would block its orders of another company."""
    other_company_ids = (
        select(CompanyRetailer.company_id)
        .join(CompanyDistributor, CompanyDistributor.company_id == CompanyRetailer.company_id)
        .where(
            CompanyRetailer.retailer_id == links[0].retailer_id,
            CompanyRetailer.company_id != membership.org_id,
            CompanyDistributor.distributor_id.in_([link.distributor_id for link in links]),
        )
    )
    return session.scalar(other_company_ids) is not None


def update_retailer(
    session: Session, membership: ActiveMembership, retailer_id: UUID, body: RetailerUpdate
) -> Retailer:
    retailer = get_retailer(session, membership, retailer_id)
    if not body.model_fields_set <= EDITABLE_FIELDS_BY_ROLE[membership.role]:
        raise ForbiddenError()

    details = get_changed_values(retailer, body, required=CONTACT_FIELDS, nullable=PIN_FIELDS)
    if details:
        is_shared = not is_sole_supplier(session, membership, retailer_id)
        check_can_edit_details(membership, retailer, details, is_shared=is_shared)
        assign_attributes(retailer, details)

    if membership.org_type is OrgType.COMPANY:
        update_company_link(session, membership, retailer_id, body)
        return retailer
    if body.category is not None:
        retailer.category = body.category
    if body.active is not None:
        session.get_one(DistributorRetailer, (membership.org_id, retailer_id)).active = body.active
    return retailer


def check_can_edit_details(
    membership: ActiveMembership,
    retailer: Retailer | Row[*tuple[Any, ...]],
    details: dict[str, Any],
    *,
    is_shared: bool,
) -> None:
    if membership.org_type is not OrgType.COMPANY:
        return
    if details.keys() <= PIN_FIELDS and retailer.lat is None:
        return
    # A rep who could move a pin could make any check-in compliant.
    if membership.role is Role.SALES:
        raise ForbiddenError()
    if is_shared and retailer.created_by_org_id != membership.org_id:
        raise SharedRetailerError()


def update_company_link(
    session: Session, membership: ActiveMembership, retailer_id: UUID, body: RetailerUpdate
) -> None:
    link = session.get_one(CompanyRetailer, (membership.org_id, retailer_id))
    assign_attributes(link, body.model_dump(include={"category", "active"}, exclude_none=True))
    if "area_id" in body.model_fields_set:
        link.area_id = resolve_area_id(session, membership, body.area_id, field="areaId")
    if body.distributor_ids is not None:
        replace_distributor_links(session, membership, retailer_id, set(body.distributor_ids))

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, bindparam, delete, func, select
from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.areas.schemas import AreaReference
from shelfway.areas.service import resolve_area_ids, select_visible_areas
from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.core.errors import ForbiddenError, NotFoundError
from shelfway.core.pagination import Page, fetch_named_page
from shelfway.core.queries import (
    AnySelect,
    assign_attributes,
    get_changed_values,
    get_one,
    group_rows,
)
from shelfway.distributors.errors import SharedDistributorError
from shelfway.distributors.models import CompanyDistributor, Distributor, DistributorArea
from shelfway.distributors.schemas import (
    DistributorCreate,
    DistributorQuery,
    DistributorRead,
    DistributorUpdate,
)
from shelfway.memberships.models import ActiveMembership, OrgType, Role
from shelfway.memberships.statements import ScopedStatement
from shelfway.retailers.models import DistributorRetailer
from shelfway.retailers.scope import get_retailer


def select_visible_distributors(membership: ActiveMembership) -> Select[Distributor]:
    statement = select(Distributor)
    match membership.org_type:
        case OrgType.COMPANY:
            return statement.join(CompanyDistributor).where(
                CompanyDistributor.company_id == membership.org_id
            )
        case OrgType.RETAILER:
            return statement.join(DistributorRetailer).where(
                DistributorRetailer.retailer_id == membership.org_id, DistributorRetailer.active
            )
        case OrgType.DISTRIBUTOR:
            return statement.where(Distributor.id == membership.org_id)


def get_distributor(
    session: Session,
    membership: ActiveMembership,
    distributor_id: UUID,
    *,
    field: str | None = None,
) -> Distributor:
    statement = select_visible_distributors(membership).where(Distributor.id == distributor_id)
    return get_one(session, statement, field=field)


@ScopedStatement
def select_distributor_id(membership: ActiveMembership) -> AnySelect:
    statement = select_visible_distributors(membership).with_only_columns(Distributor.id)
    return statement.where(Distributor.id == bindparam("distributor_id"))


def check_distributor_visible(
    session: Session, membership: ActiveMembership, distributor_id: UUID
) -> None:
    if not select_distributor_id.execute(
        session, membership, distributor_id=distributor_id
    ).first():
        raise NotFoundError(field="distributorId")


def count_companies(session: Session, distributor_id: UUID) -> int:
    statement = select(func.count()).where(CompanyDistributor.distributor_id == distributor_id)
    return session.scalars(statement).one()


def read_distributors(
    session: Session, membership: ActiveMembership, distributors: Sequence[Distributor]
) -> list[DistributorRead]:
    """Describe each distributor through the links that `membership` may see."""
    distributor_ids = [distributor.id for distributor in distributors]
    company_ids = select_visible_companies(membership).with_only_columns(Company.id)
    links = group_rows(
        session,
        select(CompanyDistributor.distributor_id, CompanyDistributor).where(
            CompanyDistributor.distributor_id.in_(distributor_ids),
            CompanyDistributor.company_id.in_(company_ids),
        ),
    )
    areas = group_rows(
        session,
        select(DistributorArea.distributor_id, Area)
        .join(Area)
        .where(
            DistributorArea.distributor_id.in_(distributor_ids),
            Area.company_id == membership.org_id,
        )
        .order_by(Area.name_key),
    )
    return [
        DistributorRead(
            id=distributor.id,
            name=distributor.name,
            phone=distributor.phone,
            company_ids=[link.company_id for link in links[distributor.id]],
            area_ids=[area.id for area in areas[distributor.id]],
            areas=list(map(AreaReference.model_validate, areas[distributor.id])),
            active=any(link.active for link in links[distributor.id]),
        )
        for distributor in distributors
    ]


def read_distributor(
    session: Session, membership: ActiveMembership, distributor: Distributor
) -> DistributorRead:
    return read_distributors(session, membership, [distributor])[0]


def list_distributors(
    session: Session, membership: ActiveMembership, query: DistributorQuery
) -> Page[DistributorRead]:
    statement = select_visible_distributors(membership)
    if query.retailer_id is not None:
        get_retailer(session, membership, query.retailer_id, field="retailerId")
        linked_ids = select(DistributorRetailer.distributor_id).filter_by(
            retailer_id=query.retailer_id
        )
        statement = statement.where(Distributor.id.in_(linked_ids.correlate(None)))
    distributors, next_cursor = fetch_named_page(session, statement, Distributor, query)
    return Page(items=read_distributors(session, membership, distributors), next_cursor=next_cursor)


def create_distributor(
    session: Session, membership: ActiveMembership, body: DistributorCreate
) -> Distributor:
    distributor = Distributor(name=body.name, phone=body.phone)
    session.add(distributor)
    session.flush()
    session.add(CompanyDistributor(company_id=membership.org_id, distributor_id=distributor.id))
    replace_areas(session, membership, distributor.id, body.area_ids or [])
    return distributor


def update_distributor(
    session: Session, membership: ActiveMembership, distributor_id: UUID, body: DistributorUpdate
) -> Distributor:
    distributor = get_distributor(session, membership, distributor_id)
    is_admin = membership.role is Role.ADMIN
    if not is_admin and (body.active is not None or body.area_ids is not None):
        raise ForbiddenError()

    details = get_changed_values(distributor, body, required={"name"}, nullable={"phone"})
    if details and is_admin and count_companies(session, distributor_id) > 1:
        raise SharedDistributorError()
    assign_attributes(distributor, details)

    if body.active is not None:
        link = session.get_one(CompanyDistributor, (membership.org_id, distributor_id))
        link.active = body.active
    if body.area_ids is not None:
        replace_areas(session, membership, distributor_id, body.area_ids)
    return distributor


def replace_areas(
    session: Session, membership: ActiveMembership, distributor_id: UUID, area_ids: list[UUID]
) -> None:
    own_area_ids = select_visible_areas(membership).with_only_columns(Area.id)
    session.execute(
        delete(DistributorArea).where(
            DistributorArea.distributor_id == distributor_id,
            DistributorArea.area_id.in_(own_area_ids),
        )
    )
    session.add_all(
        DistributorArea(distributor_id=distributor_id, area_id=area_id)
        for area_id in resolve_area_ids(session, membership, area_ids)
    )

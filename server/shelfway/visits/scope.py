from typing import TypeVar

from sqlalchemy import Select, false, select

from shelfway.memberships.models import ActiveMembership, Role
from shelfway.visits.models import SalesRecord, Visit

SalesRecordType = TypeVar("SalesRecordType", bound=SalesRecord)


def select_visible_sales_records(
    membership: ActiveMembership, model: type[SalesRecordType]
) -> Select[SalesRecordType]:
    match membership.role:
        case Role.ADMIN:
            return select(model).where(model.company_id == membership.org_id)
        case Role.SALES:
            return select(model).where(model.membership_id == membership.id)
    return select(model).where(false())


def select_visible_visits(membership: ActiveMembership) -> Select[Visit]:
    return select_visible_sales_records(membership, Visit)

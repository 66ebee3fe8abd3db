from itertools import product

from sqlalchemy.orm import Session

from shelfway.auth.authentication import Caller
from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.distributors.models import Distributor
from shelfway.distributors.service import select_visible_distributors
from shelfway.events import topics
from shelfway.memberships.models import ActiveMembership, Role

CATALOG_ROLES = {Role.ADMIN, Role.DISTRIBUTOR, Role.RETAILER, Role.SALES}


def list_caller_topics(session: Session, caller: Caller) -> set[str]:
    user_topics = {topics.get_user_topic(caller.user_id)}
    membership = caller.membership
    if membership is None:
        return user_topics
    return user_topics | {
        topics.get_membership_topic(membership.id),
        topics.get_role_topic(membership.org_id, membership.role),
        topics.get_role_topic(membership.org_id, membership.role, membership.user_id),
        *list_catalog_topics(session, membership),
    }


def list_catalog_topics(session: Session, membership: ActiveMembership) -> list[str]:
    if membership.role not in CATALOG_ROLES:
        return []
    company_ids = select_visible_companies(membership).with_only_columns(Company.id)
    distributor_ids = select_visible_distributors(membership).with_only_columns(Distributor.id)
    pairs = product(session.scalars(company_ids), [None, *session.scalars(distributor_ids)])
    return [topics.get_catalog_topic(*pair) for pair in pairs]

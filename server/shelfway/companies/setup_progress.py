from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from shelfway.catalog.products import select_visible_products
from shelfway.companies.schemas import SetupProgress
from shelfway.distributors.service import select_visible_distributors
from shelfway.memberships.models import ActiveMembership, Membership
from shelfway.retailers.scope import select_visible_retailers


def read_setup_progress(session: Session, membership: ActiveMembership) -> SetupProgress:
    """Report which of the records that a first order needs the caller's company has."""
    statement = select(
        select_visible_products(membership).exists().label("has_product"),
        select_visible_distributors(membership).exists().label("has_distributor"),
        select_visible_retailers(membership).exists().label("has_retailer"),
        exists().where(Membership.invited_by_org_id == membership.org_id).label("has_invite"),
    )
    return SetupProgress.model_validate(session.execute(statement).one())

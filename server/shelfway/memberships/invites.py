from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from shelfway.auth.models import User
from shelfway.core.errors import ForbiddenError, NotFoundError
from shelfway.core.rate_limits import RateLimit
from shelfway.distributors import service as distributors
from shelfway.memberships import errors
from shelfway.memberships.models import (
    ORG_TYPE_BY_ROLE,
    ActiveMembership,
    Membership,
    MembershipStatus,
    OrgType,
    Role,
)
from shelfway.memberships.service import read_membership
from shelfway.messaging.outbox import enqueue_message
from shelfway.notifications.sending import notify_of_invite
from shelfway.retailers import scope as retailers

INVITES_PER_ORG = RateLimit("invite_org", 500, timedelta(hours=1))
ROLE_TITLES = {
    Role.ADMIN: "company admin",
    Role.SALES: "sales executive",
    Role.SCOUT: "retail scout",
    Role.DISTRIBUTOR: "distributor",
    Role.DELIVERY: "delivery executive",
    Role.RETAILER: "retailer",
}


def create_invite(
    session: Session, inviter: ActiveMembership, *, identifier: str, role: Role, org_id: UUID
) -> Membership:
    check_can_invite(session, inviter, ORG_TYPE_BY_ROLE[role], org_id)
    duplicate = (
        select(Membership.id)
        .outerjoin(User)
        .where(
            Membership.org_id == org_id,
            Membership.role == role,
            or_(
                Membership.invited_identifier == identifier,
                User.email == identifier,
                User.phone == identifier,
            ),
        )
    )
    if session.scalar(duplicate):
        raise errors.AlreadyMemberError()
    invite = Membership(
        org_id=org_id,
        role=role,
        status=MembershipStatus.INVITED,
        invited_identifier=identifier,
        invited_by_org_id=inviter.org_id,
    )
    session.add(invite)
    session.flush()
    enqueue_invite_message(session, inviter, invite.id, identifier)
    notify_of_invite(session, invite.id, identifier)
    return invite


def enqueue_invite_message(
    session: Session, inviter: ActiveMembership, invite_id: UUID, identifier: str
) -> None:
    INVITES_PER_ORG.record_attempt(session, str(inviter.org_id))
    invite = read_membership(session, invite_id)
    enqueue_message(
        session,
        recipient=identifier,
        subject=f"Join {invite.org_name} on Shelfway",
        text=(
            f"You are invited to join {invite.org_name} on Shelfway as {ROLE_TITLES[invite.role]}. "
            f"Open the Shelfway app, sign in as {identifier} and accept the invite."
        ),
    )


def check_can_invite(
    session: Session, inviter: ActiveMembership, org_type: OrgType, org_id: UUID
) -> None:
    if org_type is inviter.org_type:
        if org_id != inviter.org_id:
            raise NotFoundError(field="orgId")
    elif org_type is OrgType.DISTRIBUTOR and inviter.role is Role.ADMIN:
        distributors.get_distributor(session, inviter, org_id, field="orgId")
        if distributors.count_companies(session, org_id) > 1:
            raise errors.SharedDistributorInviteError()
    elif org_type is OrgType.RETAILER:
        retailers.get_retailer(session, inviter, org_id, field="orgId")
        if has_active_member(session, org_id) or not retailers.is_sole_supplier(
            session, inviter, org_id
        ):
            raise errors.RetailerInviteError()
    else:
        raise ForbiddenError()


def has_active_member(session: Session, org_id: UUID) -> bool:
    is_active = Membership.status == MembershipStatus.ACTIVE
    return bool(session.scalar(select(exists().where(Membership.org_id == org_id, is_active))))

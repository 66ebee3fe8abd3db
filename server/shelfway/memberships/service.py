from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, select
from sqlalchemy.orm import Session

from shelfway.auth.models import User
from shelfway.companies.models import Company
from shelfway.core.pagination import Page, PageQuery, fetch_page
from shelfway.core.queries import get_one, match_any_by_index
from shelfway.distributors.models import Distributor
from shelfway.memberships.errors import InactiveMembershipError
from shelfway.memberships.models import Membership, MembershipStatus
from shelfway.memberships.schemas import MembershipRead
from shelfway.notifications.sending import withdraw_invite_notification
from shelfway.retailers.models import Retailer

ORG_NAME = func.coalesce(Company.name, Distributor.name, Retailer.name)


def select_memberships_with_org() -> Select[Membership, str, str, str]:
    return (
        select(Membership, ORG_NAME.label("org_name"), Company.currency, Company.time_zone)
        .outerjoin(Company, Company.id == Membership.org_id)
        .outerjoin(Distributor, Distributor.id == Membership.org_id)
        .outerjoin(Retailer, Retailer.id == Membership.org_id)
    )


def build_membership_read(row: Row[*tuple[Any, ...]]) -> MembershipRead:
    membership: Membership = row.Membership
    return MembershipRead(
        id=membership.id,
        user_id=membership.user_id,
        org_id=membership.org_id,
        org_type=membership.org_type,
        org_name=row.org_name,
        role=membership.role,
        status=membership.status,
        currency=row.currency,
        time_zone=row.time_zone,
    )


def read_membership(session: Session, membership_id: UUID) -> MembershipRead:
    statement = select_memberships_with_org().where(Membership.id == membership_id)
    return build_membership_read(session.execute(statement).one())


def build_ownership_filter(user: User) -> ColumnElement[bool]:
    """Match the user's active memberships and the invites to a contact that the user proved."""
    return match_any_by_index(
        Membership,
        and_(Membership.user_id == user.id, Membership.status == MembershipStatus.ACTIVE),
        and_(
            Membership.invited_identifier.in_(user.identifiers),
            Membership.status == MembershipStatus.INVITED,
        ),
    )


def list_memberships(session: Session, user_id: UUID, query: PageQuery) -> Page[MembershipRead]:
    user = session.get_one(User, user_id)
    statement = select_memberships_with_org().where(build_ownership_filter(user))
    if query.search:
        statement = statement.where(ORG_NAME.icontains(query.search, autoescape=True))
    rows, next_cursor = fetch_page(session, statement, query, [Membership.id])
    return Page(items=[build_membership_read(row) for row in rows], next_cursor=next_cursor)


def accept_invite(session: Session, user_id: UUID, membership_id: UUID) -> Membership:
    user = session.get_one(User, user_id)
    invite = get_one(
        session,
        select(Membership).where(Membership.id == membership_id, build_ownership_filter(user)),
    )
    # The user can already hold the role through their other contact.
    existing_membership = session.scalar(
        select(Membership).filter_by(org_id=invite.org_id, role=invite.role, user_id=user.id)
    )
    if existing_membership is None:
        invite.user_id = user.id
        invite.status = MembershipStatus.ACTIVE
        invite.invited_identifier = None
        withdraw_invite_notification(session, user.id, invite.id)
        return invite
    if existing_membership.status is not MembershipStatus.ACTIVE:
        raise InactiveMembershipError()
    if existing_membership is not invite:
        session.delete(invite)
    return existing_membership


def decline_invite(session: Session, user_id: UUID, membership_id: UUID) -> None:
    user = session.get_one(User, user_id)
    statement = select(Membership).filter_by(id=membership_id, status=MembershipStatus.INVITED)
    session.delete(get_one(session, statement.where(build_ownership_filter(user))))

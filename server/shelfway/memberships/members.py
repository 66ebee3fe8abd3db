"""Lists and manages the members and pending invites of an organization."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, or_, select
from sqlalchemy.orm import Session

from shelfway.auth.models import User
from shelfway.core.errors import DomainError, ForbiddenError, NotFoundError
from shelfway.core.pagination import fetch_page
from shelfway.core.queries import get_one
from shelfway.core.rate_limits import RateLimit
from shelfway.distributors.models import CompanyDistributor
from shelfway.distributors.service import select_visible_distributors
from shelfway.events.publishing import publish_access_change
from shelfway.memberships import errors, invites
from shelfway.memberships.models import (
    ActiveMembership,
    Membership,
    MembershipStatus,
    OrgType,
    Role,
)
from shelfway.memberships.schemas import MemberAction, MemberPage, MemberQuery, MemberRead
from shelfway.messaging.messenger import Messenger
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer
from shelfway.retailers.scope import select_visible_retailers

MANAGING_ROLES = (Role.ADMIN, Role.DISTRIBUTOR, Role.RETAILER)
RESENDS_PER_INVITE = RateLimit("invite_resend", 3, timedelta(hours=1))
IDENTIFIER = func.coalesce(Membership.invited_identifier, User.email, User.phone, "")
SORT_KEY = func.lower(func.coalesce(func.nullif(User.name, ""), IDENTIFIER), type_=User.name.type)


def select_visible_members(caller: ActiveMembership) -> Select[Membership]:
    conditions: list[ColumnElement[bool]] = [Membership.org_id == caller.org_id]
    if caller.role is Role.DISTRIBUTOR:
        retailer_ids = select(DistributorRetailer.retailer_id).filter_by(
            distributor_id=caller.org_id
        )
        conditions.append(Membership.org_id.in_(retailer_ids))
    elif caller.role is Role.ADMIN:
        retailer_ids = select(CompanyRetailer.retailer_id).filter_by(company_id=caller.org_id)
        conditions += [
            Membership.org_id.in_(select_exclusive_distributor_ids(caller.org_id)),
            and_(
                Membership.invited_by_org_id == caller.org_id, Membership.org_id.in_(retailer_ids)
            ),
        ]
    is_user_deleted = (
        exists()
        .where(User.id == Membership.user_id, User.email.is_(None), User.phone.is_(None))
        .correlate(Membership)
    )
    return select(Membership).where(or_(*conditions), ~is_user_deleted)


def select_exclusive_distributor_ids(company_id: UUID) -> Select[UUID]:
    """Select the distributors that serve `company_id` and no other company."""
    linked_ids = select(CompanyDistributor.distributor_id).filter_by(company_id=company_id)
    return (
        select(CompanyDistributor.distributor_id)
        .where(CompanyDistributor.distributor_id.in_(linked_ids))
        .group_by(CompanyDistributor.distributor_id)
        .having(func.count() == 1)
    )


def get_member(session: Session, caller: ActiveMembership, member_id: UUID) -> Membership:
    return get_one(session, select_visible_members(caller).where(Membership.id == member_id))


def get_visible_org_type(session: Session, caller: ActiveMembership, org_id: UUID) -> OrgType:
    if org_id == caller.org_id:
        return caller.org_type
    distributors = select_visible_distributors(caller).subquery()
    if session.scalar(select(distributors.c.id).filter_by(id=org_id)):
        return OrgType.DISTRIBUTOR
    retailers = select_visible_retailers(caller).subquery()
    if session.scalar(select(retailers.c.id).filter_by(id=org_id)):
        return OrgType.RETAILER
    raise NotFoundError(field="orgId")


def can_invite(session: Session, caller: ActiveMembership, org_type: OrgType, org_id: UUID) -> bool:
    try:
        invites.check_can_invite(session, caller, org_type, org_id)
    except DomainError:
        return False
    return True


def list_members(session: Session, caller: ActiveMembership, query: MemberQuery) -> MemberPage:
    org_id = query.org_id or caller.org_id
    org_type = get_visible_org_type(session, caller, org_id)
    statement = (
        select_visible_members(caller)
        .add_columns(User)
        .outerjoin(User, User.id == Membership.user_id)
        .where(Membership.org_id == org_id)
    )
    if query.role:
        statement = statement.where(Membership.role.in_(query.role))
    if query.status:
        statement = statement.where(Membership.status.in_(query.status))
    if query.search:
        columns = (User.name, User.email, User.phone, Membership.invited_identifier)
        statement = statement.where(
            or_(*(column.icontains(query.search, autoescape=True) for column in columns))
        )
    rows, next_cursor = fetch_page(session, statement, query, [SORT_KEY, Membership.id])
    return MemberPage(
        items=[build_member_read(caller, row.Membership, row.User) for row in rows],
        next_cursor=next_cursor,
        can_invite=can_invite(session, caller, org_type, org_id),
    )


def read_member(session: Session, caller: ActiveMembership, member: Membership) -> MemberRead:
    user = session.get(User, member.user_id) if member.user_id else None
    return build_member_read(caller, member, user)


def build_member_read(
    caller: ActiveMembership, member: Membership, user: User | None
) -> MemberRead:
    return MemberRead(
        id=member.id,
        user_id=member.user_id,
        org_id=member.org_id,
        role=member.role,
        status=member.status,
        name=user.name if user else "",
        identifier=(user.email or user.phone) if user else member.invited_identifier,
        created_at=member.created_at,
        allowed_actions=list_allowed_actions(caller, member),
    )


def list_allowed_actions(caller: ActiveMembership, member: Membership) -> list[MemberAction]:
    """An organization manages its own members; an outside inviter manages only its invites."""
    if member.status is MembershipStatus.INVITED:
        is_managed = caller.org_id in (member.org_id, member.invited_by_org_id)
        return [MemberAction.RESEND, MemberAction.REVOKE] if is_managed else []
    if member.org_id != caller.org_id:
        return []
    is_active = member.status is MembershipStatus.ACTIVE
    return [MemberAction.DISABLE if is_active else MemberAction.ENABLE]


def get_member_for_action(
    session: Session, caller: ActiveMembership, member_id: UUID, action: MemberAction
) -> Membership:
    member = get_member(session, caller, member_id)
    allowed_actions = list_allowed_actions(caller, member)
    if not allowed_actions:
        raise ForbiddenError()
    if action not in allowed_actions:
        raise errors.MemberStatusChangedError()
    return member


def resend_invite(
    session: Session, caller: ActiveMembership, member_id: UUID, messenger: Messenger
) -> Membership:
    invite = get_member_for_action(session, caller, member_id, MemberAction.RESEND)
    identifier = invite.invited_identifier or ""
    invites.check_can_invite(session, caller, invite.org_type, invite.org_id)
    messenger.check_reachable(identifier)
    RESENDS_PER_INVITE.record_attempt(session, str(invite.id))
    invites.enqueue_invite_message(session, caller, invite.id, identifier)
    return invite


def revoke_invite(session: Session, caller: ActiveMembership, member_id: UUID) -> None:
    session.delete(get_member_for_action(session, caller, member_id, MemberAction.REVOKE))


def disable_member(session: Session, caller: ActiveMembership, member_id: UUID) -> Membership:
    member = get_member_for_action(session, caller, member_id, MemberAction.DISABLE)
    if is_last_manager(session, member):
        raise errors.LastAdminError()
    member.status = MembershipStatus.DISABLED
    if member.user_id is not None:
        publish_access_change(session, member.user_id)
    return member


def enable_member(session: Session, caller: ActiveMembership, member_id: UUID) -> Membership:
    member = get_member_for_action(session, caller, member_id, MemberAction.ENABLE)
    member.status = MembershipStatus.ACTIVE
    return member


def is_last_manager(session: Session, member: Membership) -> bool:
    """Return whether `member` is the only active one who can manage its organization."""
    manager_ids = select(Membership.id).where(
        Membership.org_id == member.org_id,
        Membership.role.in_(MANAGING_ROLES),
        Membership.status == MembershipStatus.ACTIVE,
    )
    return session.scalars(manager_ids.limit(2)).all() == [member.id]

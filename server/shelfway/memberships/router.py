from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from shelfway.auth.dependencies import CallerDependency
from shelfway.auth.identifiers import normalize_identifier
from shelfway.core.dependencies import DatabaseDependency, SettingsDependency
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.memberships import invites, members, service
from shelfway.memberships.dependencies import require_roles
from shelfway.memberships.models import ActiveMembership
from shelfway.memberships.schemas import (
    InviteCreate,
    MemberPage,
    MemberQuery,
    MemberRead,
    MembershipRead,
)
from shelfway.messaging.messenger import MessengerDependency

router = APIRouter(tags=["memberships"])

InviterMembership = Annotated[ActiveMembership, Depends(require_roles(*members.MANAGING_ROLES))]


@router.get("/memberships")
def list_memberships(
    query: PageQueryDependency, caller: CallerDependency, database: DatabaseDependency
) -> Page[MembershipRead]:
    with database.begin_read() as session:
        return service.list_memberships(session, caller.user_id, query)


@router.post("/memberships/{membership_id}/accept")
def accept_invite(
    membership_id: UUID, caller: CallerDependency, database: DatabaseDependency
) -> MembershipRead:
    with database.begin_write() as session:
        membership = service.accept_invite(session, caller.user_id, membership_id)
        return service.read_membership(session, membership.id)


@router.post("/memberships/{membership_id}/decline", status_code=204)
def decline_invite(
    membership_id: UUID, caller: CallerDependency, database: DatabaseDependency
) -> None:
    with database.begin_write() as session:
        service.decline_invite(session, caller.user_id, membership_id)


@router.post("/invites", status_code=201)
def create_invite(
    body: InviteCreate,
    membership: InviterMembership,
    database: DatabaseDependency,
    settings: SettingsDependency,
    messenger: MessengerDependency,
) -> MembershipRead:
    identifier = normalize_identifier(body.identifier, settings.default_phone_region)
    messenger.check_reachable(identifier)
    with database.begin_write() as session:
        invite = invites.create_invite(
            session, membership, identifier=identifier, role=body.role, org_id=body.org_id
        )
        return service.read_membership(session, invite.id)


@router.post("/invites/{invite_id}/resend")
def resend_invite(
    invite_id: UUID,
    membership: InviterMembership,
    database: DatabaseDependency,
    messenger: MessengerDependency,
) -> MemberRead:
    with database.begin_write() as session:
        invite = members.resend_invite(session, membership, invite_id, messenger)
        return members.read_member(session, membership, invite)


@router.delete("/invites/{invite_id}", status_code=204)
def revoke_invite(
    invite_id: UUID, membership: InviterMembership, database: DatabaseDependency
) -> None:
    with database.begin_write() as session:
        members.revoke_invite(session, membership, invite_id)


@router.get("/members")
def list_members(
    query: Annotated[MemberQuery, Query()],
    membership: InviterMembership,
    database: DatabaseDependency,
) -> MemberPage:
    with database.begin_read() as session:
        return members.list_members(session, membership, query)


@router.post("/members/{member_id}/disable")
def disable_member(
    member_id: UUID, membership: InviterMembership, database: DatabaseDependency
) -> MemberRead:
    with database.begin_write() as session:
        member = members.disable_member(session, membership, member_id)
        return members.read_member(session, membership, member)


@router.post("/members/{member_id}/enable")
def enable_member(
    member_id: UUID, membership: InviterMembership, database: DatabaseDependency
) -> MemberRead:
    with database.begin_write() as session:
        member = members.enable_member(session, membership, member_id)
        return members.read_member(session, membership, member)

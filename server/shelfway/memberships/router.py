from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from shelfway.auth.dependencies import CallerDependency
from shelfway.auth.identifiers import normalize_identifier
from shelfway.core.dependencies import DatabaseDependency, SettingsDependency
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.memberships import invites, service
from shelfway.memberships.dependencies import require_roles
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.memberships.schemas import InviteCreate, MembershipRead
from shelfway.messaging.messenger import MessengerDependency

router = APIRouter(tags=["memberships"])

InviterMembership = Annotated[
    ActiveMembership, Depends(require_roles(Role.ADMIN, Role.DISTRIBUTOR, Role.RETAILER))
]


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

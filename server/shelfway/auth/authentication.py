"""Resolves a token and a membership id to the caller, in one query."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from shelfway.auth import service
from shelfway.auth.models import AuthSession
from shelfway.auth.tokens import decode_token
from shelfway.core.clock import get_current_time
from shelfway.core.database import Database
from shelfway.core.errors import UnauthenticatedError
from shelfway.core.settings import Settings
from shelfway.memberships.models import ActiveMembership, Membership, MembershipStatus

# Renewing at most once a day keeps reads free of writes.
RENEWAL_INTERVAL = timedelta(days=1)

SELECT_CALLER = (
    select(
        AuthSession.user_id,
        AuthSession.expires_at,
        Membership.id,
        Membership.org_id,
        Membership.role,
    )
    .select_from(AuthSession)
    .outerjoin(
        Membership,
        and_(
            Membership.id == bindparam("membership_id"),
            Membership.user_id == AuthSession.user_id,
            Membership.status == MembershipStatus.ACTIVE,
        ),
    )
    .where(AuthSession.id == bindparam("auth_session_id"))
)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    auth_session_id: UUID
    # None unless the requested membership is active and belongs to the user.
    membership: ActiveMembership | None


async def authenticate_caller(
    database: Database, settings: Settings, token: str, membership_id: UUID | None
) -> Caller:
    auth_session_id = decode_token(settings, token)
    parameters = {"auth_session_id": auth_session_id, "membership_id": membership_id}
    row = await database.look_up_row(SELECT_CALLER, parameters)
    now = get_current_time()
    if row is None or row.expires_at <= now:
        raise UnauthenticatedError()
    if row.expires_at < now + service.SESSION_LIFETIME - RENEWAL_INTERVAL:
        await database.run_write(
            lambda session: service.renew_auth_session(session, auth_session_id)
        )
    membership = row.id and ActiveMembership(row.id, row.user_id, row.org_id, row.role)
    return Caller(row.user_id, auth_session_id, membership)

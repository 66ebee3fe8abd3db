"""Changes to an account as a whole: a further contact, and deletion."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from shelfway.auth import errors
from shelfway.auth.identifiers import is_email
from shelfway.auth.models import AuthSession, OneTimeCode, User
from shelfway.auth.service import find_user
from shelfway.events.publishing import publish_access_change
from shelfway.memberships.members import is_last_manager
from shelfway.memberships.models import Membership, MembershipStatus, Role
from shelfway.memberships.service import read_membership
from shelfway.messaging.models import OutboxMessage
from shelfway.notifications.models import Notification
from shelfway.tracking.models import LocationPing

DELETED_USER_NAME = "Deleted user"


def add_contact(session: Session, user: User, identifier: str) -> None:
    """Give `user` an email address or phone number that a code has just proved."""
    attribute = "email" if is_email(identifier) else "phone"
    if getattr(user, attribute) is not None:
        raise errors.ContactAlreadySetError()
    if find_user(session, identifier) is not None:
        raise errors.ContactInUseError()
    setattr(user, attribute, identifier)


def delete_account(session: Session, user_id: UUID) -> None:
    """Erase the user's personal data. Orders, visits and deliveries keep the anonymous user."""
    user = session.get_one(User, user_id)
    memberships = session.scalars(select(Membership).filter_by(user_id=user_id)).all()
    for membership in memberships:
        if membership.role is Role.ADMIN and is_last_manager(session, membership):
            raise errors.SoleAdminDeletionError(
                name=read_membership(session, membership.id).org_name
            )
        membership.status = MembershipStatus.DISABLED

    membership_ids = [membership.id for membership in memberships]
    for statement in (
        delete(AuthSession).where(AuthSession.user_id == user_id),
        delete(Notification).where(Notification.user_id == user_id),
        delete(LocationPing).where(LocationPing.membership_id.in_(membership_ids)),
        delete(Membership).where(Membership.invited_identifier.in_(user.identifiers)),
        delete(OneTimeCode).where(OneTimeCode.identifier.in_(user.identifiers)),
        delete(OutboxMessage).where(OutboxMessage.recipient.in_(user.identifiers)),
    ):
        session.execute(statement)
    user.name = DELETED_USER_NAME
    user.email = user.phone = user.password_hash = None
    user.biometric_enabled = False
    publish_access_change(session, user_id)

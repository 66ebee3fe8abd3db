from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from shelfway.auth.identifiers import is_email
from shelfway.auth.models import AuthSession, OneTimeCode, User
from shelfway.core.clock import get_current_time
from shelfway.core.rate_limits import RateLimit, RateLimitCounter
from shelfway.events.publishing import publish_access_change

SESSION_LIFETIME = timedelta(days=30)
PASSWORD_RESET_WINDOW = timedelta(minutes=10)
FAILURES_PER_IDENTIFIER = RateLimit("sign_in_identifier", 10)
FAILURES_PER_ADDRESS = RateLimit("sign_in_address", 300)


def find_user(session: Session, identifier: str) -> User | None:
    column = User.email if is_email(identifier) else User.phone
    return session.scalar(select(User).where(column == identifier))


def get_or_create_user(session: Session, identifier: str) -> User:
    user = find_user(session, identifier)
    if user is None:
        user = User(email=identifier) if is_email(identifier) else User(phone=identifier)
        session.add(user)
        session.flush()
    return user


def record_sign_in_attempt(session: Session, *, identifier: str, address: str) -> None:
    """Count the attempt before verifying it, so that parallel guesses cannot pass the limit."""
    FAILURES_PER_IDENTIFIER.record_attempt(session, identifier)
    FAILURES_PER_ADDRESS.record_attempt(session, address)


def refund_sign_in_attempt(session: Session, *, identifier: str, address: str) -> None:
    FAILURES_PER_IDENTIFIER.refund_attempt(session, identifier)
    FAILURES_PER_ADDRESS.refund_attempt(session, address)


def create_auth_session(session: Session, user_id: UUID, *, used_code: bool) -> AuthSession:
    now = get_current_time()
    auth_session = AuthSession(
        user_id=user_id,
        expires_at=now + SESSION_LIFETIME,
        password_reset_expires_at=now + PASSWORD_RESET_WINDOW if used_code else None,
    )
    session.add(auth_session)
    session.flush()
    return auth_session


def renew_auth_session(session: Session, auth_session_id: UUID) -> None:
    session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
    )


def revoke_auth_session(session: Session, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def can_reset_password(session: Session, auth_session_id: UUID) -> bool:
    expires_at = session.scalar(
        select(AuthSession.password_reset_expires_at).where(AuthSession.id == auth_session_id)
    )
    return expires_at is not None and get_current_time() < expires_at


def set_password(session: Session, user: User, password_hash: str, auth_session_id: UUID) -> None:
    """Store the hash and revoke every session of `user` except `auth_session_id`."""
    user.password_hash = password_hash
    session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id != auth_session_id)
    )
    session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(password_reset_expires_at=None)
    )
    publish_access_change(session, user.id)


def delete_expired_credentials(session: Session) -> None:
    for model in (AuthSession, OneTimeCode, RateLimitCounter):
        session.execute(delete(model).where(model.expires_at <= get_current_time()))

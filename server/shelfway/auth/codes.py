import hmac
import secrets
from datetime import timedelta

from sqlalchemy.orm import Session

from shelfway.auth.models import OneTimeCode
from shelfway.core.clock import get_current_time
from shelfway.core.rate_limits import RateLimit
from shelfway.core.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPT_COUNT = 5
REQUESTS_PER_IDENTIFIER = RateLimit("code_identifier", 5)
# Mobile carriers put many phones behind one address.
REQUESTS_PER_ADDRESS = RateLimit("code_address", 300)


def issue_code(session: Session, settings: Settings, *, identifier: str, address: str) -> str:
    """Return a new code, which replaces any earlier one for `identifier`."""
    REQUESTS_PER_IDENTIFIER.record_attempt(session, identifier)
    REQUESTS_PER_ADDRESS.record_attempt(session, address)
    code = f"{secrets.randbelow(1_000_000):06d}"
    session.merge(
        OneTimeCode(
            identifier=identifier,
            code_hash=hash_code(settings, identifier, code),
            expires_at=get_current_time() + CODE_LIFETIME,
            failed_attempt_count=0,
        )
    )
    return code


def consume_code(session: Session, settings: Settings, *, identifier: str, code: str) -> bool:
    """Return whether `code` is valid. The caller commits on False too, to count the attempt."""
    stored_code = session.get(OneTimeCode, identifier)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        return False
    is_valid = hmac.compare_digest(stored_code.code_hash, hash_code(settings, identifier, code))
    stored_code.failed_attempt_count += 1
    if is_valid or stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        session.delete(stored_code)
    return is_valid


def hash_code(settings: Settings, identifier: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by enumeration.
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"{identifier}:{code}".encode(), "sha256").hexdigest()

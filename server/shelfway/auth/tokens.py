from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from jose import JWTError, jwt

from shelfway.core.clock import get_current_time
from shelfway.core.errors import UnauthenticatedError
from shelfway.core.settings import Settings

ALGORITHM = "HS256"
AUDIENCE = "shelfway"
# An upper bound only: the session row holds the 30-day expiry that use renews.
TOKEN_LIFETIME = timedelta(days=730)


def encode_token(settings: Settings, auth_session_id: UUID) -> str:
    claims = {
        "sub": str(auth_session_id),
        "aud": AUDIENCE,
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str) -> UUID:
    """Return the session id in a valid token, or raise UnauthenticatedError."""
    auth_session_id, expiry_timestamp = verify_token(settings.jwt_secret.get_secret_value(), token)
    if expiry_timestamp < get_current_time().timestamp():
        raise UnauthenticatedError()
    return auth_session_id


@lru_cache(maxsize=1024)
def verify_token(secret: str, token: str) -> tuple[UUID, int]:
    """Return the session id and the expiry. Only valid tokens are cached, as others raise."""
    try:
        claims = jwt.decode(
            token,
            secret,
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require_exp": True, "require_sub": True, "require_aud": True},
        )
        return UUID(claims["sub"]), claims["exp"]
    except (JWTError, ValueError):
        raise UnauthenticatedError() from None

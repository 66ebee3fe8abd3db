from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shelfway.auth.authentication import Caller, authenticate_caller
from shelfway.core.errors import UnauthenticatedError

bearer_scheme = HTTPBearer(auto_error=False)


async def get_caller(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    request: Request,
    x_membership_id: Annotated[UUID | None, Header()] = None,
) -> Caller:
    if credentials is None:
        raise UnauthenticatedError()
    # Read directly, because every request pays for each further dependency.
    state = request.app.state
    caller = await authenticate_caller(
        state.database, state.settings, credentials.credentials, x_membership_id
    )
    await state.request_quota.record_request(caller.user_id)
    return caller


CallerDependency = Annotated[Caller, Depends(get_caller)]

"""Limits request bodies. FastAPI reads a whole body before it authenticates the caller.

FastAPI's own `max_body_size` is not used, because it replies in plain text.
"""

from fastapi import HTTPException, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shelfway.auth.tokens import decode_token
from shelfway.core.errors import UnauthenticatedError
from shelfway.imports.sheets import MAX_IMPORT_BYTES
from shelfway.photos.files import MAX_PHOTO_BYTES

MAX_BODY_BYTES = 1024 * 1024
# By the first path segment. An upload may have MAX_BODY_BYTES of form data beside its file.
MAX_FILE_BYTES = {"imports": MAX_IMPORT_BYTES, "photos": MAX_PHOTO_BYTES}


class BodyLimitMiddleware:
    """Raises HTTPException, the only error that FastAPI passes on while it parses a body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            previous_byte_count = byte_count
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                max_file_bytes = MAX_FILE_BYTES.get(scope["path"].split("/")[1], 0)
                if byte_count > MAX_BODY_BYTES + max_file_bytes:
                    raise HTTPException(413)
                if previous_byte_count <= MAX_BODY_BYTES:
                    check_token_signature(Request(scope))
            return message

        await self._app(scope, receive_within_limit, send)


def check_token_signature(request: Request) -> None:
    _scheme, _space, token = request.headers.get("Authorization", "").partition(" ")
    try:
        decode_token(request.app.state.settings, token)
    except UnauthenticatedError:
        raise HTTPException(401) from None

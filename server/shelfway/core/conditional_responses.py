import hashlib
from typing import Annotated, Any

from fastapi import Header, Response
from pydantic import BaseModel

IfNoneMatch = Annotated[str | None, Header()]
NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {304: {"description": "Not modified"}}


def build_conditional_response(body: BaseModel, if_none_match: str | None) -> Response:
    """Reply 304 when the client already holds `body`, and otherwise send it with its ETag."""
    content = body.model_dump_json(by_alias=True).encode()
    # A weak tag, because a proxy that compresses the body would weaken a strong one.
    etag = f'W/"{hashlib.sha256(content).hexdigest()}"'
    headers = {"ETag": etag, "Cache-Control": "no-store"}
    if if_none_match == etag:
        return Response(status_code=304, headers=headers)
    return Response(content, media_type="application/json", headers=headers)

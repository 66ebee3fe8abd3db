"""JSON logs. They hold ids and code locations, never text that a request supplied."""

import logging
import sys
import time
import traceback
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, ExcInfo, Processor

REQUEST_ID_HEADER = "X-Request-Id"

logger = structlog.get_logger()


def configure_logging(level: str) -> None:
    """Write this package's events from `level` up, and the warnings of libraries, to stdout."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper("iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
        structlog.processors.JSONRenderer(default=str),
    ]
    structlog.configure(
        processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )
    formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[structlog.stdlib.add_logger_name],
        processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors],
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(formatter)
    # Libraries log URLs at INFO, and a query string can hold a phone number or a token.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)


def describe_exception(exc_info: ExcInfo) -> list[EventDict]:
    """Describe an exception and its causes without their messages, which can quote input."""
    descriptions: list[EventDict] = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        stack = traceback.extract_tb(error.__traceback__)
        frames = [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in stack]
        descriptions.append({"type": type(error).__name__, "frames": frames})
        error = error.__cause__
    return descriptions


def get_request_id() -> str:
    return str(structlog.contextvars.get_contextvars().get("request_id", ""))


class RequestLogMiddleware:
    """Logs each request under an id, and adds the headers that every response has."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        # Never unbound: the request has its own task, and uvicorn logs an exception afterwards.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append(REQUEST_ID_HEADER, request_id)
                # A phone's HTTP client has a disk cache, which sign-out does not clear.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                # The route's template, because the path and the query string are input.
                route=scope["route"].path if "route" in scope else None,
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )

"""Converts every failure to the API's one error format."""

from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.exceptions import HTTPException

from shelfway.core import errors
from shelfway.core.errors import DomainError
from shelfway.core.logs import REQUEST_ID_HEADER, get_request_id
from shelfway.core.schemas import ApiModel


class FieldError(ApiModel):
    code: str
    params: dict[str, str | int]


class ErrorRead(ApiModel):
    code: str = Field(
        json_schema_extra=lambda schema: schema.update(enum=[*errors.list_error_codes()])
    )
    message: str
    params: dict[str, str | int]
    fields: dict[str, str] | None = None
    field_errors: dict[str, FieldError] | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    status_code: {"model": ErrorRead} for status_code in (401, 403, 404, 409, 413, 422, 429, 503)
}


def build_error_response(first: DomainError, *others: DomainError) -> JSONResponse:
    errors_by_field = {error.field: error for error in (*others, first) if error.field}
    body = ErrorRead(code=first.code, message=str(first), params=first.params)
    if errors_by_field:
        body.fields = {field: str(error) for field, error in errors_by_field.items()}
        body.field_errors = {
            field: FieldError(code=error.code, params=error.params)
            for field, error in errors_by_field.items()
        }
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), first.status_code)


def convert_validation_error(detail: Mapping[str, Any]) -> DomainError:
    """Convert one Pydantic error whose `loc` is empty or starts with a request part."""
    if detail["loc"][:1] == ("path",):
        return errors.NotFoundError()
    field = ".".join(str(part) for part in detail["loc"][1:]) or None
    context = detail.get("ctx", {})
    cause = context.get("error")
    if isinstance(cause, DomainError):
        cause.field = field or cause.field
        return cause
    match detail["type"]:
        case "missing" | "string_too_short" | "too_short":
            return errors.RequiredValueError(field=field)
        case "string_too_long":
            return errors.TextTooLongError(field=field, max=context["max_length"])
        case "too_long":
            return errors.ListTooLongError(field=field, max=context["max_length"])
    return errors.InvalidValueError(field=field)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(errors.RateLimitError)
    async def handle_rate_limit_error(_request: Request, error: DomainError) -> JSONResponse:
        response = build_error_response(error)
        response.headers["Retry-After"] = str(error.params["seconds"])
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(*map(convert_validation_error, error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_classes = {
            401: errors.UnauthenticatedError,
            404: errors.NotFoundError,
            405: errors.MethodNotAllowedError,
            413: errors.BodyTooLargeError,
        }
        error_class = error_classes.get(error.status_code, errors.InvalidValueError)
        response = build_error_response(error_class())
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # This handler runs outside the middleware that adds the header.
        response = build_error_response(errors.InternalError())
        response.headers[REQUEST_ID_HEADER] = get_request_id()
        return response

from functools import partial
from typing import ClassVar


class DomainError(ValueError):
    """A refusal that the user can read.

    `code` selects the app's translation, and `message` is the English text, formatted with the
    keyword arguments. As a ValueError, it can also be raised inside a Pydantic validator.
    """

    status_code: ClassVar[int] = 422
    code: ClassVar[str]
    message: ClassVar[str]
    field: str | None = None

    def __init__(self, *, field: str | None = None, **params: str | int) -> None:
        super().__init__(self.message.format(**params))
        self.field = field or self.field
        self.params = params

    def __reduce__(self) -> tuple[object, ...]:
        """Pickle by keyword arguments, so that a worker process can raise the error."""
        return partial(type(self), field=self.field, **self.params), ()


def list_error_codes() -> list[str]:
    return sorted(error_class.code for error_class in DomainError.__subclasses__())


class UnauthenticatedError(DomainError):
    status_code = 401
    code = "unauthenticated"
    message = "Sign in to continue"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    message = "Your role cannot do this"


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    message = "This record was not found"


class MethodNotAllowedError(DomainError):
    status_code = 405
    code = "method_not_allowed"
    message = "This action is not available"


class BodyTooLargeError(DomainError):
    status_code = 413
    code = "body_too_large"
    message = "This is too large to send"


class RateLimitError(DomainError):
    """Its `seconds` parameter becomes the Retry-After header."""

    status_code = 429
    code = "rate_limited"
    message = "Too many attempts. Try again in a few minutes"


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Try again"


class RequiredValueError(DomainError):
    code = "required"
    message = "This field is required"


class InvalidValueError(DomainError):
    code = "invalid_value"
    message = "This value is not valid"


class TextTooLongError(DomainError):
    code = "text_too_long"
    message = "Use at most {max} characters"


class ListTooLongError(DomainError):
    code = "list_too_long"
    message = "Use at most {max} items"


class InvalidQuantityError(DomainError):
    code = "invalid_quantity"
    message = "Enter a quantity from 1 to 99,999"


class InvalidAmountError(DomainError):
    code = "invalid_amount"
    message = "Enter an amount such as 120 or 120.50"


class PriceNotPositiveError(DomainError):
    code = "price_not_positive"
    message = "Price must be greater than 0"


class PriceTooHighError(DomainError):
    code = "price_too_high"
    message = "Price can be at most 9,999,999.99"


class InvalidPhoneError(DomainError):
    code = "invalid_phone"
    message = "Phone must be 7 to 15 digits"


class RecordInUseError(DomainError):
    code = "record_in_use"
    message = "This is in use and cannot be deleted"

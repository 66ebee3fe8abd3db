"""The base model and the field types that request and response schemas share."""

import re
from datetime import date, datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WithJsonSchema,
    WrapValidator,
)
from pydantic.alias_generators import to_camel

from shelfway.core import errors
from shelfway.core.money import MAX_PRICE, MONEY_PATTERN, format_money, parse_money

MAX_QTY = 99_999
# PostgreSQL cannot store the NUL character.
TEXT_PATTERN = r"^[^\x00]*$"
SUPPORTED_YEARS = range(2000, 2200)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
    )


def report_errors_as(error_class: type[errors.DomainError]) -> WrapValidator:
    """Replace the errors of a field's constraints with one message for the user."""

    def validate_value(value: object, handler: ValidatorFunctionWrapHandler) -> object:
        try:
            return handler(value)
        except ValidationError:
            raise error_class() from None

    return WrapValidator(validate_value)


def constrain_text(*, min_length: int = 1, max_length: int) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=TEXT_PATTERN
    )


def refuse_negative_price(value: object) -> object:
    if str(value).startswith("-"):
        raise errors.PriceNotPositiveError()
    return value


def check_price_range(price: int) -> int:
    if price == 0:
        raise errors.PriceNotPositiveError()
    if price > MAX_PRICE:
        raise errors.PriceTooHighError()
    return price


def normalize_contact_phone(phone: str) -> str:
    compact_phone = re.sub(r"[\s().-]", "", phone)
    if not re.fullmatch(r"\+?[0-9]{7,15}", compact_phone):
        raise errors.InvalidPhoneError()
    return compact_phone


def check_year(value: date | datetime) -> date | datetime:
    """Refuse dates near the ends of the calendar, where date arithmetic overflows."""
    if value.year not in SUPPORTED_YEARS:
        raise errors.InvalidValueError()
    return value


def remove_duplicates(values: list[Any]) -> list[Any]:
    return list(dict.fromkeys(values))


Name = Annotated[str, constrain_text(max_length=120)]
Label = Annotated[str, constrain_text(max_length=60)]
Reason = Annotated[str, constrain_text(max_length=500)]
Note = Annotated[str, constrain_text(min_length=0, max_length=1000)]
ContactPhone = Annotated[str, Field(max_length=40), AfterValidator(normalize_contact_phone)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CalendarDate = Annotated[date, AfterValidator(check_year)]
Instant = Annotated[AwareDatetime, AfterValidator(check_year)]
IdList = Annotated[list[UUID], Field(max_length=2000), AfterValidator(remove_duplicates)]
Quantity = Annotated[
    int, Field(strict=True, ge=1, le=MAX_QTY), report_errors_as(errors.InvalidQuantityError)
]
QuantityOrZero = Annotated[int, Field(strict=True, ge=0, le=MAX_QTY)]

# Requests parse a decimal string into minor units; responses format minor units.
MoneyInput = Annotated[
    int,
    BeforeValidator(parse_money),
    report_errors_as(errors.InvalidAmountError),
    WithJsonSchema({"type": "string", "pattern": MONEY_PATTERN}),
]
PriceInput = Annotated[
    MoneyInput, BeforeValidator(refuse_negative_price), AfterValidator(check_price_range)
]
Money = Annotated[int, PlainSerializer(format_money, return_type=str, when_used="json")]

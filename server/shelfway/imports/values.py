"""Converts cells to field values. Each function raises a DomainError for an invalid cell."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from pydantic import TypeAdapter, ValidationError

from shelfway.core import schemas
from shelfway.core.error_handlers import convert_validation_error
from shelfway.core.errors import InvalidAmountError, PriceNotPositiveError
from shelfway.imports import errors
from shelfway.imports.sheets import Cell

MAX_PRICE_LENGTH = 40

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(schemas.Name)
LABEL_ADAPTER: TypeAdapter[str] = TypeAdapter(schemas.Label)
PHONE_ADAPTER: TypeAdapter[str] = TypeAdapter(schemas.ContactPhone)
QUANTITY_ADAPTER: TypeAdapter[int] = TypeAdapter(schemas.Quantity)
LATITUDE_ADAPTER: TypeAdapter[float] = TypeAdapter(schemas.Latitude)
LONGITUDE_ADAPTER: TypeAdapter[float] = TypeAdapter(schemas.Longitude)

# Zero-width joiners stay, because Indic scripts need them.
INVISIBLE_CHARACTERS = re.compile("[\0-\x08\x1a\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# The apostrophe that stops a spreadsheet from converting text, and the ="..." form of the same.
TEXT_MARKER = re.compile(r"""'(?=[-+=@0-9])([^']*)|="(.*)\"""")
FORMULA_ERROR = re.compile(r"#(N/A|REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!)")
SCIENTIFIC_NOTATION = re.compile(r"[0-9]([.,][0-9]+)?E\+[0-9]+", re.IGNORECASE)
AMBIGUOUS_NUMBER = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
# By decimal separator. Groups have three digits, or two in the Indian system.
NUMBER_PATTERNS = {
    decimal: re.compile(
        rf"(\d{{0,15}}|\d{{1,3}}(?:{group}\d{{2,3}}){{0,4}}{group}\d{{3}})"
        rf"(?:[{decimal}](\d+))?"
    )
    for decimal, group in ((".", "[, '\u2019]"), (",", "[. '\u2019]"))
}
DECIMAL_POINT_CURRENCY = re.compile(r"^(₹|Rs|INR|\$|£)", re.IGNORECASE)
FLAGS = {
    **dict.fromkeys(
        ["yes", "y", "true", "t", "1", "active", "in stock", "available", "हाँ", "हां"], True
    ),
    **dict.fromkeys(
        ["no", "n", "false", "f", "0", "inactive", "out of stock", "unavailable", "नहीं"], False
    ),
}


def format_cell(cell: Cell) -> str:
    """Return the cell as one line of text, with single spaces."""
    if isinstance(cell, float) and cell.is_integer():
        cell = int(cell)
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", str(cell)))
    text = " ".join(text.split())
    marked_text = TEXT_MARKER.fullmatch(text)
    return (marked_text[1] or marked_text[2]) if marked_text else text


def build_match_key(text: str) -> str:
    return format_cell(text).casefold()


def parse_text(cell: Cell) -> str:
    if not isinstance(cell, str | int | float):
        raise errors.DateCellError()
    text = format_cell(cell)
    if FORMULA_ERROR.fullmatch(text):
        raise errors.FormulaError()
    return text


def parse_numeric_text(cell: Cell) -> str:
    """Return the text with the digits and points of any script, such as Devanagari, as ASCII."""
    text = parse_text(cell)
    if text.isascii():
        return text
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text)
    )


def validate_value(adapter: TypeAdapter[Any], value: object) -> Any:  # noqa: ANN401
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise convert_validation_error(error.errors()[0]) from None


def parse_name(cell: Cell) -> object:
    return validate_value(NAME_ADAPTER, parse_text(cell))


def parse_label(cell: Cell) -> object:
    return validate_value(LABEL_ADAPTER, parse_text(cell))


def check_not_truncated(text: str) -> str:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise errors.TruncatedNumberError()
    return text


def parse_sku(cell: Cell) -> object:
    return validate_value(LABEL_ADAPTER, check_not_truncated(parse_text(cell)))


def parse_phone(cell: Cell) -> object:
    text = check_not_truncated(parse_numeric_text(cell))
    return validate_value(PHONE_ADAPTER, re.sub(r"^([0-9]{7,})[.,]0+$", r"\1", text))


def parse_flag(cell: Cell) -> bool:
    flag = FLAGS.get(parse_text(cell).casefold())
    if flag is None:
        raise errors.InvalidFlagError()
    return flag


def parse_latitude(cell: Cell) -> object:
    return validate_value(LATITUDE_ADAPTER, format_degrees(cell))


def parse_longitude(cell: Cell) -> object:
    return validate_value(LONGITUDE_ADAPTER, format_degrees(cell))


def format_degrees(cell: Cell) -> str:
    return parse_numeric_text(cell).replace(",", ".").replace("\N{MINUS SIGN}", "-")


def parse_pack(cell: Cell) -> object:
    """Return a number of units per case, or a description such as "5 kg" or "10*10" as text."""
    text = parse_numeric_text(cell)
    if not re.fullmatch(r"[-+]?[0-9][0-9., ]*", text):
        return validate_value(LABEL_ADAPTER, text)
    count = re.fullmatch(r"([0-9]{1,9}|[0-9]{1,3}[, ][0-9]{3})(?:[.,]00?)?", text)
    if count is None:
        raise errors.InvalidPackError()
    return validate_value(QUANTITY_ADAPTER, int(re.sub("[, ]", "", count[1])))


def remove_currency(text: str) -> str:
    from price_parser import Price

    # The time that the library takes is quadratic in the length of the text.
    if len(text) > MAX_PRICE_LENGTH or (text[:1].isdigit() and text[-1:].isdigit()):
        return text
    symbol = Price.fromstring(text).currency
    if symbol:
        # The point after an abbreviation, as in "Rs.99", is not a decimal point.
        point = r"\.?" if symbol[-1].isalpha() else ""
        text = re.sub(re.escape(symbol) + point, "", text, count=1)
    return text.removesuffix("/-").strip()


def find_decimal_separator(cells: Iterable[Cell]) -> str | None:
    """Return the separator that a column's unambiguous amounts agree on, if there is one."""
    separators = set()
    for text in {format_cell(cell) for cell in cells if isinstance(cell, str)}:
        number = remove_currency(text)
        matches = [key for key, pattern in NUMBER_PATTERNS.items() if pattern.fullmatch(number)]
        if len(matches) == 1:
            separators.add(matches[0])
        elif AMBIGUOUS_NUMBER.fullmatch(number) and DECIMAL_POINT_CURRENCY.match(text):
            separators.add(".")
    return separators.pop() if len(separators) == 1 else None


def parse_price(cell: Cell, column_separator: str | None, chosen_separator: str | None) -> int:
    """Return minor units, rounded half up as a spreadsheet displays a formula's result."""
    text = remove_currency(check_not_truncated(parse_numeric_text(cell)))
    if re.fullmatch(r"[-\N{MINUS SIGN}(] ?[0-9][0-9.,]*\)?", text):
        raise PriceNotPositiveError()
    if not isinstance(cell, str):
        separators = ["."]
    elif not AMBIGUOUS_NUMBER.fullmatch(text):
        separators = list(NUMBER_PATTERNS)
    elif chosen_separator:
        separators = [chosen_separator]
    # Three decimals are so rare in a price that only the user can confirm them.
    elif column_separator and column_separator not in text:
        separators = [column_separator]
    else:
        raise errors.AmbiguousNumberError()
    for separator in separators:
        if text and (match := NUMBER_PATTERNS[separator].fullmatch(text)):
            whole_digits = "".join(filter(str.isdecimal, match[1]))
            amount = Decimal(f"0{whole_digits}.{match[2] or 0}")
            return schemas.check_price_range(int((amount * 100).quantize(1, ROUND_HALF_UP)))
    raise InvalidAmountError()

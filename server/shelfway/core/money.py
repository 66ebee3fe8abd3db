"""Money is an integer count of minor units inside and a two-decimal string in the API."""

import re

MAX_PRICE = 9_999_999_99
MAX_ORDER_TOTAL = 999_999_999_999_99
MONEY_PATTERN = r"^([0-9]{1,12})(?:\.([0-9]{1,2}))?$"


def parse_money(value: object) -> int:
    match = re.match(MONEY_PATTERN, str(value))
    if match is None:
        raise ValueError(f"value must be a decimal with at most two places, got {value!r}")
    return int(match[1]) * 100 + int((match[2] or "").ljust(2, "0"))


def format_money(minor_units: int) -> str:
    if minor_units < 0:
        return f"-{format_money(-minor_units)}"
    digits = str(minor_units).zfill(3)
    return f"{digits[:-2]}.{digits[-2:]}"


def divide_half_up(numerator: int, denominator: int) -> int:
    """Divide two non-negative integers, rounding a half upwards."""
    return (2 * numerator + denominator) // (2 * denominator)

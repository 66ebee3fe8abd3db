import re


def format_order_number(sequence_number: int) -> str:
    return f"SF-{sequence_number:06d}"


def parse_order_number(text: str) -> str | None:
    """Return the order number that `text` stands for, such as "SF-001284" for "1284"."""
    match = re.fullmatch(r"#?(?:SF[- ]?)?([0-9]+)", text, re.IGNORECASE)
    return format_order_number(int(match[1])) if match else None

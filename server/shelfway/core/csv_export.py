"""CSV downloads that a spreadsheet opens with the right encoding and without running text."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import Any

from fastapi import Response

CSV_MEDIA_TYPE = "text/csv"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
# The `responses` argument of a route that can reply with CSV.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}}}
}

# Only `str` is escaped, so pass an amount as `Decimal`. None gives an empty cell.
CsvCell = str | int | float | Decimal | date | None


def escape_formula(cell: CsvCell) -> CsvCell:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[CsvCell]]) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel assumes a legacy code page."""
    output = io.StringIO()
    csv.writer(output).writerows(map(escape_formula, row) for row in (header, *rows))
    return output.getvalue().encode("utf-8-sig")


def build_csv_response(
    file_name: str, header: Sequence[str], rows: Iterable[Sequence[CsvCell]]
) -> Response:
    """`file_name` goes into a header unescaped, so it must not hold a user's text."""
    return Response(
        encode_csv(header, rows),
        media_type=CSV_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )

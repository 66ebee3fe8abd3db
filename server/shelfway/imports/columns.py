"""Finds the header row and assigns its columns to fields."""

import re
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import islice

from shelfway.imports import errors
from shelfway.imports.fields import ImportField
from shelfway.imports.sheets import Cell, Sheet
from shelfway.imports.values import build_match_key, format_cell

HEADER_SEARCH_ROW_COUNT = 30
MAX_HEADER_LENGTH = 200

ChosenHeaders = Mapping[str, str | None]


@dataclass(frozen=True)
class HeaderRow:
    sheet: Sheet
    row_number: int
    cells: list[Cell]
    # Unique and never blank.
    headers: list[str]
    # By field name.
    column_indexes: dict[str, int]


def find_header_row(
    sheets: Sequence[Sheet], fields: Sequence[ImportField], chosen_headers: ChosenHeaders
) -> HeaderRow:
    """Return the first of the rows that name the most fields, or else the first widest row."""
    candidates = []
    for sheet in sheets:
        for row_number, cells in islice(sheet.read_rows(), HEADER_SEARCH_ROW_COUNT):
            headers = build_headers(cells)
            column_indexes = assign_columns(headers, fields, chosen_headers)
            candidates.append(HeaderRow(sheet, row_number, cells, headers, column_indexes))
    if not candidates:
        raise errors.EmptyFileError()
    header_row = max(candidates, key=score_header_row)
    for name, header in chosen_headers.items():
        if header and name not in header_row.column_indexes:
            raise errors.UnknownColumnError(name=header)
    return header_row


def score_header_row(row: HeaderRow) -> tuple[int, int]:
    if row.column_indexes:
        return len(row.column_indexes), 0
    return 0, sum(bool(format_cell(cell)) for cell in row.cells)


def build_headers(cells: Sequence[Cell]) -> list[str]:
    """Name a blank column "#3" by its position, and the second "Price" column "Price #2"."""
    headers = []
    counts: Counter[str] = Counter()
    for position, cell in enumerate(cells, 1):
        header = format_cell(cell)[:MAX_HEADER_LENGTH] or f"#{position}"
        counts[header.casefold()] += 1
        count = counts[header.casefold()]
        headers.append(header if count == 1 else f"{header} #{count}")
    return headers


def simplify_header(header: str) -> str:
    return re.sub(r"\(.*?\)|\[.*?\]|[^a-z0-9\u0900-\u097f]", "", header.casefold())


def assign_columns(
    headers: Sequence[str], fields: Sequence[ImportField], chosen_headers: ChosenHeaders
) -> dict[str, int]:
    exact_keys = [build_match_key(header) for header in headers]
    simple_keys = [simplify_header(header) for header in headers]
    column_indexes = {
        name: exact_keys.index(build_match_key(header))
        for name, header in chosen_headers.items()
        if header and build_match_key(header) in exact_keys
    }
    for field in fields:
        if field.name in chosen_headers:
            continue
        for key in map(simplify_header, field.headers.split(",")):
            if key in simple_keys and simple_keys.index(key) not in column_indexes.values():
                column_indexes[field.name] = simple_keys.index(key)
                break
    return column_indexes

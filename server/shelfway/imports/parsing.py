"""Turns a file into validated rows. It uses no database, so it can run in a worker process."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from functools import partial
from itertools import islice
from typing import Any, NamedTuple

from shelfway.core.errors import DomainError, InvalidValueError, RequiredValueError
from shelfway.imports import errors
from shelfway.imports.columns import ChosenHeaders, HeaderRow, find_header_row
from shelfway.imports.fields import ImportField
from shelfway.imports.schemas import ColumnRead, FileLayout
from shelfway.imports.sheets import MAX_ROW_COUNT, Cell, NumberedRow, read_sheets
from shelfway.imports.values import find_decimal_separator, format_cell, parse_price

MAX_QUOTED_LENGTH = 60
EXAMPLE_ROW_COUNT = 200
TOTAL_LABELS = {"total", "totals", "grand total", "subtotal", "sub total", "कुल"}

CellParser = Callable[[Cell], object]


@dataclass(frozen=True)
class ParseOptions:
    chosen_headers: ChosenHeaders = field(default_factory=dict)
    sheet_name: str | None = None
    decimal_separator: str | None = None


class ParsedRow(NamedTuple):
    number: int
    # By field name. A blank cell has no entry.
    values: dict[str, Any]


class RefusedRow(NamedTuple):
    number: int
    error: DomainError
    # The text of the cell of `error.field`.
    value: str | None = None


@dataclass(frozen=True)
class ParsedFile:
    layout: FileLayout
    rows: list[ParsedRow]
    refused_rows: list[RefusedRow]


def parse_file(content: bytes, fields: Sequence[ImportField], options: ParseOptions) -> ParsedFile:
    """Return only the layout while a required field has no column."""
    if not options.chosen_headers.keys() <= {field.name for field in fields}:
        raise InvalidValueError(field="columnMapping")
    sheets = read_sheets(content)
    sheet_names = [sheet.name for sheet in sheets if sheet.name]
    if options.sheet_name and sheet_names:
        sheets = [sheet for sheet in sheets if sheet.name == options.sheet_name]
        if not sheets:
            raise errors.UnknownSheetError(name=options.sheet_name)
    header_row = find_header_row(sheets, fields, options.chosen_headers)
    rows = read_data_rows(header_row)
    column_indexes = header_row.column_indexes
    layout = FileLayout(
        sheet_names=sheet_names,
        sheet_name=header_row.sheet.name,
        header_row=header_row.row_number,
        columns=describe_columns(header_row.headers, rows),
        column_mapping=dict.fromkeys(field.name for field in fields)
        | {name: header_row.headers[index] for name, index in column_indexes.items()},
        missing_fields=list_missing_fields(fields, column_indexes),
    )
    result = ParsedFile(layout, [], [])
    if layout.missing_fields:
        return result

    parsers = {
        field.name: field.parse or create_price_parser(rows, column_indexes[field.name], options)
        for field in fields
        if field.name in column_indexes
    }
    for number, cells in rows:
        cells_by_field = {name: get_cell(cells, column_indexes[name]) for name in parsers}
        try:
            check_row_shape(cells, header_row)
            result.rows.append(ParsedRow(number, parse_cells(cells_by_field, parsers, fields)))
        except DomainError as error:
            value = format_cell(cells_by_field.get(error.field or "", ""))[:MAX_QUOTED_LENGTH]
            result.refused_rows.append(RefusedRow(number, error.with_traceback(None), value))
    return result


def read_data_rows(header_row: HeaderRow) -> list[NumberedRow]:
    """Read the rows below the header, without the repeats of it that a printed list has."""
    data_rows = (
        (number, cells)
        for number, cells in header_row.sheet.read_rows()
        if number > header_row.row_number and cells != header_row.cells
    )
    rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise errors.TooManyRowsError()
    return rows


def get_cell(cells: Sequence[Cell], index: int) -> Cell:
    return cells[index] if index < len(cells) else ""


def describe_columns(headers: Sequence[str], rows: Sequence[NumberedRow]) -> list[ColumnRead]:
    columns = []
    for index, header in enumerate(headers):
        texts = (format_cell(get_cell(cells, index)) for _, cells in rows[:EXAMPLE_ROW_COUNT])
        example = next(filter(None, texts), "")[:MAX_QUOTED_LENGTH]
        if example or not header.startswith("#"):
            columns.append(ColumnRead(header=header, example=example))
    return columns


def list_missing_fields(fields: Sequence[ImportField], values: dict[str, Any]) -> list[str]:
    return [
        field.name
        for field in fields
        if field.is_required and field.name not in values and field.alternative not in values
    ]


def create_price_parser(
    rows: Sequence[NumberedRow], column_index: int, options: ParseOptions
) -> CellParser:
    return partial(
        parse_price,
        column_separator=find_decimal_separator(get_cell(cells, column_index) for _, cells in rows),
        chosen_separator=options.decimal_separator,
    )


def check_row_shape(cells: Sequence[Cell], header_row: HeaderRow) -> None:
    # In CSV, an unquoted delimiter shifts every later cell into the wrong column.
    if header_row.sheet.name is None and len(cells) > len(header_row.headers):
        raise errors.ExtraCellsError()
    first_text = next(filter(None, map(format_cell, cells)), "")
    if first_text.rstrip(":").casefold() in TOTAL_LABELS:
        raise errors.TotalRowError()


def parse_cells(
    cells: dict[str, Cell], parsers: dict[str, CellParser], fields: Sequence[ImportField]
) -> dict[str, object]:
    values = {}
    for name, cell in cells.items():
        try:
            if format_cell(cell):
                values[name] = parsers[name](cell)
        except DomainError as error:
            error.field = name
            raise
    if missing_fields := list_missing_fields(fields, values):
        raise RequiredValueError(field=missing_fields[0])
    return values

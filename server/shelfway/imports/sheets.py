"""Reads CSV and XLSX files as rows of cells. The parser libraries load on first use."""

import csv
import fnmatch
import io
import re
import zipfile
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from datetime import date, time, timedelta
from functools import partial
from itertools import islice
from typing import Any

from shelfway.core.errors import DomainError
from shelfway.imports import errors

MAX_IMPORT_BYTES = 10 * 1024 * 1024
MAX_UNPACKED_BYTES = 80 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_SHEET_COUNT = 50
MAX_COLUMN_COUNT = 100
# Longer than any valid value, so a truncated one is still refused.
MAX_CELL_LENGTH = 500
# The height of an Excel sheet. Empty rows count towards it.
MAX_SHEET_ROW_COUNT = 1_048_576
ZIP_SIGNATURE = b"PK\x03\x04"
CELL_VALUE_TAG = re.compile(rb"<v>[^<]|<is>")
TEXT_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252"]
DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 10_000

# Only a workbook has cells that are not text.
Cell = str | int | float | date | time | timedelta
# The row number that a spreadsheet shows, and the cells up to the last one with a value.
NumberedRow = tuple[int, list[Cell]]


@dataclass(frozen=True)
class Sheet:
    # None for CSV.
    name: str | None
    read_cells: Callable[[], Iterable[list[Cell]]]

    def read_rows(self) -> Iterator[NumberedRow]:
        """Yield the rows that have a value."""
        for row_number, cells in enumerate(self.read_cells(), 1):
            while cells and is_blank(cells[-1]):
                cells.pop()
            if cells:
                yield row_number, [truncate_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]


def truncate_cell(cell: Cell) -> Cell:
    return cell.strip()[:MAX_CELL_LENGTH] if isinstance(cell, str) else cell


def is_blank(cell: Cell) -> bool:
    return isinstance(cell, str) and not cell.strip()


def read_sheets(content: bytes) -> list[Sheet]:
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content)
    text = decode_text(content)
    if not text.strip():
        raise errors.EmptyFileError()
    return [Sheet(None, partial(read_csv_cells, text, detect_delimiter(text)))]


def decode_text(content: bytes) -> str:
    import chardet

    result = chardet.detect(content, include_encodings=TEXT_ENCODINGS, max_bytes=MAX_IMPORT_BYTES)
    if result["encoding"] is None:
        raise errors.UnreadableFileError()
    try:
        return content.decode(result["encoding"])
    except UnicodeDecodeError:
        raise errors.UnreadableFileError() from None


def detect_delimiter(text: str) -> str:
    import clevercsv

    # clevercsv raises an error on the NUL character.
    sample = text[:DIALECT_SAMPLE_LENGTH].replace("\0", "")
    dialect = clevercsv.Detector().detect(sample, delimiters=DELIMITERS)
    if dialect is None or not dialect.delimiter:
        raise errors.NoColumnsError()
    return dialect.delimiter


def read_csv_cells(text: str, delimiter: str) -> Iterator[list[Cell]]:
    lines = io.StringIO(text, newline="")
    row_count = 0
    try:
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            row_count += 1
            yield [*cells]
    except csv.Error:
        raise errors.MalformedRowError(row=row_count + 1) from None


def read_workbook(content: bytes) -> list[Sheet]:
    import openpyxl

    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            check_unpacked_size(archive)
            check_row_counts(archive)
        workbook = openpyxl.load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
    except DomainError:
        raise
    # openpyxl has no base class for the errors that a damaged workbook causes.
    except Exception:
        raise errors.UnreadableFileError() from None
    sheets = [
        Sheet(worksheet.title, partial(read_worksheet_cells, worksheet))
        for worksheet in workbook.worksheets[:MAX_SHEET_COUNT]
        if worksheet.sheet_state == "visible"
    ]
    return [sheet for sheet in sheets if any(sheet.read_rows())]


def check_unpacked_size(archive: zipfile.ZipFile) -> None:
    # zipfile reads no more of an entry than its declared size.
    if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
        raise errors.WorkbookTooLargeError()


def check_row_counts(archive: zipfile.ZipFile) -> None:
    """Refuse a sheet with too many filled rows, which openpyxl needs seconds to count."""
    for path in fnmatch.filter(archive.namelist(), "xl/worksheets/*.xml"):
        rows = archive.read(path).split(b"</row>")
        # One of the rows is the header.
        if sum(1 for row in rows if CELL_VALUE_TAG.search(row)) > MAX_ROW_COUNT + 1:
            raise errors.TooManyRowsError()


def read_worksheet_cells(worksheet: Any) -> Iterator[list[Cell]]:  # noqa: ANN401
    # Some programs write wrong dimensions, which would cut the sheet short.
    worksheet.reset_dimensions()
    try:
        for row in islice(worksheet.iter_rows(), MAX_SHEET_ROW_COUNT):
            yield [convert_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]
    except Exception:
        raise errors.UnreadableFileError() from None


def convert_cell(cell: Any) -> Cell:  # noqa: ANN401
    value: Cell | None = cell.value
    if value is None:
        return ""
    if isinstance(value, bool):
        return str(value)
    # A format such as 00000 shows a number with its leading zeros.
    if isinstance(value, int) and re.fullmatch("0{2,60}", cell.number_format):
        return str(value).zfill(len(cell.number_format))
    return value

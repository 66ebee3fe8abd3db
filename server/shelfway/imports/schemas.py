from enum import StrEnum
from typing import Annotated, Literal

from fastapi import UploadFile
from pydantic import Field, Json

from shelfway.core.schemas import ApiModel

Header = Annotated[str, Field(max_length=300)]
# A field's header, or null to leave the field out. Fields that it omits are recognized by name.
ColumnMapping = Annotated[dict[Header, Header | None], Field(max_length=20)]
DecimalSeparator = Literal[".", ","]


class ImportForm(ApiModel):
    file: UploadFile
    dry_run: bool = False
    column_mapping: Json[ColumnMapping] | None = None
    sheet_name: Header | None = None
    decimal_separator: DecimalSeparator | None = None


class ColumnRead(ApiModel):
    header: str
    example: str


class FileLayout(ApiModel):
    """How the file was read."""

    # Empty for CSV.
    sheet_names: list[str]
    sheet_name: str | None
    header_row: int
    columns: list[ColumnRead]
    # Every field that the caller can import.
    column_mapping: dict[str, str | None]
    missing_fields: list[str]


class RowError(ApiModel):
    row: int
    message: str
    code: str
    params: dict[str, str | int]
    column: str | None = None
    value: str | None = None


class RowAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"


class RowPreview(ApiModel):
    row: int
    action: RowAction
    name: str
    # The SKU, or the phone of a shop.
    key: str
    price: str | None = None
    previous_price: str | None = None
    currency: str | None = None
    changed_fields: list[str] = Field(default_factory=list)


class DefaultUse(ApiModel):
    field: str
    # Null where each row gets its own value, such as a generated SKU.
    value: str | None
    row_count: int


class ImportResult(FileLayout):
    created_count: int
    updated_count: int
    unchanged_count: int
    error_count: int
    # The first 1,000, by row.
    errors: list[RowError]
    # The first 100 of each action.
    rows: list[RowPreview]
    defaults: list[DefaultUse]

from shelfway.core.errors import DomainError


class FileTooLargeError(DomainError):
    status_code = 413
    code = "import_file_too_large"
    message = "This file is larger than 10 MB. Split it into smaller files"


class WorkbookTooLargeError(DomainError):
    status_code = 413
    code = "import_workbook_too_large"
    message = "This workbook is too large once unpacked. Save the sheet as CSV and try again"


class TooManyRowsError(DomainError):
    status_code = 413
    code = "import_too_many_rows"
    message = "This file has more than 50,000 rows. Split it into smaller files"


class UnreadableFileError(DomainError):
    code = "import_unreadable_file"
    message = "This file cannot be read. Save it as CSV or XLSX, without a password"
    field = "file"


class MalformedRowError(DomainError):
    code = "import_malformed_row"
    message = "Row {row} has a quotation mark that is misplaced or never closed"
    field = "file"


class EmptyFileError(DomainError):
    code = "import_empty_file"
    message = "This file is empty"
    field = "file"


class NoColumnsError(DomainError):
    code = "import_no_columns"
    message = "This file has no columns. Separate them with commas, semicolons or tabs"
    field = "file"


class UnknownSheetError(DomainError):
    code = "import_unknown_sheet"
    message = "The workbook has no sheet named {name}"
    field = "sheetName"


class UnknownColumnError(DomainError):
    code = "import_unknown_column"
    message = "The file has no column named {name}"
    field = "columnMapping"


class MissingColumnsError(DomainError):
    code = "import_missing_columns"
    message = "Choose the column for: {names}"
    field = "columnMapping"


class ExtraCellsError(DomainError):
    code = "import_extra_cells"
    message = "This row has more cells than the header. Put quotation marks around text with commas"


class AmbiguousNumberError(DomainError):
    code = "import_ambiguous_number"
    message = "This could be thousands or decimals. Choose the decimal separator"


class TruncatedNumberError(DomainError):
    code = "import_truncated_number"
    message = "The spreadsheet shortened this number. Format the column as text and type it again"


class DateCellError(DomainError):
    code = "import_date_cell"
    message = "The spreadsheet made this a date. Format the column as text and type it again"


class FormulaError(DomainError):
    code = "import_formula_error"
    message = "The formula in this cell has an error"


class InvalidFlagError(DomainError):
    code = "import_invalid_flag"
    message = "Enter yes or no"


class InvalidPackError(DomainError):
    code = "import_invalid_pack"
    message = "Enter a whole number such as 1000, or a size with its unit such as 1.5 kg"


class TotalRowError(DomainError):
    code = "import_total_row"
    message = "This is a total, not a record"


class RepeatedValueError(DomainError):
    code = "import_repeated_value"
    message = "Already in row {row}"


class UnknownValueError(DomainError):
    code = "import_unknown_value"
    message = "Not found in Shelfway. Check the spelling, or add it first"


class AmbiguousMatchError(DomainError):
    code = "import_ambiguous_match"
    message = "This matches more than one record in Shelfway"

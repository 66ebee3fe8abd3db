import io
import zipfile
from datetime import date

import pytest

from shelfway.imports import errors, sheets
from shelfway.imports.fields import PRODUCT_FIELDS, RETAILER_FIELDS
from shelfway.imports.parsing import ParseOptions, parse_file
from tests.support.spreadsheets import build_workbook, encode_workbook

CLEAN_TEXT = "SKU,Name,Price\n007,Café Crème,1250.50\n008,Tea,98\n"
EXPECTED_VALUES = [
    {"sku": "007", "name": "Café Crème", "basePrice": 1250_50},
    {"sku": "008", "name": "Tea", "basePrice": 98_00},
]


def parse_content(content, fields=PRODUCT_FIELDS, **options):
    content = content.encode() if isinstance(content, str) else content
    return parse_file(content, fields, ParseOptions(**options))


def list_values(file):
    return [row.values for row in file.rows]


def list_refusals(file):
    return [(row.number, row.error.code) for row in file.refused_rows]


def parse_prices(*prices, **options):
    return parse_content("Name\tPrice\n" + "".join(f"Tea\t{p}\n" for p in prices), **options)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encoding_does_not_change_the_values(encoding):
    assert list_values(parse_content(CLEAN_TEXT.encode(encoding))) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_TEXT.replace(",", ";").replace(".", ","), id="decimal commas"),
        pytest.param(CLEAN_TEXT.replace("SKU,Name,Price", " sku ,NAME,Price (₹)"), id="headers"),
        pytest.param(f"Price list, January\n\n{CLEAN_TEXT}", id="title rows"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r\n,,\r\n"), id="empty rows"),
        pytest.param(CLEAN_TEXT.replace("Tea", "T\0ea"), id="NUL character"),
        pytest.param(CLEAN_TEXT.replace("008", "SKU,Name,Price\n008"), id="repeated header"),
    ],
)
def test_layout_does_not_change_the_values(text):
    assert list_values(parse_content(text)) == EXPECTED_VALUES


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("₹1,200", 1200_00),
        ("Rs.99", 99_00),
        ("Rs. 120/-", 120_00),
        ("$.50", 50),
        ("1,20,000.50", 120000_50),
        ("1.234,50 €", 1234_50),
        ("1\u00a0234,5", 1234_50),
        ("१२०.५०", 120_50),
        ("291.666667", 291_67),
    ],
)
def test_price_is_read_as_written(text, expected_price):
    assert parse_prices(text).rows[0].values["basePrice"] == expected_price


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1.234", "import_ambiguous_number"),
        ("1,234", "import_ambiguous_number"),
        ("-5", "price_not_positive"),
        ("0", "price_not_positive"),
        ("10000000", "price_too_high"),
        ("12 to 15", "invalid_amount"),
        ("1,2,3", "invalid_amount"),
        pytest.param("1 " * 50_000 + "x", "invalid_amount", id="long text"),
        ("#REF!", "import_formula_error"),
        ("", "required"),
    ],
)
def test_bad_price_refuses_its_row(text, expected_code):
    assert list_refusals(parse_prices("10", text)) == [(3, expected_code)]


def test_other_prices_of_the_column_resolve_a_thousands_separator():
    assert parse_prices("1.234", "12,50").rows[0].values["basePrice"] == 1234_00


def test_chosen_decimal_separator_resolves_an_ambiguous_price():
    assert parse_prices("1.250", decimal_separator=".").rows[0].values["basePrice"] == 1_25


@pytest.mark.parametrize("text", ["1000", "1,000", "1 000", "1\u00a0000", "1000.00"])
def test_pack_size_is_read_as_a_number(text):
    file = parse_content(f"Name;Price;Pack size\nTea;98;{text}\n")

    assert file.rows[0].values["packSize"] == 1000


@pytest.mark.parametrize("text", ["1.000", "1.5"])
def test_pack_size_that_can_be_a_fraction_refuses_its_row(text):
    file = parse_content(f"Name;Price;Pack size\nTea;98;{text}\n")

    assert list_refusals(file) == [(2, "import_invalid_pack")]


def test_unquoted_comma_refuses_its_row():
    file = parse_content("Name,Price\nTea,98\nOil,1,200\nSalt,20\n")

    assert list_refusals(file) == [(3, "import_extra_cells")]


def test_total_row_is_refused():
    assert list_refusals(parse_content("Name,Price\nTea,98\nTotal,98")) == [(3, "import_total_row")]


def test_unclosed_quotation_mark_refuses_the_file():
    with pytest.raises(errors.MalformedRowError, match="Row 3"):
        parse_content('Name,Price\nTea,98\n"Oil,120\nSalt,20\n')


@pytest.mark.parametrize("content", [b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR\x81", b"PK\x03\x04damaged"])
def test_other_file_type_is_refused(content):
    with pytest.raises(errors.UnreadableFileError):
        parse_content(content)


def test_empty_file_is_refused():
    with pytest.raises(errors.EmptyFileError):
        parse_content(b"")


def test_text_without_a_delimiter_is_refused():
    with pytest.raises(errors.NoColumnsError):
        parse_content("Name\nTea\nOil\n")


def test_file_over_the_row_limit_is_refused():
    with pytest.raises(errors.TooManyRowsError):
        parse_content("Name,Price\n" + "Tea,98\n" * 50_001)


def encode_sheet_rows(row_xml, row_count):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("xl/worksheets/sheet1.xml", row_xml * row_count)
    return output.getvalue()


@pytest.mark.parametrize("cell_xml", ["<v>98</v>", "<is><t>Tea</t></is>"])
def test_workbook_over_the_row_limit_is_refused_before_it_is_loaded(cell_xml):
    with pytest.raises(errors.TooManyRowsError):
        parse_content(encode_sheet_rows(f"<row><c>{cell_xml}</c></row>", 50_002))


def test_workbook_at_the_row_limit_is_read(monkeypatch):
    monkeypatch.setattr(sheets, "MAX_ROW_COUNT", 2)
    workbook = build_workbook([["Name", "Price"], ["Tea", 98], ["Oil", 120]])

    assert len(parse_content(encode_workbook(workbook)).rows) == 2


def test_formatted_empty_row_does_not_count_towards_the_row_limit(monkeypatch):
    monkeypatch.setattr(sheets, "MAX_ROW_COUNT", 1)
    workbook = build_workbook([["Name", "Price"], ["Tea", 98]])
    workbook.active["B3"].number_format = "0.00"

    assert len(parse_content(encode_workbook(workbook)).rows) == 1


def test_workbook_that_is_huge_once_unpacked_is_refused():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(81 * 1024 * 1024))

    with pytest.raises(errors.WorkbookTooLargeError):
        parse_content(output.getvalue())


def test_sheet_with_the_known_headers_is_chosen():
    workbook = build_workbook([["Name", "Price"], ["Tea", 98]])
    workbook.create_sheet("Notes", 0).append(["Prices include tax"])

    assert parse_content(encode_workbook(workbook)).layout.sheet_name == "Products"


def test_empty_sheet_is_not_listed():
    workbook = build_workbook([["Name", "Price"], ["Tea", 98]])
    workbook.create_sheet("Sheet2")

    assert parse_content(encode_workbook(workbook)).layout.sheet_names == ["Products"]


def test_number_format_keeps_the_leading_zeros_of_a_sku():
    workbook = build_workbook([["SKU", "Name", "Price"], [7, "Tea", 98]])
    workbook.active["A2"].number_format = "00000"

    assert parse_content(encode_workbook(workbook)).rows[0].values["sku"] == "00007"


def test_sku_converted_to_a_date_refuses_its_row():
    workbook = build_workbook([["SKU", "Name", "Price"], [date(2026, 3, 1), "Tea", 98]])

    assert list_refusals(parse_content(encode_workbook(workbook))) == [(2, "import_date_cell")]


@pytest.mark.parametrize("phone", [9845012345, 9845012345.0, "9845012345.0", "'98450 12345"])
def test_phone_stored_as_a_number_keeps_its_digits(phone):
    content = encode_workbook(build_workbook([["Shop", "Phone"], ["City Mart", phone]]))

    assert parse_content(content, RETAILER_FIELDS).rows[0].values["phone"] == "9845012345"


def test_phone_in_scientific_notation_refuses_its_row():
    file = parse_content("Shop,Phone\nCity Mart,9.84501E+09\n", RETAILER_FIELDS)

    assert list_refusals(file) == [(2, "import_truncated_number")]

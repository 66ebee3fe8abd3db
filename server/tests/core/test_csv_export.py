import csv
import io
from decimal import Decimal

import pytest

from shelfway.core.csv_export import encode_csv


def export_cell(value):
    text = encode_csv(["Cell", "Other"], [[value, 1]]).decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text, newline="")))[1][0]


def test_output_is_utf8_with_a_byte_order_mark():
    assert encode_csv(["Name"], [["चाय"]]) == b"\xef\xbb\xbf" + "Name\r\nचाय\r\n".encode()


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+91 80", "'+91 80"),
        ("-5 off", "'-5 off"),
        ("@home", "'@home"),
        ("\tTea", "'\tTea"),
        ("\rTea", "'\rTea"),
    ],
)
def test_text_that_starts_like_a_formula_gets_an_apostrophe(text, expected_cell):
    assert export_cell(text) == expected_cell


def test_negative_amount_stays_a_number():
    assert export_cell(Decimal("-12.50")) == "-12.50"


def test_quotes_commas_and_line_breaks_stay_in_one_cell():
    assert export_cell('Tea, "gold"\n1 kg') == 'Tea, "gold"\n1 kg'


def test_none_gives_an_empty_cell():
    assert export_cell(None) == ""

from shelfway.core.csv_texts import HINDI_TEXTS
from shelfway.deliveries.pick_lists import CSV_COLUMNS
from shelfway.reports.export import COLUMNS


def test_every_header_except_sku_has_a_hindi_text():
    headers = {
        header for columns in (CSV_COLUMNS, *COLUMNS.values()) for header in columns.values()
    }

    assert headers - HINDI_TEXTS.keys() == {"SKU"}

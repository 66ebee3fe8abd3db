"""The CSV form of the reports: one line per row, so that a spreadsheet can sum a column."""

from collections.abc import Sequence
from decimal import Decimal

from fastapi import Response

from shelfway.areas.models import ROOT_AREA_NAME
from shelfway.core.csv_export import CsvCell, build_csv_response
from shelfway.core.csv_texts import Locale, translate_text
from shelfway.core.money import format_money
from shelfway.core.schemas import ApiModel
from shelfway.reports.sales import RETAILER_ORDERS_NAME
from shelfway.reports.schemas import ReportName
from shelfway.reports.scope import ReportScope

UNCOVERED_RETAILERS = "shops-not-covered"
MONEY_FIELD = "order_value"
CATEGORY_HEADER = "Category"

# Each maps a row's field to its header.
SALES_COLUMNS = {"order_count": "Orders", MONEY_FIELD: "Order value ({currency})"}
FILL_RATE_COLUMNS = {
    "ordered_qty": "Units ordered (completed orders)",
    "delivered_qty": "Units delivered",
    "fill_rate": "Fill rate (%)",
}
COLUMNS: dict[str, dict[str, str]] = {
    ReportName.SALES_BY_PRODUCT: {
        "name": "Product",
        "sku": "SKU",
        "qty": "Units",
        MONEY_FIELD: SALES_COLUMNS[MONEY_FIELD],
    },
    ReportName.SALES_BY_AREA: {"name": "Area", **SALES_COLUMNS},
    ReportName.SALES_BY_DISTRIBUTOR: {"name": "Distributor", **SALES_COLUMNS, **FILL_RATE_COLUMNS},
    ReportName.SALES_BY_SALESPERSON: {"name": "Salesperson", **SALES_COLUMNS},
    ReportName.ORDER_STATUS: {
        "status": "Status",
        **SALES_COLUMNS,
        **FILL_RATE_COLUMNS,
        "is_in_totals": "Counted in sales",
    },
    ReportName.VISIT_COMPLIANCE: {
        "name": "Salesperson",
        "visit_count": "Visits",
        "compliant_visit_count": "Compliant visits",
        "compliance": "Compliance (%)",
        "planned_stop_count": "Planned stops",
        "visited_stop_count": "Planned stops visited",
        "stop_completion": "Planned stops visited (%)",
    },
    ReportName.COVERAGE: {
        "name": "Area",
        "active_retailer_count": "Active shops",
        "covered_retailer_count": "Covered shops",
        "uncovered_retailer_count": "Shops not covered",
        "coverage": "Coverage (%)",
    },
    ReportName.BRAND_COVERAGE: {
        "name": "Brand",
        "is_own_brand": "Own brand",
        "survey_count": "Surveys",
        "present_count": "Surveys listing the brand",
        "coverage": "Brand coverage (%)",
        "top_shelf_count": "Surveys with the largest shelf share",
        "top_shelf_share": "Top-shelf share (%)",
    },
    UNCOVERED_RETAILERS: {
        "name": "Shop",
        "phone": "Phone",
        "area_name": "Area",
        "last_order_date": "Last order",
    },
}


def select_columns(name: str, scope: ReportScope) -> dict[str, str]:
    columns = dict(COLUMNS[name])
    # Areas belong to companies, so a distributor's rows have none.
    if scope.is_distributor:
        columns.pop("area_name", None)
        if name == ReportName.COVERAGE:
            columns["name"] = CATEGORY_HEADER
    return columns


def read_cell(row: ApiModel, field: str, header: str, locale: Locale) -> CsvCell:
    if field == MONEY_FIELD:
        return Decimal(format_money(getattr(row, field)))
    value: CsvCell = getattr(row, field)
    if field == "status":
        return translate_text(str(value).replace("_", " ").capitalize(), locale)
    if isinstance(value, bool):
        return translate_text("Yes" if value else "No", locale)
    if header == CATEGORY_HEADER or value in (ROOT_AREA_NAME, RETAILER_ORDERS_NAME):
        return translate_text(str(value), locale)
    return value


def export_rows(
    name: str, scope: ReportScope, rows: Sequence[ApiModel], locale: Locale
) -> Response:
    columns = select_columns(name, scope)
    return build_csv_response(
        f"{name}-{scope.period.start}-{scope.period.end}.csv",
        [
            translate_text(header, locale).format(currency=scope.currency)
            for header in columns.values()
        ],
        (
            [read_cell(row, field, header, locale) for field, header in columns.items()]
            for row in rows
        ),
    )

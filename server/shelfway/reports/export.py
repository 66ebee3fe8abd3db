"""The CSV form of the reports: one line per row, so that a spreadsheet can sum a column."""

from collections.abc import Sequence
from decimal import Decimal

from fastapi import Response

from shelfway.core.csv_export import CsvCell, build_csv_response
from shelfway.core.money import format_money
from shelfway.core.schemas import ApiModel
from shelfway.reports.schemas import ReportName
from shelfway.reports.scope import ReportScope

UNCOVERED_RETAILERS = "shops-not-covered"
MONEY_FIELD = "order_value"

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
        "name": "{coverage_group}",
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


def read_cell(row: ApiModel, field: str) -> CsvCell:
    if field == MONEY_FIELD:
        return Decimal(format_money(getattr(row, field)))
    value: CsvCell = getattr(row, field)
    if field == "status":
        return str(value).replace("_", " ").capitalize()
    if isinstance(value, bool):
        return "Yes" if value else "No"
    return value


def export_rows(name: str, scope: ReportScope, rows: Sequence[ApiModel]) -> Response:
    # Areas belong to companies, so a distributor's rows have none.
    columns = {
        field: header
        for field, header in COLUMNS[name].items()
        if not (scope.is_distributor and field == "area_name")
    }
    coverage_group = "Category" if scope.is_distributor else "Area"
    return build_csv_response(
        f"{name}-{scope.period.start}-{scope.period.end}.csv",
        [
            header.format(currency=scope.currency, coverage_group=coverage_group)
            for header in columns.values()
        ],
        ([read_cell(row, field) for field in columns] for row in rows),
    )

"""The figures in plain Python over the orders that the API returns, with no summary or SQL."""

from collections import defaultdict
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from tests.support.actors import expect_json

COMPLETED_STATUSES = {"delivered", "partially_delivered"}


def load_orders(actor):
    return [
        expect_json(actor.get(f"/orders/{order['id']}"))
        for order in actor.list_items("/orders", limit=500)
    ]


def filter_by_date(orders, start, end):
    def get_order_date(order):
        return datetime.fromisoformat(order["bookedAt"]).astimezone(ZoneInfo("Asia/Kolkata")).date()

    return [order for order in orders if start <= get_order_date(order) <= end]


def group_items(items, get_key):
    groups = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return groups


def get_status(order):
    is_empty = order["status"] in COMPLETED_STATUSES and not any(
        line["deliveredQty"] for line in order["lines"]
    )
    return "nothing_delivered" if is_empty else order["status"]


def list_sales(orders):
    return [
        order
        for order in orders
        if get_status(order) not in {"rejected", "cancelled", "nothing_delivered"}
    ]


def sum_values(items):
    return f"{sum(Decimal(item['deliveredNet'] or item['net']) for item in items):.2f}"


def calculate_percent(numerator, denominator):
    return round(100 * numerator / denominator, 2) if denominator else None


def calculate_fill_rate(orders):
    lines = [
        line for order in orders if order["status"] in COMPLETED_STATUSES for line in order["lines"]
    ]
    return calculate_percent(
        sum(line["deliveredQty"] or 0 for line in lines), sum(line["orderedQty"] for line in lines)
    )


def summarize_sales(orders):
    sales = list_sales(orders)
    return {"orderCount": len(sales), "orderValue": sum_values(sales)}


def summarize_fulfilment(orders):
    return summarize_sales(orders) | {"fillRate": calculate_fill_rate(orders)}


def list_uncovered_ids(orders, retailers):
    covered_ids = {
        order["retailerId"] for order in list_sales(orders) if order["status"] != "submitted"
    }
    return {retailer["id"] for retailer in retailers} - covered_ids


def summarize_coverage(orders, retailers):
    covered_count = len(retailers) - len(list_uncovered_ids(orders, retailers))
    return {"coverage": calculate_percent(covered_count, len(retailers))}


def summarize_products(orders):
    lines = [line for order in list_sales(orders) for line in order["lines"]]
    rows = {
        product_id: {
            "qty": sum(
                line["qty"] if line["deliveredQty"] is None else line["deliveredQty"]
                for line in group
            ),
            "orderValue": sum_values(group),
        }
        for product_id, group in group_items(lines, lambda line: line["productId"]).items()
    }
    return {product_id: row for product_id, row in rows.items() if row["qty"]}


def summarize_groups(orders, get_key, summarize=summarize_sales):
    rows = {key: summarize(group) for key, group in group_items(orders, get_key).items()}
    return {
        key: row
        for key, row in rows.items()
        if row["orderCount"] or row.get("fillRate") is not None
    }


def summarize_status(orders):
    return {
        "orderCount": len(orders),
        "orderValue": sum_values(orders),
        "fillRate": calculate_fill_rate(orders),
    }


def recompute_shared_reports(orders):
    """Return the totals and the rows, by key, of the sales reports of a distributor."""

    def get_salesperson_id(order):
        return order["placedBy"] if order["channel"] == "sales" else None

    totals = summarize_sales(orders)
    return {
        "sales-by-product": (totals, summarize_products(orders)),
        "sales-by-salesperson": (totals, summarize_groups(orders, get_salesperson_id)),
        "order-status": (
            summarize_fulfilment(orders),
            summarize_groups(orders, get_status, summarize_status),
        ),
    }


def recompute_company_reports(orders, retailers, area_ids):
    """`retailers` are the active shops, and `area_ids` maps every shop to its area."""
    retailers_by_area = group_items(retailers, lambda retailer: retailer["areaId"])
    return recompute_shared_reports(orders) | {
        "sales-by-area": (
            summarize_sales(orders),
            summarize_groups(orders, lambda order: area_ids[order["retailerId"]]),
        ),
        "sales-by-distributor": (
            summarize_fulfilment(orders),
            summarize_groups(orders, lambda order: order["distributorId"], summarize_fulfilment),
        ),
        "coverage": (
            summarize_coverage(orders, retailers),
            {key: summarize_coverage(orders, group) for key, group in retailers_by_area.items()},
        ),
    }

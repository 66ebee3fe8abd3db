from tests.support.route_table.example import ALL_ROLES, Example

LINES = {"lines": [{"productId": "{product_id}", "qty": 2}]}
PARTIES = {"distributorId": "{distributor_id}", "retailerId": "{retailer_id}"}
COMPANY = {"companyId": "{company_id}"}
EXECUTIVE = {"deliveryUserId": "{delivery_user_id}"}
ACCEPTED_ORDER = {"order_id": "{accepted_order_id}"}
ATTEMPT = {"clientId": "{new_id}", "orderId": "{assigned_order_id}"}
PROOF = {
    "lines": [{"productId": "{product_id}", "deliveredQty": 5}],
    "receivedBy": "Shop owner",
    "lat": 12.97,
    "lng": 77.59,
}
STOPS = {"deliveryIds": ["{delivery_id}"]}
REPORT_FILTERS = {"companyId": "{company_id}", "areaId": "{area_id}"}
DISTRIBUTOR_REPORT_NAMES = ["sales-by-product", "sales-by-salesperson", "order-status", "coverage"]
COMPANY_REPORT_NAMES = [
    "sales-by-area",
    "sales-by-distributor",
    "visit-compliance",
    "brand-coverage",
]
PERIOD = {"period": "30d"}

ORDER_EXAMPLES = [
    Example("GET /orders", ALL_ROLES),
    Example("GET /orders", "admin distributor retailer sales", params=PARTIES | COMPANY),
    Example("POST /orders", "retailer sales", {"clientId": "{new_id}", **PARTIES, **LINES}),
    Example("GET /orders/counts", "distributor", params=COMPANY),
    Example(
        "POST /orders/bulk-actions",
        "distributor",
        {"action": "accept", "orderIds": ["{order_id}"]},
        reports_each_id=True,
    ),
    Example(
        "POST /orders/bulk-actions",
        "distributor",
        {"action": "assign", "orderIds": ["{accepted_order_id}"], **EXECUTIVE},
        reports_each_id=True,
    ),
    Example(
        "GET /orders/{order_id}",
        "admin distributor retailer sales delivery",
        hidden_from="scout",
        path={"order_id": "{assigned_order_id}"},
    ),
    Example("POST /orders/{order_id}/accept", "distributor"),
    Example("POST /orders/{order_id}/reject", "distributor", {"reason": "Unpaid bill"}),
    Example("POST /orders/{order_id}/cancel", "retailer sales"),
    Example("POST /orders/{order_id}/dispatch", "distributor", path=ACCEPTED_ORDER),
    Example("POST /orders/{order_id}/assign", "distributor", EXECUTIVE, path=ACCEPTED_ORDER),
    Example("PATCH /orders/{order_id}/lines", "distributor", LINES),
    Example("POST /orders/{order_id}/lines/preview", "distributor", LINES),
    Example("GET /deliveries", "delivery"),
    Example("POST /deliveries", "delivery", ATTEMPT | PROOF),
    Example("POST /deliveries/failed-attempts", "delivery", ATTEMPT | {"reason": "Shop closed"}),
    Example("GET /deliveries/stops", "delivery"),
    Example("POST /deliveries/start", "delivery", STOPS),
    Example("PUT /deliveries/sequence", "delivery", STOPS),
    Example("GET /deliveries/overview", "distributor"),
    Example("GET /deliveries/open-orders", "distributor"),
    Example("GET /deliveries/open-orders", "distributor", params=EXECUTIVE),
    Example("POST /deliveries/pick-list", "distributor", {"orderIds": ["{accepted_order_id}"]}),
]

REPORT_EXAMPLES = [
    Example("GET /dashboard", "admin", params=PERIOD),
    Example("GET /dashboard/attention", "admin"),
    Example("GET /dashboard/overdue-retailers", "admin"),
    *(
        Example("GET /reports/{name}", "admin", path={"name": name}, params=PERIOD)
        for name in COMPANY_REPORT_NAMES
    ),
    *(
        Example(
            "GET /reports/{name}", "admin distributor", path={"name": name}, params=PERIOD | COMPANY
        )
        for name in DISTRIBUTOR_REPORT_NAMES
    ),
    Example(
        "GET /reports/{name}", "admin", path={"name": "coverage"}, params=PERIOD | REPORT_FILTERS
    ),
    Example(
        "GET /reports/coverage/uncovered-retailers", "admin distributor", params=PERIOD | COMPANY
    ),
    Example("GET /reports/coverage/uncovered-retailers", "admin", params=PERIOD | REPORT_FILTERS),
    Example("GET /insights", "admin"),
    Example(
        "POST /insights",
        "admin",
        {"periodFrom": "{insight_period_start}", "periodTo": "{tomorrow}"},
    ),
]

"""A request to each route whose body has a list, with one item per record of a PopulatedTenant.

Each builder returns the role that sends the request, and arguments of `Actor.send_request`. Among
those, `record_id` fills the path parameter, if the route has one.
"""

from uuid import uuid4

from tests.support.bodies import build_retailer, build_route, build_scheme
from tests.support.deliveries import build_delivery

LIST_WRITES = {}


def register_route(route):
    return lambda build_request: LIST_WRITES.setdefault(route, build_request)


def build_upload(header, rows):
    return {"files": {"file": ("list.csv", "\n".join([header, *rows]).encode())}}


@register_route("POST /orders")
def build_placement(data):
    return "retailer", {"json": data.tenant.build_order(lines=data.build_lines(qty=5))}


@register_route("PATCH /orders/{order_id}/lines")
@register_route("POST /orders/{order_id}/lines/preview")
def build_reduction(data):
    body = {"lines": data.build_lines(qty=2)}
    return "distributor", {"record_id": data.place_order()["id"], "json": body}


@register_route("POST /deliveries")
def build_completion(data):
    return "delivery", {"json": build_delivery(data.create_assigned_order())}


@register_route("POST /deliveries/start")
@register_route("PUT /deliveries/sequence")
def build_stop_selection(data):
    stops = data.tenant.delivery.list_items("/deliveries/stops")
    return "delivery", {"json": {"deliveryIds": [stop["id"] for stop in stops]}}


@register_route("POST /deliveries/pick-list")
def build_order_selection(data):
    orders = data.tenant.distributor.list_items("/orders", status="accepted")
    return "distributor", {"json": {"orderIds": [order["id"] for order in orders]}}


@register_route("POST /pings")
def build_ping_batch(data):
    return "sales", {"json": {"pings": data.build_pings()}}


@register_route("POST /surveys")
def build_survey_creation(data):
    return "scout", {"json": data.build_survey()}


@register_route("POST /surveys/conversions")
def build_conversion(data):
    survey = data.tenant.scout.create("/surveys", data.build_survey())
    ids = {"clientId": str(uuid4()), "surveyClientId": survey["clientId"]}
    return "scout", {"json": build_retailer(distributorIds=data.distributor_ids, **ids)}


@register_route("POST /schemes")
@register_route("PATCH /schemes/{scheme_id}")
def build_scheme_write(data):
    body = build_scheme(None, productIds=data.product_ids, areaIds=data.area_ids)
    return "admin", {"record_id": data.tenant.add_scheme()["id"], "json": body}


@register_route("POST /routes")
@register_route("POST /routes/optimize")
@register_route("PATCH /routes/{route_id}")
def build_route_write(data):
    sales = data.tenant.sales
    body = build_route(sales.user_id, data.retailer_ids)
    return "admin", {"record_id": data.tenant.add_route(sales)["id"], "json": body}


@register_route("POST /distributors")
@register_route("PATCH /distributors/{distributor_id}")
def build_distributor_write(data):
    body = {"name": "Hill Agencies", "areaIds": data.area_ids}
    return "admin", {"record_id": data.distributor_ids[-1], "json": body}


@register_route("POST /retailers")
def build_retailer_creation(data):
    return "distributor", {"json": build_retailer(companyIds=data.company_ids)}


@register_route("PATCH /retailers/{retailer_id}")
def build_distributor_replacement(data):
    first_id, *other_ids = data.distributor_ids
    retailer = data.tenant.admin.create("/retailers", build_retailer(distributorIds=other_ids))
    return "admin", {"record_id": retailer["id"], "json": {"distributorIds": [first_id]}}


@register_route("POST /suggested-orders/query")
def build_suggestion_query(data):
    body = {"distributorId": data.tenant.distributor.org_id, "retailerIds": data.retailer_ids}
    return "sales", {"json": body}


@register_route("POST /imports/products")
def build_product_import(data):
    rows = [f"{prefix} {index},98" for prefix in ("Record", "New") for index in range(data.size)]
    return "admin", build_upload("Name,Price", rows)


@register_route("POST /imports/prices")
def build_price_import(data):
    rows = [f"Record {index},99" for index in range(data.size)]
    return "distributor", build_upload("Name,Price", rows)


@register_route("POST /imports/retailers")
def build_retailer_import(data):
    """Add shops, and rename shops that another organization created."""
    tenant, rows = data.tenant, []
    for index in range(data.size):
        body = build_retailer(companyIds=[tenant.admin.org_id])
        tenant.distributor.create("/retailers", body)
        rows += [f"Renamed,{body['phone']}", f"New,90000{index:05d}"]
    return "admin", build_upload("Name,Phone", rows)

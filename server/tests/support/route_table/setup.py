from tests.support.bodies import build_product, build_retailer, build_scheme
from tests.support.route_table.example import ALL_ROLES, Example

COMPANY_ROLES = "admin sales scout"
TRADING_ROLES = "admin distributor retailer sales"
AREAS = {"areaIds": ["{area_id}"]}
SCHEME = build_scheme("{product_id}", minQty=1000, **AREAS)
SHOP_LINKS = {"distributorIds": ["{distributor_id}"], "areaId": "{area_id}"}
ROUTE = {
    "name": "Lake Road",
    "areaId": "{area_id}",
    "salesUserId": "{sales_user_id}",
    "weekdays": [1],
    "retailerIds": ["{unshared_retailer_id}"],
}
UNUSED_ROUTE = {"route_id": "{unused_route_id}"}
PRODUCT_PHOTO = {"clientId": "{new_id}", "subjectType": "product", "subjectId": "{product_id}"}

NETWORK_EXAMPLES = [
    Example("GET /areas", COMPANY_ROLES),
    Example("POST /areas", "admin", {"name": "East", "parentId": "{area_id}"}),
    Example("GET /areas/{area_id}", COMPANY_ROLES),
    Example("PATCH /areas/{area_id}", "admin", {"parentId": "{parent_area_id}"}),
    Example("DELETE /areas/{area_id}", "admin"),
    Example("GET /distributors", ALL_ROLES),
    Example("GET /distributors", TRADING_ROLES, params={"retailerId": "{retailer_id}"}),
    Example("POST /distributors", "admin", {"name": "Kaveri Distributors", **AREAS}),
    Example("POST /distributors/link-codes", "distributor"),
    Example("POST /distributors/links", "admin", {"code": "{link_code}"}),
    Example("GET /distributors/{distributor_id}", ALL_ROLES),
    Example(
        "PATCH /distributors/{distributor_id}",
        "admin",
        AREAS,
        path={"distributor_id": "{unshared_distributor_id}"},
    ),
    Example("PATCH /distributors/{distributor_id}", "distributor", {"name": "Metro Traders"}),
    Example("GET /retailers", ALL_ROLES),
    Example(
        "GET /retailers",
        "admin",
        params={"distributorId": "{distributor_id}", "areaId": "{area_id}"},
    ),
    Example("POST /retailers", "admin scout", build_retailer(**SHOP_LINKS)),
    Example("POST /retailers", "distributor", build_retailer(companyIds=["{company_id}"])),
    Example("GET /retailers/{retailer_id}", TRADING_ROLES, hidden_from="scout delivery"),
    Example(
        "PATCH /retailers/{retailer_id}",
        "admin",
        SHOP_LINKS,
        path={"retailer_id": "{unshared_retailer_id}"},
    ),
    Example("PATCH /retailers/{retailer_id}", TRADING_ROLES, {}),
    Example("GET /routes", "admin sales"),
    Example(
        "GET /routes", "admin", params={"areaId": "{area_id}", "salesUserId": "{sales_user_id}"}
    ),
    Example("POST /routes", "admin", ROUTE),
    Example(
        "POST /routes/optimize",
        "admin sales distributor delivery",
        {"retailerIds": ["{retailer_id}"]},
    ),
    Example("GET /routes/{route_id}", "admin sales"),
    Example("PATCH /routes/{route_id}", "admin", ROUTE, path=UNUSED_ROUTE),
    Example("DELETE /routes/{route_id}", "admin", path=UNUSED_ROUTE),
    Example(
        "POST /imports/retailers",
        "admin distributor",
        form={"dryRun": "true"},
        file_text="Name,Owner,Phone,Category\nCity Mart,Owner,9845000000,grocery",
    ),
]

CATALOG_EXAMPLES = [
    Example("GET /products", TRADING_ROLES),
    Example("POST /products", "admin", build_product(sku="{new_id}")),
    Example("GET /products/{product_id}", TRADING_ROLES),
    Example("PATCH /products/{product_id}", "admin", {"unit": "bottle"}),
    Example("GET /price-list", TRADING_ROLES, params={"distributorId": "{distributor_id}"}),
    Example("PUT /price-list/{product_id}", "distributor", {"inStock": True}),
    Example("GET /distributors/{distributor_id}/catalog", "retailer sales"),
    Example("GET /schemes", "admin sales"),
    Example("POST /schemes", "admin", SCHEME),
    Example("GET /schemes/{scheme_id}", "admin sales"),
    Example("PATCH /schemes/{scheme_id}", "admin", SCHEME),
    Example("DELETE /schemes/{scheme_id}", "admin"),
    Example(
        "GET /retailers/{retailer_id}/suggested-order",
        TRADING_ROLES,
        params={"distributorId": "{distributor_id}"},
    ),
    Example(
        "POST /suggested-orders/query",
        TRADING_ROLES,
        {"distributorId": "{distributor_id}", "retailerIds": ["{retailer_id}"]},
    ),
    Example(
        "POST /imports/products",
        "admin",
        form={},
        file_text="SKU,Name,Brand,Unit,Pack size,Price\n{new_id},Rice,Sunfield,bag,4,80",
    ),
    Example(
        "POST /imports/prices",
        "distributor",
        form={"dryRun": "true"},
        file_text="SKU,Price\n{sku},119",
    ),
    Example("POST /photos", "admin", form=PRODUCT_PHOTO),
    Example("GET /photos/{photo_id}", ALL_ROLES),
    Example("DELETE /photos/{photo_id}", "admin"),
]

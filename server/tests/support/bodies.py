"""Valid request bodies. Keyword arguments use the API's field names."""

from tests.support.actors import sequence


def build_product(**overrides):
    return {
        "sku": f"SKU-{next(sequence)}",
        "name": "Sunflower Oil 1 L",
        "brand": "Sunfield",
        "unit": "bottle",
        "packSize": 12,
        "basePrice": "120.00",
    } | overrides


def build_retailer(**overrides):
    return {
        "name": "Lakshmi Stores",
        "ownerName": "Shop Owner",
        "phone": f"98450{next(sequence):05d}",
        "category": "grocery",
        "distributorIds": [],
        "lat": 12.9716,
        "lng": 77.5946,
    } | overrides


def build_scheme(product_id, **overrides):
    return {
        "type": "percent",
        "value": "10",
        "minQty": 1,
        "productIds": [product_id],
        "startDate": "2020-01-01",
        "endDate": "2099-12-31",
    } | overrides


def build_route(sales_user_id, retailer_ids, **overrides):
    return {
        "name": "Market Road",
        "salesUserId": sales_user_id,
        "weekdays": [1],
        "retailerIds": retailer_ids,
    } | overrides

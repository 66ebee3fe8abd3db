"""The fields of each import and the headers that name them, most specific first."""

from collections.abc import Callable
from dataclasses import dataclass, replace

from shelfway.imports import values
from shelfway.imports.sheets import Cell


@dataclass(frozen=True)
class ImportField:
    # As in the API.
    name: str
    # Separated by commas. Case, spaces, punctuation and text in brackets do not matter.
    headers: str
    # None for a price, which is read with the decimal separator of its column.
    parse: Callable[[Cell], object] | None
    is_required: bool = False
    # A field that identifies the record in place of this required one.
    alternative: str | None = None


SKU = ImportField(
    "sku",
    "sku, sku code, product code, item code, article number, item number, item no, part number,"
    " part no, code, product id, item id, कोड",
    values.parse_sku,
)
PRODUCT_NAME = ImportField(
    "name",
    "product name, item name, name, product, item, particulars, item description, description,"
    " title, उत्पाद, नाम",
    values.parse_name,
    is_required=True,
)
PACK_SIZE = ImportField(
    "packSize",
    "pack size, units per case, per case, case size, case qty, packing, pack, size, पैक",
    values.parse_pack,
)
PRICE_HEADERS = (
    "price, unit price, price to retailer, ptr, wholesale price, trade price, selling price,"
    " sale price, rate, base price, list price, mrp, कीमत, दाम, मूल्य"
)

PRODUCT_FIELDS = [
    PRODUCT_NAME,
    ImportField("basePrice", f"base price, {PRICE_HEADERS}", None, is_required=True),
    SKU,
    ImportField("brand", "brand, brand name, manufacturer, make, vendor, ब्रांड", values.parse_label),
    ImportField("unit", "unit, uom, unit of measure, इकाई", values.parse_label),
    PACK_SIZE,
    ImportField("active", "active, is active, सक्रिय", values.parse_flag),
]

PRICE_FIELDS = [
    replace(SKU, is_required=True, alternative="name"),
    replace(PRODUCT_NAME, is_required=False),
    ImportField("price", PRICE_HEADERS, None, is_required=True, alternative="inStock"),
    ImportField("inStock", "in stock, availability, available, stock status", values.parse_flag),
    PACK_SIZE,
]

RETAILER_FIELDS = [
    ImportField(
        "name",
        "shop name, retailer name, store name, outlet name, name, shop, retailer, store, outlet,"
        " party name, customer name, दुकान, नाम",
        values.parse_name,
        is_required=True,
    ),
    ImportField(
        "phone",
        "phone, phone number, phone no, mobile, mobile number, mobile no, contact number,"
        " contact no, telephone, tel, फ़ोन, फोन, मोबाइल",
        values.parse_phone,
        is_required=True,
    ),
    ImportField(
        "ownerName",
        "owner name, owner, proprietor, contact person, contact name, मालिक",
        values.parse_name,
    ),
    ImportField("category", "category, shop type, outlet type, type, श्रेणी", values.parse_label),
    ImportField("lat", "latitude, lat", values.parse_latitude),
    ImportField("lng", "longitude, lng, lon, long", values.parse_longitude),
]

# A distributor links its shops to itself and has no areas.
COMPANY_RETAILER_FIELDS = [
    *RETAILER_FIELDS,
    ImportField("area", "area, area name, territory, क्षेत्र", values.parse_name),
    ImportField("distributor", "distributor, distributor name, वितरक", values.parse_name),
]

from collections.abc import Sequence
from itertools import count

from pydantic.alias_generators import to_camel
from sqlalchemy import Select
from sqlalchemy.orm import Session

from shelfway.catalog.models import Product
from shelfway.catalog.products import select_visible_products
from shelfway.companies.models import Company
from shelfway.core.clock import get_current_time
from shelfway.core.errors import RequiredValueError
from shelfway.core.models import generate_id
from shelfway.core.money import format_money
from shelfway.imports.parsing import ParsedRow
from shelfway.imports.plans import (
    ImportPlan,
    RecordRow,
    build_update,
    find_changes,
    get_single_match,
)
from shelfway.imports.product_matching import ProductIndex, get_pack_description
from shelfway.imports.schemas import RowAction
from shelfway.imports.values import parse_name
from shelfway.memberships.models import ActiveMembership

DEFAULT_UNIT = "piece"
DEFAULT_PACK_SIZE = 1
MAX_BRAND_LENGTH = 60
COLUMNS = {
    to_camel(column): column
    for column in ("name", "brand", "unit", "pack_size", "base_price", "active")
}


class ProductPlanner:
    """Matches rows to products by SKU, or by name when the file has no SKUs."""

    @staticmethod
    def select_records(membership: ActiveMembership) -> Select[Product]:
        return select_visible_products(membership)

    def __init__(
        self, session: Session, membership: ActiveMembership, rows: Sequence[ParsedRow]
    ) -> None:
        self.plan = ImportPlan()
        self.company = session.get_one(Company, membership.org_id)
        statement = self.select_records(membership).with_only_columns(*Product.__table__.columns)
        self.index = ProductIndex(session.execute(statement).all(), rows)
        self.has_skus = any("sku" in row.values for row in rows)
        skus = (f"SKU-{number:05d}" for number in count(1))
        self.unused_skus = (sku for sku in skus if not self.index.find_by_sku(sku))
        self.now = get_current_time()

    def add_row(self, row: ParsedRow) -> None:
        values = dict(row.values)
        pack_description = get_pack_description(row)
        if pack_description:
            del values["packSize"]
        if not self.has_skus:
            key_field = "name"
            values["name"] = parse_name(self.index.resolve_name(row))
            matches = self.index.find_by_name(values["name"])
        elif "sku" in values:
            key_field = "sku"
            matches = self.index.find_by_sku(values["sku"])
        else:
            raise RequiredValueError(field="sku")
        self.plan.check_not_repeated(row, values[key_field].casefold(), field=key_field)
        row = ParsedRow(row.number, values)
        if matches:
            self.add_update(row, get_single_match(matches, field=key_field))
        else:
            self.add_insert(row, pack_description)

    def add_insert(self, row: ParsedRow, pack_description: str | None) -> None:
        plan, name, price = self.plan, row.values["name"], row.values["basePrice"]
        sku = row.values.get("sku") or next(self.unused_skus)
        if not self.has_skus:
            plan.default_counts["sku", None] += 1
        if pack_description and "unit" not in row.values:
            # The price of such a row is the price of that pack.
            unit = pack_description
            plan.default_counts["unit", None] += 1
        else:
            unit = plan.resolve_value(row, "unit", DEFAULT_UNIT)
        plan.inserts[Product].append(
            {
                "id": generate_id(),
                "created_at": self.now,
                "company_id": self.company.id,
                "sku": sku,
                "sku_key": sku.casefold(),
                "name": name,
                "name_key": name.casefold(),
                "brand": plan.resolve_value(row, "brand", self.company.name[:MAX_BRAND_LENGTH]),
                "unit": unit,
                "pack_size": plan.resolve_value(row, "packSize", DEFAULT_PACK_SIZE),
                "base_price": price,
                "active": row.values.get("active", True),
            }
        )
        self.record_action(row, RowAction.CREATE, key=sku)

    def add_update(self, row: ParsedRow, product: RecordRow) -> None:
        changes = find_changes(product, row, COLUMNS)
        if changes:
            self.plan.updates[Product].append(build_update(product, changes))
            self.record_action(
                row,
                RowAction.UPDATE,
                key=product.sku,
                previous_price=format_money(product.base_price),
                changed_fields=[name for name, column in COLUMNS.items() if column in changes],
            )

    def record_action(self, row: ParsedRow, action: RowAction, **details: object) -> None:
        self.plan.changed_catalogs.add((self.company.id, None))
        self.plan.record_action(
            row,
            action,
            name=row.values["name"],
            price=format_money(row.values["basePrice"]),
            currency=self.company.currency,
            **details,
        )

from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from shelfway.catalog.models import PriceListItem, Product
from shelfway.catalog.price_lists import select_price_list
from shelfway.companies.models import Company
from shelfway.core.money import format_money
from shelfway.imports.parsing import ParsedRow
from shelfway.imports.plans import ImportPlan, RecordRow, find_changes, get_single_match
from shelfway.imports.product_matching import ProductIndex
from shelfway.imports.schemas import RowAction
from shelfway.memberships.models import ActiveMembership

COLUMNS = {"price": "price", "inStock": "in_stock"}
NEW_ITEM_VALUES = {"price": None, "in_stock": True}


class PricePlanner:
    """Sets a distributor's price and stock of existing products, matched by SKU or by name."""

    @staticmethod
    def select_records(membership: ActiveMembership) -> Select[PriceListItem]:
        return select(PriceListItem).filter_by(distributor_id=membership.org_id)

    def __init__(
        self, session: Session, membership: ActiveMembership, rows: Sequence[ParsedRow]
    ) -> None:
        self.plan = ImportPlan()
        self.distributor_id = membership.org_id
        price_list = select_price_list.bind(membership, distributor_id=membership.org_id)
        statement = price_list.with_only_columns(
            Product.id,
            Product.company_id,
            Product.sku,
            Product.name,
            Product.base_price,
            Company.currency,
            # Both are null for a product without a price list item.
            PriceListItem.price,
            PriceListItem.in_stock,
        )
        self.index = ProductIndex(session.execute(statement).all(), rows)

    def add_row(self, row: ParsedRow) -> None:
        key_field = "sku" if "sku" in row.values else "name"
        product = get_single_match(self.find_products(row), field=key_field)
        self.plan.check_not_repeated(row, product.id, field=key_field)
        changes = find_changes(product, row, COLUMNS)
        if not changes:
            return
        is_new = product.in_stock is None
        key = {"distributor_id": self.distributor_id, "product_id": product.id}
        if is_new:
            self.plan.inserts[PriceListItem].append(key | NEW_ITEM_VALUES | changes)
        else:
            self.plan.updates[PriceListItem].append(key | changes)
        self.plan.changed_catalogs.add((product.company_id, self.distributor_id))
        self.plan.record_action(
            row,
            RowAction.CREATE if is_new else RowAction.UPDATE,
            name=product.name,
            key=product.sku,
            price=format_money(changes.get("price", product.price) or product.base_price),
            previous_price=format_money(product.price or product.base_price),
            currency=product.currency,
            changed_fields=[name for name, column in COLUMNS.items() if column in changes],
        )

    def find_products(self, row: ParsedRow) -> list[RecordRow]:
        if "sku" not in row.values:
            return self.index.find_by_name(self.index.resolve_name(row))
        products = self.index.find_by_sku(row.values["sku"])
        # Two companies can use one SKU.
        if len(products) > 1 and "name" in row.values:
            named_products = self.index.find_by_name(row.values["name"])
            return [product for product in products if product in named_products] or products
        return products

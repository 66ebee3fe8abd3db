from collections import Counter
from collections.abc import Sequence

from shelfway.imports.parsing import ParsedRow
from shelfway.imports.plans import RecordRow, index_by_text
from shelfway.imports.values import build_match_key


def get_pack_description(row: ParsedRow) -> str | None:
    """Return the pack size if it is written in words, such as "5 kg"."""
    pack = row.values.get("packSize")
    return pack if isinstance(pack, str) else None


class ProductIndex:
    """Finds the existing products that the rows of one file refer to."""

    def __init__(self, products: Sequence[RecordRow], rows: Sequence[ParsedRow]) -> None:
        self.products_by_sku = index_by_text(products, lambda product: product.sku)
        self.products_by_name = index_by_text(products, lambda product: product.name)
        self.name_counts = Counter(row.values.get("name", "").casefold() for row in rows)

    def find_by_sku(self, sku: str) -> list[RecordRow]:
        return self.products_by_sku.get(build_match_key(sku), [])

    def find_by_name(self, name: str) -> list[RecordRow]:
        return self.products_by_name.get(build_match_key(name), [])

    def resolve_name(self, row: ParsedRow) -> str:
        """Return the name, followed by the pack where only that tells two products apart."""
        name: str = row.values["name"]
        pack = get_pack_description(row)
        if pack and (self.name_counts[name.casefold()] > 1 or self.find_by_name(f"{name} {pack}")):
            return f"{name} {pack}"
        return name

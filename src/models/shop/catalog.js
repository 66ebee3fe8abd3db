import {parseMoney} from '../../utils/money';
import {parseScheme} from '../order/pricing';

const NO_SCHEMES = [];

/** One distributor's products and schemes, indexed for search and pricing. Immutable. */
export class Catalog {
  /** @param {import('../../services/api/schema').CatalogSnapshot} snapshot */
  constructor({companies, products, schemes}) {
    const companiesById = new Map(
      companies.map(company => [company.id, company]),
    );
    this.companies = companies;
    this.products = products.map(product => ({
      ...product,
      company: companiesById.get(product.companyId),
      unitPrice: parseMoney(product.price),
      searchKey:
        `${product.name} ${product.brand} ${product.sku}`.toLowerCase(),
    }));
    this.productsById = new Map(
      this.products.map(product => [product.id, product]),
    );
    this.brands = [...new Set(products.map(product => product.brand))].sort();
    this.schemesByProductId = new Map();
    for (const scheme of schemes.map(parseScheme)) {
      for (const productId of scheme.productIds) {
        this.schemesByProductId.set(productId, [
          ...this.#listSchemes(productId),
          scheme,
        ]);
      }
    }
  }

  /** Lists the products whose name, brand or SKU holds every word of `text`. */
  searchProducts(text) {
    const words = text.toLowerCase().split(/\s+/).filter(Boolean);
    return words.reduce(
      (products, word) =>
        products.filter(product => product.searchKey.includes(word)),
      this.products,
    );
  }

  /** `date` is YYYY-MM-DD in the company's time zone. */
  listEligibleSchemes(productId, {date, areaId}) {
    return this.#listSchemes(productId).filter(
      ({startDate, endDate, areaIds}) =>
        startDate <= date &&
        date <= endDate &&
        (areaIds === null || areaIds.includes(areaId)),
    );
  }

  #listSchemes(productId) {
    return this.schemesByProductId.get(productId) ?? NO_SCHEMES;
  }
}

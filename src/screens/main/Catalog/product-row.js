import {ProductThumbnail} from '../../../components';

/** Returns the ListRow props of a product, shared by the catalog, the price list and pickers. */
export const describeProduct = product => ({
  leading: <ProductThumbnail product={product} size={48} />,
  title: product.name,
  subtitle: `${product.sku} · ${product.brand}`,
});

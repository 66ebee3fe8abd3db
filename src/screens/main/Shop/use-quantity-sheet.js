import {useState} from 'react';
import {QuantitySheet} from '../../../components';

/** Returns the sheet for typing a cart quantity, and the function that opens it for a product. */
export const useQuantitySheet = cart => {
  const [product, setProduct] = useState(null);
  const sheet = product && (
    <QuantitySheet
      name={product.name}
      value={cart.getQty(product.id)}
      packSize={product.packSize}
      onChange={qty => cart.setQty(product, qty)}
      onRemove={() => cart.removeProduct(product.id)}
      onClose={() => setProduct(null)}
    />
  );
  return [sheet, setProduct];
};

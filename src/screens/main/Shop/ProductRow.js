import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {PRODUCT_UNITS} from '../../../models/product/product';
import {describeScheme} from '../../../models/scheme/scheme';
import {describeLineBenefit} from '../../../models/scheme/scheme-prompt';
import {formatCurrency} from '../../../utils/format-number';
import {CartProductRow} from './CartProductRow';

const describePack = (t, {brand, unit, packSize}) => {
  if (packSize > 1) {
    return `${brand} · ${t('shop.perCase', {packSize})}`;
  }
  // An imported unit, such as "500 g", says what the price is for.
  return PRODUCT_UNITS.includes(unit) ? brand : `${brand} · ${unit}`;
};

export const ProductRow = observer(({cart, product, onEditQuantity}) => {
  const {t} = useTranslation();
  const {currency} = product.company;
  const line = cart.priceProduct(product, cart.getQty(product.id));
  const scheme = line.scheme ?? cart.listSchemes(product)[0];
  const benefit = describeLineBenefit(line, currency);
  return (
    <CartProductRow
      cart={cart}
      product={product}
      qty={line.qty}
      subtitle={benefit ?? describePack(t, product)}
      subtitleColor={benefit ? 'success' : 'muted'}
      amount={formatCurrency(product.unitPrice, currency)}
      badgeText={scheme && describeScheme(scheme, currency)}
      onEditQuantity={onEditQuantity}
    />
  );
});

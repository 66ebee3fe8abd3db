import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {describeScheme} from '../../../models/scheme/scheme';
import {formatCurrency} from '../../../utils/format-number';
import {CartProductRow} from './CartProductRow';

export const ProductRow = observer(({cart, product, onEditQuantity}) => {
  const {t} = useTranslation();
  const {brand, packSize, unitPrice, company} = product;
  const qty = cart.getQty(product.id);
  const scheme =
    cart.priceProduct(product, qty).scheme ?? cart.listSchemes(product)[0];
  return (
    <CartProductRow
      cart={cart}
      product={product}
      qty={qty}
      subtitle={
        packSize > 1 ? `${brand} · ${t('shop.perCase', {packSize})}` : brand
      }
      amount={formatCurrency(unitPrice, company.currency)}
      badgeText={scheme && describeScheme(scheme, company.currency)}
      onEditQuantity={onEditQuantity}
    />
  );
});

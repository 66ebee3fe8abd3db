import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {describeLineBenefit} from '../../../models/scheme/scheme-prompt';
import {formatCurrency, formatNumber} from '../../../utils/format-number';
import {CartProductRow} from '../Shop/CartProductRow';
import {UnavailableProductRow} from './UnavailableProductRow';

export const CartLine = observer(({cart, product, onEditQuantity}) => {
  // Renders the badge again when the language changes.
  useTranslation();
  const {currency} = product.company;
  const line = cart.priceProduct(product, cart.getQty(product.id));
  const {qty, net} = line;
  return (
    <CartProductRow
      cart={cart}
      product={product}
      qty={qty}
      subtitle={`${formatNumber(qty)} × ${formatCurrency(product.unitPrice, currency)}`}
      amount={formatCurrency(net, currency)}
      badgeText={describeLineBenefit(line, currency)}
      onEditQuantity={onEditQuantity}
    />
  );
});

export const UnavailableCartLine = observer(
  ({cart, line: {productId, name}}) => {
    const {t} = useTranslation();
    return (
      <UnavailableProductRow
        name={name}
        isInCatalog={cart.catalog.productsById.has(productId)}
        action={
          <Button
            compact
            variant="danger"
            title={t('common.remove')}
            label={t('cart.removeProduct', {name})}
            onPress={() => cart.removeProduct(productId)}
          />
        }
      />
    );
  },
);

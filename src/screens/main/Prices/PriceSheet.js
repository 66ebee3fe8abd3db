import {useTranslation} from 'react-i18next';
import {
  AmountField,
  Button,
  FormError,
  Sheet,
  ToggleField,
} from '../../../components';
import {useServerForm, useWorkspaceStore} from '../../../hooks';
import {PriceListStore} from '../../../models/price/price-list-store';
import {formatAmount} from '../../../utils/format-number';
import {normalizeTypedAmount} from '../../../utils/money';
import {showToast} from '../../../utils/toasts';
import {allowBlank, priceRules} from '../../../utils/validation';

/** Edits one item of the price list; mount it to open it. */
export const PriceSheet = ({item, onClose}) => {
  const {t} = useTranslation();
  const store = useWorkspaceStore(PriceListStore);
  const {productId, name, price, basePrice, currency, inStock} = item;
  const form = useServerForm({
    price: item.isOverridden ? price : '',
    inStock,
  });
  const submitPrice = form.submitWith(async values => {
    await store.updatePrice(productId, {
      price: normalizeTypedAmount(values.price) || null,
      inStock: values.inStock,
    });
    onClose();
    showToast(t('prices.saved', {name}));
  });

  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <AmountField
        isClearable
        control={form.control}
        name="price"
        rules={allowBlank(priceRules)}
        label={t('prices.ownPrice')}
        hint={t('prices.ownPriceHint', {
          amount: formatAmount(basePrice, currency),
        })}
        placeholder={basePrice}
        currency={currency}
        onSubmitEditing={submitPrice}
      />
      <ToggleField
        control={form.control}
        name="inStock"
        title={t('prices.inStock')}
        subtitle={t('prices.inStockHint')}
      />
      <FormError control={form.control} />
      <Button title={t('common.save')} onPress={submitPrice} />
    </Sheet>
  );
};

import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Divider,
  FormScreen,
  ListCard,
  ListRow,
  Notice,
  ProductThumbnail,
  QuantityStepper,
  RetryNotice,
  Text,
  ValueRow,
} from '../../../components';
import {useIsNarrow, useServerForm, useWorkspaceStore} from '../../../hooks';
import {OrderBookStore} from '../../../models/order/order-book-store';
import {formatAmount, formatNumber} from '../../../utils/format-number';
import {showToast} from '../../../utils/toasts';

const describeChange = (before, after) =>
  before === after ? before : `${before} → ${after}`;

const EditableLine = ({line, preview = line, qty, currency, onChange}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const units = {from: formatNumber(line.qty), to: formatNumber(qty)};
  return (
    <ListRow
      leading={!isNarrow && <ProductThumbnail product={line} size={44} />}
      title={line.name}
      subtitle={describeChange(
        formatAmount(line.net, currency),
        formatAmount(preview.net, currency),
      )}
      action={
        <QuantityStepper
          name={line.name}
          value={qty}
          max={line.qty}
          onChange={onChange}
        />
      }>
      {qty < line.qty && (
        <Text variant="caption" color="warning">
          {qty === 0
            ? t('orderDetail.removed', units)
            : t('orderDetail.reduced', units)}
        </Text>
      )}
      {line.freeQty > 0 && (
        <Text variant="caption" color="success">
          {t('orderDetail.free', {
            qty: describeChange(
              formatNumber(line.freeQty),
              formatNumber(preview.freeQty),
            ),
          })}
        </Text>
      )}
    </ListRow>
  );
};

/** Lowers the quantities of `route.params.order`. The server prices each change as it is made. */
const EditQuantitiesScreen = observer(({route}) => {
  const {t} = useTranslation();
  const {order} = route.params;
  const {id, number, currency} = order;
  const store = useWorkspaceStore(OrderBookStore);
  const lines = order.lines.filter(line => line.qty > 0);
  const form = useServerForm({quantities: lines.map(line => line.qty)});
  const {field} = useController({control: form.control, name: 'quantities'});
  const quantities = field.value;

  const listEntries = () =>
    form
      .getValues('quantities')
      .map((qty, index) => ({productId: lines[index].productId, qty}));
  const [preview] = useState(() =>
    store.createReductionPreview(id, listEntries),
  );
  const setQty = (index, qty) => {
    field.onChange(
      quantities.map((value, valueIndex) =>
        valueIndex === index ? qty : value,
      ),
    );
    preview.load();
  };
  const save = async () => {
    const reductions = listEntries().filter(
      ({qty}, index) => qty < lines[index].qty,
    );
    if (reductions.length > 0) {
      await store.reduceOrderLines(id, reductions);
      showToast(t('editQuantities.savedToast', {number}));
    }
  };
  const isPreviewCurrent = !preview.isLoading && !preview.error;

  return (
    <FormScreen
      form={form}
      title={t('editQuantities.title')}
      subtitle={`${number} · ${order.retailerName}`}
      submitTitle={t('editQuantities.save')}
      onSubmit={save}>
      <Notice text={t('editQuantities.hint')} />
      <ListCard>
        {lines.map((line, index) => (
          <EditableLine
            key={line.productId}
            line={line}
            preview={preview.data?.lines[index]}
            qty={quantities[index]}
            currency={currency}
            onChange={qty => setQty(index, qty)}
          />
        ))}
      </ListCard>
      <Card>
        <ValueRow
          label={t('editQuantities.netBefore')}
          value={formatAmount(order.net, currency)}
        />
        <Divider />
        <ValueRow
          isTotal
          label={t('editQuantities.netAfter')}
          value={
            preview.error
              ? '–'
              : formatAmount(preview.data?.net ?? order.net, currency)
          }
          color={isPreviewCurrent ? 'title' : 'muted'}
        />
        {preview.error && (
          <RetryNotice error={preview.error} onRetry={preview.load} />
        )}
      </Card>
    </FormScreen>
  );
});

export default EditQuantitiesScreen;

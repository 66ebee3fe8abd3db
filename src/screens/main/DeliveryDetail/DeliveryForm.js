import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  FormScreen,
  ListCard,
  LocationErrorNotice,
  PhotoField,
  ReasonSheet,
  TextField,
  ValueRow,
} from '../../../components';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {
  useLocationAction,
  useServerForm,
  useServices,
  useWorkspaceStore,
} from '../../../hooks';
import {
  buildEntries,
  calculateDeliveredLines,
} from '../../../models/delivery/delivery';
import {DeliveryRunStore} from '../../../models/delivery/delivery-run-store';
import {listPresetReasons} from '../../../models/reason/preset-reasons';
import {sumBy} from '../../../utils/collections';
import {formatCurrency} from '../../../utils/format-number';
import {requiredRules} from '../../../utils/validation';
import {DeliveryLineRow} from './DeliveryLineRow';
import {ShortReasonCard} from './ShortReasonCard';

const buildDefaultValues = (stop, {payload, summary} = {}) => ({
  entries: buildEntries(stop, payload?.lines ?? []),
  shortReason: payload?.shortReason ?? '',
  receivedBy: payload?.receivedBy ?? '',
  photo: summary?.photoPath ? {path: summary.photoPath} : null,
});

/**
 * Records the outcome of a dispatched stop, or corrects its `refusedItem`, and passes the queue
 * item to `onQueued`.
 */
export const DeliveryForm = ({
  stop,
  refusedItem,
  headerProps,
  notices,
  onQueued,
}) => {
  const {t} = useTranslation();
  const {location} = useServices();
  const store = useWorkspaceStore(DeliveryRunStore);
  const form = useServerForm(buildDefaultValues(stop, refusedItem));
  const {control} = form;
  const {field: entriesField} = useController({control, name: 'entries'});
  const {runAction, errorCode} = useLocationAction();
  const [isReportingFailure, setIsReportingFailure] = useState(false);
  const deliveredLines = calculateDeliveredLines(stop, entriesField.value);

  const saveDelivery = async ({photo, ...values}) => {
    const proof = {...values, photoPath: photo?.path};
    if (refusedItem) {
      return store.correctDelivery(refusedItem, stop, proof);
    }
    const position = await runAction(() => location.getCurrentPosition());
    return position && store.completeDelivery(stop, {...proof, position});
  };

  return (
    <FormScreen
      form={form}
      {...headerProps}
      backIcon="chevron-left"
      submitTitle={refusedItem ? t('sync.resend') : t('delivery.complete')}
      onSubmit={saveDelivery}
      onSaved={onQueued}
      footerNotice={errorCode && <LocationErrorNotice code={errorCode} />}
      secondaryButton={
        !refusedItem && (
          <Button
            variant="danger"
            title={t('delivery.notDelivered')}
            onPress={() => setIsReportingFailure(true)}
          />
        )
      }>
      {notices}
      <ListCard>
        {stop.lines.map((line, index) => (
          <DeliveryLineRow
            key={line.productId}
            line={line}
            delivered={deliveredLines[index]}
            onChange={entry =>
              entriesField.onChange({
                ...entriesField.value,
                [line.productId]: entry,
              })
            }
          />
        ))}
      </ListCard>
      {deliveredLines.some(line => line.isShort) && (
        <ShortReasonCard control={control} />
      )}
      <Card>
        <TextField
          control={control}
          name="receivedBy"
          rules={requiredRules}
          label={t('delivery.receivedBy')}
          placeholder={t('delivery.receivedByHint')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <PhotoField
          control={control}
          name="photo"
          title={t('delivery.takePhoto')}
        />
      </Card>
      <ValueRow
        isTotal
        label={t('delivery.deliveredValue')}
        value={formatCurrency(
          sumBy(deliveredLines, line => line.deliveredNet),
          stop.currency,
        )}
      />
      {isReportingFailure && (
        <ReasonSheet
          title={t('delivery.whyFailed')}
          suggestions={listPresetReasons('failedAttempt')}
          submitTitle={t('delivery.recordFailure')}
          onSubmit={async reason =>
            onQueued(await store.recordFailedAttempt(stop, reason))
          }
          onClose={() => setIsReportingFailure(false)}
        />
      )}
    </FormScreen>
  );
};

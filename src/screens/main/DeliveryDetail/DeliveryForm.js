import {useRef, useState} from 'react';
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
import {useServerForm, useServices, useWorkspaceStore} from '../../../hooks';
import {calculateDeliveredLines} from '../../../models/delivery/delivery';
import {DeliveryRunStore} from '../../../models/delivery/delivery-run-store';
import {sumBy} from '../../../utils/collections';
import {formatCurrency} from '../../../utils/format-number';
import {requiredRules} from '../../../utils/validation';
import {DeliveryLineRow} from './DeliveryLineRow';
import {ShortReasonCard} from './ShortReasonCard';

/** Records the outcome of a dispatched stop, and passes its queue item to `onQueued`. */
export const DeliveryForm = ({stop, headerProps, notices, onQueued}) => {
  const {t} = useTranslation();
  const {location} = useServices();
  const store = useWorkspaceStore(DeliveryRunStore);
  const form = useServerForm({entries: {}, receivedBy: '', photo: null});
  const {control} = form;
  const {field: entriesField} = useController({control, name: 'entries'});
  const [locationErrorCode, setLocationErrorCode] = useState(null);
  const [isReportingFailure, setIsReportingFailure] = useState(false);
  const scrollRef = useRef(null);
  const deliveredLines = calculateDeliveredLines(stop, entriesField.value);

  const complete = async ({entries, receivedBy, shortReason, photo}) => {
    setLocationErrorCode(null);
    let position;
    try {
      position = await location.getCurrentPosition();
    } catch (error) {
      setLocationErrorCode(error.code);
      return false;
    }
    return store.completeDelivery(stop, {
      entries,
      receivedBy,
      shortReason,
      position,
      photoPath: photo?.path,
    });
  };

  return (
    <FormScreen
      form={form}
      {...headerProps}
      backIcon="chevron-left"
      submitTitle={t('delivery.complete')}
      onSubmit={complete}
      onSaved={onQueued}
      scrollRef={scrollRef}
      footerNotice={
        locationErrorCode && <LocationErrorNotice code={locationErrorCode} />
      }
      secondaryButton={
        <Button
          variant="danger"
          title={t('delivery.notDelivered')}
          onPress={() => setIsReportingFailure(true)}
        />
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
        <ShortReasonCard
          control={control}
          onReveal={() => scrollRef.current.scrollToEnd()}
        />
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
          suggestions={t('delivery.failureReasons', {returnObjects: true})}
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

import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  Row,
  Screen,
  Text,
  ValueRow,
} from '../../../components';
import {useQueueOutcome} from '../../../hooks';
import {
  describeOutcome,
  describeQueueError,
} from '../../../models/delivery/delivery-labels';
import {translateReason} from '../../../models/reason/preset-reasons';
import {formatAmount} from '../../../utils/format-number';

const OutcomeCard = ({
  item: {
    type,
    payload,
    summary: {stop, outcome},
  },
  hasFailed,
}) => {
  const {t} = useTranslation();
  return (
    <Card title={stop.retailerName}>
      <Row spread wrap>
        <Text>{stop.orderNumber}</Text>
        {hasFailed ? (
          <Badge tone="danger" text={t('delivery.notSent')} />
        ) : (
          <Badge {...describeOutcome(outcome)} />
        )}
      </Row>
      {type === 'delivery' ? (
        <>
          <ValueRow
            label={t('delivery.receivedBy')}
            value={payload.receivedBy}
          />
          <ValueRow
            label={t('delivery.deliveredValue')}
            value={formatAmount(outcome.deliveredNet, stop.currency)}
          />
        </>
      ) : (
        <ValueRow
          label={t('common.reason')}
          value={translateReason(payload.reason)}
        />
      )}
    </Card>
  );
};

/** Follows a queued delivery or failed attempt until the server has it. */
export const DeliveryConfirmation = observer(({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outcome, error, iconProps} = useQueueOutcome([item]);

  const footer = error ? (
    <Button
      grow
      title={t('sync.title')}
      onPress={() => navigation.replace('SyncStatus')}
    />
  ) : (
    <Button grow title={t('common.done')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        {...iconProps}
        title={t(`deliveryConfirmation.${item.type}.${outcome}`)}
        message={
          error
            ? describeQueueError({type: item.type, error})
            : t(`deliveryConfirmation.${outcome}Message`)
        }>
        <OutcomeCard item={item} hasFailed={Boolean(error)} />
      </EmptyState>
    </Screen>
  );
});

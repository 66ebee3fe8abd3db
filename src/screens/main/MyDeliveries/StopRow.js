import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Badge, IconTile, ListRow} from '../../../components';
import {isOpen} from '../../../models/delivery/delivery';
import {describeOutcome} from '../../../models/delivery/delivery-labels';
import {formatTime} from '../../../utils/dates';
import {formatAmount} from '../../../utils/format-number';

const getDestination = stop => {
  if (stop.queuedItem) {
    return ['SyncStatus'];
  }
  if (isOpen(stop)) {
    return ['DeliveryDetail', {deliveryId: stop.id}];
  }
  return (
    stop.status === 'delivered' && ['OrderDetail', {orderId: stop.orderId}]
  );
};

const StopBadge = ({stop}) => {
  const {t} = useTranslation();
  if (stop.queuedItem?.error) {
    return <Badge tone="danger" text={t('sync.failed')} />;
  }
  if (isOpen(stop)) {
    return <Badge text={t('delivery.notDispatched')} />;
  }
  return (
    <Badge
      {...describeOutcome(stop)}
      icon={stop.queuedItem && 'clock-outline'}
    />
  );
};

/** `trailing` and `tone` replace those that the stop's status gives. */
export const StopRow = ({stop, tone, trailing}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const destination = getDestination(stop);
  const isReady = isOpen(stop) && stop.orderStatus === 'dispatched';
  const details = isOpen(stop)
    ? [
        stop.areaName,
        t('common.itemCount', {count: stop.lineCount}),
        formatAmount(stop.net, stop.currency, {trimZeros: true}),
      ]
    : [
        stop.status === 'failed'
          ? stop.failureReason
          : formatAmount(stop.deliveredNet, stop.currency),
        formatTime(stop.statusChangedAt),
      ];
  return (
    <ListRow
      leading={
        <IconTile
          text={String(stop.number)}
          tone={tone ?? (isOpen(stop) ? 'muted' : describeOutcome(stop).tone)}
        />
      }
      title={stop.retailerName}
      subtitle={details.join(' · ')}
      trailing={isReady ? trailing : <StopBadge stop={stop} />}
      onPress={
        destination ? () => navigation.navigate(...destination) : undefined
      }
    />
  );
};

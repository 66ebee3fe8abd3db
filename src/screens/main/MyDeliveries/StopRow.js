import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, IconTile, ListRow, Row} from '../../../components';
import {useIsNarrow} from '../../../hooks';
import {isRootAreaName} from '../../../models/area/area';
import {hasSyncError, isOpen} from '../../../models/delivery/delivery';
import {describeOutcome} from '../../../models/delivery/delivery-labels';
import {translateReason} from '../../../models/reason/preset-reasons';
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
  if (isOpen(stop)) {
    return <Badge text={t('delivery.notDispatched')} />;
  }
  const queueIcon = hasSyncError(stop)
    ? 'alert-circle-outline'
    : 'clock-outline';
  return (
    <Badge {...describeOutcome(stop)} icon={stop.queuedItem && queueIcon} />
  );
};

/** `trailing` and `tone` replace those that the stop's status gives. */
export const StopRow = ({stop, tone, trailing}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const destination = getDestination(stop);
  const isReady = isOpen(stop) && stop.orderStatus === 'dispatched';
  const details = isOpen(stop)
    ? [
        isRootAreaName(stop.areaName) ? stop.orderNumber : stop.areaName,
        t('common.itemCount', {count: stop.lineCount}),
        formatAmount(stop.net, stop.currency, {trimZeros: true}),
      ]
    : [
        stop.status === 'failed'
          ? translateReason(stop.failureReason)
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
      trailing={isReady ? trailing : !isNarrow && <StopBadge stop={stop} />}
      onPress={
        destination ? () => navigation.navigate(...destination) : undefined
      }>
      {!isReady && isNarrow && (
        <Row style={styles.badge}>
          <StopBadge stop={stop} />
        </Row>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({badge: {marginTop: 4}});

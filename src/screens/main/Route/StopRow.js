import {useNavigation} from '@react-navigation/native';
import i18next from 'i18next';
import {compareStructural} from 'mobx';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, IconTile, ListRow} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {translateReason} from '../../../models/reason/preset-reasons';
import {formatCategory} from '../../../models/retailer/category';
import {describeOutcome} from '../../../models/visit/visit';
import {sumBy} from '../../../utils/collections';
import {formatAge, formatTime} from '../../../utils/dates';
import {formatCurrency, formatNumber} from '../../../utils/format-number';
import {parseMoney} from '../../../utils/money';

export const STOP_TONES = {
  pending: 'primary',
  visited: 'muted',
  ordered: 'success',
  skipped: 'warning',
};

/** The executive's last order at the shop, or else its area. */
export const describeRetailer = ({recentOrders, areaName}) =>
  recentOrders.length > 0
    ? i18next.t('route.lastOrder', {age: formatAge(recentOrders[0].bookedAt)})
    : areaName;

export const describeStop = (
  {status, retailer, visit, skip, orders},
  currency,
) => {
  switch (status) {
    case 'ordered': {
      const value = sumBy(orders, order => parseMoney(order.net));
      return `${formatCurrency(value, currency)} · ${formatTime(orders.at(-1).bookedAt)}`;
    }
    case 'visited':
      return visit.outcome === 'ordered'
        ? i18next.t('route.orderVoid')
        : describeOutcome(visit);
    case 'skipped':
      return translateReason(skip.reason);
    default:
      return `${formatCategory(retailer.category)} · ${describeRetailer(retailer)}`;
  }
};

export const StopTile = ({
  stop: {number, status},
  tone = STOP_TONES[status],
}) =>
  number ? (
    <IconTile text={formatNumber(number)} tone={tone} />
  ) : (
    <IconTile icon="store-outline" tone={tone} />
  );

export const StopBadge = ({status}) => {
  const {t} = useTranslation();
  return <Badge text={t(`stopStatus.${status}`)} tone={STOP_TONES[status]} />;
};

/**
 * A shop with today's status. A shop off the route has no number, and is never "pending".
 * Each write rebuilds every `stop`, so the props are compared by value.
 */
export const StopRow = memo(({stop}) => {
  // Renders `describeStop` again when the language changes.
  useTranslation();
  const navigation = useNavigation();
  const {currency} = useWorkspace().membership;
  const hasBadge = stop.number || stop.status !== 'pending';
  return (
    <ListRow
      leading={<StopTile stop={stop} />}
      title={stop.retailer.name}
      subtitle={describeStop(stop, currency)}
      trailing={hasBadge ? <StopBadge status={stop.status} /> : undefined}
      onPress={() => navigation.navigate('Visit', {retailer: stop.retailer})}
    />
  );
}, compareStructural);

import {useNavigation} from '@react-navigation/native';
import {compareStructural} from 'mobx';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, IconTile, ListRow} from '../../../components';
import {useWorkspace} from '../../../hooks';
import {formatNumber} from '../../../utils/format-number';
import {STOP_TONES, describeStop} from './stop-labels';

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

import i18next from 'i18next';
import {View} from 'react-native';
import {formatNumber} from '../../utils/format-number';
import {Badge} from '../Badge/Badge';

const DIRECTIONS = {
  [-1]: {name: 'down', tone: 'danger', icon: 'trending-down'},
  0: {name: 'flat', tone: 'muted', icon: 'trending-neutral'},
  1: {name: 'up', tone: 'success', icon: 'trending-up'},
};

/** Returns the `text`, `icon`, `tone` and spoken `label` of a change, or null without one. */
export const describeChange = (change, {isPoints} = {}) => {
  if (change === null) {
    return null;
  }
  const {name, tone, icon} = DIRECTIONS[Math.sign(Math.round(change * 10))];
  const size = Math.abs(change);
  const value = formatNumber(size, size < 100 ? 1 : 0);
  const text = isPoints ? i18next.t('change.points', {value}) : `${value}%`;
  return {text, tone, icon, label: i18next.t(`change.${name}`, {text})};
};

/** `change` is the result of `describeChange`. */
export const ChangeBadge = ({change}) =>
  change && (
    <View accessible role="img" aria-label={change.label}>
      <Badge text={change.text} tone={change.tone} icon={change.icon} />
    </View>
  );

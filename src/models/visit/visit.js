import i18next from 'i18next';
import {formatDistance} from '../../utils/distance';
import {translateReason} from '../reason/preset-reasons';

// The server applies the same limit, and its result replaces the phone's.
const MAX_COMPLIANT_DISTANCE_M = 200;

/** Returns why a visit is non-compliant: 'mocked', 'unverified' or 'far'; otherwise null. */
export const getVisitFlag = ({locationMocked, distanceM}) => {
  if (locationMocked) {
    return 'mocked';
  }
  if (distanceM === null) {
    return 'unverified';
  }
  return distanceM > MAX_COMPLIANT_DISTANCE_M ? 'far' : null;
};

export const describeDistance = visit =>
  i18next.t(`visitDistance.${getVisitFlag(visit) ?? 'near'}`, {
    distance: formatDistance(visit.distanceM ?? 0),
  });

export const describeOutcome = ({outcome, reason, checkOutAt}) =>
  translateReason(reason) ??
  i18next.t(`visitOutcome.${outcome ?? (checkOutAt ? 'autoClosed' : 'open')}`);

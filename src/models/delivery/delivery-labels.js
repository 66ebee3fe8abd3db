import i18next from 'i18next';
import {getErrorMessage} from '../../utils/errors';
import {formatAmount} from '../../utils/format-number';
import {STATUS_TONES, getDisplayStatus} from '../order/order';
import {translateReason} from '../reason/preset-reasons';
import {hasSyncError} from './delivery';

/** Such as "3 out · 2 waiting". */
export const describeLoad = ({outCount, assignedCount}) =>
  [
    outCount > 0 && i18next.t('assignment.outCount', {count: outCount}),
    assignedCount > 0 &&
      i18next.t('assignment.waitingCount', {count: assignedCount}),
  ]
    .filter(Boolean)
    .join(' · ') || i18next.t('assignment.noStops');

/** The `{text, tone}` of a delivered or failed delivery. */
export const describeOutcome = stop => {
  const {status, orderStatus, deliveredQty} = stop;
  if (hasSyncError(stop)) {
    return {text: i18next.t('delivery.notSent'), tone: 'danger'};
  }
  if (status === 'failed') {
    return {text: i18next.t('delivery.notDelivered'), tone: 'danger'};
  }
  const displayStatus = getDisplayStatus({status: orderStatus, deliveredQty});
  return {
    text: i18next.t(`orderStatus.${displayStatus}`),
    tone: STATUS_TONES[displayStatus],
  };
};

/** The details of a queued delivery or failed attempt. */
export const describeQueueItem = ({type, payload, summary}) => {
  const details =
    type === 'delivery'
      ? [
          formatAmount(summary.outcome.deliveredNet, summary.stop.currency),
          i18next.t('delivery.receivedByName', {name: payload.receivedBy}),
        ]
      : [translateReason(payload.reason)];
  return [summary.stop.orderNumber, ...details].join(' · ');
};

export const describeQueueError = ({type, error}) =>
  error.status === 409
    ? `${getErrorMessage(error)}\n${i18next.t(`delivery.conflicts.${type}`)}`
    : getErrorMessage(error);

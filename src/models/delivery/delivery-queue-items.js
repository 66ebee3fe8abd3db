import {
  completeDelivery,
  recordFailedAttempt,
  startRun,
} from '../../services/api/deliveries';
import {canStart, isOpen} from './delivery';

const TOPICS = ['order'];

/** @type {Record<string, import('../sync/item-types').ItemType>} */
export const deliveryItemTypes = {
  delivery: {
    send: (api, {payload, clientId}) =>
      completeDelivery(api, {...payload, clientId}),
    topics: TOPICS,
  },
  failedAttempt: {
    send: (api, {payload, clientId}) =>
      recordFailedAttempt(api, {...payload, clientId}),
    topics: TOPICS,
  },
  runStart: {
    send: (api, {payload}) => startRun(api, payload.deliveryIds),
    topics: TOPICS,
    isBackground: true,
  },
};

/** Returns `stop` as it will be once the server has `item`. */
export const applyQueueItem = (stop, {type, payload, summary}) => {
  if (type === 'runStart') {
    return payload.deliveryIds.includes(stop.id) && canStart(stop)
      ? {...stop, status: 'out'}
      : stop;
  }
  return summary.deliveryId === stop.id && isOpen(stop)
    ? {...stop, ...summary.outcome}
    : stop;
};

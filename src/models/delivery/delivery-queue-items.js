import {isToday} from 'date-fns/isToday';
import {
  completeDelivery,
  recordFailedAttempt,
  startRun,
} from '../../services/api/deliveries';
import {createPayloadSender} from '../sync/item-type-helpers';
import {findCurrentStop, isOpen} from './delivery';

const TOPICS = ['order'];

/** @type {Record<string, import('../sync/item-types').ItemType>} */
export const DELIVERY_ITEM_TYPES = {
  delivery: {
    send: createPayloadSender(completeDelivery),
    topics: TOPICS,
  },
  failedAttempt: {
    send: createPayloadSender(recordFailedAttempt),
    topics: TOPICS,
  },
  runStart: {
    // A run ends at midnight. Sent later, this would start today's run and its location pings.
    send: async (api, {payload, createdAt}) =>
      isToday(createdAt) ? startRun(api, payload.deliveryIds) : null,
    topics: TOPICS,
    isBackground: true,
  },
};

const applyRunStart = (stops, {payload, createdAt}) =>
  stops.map(stop =>
    payload.deliveryIds.includes(stop.id) && isOpen(stop)
      ? {...stop, status: 'out', statusChangedAt: createdAt}
      : stop,
  );

const applyOutcome = (stops, item) => {
  const recordedStop = item.summary.stop;
  const outcome = {...item.summary.outcome, failureReason: item.payload.reason};
  // The server omits a reassigned stop, which must stay visible until `item` leaves the queue.
  const stop = findCurrentStop(stops, recordedStop) ?? recordedStop;
  return [
    ...stops.filter(({id}) => id !== stop.id),
    {...stop, ...(isOpen(stop) && outcome), queuedItem: item},
  ];
};

/** Returns `stops`, unsorted, as they will be once the server has `item`. */
export const applyQueueItem = (stops, item) =>
  item.type === 'runStart'
    ? applyRunStart(stops, item)
    : applyOutcome(stops, item);

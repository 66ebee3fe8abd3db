import {isOpen} from '../delivery/delivery';
import {getDisplayStatus} from './order';

const COMPLETED_STATUSES = ['delivered', 'partially_delivered'];

export const findDeliveryProof = order =>
  order.deliveries.find(({status}) => status === 'delivered');

export const findOpenDelivery = order => order.deliveries.find(isOpen);

/** An offline delivery reaches the server later than it happened, so its own time counts. */
const listStatusEvents = order =>
  order.history.map(({status, at}) =>
    COMPLETED_STATUSES.includes(status)
      ? {
          type: getDisplayStatus(order),
          at: findDeliveryProof(order).deliveredAt,
        }
      : {type: status, at},
  );

const listDeliveryEvents = delivery => {
  const {status, statusChangedAt: at, deliveryUserName: name} = delivery;
  const events = [{type: 'assigned', at: delivery.createdAt, name}];
  if (status === 'out' || status === 'failed') {
    events.push({type: status, at, name, reason: delivery.failureReason});
  }
  return events;
};

/** Status changes, assignments and failed attempts as `{type, at, name?, reason?}`, oldest first. */
export const listOrderEvents = order =>
  [
    ...listStatusEvents(order),
    ...order.deliveries.flatMap(listDeliveryEvents),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

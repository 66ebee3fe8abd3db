import {createOrder} from '../../services/api/orders';
import {sendPayloadWith} from '../sync/send-payload';

/** @type {import('../sync/item-types').ItemType} */
export const orderItemType = {
  send: sendPayloadWith(createOrder),
  topics: ['order'],
};

/** The changes that resend an order at the figures of its `price_changed` error. */
export const buildPriceConfirmation = ({payload, error}) => ({
  payload: {
    ...payload,
    expectedNet: error.params.net,
    expectedFreeQty: error.params.freeQty,
  },
});

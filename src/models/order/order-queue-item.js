import {createOrder} from '../../services/api/orders';
import {createPayloadSender} from '../sync/item-type-helpers';

/** @type {import('../sync/item-types').ItemType} */
export const ORDER_ITEM_TYPE = {
  send: createPayloadSender(createOrder),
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

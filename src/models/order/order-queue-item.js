import {createOrder} from '../../services/api/orders';

/** @type {import('../sync/item-types').ItemType} */
export const orderItemType = {
  send: (api, item) =>
    createOrder(api, {...item.payload, clientId: item.clientId}),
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

import {DELIVERY_ITEM_TYPES} from '../delivery/delivery-queue-items';
import {ORDER_ITEM_TYPE} from '../order/order-queue-item';
import {PHOTO_ITEM_TYPE} from '../photo/photo-queue-item';
import {SURVEY_ITEM_TYPES} from '../survey/survey-queue-items';
import {PINGS_ITEM_TYPE} from '../tracking/ping-queue-item';
import {VISIT_ITEM_TYPES} from '../visit/visit-queue-items';

/**
 * @typedef {object} ItemType
 * @property {(api: object, item: object, services: object) => Promise<object>} send
 * @property {string[]} topics The changes to publish once the server has the item.
 * @property {boolean} [isBackground] Sent after all other items and left out of the banner.
 * @property {(item: object) => string} [getCountKey] Items with one key count once.
 * @property {(item: object, services: object) => Promise<void>} [cleanUp] Runs after removal from storage.
 */

/** @type {Record<string, ItemType>} The keys are stored with the items, so they never change. */
export const ITEM_TYPES = {
  ...DELIVERY_ITEM_TYPES,
  order: ORDER_ITEM_TYPE,
  photo: PHOTO_ITEM_TYPE,
  pings: PINGS_ITEM_TYPE,
  ...VISIT_ITEM_TYPES,
  ...SURVEY_ITEM_TYPES,
};

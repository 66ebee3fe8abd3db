import {deliveryItemTypes} from '../delivery/delivery-queue-items';
import {orderItemType} from '../order/order-queue-item';
import {photoItemType} from '../photo/photo-queue-item';
import {SURVEY_ITEM_TYPES} from '../survey/survey-queue-items';
import {pingsItemType} from '../tracking/ping-queue-item';
import {VISIT_ITEM_TYPES} from '../visit/visit-queue-items';

/**
 * @typedef {object} ItemType
 * @property {(api: object, item: object, services: object) => Promise<object>} send
 * @property {string[]} topics The changes to publish once the server has the item.
 * @property {boolean} [isBackground] Sent after all other items and left out of the banner.
 * @property {(item: object) => string} [getCountKey] Items with one key count once.
 * @property {(item: object, services: object) => Promise<void>} [cleanUp] Runs after removal.
 */

/** @type {Record<string, ItemType>} The keys are stored with the items, so they never change. */
export const ITEM_TYPES = {
  ...deliveryItemTypes,
  order: orderItemType,
  photo: photoItemType,
  pings: pingsItemType,
  ...VISIT_ITEM_TYPES,
  ...SURVEY_ITEM_TYPES,
};

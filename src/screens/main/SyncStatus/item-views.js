import {DELIVERY_ITEM_VIEWS} from './delivery-item-views';
import {FIELD_ITEM_VIEWS} from './field-item-views';
import {orderItemView} from './order-item-view';
import {photoItemView} from './photo-item-view';

/**
 * @typedef {object} ItemView
 * @property {string} icon
 * @property {(item: object) => {title: string, subtitle: string}} describe
 * @property {(item: object) => string} [describeError] Replaces the server's message.
 * @property {(item: object) => ?{title: string, changes: object}} [getConfirmation] A one-tap fix.
 * @property {(item: object) => ?object} [renderThumbnail] Replaces the icon of a failed item.
 * @property {string} [editRoute] The screen that edits a refused item; it receives `{item}`.
 * @property {(item: object, workspace: object) => boolean} [canEdit] Limits `editRoute`.
 * @property {string} [reasonKind] For an item whose only editable value is `payload.reason`.
 */

/** @type {Record<string, ItemView>} One entry for each of the queue's item types. */
export const ITEM_VIEWS = {
  ...DELIVERY_ITEM_VIEWS,
  order: orderItemView,
  photo: photoItemView,
  ...FIELD_ITEM_VIEWS,
};

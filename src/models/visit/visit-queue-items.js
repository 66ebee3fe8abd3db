import {updateRetailer} from '../../services/api/retailers';
import * as visitsApi from '../../services/api/visits';
import {
  getParentClientId,
  createPayloadSender,
} from '../sync/item-type-helpers';

const setRetailerPin = (api, {retailerId, lat, lng}) =>
  updateRetailer(api, retailerId, {lat, lng});

const buildType = (sendRequest, options) => ({
  send: createPayloadSender(sendRequest),
  topics: ['visit'],
  ...options,
});

/** @type {Record<string, import('../sync/item-types').ItemType>} */
export const VISIT_ITEM_TYPES = {
  visit: buildType(visitsApi.createVisit),
  checkOut: buildType(visitsApi.checkOutVisit, {
    getCountKey: getParentClientId,
  }),
  retailerPin: buildType(setRetailerPin, {
    getCountKey: getParentClientId,
  }),
  skip: buildType(visitsApi.createSkip),
  workday: buildType(visitsApi.startWorkday, {isBackground: true}),
  workdayEnd: buildType(visitsApi.endWorkday, {isBackground: true}),
};

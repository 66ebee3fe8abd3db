import {createRetailer} from '../../services/api/retailers';
import {convertSurvey, createSurvey} from '../../services/api/surveys';
import {
  getParentClientId,
  createPayloadSender,
} from '../sync/item-type-helpers';

/** @type {Record<string, import('../sync/item-types').ItemType>} */
export const SURVEY_ITEM_TYPES = {
  survey: {send: createPayloadSender(createSurvey), topics: ['survey']},
  conversion: {
    send: createPayloadSender(convertSurvey),
    topics: ['survey', 'retailer'],
    getCountKey: getParentClientId,
  },
  retailer: {send: createPayloadSender(createRetailer), topics: ['retailer']},
};

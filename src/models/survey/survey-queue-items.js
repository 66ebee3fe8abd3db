import {createRetailer} from '../../services/api/retailers';
import {convertSurvey, createSurvey} from '../../services/api/surveys';
import {getParentClientId, sendPayloadWith} from '../sync/send-payload';

/** @type {Record<string, import('../sync/item-types').ItemType>} */
export const SURVEY_ITEM_TYPES = {
  survey: {send: sendPayloadWith(createSurvey), topics: ['survey']},
  conversion: {
    send: sendPayloadWith(convertSurvey),
    topics: ['survey', 'retailer'],
    getCountKey: getParentClientId,
  },
  retailer: {send: sendPayloadWith(createRetailer), topics: ['retailer']},
};

import i18next from 'i18next';
import {formatDateTime} from '../../../utils/dates';
import {getErrorMessage} from '../../../utils/errors';

const buildView = (icon, getTitle, options) => ({
  icon,
  describe: item => ({
    title: getTitle(item),
    subtitle: formatDateTime(item.createdAt),
  }),
  ...options,
});

const buildStopView = (icon, titleKey, options) =>
  buildView(
    icon,
    ({summary}) => i18next.t(titleKey, {name: summary.retailerName}),
    options,
  );

/** Returns a `describeError` that explains a 404 with `getText(item)`. */
const describeNotFoundWith = getText => item =>
  item.error.status === 404 ? getText(item) : getErrorMessage(item.error);

const describeStopError = describeNotFoundWith(({payload}) =>
  payload.routeId
    ? i18next.t('fieldSync.routeNotFound')
    : i18next.t('fieldSync.shopNotFound'),
);

/** A route that was deleted or reassigned while the phone was offline must not cost the visit. */
const getOffRouteConfirmation = ({error, payload}) =>
  error.status === 404 && payload.routeId
    ? {
        title: i18next.t('fieldSync.sendOffRoute'),
        changes: {payload: {...payload, routeId: null}},
      }
    : null;

const retailerView = buildView(
  'store-plus-outline',
  ({summary}) => i18next.t('fieldSync.retailer', {name: summary.shop.name}),
  {
    editRoute: 'NewRetailer',
    describeError: describeNotFoundWith(() =>
      i18next.t('fieldSync.choiceNotFound'),
    ),
  },
);

/** @type {Record<string, import('./item-views').ItemView>} */
export const FIELD_ITEM_VIEWS = {
  visit: buildStopView('map-marker-outline', 'fieldSync.visit', {
    describeError: describeStopError,
    getConfirmation: getOffRouteConfirmation,
  }),
  checkOut: buildStopView('map-marker-check-outline', 'fieldSync.checkOut', {
    reasonKind: 'noOrder',
  }),
  retailerPin: buildStopView(
    'map-marker-plus-outline',
    'fieldSync.retailerPin',
  ),
  skip: buildStopView('debug-step-over', 'fieldSync.skip', {
    describeError: describeStopError,
    reasonKind: 'skip',
  }),
  workday: buildView('play-circle-outline', () =>
    i18next.t('fieldSync.workday'),
  ),
  workdayEnd: buildView('stop-circle-outline', () =>
    i18next.t('fieldSync.workdayEnd'),
  ),
  survey: buildView(
    'clipboard-text-outline',
    ({payload}) => i18next.t('fieldSync.survey', {name: payload.shopName}),
    {editRoute: 'SurveyForm'},
  ),
  conversion: retailerView,
  retailer: retailerView,
  pings: buildView('crosshairs-gps', ({payload}) =>
    i18next.t('fieldSync.pings', {count: payload.pings.length}),
  ),
};

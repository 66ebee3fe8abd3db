import i18next from 'i18next';
import {formatDateTime} from '../../../utils/dates';
import {getErrorMessage} from '../../../utils/errors';

/** @type {import('./item-views').ItemView} */
export const photoItemView = {
  icon: 'camera-outline',

  describe: ({summary, createdAt}) => ({
    title: i18next.t('photos.queuedTitle', {name: summary.name}),
    subtitle: formatDateTime(createdAt),
  }),

  describeError: ({error}) =>
    error.code === 'missing'
      ? i18next.t('photos.missing')
      : getErrorMessage(error),
};

import i18next from 'i18next';
import {StyleSheet} from 'react-native';
import {Photo} from '../../../components';
import {
  describeQueueError,
  describeQueueItem,
} from '../../../models/delivery/delivery-labels';
import {DeliveryRunStore} from '../../../models/delivery/delivery-run-store';

const buildOutcomeView = icon => ({
  icon,
  describeError: describeQueueError,
  describe: item => ({
    title: i18next.t(`delivery.queueTitles.${item.type}`, {
      name: item.summary.stop.retailerName,
    }),
    subtitle: describeQueueItem(item),
  }),
  renderThumbnail: item =>
    item.summary.photoPath && (
      <Photo
        path={item.summary.photoPath}
        label={i18next.t('delivery.photo')}
        style={styles.photo}
      />
    ),
});

/** @type {Record<string, import('./item-views').ItemView>} */
export const DELIVERY_ITEM_VIEWS = {
  delivery: {
    ...buildOutcomeView('truck-check-outline'),
    editRoute: 'DeliveryDetail',
    canEdit: (item, workspace) =>
      Boolean(workspace.getStore(DeliveryRunStore).findEditableStop(item)),
  },
  failedAttempt: {
    ...buildOutcomeView('truck-remove-outline'),
    reasonKind: 'failedAttempt',
  },
  runStart: {
    icon: 'truck-fast-outline',
    describe: ({payload}) => ({
      title: i18next.t('delivery.queueTitles.runStart'),
      subtitle: i18next.t('delivery.stopCount', {
        count: payload.deliveryIds.length,
      }),
    }),
  },
};

const styles = StyleSheet.create({
  photo: {width: 48, height: 48},
});

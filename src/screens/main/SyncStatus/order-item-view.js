import i18next from 'i18next';
import {buildPriceConfirmation} from '../../../models/order/order-queue-item';
import {getErrorMessage} from '../../../utils/errors';
import {formatAmount} from '../../../utils/format-number';

const hasPriceChanged = item => item.error.code === 'price_changed';

/** @type {import('./item-views').ItemView} */
export const orderItemView = {
  icon: 'receipt-text-outline',
  editRoute: 'EditQueuedOrder',

  describe: ({summary, payload}) => ({
    title: i18next.t('sync.orderFor', {name: summary.retailer.name}),
    subtitle: `${i18next.t('common.itemCount', {count: summary.lines.length})} · ${formatAmount(payload.expectedNet, summary.currency)}`,
  }),

  describeError(item) {
    if (item.error.status === 404) {
      return i18next.t('sync.orderPartyNotFound');
    }
    if (!hasPriceChanged(item)) {
      return getErrorMessage(item.error);
    }
    const {payload, summary, error} = item;
    const totals = i18next.t('sync.priceChanged', {
      from: formatAmount(payload.expectedNet, summary.currency),
      to: formatAmount(error.params.net, summary.currency),
    });
    const freeUnits = {from: payload.expectedFreeQty, to: error.params.freeQty};
    return freeUnits.from === freeUnits.to
      ? totals
      : `${totals} ${i18next.t('sync.freeQtyChanged', freeUnits)}`;
  },

  getConfirmation: item =>
    hasPriceChanged(item)
      ? {
          title: i18next.t('sync.confirmPrice', {
            amount: formatAmount(item.error.params.net, item.summary.currency),
          }),
          changes: buildPriceConfirmation(item),
        }
      : null,
};

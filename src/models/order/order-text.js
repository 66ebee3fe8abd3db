import i18next from 'i18next';
import {formatDate} from '../../utils/dates';
import {formatAmount, formatNumber} from '../../utils/format-number';
import {getDisplayStatus} from './order';

export const isShortDelivered = line =>
  line.deliveredQty !== null &&
  (line.deliveredQty < line.qty || line.deliveredFreeQty < line.freeQty);

/** Such as "Delivered 8 of 10 · 0 of 1 free". */
export const describeDeliveredLine = ({
  qty,
  freeQty,
  deliveredQty,
  deliveredFreeQty,
}) =>
  [
    i18next.t('orderDetail.deliveredQty', {
      delivered: formatNumber(deliveredQty),
      qty: formatNumber(qty),
    }),
    freeQty > 0 &&
      i18next.t('orderDetail.deliveredFreeQty', {
        delivered: formatNumber(deliveredFreeQty),
        qty: formatNumber(freeQty),
      }),
  ]
    .filter(Boolean)
    .join(' · ');

const describeLine = (line, currency) =>
  [
    `${formatNumber(line.qty)} × ${line.name}`,
    line.freeQty > 0 &&
      i18next.t('orderDetail.free', {qty: formatNumber(line.freeQty)}),
    formatAmount(line.net, currency),
    isShortDelivered(line) && describeDeliveredLine(line),
  ]
    .filter(Boolean)
    .join(' · ');

/** The order as plain text, for a chat message. */
export const buildOrderText = order => {
  const {number, currency, deliveredNet} = order;
  const describeTotal = (label, amount) =>
    `${label}: ${formatAmount(amount, currency)}`;
  return [
    `${i18next.t('orderDetail.title', {number})} · ${i18next.t(`orderStatus.${getDisplayStatus(order)}`)}`,
    `${order.retailerName} · ${order.distributorName} · ${formatDate(order.bookedAt)}`,
    '',
    ...order.lines
      .filter(line => line.qty > 0)
      .map(line => describeLine(line, currency)),
    '',
    describeTotal(i18next.t('totals.discount'), order.discount),
    describeTotal(i18next.t('totals.net'), order.net),
    ...(deliveredNet
      ? [describeTotal(i18next.t('delivery.deliveredValue'), deliveredNet)]
      : []),
  ].join('\n');
};

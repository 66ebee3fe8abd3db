import i18next from 'i18next';
import {isRootAreaName} from '../../../models/area/area';
import {translateReason} from '../../../models/reason/preset-reasons';
import {formatCategory} from '../../../models/retailer/category';
import {describeOutcome} from '../../../models/visit/visit';
import {sumBy} from '../../../utils/collections';
import {formatAge, formatTime} from '../../../utils/dates';
import {formatCurrency} from '../../../utils/format-number';
import {parseMoney} from '../../../utils/money';

export const STOP_TONES = {
  pending: 'primary',
  visited: 'muted',
  ordered: 'success',
  skipped: 'warning',
};

export const describeCategoryAndArea = ({category, areaName}) =>
  isRootAreaName(areaName)
    ? formatCategory(category)
    : `${formatCategory(category)} · ${areaName}`;

/** The executive's last order at the shop, or else its category and area. */
export const describeRetailer = retailer => {
  const [lastOrder] = retailer.recentOrders;
  return lastOrder
    ? i18next.t('route.lastOrder', {age: formatAge(lastOrder.bookedAt)})
    : describeCategoryAndArea(retailer);
};

/** The total of `orders`, and the time of the last one. */
export const describeOrders = (orders, currency) => {
  const total = sumBy(orders, order => parseMoney(order.net));
  return `${formatCurrency(total, currency)} · ${formatTime(orders.at(-1).bookedAt)}`;
};

export const describeStop = (
  {status, retailer, visit, skip, orders},
  currency,
) => {
  switch (status) {
    case 'ordered':
      return describeOrders(orders, currency);
    case 'visited':
      return visit.outcome === 'ordered'
        ? i18next.t('route.orderVoid')
        : describeOutcome(visit);
    case 'skipped':
      return translateReason(skip.reason);
    default:
      return describeRetailer(retailer);
  }
};

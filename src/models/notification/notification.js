import i18next from 'i18next';
import {STATUS_TONES, getDisplayStatus} from '../order/order';

const ICONS = {
  order_placed: 'receipt-text-plus-outline',
  order_edited: 'pencil-outline',
  delivery_assigned: 'truck-outline',
  delivery_failed: 'truck-alert-outline',
  invite_received: 'account-plus-outline',
  accepted: 'check-circle-outline',
  rejected: 'close-circle-outline',
  cancelled: 'cancel',
  dispatched: 'truck-fast-outline',
  delivered: 'package-variant-closed-check',
  partially_delivered: 'package-variant',
  nothing_delivered: 'package-variant-closed-remove',
  // A type that a newer server has added.
  other: 'bell-outline',
};
const TONES = {
  ...STATUS_TONES,
  order_edited: 'warning',
  delivery_assigned: 'violet',
  delivery_failed: 'danger',
  invite_received: 'violet',
};

/** Returns the new status for a status change, and otherwise the type. */
const getKind = ({type, orderStatus, orderDeliveredQty}) => {
  if (type !== 'order_status_changed') {
    return type in ICONS ? type : 'other';
  }
  return orderStatus === 'partially_delivered'
    ? getDisplayStatus({status: orderStatus, deliveredQty: orderDeliveredQty})
    : orderStatus;
};

const getBody = ({orderId, orderNumber, role, ...names}) => {
  if (!orderId) {
    return `${names.orgName} · ${i18next.t(`roles.${role}`)}`;
  }
  const otherParty =
    role === 'retailer' ? names.distributorName : names.retailerName;
  return `${orderNumber} · ${otherParty}`;
};

/** @param {import('../../services/api/schema').NotificationRead} notification */
export const describeNotification = notification => {
  const kind = getKind(notification);
  return {
    title: i18next.t(`notifications.titles.${kind}`),
    body: getBody(notification),
    icon: ICONS[kind],
    tone: TONES[kind] ?? 'primary',
  };
};

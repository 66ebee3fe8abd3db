export const STATUS_TONES = {
  submitted: 'warning',
  accepted: 'primary',
  dispatched: 'violet',
  delivered: 'success',
  partially_delivered: 'warning',
  nothing_delivered: 'danger',
  rejected: 'danger',
  cancelled: 'muted',
};

/** The status to show: a final refusal is stored as a partial delivery of zero units. */
export const getDisplayStatus = order =>
  order.deliveredQty === 0 ? 'nothing_delivered' : order.status;

export const isVoid = order => ['rejected', 'cancelled'].includes(order.status);

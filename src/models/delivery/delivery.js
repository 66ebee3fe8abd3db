import {parseMoney, prorateHalfUp} from '../../utils/money';

export const isOpen = ({status}) => status === 'assigned' || status === 'out';

export const canStart = ({status, orderStatus}) =>
  status === 'assigned' && orderStatus === 'dispatched';

/** Whether the stop's queued outcome has failed, and waits for a retry or a discard. */
export const hasSyncError = stop => Boolean(stop.queuedItem?.error);

/** Finds a stop in a newer list. An order that is assigned back has a stop with a new `id`. */
export const findCurrentStop = (stops, {id, orderId}) =>
  stops.find(stop => stop.id === id) ??
  stops.find(stop => stop.orderId === orderId && isOpen(stop));

/**
 * Returns the free units and net for `qty` units of a stop's `line`. `freeQty` lowers the free
 * units; without it, they are those that `qty` earns. The server has the same rules, and both
 * are tested against test/vectors/delivery.json.
 */
export const calculateDeliveredLine = (line, {qty, freeQty = Infinity}) => {
  const {scheme} = line;
  const earnedFreeQty = scheme?.freeQty
    ? scheme.freeQty * Math.floor(qty / scheme.minQty)
    : 0;
  const deliveredFreeQty = Math.min(freeQty, earnedFreeQty);
  return {
    productId: line.productId,
    deliveredQty: qty,
    deliveredFreeQty,
    earnedFreeQty,
    deliveredNet: prorateHalfUp(parseMoney(line.net), qty, line.qty),
    isShort: qty < line.qty || deliveredFreeQty < line.freeQty,
  };
};

/** `entries` holds `{qty, freeQty?}` by product id; a line without one is delivered whole. */
export const calculateDeliveredLines = (stop, entries) =>
  stop.lines.map(line =>
    calculateDeliveredLine(line, entries[line.productId] ?? {qty: line.qty}),
  );

/** Converts the `lines` of a queued delivery to entries, limited to the stop's quantities. */
export const buildEntries = (stop, lines) =>
  Object.fromEntries(
    lines.map(({productId, deliveredQty, deliveredFreeQty}) => {
      const maxQty =
        stop.lines.find(line => line.productId === productId)?.qty ?? 0;
      return [
        productId,
        {qty: Math.min(deliveredQty, maxQty), freeQty: deliveredFreeQty},
      ];
    }),
  );

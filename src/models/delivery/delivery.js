// Delivered quantities. The server has the same rules; test/vectors/delivery.json holds both.
import {parseMoney, prorateHalfUp} from '../../utils/money';

export const isOpen = ({status}) => status === 'assigned' || status === 'out';

export const canStart = ({status, orderStatus}) =>
  status === 'assigned' && orderStatus === 'dispatched';

/**
 * Returns what handing over `qty` units of a stop's `line` comes to. `freeQty` lowers the free
 * units; without it, they are those that `qty` earns.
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

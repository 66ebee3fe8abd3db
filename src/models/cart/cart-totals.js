import {MAX_LINE_COUNT, MAX_ORDER_TOTAL} from '../../constants/limits';
import {groupBy, sumBy} from '../../utils/collections';
import {formatCurrency} from '../../utils/format-number';
import {roundToWholeAmount} from '../../utils/money';

const sumLines = lines => ({
  gross: sumBy(lines, line => line.gross),
  discount: sumBy(lines, line => line.discount),
  net: sumBy(lines, line => line.net),
  freeQty: sumBy(lines, line => line.freeQty),
});

/** Splits priced lines into one order per company. */
export const splitIntoOrders = pricedLines =>
  [...groupBy(pricedLines, line => line.product.company)].map(
    ([company, lines]) => ({
      company,
      lines,
      ...sumLines(lines),
    }),
  );

/** Amounts in different currencies are never added, so there is one total for each. */
export const sumByCurrency = orders =>
  [...groupBy(orders, order => order.company.currency)].map(
    ([currency, group]) => ({
      currency,
      ...sumLines(group),
    }),
  );

export const formatNetTotals = totals =>
  totals.map(({net, currency}) => formatCurrency(net, currency)).join(' + ');

export const formatRoundedNetTotals = totals =>
  totals
    .map(({net, currency}) =>
      formatCurrency(roundToWholeAmount(net), currency, {trimZeros: true}),
    )
    .join(' + ');

export const isOrderTooLarge = order =>
  order.lines.length > MAX_LINE_COUNT || order.gross > MAX_ORDER_TOTAL;

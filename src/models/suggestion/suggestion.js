import i18next from 'i18next';
import {formatDaysAgo} from '../../utils/dates';

/** Adds each suggestion's `product`, and drops those that the saved catalog cannot supply. */
export const listOrderableSuggestions = (suggestedOrder, catalog) =>
  (suggestedOrder?.items ?? [])
    .map(item => ({
      ...item,
      product: catalog?.productsById.get(item.productId),
    }))
    .filter(({product}) => product?.inStock);

export const isBestSeller = ({reasonCode}) =>
  ['area_best_seller', 'best_seller'].includes(reasonCode);

export const describeReason = suggestion =>
  i18next.t(`suggestions.reasons.${suggestion.reasonCode}`, {
    purchaseCount: suggestion.purchaseCount,
    orderCount: suggestion.recentOrderCount,
    age: suggestion.lastOrderDate && formatDaysAgo(suggestion.lastOrderDate),
    defaultValue: suggestion.reason,
  });

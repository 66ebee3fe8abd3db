import {useTranslation} from 'react-i18next';
import {ListRow, ProductThumbnail, Text} from '../../../components';
import {useIsNarrow} from '../../../hooks';
import {
  describeDeliveredLine,
  isShortDelivered,
} from '../../../models/order/order-text';
import {parseScheme} from '../../../models/order/pricing';
import {describeScheme} from '../../../models/scheme/scheme';
import {formatAmount, formatNumber} from '../../../utils/format-number';

export const OrderLineRow = ({line, currency}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const {qty, orderedQty, freeQty, scheme} = line;
  const benefit =
    freeQty > 0
      ? t('orderDetail.free', {qty: formatNumber(freeQty)})
      : scheme && describeScheme(parseScheme(scheme), currency);
  return (
    <ListRow
      leading={!isNarrow && <ProductThumbnail product={line} size={44} />}
      title={line.name}
      subtitle={[
        `${formatNumber(qty)} × ${formatAmount(line.unitPrice, currency)}`,
        benefit,
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Text variant="rowTitle">{formatAmount(line.net, currency)}</Text>
      }>
      {qty < orderedQty && (
        <Text variant="caption" color="warning">
          {t(qty === 0 ? 'orderDetail.removed' : 'orderDetail.reduced', {
            from: formatNumber(orderedQty),
            to: formatNumber(qty),
          })}
        </Text>
      )}
      {line.deliveredQty !== null && qty > 0 && (
        <Text
          variant="caption"
          color={isShortDelivered(line) ? 'warning' : 'success'}>
          {describeDeliveredLine(line)}
        </Text>
      )}
    </ListRow>
  );
};

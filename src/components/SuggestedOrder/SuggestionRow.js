import {useTranslation} from 'react-i18next';
import {describeReason} from '../../models/suggestion/suggestion';
import {formatNumber} from '../../utils/format-number';
import {ProductThumbnail} from '../ProductThumbnail/ProductThumbnail';
import {Column, Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

export const SuggestionRow = ({suggestion}) => {
  const {t} = useTranslation();
  const {product, qty} = suggestion;
  const reason = describeReason(suggestion);
  return (
    <Row
      accessible
      gap={12}
      aria-label={`${t('quantity.value', {name: product.name, value: qty})}. ${reason}`}>
      <ProductThumbnail product={product} size={44} />
      <Column grow gap={1}>
        <Text variant="rowTitle" numberOfLines={2}>
          {product.name}
        </Text>
        <Text variant="caption">{reason}</Text>
      </Column>
      <Text variant="rowTitle">{formatNumber(qty)}</Text>
    </Row>
  );
};

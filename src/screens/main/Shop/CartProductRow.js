import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Badge,
  Button,
  ListRow,
  ProductThumbnail,
  Row,
  Stepper,
  Text,
} from '../../../components';
import {useIsNarrow} from '../../../hooks';
import {SchemePrompt} from './SchemePrompt';

/**
 * The layout that Shop and Cart share: a product, an amount with its badge, and a stepper. On a
 * narrow screen the stepper is below the name, which otherwise has no room.
 */
export const CartProductRow = ({
  cart,
  product,
  qty,
  subtitle,
  subtitleColor,
  amount,
  badgeText,
  onEditQuantity,
}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const {name} = product;

  let control = (
    <Stepper
      name={name}
      value={qty}
      onChange={value => cart.setQty(product, value)}
      onPressValue={() => onEditQuantity(product)}
    />
  );
  if (!product.inStock) {
    control = <Badge text={t('shop.outOfStock')} />;
  } else if (qty === 0) {
    control = (
      <Button
        compact
        variant="secondary"
        title={t('common.add')}
        label={t('shop.addProduct', {name})}
        onPress={() => cart.setQty(product, 1)}
      />
    );
  }

  return (
    <>
      <ListRow
        leading={
          <ProductThumbnail product={product} size={isNarrow ? 36 : 48} />
        }
        title={name}
        subtitle={subtitle}
        subtitleColor={subtitleColor}
        action={!isNarrow && control}>
        <Row>
          <Row grow wrap gap={4} style={styles.amount}>
            <Text variant="rowTitle">{amount}</Text>
            {badgeText && <Badge tone="success" text={badgeText} />}
          </Row>
          {isNarrow && control}
        </Row>
      </ListRow>
      <SchemePrompt cart={cart} product={product} qty={qty} />
    </>
  );
};

const styles = StyleSheet.create({
  amount: {minHeight: 24, rowGap: 2},
});

import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  Input,
  List,
  ListCardSegment,
  Notice,
  Text,
  TotalsCard,
} from '../../../components';
import {MAX_NOTE_LENGTH} from '../../../constants/limits';
import {formatCurrency, formatNumber} from '../../../utils/format-number';
import {useQuantitySheet} from '../Shop/use-quantity-sheet';
import {CartLine, UnavailableCartLine} from './CartLine';

const describeSavings = (t, {discount, freeQty, currency}) => {
  const amount = formatCurrency(discount, currency);
  if (freeQty === 0) {
    return t('cart.saving', {amount});
  }
  return discount > 0
    ? t('cart.savingAndFree', {amount, count: freeQty})
    : t('cart.free', {count: freeQty});
};

const CartSummary = observer(({cart}) => {
  const {t} = useTranslation();
  return (
    <Column>
      <Input
        isRaised
        icon="text-box-outline"
        label={t('cart.note')}
        placeholder={t('cart.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={cart.note}
        onChangeText={text => cart.setNote(text)}
      />
      {cart.totals.map(total => (
        <Column key={total.currency}>
          <TotalsCard {...total} />
          {total.discount + total.freeQty > 0 && (
            <Notice
              tone="success"
              icon="tag-outline"
              text={describeSavings(t, total)}
            />
          )}
        </Column>
      ))}
    </Column>
  );
});

const buildRows = (items, buildRow) =>
  items.map((item, index) => ({
    ...buildRow(item),
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));

/** Flattens the cart into rows: unavailable lines, then each company's heading and lines. */
const listRows = cart => [
  ...buildRows(cart.unavailableLines, line => ({
    id: line.productId,
    unavailableLine: line,
  })),
  ...cart.orders.flatMap((order, index) => [
    ...(cart.orders.length > 1
      ? [{id: order.company.id, order, orderNumber: index + 1}]
      : []),
    ...buildRows(order.lines, ({product}) => ({id: product.id, product})),
  ]),
];

export const CartContents = observer(({cart}) => {
  const {t} = useTranslation();
  const [quantitySheet, editQuantity] = useQuantitySheet(cart);

  const renderRow = ({
    item: {order, orderNumber, product, unavailableLine, isFirst, isLast},
  }) =>
    order ? (
      <Text variant="caption" role="heading" style={styles.heading}>
        {t('cart.orderHeading', {
          number: formatNumber(orderNumber),
          company: order.company.name,
          amount: formatCurrency(order.net, order.company.currency),
        })}
      </Text>
    ) : (
      <ListCardSegment
        isFirst={isFirst}
        isLast={isLast}
        style={isLast && styles.lastLine}>
        {product ? (
          <CartLine
            cart={cart}
            product={product}
            onEditQuantity={editQuantity}
          />
        ) : (
          <UnavailableCartLine cart={cart} line={unavailableLine} />
        )}
      </ListCardSegment>
    );

  return (
    <>
      <List
        items={listRows(cart)}
        renderCell={renderRow}
        ListFooterComponent={<CartSummary cart={cart} />}
      />
      {quantitySheet}
    </>
  );
});

const styles = StyleSheet.create({
  heading: {paddingBottom: 8},
  lastLine: {marginBottom: 12},
});

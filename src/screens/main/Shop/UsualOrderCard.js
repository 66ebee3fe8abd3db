import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  HeroCard,
  Icon,
  Row,
  SuggestionSheet,
  Text,
  Touchable,
} from '../../../components';
import {useSuggestions, useWorkspace} from '../../../hooks';
import {
  formatRoundedNetTotals,
  splitIntoOrders,
  sumByCurrency,
} from '../../../models/cart/cart-totals';
import {isBestSeller} from '../../../models/suggestion/suggestion';
import {createStyles, radii, sizes, spacing} from '../../../theme';

const estimateTotals = (cart, suggestions) =>
  sumByCurrency(
    splitIntoOrders(
      suggestions.map(({product, qty}) => cart.priceProduct(product, qty)),
    ),
  );

const AddAllButton = observer(({cart, suggestions}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isAdded = suggestions.every(
    ({productId}) => cart.getQty(productId) > 0,
  );
  return isAdded ? (
    <Row gap={4} style={[styles.button, styles.added]}>
      <Icon name="check" size={18} color="onHero" />
      <Text variant="label" color="onHero">
        {t('suggestions.added')}
      </Text>
    </Row>
  ) : (
    <Touchable
      shrinksOnPress
      hitSlop={4}
      label={t('suggestions.addAll')}
      onPress={() => cart.addLines(suggestions)}
      style={styles.button}>
      <Text variant="rowTitle" color="heroEnd">
        {t('suggestions.addAll')}
      </Text>
    </Touchable>
  );
});

/** The suggested basket: one tap adds it, and a tap on its title lists it. */
export const UsualOrderCard = observer(({cart, isHidden, isInList}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {role} = useWorkspace().membership;
  const {suggestions} = useSuggestions(cart);
  if (isHidden || suggestions.length === 0) {
    return null;
  }
  const usualOrderTitle =
    role === 'retailer' ? t('suggestions.usualOrder') : t('suggestions.title');
  const title = isBestSeller(suggestions[0])
    ? t('suggestions.bestSellers')
    : usualOrderTitle;

  return (
    <HeroCard style={[styles.card, isInList && styles.listCard]}>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.summary}>
        <Row gap={2}>
          <Text variant="title" color="onHero" style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-right" size={18} color="onHero" />
        </Row>
        <Text variant="caption" color="onHero">
          {t('suggestions.summary', {
            count: suggestions.length,
            amount: formatRoundedNetTotals(estimateTotals(cart, suggestions)),
          })}
        </Text>
      </Touchable>
      <AddAllButton cart={cart} suggestions={suggestions} />
      <SuggestionSheet
        isOpen={isSheetOpen}
        title={title}
        suggestions={suggestions}
        acceptTitle={t('suggestions.addAll')}
        onAccept={() => cart.addLines(suggestions)}
        onClose={() => setIsSheetOpen(false)}
      />
    </HeroCard>
  );
});

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 4,
    paddingVertical: spacing.gap,
  },
  listCard: {marginTop: 0, marginBottom: spacing.gap},
  summary: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  title: {flexShrink: 1},
  button: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.onHero,
  },
  added: {backgroundColor: colors.heroOverlay},
}));

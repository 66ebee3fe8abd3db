import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../../../components';
import {formatNetTotals} from '../../../models/cart/cart-totals';
import {createStyles, radii, shadows, sizes, spacing} from '../../../theme';

export const CartBar = observer(({cart, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  if (cart.lines.size === 0) {
    return null;
  }
  const summary = [
    t('common.itemCount', {count: cart.lines.size}),
    formatNetTotals(cart.totals),
  ];
  return (
    <View style={styles.container}>
      <Touchable shrinksOnPress onPress={onPress} style={styles.bar}>
        <Text variant="rowTitle" color="onInverse" style={styles.summary}>
          {summary.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="rowTitle" color="onInverse">
          {t('shop.viewCart')}
        </Text>
        <Icon name="chevron-right" size={20} color="onInverse" />
      </Touchable>
    </View>
  );
});

const useStyles = createStyles(colors => ({
  container: {
    // The list ends behind the bar's upper corners.
    marginTop: -radii.control,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.inner,
  },
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: spacing.card,
    paddingRight: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  summary: {flex: 1},
}));

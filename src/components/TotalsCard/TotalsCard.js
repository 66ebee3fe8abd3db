import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {spacing} from '../../theme';
import {formatCurrency} from '../../utils/format-number';
import {Card, Divider} from '../Card/Card';
import {ValueRow} from '../ValueRow/ValueRow';

/** Gross, discount and net, in minor units. `children` are further rows. */
export const TotalsCard = ({gross, discount, net, currency, children}) => {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(withSequence(withTiming(0.4, {duration: 0}), withTiming(1)));
  }, [net, opacity]);

  return (
    <Card style={styles.card}>
      <ValueRow
        label={t('totals.gross')}
        value={formatCurrency(gross, currency)}
      />
      <ValueRow
        label={t('totals.discount')}
        value={`${discount > 0 ? '−' : ''}${formatCurrency(discount, currency)}`}
        color={discount > 0 ? 'success' : 'muted'}
      />
      <Divider />
      <Animated.View style={fadeStyle}>
        <ValueRow
          isTotal
          label={t('totals.net')}
          value={formatCurrency(net, currency)}
        />
      </Animated.View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: spacing.inner}});

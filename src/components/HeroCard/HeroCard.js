import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {createStyles, radii, shadows, spacing, useColors} from '../../theme';
import {Touchable} from '../Touchable/Touchable';

/** The blue gradient card. Text on it uses the color `onHero`. */
export const HeroCard = ({onPress, style, children, ...props}) => {
  const styles = useStyles();
  const colors = useColors();
  const gradientId = useId().replace(/\W/g, '');
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.card, style]} {...props}>
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Container>
  );
};

const useStyles = createStyles(colors => ({
  card: {
    padding: spacing.card,
    gap: spacing.inner,
    borderRadius: radii.card,
    backgroundColor: colors.heroStart,
    boxShadow: shadows.hero,
  },
  background: {borderRadius: radii.card, overflow: 'hidden'},
}));

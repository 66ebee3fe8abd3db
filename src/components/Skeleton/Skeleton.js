import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createStyles, radii, spacing} from '../../theme';
import {Card} from '../Card/Card';
import {Column, Row} from '../Stack/Stack';

/**
 * Pulsing placeholders in the shape of cards. `hasTile` adds the square that leads a row, and
 * `heights` gives each card its own height.
 */
export const Skeleton = ({heights, count = heights?.length ?? 6, hasTile}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} style={{height: heights?.[index]}}>
          <Row gap={spacing.gap}>
            {hasTile && <View style={styles.tile} />}
            <Column grow>
              <Row spread>
                <View style={[styles.bar, styles.titleBar]} />
                <View style={[styles.bar, styles.valueBar]} />
              </Row>
              <View style={[styles.bar, styles.captionBar]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
};

const useStyles = createStyles(colors => ({
  list: {
    flex: 1,
    gap: spacing.gap,
    padding: spacing.screen,
    paddingTop: 4,
    overflow: 'hidden',
  },
  tile: {
    width: 48,
    height: 48,
    borderRadius: radii.control,
    backgroundColor: colors.mutedTint,
  },
  bar: {height: 14, borderRadius: 7, backgroundColor: colors.mutedTint},
  titleBar: {width: '45%'},
  valueBar: {width: '20%'},
  captionBar: {width: '65%', height: 12},
}));

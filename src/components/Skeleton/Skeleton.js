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
import {Card, ListCard} from '../Card/Card';
import {Column, Row} from '../Stack/Stack';

/** A placeholder for a line of text, or with a larger `height` for a figure or a chart. */
export const SkeletonBar = ({width = '100%', height = 14}) => (
  <View style={[useStyles().bar, {width, height}]} />
);

/** Makes `children`, which are placeholders, pulse and announces them as loading. */
export const SkeletonGroup = ({children}) => {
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
      {children}
    </Animated.View>
  );
};

const SkeletonRow = ({hasTile, style}) => {
  const styles = useStyles();
  return (
    <Row gap={spacing.gap} style={style}>
      {hasTile && <View style={styles.tile} />}
      <Column grow>
        <Row spread>
          <SkeletonBar width="45%" />
          <SkeletonBar width="20%" />
        </Row>
        <SkeletonBar width="65%" height={12} />
      </Column>
    </Row>
  );
};

/** Placeholders in the shape of cards. `hasTile` adds the square that leads a row. */
export const Skeleton = ({count = 6, hasTile}) => (
  <SkeletonGroup>
    {Array.from({length: count}, (_, index) => (
      <Card key={index}>
        <SkeletonRow hasTile={hasTile} />
      </Card>
    ))}
  </SkeletonGroup>
);

/** A placeholder in the shape of a ListCard with `count` rows. */
export const ListSkeleton = ({count = 7}) => {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <ListCard>
        {Array.from({length: count}, (_, index) => (
          <SkeletonRow key={index} hasTile style={styles.listRow} />
        ))}
      </ListCard>
    </SkeletonGroup>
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
  listRow: {paddingVertical: spacing.gap},
  tile: {
    width: 48,
    height: 48,
    borderRadius: radii.control,
    backgroundColor: colors.mutedTint,
  },
  bar: {borderRadius: 7, backgroundColor: colors.mutedTint},
}));

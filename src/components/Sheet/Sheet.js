import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, spacing} from '../../theme';
import {IconButton} from '../IconButton/IconButton';
import {InputScrollView} from '../InputScrollView/InputScrollView';
import {Overlay} from '../Overlay/Overlay';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

const DISMISS_DISTANCE = 100;

const SheetPanel = ({title, onClose, isTall, footer, children}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  useEffect(() => offset.set(withTiming(0, {duration: 220})), [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({translationY}) => offset.set(Math.max(0, translationY)))
    .onEnd(({translationY}) =>
      translationY > DISMISS_DISTANCE ? onClose() : offset.set(withTiming(0)),
    );

  return (
    <Animated.View
      style={[
        styles.panel,
        isTall && styles.tall,
        {marginTop: insets.top + spacing.inner, paddingBottom: insets.bottom},
        slideStyle,
      ]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <Row spread style={styles.header}>
            <Text
              variant="figure"
              role="heading"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
        </View>
      </GestureDetector>
      {isTall ? (
        children
      ) : (
        <InputScrollView contentContainerStyle={styles.content}>
          {children}
        </InputScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
};

/**
 * A bottom sheet, whose content is mounted only while it is open. With `isTall`, it fills the
 * screen and its content scrolls itself. It covers toasts, so it shows its own errors.
 */
export const Sheet = ({isOpen, ...props}) =>
  isOpen ? (
    <Overlay justify="flex-end" onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  ) : null;

const useStyles = createStyles(colors => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tall: {flex: 1},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {paddingLeft: spacing.screen, paddingRight: 4, paddingTop: 4},
  title: {flexShrink: 1, paddingVertical: spacing.inner},
  content: {gap: spacing.gap, padding: spacing.screen, paddingTop: 4},
  footer: {gap: spacing.gap, padding: spacing.screen, paddingTop: spacing.gap},
}));

import {KeyboardAvoidingView, RefreshControl, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBottomInset, useRefresh} from '../../hooks';
import {createStyles, shadows, spacing} from '../../theme';
import {InputScrollView} from '../InputScrollView/InputScrollView';
import {Row} from '../Stack/Stack';
import {SyncBanner} from '../SyncBanner/SyncBanner';

/** The frame of every screen. `footer` holds the main buttons, which stay above the keyboard. */
export const Screen = ({header, footer, children}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the area of the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <View style={{height: top}} />
      <SyncBanner />
      {header}
      <View style={[styles.body, !footer && {marginBottom: bottomInset}]}>
        {children}
      </View>
      {footer && (
        <Row
          gap={spacing.gap}
          style={[styles.footer, {paddingBottom: spacing.gap + bottomInset}]}>
          {footer}
        </Row>
      )}
    </KeyboardAvoidingView>
  );
};

/** The scrolling, padded content of a screen. With `onRefresh`, a pull calls it. */
export const ScreenContent = ({ref, onRefresh, style, children}) => {
  const styles = useStyles();
  const refreshProps = useRefresh(onRefresh);
  return (
    <InputScrollView
      ref={ref}
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, style]}>
      {children}
    </InputScrollView>
  );
};

/** Fixed controls above a list, such as search and chips. */
export const Toolbar = ({children}) => (
  <View style={useStyles().toolbar}>{children}</View>
);

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    padding: spacing.screen,
    paddingTop: 4,
  },
  toolbar: {
    gap: spacing.inner,
    paddingHorizontal: spacing.screen,
    paddingTop: 4,
    paddingBottom: spacing.inner,
  },
  footer: {
    alignItems: 'stretch',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.gap,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));

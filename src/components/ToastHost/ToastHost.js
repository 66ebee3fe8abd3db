import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createStyles, radii, shadows, spacing} from '../../theme';
import {IconTile} from '../IconTile/IconTile';
import {Row} from '../Stack/Stack';
import {Text} from '../Text/Text';

const ToastCard = ({text, icon, tone}) => {
  const styles = useStyles();
  return (
    <Row gap={spacing.gap} role="alert" style={styles.card}>
      <IconTile icon={icon} tone={tone} size={32} />
      <Text variant="rowTitle" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
};

const TOAST_TYPES = {
  success: ({text1, isVisible}) =>
    isVisible && <ToastCard text={text1} icon="check" tone="success" />,
  error: ({text1, isVisible}) =>
    isVisible && (
      <ToastCard text={text1} icon="alert-circle-outline" tone="danger" />
    ),
};

export const ToastHost = () => (
  <Toast config={TOAST_TYPES} topOffset={useSafeAreaInsets().top + 4} />
);

const useStyles = createStyles(colors => ({
  card: {
    // Narrower than the header, so that the back button stays within reach.
    maxWidth: '74%',
    paddingVertical: spacing.inner,
    paddingLeft: spacing.inner,
    paddingRight: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: {flexShrink: 1},
}));

import {useTranslation} from 'react-i18next';
import {createStyles, radii, spacing} from '../../theme';
import {Button} from '../Button/Button';
import {Overlay} from '../Overlay/Overlay';
import {Column} from '../Stack/Stack';
import {Text} from '../Text/Text';

/** Closes after `onConfirm` has settled. Pass `variant="primary"` unless it is destructive. */
export const ConfirmDialog = ({
  isOpen,
  title,
  message,
  confirmTitle,
  cancelTitle,
  variant = 'danger',
  onConfirm,
  onClose,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!isOpen) {
    return null;
  }
  const confirmAndClose = async () => {
    await onConfirm();
    onClose();
  };
  return (
    <Overlay justify="center" onClose={onClose}>
      <Column style={styles.dialog}>
        <Text variant="figure" role="heading" numberOfLines={4}>
          {title}
        </Text>
        <Text style={styles.message}>{message}</Text>
        <Button
          variant={variant}
          title={confirmTitle}
          onPress={confirmAndClose}
        />
        <Button
          variant="secondary"
          title={cancelTitle ?? t('common.cancel')}
          onPress={onClose}
        />
      </Column>
    </Overlay>
  );
};

const useStyles = createStyles(colors => ({
  dialog: {
    margin: 24,
    padding: 24,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  message: {marginBottom: spacing.inner},
}));

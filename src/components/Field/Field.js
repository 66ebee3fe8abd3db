import {createStyles, radii, sizes} from '../../theme';
import {Icon} from '../Icon/Icon';
import {Column, Row} from '../Stack/Stack';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useInvalidFieldRef} from './use-error-scrolling';

/** A label above a control, with its `error` or `hint` below. */
export const Field = ({label, hint, error, grow, children}) => {
  const styles = useStyles();
  const viewRef = useInvalidFieldRef(Boolean(error));
  return (
    <Column ref={viewRef} gap={6} grow={grow} style={grow && styles.grown}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Row gap={6} role="alert">
          <Icon name="alert-circle-outline" size={16} color="danger" />
          <Text variant="caption" color="danger" style={styles.message}>
            {error}
          </Text>
        </Row>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  );
};

/** The outlined box of a field. `isRaised` is for a field that sits on the screen background. */
export const FieldBox = ({
  isFocused,
  isRaised,
  hasError,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : Row;
  return (
    <Container
      onPress={onPress}
      style={[
        styles.box,
        isRaised && styles.raised,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
};

/** A field that shows `text` and opens a chooser when pressed. */
export const FieldButton = ({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  ...props
}) => (
  <FieldBox label={text ? `${label}: ${text}` : label} {...props}>
    <Text
      color={text ? 'title' : 'muted'}
      numberOfLines={1}
      style={useStyles().message}>
      {text || placeholder}
    </Text>
    <Icon name={icon} size={20} color="muted" />
  </FieldBox>
);

const useStyles = createStyles(colors => ({
  grown: {alignSelf: 'flex-start'},
  message: {flex: 1},
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  raised: {backgroundColor: colors.surface},
  focused: {borderColor: colors.primary, backgroundColor: colors.surface},
  invalid: {borderColor: colors.danger},
}));

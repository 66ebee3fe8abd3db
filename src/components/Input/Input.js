import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {createStyles, sizes, typography, useColors} from '../../theme';
import {FieldBox} from '../Field/Field';
import {Icon} from '../Icon/Icon';
import {IconButton} from '../IconButton/IconButton';
import {MAX_FONT_SCALE, Text} from '../Text/Text';

/** A controlled text input in a field box. `label` is its accessibility label. */
export const Input = ({
  label,
  icon,
  prefix,
  suffix,
  isSecret,
  isClearable,
  isRaised,
  hasError,
  onBlur,
  ...props
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldBox isFocused={isFocused} isRaised={isRaised} hasError={hasError}>
      {icon && <Icon name={icon} size={20} color="muted" />}
      {prefix && <Text color="muted">{prefix}</Text>}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        secureTextEntry={isSecret && !isRevealed}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...(isSecret && {autoCapitalize: 'none', autoCorrect: false})}
        {...props}
      />
      {suffix && <Text color="muted">{suffix}</Text>}
      {isSecret && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? t('common.hideText') : t('common.showText')}
          size={20}
          color="muted"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.accessory}
        />
      )}
      {isClearable && props.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          size={18}
          color="muted"
          onPress={() => props.onChangeText('')}
          style={styles.accessory}
        />
      )}
    </FieldBox>
  );
};

const {fontFamily, fontSize} = typography.body;

const useStyles = createStyles(colors => ({
  // No lineHeight, which shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    // Overlaps the border of FieldBox, so the touch target has the box's full height.
    marginVertical: -1,
    padding: 0,
    fontFamily,
    fontSize,
    color: colors.title,
  },
  multiline: {minHeight: 88, paddingVertical: 12, textAlignVertical: 'top'},
  accessory: {marginRight: -14, marginVertical: -1},
}));

import {Text as NativeText} from 'react-native';
import {typography, useColors} from '../../theme';

const TITLE_VARIANTS = ['display', 'figure', 'title', 'button', 'rowTitle'];
const TABULAR_DIGITS = {fontVariant: ['tabular-nums']};
const SPACE_BEFORE_UNIT = /(\d) (?=(?:[km]?g|m?l|[ckm]?m)\b)/gi;
export const MAX_FONT_SCALE = 1.6;

/** Keeps "500 g" on one line, so that a wrapped product name does not end in a lone unit. */
const attachUnits = text => text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');

const getDefaultColor = variant => {
  if (variant === 'caption') {
    return 'muted';
  }
  return TITLE_VARIANTS.includes(variant) ? 'title' : 'text';
};

/** `variant` names a style in `typography`, and `color` a theme color. */
export const Text = ({
  variant = 'body',
  color = getDefaultColor(variant),
  align,
  tabular,
  style,
  children,
  ...props
}) => {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        tabular && TABULAR_DIGITS,
        style,
      ]}
      {...props}>
      {typeof children === 'string' ? attachUnits(children) : children}
    </NativeText>
  );
};

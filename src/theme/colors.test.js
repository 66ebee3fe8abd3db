import {darkColors, lightColors} from './colors';

// WCAG 2.2, criterion 1.4.3, for text of normal size.
const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'violet', 'muted'];
const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'input'];
const TINTS = TONES.map(tone => `${tone}Tint`);

const combineColors = (textNames, backgroundNames) =>
  textNames.flatMap(textName =>
    backgroundNames.map(backgroundName => [textName, backgroundName]),
  );

const COLOR_PAIRS = [
  ...combineColors(['title', 'text', ...TONES], NEUTRAL_BACKGROUNDS),
  ...combineColors(['title', 'text'], TINTS),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ...combineColors(['onPrimary'], ['primary', 'danger']),
  ...combineColors(['onHero'], ['heroStart', 'heroEnd', 'indigo']),
  ['heroEnd', 'onHero'],
  ['onAmber', 'amber'],
  ['onInverse', 'inverse'],
];

const calculateLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/[\dA-F]{2}/gi)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('#767676 on white has the published contrast ratio of 4.54', () => {
  expect(calculateContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_themeName, colors) => {
  test.each(COLOR_PAIRS)(
    '%s on %s passes WCAG AA',
    (textName, backgroundName) => {
      expect(
        calculateContrastRatio(colors[textName], colors[backgroundName]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});

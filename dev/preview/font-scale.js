import {Dimensions} from 'react-native';
import {getNativeProps} from './native-props';

let currentFontScale = 1;
let styleOverrides = [];

// react-native-web always reports a fontScale of 1. This listener runs before the app's.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = currentFontScale;
});

const waitForRender = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

const calculateScaledStyle = element => {
  const {allowFontScaling = true, maxFontSizeMultiplier = Infinity} =
    getNativeProps(element);
  const scale = allowFontScaling
    ? Math.min(currentFontScale, maxFontSizeMultiplier)
    : 1;
  const {fontSize, lineHeight} = window.getComputedStyle(element);
  return {
    fontSize: `calc(${fontSize} * ${scale})`,
    lineHeight:
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
  };
};

/** Imitates the phone's text size setting, for the text that is rendered now. */
export const setFontScale = async fontScale => {
  styleOverrides.forEach(override => override.cancel());
  currentFontScale = fontScale;
  window.visualViewport.dispatchEvent(new Event('resize'));
  await waitForRender();
  if (fontScale === 1) {
    return;
  }
  const elements = [
    ...document.querySelectorAll('[dir=auto], span, input, textarea, select'),
  ];
  // All styles are read before any is changed, because nested text inherits its size.
  styleOverrides = elements
    .map(calculateScaledStyle)
    .map((style, index) => elements[index].animate(style, {fill: 'forwards'}));
};

import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** On a short screen, a picture above a form would push its fields under the keyboard. */
export const useIsShort = () =>
  useWindowDimensions().height < MIN_REGULAR_HEIGHT;

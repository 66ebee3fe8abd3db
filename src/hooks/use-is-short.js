import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** Whether a picture or a map above the main control would push it out of view. */
export const useIsShort = () =>
  useWindowDimensions().height < MIN_REGULAR_HEIGHT;

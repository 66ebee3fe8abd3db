import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether a row has little room for text, on a small screen or with enlarged text. */
export const useIsNarrow = () => {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH;
};

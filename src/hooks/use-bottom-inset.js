import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsInTabs} from './use-is-in-tabs';

/** The space to keep clear at the bottom of a screen. A tab bar already covers it. */
export const useBottomInset = () => {
  const insets = useSafeAreaInsets();
  return useIsInTabs() ? 0 : insets.bottom;
};

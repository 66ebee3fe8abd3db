import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const useIsInTabs = () =>
  useContext(BottomTabBarHeightContext) !== undefined;

/** The space to keep clear at the bottom of a screen. A tab bar already covers it. */
export const useBottomInset = () => {
  const insets = useSafeAreaInsets();
  return useIsInTabs() ? 0 : insets.bottom;
};

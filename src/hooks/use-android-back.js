import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled` and the screen is focused, Android's back button only calls `onBack`. */
export const useAndroidBack = (isEnabled, onBack) => {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS === 'android' && isEnabled && isFocused) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isEnabled, isFocused, onBack]);
};

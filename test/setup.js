import '@shopify/flash-list/jestSetup';
import {Platform} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Animated then completes at once. Otherwise the frames of a toast render outside act().
Platform.constants.isDisableAnimations = true;

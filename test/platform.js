import {Platform} from 'react-native';

/** Declares tests for one platform only; the other Jest project does not list them. */
export const describePlatform = (platform, declareTests) => {
  if (Platform.OS === platform) {
    describe(platform, declareTests);
  }
};

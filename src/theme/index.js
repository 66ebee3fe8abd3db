import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors} from './colors';

export {packColors} from './colors';
export * from './tokens';

const IsDarkContext = createContext(false);

/** Follows the system's color scheme with one subscription for the whole app. */
export const ThemeProvider = ({children}) => (
  <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>
);

export const useIsDark = () => useContext(IsDarkContext);

export const useColors = () => (useIsDark() ? darkColors : lightColors);

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export const createStyles = buildStyles => {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
};

import {screen} from '@testing-library/react-native';

/** Presses a button once it appears. While a sheet or dialog is open, its button is the one meant. */
export const pressButton = async (user, name) =>
  user.press((await screen.findAllByRole('button', {name})).at(-1));

import Toast from 'react-native-toast-message';
import {getErrorMessage} from './errors';

export const showToast = text => Toast.show({type: 'success', text1: text});

export const showErrorToast = error =>
  Toast.show({
    type: 'error',
    text1: getErrorMessage(error),
    visibilityTime: 6000,
  });

/** Runs a user's action, reports its outcome in a toast and returns whether it succeeded. */
export const runWithToast = async (action, successText) => {
  try {
    await action();
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  if (successText) {
    showToast(successText);
  }
  return true;
};

import {useState} from 'react';
import {showErrorToast} from '../utils/toasts';

const LOCATION_ERROR_CODES = ['denied', 'approximate', 'disabled', 'timeout'];

/**
 * `runAction(action)` resolves to the result of an action that reads the location (true if it has
 * none), or to false after a failure. A location failure sets `errorCode`, for
 * LocationErrorNotice; any other failure shows a toast.
 */
export const useLocationAction = () => {
  const [errorCode, setErrorCode] = useState(null);
  const runAction = async action => {
    setErrorCode(null);
    try {
      return (await action()) ?? true;
    } catch (error) {
      if (LOCATION_ERROR_CODES.includes(error.code)) {
        setErrorCode(error.code);
      } else {
        showErrorToast(error);
      }
      return false;
    }
  };
  return {runAction, errorCode};
};

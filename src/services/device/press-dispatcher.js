/** Delivers notification taps, and keeps the latest one while there is no listener. */
export const createPressDispatcher = () => {
  const listeners = new Set();
  let pendingData = null;

  const dispatchPress = data => {
    pendingData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  };

  const onPress = listener => {
    listeners.add(listener);
    if (pendingData) {
      dispatchPress(pendingData);
    }
    return () => listeners.delete(listener);
  };

  return {dispatchPress, onPress};
};

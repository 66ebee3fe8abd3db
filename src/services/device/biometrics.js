import ReactNativeBiometrics from 'react-native-biometrics';

export const createBiometrics = () => {
  const sensor = new ReactNativeBiometrics({allowDeviceCredentials: false});

  return {
    /** @returns {Promise<boolean>} Whether a biometric is enrolled and usable. */
    isAvailable: () =>
      sensor.isSensorAvailable().then(
        ({available}) => available,
        () => false,
      ),

    /**
     * The system retries a mismatch inside one prompt, so `failed` is a lockout or a sensor error.
     * @returns {Promise<'success' | 'cancelled' | 'failed'>}
     */
    prompt: ({title, cancelLabel}) =>
      sensor
        .simplePrompt({promptMessage: title, cancelButtonText: cancelLabel})
        .then(
          ({success}) => (success ? 'success' : 'cancelled'),
          () => 'failed',
        ),
  };
};

import {createFakeState} from './fake-state';

export const createFakeBiometrics = persistence => {
  const [state, setState] = createFakeState(
    'biometrics',
    {isEnrolled: false, result: 'success', promptCount: 0},
    persistence,
  );
  return {
    state,
    setEnrolled: isEnrolled => setState({isEnrolled}),
    setResult: result => setState({result}),

    isAvailable: async () => state.isEnrolled,
    async prompt() {
      setState({promptCount: state.promptCount + 1});
      return state.isEnrolled ? state.result : 'failed';
    },
  };
};

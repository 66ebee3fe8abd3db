import {action} from 'mobx';
import {createFakeState} from './fake-state';

export const createFakeCrashReporter = persistence => {
  const [state, setState] = createFakeState(
    'crashReporter',
    {userId: null, reports: []},
    persistence,
  );
  return {
    state,

    setUserId(userId) {
      setState({userId});
    },
    recordError: action(error => {
      state.reports.push({userId: state.userId, message: error.message});
    }),
  };
};

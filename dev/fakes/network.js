import {reaction} from 'mobx';
import {createFakeState} from './fake-state';

/** A connection that can be switched off. `sendRequest` is the axios adapter used while on. */
export const createFakeNetwork = (sendRequest, persistence) => {
  const [state, setState] = createFakeState(
    'network',
    {isConnected: true},
    persistence,
  );
  return {
    state,
    setConnected: isConnected => setState({isConnected}),

    httpAdapter: async config => {
      if (!state.isConnected) {
        throw new Error('Network Error');
      }
      return sendRequest(config);
    },
    subscribe: listener =>
      reaction(
        () => state.isConnected,
        isConnected => listener(isConnected),
        {fireImmediately: true},
      ),
  };
};

import {createFakeState} from './fake-state';

export const createFakeTokenStorage = persistence => {
  const [state, setState] = createFakeState(
    'token',
    {token: null},
    persistence,
  );
  return {
    getToken: async () => state.token,
    async setToken(token) {
      setState({token});
    },
    async clearToken() {
      setState({token: null});
    },
  };
};

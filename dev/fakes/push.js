import {createFakeState} from './fake-state';

/** Emits test messages. With `serverPush`, it also relays those of the real server. */
export const createFakePush = serverPush => {
  const [state, setState] = createFakeState('push', {credentials: null});
  const handlers = new Set();
  const emit = message =>
    state.credentials && handlers.forEach(handler => handler(message));
  serverPush?.onMessage(emit);

  return {
    state,
    emit,

    register(credentials) {
      setState({credentials});
      serverPush?.register(credentials);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister() {
      setState({credentials: null});
      serverPush?.unregister();
    },
  };
};

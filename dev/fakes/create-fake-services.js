import {createFakeNetwork} from './network';
import {createFakeTokenStorage} from './token-storage';

/** The counterpart of the `services` in index.js, for the preview and for Jest. */
export const createFakeServices = ({
  apiUrl,
  sendRequest,
  storage,
  persistence,
}) => ({
  apiUrl,
  generateId: () => globalThis.crypto.randomUUID(),
  network: createFakeNetwork(sendRequest, persistence),
  storage,
  tokenStorage: createFakeTokenStorage(persistence),
});

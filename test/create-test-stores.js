import {createFakeServices} from '../dev/fakes/create-fake-services';
import {createFakeStorage} from '../dev/fakes/storage';
import '../src/locales/i18n';
import {createStores} from '../src/models/create-stores';
import {buildPage, createFakeServer} from './fake-server';
import {buildMembership, buildUser} from './records';

const openStores = [];

afterEach(() => openStores.splice(0).forEach(stores => stores.dispose()));

/** Starts the stores on existing `services`, as a restart of the app does. */
export const restartStores = async services => {
  const stores = createStores(services);
  openStores.push(stores);
  await stores.session.restore();
  return stores;
};

/** Returns stores on fake services and a fake server; with a `role`, in an open workspace. */
export const createTestStores = async ({role, routes} = {}) => {
  const user = buildUser();
  const membership = buildMembership(role ?? 'admin');
  const server = createFakeServer({
    'POST /auth/login': {token: 'token-1', user},
    'GET /me': user,
    'GET /memberships': buildPage([membership]),
    ...routes,
  });
  const services = createFakeServices({
    apiUrl: 'http://127.0.0.1',
    sendRequest: server.sendRequest,
    storage: createFakeStorage(),
  });
  const stores = await restartStores(services);
  if (role) {
    await stores.session.signIn({identifier: user.email, password: 'password'});
    await stores.session.account.memberships.load();
    stores.session.account.openWorkspace(membership.id);
  }
  const {account} = stores.session;
  return {stores, services, server, account, workspace: account?.workspace};
};

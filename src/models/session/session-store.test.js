import {
  createTestStores,
  restartStores,
} from '../../../test/create-test-stores';
import {buildPage, buildRefusal} from '../../../test/fake-server';

test('a restart offline reopens the workspace', async () => {
  const {services} = await createTestStores({role: 'distributor'});
  services.network.setConnected(false);

  const {session} = await restartStores(services);

  expect(session.account.workspace.membership.orgName).toBe('Metro Traders');
});

test('a 401 returns to sign-in', async () => {
  const {stores, server, account} = await createTestStores({
    role: 'distributor',
  });
  server.routes['GET /memberships'] = () =>
    Promise.reject(buildRefusal(401, 'unauthenticated'));

  await account.memberships.load();

  expect(stores.session.account).toBeNull();
});

test('a membership that ends closes its workspace', async () => {
  const {server, account} = await createTestStores({role: 'distributor'});
  server.routes['GET /memberships'] = buildPage([]);

  await account.memberships.load();

  expect(account.workspace).toBeNull();
});

test('sign-out leaves no token or cache on the phone', async () => {
  const {stores, services} = await createTestStores({role: 'distributor'});

  await stores.session.signOut();

  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(
    (await services.storage.getAllKeys()).filter(key =>
      key.startsWith('cache:'),
    ),
  ).toEqual([]);
});

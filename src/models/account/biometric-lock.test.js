import {
  createTestStores,
  restartStores,
} from '../../../test/create-test-stores';

const enableAndRestart = async prepareLaunch => {
  const {services, account, stores} = await createTestStores({role: 'admin'});
  services.biometrics.setEnrolled(true);
  await account.lock.enable();
  await prepareLaunch?.({services, stores});
  return (await restartStores(services)).session;
};

test('a launch is locked', async () => {
  const session = await enableAndRestart();

  expect(session.stage).toBe('locked');
});

test('an accepted prompt opens the workspace', async () => {
  const session = await enableAndRestart();

  await session.account.lock.unlock();

  expect(session.stage).toBe('workspace');
});

test('a phone whose biometrics were removed asks for the password', async () => {
  const session = await enableAndRestart(({services}) =>
    services.biometrics.setEnrolled(false),
  );

  expect([session.stage, session.account.lock.needsPassword]).toEqual([
    'locked',
    true,
  ]);
});

test('sign-out turns the lock off', async () => {
  const session = await enableAndRestart(async ({stores}) => {
    await stores.session.signOut();
    await stores.session.signIn({});
  });

  expect(session.stage).toBe('noWorkspace');
});

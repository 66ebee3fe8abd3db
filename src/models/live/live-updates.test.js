import {AppState} from 'react-native';
import {createTestStores} from '../../../test/create-test-stores';
import {buildPage} from '../../../test/fake-server';
import {LiveUpdates} from './live-updates';

const startLiveUpdates = async () => {
  const context = await createTestStores({role: 'distributor'});
  jest.useFakeTimers();
  const stop = new LiveUpdates(context.account).start();
  const reloadOrders = jest.fn();
  context.workspace.changes.subscribe(['order'], reloadOrders);
  return {...context, push: context.services.push, reloadOrders, stop};
};

afterEach(() => jest.useRealTimers());

test('registers with the token and the open workspace', async () => {
  const {push, workspace} = await startLiveUpdates();

  expect(push.state.credentials).toEqual({
    token: 'token-1',
    membershipId: workspace.membership.id,
  });
});

test('registers again when the workspace closes', async () => {
  const {push, account} = await startLiveUpdates();

  account.openWorkspace(null);

  expect(push.state.credentials).toEqual({token: 'token-1'});
});

test('registers again on returning to the foreground', async () => {
  const {push} = await startLiveUpdates();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  push.unregister();

  handleAppState('active');

  expect(push.state.credentials).toMatchObject({token: 'token-1'});
});

test('unregisters while the phone has no connection', async () => {
  const {push, services} = await startLiveUpdates();

  services.network.setConnected(false);

  expect(push.state.credentials).toBeNull();
});

test('unregisters when stopped', async () => {
  const {push, stop} = await startLiveUpdates();

  stop();

  expect(push.state.credentials).toBeNull();
});

test.each(['order', 'ready'])('%s reloads orders at once', async type => {
  const {push, reloadOrders} = await startLiveUpdates();

  push.emit({type});

  expect(reloadOrders).toHaveBeenCalledTimes(1);
});

test('a burst of 50 messages reloads at its start and its end', async () => {
  const {push, reloadOrders} = await startLiveUpdates();

  for (let index = 0; index < 50; index++) {
    push.emit({type: 'order', id: `order-${index}`});
  }
  jest.advanceTimersByTime(5000);

  expect(reloadOrders).toHaveBeenCalledTimes(2);
});

test('a refusal closes a workspace whose membership has ended', async () => {
  const {push, server, account} = await startLiveUpdates();
  server.routes['GET /memberships'] = buildPage([]);

  push.emit({type: 'refused'});
  await jest.advanceTimersByTimeAsync(0);

  expect(account.workspace).toBeNull();
});

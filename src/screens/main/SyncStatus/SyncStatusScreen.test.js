import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../../test/fake-server';
import {fillCart} from '../../../../test/fill-cart';
import storedItemsByKey from '../../../../test/fixtures/queue-format-1.json';
import {pressButton} from '../../../../test/press-button';
import {buildScheme, buildShopRoutes} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import SyncStatusScreen from './SyncStatusScreen';

const placeOrder = async context => {
  await (await fillCart(context)).placeOrders();
  await context.account.syncQueue.flush();
};

const renderSyncStatus = (prepare, routes) =>
  renderScreen(SyncStatusScreen, {
    role: 'retailer',
    routes: {...buildShopRoutes({schemes: [buildScheme()]}), ...routes},
    prepare,
  });

const renderRefusedOrder = refusal =>
  renderSyncStatus(placeOrder, {
    'POST /orders': () => Promise.reject(refusal),
  });

const OUT_OF_STOCK = buildRefusal(422, 'out_of_stock', {
  params: {name: 'Sunflower Oil 1 L'},
});

test('a changed price shows both totals', async () => {
  await renderRefusedOrder(
    buildRefusal(422, 'price_changed', {params: {net: '585.00', freeQty: 0}}),
  );

  expect(screen.getByText(/was ₹540.00 and is now ₹585.00/)).toBeOnTheScreen();
});

test('a refused order opens for editing with its lines', async () => {
  const {user} = await renderRefusedOrder(OUT_OF_STOCK);

  await pressButton(user, 'Edit and resend');

  expect(await screen.findByText('5 × ₹120.00')).toBeOnTheScreen();
});

test('a refused order is discarded after a confirmation', async () => {
  const {user} = await renderRefusedOrder(OUT_OF_STOCK);

  await pressButton(user, 'Discard');
  await pressButton(user, 'Discard');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Sync status lists every item stored in format version 1', async () => {
  const queueItemsOffline = ({account, services}) => {
    services.network.setConnected(false);
    return account.syncQueue.enqueue(...Object.values(storedItemsByKey));
  };

  await renderSyncStatus(queueItemsOffline);

  expect(screen.getAllByText('Waiting')).toHaveLength(
    Object.keys(storedItemsByKey).length,
  );
});

test('"Sync now" confirms an empty queue', async () => {
  const {user} = await renderSyncStatus();

  await pressButton(user, 'Sync now');

  expect(await screen.findByText('Nothing is left to send')).toBeOnTheScreen();
});

test('"Sync now" reports a missing connection', async () => {
  const {user} = await renderSyncStatus(({services}) =>
    services.network.setConnected(false),
  );

  await pressButton(user, 'Sync now');

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
});

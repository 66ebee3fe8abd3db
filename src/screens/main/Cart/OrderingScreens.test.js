import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../../test/fake-server';
import storedItemsByKey from '../../../../test/fixtures/queue-format-1.json';
import {pressButton} from '../../../../test/press-button';
import {
  buildDistributor,
  buildOrder,
  buildProduct,
  buildScheme,
  buildShopRoutes,
} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import {ShopStore} from '../../../models/shop/shop-store';
import SyncStatusScreen from '../SyncStatus/SyncStatusScreen';
import CartScreen from './CartScreen';

const fillCart = async ({workspace}) => {
  const shop = workspace.getStore(ShopStore);
  const cart = shop.getCart(shop.ownRetailer, buildDistributor());
  await cart.catalogResource.load();
  cart.setQty(buildProduct(), 5);
  return cart;
};

const placeOrder = async context => {
  await (await fillCart(context)).placeOrders();
  await context.account.syncQueue.flush();
};

const renderForRetailer = (ScreenComponent, prepare, routes) =>
  renderScreen(ScreenComponent, {
    role: 'retailer',
    routes: {...buildShopRoutes({schemes: [buildScheme()]}), ...routes},
    prepare,
  });

const renderRefusedOrder = refusal =>
  renderForRetailer(SyncStatusScreen, placeOrder, {
    'POST /orders': () => Promise.reject(refusal),
  });

const OUT_OF_STOCK = buildRefusal(422, 'out_of_stock', {
  params: {name: 'Sunflower Oil 1 L'},
});

test('the cart shows the scheme discount', async () => {
  await renderForRetailer(CartScreen, fillCart);

  expect(await screen.findByText('−₹60.00')).toBeOnTheScreen();
});

test('the confirmation shows the order number', async () => {
  const {user} = await renderForRetailer(CartScreen, fillCart, {
    'POST /orders': buildOrder(),
  });

  await pressButton(user, 'Place order · ₹540.00');

  expect(await screen.findByText('SF-000001')).toBeOnTheScreen();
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

  await renderForRetailer(SyncStatusScreen, queueItemsOffline);

  expect(screen.getAllByText('Waiting')).toHaveLength(
    Object.keys(storedItemsByKey).length,
  );
});

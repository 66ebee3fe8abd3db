import {act, screen} from '@testing-library/react-native';
import {buildProof, buildStop} from '../../../../test/delivery-records';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {pressButton} from '../../../../test/press-button';
import {renderScreen} from '../../../../test/render-screen';
import {DeliveryRunStore} from '../../../models/delivery/delivery-run-store';
import DeliveryHistoryScreen from './DeliveryHistoryScreen';
import MyDeliveriesScreen from './MyDeliveriesScreen';

const renderRun = (stop = buildStop(), routes = {}) =>
  renderScreen(MyDeliveriesScreen, {
    role: 'delivery',
    routes: {
      'GET /deliveries/stops': buildPage([stop]),
      ...routes,
    },
  });

test('directions open the maps app at the pin of the shop', async () => {
  const {user, services} = await renderRun();

  await pressButton(user, 'Directions to Lakshmi Stores');

  expect(services.links.state.opened).toEqual([
    {type: 'maps', lat: 12.9716, lng: 77.5946, label: 'Lakshmi Stores'},
  ]);
});

test('an order that is not dispatched cannot be completed', async () => {
  const {user} = await renderRun(buildStop({orderStatus: 'accepted'}));

  await user.press(await screen.findByText('Being prepared'));

  expect(await screen.findByText(/once it is dispatched/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Complete'})).toBeNull();
});

describe('a stop whose completion has failed', () => {
  const renderConflictedRun = async () => {
    const {workspace, account} = await renderRun(buildStop(), {
      'POST /deliveries': () =>
        Promise.reject(buildRefusal(409, 'order_status_changed')),
    });
    await screen.findByText('Lakshmi Stores');
    const store = workspace.getStore(DeliveryRunStore);
    await act(async () => {
      await store.completeDelivery(store.stops[0], buildProof());
      await account.syncQueue.flush();
    });
  };

  test('is marked as not sent', async () => {
    await renderConflictedRun();

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  test('is not counted as delivered', async () => {
    await renderConflictedRun();

    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  test('keeps the run from being reported as finished', async () => {
    await renderConflictedRun();

    expect(screen.queryByText("All of today's stops are done")).toBeNull();
  });
});

test('the history shows a refusal as "Nothing delivered"', async () => {
  const refusal = buildStop({
    status: 'delivered',
    orderStatus: 'partially_delivered',
    deliveredQty: 0,
    deliveredNet: '0.00',
  });

  await renderScreen(DeliveryHistoryScreen, {
    role: 'delivery',
    routes: {'GET /deliveries': buildPage([refusal])},
  });

  expect(await screen.findByText('Nothing delivered')).toBeOnTheScreen();
});

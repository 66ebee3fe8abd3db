import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../../test/fake-server';
import {
  buildSalesRetailer,
  buildSalesRoutes,
} from '../../../../test/field-records';
import {pressButton} from '../../../../test/press-button';
import {buildOrder} from '../../../../test/records';
import {renderScreen} from '../../../../test/render-screen';
import RouteScreen from '../Route/RouteScreen';

const checkIn = async (salesDay, routes) => {
  const context = await renderScreen(RouteScreen, {
    role: 'sales',
    routes: {...buildSalesRoutes(salesDay), ...routes},
  });
  await pressButton(context.user, 'Check in');
  return context;
};

const checkOutWithReason = async (user, reason) => {
  await pressButton(user, 'Check out');
  await user.press(screen.getByRole('radio', {name: reason}));
  // The open sheet precedes the footer in the tree.
  await user.press(screen.getAllByRole('button', {name: 'Check out'})[0]);
};

test('a mocked location is flagged', async () => {
  const {user, services} = await renderScreen(RouteScreen, {
    role: 'sales',
    routes: buildSalesRoutes(),
  });
  services.location.setPosition({mocked: true});

  await pressButton(user, 'Check in');

  expect(await screen.findByText('Fake location')).toBeOnTheScreen();
});

test('a shop without a pin takes the position of the check-in', async () => {
  const {user, server} = await checkIn({
    retailers: [buildSalesRetailer({lat: null, lng: null})],
  });

  await pressButton(user, "Save this spot as the shop's location");

  expect(server.listRequests('PATCH /retailers/retailer-1')).toMatchObject([
    {body: {lat: 12.9716, lng: 77.5946}},
  ]);
});

test('a check-out without an order sends its reason', async () => {
  const {user, server} = await checkIn();

  await checkOutWithReason(user, 'Enough stock');

  expect(server.listRequests('POST /visits/check-outs')).toMatchObject([
    {body: {outcome: 'no_order', reason: 'Enough stock'}},
  ]);
});

test("the order's confirmation checks out of the visit", async () => {
  const {user, server} = await checkIn({}, {'POST /orders': buildOrder()});
  await pressButton(user, 'Book order');
  await pressButton(user, 'Add Sunflower Oil 1 L');
  await pressButton(user, /View cart/);
  await pressButton(user, /^Place order/);
  await screen.findByText('Order placed');

  await pressButton(user, 'Check out');

  expect(server.listRequests('POST /visits/check-outs')).toMatchObject([
    {body: {outcome: 'ordered'}},
  ]);
});

test('a check-out that is refused with 422 is resent with a new reason', async () => {
  const {user, server} = await checkIn(
    {},
    {
      'POST /visits/check-outs': () =>
        Promise.reject(buildRefusal(422, 'no_order_reason_required')),
    },
  );
  await checkOutWithReason(user, 'Enough stock');
  await pressButton(user, /needs your attention/);

  await pressButton(user, 'Edit and resend');
  await user.press(screen.getByRole('radio', {name: 'Owner away'}));
  await pressButton(user, 'Save and resend');

  const [first, second] = server.listRequests('POST /visits/check-outs');
  expect(second.body).toEqual({...first.body, reason: 'Owner away'});
});

describe('a visit that the server refuses with 404', () => {
  const resendOffRoute = async () => {
    const context = await checkIn(
      {},
      {'POST /visits': () => Promise.reject(buildRefusal(404, 'not_found'))},
    );
    await pressButton(context.user, /needs your attention/);
    await pressButton(context.user, 'Send as an off-route visit');
    return context;
  };

  test('is resent without its route', async () => {
    const {server} = await resendOffRoute();

    const [first, second] = server.listRequests('POST /visits');
    expect(second.body).toEqual({...first.body, routeId: null});
  });

  test('names the shop as the cause when the resend is refused too', async () => {
    await resendOffRoute();

    expect(screen.getByText(/This shop is no longer yours/)).toBeOnTheScreen();
  });
});

import {act, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import {buildPage, buildRefusal} from '../../../../test/fake-server';
import {
  buildSalesDay,
  buildSalesRetailer,
  buildSalesRoutes,
  buildVisit,
} from '../../../../test/field-records';
import {renderScreen} from '../../../../test/render-screen';
import SalesRetailersScreen from '../SalesRetailers/SalesRetailersScreen';
import RouteScreen from './RouteScreen';

afterEach(() => act(() => i18next.changeLanguage('en')));

const renderSalesScreen = (salesDay, ScreenComponent = RouteScreen) =>
  renderScreen(ScreenComponent, {
    role: 'sales',
    routes: buildSalesRoutes(salesDay),
  });

const refuseWith = (status, code) => () => {
  throw buildRefusal(status, code);
};

// An open sheet precedes the footer in the tree.
const press = async (user, name, role = 'button') =>
  user.press((await screen.findAllByRole(role, {name}))[0]);

test.each([
  ['setPermission', 'denied', /needs your location/],
  ['setPermission', 'approximate', /Turn on precise location/],
  ['setSignal', 'disabled', /Location is switched off/],
  ['setSignal', 'timeout', /No GPS signal/],
])(
  'after %s(%s), check-in explains the failure and creates no visit',
  async (control, value, message) => {
    const {user, services, server} = await renderSalesScreen();
    services.location[control](value);

    await press(user, 'Check in');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.listRequests('POST /visits')).toEqual([]);
  },
);

test('a mocked location is flagged', async () => {
  const {user, services} = await renderSalesScreen();
  services.location.setPosition({mocked: true});

  await press(user, 'Check in');

  expect(await screen.findByText('Fake location')).toBeOnTheScreen();
});

test('a shop without a pin takes the position of the check-in', async () => {
  const {user, server} = await renderSalesScreen({
    retailers: [buildSalesRetailer({lat: null, lng: null})],
  });
  await press(user, 'Check in');

  await press(user, "Save this spot as the shop's location");

  expect(server.listRequests('PATCH /retailers/retailer-1')).toMatchObject([
    {body: {lat: 12.9716, lng: 77.5946}},
  ]);
});

test('a check-out without an order sends its reason', async () => {
  const {user, server} = await renderSalesScreen();
  await press(user, 'Check in');

  await press(user, 'Check out');
  await press(user, 'Enough stock', 'radio');
  await press(user, 'Check out');

  expect(server.listRequests('POST /visits/check-outs')).toMatchObject([
    {body: {outcome: 'no_order', reason: 'Enough stock'}},
  ]);
});

test('a skipped stop shows its status', async () => {
  const {user} = await renderSalesScreen();

  await press(user, 'Skip');
  await press(user, 'Road blocked', 'radio');
  await press(user, 'Skip this shop');

  expect(await screen.findByText('Skipped')).toBeOnTheScreen();
});

test('a visited stop whose order is void says so', async () => {
  const visit = buildVisit({
    checkInAt: new Date().toISOString(),
    outcome: 'ordered',
  });

  await renderSalesScreen({visits: [visit]});

  expect(screen.getByText('Order cancelled or rejected')).toBeOnTheScreen();
});

test('a started day shows that tracking is on', async () => {
  const {user} = await renderSalesScreen();

  await press(user, 'Start day');

  expect(await screen.findByText('Sharing your location')).toBeOnTheScreen();
});

test('a day with no route has its own state', async () => {
  await renderSalesScreen({routes: []});

  expect(await screen.findByText('No route today')).toBeOnTheScreen();
});

test('a failed load shows the route after "Try again"', async () => {
  const {user, server} = await renderScreen(RouteScreen, {
    role: 'sales',
    routes: {
      ...buildSalesRoutes(),
      'GET /sales-day': refuseWith(500, 'internal_error'),
    },
  });
  server.routes['GET /sales-day'] = buildSalesDay();

  await press(user, 'Try again');

  expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
});

describe('a visit that the server refuses with 404', () => {
  const resendOffRoute = async () => {
    const context = await renderSalesScreen();
    context.server.routes['POST /visits'] = refuseWith(404, 'not_found');
    await press(context.user, 'Check in');
    await press(context.user, /needs your attention/);
    await press(context.user, 'Send as an off-route visit');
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

describe('with more shops than the phone saves', () => {
  const searchRetailers = async text => {
    const unsavedRetailer = buildSalesRetailer({
      id: 'retailer-2',
      name: 'Zenith Mart',
    });
    const context = await renderScreen(SalesRetailersScreen, {
      role: 'sales',
      routes: {
        ...buildSalesRoutes({hasMoreRetailers: true}),
        'GET /sales-day/retailers': ({params}) =>
          buildPage(
            params.search === 'zenith'
              ? [unsavedRetailer]
              : [buildSalesRetailer()],
          ),
      },
    });
    await context.user.paste(screen.getByRole('searchbox'), text);
    return context;
  };

  test('the search asks the server', async () => {
    await searchRetailers('zenith');

    expect(await screen.findByText('Zenith Mart')).toBeOnTheScreen();
  });

  test('the search text survives a lost signal', async () => {
    const {services} = await searchRetailers('zenith');
    await screen.findByText('Zenith Mart');

    await act(async () => services.network.setConnected(false));

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('zenith');
  });
});

test('the retailer search matches the phone', async () => {
  const retailers = [
    buildSalesRetailer(),
    buildSalesRetailer({
      id: 'retailer-2',
      name: 'City Stores',
      phone: '9845000001',
    }),
  ];
  const {user} = await renderSalesScreen({retailers}, SalesRetailersScreen);

  await user.paste(
    await screen.findByLabelText('Search shop, owner or phone'),
    '98450',
  );

  expect(screen.getByText(/Stores$/)).toHaveTextContent('City Stores');
});

test('a retailer row follows a change of language', async () => {
  await renderSalesScreen({}, SalesRetailersScreen);

  await act(() => i18next.changeLanguage('hi'));

  expect(screen.getByText('किराना · Market Road')).toBeOnTheScreen();
});

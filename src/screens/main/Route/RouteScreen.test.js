import {act, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import {
  buildSalesRetailer,
  buildSalesRoutes,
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

  expect(await screen.findByText('Mock location')).toBeOnTheScreen();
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

test('a started day shows that tracking is on', async () => {
  const {user} = await renderSalesScreen();

  await press(user, 'Start day');

  expect(await screen.findByText('Sharing your location')).toBeOnTheScreen();
});

test('a day with no route has its own state', async () => {
  await renderSalesScreen({routes: []});

  expect(await screen.findByText('No route today')).toBeOnTheScreen();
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

import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../../test/fake-server';
import {
  buildSalesDay,
  buildSalesRoutes,
  buildVisit,
} from '../../../../test/field-records';
import {pressButton} from '../../../../test/press-button';
import {renderScreen} from '../../../../test/render-screen';
import RouteScreen from './RouteScreen';

const renderRoute = salesDay =>
  renderScreen(RouteScreen, {
    role: 'sales',
    routes: buildSalesRoutes(salesDay),
  });

const skipStop = async (user, reason) => {
  await pressButton(user, 'Skip');
  await user.press(screen.getByRole('radio', {name: reason}));
  await pressButton(user, 'Skip this shop');
};

test.each([
  ['setPermission', 'denied', /needs your location/],
  ['setPermission', 'approximate', /Turn on precise location/],
  ['setSignal', 'disabled', /Location is switched off/],
  ['setSignal', 'timeout', /No GPS signal/],
])(
  'after %s(%s), check-in explains the failure and creates no visit',
  async (control, value, message) => {
    const {user, services, server} = await renderRoute();
    services.location[control](value);

    await pressButton(user, 'Check in');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.listRequests('POST /visits')).toEqual([]);
  },
);

test('a skipped stop shows its status', async () => {
  const {user} = await renderRoute();

  await skipStop(user, 'Road blocked');

  expect(await screen.findByText('Skipped')).toBeOnTheScreen();
});

test('a skip that is refused with 422 is resent with a new reason', async () => {
  const {user, server} = await renderRoute();
  server.routes['POST /visits/skips'] = () =>
    Promise.reject(buildRefusal(422, 'invalid_value'));
  await skipStop(user, 'Road blocked');
  await pressButton(user, /needs your attention/);

  await pressButton(user, 'Edit and resend');
  await user.paste(screen.getByLabelText('Reason'), 'Market closed');
  await pressButton(user, 'Save and resend');

  const [first, second] = server.listRequests('POST /visits/skips');
  expect(second.body).toEqual({...first.body, reason: 'Market closed'});
});

test('a visited stop whose order is void says so', async () => {
  const visit = buildVisit({
    checkInAt: new Date().toISOString(),
    outcome: 'ordered',
  });

  await renderRoute({visits: [visit]});

  expect(screen.getByText('Order cancelled or rejected')).toBeOnTheScreen();
});

test('a started day shows that tracking is on', async () => {
  const {user} = await renderRoute();

  await pressButton(user, 'Start day');

  expect(await screen.findByText('Sharing your location')).toBeOnTheScreen();
});

test('a day with no route has its own state', async () => {
  await renderRoute({routes: []});

  expect(await screen.findByText('No route today')).toBeOnTheScreen();
});

test('a failed load shows the route after "Try again"', async () => {
  const {user, server} = await renderScreen(RouteScreen, {
    role: 'sales',
    routes: {
      ...buildSalesRoutes(),
      'GET /sales-day': () =>
        Promise.reject(buildRefusal(500, 'internal_error')),
    },
  });
  server.routes['GET /sales-day'] = buildSalesDay();

  await pressButton(user, 'Try again');

  expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
});

test('"Check again" shows the first route of a new executive', async () => {
  const {user, server} = await renderRoute({routes: [], retailers: []});
  server.routes['GET /sales-day'] = buildSalesDay();

  await pressButton(user, 'Check again');

  expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
});
